import { existsSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { email as emailRule } from '@convoy/core/schemas/account';
import { buildApp } from '../app.js';
import { readConfig } from '../config.js';
import { openDatabase } from '../db/database.js';
import { sqliteFile } from '../db/sqlite.js';
import { SetupError } from '../errors.js';
import { findUserByEmail, isUserStored, listUsers } from '../models/users.js';
import { ERASE_EVERY_MS } from '../plugins/housekeeping.js';

const LOOK_EVERY_MS = 100;
const SCRUB_WITHIN_MS = 10 * 60_000;

// A name is a user's text, and must not steer the operator's terminal.
const printable = (text) => text.replace(/[\p{Cc}\u202a-\u202e\u2066-\u2069]/gu, ' ');

async function list(config) {
  const db = await openDatabase(config, console);
  const users = await listUsers(db).finally(() => db.destroy());
  const rows = users.map((user) => [
    user.email,
    user.emailVerifiedAt ? 'yes' : 'no',
    new Date(user.createdAt).toISOString().slice(0, 10),
    ((user.storedBytes ?? 0) / 1e6).toFixed(1),
    printable(user.displayName ?? ''),
  ]);
  const table = [['ADDRESS', 'CONFIRMED', 'CREATED', 'MB', 'NAME'], ...rows];
  const widths = table[0].map((_, column) =>
    table.reduce((most, row) => Math.max(most, row[column].length), 0),
  );
  for (const row of table)
    console.log(
      row
        .map((cell, column) => cell.padEnd(widths[column]))
        .join('  ')
        .trimEnd(),
    );
}

/** A running server must be the one to hand on the account's trips, since it tells their members. */
async function leaveToRunningServer(db, userId) {
  for (let waitedMs = 0; waitedMs < 2 * ERASE_EVERY_MS && (await isUserStored(db, userId));) {
    await sleep(LOOK_EVERY_MS);
    waitedMs += LOOK_EVERY_MS;
  }
}

async function remove(config, typed) {
  const app = await buildApp({ config, roads: null });
  try {
    const user = await findUserByEmail(app.db, emailRule.safeParse(typed).data ?? typed);
    if (!user) throw new SetupError(`No account has the address ${typed}. See: convoy users list`);
    await app.accountRemoval.close(user.id);
    await leaveToRunningServer(app.db, user.id);
    await app.accountRemoval.erase(user.id, { waitMs: SCRUB_WITHIN_MS });
    console.log(
      `Removed ${user.email} and all its records. Its phones erase their copies when they next connect.`,
    );
  } finally {
    await app.close();
  }
}

export async function users(options, [action, ...addresses]) {
  if (addresses.length !== { list: 0, remove: 1 }[action])
    throw new SetupError('Use: convoy users list, or: convoy users remove EMAIL');
  const config = readConfig(options);
  if (!config.databaseUrl && !existsSync(sqliteFile(config.dataDir)))
    throw new SetupError(`There is no database in ${config.dataDir}. Check --data.`);
  await (action === 'list' ? list(config) : remove(config, addresses[0]));
}
