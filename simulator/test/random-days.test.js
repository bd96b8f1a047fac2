import assert from 'node:assert/strict';
import { test } from 'node:test';
import { whyNotSharing } from '@convoy/core/trip/members';
import fc from 'fast-check';
import { assertAllOff, carsOn, setOff, startFleet, stateOf, stopAt, switchesOf } from './support/fleet.js';
import { speak } from './support/voice.js';

const SEED = Number(process.env.SEED ?? 11);
const RUNS = Number(process.env.RUNS ?? 10);

const isIn = (car) => ['live', 'paused'].includes(stateOf(car).phase);
const ifLive = (act) => (car, scene) => stateOf(car).phase === 'live' && act(car, scene);

/** What a driver or the world can do to one phone. A refusal is an answer like any other. */
const ACTS = {
  pause: ifLive((car) => car.convoy.live.pause()),
  resume: (car) => isIn(car) && car.convoy.live.start(car.trip()),
  pauseAndResume: ifLive((car) => Promise.all([car.convoy.live.pause(), car.convoy.live.start(car.trip())])),
  leave: (car) => car.convoy.live.leave(),
  rejoin: (car, { code }) => !isIn(car) && car.join(code),
  end: ifLive((car) => car.convoy.live.end()),
  handOver: ifLive((car, { next }) => car.convoy.live.transferLeader(next.userId)),
  redirect: ifLive((car) => car.convoy.live.changeDestination(stopAt('Castle', 20_000))),
  talk: (car, { fleet }) => (car.convoy.talk.press(), speak(fleet, car, 2)),
  flightMode: (car) => car.goOffline(),
  noSignal: (car) => car.signal.cut(),
  online: (car) => car.goOnline(),
  lock: (car) => car.device.lock(),
  unlock: (car) => car.device.unlock(),
  kill: (car) => car.relaunch(),
};

const names = Object.keys(ACTS);
const step = fc.record({
  act: fc.constantFrom(...names, ...names.filter((name) => name !== 'end'), 'online', 'resume', 'rejoin'),
  who: fc.nat(2),
  thenS: fc.constantFrom(0, 0, 1, 3),
});

function assertSwitchesFollowPhase(car) {
  if (stateOf(car).phase !== 'live') return assertAllOff(car);
  const { location, recording, talkButton } = switchesOf(car);
  assert.deepEqual([location, recording, talkButton], [true, true, true]);
}

async function liveThrough(t, steps) {
  const fleet = await startFleet(t);
  const crew = await fleet.startTrip([900, 600, 300]);
  const { id, inviteCode: code } = crew[0].trip();
  setOff(crew, [900, 600, 300]);

  for (const { act, who, thenS } of steps) {
    try {
      await ACTS[act](crew[who], { fleet, code, next: crew[(who + 1) % 3] });
    } catch (error) {
      assert.equal(error.name, 'ApiFailure', error.stack);
    }
    if (thenS > 0) await fleet.run(thenS);
    assertSwitchesFollowPhase(crew[who]);
  }

  for (const car of crew)
    await Promise.all([car.goOnline(), car.device.unlock(), car.convoy.trips.refresh()]);
  await fleet.run(25);
  for (const car of crew) await car.convoy.trips.refresh();

  for (const car of crew) {
    const trip = await fleet.tripOnServer(car, id);
    const reason = trip.error ? 'not_found' : whyNotSharing(trip, car.userId);
    assert.equal(isIn(car) ? stateOf(car).phase : 'out', { null: 'live', paused: 'paused' }[reason] ?? 'out');
    assertSwitchesFollowPhase(car);
    if (reason) continue;
    const shared = ({ leaderId, routeVersion, members }) => ({
      leaderId,
      routeVersion,
      members: new Set(members),
    });
    assert.deepEqual(shared(car.trip()), shared(trip));
    const live = crew.filter((other) => stateOf(other).phase === 'live');
    assert.ok(live.every(({ userId }) => carsOn(car).rows[userId].ageS <= 3));
  }
}

fc.sample(fc.array(step, { minLength: 25, maxLength: 25 }), { seed: SEED, numRuns: RUNS }).forEach(
  (steps, run) => {
    test(`after 25 random events, every phone agrees with the server (${run + 1})`, (t) =>
      liveThrough(t, steps).catch((error) => {
        t.diagnostic(steps.map(({ act, who, thenS }) => `${who} ${act} ${thenS} s`).join(', '));
        throw error;
      }));
  },
);
