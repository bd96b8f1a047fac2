import { Readable } from 'node:stream';
import { setImmediate as otherWork } from 'node:timers/promises';
import { GPX_TAIL, gpxFileName, gpxHead, gpxPoints } from '@convoy/core/drives/gpx';
import { unpackPoints } from '@convoy/core/drives/packing';
import { MAX_DRIVES } from '@convoy/core/schemas/drive';
import { eraseDeleted } from '../db/erase.js';
import { ApiError } from '../errors.js';
import { deleteDrive, findDrive, findPiece, listDrives, updateDrive, wasDeleted } from '../models/drives.js';
import { countOwned, deleteInSlices, revise } from '../models/revisions.js';
import { presentDrive } from '../schemas/drives.js';
import { toIso } from '../schemas/times.js';
import { missing } from './record-errors.js';

function found(drive) {
  if (!drive) throw missing('drive');
  return drive;
}

export function createDrives(app) {
  const { db } = app;

  async function* gpxParts(drive) {
    yield gpxHead(drive);
    for (let number = 0; number < drive.pieceCount; number += 1) {
      const piece = found(await findPiece(db, drive.ownerId, drive.id, number));
      yield gpxPoints(unpackPoints(piece.packed));
      await otherWork();
    }
    yield GPX_TAIL;
  }

  return {
    async list(ownerId, { before: beforeId, limit }) {
      const before = beforeId && found(await findDrive(db, ownerId, beforeId));
      return { drives: (await listDrives(db, ownerId, { before, limit })).map(presentDrive) };
    },

    read: async (ownerId, id) => presentDrive(found(await findDrive(db, ownerId, id))),

    async readPiece(ownerId, id, number, format) {
      const piece = await findPiece(db, ownerId, id, number);
      if (!piece) throw missing('piece');
      if (format === 'packed') return piece;
      return { points: unpackPoints(piece.packed).map((point) => ({ ...point, ts: toIso(point.ts) })) };
    },

    async gpx(ownerId, id) {
      const drive = found(await findDrive(db, ownerId, id));
      if (!drive.complete)
        throw new ApiError(409, 'incomplete', 'This drive has not been uploaded whole yet.');
      return { fileName: gpxFileName(drive), stream: Readable.from(gpxParts(drive), { objectMode: false }) };
    },

    rename: (ownerId, id, title) =>
      revise(db, ownerId, async (trx, revision) =>
        presentDrive(found(await updateDrive(trx, ownerId, id, { title, revision }))),
      ),

    /** Remembers the id even of a drive that is not here: its upload may still be on the way. */
    async remove(ownerId, id) {
      // Hidden first, so that no phone is offered a drive with part of its points.
      await revise(db, ownerId, (trx) => updateDrive(trx, ownerId, id, { complete: 0 }));
      await deleteInSlices(db, 'drivePieces', ownerId, { driveId: id });
      const existed = await revise(db, ownerId, async (trx, revision) => {
        if (await wasDeleted(trx, ownerId, id)) return false;
        const drive = await findDrive(trx, ownerId, id);
        if (drive || (await countOwned(trx, 'deletedDrives', ownerId)) < MAX_DRIVES) {
          await deleteDrive(trx, ownerId, id, revision);
        }
        return Boolean(drive);
      });
      if (!existed) throw missing('drive');
      await eraseDeleted(app);
    },
  };
}
