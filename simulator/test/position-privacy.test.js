import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { decodePositions } from '@convoy/core/wire/position';
import { driveThrough, east, guideOf, START, startFleet, stateOf, stopAt } from './support/fleet.js';
import { until } from './support/until.js';
import { startTalking } from './support/voice.js';

/** A coordinate as text, and as the doubles and scaled integers that a database would hold. */
function spellings(degrees) {
  const double = Buffer.alloc(8);
  double.writeDoubleBE(degrees);
  const texts = [String(degrees).slice(0, 8), String(Math.round(degrees * 1e6))].map((text) =>
    Buffer.from(text),
  );
  return [...texts, double, Buffer.from(double).reverse()];
}

test('no live position and no audio reaches the server’s files or log', async (t) => {
  const log = [];
  const fleet = await startFleet(t, {
    onDisk: true,
    logLevel: 'info',
    logStream: { write: (line) => log.push(line) },
  });
  const stops = [stopAt('Lake', 30_000)];
  const crew = await fleet.startTrip([null, null], { stops });
  await driveThrough(crew[0], east(1000, 20), east(9000, 40));
  await driveThrough(crew[1], east(500, 900), east(9000, 700));
  await fleet.run(30);
  await startTalking(fleet, crew[1], crew[0]);
  await crew[0].convoy.live.changeDestination(stops[0]);
  await fleet.run(5);

  const files = readdirSync(fleet.dataDir, { recursive: true, withFileTypes: true }).filter((entry) =>
    entry.isFile(),
  );
  const kept = Buffer.concat([
    ...files.map((file) => readFileSync(path.join(file.parentPath, file.name))),
    Buffer.from(log.join('')),
  ]);
  const isKept = (degrees) => spellings(degrees).some((bytes) => kept.includes(bytes));
  const sent = (wanted) =>
    crew.flatMap((car) => car.sent.filter(({ name }) => name === wanted).map(({ message }) => message));

  assert.ok(isKept(stops[0].lon) && log.length > 0, 'the search finds what is stored');
  assert.ok(sent('position').length > 30 && sent('talk:audio').length > 0);
  assert.deepEqual(
    sent('position').filter(({ lat, lon }) => isKept(lat) || isKept(lon)),
    [],
  );
  assert.deepEqual(
    sent('talk:audio').filter((chunk) => kept.includes(Buffer.from(chunk))),
    [],
  );
});

test('another trip on the same road hears and sees nothing', async (t) => {
  const fleet = await startFleet(t);
  const crew = await fleet.startTrip([800, 400]);
  const [stranger] = await fleet.startTrip([600]);
  await startTalking(fleet, crew[0], crew[1]);
  await fleet.run(15);

  const received = fleet.relayed.filter(({ to }) => to === stranger.userId);
  assert.deepEqual(new Set(received.map(({ name }) => name)), new Set(['position']));
  const seen = received.flatMap(({ message }) => decodePositions(message).positions);
  assert.deepEqual(new Set(seen.map(({ alongRouteM }) => alongRouteM)), new Set([600]));
});

test('a solo drive is guided, outlives a kill, and opens no socket', async (t) => {
  const fleet = await startFleet(t);
  const car = await fleet.addCar('Red van');
  await car.convoy.solo.start({ vehicleId: car.vehicleId });
  await driveThrough(car, START, east(6000));
  await car.convoy.solo.setDestination(stopAt('Lake', 6000));
  await fleet.run(20);
  await until(() => guideOf(car).destinationEtaS > 0);
  await assert.rejects(car.convoy.account.signOut(), { code: 'drive_active' });

  await car.relaunch();
  await fleet.run(20);
  await until(() => guideOf(car).destinationEtaS > 0);
  assert.equal(car.convoy.solo.store.getState().destination.label, 'Lake');
  const { drive } = await car.convoy.solo.stop();

  assert.ok(drive.distanceKm > 0.6 && drive.tripId === null);
  assert.deepEqual(car.convoy.solo.store.getState(), { active: false, destination: null });
  assert.deepEqual([guideOf(car).mode, stateOf(car).phase], ['idle', 'idle']);
  assert.deepEqual([car.sent, fleet.server.app.relay.countConnections()], [[], 0]);
});
