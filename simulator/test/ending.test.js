import assert from 'node:assert/strict';
import { test } from 'node:test';
import { io } from 'socket.io-client';
import {
  assertAllOff,
  carsOn,
  countOf,
  driveOf,
  setOff,
  socketOf,
  startFleet,
  stateOf,
  switchesOf,
  talkOf,
} from './support/fleet.js';
import { until } from './support/until.js';
import { speak, startTalking } from './support/voice.js';

const isLive = ({ name }) => name === 'position' || name === 'talk:audio';
const sentBy = (car) => car.sent.filter(isLive).length;

async function movingConvoy(t, options) {
  const fleet = await startFleet(t, options);
  const crew = await fleet.startTrip([600, 400, 200]);
  setOff(crew, [600, 400, 200]);
  await fleet.run(12);
  return { fleet, crew, tripId: crew[0].trip().id };
}

const allOver = (crew) => until(() => crew.every((car) => stateOf(car).outcome));

/** The cars drive on, press the button and talk. Nothing may leave a phone, nor reach one. */
async function assertEndedFor(fleet, crew) {
  await allOver(crew);
  await fleet.settle();
  const snapshot = () => crew.map((car) => [sentBy(car), car.device.player.heard.samples]);
  const before = snapshot();
  for (const car of crew) {
    car.convoy.talk.press();
    await speak(fleet, car);
  }
  await fleet.run(15);

  assert.deepEqual(snapshot(), before);
  for (const car of crew) {
    assertAllOff(car);
    assert.equal(stateOf(car).outcome.reason, 'ended');
    const received = fleet.relayed.filter(({ to }) => to === car.userId);
    const endedAt = received.findIndex(({ name }) => name === 'ended');
    if (endedAt >= 0) assert.deepEqual(received.slice(endedAt + 1).filter(isLive), []);
  }
}

test('check 9: End takes away the talk button, and stops positions and background location', async (t) => {
  const { fleet, crew, tripId } = await movingConvoy(t);
  for (const car of crew) {
    const { microphone, player, ...others } = switchesOf(car);
    assert.ok(Object.values(others).every(Boolean));
    assert.equal(talkOf(car).status, 'idle');
  }

  await crew[0].convoy.live.end();

  await assertEndedFor(fleet, crew);
  for (const car of crew) {
    const { outcome } = stateOf(car);
    const drive = await car.convoy.drives.get(outcome.driveId);
    assert.deepEqual([drive.tripId, outcome.trip.status, outcome.trip.route], [tripId, 'ended', null]);
    assert.ok(drive.distanceKm > 0.15);
    assert.deepEqual(car.convoy.trips.store.getState().list, []);
  }
});

test('End stops the leader’s own phone before anything is awaited', async (t) => {
  const { fleet, crew } = await movingConvoy(t);
  await startTalking(fleet, crew[1], crew[0]);

  crew[0].convoy.live.end();

  const { player, socket, talkButton, markers } = switchesOf(crew[0]);
  assert.deepEqual([player, socket, talkButton, markers], [false, false, false, false]);
  await assertEndedFor(fleet, crew);
});

for (const [who, speakerIndex] of [
  ['the leader', 0],
  ['another member', 1],
]) {
  test(`ended mid-press by ${who}`, async (t) => {
    const { fleet, crew } = await movingConvoy(t);
    await startTalking(fleet, crew[speakerIndex], crew[2]);

    await crew[0].convoy.live.end();

    await assertEndedFor(fleet, crew);
  });
}

test('ended mid-word, playback is cut instead of played out', async (t) => {
  const { fleet, crew } = await movingConvoy(t);
  await startTalking(fleet, crew[1], crew[2]);

  await crew[0].convoy.live.end();

  await allOver(crew);
  assert.equal(crew[2].device.player.heard.cutOff, 1);
});

test('ended while a phone waits for the floor', async (t) => {
  const { fleet, crew } = await movingConvoy(t);
  const [leader, waiting] = crew;
  const request = fleet.holdBack(waiting, 'talk:start');
  waiting.convoy.talk.press();
  await request.held;
  await speak(fleet, waiting);
  assert.equal(talkOf(waiting).status, 'requesting');

  await leader.convoy.live.end();
  await allOver(crew);
  request.release();

  await assertEndedFor(fleet, crew);
  assert.equal(countOf(waiting.sent, 'talk:audio') + countOf(fleet.relayed, 'talk:start'), 0);
});

