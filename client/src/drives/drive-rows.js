import { averageSpeedKmh } from '@convoy/core/drives/metrics';
import { dropCallsFor, queueCall } from '../sync/outbox-rows.js';

// A drive's state goes from `unreviewed` (waiting for Save or Discard) to `local` (queued) to `synced`.

function toDrive({ record, state }) {
  const drive = JSON.parse(record);
  return {
    ...drive,
    averageSpeedKmh: averageSpeedKmh(drive),
    syncState: state === 'synced' ? 'synced' : 'local',
    unreviewed: state === 'unreviewed',
  };
}

const select = async (sql, rest, params) =>
  (await sql.getAllAsync(`SELECT record, state FROM drives ${rest}`, params)).map(toDrive);

export const findDrive = async (sql, id) => (await select(sql, 'WHERE id = ?', [id]))[0] ?? null;

export const drivesOfTrip = (sql, tripId) =>
  select(sql, 'WHERE trip_id = ? ORDER BY started_at, id', [tripId]);

export const unreviewedDrives = (sql) => select(sql, "WHERE state = 'unreviewed'", []);

/** Saved drives whose whole trace is on this phone. */
export const wholeDrives = (sql) =>
  select(
    sql,
    `WHERE state != 'unreviewed'
       AND json_extract(record, '$.pieceCount') = (SELECT count(*) FROM pieces WHERE drive_id = drives.id)`,
    [],
  );

export function pageOfDrives(sql, { filter = 'all', before, limit = 30 }) {
  const cursor = [before?.startedAt ?? Number.MAX_SAFE_INTEGER, before?.id ?? ''];
  const rest = '(started_at, id) < (?, ?) ORDER BY started_at DESC, id DESC LIMIT ?';
  if (filter === 'all') return select(sql, `WHERE ${rest}`, [...cursor, limit]);
  return select(sql, `WHERE kind = ? AND ${rest}`, [filter, ...cursor, limit]);
}

export async function countUnsynced(sql) {
  const query = "SELECT count(*) AS count FROM drives WHERE state IN ('unreviewed', 'local')";
  return (await sql.getFirstAsync(query)).count;
}

export const putDrive = (sql, drive, state) =>
  sql.runAsync('INSERT OR REPLACE INTO drives VALUES (?, ?, ?, ?, ?, ?)', [
    drive.id,
    drive.tripId,
    drive.tripId ? 'group' : 'solo',
    drive.startedAt,
    state,
    JSON.stringify(drive),
  ]);

export const setDriveState = (sql, id, state) =>
  sql.runAsync('UPDATE drives SET state = ? WHERE id = ?', [state, id]);

export const setDriveTitle = (sql, id, title) =>
  sql.runAsync("UPDATE drives SET record = json_set(record, '$.title', ?) WHERE id = ?", [title, id]);

export async function queueDrive(sql, { id, vehicleId, pieceCount }) {
  await setDriveState(sql, id, 'local');
  await queueCall(sql, { kind: 'drive', id, vehicleId, pieceCount, method: 'post', path: '/drives' });
}

export async function deleteDrive(sql, id) {
  await sql.runAsync('DELETE FROM drives WHERE id = ?', [id]);
  await deletePieces(sql, id);
  await dropCallsFor(sql, 'drive', id);
}

export const driveCall = (id, method, body) => ({ kind: 'drive', id, method, path: `/drives/${id}`, body });

/** Deletes a drive here, and on the server too unless it never left the phone. */
export async function removeDrive(sql, { id, unreviewed }) {
  await deleteDrive(sql, id);
  if (!unreviewed) await queueCall(sql, driveCall(id, 'delete'));
}

export async function findPiece(sql, driveId, number) {
  const row = await sql.getFirstAsync('SELECT packed FROM pieces WHERE drive_id = ? AND number = ?', [
    driveId,
    number,
  ]);
  return row?.packed ?? null;
}

export async function countPieces(sql, driveId) {
  return (await sql.getFirstAsync('SELECT count(*) AS count FROM pieces WHERE drive_id = ?', [driveId]))
    .count;
}

export const putPiece = (sql, driveId, number, packed) =>
  sql.runAsync('INSERT OR REPLACE INTO pieces VALUES (?, ?, ?)', [driveId, number, packed]);

export const deletePieces = (sql, driveId) =>
  sql.runAsync('DELETE FROM pieces WHERE drive_id = ?', [driveId]);
