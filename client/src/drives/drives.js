import { GPX_TAIL, gpxFileName, gpxHead, gpxPoints } from '@convoy/core/drives/gpx';
import { unpackPoints } from '@convoy/core/drives/packing';
import { thinTrace } from '@convoy/core/drives/thin';
import { driveChanges } from '@convoy/core/schemas/drive';
import { ApiFailure, checkForm } from '../api/failure.js';
import { queueCall } from '../sync/outbox-rows.js';
import * as rows from './drive-rows.js';

const DRAWN_POINTS = 2000;

/** Finished drives. Everything works offline, bar drawing a trace that only the server has. */
export function createDrives({ api, database, driveList, sync }) {
  const get = (id) => database.read((sql) => rows.findDrive(sql, id));

  async function change(id, work) {
    await database.write(async (sql) => {
      const drive = await rows.findDrive(sql, id);
      if (drive) await work(sql, drive);
    });
    await driveList.refresh();
    sync.soon();
  }

  async function fetchPiece(id, number) {
    const { packed } = await api
      .get(`/drives/${id}/pieces/${number}?format=packed`)
      .catch(async (failure) => {
        if (failure.code !== 'not_found') throw failure;
        // Another phone has deleted it, and the sync takes it off this one.
        await sync.now();
        throw new ApiFailure({
          code: 'not_found',
          message: 'This drive’s trace is no longer in your account.',
        });
      });
    await database.write(
      async (sql) => (await rows.findDrive(sql, id)) && rows.putPiece(sql, id, number, packed),
    );
    return packed;
  }

  /** What `read` makes of each piece's points, in order. */
  async function mapPieces({ id, pieceCount }, read) {
    const results = [];
    for (let number = 0; number < pieceCount; number += 1) {
      const stored = await database.read((sql) => rows.findPiece(sql, id, number));
      results.push(read(unpackPoints(stored ?? (await fetchPiece(id, number)))));
    }
    return results;
  }

  const remove = (id) => change(id, rows.removeDrive);

  return {
    store: driveList.store,
    get,
    page: (query = {}) => database.read((sql) => rows.pageOfDrives(sql, query)),
    ofTrip: (tripId) => database.read((sql) => rows.drivesOfTrip(sql, tripId)),

    async trace(id) {
      const drive = await get(id);
      if (!drive) return [];
      const spacing = { lengthM: drive.distanceKm * 1000, count: DRAWN_POINTS };
      return (await mapPieces(drive, (points) => thinTrace(points, spacing))).flat();
    },

    /** The drive as a GPX file: `{fileName, text}`. */
    async gpx(drive) {
      const text = gpxHead(drive) + (await mapPieces(drive, gpxPoints)).join('') + GPX_TAIL;
      return { fileName: gpxFileName(drive), text };
    },

    save: (id) => change(id, (sql, drive) => drive.unreviewed && rows.queueDrive(sql, drive)),
    discard: remove,
    remove,

    rename: (id, title) =>
      change(id, async (sql, { unreviewed }) => {
        const changes = checkForm(driveChanges, { title });
        await rows.setDriveTitle(sql, id, changes.title);
        if (!unreviewed) await queueCall(sql, rows.driveCall(id, 'patch', changes));
      }),
  };
}
