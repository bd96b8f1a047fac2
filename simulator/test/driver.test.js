import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { straightRoads } from '../../backend/test/support/straight-roads.js';
import { needsShared, sharedPath } from '../../test-support/needs.js';
import { createDriver } from '../src/driver.js';
import { readGpx } from '../src/gpx.js';
import { assertNear, driveOf, east, START, startFleet } from './support/fleet.js';

const gpx = (points) => `<?xml version="1.0"?><gpx xmlns:x="x"><trk><trkseg>${points}</trkseg></trk></gpx>`;

test('a driver brakes for a hairpin, keeps to a car’s limits, and halts at the end', async () => {
  const route = await straightRoads({ speedKmh: 90 }).route([START, east(1000), east(1000, 20), east(0, 20)]);
  const driver = createDriver(route);
  const trace = Array.from({ length: 150 }, () => ({ ...driver.drive(1), atM: driver.alongM() }));
  const speeds = trace.map(({ speedKmh }) => speedKmh);

  assertNear(Math.max(...speeds), 90, 0.5);
  assert.ok(trace.filter(({ atM }) => Math.abs(atM - 1010) < 15).every(({ speedKmh }) => speedKmh < 30));
  assert.ok(speeds.slice(1).every((speedKmh, index) => Math.abs(speedKmh - speeds[index]) / 3.6 < 3.5));
  assert.deepEqual([speeds.at(-1), driver.alongM()], [0, driver.line.lengthM]);
});

test('GPX speed and course are read from the point or its extensions, and are otherwise unknown', () => {
  const time = '<time>2026-06-01T09:00:00Z</time>';
  const fixes = readGpx(
    gpx(`<trkpt lat="1.5" lon="-2">${time}<speed>10</speed><course>0</course></trkpt>
      <trkpt lat="1" lon="2">${time}<extensions><x:e><x:speed>0</x:speed></x:e></extensions></trkpt>
      <trkpt lat="1" lon="2">${time}</trkpt>`),
  );
  assert.deepEqual(
    fixes.map(({ speedKmh, headingDeg }) => [speedKmh, headingDeg]),
    [
      [36, 0],
      [0, null],
      [null, null],
    ],
  );
  assert.deepEqual([fixes[0].ts, fixes[0].lat, fixes[0].lon], [Date.UTC(2026, 5, 1, 9), 1.5, -2]);
});

test('a GPX file that cannot be replayed says why', () => {
  assert.throws(() => readGpx('{"lat": 1}'), /not a GPX file/);
  assert.throws(() => readGpx(gpx('')), /no track points/);
  assert.throws(() => readGpx(gpx('<trkpt lat="1" lon="2"/>')), /point 1 has no time/);
  assert.throws(() => readGpx(gpx('<trkpt lat="91" lon="2"/>')), /point 1 has no valid latitude/);
});

test('a car replays a real recording through the client', { skip: needsShared() }, async (t) => {
  const fleet = await startFleet(t);
  const car = await fleet.addCar('Red van');
  await car.convoy.solo.start({ vehicleId: car.vehicleId });

  const replay = car.replay(readGpx(readFileSync(sharedPath('traces/visnjan-etrex.gpx'), 'utf8')));
  await fleet.runUntil(replay.isFinished, 900);

  assertNear(driveOf(car).distanceM, 2700, 100);
});
