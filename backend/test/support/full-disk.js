import { sql } from 'kysely';
import { onPostgres } from './server.js';

const GROWING = ['sessions', 'revisions', 'trips'];

/** Makes each write fail as the database fails it on a full disk. Gives the function that makes room. */
export async function fillDisk(db) {
  const run = (text) => sql.raw(text).execute(db);
  if (onPostgres) {
    await run(
      `create function no_room() returns trigger language plpgsql as $$ begin raise disk_full; end $$`,
    );
    for (const { name } of await db.introspection.getTables())
      await run(`create trigger no_room before insert or update on ${name} execute function no_room()`);
    return () => run('drop function no_room cascade');
  }
  // The file may not grow, and each change to these tables needs it to, as every change needs the log to.
  await run('create table ballast (filler)');
  for (const table of GROWING)
    await run(
      `create trigger grow_${table} after update on ${table} begin insert into ballast values (zeroblob(1e6)); end`,
    );
  await run('vacuum');
  await run('pragma max_page_count = 1');
  return async () => {
    await run('pragma max_page_count = 4294967294');
    for (const table of GROWING) await run(`drop trigger grow_${table}`);
  };
}
