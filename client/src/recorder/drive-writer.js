import { settleLegs } from '@convoy/core/drives/legs';
import { reasonNotSaved } from '@convoy/core/drives/metrics';
import { figuresOf } from '@convoy/core/drives/track';
import { fuelFor } from '@convoy/core/fuel/range';
import { deletePieces, findDrive, putDrive, queueDrive } from '../drives/drive-rows.js';
import { addEntry, findVehicle } from '../garage/garage-rows.js';
import { createSerialQueue } from '../serial-queue.js';
import * as rows from './recording-rows.js';

const fuelFields = (vehicle, { distanceM }) => ({
  fuelUsed: vehicle ? fuelFor(distanceM, vehicle.consumption) : null,
  fuelType: vehicle?.fuelType ?? null,
});

/** The fuel was used whatever becomes of the drive, so its distance is a record of its own. */
async function logDistance(sql, recording) {
  const { id, vehicleId } = recording.drive;
  const legs = settleLegs(await rows.readLegs(sql, recording));
  if (legs.length && (await findVehicle(sql, vehicleId)))
    await addEntry(sql, { kind: 'distance', id, vehicleId, legs });
}

async function fileDrive(sql, { drive: opened, track: { metrics } }, { save, endedAt, ownerId, vehicle }) {
  const message = reasonNotSaved(metrics);
  if (message) {
    await deletePieces(sql, opened.id);
    return { drive: null, message };
  }
  const drive = {
    ...opened,
    ...figuresOf(metrics),
    ...fuelFields(vehicle, metrics),
    ownerId,
    endedAt: Math.max(opened.startedAt, Math.round(endedAt)),
    pieceCount: await rows.packAllPoints(sql, opened.id),
  };
  await putDrive(sql, drive, 'unreviewed');
  if (save) await queueDrive(sql, drive);
  return { drive: await findDrive(sql, drive.id) };
}

/**
 * One open drive, ahead in memory and behind on disk. What a failed write leaves unsaved goes with the
 * next, so a full disk loses nothing while the app lives.
 */
export function createDriveWriter(database, initial) {
  let recording = initial;
  const unsaved = [];
  const enqueue = createSerialQueue();

  const commit = (then) =>
    enqueue(async () => {
      const [saved, writes] = [recording, [...unsaved]];
      const result = await database.write(async (sql) => {
        for (const write of writes) await rows.applyWrite(sql, write);
        return then(sql, saved);
      });
      unsaved.splice(0, writes.length);
      return result;
    });

  return {
    recording: () => recording,

    /** Takes the `{recording, writes}` that a rule of core/drives/recording gives. */
    advance(step) {
      recording = step.recording;
      for (const write of step.writes) unsaved.push(write);
    },

    flush: () =>
      commit(async (sql, saved) => {
        await rows.writeRecording(sql, saved);
        await rows.packFullPieces(sql, saved.drive.id);
      }),

    finish: (ending) =>
      commit(async (sql, saved) => {
        await logDistance(sql, saved);
        const outcome = await fileDrive(sql, saved, ending);
        await rows.eraseRecording(sql);
        return outcome;
      }),
  };
}
