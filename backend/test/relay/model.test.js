// Random lives of a trip, checked step by step against a model that shares no code with the server.
// After every step each phone that has a socket sends a position and audio, whether it may or not.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createManualClock } from '@convoy/simulator/device/manual-clock';
import fc from 'fast-check';
import { until } from '../../../simulator/test/support/until.js';
import { addDriver, bodyOf, startTrip } from '../support/drivers.js';
import { crossNodes, needsNodes, startTwoNodes } from '../support/nodes.js';
import { openPhone, settle } from '../support/phone.js';
import { startTestServer } from '../support/server.js';

const CAR_COUNT = 5;
const WEIGHTS = {
  join: 3,
  start: 5,
  press: 6,
  race: 3,
  release: 3,
  drop: 2,
  reconnect: 5,
  transfer: 2,
  pause: 1,
  leave: 2,
  remove: 1,
  end: 1,
};

const carIndex = fc.nat(CAR_COUNT - 1);
const action = fc.oneof(
  ...Object.entries(WEIGHTS).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })),
);
const lives = fc.array(fc.tuple(action, carIndex, carIndex), { minLength: 1, maxLength: 50, size: 'max' });

const isIn = (car) => car.state === 'joined' || car.state === 'active';

function stepOut(world, car) {
  car.inRoom = false;
  if (world.speaker === car) world.speaker = null;
}

function handOn(world) {
  if (world.leader && isIn(world.leader)) return;
  const present = world.seniority.filter(isIn);
  world.leader = present.find(({ state }) => state === 'active') ?? present[0] ?? null;
  if (world.leader) world.leader.hasLed = true;
}

function depart(world, car) {
  car.state = 'left';
  stepOut(world, car);
  handOn(world);
}

function expectAllowed(answer, isAllowed) {
  assert.equal(answer.status < 300, isAllowed, JSON.stringify(answer.body));
  assert.ok(answer.status < 500);
  return isAllowed;
}

async function enterRoom(world, car) {
  if (!car.phone) return;
  const { state } = await car.phone.join(world.trip);
  car.inRoom = car.state === 'active' && !car.paused;
  assert.equal(Boolean(state), car.inRoom);
  if (state)
    Object.assign(car, {
      speakerSeen: state.speakerId,
      leaderSeen: state.leaderId,
      read: car.phone.log.length,
    });
}

async function newTrip(world) {
  const [first, second, third] = world.cars;
  world.trip = await startTrip([first, second, third].map(({ driver }) => driver));
  Object.assign(world, { seniority: [first, second, third], leader: first, speaker: null });
  for (const car of world.cars) {
    const state = world.seniority.includes(car) ? 'active' : 'none';
    Object.assign(car, { state, paused: false, inRoom: false, hasLed: car === first });
    await enterRoom(world, car);
  }
}

const ACTIONS = {
  async join(world, car) {
    bodyOf(await car.driver.join(world.trip));
    if (isIn(car)) return;
    Object.assign(car, { state: 'joined', paused: false });
    world.seniority = [...world.seniority.filter((other) => other !== car), car];
    handOn(world);
  },
  async start(world, car) {
    if (expectAllowed(await car.driver.on(world.trip, 'start'), isIn(car)))
      Object.assign(car, { state: 'active', paused: false });
    await enterRoom(world, car);
  },
  async pause(world, car) {
    if (!expectAllowed(await car.driver.on(world.trip, 'pause'), car.state === 'active')) return;
    car.paused = true;
    stepOut(world, car);
  },
  press(world, car) {
    car.phone?.press();
    if (car.inRoom) world.speaker ??= car;
  },
  async race(world, ...rivals) {
    for (const car of rivals) car.phone?.press();
    const entrants = rivals.filter(({ inRoom }) => inRoom);
    if (world.speaker || entrants.length === 0) return;
    const { phone, read } = entrants[0];
    const grant = await until(() => phone.log.slice(read).find(({ event }) => event === 'talk:start'));
    world.speaker = entrants.find(({ driver }) => driver.id === grant.payload.userId);
    assert.ok(world.speaker);
  },
  release(world, car) {
    car.phone?.release();
    if (world.speaker === car) world.speaker = null;
  },
  async drop(world, car) {
    if (!car.phone) return;
    const { sockets } = car.driver.server.app.relay.io.sockets;
    const { id } = car.phone.socket;
    car.phone.socket.io.engine.transport.ws.terminate();
    await until(() => !sockets.has(id));
    car.phone = null;
    stepOut(world, car);
  },
  async reconnect(world, car) {
    const old = car.phone;
    await world.clock.advance(1);
    car.driver.server = world.servers[(world.servers.indexOf(car.driver.server) + 1) % world.servers.length];
    Object.assign(car, { phone: openPhone(world.t, car.driver), read: 0 });
    await until(() => car.phone.socket.connected && !old?.socket.connected);
    if (old) assert.equal(old.events().at(-1), 'replaced');
    stepOut(world, car);
    await world.settle();
    await enterRoom(world, car);
  },
  async transfer(world, car, target) {
    const answer = await car.driver.on(world.trip, 'leader', { userId: target.driver.id });
    if (!expectAllowed(answer, world.leader === car && (target === car || target.state === 'active'))) return;
    world.leader = Object.assign(target, { hasLed: true });
  },
  async leave(world, car) {
    if (expectAllowed(await car.driver.on(world.trip, 'leave'), car.state !== 'none')) depart(world, car);
  },
  async remove(world, car, target) {
    const answer = await car.driver.on(world.trip, 'remove', { userId: target.driver.id });
    if (!expectAllowed(answer, world.leader === car && target !== car && target.state !== 'none')) return;
    world.trip = answer.body;
    depart(world, target);
  },
  async end(world, car) {
    if (!expectAllowed(await car.driver.on(world.trip, 'end'), car.state === 'left' || car.hasLed)) return;
    if (world.leader !== car) return depart(world, car);
    const told = world.cars.filter(({ inRoom }) => inRoom);
    for (const other of world.cars) stepOut(world, other);
    await checkTraffic(world);
    for (const { phone } of told) assert.equal(phone.events().at(-1), 'ended');
    await newTrip(world);
  },
};

