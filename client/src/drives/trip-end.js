import { metresOf, splitLegs } from '@convoy/core/drives/legs';
import { measureDrive } from '@convoy/core/drives/measure';
import { reasonNotSaved } from '@convoy/core/drives/metrics';
import { packPoints, unpackPoints } from '@convoy/core/drives/packing';
import { defaultTitle } from '@convoy/core/drives/title';
import { figuresOf } from '@convoy/core/drives/track';
import { PIECE_POINTS } from '@convoy/core/schemas/drive';
import { addDistance, findEntry } from '../garage/garage-rows.js';
import * as rows from './drive-rows.js';

// Even a phone that is online hears of the end a moment late.
const GRACE_MS = 5000;

/** The drive's points, or null if another phone recorded it. */
async function readPoints(sql, { id, pieceCount }) {
  if ((await rows.countPieces(sql, id)) < pieceCount) return null;
  const pieces = [];
  for (let number = 0; number < pieceCount; number += 1)
    pieces.push(unpackPoints(await rows.findPiece(sql, id, number)));
  return pieces.flat();
}

/** Saves some of a drive's points as the drive `fields`, and says whether they were enough for one. */
async function savePart(sql, fields, points) {
  const { metrics } = measureDrive(points);
  if (reasonNotSaved(metrics)) return false;
  const drive = { ...fields, ...figuresOf(metrics), pieceCount: Math.ceil(points.length / PIECE_POINTS) };
  for (let number = 0; number < drive.pieceCount; number += 1) {
    const piece = points.slice(number * PIECE_POINTS, (number + 1) * PIECE_POINTS);
    await rows.putPiece(sql, drive.id, number, packPoints(piece));
  }
  await rows.putDrive(sql, drive, 'local');
  await rows.queueDrive(sql, drive);
  return true;
}

async function cutDrive(sql, drive, points, { endedAt, randomId }) {
  const legs = (await findEntry(sql, 'distance', drive.id))?.legs ?? [];
  const [tripLegs, laterLegs] = splitLegs(legs, endedAt);
  const fuelOf = (some) => drive.fuelUsed && (drive.fuelUsed * metresOf(some)) / (metresOf(legs) || 1);
  const tripPoints = points.filter(({ ts }) => ts <= endedAt);
  const laterPoints = points.slice(Math.max(0, tripPoints.length - 1));

  // The server never changes a drive's figures, so one that it may have seen comes back under a new id.
  const tripPart = { ...drive, id: drive.unreviewed ? drive.id : randomId(), endedAt };
  const laterPart = { ...drive, id: randomId(), tripId: null, title: defaultTitle({}) };
  await rows.removeDrive(sql, drive);
  await savePart(sql, { ...tripPart, fuelUsed: fuelOf(tripLegs) }, tripPoints);
  const isLaterSaved = await savePart(
    sql,
    { ...laterPart, startedAt: laterPoints[0].ts, fuelUsed: fuelOf(laterLegs) },
    laterPoints,
  );

  if (tripPart.id !== drive.id) await addDistance(sql, drive, []);
  await addDistance(sql, tripPart, tripLegs);
  await addDistance(sql, laterPart, laterLegs);
  return isLaterSaved ? rows.findDrive(sql, laterPart.id) : null;
}

/**
 * Takes what was driven after `endedAt` out of the trip's drives, and saves it as solo driving.
 * Gives `{laterDrive}`, the last such drive or null.
 */
export async function cutAtTripEnd(sql, tripEnd) {
  let laterDrive = null;
  for (const drive of await rows.drivesOfTrip(sql, tripEnd.tripId)) {
    const points = drive.endedAt > tripEnd.endedAt + GRACE_MS && (await readPoints(sql, drive));
    if (points) laterDrive = (await cutDrive(sql, drive, points, tripEnd)) ?? laterDrive;
  }
  return { laterDrive };
}
