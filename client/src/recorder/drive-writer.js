import { settleLegs } from '@convoy/core/drives/legs';
import { reasonNotSaved } from '@convoy/core/drives/metrics';
import { drivenM, spanOf } from '@convoy/core/drives/recording';
import { figuresOf } from '@convoy/core/drives/track';
import { fuelFor } from '@convoy/core/fuel/range';
import { deletePieces, findDrive, putDrive, queueDrive } from '../drives/drive-rows.js';
import { cutAtTripEnd } from '../drives/trip-end.js';
import { addDistance } from '../garage/garage-rows.js';
import { createSerialQueue } from '../serial-queue.js';
import * as rows from './recording-rows.js';

// A point costs the disk one page, and a snapshot two more.
const POINTS_PER_SNAPSHOT = 60;

async function fileDrive(sql, recording, { stoppedAt, ownerId, vehicle }) {
  const { drive, track, carriedM } = recording;
  // The fuel was used whatever becomes of the drive, so its distance is a record of its own.
  const legs = settleLegs(await rows.readLegs(sql, recording));
  if (legs.length || carriedM) await addDistance(sql, drive, legs);

  const message = reasonNotSaved(track.metrics);
  if (message) await deletePieces(sql, drive.id);
  else {
    const filed = {
      ...drive,
      ...figuresOf(track.metrics),
      ...spanOf(recording, stoppedAt),
      fuelUsed: vehicle ? fuelFor(drivenM(recording), vehicle.consumption) : null,
      fuelType: vehicle?.fuelType ?? null,
      ownerId,
      pieceCount: await rows.packAllPoints(sql, drive.id),
    };
    await putDrive(sql, filed, 'unreviewed');
  }
  await rows.eraseRecording(sql);
  return message;
}

/**
 * One open drive, ahead in memory and behind on disk. What a failed write leaves unsaved goes with the
 * next, so a full disk loses nothing while the app lives.
 */
export function createDriveWriter(database, initial) {
  let recording = initial;
  let snapshotDueIn = 0;
  let isFull = false;
  const unsaved = [];
  const enqueue = createSerialQueue();

  const commit = (then) =>
    enqueue(async () => {
      const [saved, writes, isSnapshotDue] = [recording, [...unsaved], snapshotDueIn <= 0];
      if (isSnapshotDue) snapshotDueIn = POINTS_PER_SNAPSHOT;
      try {
        const result = await database.write(async (sql) => {
          for (const write of writes) await rows.applyWrite(sql, write);
          return then(sql, saved, isSnapshotDue);
        });
        unsaved.splice(0, writes.length);
        return result;
      } catch (error) {
        snapshotDueIn = 0;
        throw error;
      }
    });

  return {
    recording: () => recording,

    /** Whether the trace is about as long as the server takes. */
    isFull: () => isFull,

    /** Takes the `{recording, writes, isReplayable}` that a rule of core/drives/recording gives. */
    advance(step) {
      recording = step.recording;
      snapshotDueIn = step.isReplayable ? snapshotDueIn - step.writes.length : 0;
      for (const write of step.writes) unsaved.push(write);
    },

    flush: () =>
      commit(async (sql, saved, isSnapshotDue) => {
        if (!isSnapshotDue) return;
        await rows.writeRecording(sql, saved);
        await rows.packFullPieces(sql, saved.drive.id);
        isFull = await rows.isTraceFull(sql, saved.drive.id);
      }),

    /** Files the drive. With a `tripEnd`, its trip's drives are cut there in the same transaction. */
    finish: ({ save, tripEnd, ...ending }) =>
      commit(async (sql, saved) => {
        const message = await fileDrive(sql, saved, ending);
        const cut = tripEnd && (await cutAtTripEnd(sql, tripEnd));
        const filed = await findDrive(sql, saved.drive.id);
        if (save && filed?.unreviewed) await queueDrive(sql, filed);
        const drive = await findDrive(sql, saved.drive.id);
        return { drive, ...(message && { message }), ...cut };
      }),
  };
}
