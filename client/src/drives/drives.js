import { GPX_TYPE, gpxFileName } from '@convoy/core/drives/gpx';
import { unpackThinned } from '@convoy/core/drives/packing';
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

  const save = (id) => change(id, (sql, drive) => drive.unreviewed && rows.queueDrive(sql, drive));
  const remove = (id) => change(id, rows.removeDrive);

  return {
    store: driveList.store,
    get,
    page: (query = {}) => database.read((sql) => rows.pageOfDrives(sql, query)),
    ofTrip: (tripId) => database.read((sql) => rows.drivesOfTrip(sql, tripId)),

    async trace(id) {
      const drive = await get(id);
      if (!drive) return [];
      const whole = { lengthM: drive.distanceKm * 1000, pieceCount: drive.pieceCount, count: DRAWN_POINTS };
      const places = [];
      for (let number = 0; number < drive.pieceCount; number += 1) {
        const stored = await database.read((sql) => rows.findPiece(sql, id, number));
        const packed = stored ?? (await fetchPiece(id, number));
        places.push(...unpackThinned(packed, whole));
      }
      return places;
    },

    /** Makes sure that the server has the drive under its current title, and gives its GPX file's download. */
    async gpxDownload(id) {
      await save(id);
      await sync.now();
      const drive = await get(id);
      if (drive?.syncState !== 'synced') {
        const message = 'A drive can be exported once it is backed up. Check your signal and try again.';
        throw new ApiFailure({ code: 'not_backed_up', message, retryable: true });
      }
      return { path: `/drives/${id}/gpx`, fileName: gpxFileName(drive), mimeType: GPX_TYPE };
    },

    save,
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
