import { setImmediate as otherWork } from 'node:timers/promises';
import { measureInSlices } from '@convoy/core/drives/measure';
import { reasonNotSaved } from '@convoy/core/drives/metrics';
import { packPoints, unpackPoints } from '@convoy/core/drives/packing';
import { defaultTitle } from '@convoy/core/drives/title';
import { figuresOf } from '@convoy/core/drives/track';
import { fuelFor } from '@convoy/core/fuel/range';
import { LATEST_TIME, MAX_DRIVES, MAX_DRIVE_KM, MAX_PIECE_POINTS } from '@convoy/core/schemas/drive';
import { ApiError } from '../errors.js';
import * as drives from '../models/drives.js';
import { countOwned, revise } from '../models/revisions.js';
import { findVehicle } from '../models/vehicles.js';
import { presentDrive } from '../schemas/drives.js';
import { addEntry } from './fuel-log.js';
import { alreadyDeleted, limitReached, missing } from './record-errors.js';
import { fuelOf } from './vehicles.js';

const ASSUMED_ACCURACY_M = 10;

const invalid = (field, message) =>
  new ApiError(400, 'invalid_request', `${field}: ${message}`, { fields: { [field]: message } });

// In one go, the longest upload would hold up the voice relay audibly.
async function measure(fixes) {
  const slices = measureInSlices(fixes);
  let slice = slices.next();
  for (; !slice.done; slice = slices.next()) await otherWork();
  return slice.value;
}

/** A drive sent as plain points is measured here, by the rules that the phone uses. */
async function measureUpload({ points: raw, ...sent }) {
  const { metrics, points, legs } = await measure(
    raw.map((point) => ({ ...point, accuracyM: point.accuracyM ?? ASSUMED_ACCURACY_M })),
  );
  const reason = reasonNotSaved(metrics);
  if (reason) throw new ApiError(422, 'not_a_drive', reason);
  if (metrics.distanceM > MAX_DRIVE_KM * 1000)
    throw invalid('points', `A drive is at most ${MAX_DRIVE_KM} km.`);
  const startedAt = Math.min(sent.startedAt ?? Infinity, points[0].ts);
  const endedAt = Math.max(sent.endedAt ?? 0, metrics.last.ts);
  const fields = { ...sent, ...figuresOf(metrics), startedAt, endedAt, pieceCount: 1 };
  return { fields, legs, packed: packPoints(points) };
}

const announcedUpload = (fields) => ({
  fields,
  legs: [[fields.startedAt, fields.endedAt, fields.distanceKm * 1000]],
});

const isPoint = ({ ts, lat, lon, speedKmh, accuracyM }) =>
  ts >= 0 && ts <= LATEST_TIME && Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && speedKmh + accuracyM < 1e8;

function checkedPacked(packed) {
  let points;
  try {
    points = unpackPoints(packed);
  } catch (error) {
    throw invalid('packed', error.message);
  }
  if (points.length > MAX_PIECE_POINTS)
    throw invalid('packed', `A piece holds at most ${MAX_PIECE_POINTS} points.`);
  if (!points.every(isPoint)) throw invalid('packed', 'A point is out of range.');
  return packed;
}

/** The upload with the drive's fuel fields. Reading a long log takes a while, so no transaction waits on it. */
async function withFuel(db, ownerId, { fields, ...upload }) {
  const vehicle = fields.vehicleId && (await findVehicle(db, ownerId, fields.vehicleId));
  if (!vehicle) return { ...upload, fields };
  const fuelUsed =
    fields.fuelUsed ?? fuelFor(fields.distanceKm * 1000, (await fuelOf(db, vehicle)).consumption);
  return { ...upload, fields: { ...fields, fuelUsed, fuelType: fields.fuelType ?? vehicle.fuelType } };
}

/** Enters the drive's distance in its vehicle's log, once. */
async function logDistance(trx, ownerId, revision, { fields: { id, vehicleId, fuelType }, legs }) {
  const vehicle = await findVehicle(trx, ownerId, vehicleId);
  if (!vehicle) throw missing('vehicle');
  if (vehicle.deletedAt === null)
    await addEntry(trx, ownerId, revision, { kind: 'distance', id, vehicleId, fuelType, legs });
}

async function addDrive(trx, ownerId, revision, upload) {
  const { fields, packed } = upload;
  if (await drives.wasDeleted(trx, ownerId, fields.id)) throw alreadyDeleted('drive');
  if ((await countOwned(trx, 'drives', ownerId)) >= MAX_DRIVES) {
    throw limitReached(`An account holds at most ${MAX_DRIVES} drives. Delete some first.`);
  }
  if (fields.vehicleId) await logDistance(trx, ownerId, revision, upload);
  const drive = await drives.insertDrive(trx, {
    ...fields,
    title: fields.title ?? defaultTitle(fields),
    complete: packed ? 1 : 0,
    ownerId,
    revision,
  });
  if (packed) await drives.insertPiece(trx, { ownerId, driveId: drive.id, number: 0, packed });
  return drive;
}

export function createDriveUpload({ db }) {
  return {
    async begin(ownerId, sent) {
      const upload = await withFuel(db, ownerId, await (sent.points ? measureUpload : announcedUpload)(sent));
      return revise(db, ownerId, async (trx, revision) => {
        const drive =
          (await drives.findDrive(trx, ownerId, sent.id)) ?? (await addDrive(trx, ownerId, revision, upload));
        return { ...presentDrive(drive), missingPieces: await drives.missingPieces(trx, drive) };
      });
    },

    addPiece(ownerId, driveId, number, piece) {
      const packed = piece.points ? packPoints(piece.points) : checkedPacked(piece.packed);
      return revise(db, ownerId, async (trx, revision) => {
        let drive = await drives.findDrive(trx, ownerId, driveId);
        if (!drive) throw missing('drive');
        if (number >= drive.pieceCount) throw missing('piece');
        await drives.insertPiece(trx, { ownerId, driveId, number, packed });
        const missingPieces = await drives.missingPieces(trx, drive);
        if (!drive.complete && missingPieces.length === 0) {
          drive = await drives.updateDrive(trx, ownerId, driveId, { complete: 1, revision });
        }
        return { ...presentDrive(drive), missingPieces };
      });
    },
  };
}