test('ended while the microphone prompt is open, which is then answered yes', async (t) => {
  const fleet = await startFleet(t);
  const crew = await fleet.startTrip([600, 400]);
  const { microphone } = crew[1].device;
  microphone.setAccess('undetermined');
  await crew[1].device.lock();
  await crew[1].device.unlock();
  await until(() => talkOf(crew[1]).microphone === 'undetermined');
  crew[1].convoy.talk.press();
  await until(microphone.isPrompting);

  await crew[0].convoy.live.end();
  await allOver(crew);
  microphone.answerPrompt('granted');

  await assertEndedFor(fleet, crew);
  assert.equal(countOf(crew[1].sent, 'talk:audio'), 0);
});

test('ended while a phone is offline: it learns first, and sends no position', async (t) => {
  const { fleet, crew, tripId } = await movingConvoy(t);
  await crew[2].goOffline();
  const sent = sentBy(crew[2]);

  await crew[0].convoy.live.end();
  await allOver(crew.slice(0, 2));
  await fleet.run(30);
  assert.equal(stateOf(crew[2]).phase, 'live');
  await crew[2].goOnline();

  await assertEndedFor(fleet, crew);
  assert.equal(sentBy(crew[2]), sent);
  assert.equal(stateOf(crew[2]).outcome.trip.endedAt, (await fleet.tripOnServer(crew[0], tripId)).endedAt);
});

test('ended while a phone is locked, which says so in a notification', async (t) => {
  const { fleet, crew } = await movingConvoy(t);
  await crew[2].device.lock();
  await startTalking(fleet, crew[1], crew[2]);

  await crew[0].convoy.live.end();

  await assertEndedFor(fleet, crew);
  assert.match(crew[2].device.seen.notifications.at(-1).message, /Sunday run has ended/);
});

test('ended while a locked phone is in a dead zone: it finds out with no timer', async (t) => {
  const { fleet, crew } = await movingConvoy(t);
  await crew[2].device.lock();
  crew[2].fade();
  await crew[0].convoy.live.end();
  await fleet.run(40);
  const sent = sentBy(crew[2]);

  crew[2].signal.restore();
  await fleet.runUntil(() => stateOf(crew[2]).phase === 'over', 25);

  await assertEndedFor(fleet, crew);
  assert.equal(sentBy(crew[2]), sent);
});

test('ended while a phone is reconnecting, between its handshake and its join', async (t) => {
  const { fleet, crew } = await movingConvoy(t);
  await crew[2].goOffline();
  const sent = sentBy(crew[2]);
  const join = fleet.holdBack(crew[2], 'join');
  await crew[2].goOnline();
  await join.held;

  await crew[0].convoy.live.end();
  await allOver(crew.slice(0, 2));
  await fleet.clock.advance(3000);
  join.release();

  await assertEndedFor(fleet, crew);
  assert.equal(sentBy(crew[2]), sent);
});

test('ended with the leader offline: at once on that phone, and for the rest when it is back', async (t) => {
  const { fleet, crew } = await movingConvoy(t);
  await crew[0].goOffline();

  await crew[0].convoy.live.end();
  assertAllOff(crew[0]);
  await fleet.run(20);
  assert.equal(stateOf(crew[1]).phase, 'live');
  await crew[0].relaunch();
  assertAllOff(crew[0]);
  await crew[0].goOnline();

  await assertEndedFor(fleet, crew);
});

test('ended in a dead zone and locked: a network that returns mid-attempt is not missed', async (t) => {
  const fleet = await startFleet(t);
  const [leader, member] = await fleet.startTrip([800, 400]);
  leader.fade();
  await leader.convoy.live.end();
  // An attempt on a connection that was already open fails at once, and the next one hangs.
  await until(() => leader.signal.hasHangingCall() || fleet.clock.jump(100));
  await leader.device.lock();

  await leader.device.network.setOnline(false);
  await leader.goOnline();

  await until(() => stateOf(member).outcome);
  assertAllOff(member);
});

test('ended twice at once, by two taps and from a second device', async (t) => {
  const { fleet, crew, tripId } = await movingConvoy(t);
  const [leader] = crew;
  const fromElsewhere = fleet.server.call('POST', `/trips/${tripId}/end`, {
    token: leader.convoy.api.token(),
    body: {},
  });

  const [{ status }] = await Promise.all([fromElsewhere, leader.convoy.live.end(), leader.convoy.live.end()]);

  assert.equal(status, 204);
  await assertEndedFor(fleet, crew);
  for (const car of crew) assert.equal((await car.convoy.drives.ofTrip(tripId)).length, 1);
  assert.equal(
    countOf(
      fleet.relayed.filter(({ to }) => to === crew[1].userId),
      'ended',
    ),
    1,
  );
});

