import { sql, SqliteAdapter } from 'kysely';

// About what a row and its index entries take, beside its one long column.
const ROW_BYTES = 300;
const LONG_COLUMN_OF = {
  vehicles: null,
  fuel_entries: 'details',
  drives: null,
  drive_pieces: 'packed',
  deleted_drives: null,
};

const required = (column) => column.notNull();

function bytesOf(table, row) {
  const column = LONG_COLUMN_OF[table];
  return column ? `(${ROW_BYTES} + coalesce(octet_length(${row}.${column}), 0))` : `${ROW_BYTES}`;
}

const STEPS = [
  { event: 'insert', row: 'new', sign: '+' },
  { event: 'delete', row: 'old', sign: '-' },
  { event: 'update', row: 'new', sign: '+' },
  { event: 'update', row: 'old', sign: '-' },
];

const sqliteTrigger = (name, table, { event, row, sign }) => [
  `create trigger ${name} after ${event} on ${table} begin
     update revisions set stored_bytes = stored_bytes ${sign} ${bytesOf(table, row)}
     where owner_id = ${row}.owner_id;
   end`,
];

// Once a statement, since PostgreSQL slows down with each update of one row in one transaction.
const postgresTrigger = (name, table, { event, row, sign }) => [
  `create function ${name}() returns trigger language plpgsql as $$ begin
     update revisions set stored_bytes = stored_bytes ${sign} sums.bytes
     from (select owner_id, sum(${bytesOf(table, 'changed')}) as bytes from changed group by owner_id) sums
     where revisions.owner_id = sums.owner_id;
     return null;
   end $$`,
  `create trigger ${name} after ${event} on ${table} referencing ${row} table as changed
   for each statement execute function ${name}()`,
];

/** Triggers keep each account's total, so that no way of writing or deleting a record can miss it. */
async function countStoredBytes(db) {
  const triggerFor = db.getExecutor().adapter instanceof SqliteAdapter ? sqliteTrigger : postgresTrigger;
  await db.schema
    .alterTable('revisions')
    .addColumn('stored_bytes', 'bigint', (column) => column.notNull().defaultTo(0))
    .execute();
  for (const table of Object.keys(LONG_COLUMN_OF)) {
    const statements = [
      `update revisions set stored_bytes = stored_bytes +
         (select coalesce(sum(${bytesOf(table, table)}), 0) from ${table} where owner_id = revisions.owner_id)`,
      ...STEPS.flatMap((step) => triggerFor(`count_${table}_${step.event}_${step.row}`, table, step)),
    ];
    for (const statement of statements) await sql.raw(statement).execute(db);
  }
}

export async function up(db) {
  await db.schema
    .alterTable('users')
    .addColumn('fuel_unit', 'text', (column) => column.notNull().defaultTo('l'))
    .execute();
  await db.schema.alterTable('users').addColumn('deleted_at', 'bigint').execute();
  await db.schema
    .createIndex('users_being_erased')
    .on('users')
    .column('deleted_at')
    .where('deleted_at', 'is not', null)
    .execute();

  await db.schema
    .createTable('deletion_marks')
    .addColumn('digest', 'text', (column) => column.primaryKey())
    .addColumn('expires_at', 'bigint')
    .execute();

  await db.schema
    .createTable('revision_gaps')
    .addColumn('owner_id', 'text', (column) => column.notNull().references('users.id').onDelete('cascade'))
    .addColumn('last_before', 'bigint', required)
    .addColumn('first_after', 'bigint', required)
    .addPrimaryKeyConstraint('revision_gaps_key', ['owner_id', 'last_before'])
    .execute();

  await db.schema.createTable('write_probes').addColumn('filler', 'text', required).execute();

  await countStoredBytes(db);
}