function readEvents(car) {
  const events = car.phone.log.slice(car.read).filter(({ payload }) => payload?.code !== 'not_in_room');
  car.read = car.phone.log.length;
  for (const { event, payload } of events) {
    if (event === 'talk:start') assert.ok([null, payload.userId].includes(car.speakerSeen), 'two speakers');
    if (event === 'talk:start') car.speakerSeen = payload.userId;
    if (event === 'talk:stop' && payload.userId === car.speakerSeen) car.speakerSeen = null;
    if (event === 'leader') car.leaderSeen = payload.userId;
  }
  return events;
}

async function checkTraffic(world) {
  const connected = world.cars.filter(({ phone }) => phone);
  await world.settle();
  connected.forEach(readEvents);
  const before = connected.map(({ phone }) => [phone.positions().length, phone.heard().length]);
  for (const { phone, number } of connected) {
    phone.report({ fuelPct: number });
    phone.say(`car ${number}`);
  }
  await world.settle();
  await world.clock.advance(500);
  await world.settle();

  connected.forEach((car, index) => {
    const events = readEvents(car);
    if (!car.inRoom) return assert.deepEqual(events, [], 'something reached a phone outside the room');
    const [positionsBefore, heardBefore] = before[index];
    const seen = car.phone
      .positions()
      .slice(positionsBefore)
      .map(({ fuelPct }) => fuelPct);
    const sharing = connected.filter((other) => other.inRoom).map(({ number }) => number);
    assert.deepEqual(seen.sort(), sharing);
    const { speaker } = world;
    assert.deepEqual(
      car.phone.heard().slice(heardBefore),
      speaker && speaker !== car ? [`car ${speaker.number}`] : [],
    );
    assert.deepEqual([car.speakerSeen, car.leaderSeen], [speaker?.driver.id ?? null, world.leader.driver.id]);
  });
}

async function checkLeader({ leader, trip }) {
  if (!leader) return;
  const { leaderId, members } = await leader.driver.read(trip);
  const leaders = members.filter(({ role }) => role === 'leader').map(({ userId }) => userId);
  assert.deepEqual([leaderId, leaders], [leader.driver.id, [leader.driver.id]]);
}

async function checkLives(t, { servers, clock, numRuns }) {
  const cars = [];
  for (let number = 0; number < CAR_COUNT; number += 1) {
    cars.push({ number, driver: await addDriver(servers[number % servers.length], `Car ${number}`) });
  }
  const world = { t, servers, clock, cars };
  world.settle = async () => {
    const phones = cars.map(({ phone }) => phone).filter(Boolean);
    await settle(phones);
    // A lease takes one exchange with Redis, its announcement another, and a newcomer's greeting two.
    for (let lap = 0; servers.length > 1 && lap < 2; lap += 1) await crossNodes(servers);
    await settle(phones);
  };

  async function live(steps) {
    for (const car of cars) car.phone = openPhone(t, car.driver);
    await newTrip(world);
    try {
      for (const [name, actor, target] of steps) {
        await ACTIONS[name](world, cars[actor], cars[target]);
        await checkTraffic(world);
        await checkLeader(world);
      }
    } finally {
      for (const car of cars) {
        await car.driver.on(world.trip, 'leave');
        await ACTIONS.drop(world, car);
      }
    }
    await until(() => servers.every(({ app }) => app.relay.countRooms() === 0));
  }
  await fc.assert(fc.asyncProperty(lives, live), { seed: 4, numRuns });
}

test('one speaker, one leader and nothing for outsiders, whatever happens on one node', async (t) => {
  const clock = createManualClock();
  await checkLives(t, {
    servers: [await startTestServer(t, { clock, rateLimits: false })],
    clock,
    numRuns: 25,
  });
});

test('the same holds with the cars moving between two nodes', { skip: needsNodes() }, async (t) => {
  const clock = createManualClock();
  const { servers } = await startTwoNodes(t, { clock, rateLimits: false });
  await checkLives(t, { servers, clock, numRuns: 6 });
});
