import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { packPoints } from '@convoy/core/drives/packing';
import { MAX_PIECE_POINTS } from '@convoy/core/schemas/drive';
import { steady, T0 } from '../../../core/test/support/fixes.js';
import { addDriver, bodyOf, outcomeOf } from '../support/drivers.js';
import { withQuickSignUp } from '../support/scene.js';
import { startTestServer } from '../support/server.js';

const FIVE_KM = steady({ seconds: 300, kmh: 60 });
const FIGURES = { startedAt: T0, endedAt: T0 + 300_000, distanceKm: 5, movingTimeS: 300, topSpeedKmh: 60 };

test('drives', async (t) => {
  const server = withQuickSignUp(await startTestServer(t, { rateLimits: false }));

  async function owner() {
    const driver = await addDriver(server, 'Red van');
    const get = async (path) => bodyOf(await driver.call('GET', path));
    return {
      ...driver,
      get,
      upload: (fields) => driver.call('POST', '/drives', { vehicleId: driver.vehicleId, ...fields }),
      level: async () => (await get(`/vehicles/${driver.vehicleId}`)).currentLevel.toFixed(2),
      listed: async () => (await get('/drives')).drives.map(({ id }) => id),
    };
  }

  await t.test('plain points are measured by the phone’s rules, and can be read back', async () => {
    const van = await owner();
    const points = FIVE_KM.with(100, { ...FIVE_KM[100], lat: 0, lon: 0 })
      .map(({ ts, lat, lon }) => ({ ts: new Date(ts).toISOString(), lat, lon }))
      .reverse();
    const drive = bodyOf(await van.upload({ points }));
    const { title, distanceKm, movingTimeS, topSpeedKmh, fuelUsed, syncState, startedAt } = drive;
    assert.deepEqual(
      [title, distanceKm, movingTimeS, topSpeedKmh, fuelUsed, syncState, startedAt],
      ['Solo drive', 5, 300, 60, 0.4, 'synced', '2026-06-01T09:00:00.000Z'],
    );
    const stored = (await van.get(`/drives/${drive.id}/pieces/0`)).points;
    assert.equal(stored.length, 300);
    assert.deepEqual(stored[0], { ts: startedAt, lat: 46.5, lon: 7.5, speedKmh: null, accuracyM: 10 });
  });

  await t.test(
    'uploaded three times at once: one drive, its fuel used once, and kept after deletion',
    async () => {
      const van = await owner();
      const id = randomUUID();
      const answers = await Promise.all([1, 2, 3].map(() => van.upload({ id, points: FIVE_KM })));
      assert.deepEqual(answers.map(outcomeOf), ['200', '200', '200']);
      assert.deepEqual([await van.listed(), await van.level()], [[id], '59.60']);

      await van.call('DELETE', `/drives/${id}`);
      assert.equal(outcomeOf(await van.upload({ id, points: FIVE_KM })), '410 deleted');
      assert.deepEqual([await van.listed(), await van.level()], [[], '59.60']);
      assert.deepEqual(
        await server.app.db.selectFrom('drivePieces').selectAll().where('driveId', '=', id).execute(),
        [],
      );
    },
  );

  await t.test('a deletion that overtakes the upload still wins', async () => {
    const van = await owner();
    const id = randomUUID();
    assert.equal(outcomeOf(await van.call('DELETE', `/drives/${id}`)), '404 not_found');
    assert.equal(outcomeOf(await van.upload({ id, points: FIVE_KM })), '410 deleted');
  });

  await t.test(
    'pieces come in any order, packed or plain, and the drive shows once it is whole',
    async () => {
      const van = await owner();
      const announced = { id: randomUUID(), ...FIGURES, pieceCount: 2 };
      const put = (number, body) => van.call('PUT', `/drives/${announced.id}/pieces/${number}`, body);
      assert.deepEqual(bodyOf(await van.upload(announced)).missingPieces, [0, 1]);

      const packed = packPoints(FIVE_KM.slice(150));
      await put(1, { packed });
      assert.deepEqual(bodyOf(await van.upload(announced)).missingPieces, [0]);
      assert.deepEqual([await van.listed(), (await van.get('/changes')).drives], [[], []]);
      assert.equal(outcomeOf(await put(2, { packed })), '404 not_found');

      assert.equal(bodyOf(await put(0, { points: FIVE_KM.slice(0, 150) })).syncState, 'synced');
      assert.deepEqual([await van.listed(), await van.level()], [[announced.id], '59.60']);
      assert.deepEqual(await van.get(`/drives/${announced.id}/pieces/1?format=packed`), { packed });
    },
  );

  await t.test('what is no drive, too long or not packed points is refused with the reason', async () => {
    const van = await owner();
    const message = async (answer) => (await answer).body.error.message;
    assert.equal(await message(van.upload({ points: FIVE_KM.slice(0, 3) })), 'Drive not saved: too short');
    assert.match(await message(van.upload({})), /^startedAt: This is needed/);
    assert.match(await message(van.upload({ ...FIGURES, endedAt: 0, pieceCount: 1 })), /^endedAt/);

    const tooMany = steady({ seconds: MAX_PIECE_POINTS, kmh: 60 });
    assert.match(await message(van.upload({ points: tooMany })), /at most 7200 points/);
    const { id } = bodyOf(await van.upload({ ...FIGURES, pieceCount: 1 }));
    const offTheEarth = packPoints([{ ...FIVE_KM[0], lat: 95 }]);
    for (const packed of [
      'not packed!',
      '???',
      '~'.repeat(500) + '?????',
      offTheEarth,
      packPoints(tooMany),
    ]) {
      assert.match(await message(van.call('PUT', `/drives/${id}/pieces/0`, { packed })), /^packed: /);
    }
  });

  await t.test('deleting a vehicle keeps its drives, and one uploaded later is taken too', async () => {
    const van = await owner();
    await van.upload({ points: FIVE_KM });
    await van.call('DELETE', `/vehicles/${van.vehicleId}`);
    assert.equal(bodyOf(await van.upload({ points: FIVE_KM })).fuelType, 'diesel');
    assert.equal((await van.listed()).length, 2);
  });

  await t.test('two users can use one drive id without touching each other’s drive', async () => {
    const [van, other] = [await owner(), await owner()];
    const { id } = bodyOf(await van.upload({ title: 'Mine', points: FIVE_KM }));
    assert.equal(bodyOf(await other.upload({ id, title: 'Theirs', points: FIVE_KM })).title, 'Theirs');
    await other.call('DELETE', `/drives/${id}`);
    assert.equal((await van.get(`/drives/${id}`)).title, 'Mine');
  });

  await t.test('the list and the change feed page through everything once, while uploads go on', async () => {
    const van = await owner();
    const points = FIVE_KM.filter((_, s) => s % 100 === 0);
    const upload = async () => bodyOf(await van.upload({ vehicleId: null, points })).id;
    const ids = await Promise.all(Array.from({ length: 260 }, upload));

    const first = await van.get('/changes');
    assert.deepEqual([first.drives.length, first.more], [250, true]);
    const later = Promise.all(Array.from({ length: 20 }, upload));
    const second = await van.get(`/changes?since=${first.revision}`);
    ids.push(...(await later));
    const third = await van.get(`/changes?since=${second.revision}`);
    const fed = [first, second, third].flatMap(({ drives }) => drives.map(({ id }) => id));
    assert.deepEqual(fed.sort(), ids.sort());

    const { drives: newest } = await van.get('/drives?limit=200');
    const { drives: rest } = await van.get(`/drives?limit=200&before=${newest.at(-1).id}`);
    assert.deepEqual([...newest, ...rest].map(({ id }) => id).sort(), ids);
  });
});
