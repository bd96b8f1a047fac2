import { readMark, readRecords, writeMark } from '../storage/rows.js';

// What sync remembers between runs. A record is named by `{kind, id}`.

const nameOf = (topic, { kind, id }) => `${topic}:${kind}:${id}`;
const dropMark = (sql, name) => sql.runAsync('DELETE FROM marks WHERE name = ?', [name]);
const dropTopic = (sql, topic) => sql.runAsync('DELETE FROM marks WHERE name GLOB ?', [`${topic}:*`]);

/** The server's revision that this phone has pulled up to, or null before its first page. */
export const readRevision = (sql) => readMark(sql, 'revision');

export const hasPulledAll = async (sql) =>
  (await readRevision(sql)) !== null && !(await readMark(sql, 'firstPullUnfinished'));

export async function writeRevision(sql, revision, { more }) {
  if (!more) await dropMark(sql, 'firstPullUnfinished');
  else if ((await readRevision(sql)) === null) await writeMark(sql, 'firstPullUnfinished', true);
  await writeMark(sql, 'revision', revision);
}

/** Notes a record that the server is thought to have, until a pull shows it. */
export const expectInPull = (sql, { kind, id }) =>
  writeMark(sql, nameOf('expected', { kind, id }), { kind, id });
export const isExpected = async (sql, record) => Boolean(await readMark(sql, nameOf('expected', record)));
export const stopExpecting = (sql, record) => dropMark(sql, nameOf('expected', record));
export const expectNothing = (sql) => dropTopic(sql, 'expected');
export const expectedRecords = (sql) =>
  readRecords(sql, "SELECT value AS record FROM marks WHERE name GLOB 'expected:*'");

export const noteDeleted = (sql, record) => writeMark(sql, nameOf('deleted', record), true);
export const wasDeleted = async (sql, record) => Boolean(await readMark(sql, nameOf('deleted', record)));

/** The next pull then fetches everything, as on a new install. */
export async function forgetPulls(sql) {
  await dropMark(sql, 'revision');
  await dropTopic(sql, 'deleted');
  await expectNothing(sql);
}
