import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readAllTables } from '../../backend/test/support/scene.js';
import { bannersOf, startFleet, stateOf } from './support/fleet.js';

const signalOn = (viewer, car) => stateOf(viewer).signals[car.userId];

async function convoy(t, options) {
  const fleet = await startFleet(t, options);
  return { fleet, crew: await fleet.startTrip([900, 600, 300]) };
}

test('a signal is announced once to the others, stays until it is cleared, and is stored nowhere', async (t) => {
  const { fleet, crew } = await convoy(t);
  const [leader, camper] = crew;
  await camper.convoy.live.signal('brokenDown');
  await fleet.run(60);

  assert.deepEqual(
    crew.map((car) => signalOn(car, camper)),
    Array(3).fill('brokenDown'),
  );
  assert.deepEqual(bannersOf(leader, 'signal'), ['Camper has broken down.']);
  assert.deepEqual(bannersOf(camper, 'signal'), []);
  const stored = [await readAllTables(fleet.server.app.db), ...crew.map((car) => [...car.device.disk.prefs])];
  assert.doesNotMatch(JSON.stringify(stored), /broken/i);

  await camper.convoy.live.signal(null);
  await fleet.run(1);
  assert.equal(signalOn(leader, camper), undefined);
  assert.equal(bannersOf(leader, 'signal').at(-1), 'Camper is no longer broken down.');
});

test('a signal made in a dead zone shows as unsent, and goes out on reconnecting', async (t) => {
  const { fleet, crew } = await convoy(t);
  const [leader, camper] = crew;
  camper.fade();
  await camper.convoy.live.signal('fuel');
  await fleet.run(20);
  assert.deepEqual([stateOf(camper).unsentSignal, signalOn(camper, camper)], [{ kind: 'fuel' }, undefined]);

  camper.signal.restore();
  await fleet.runUntil(() => signalOn(leader, camper) === 'fuel');
  assert.equal(stateOf(camper).unsentSignal, null);
});

test('a signal outlasts its sender’s connection, both apps’ restarts and the server’s', async (t) => {
  const { fleet, crew } = await convoy(t, { onDisk: true });
  const [leader, camper, coupe] = crew;
  await coupe.goOffline();
  await camper.convoy.live.signal('brokenDown');
  await fleet.run(1);
  await camper.relaunch();
  await fleet.runUntil(() => signalOn(camper, camper) === 'brokenDown');
  await camper.goOffline();
  await coupe.goOnline();
  await fleet.runUntil(() => signalOn(coupe, camper) === 'brokenDown');

  await fleet.restartServer();
  await fleet.runUntil(() => stateOf(leader).link === 'online');
  assert.equal(signalOn(leader, camper), 'brokenDown');
  await camper.goOnline();
  await coupe.relaunch();
  await fleet.runUntil(() => signalOn(coupe, camper) === 'brokenDown');
  assert.deepEqual(bannersOf(leader, 'signal'), ['Camper has broken down.']);
});

test('a signal that both its sender and the server have forgotten goes from the other phones too', async (t) => {
  const { fleet, crew } = await convoy(t, { onDisk: true });
  const [leader, camper] = crew;
  await camper.convoy.live.signal('stop');
  await fleet.run(1);
  await fleet.restartServer(() => camper.relaunch());
  await fleet.runUntil(() => signalOn(leader, camper) === undefined);
});

test('a signal goes when its car pauses, and does not come back with it', async (t) => {
  const { fleet, crew } = await convoy(t);
  const [leader, camper] = crew;
  await camper.convoy.live.signal('stop');
  await fleet.run(1);
  await camper.convoy.live.pause();
  await fleet.run(1);
  assert.deepEqual([stateOf(leader).signals, stateOf(camper).signals], [{}, {}]);
  await camper.convoy.live.start(camper.trip());
  await fleet.run(2);
  assert.deepEqual([stateOf(leader).signals, stateOf(camper).signals], [{}, {}]);
});
