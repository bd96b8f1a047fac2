import { packPoints } from '@convoy/core/drives/packing';
import { replayPoints, startRecording } from '@convoy/core/drives/recording';
import { MAX_PIECES, PIECE_POINTS } from '@convoy/core/schemas/drive';
import { countPieces, putPiece } from '../drives/drive-rows.js';
import { readMark, readRecords, writeMark } from '../storage/rows.js';

// The open drive's newest points are rows, so each is safe as soon as it comes. Older ones are packed
// into pieces as the drive goes on, which keeps the table small and makes finishing quick.
const POINTS_LEFT_OPEN = 10;
// Room for the points that come before a full drive is filed.
const SPARE_PIECES = 10;

const SELECT_POINTS = 'SELECT ts, lat, lon, speed_kmh AS speedKmh, accuracy_m AS accuracyM FROM open_points';

/** The open drive: its last snapshot, and the points that came after it. */
export async function readRecording(sql) {
  const snapshot = await readMark(sql, 'recording');
  if (!snapshot) return null;
  const lastTs = snapshot.track.metrics.last?.ts ?? Number.MAX_SAFE_INTEGER;
  const points = await sql.getAllAsync(`${SELECT_POINTS} WHERE ts > ? ORDER BY ts`, [lastTs]);
  // A snapshot from an earlier release lacks the newer fields.
  return replayPoints({ ...startRecording(snapshot.drive, snapshot.lastFixAt), ...snapshot }, points);
}

export const writeRecording = (sql, recording) => writeMark(sql, 'recording', recording);

export async function readLegs(sql, { leg }) {
  const closed = await readRecords(sql, 'SELECT record FROM open_legs ORDER BY seq');
  return leg ? [...closed, leg] : closed;
}

export function applyWrite(sql, { point, withdrawnTs, leg }) {
  if (leg) return sql.runAsync('INSERT INTO open_legs (record) VALUES (?)', [JSON.stringify(leg)]);
  if (!point) return sql.runAsync('DELETE FROM open_points WHERE ts = ?', [withdrawnTs]);
  const { ts, lat, lon, speedKmh, accuracyM } = point;
  return sql.runAsync('INSERT OR REPLACE INTO open_points VALUES (?, ?, ?, ?, ?)', [
    ts,
    lat,
    lon,
    speedKmh,
    accuracyM,
  ]);
}

const countOpenPoints = async (sql) =>
  (await sql.getFirstAsync('SELECT count(*) AS count FROM open_points')).count;

async function packOldest(sql, driveId) {
  const points = await sql.getAllAsync(`${SELECT_POINTS} ORDER BY ts LIMIT ?`, [PIECE_POINTS]);
  await putPiece(sql, driveId, await countPieces(sql, driveId), packPoints(points));
  await sql.runAsync('DELETE FROM open_points WHERE ts <= ?', [points[points.length - 1].ts]);
}

/** Leaves the newest points open, since a later fix may still withdraw one or fall between two. */
export async function packFullPieces(sql, driveId) {
  while ((await countOpenPoints(sql)) >= PIECE_POINTS + POINTS_LEFT_OPEN) await packOldest(sql, driveId);
}

export const isTraceFull = async (sql, driveId) =>
  (await countPieces(sql, driveId)) >= MAX_PIECES - SPARE_PIECES;

export async function packAllPoints(sql, driveId) {
  while ((await countOpenPoints(sql)) > 0) await packOldest(sql, driveId);
  return countPieces(sql, driveId);
}

export const eraseRecording = (sql) =>
  sql.execAsync("DELETE FROM marks WHERE name = 'recording'; DELETE FROM open_points; DELETE FROM open_legs");
