// Two server processes, PostgreSQL, Redis and twelve real clients, in real time. Each car's signal stands in
// for the load balancer: when its node dies, its next connection goes to the other.
import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { decodePositions } from '@convoy/core/wire/position';
import { bodyOf } from '../../backend/test/support/drivers.js';
import { needsNodes } from '../../backend/test/support/nodes.js';
import { spawnServer } from '../../backend/test/support/process.js';
import { startPostgres, startRedis } from '../../test-support/services.js';
import { tone } from '../../test-support/sound.js';
import { createCar } from '../src/car.js';
import { assertAllOff, east, START, stateOf, stopAt, talkOf } from './support/fleet.js';
import { startSignal } from './support/signal.js';
import { until } from './support/until.js';

const SERVE = path.resolve(import.meta.dirname, '../../backend/test/support/serve-straight.js');
const CAR_COUNT = 12;
const SPACING_M = 10;

/** Car `n` belongs on node `n % 2`. `car.seen` is every position it is sent, and `car.events` every event. */
async function startConvoy(t) {
  const cars = [];
  t.after(() => Promise.all(cars.map((car) => car.dispose().then(car.signal.close))));
  const [postgres, redis] = await Promise.all([startPostgres(), startRedis()]);
  t.after(() => Promise.all([postgres.stop(), redis.stop()]));
  const options = JSON.stringify({ databaseUrl: postgres.url, redisUrl: redis.url });
  const startNode = () => spawnServer(t, [process.execPath, SERVE, options]);
  const nodes = await Promise.all([startNode(), startNode()]);

  for (let number = 0; number < CAR_COUNT; number += 1) {
    const signal = await startSignal(nodes[number % 2].url);
    const record = { signal, home: number % 2, seen: [], events: [] };
    const onSocket = (socket) =>
      socket.onAny((event, payload) => {
        record.events.push(event);
        if (event === 'position') record.seen.push(...decodePositions(payload).positions);
      });
    cars.push(
      Object.assign(await createCar({ name: `Car ${number}`, serverUrl: signal.url, onSocket }), record),
    );
  }
  const { inviteCode } = await cars[0].lead({
    name: 'Long way',
    from: START,
    stops: [stopAt('Lake', 30_000)],
  });
  for (const car of cars.slice(1)) await car.join(inviteCode);
  return { cars, nodes, startNode, postgres, redis };
}

/** Waits until each of `cars` has had a fresh position from each of them. */
async function allSeeEachOther(cars) {
  for (const car of cars) await until(() => stateOf(car).connection === 'online');
  const slots = cars.map((car) => car.trip().members.find(({ userId }) => userId === car.userId).slot);
  const since = Date.now();
  for (const car of cars) {
    await until(() => slots.every((slot) => car.seen.some((seen) => seen.slot === slot && seen.ts > since)));
  }
}

async function talkUntilHeard(speaker, listeners) {
  await until(() => talkOf(speaker).status === 'idle');
  const before = listeners.map((car) => car.device.player.heard.samples);
  speaker.convoy.talk.press();
  const speech = setInterval(() => speaker.device.microphone.feed(tone(440, 100)), 100).unref();
  await until(() => listeners.every((car, index) => car.device.player.heard.samples > before[index]));
  return () => clearInterval(speech);
}

test(
  'twelve cars on two nodes drive through every failure, and the end silences both',
  { skip: needsNodes() },
  async (t) => {
    const { cars, nodes, startNode, postgres, redis } = await startConvoy(t);
    const [leader] = cars;
    const onNode = (home) => cars.filter((car) => car.home === home);
    const drivers = cars.map((car, n) => car.followRoute({ atM: (CAR_COUNT - n) * SPACING_M, speedKmh: 60 }));
    const call = (node, method, action, body) =>
      nodes[node].call(method, `/trips/${leader.trip().id}${action}`, {
        token: leader.convoy.api.token(),
        body,
      });

    let acknowledged = leader.trip();
    async function saveStops(node, stop) {
      const body = {
        stops: [stop],
        baseVersion: acknowledged.routeVersion,
        ...east(drivers[0].alongM()),
        alongRouteM: 0,
      };
      acknowledged = bodyOf(await call(node, 'PUT', '/itinerary', body));
    }
    const renameStop = (node, label) => saveStops(node, { ...acknowledged.stops[0], label });

    async function assertRecovered() {
      await allSeeEachOther(cars);
      for (const car of cars) await until(() => car.trip().routeVersion === acknowledged.routeVersion);
      for (const node of [0, 1]) {
        const stops = await until(async () => (await call(node, 'GET', '')).body.stops);
        assert.deepEqual(stops, acknowledged.stops);
      }
    }
    await assertRecovered();

    for (const dead of [0, 1]) {
      const [speaker] = onNode(dead);
      const fallSilent = await talkUntilHeard(speaker, onNode(1 - dead));
      await renameStop(dead, `Saved on node ${dead}`);
      for (const car of onNode(dead)) car.signal.pointAt(nodes[1 - dead].url);
      await nodes[dead].stop('SIGKILL');
      fallSilent();
      await speaker.convoy.talk.release();
      await until(() => cars.every((car) => talkOf(car).status === 'idle'), 'the floor to come free');
      await allSeeEachOther(cars);

      nodes[dead] = await startNode();
      for (const car of onNode(dead)) {
        car.signal.pointAt(nodes[dead].url);
        car.signal.cut();
        car.signal.restore();
      }
      await assertRecovered();
    }

    let cutOff;
    await redis.restart(async () => {
      const seenBefore = leader.seen.length;
      await renameStop(0, 'Saved without Redis');
      await Promise.all([allSeeEachOther(onNode(0)), allSeeEachOther(onNode(1))]);
      await until(() => cars.every((car) => car.trip().routeVersion === acknowledged.routeVersion));
      const since = Date.now();
      cutOff = await until(() => leader.seen.slice(seenBefore).find(({ ts }) => ts > since));
    });
    await assertRecovered();
    for (const { seen } of onNode(1))
      assert.ok(!seen.some(({ slot, ts }) => slot === cutOff.slot && ts === cutOff.ts));

    await renameStop(1, 'Saved before PostgreSQL restarts');
    await postgres.restart(() => allSeeEachOther(cars));
    await assertRecovered();

    const finishM = drivers[0].alongM() + 120;
    await saveStops(1, stopAt('Lay-by', finishM));
    cars.forEach((car, n) =>
      car.keepFeeding((seconds) => drivers[n].drive(seconds, { haltAtM: finishM - n * SPACING_M })),
    );
    await until(() => drivers[0].alongM() > finishM - 30);
    for (const car of cars) await until(() => car.trip().arrivals.length === CAR_COUNT);

    const fallSilent = await talkUntilHeard(cars[1], onNode(0));
    await leader.convoy.live.end();
    for (const car of cars) await until(() => stateOf(car).phase === 'over');
    fallSilent();
    for (const car of cars) {
      assertAllOff(car);
      if (car !== leader) assert.equal(car.events.at(-1), 'ended');
      for (let slot = 0; slot < CAR_COUNT; slot += 1) {
        const eastings = car.seen.filter((seen) => seen.slot === slot).map(({ lon }) => lon);
        assert.deepEqual(
          eastings,
          eastings.toSorted((a, b) => a - b),
          'an old position was replayed',
        );
      }
    }
  },
);