test('ended just before a server restart, with one phone that missed it', async (t) => {
  const { fleet, crew } = await movingConvoy(t, { onDisk: true });
  crew[2].signal.cut();
  await until(() => stateOf(crew[2]).connection === 'offline');
  const sent = sentBy(crew[2]);
  await crew[0].convoy.live.end();
  await allOver(crew.slice(0, 2));

  await fleet.restartServer();
  crew[2].signal.restore();
  await fleet.runUntil(() => stateOf(crew[2]).phase === 'over');

  await assertEndedFor(fleet, crew);
  assert.equal(sentBy(crew[2]), sent);
});

test('ended while the server is down: the End is delivered after its restart', async (t) => {
  const { fleet, crew } = await movingConvoy(t, { onDisk: true });

  await fleet.restartServer(() => crew[0].convoy.live.end());
  await fleet.runUntil(() => crew.every((car) => stateOf(car).phase === 'over'));

  await assertEndedFor(fleet, crew);
});

test('clients that ignore `ended` can neither be heard nor located, even by each other', async (t) => {
  const { fleet, crew, tripId } = await movingConvoy(t);
  await startTalking(fleet, crew[1], crew[2]);
  const [position, chunk] = ['position', 'talk:audio'].map(
    (wanted) => crew[1].sent.findLast(({ name }) => name === wanted).message,
  );
  const stubborn = [];
  for (const car of crew.slice(1)) {
    const auth = { token: car.convoy.api.token() };
    const socket = io(fleet.server.url, { auth, transports: ['websocket'], forceNew: true });
    t.after(() => socket.disconnect());
    const heard = [];
    socket.onAny((name) => heard.push(name));
    await socket.emitWithAck('join', { tripId });
    stubborn.push({ socket, heard });
  }
  async function carryOn({ socket }) {
    socket.emit('talk:start').emit('talk:audio', chunk).emit('position', position);
    const answer = await socket.emitWithAck('join', { tripId });
    await fleet.run(1);
    return answer;
  }
  await carryOn(stubborn[0]);
  await until(() => stubborn[1].heard.includes('talk:audio'));

  await crew[0].convoy.live.end();
  await until(() => stubborn.every(({ heard }) => heard.includes('ended')));

  for (const client of [...stubborn, ...stubborn])
    assert.equal((await carryOn(client)).error.code, 'trip_ended');
  for (const { heard } of stubborn) {
    assert.deepEqual(
      heard.slice(heard.indexOf('ended') + 1).filter((name) => name !== 'problem'),
      [],
    );
  }
  // Their own phones were replaced by these sockets, and find out by asking.
  await fleet.runUntil(() => crew.every((car) => stateOf(car).phase === 'over'), 90);
  await assertEndedFor(fleet, crew);
});

const failing = () => {
  throw new Error('The step failed');
};

const FAULTS = {
  'closing the voice channel throws': (car) => (car.convoy.talk.close = failing),
  'stopping guidance throws': (car) => (car.device.speech.stop = failing),
  'the preferences cannot be written': (car) =>
    Object.assign(car.device.prefs, { set: failing, remove: failing }),
  'releasing keep-awake throws': (car) => (car.device.keepAwake.release = failing),
  'a screen’s listener throws': (car) =>
    car.convoy.live.store.subscribe(({ phase }, before) => phase !== before.phase && failing()),
};

for (const [fault, inject] of Object.entries(FAULTS)) {
  test(`the other steps of the teardown still run when ${fault}`, async (t) => {
    const { fleet, crew } = await movingConvoy(t);
    const [leader] = crew;
    leader.mayCrash = true;
    inject(leader);

    await leader.convoy.live.end();

    assert.deepEqual([socketOf(leader).active, leader.device.location.isRunning()], [false, false]);
    assert.deepEqual([driveOf(leader), carsOn(leader).order], [null, []]);
    assert.ok(stateOf(leader).outcome.driveId);
    await assertEndedFor(fleet, crew.slice(1));
  });
}

test('only the leader can end the trip', async (t) => {
  const { crew } = await movingConvoy(t);
  await assert.rejects(crew[1].convoy.live.end(), { code: 'not_leader' });
  assert.equal(stateOf(crew[1]).phase, 'live');
});
