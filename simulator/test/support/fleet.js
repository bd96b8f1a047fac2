import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { movePoint } from '@convoy/core/geo/distance';
import { startTestServer } from '../../../backend/test/support/server.js';
import { straightRoads } from '../../../backend/test/support/straight-roads.js';
import { createCar } from '../../src/car.js';
import { createManualClock } from '../../src/device/manual-clock.js';
import { startSignal } from './signal.js';
import { until } from './until.js';

export const START = { lat: 46.123456, lon: 7.654321 };

/** The point `m` east of the start, and `northM` to the side of that road. */
export const east = (m, northM = 0) => movePoint(movePoint(START, 90, m), 0, northM);
export const stopAt = (label, m, northM) => ({ label, ...east(m, northM) });

/** Puts the car on a road of its own through `points`, at 60 km/h. */
export const driveThrough = async (car, ...points) =>
  car.followRoute({ route: await straightRoads().route(points), speedKmh: 60 });

/** Sets off from each of `atM` at 60 km/h, and gives the drivers. */
export const setOff = (crew, atM) =>
  crew.map((car, index) => car.followRoute({ atM: atM[index], speedKmh: 60 }));

export { assertNear } from '../../../test-support/near.js';

const NAMES = ['Red van', 'Camper', 'Blue coupé', 'Green hatch'];

export const stateOf = (car) => car.convoy.live.store.getState();
export const carsOn = (car) => car.convoy.live.cars.getState();
export const namesInOrder = (viewer) =>
  carsOn(viewer).order.map((id) => viewer.trip().members.find(({ userId }) => userId === id).displayName);
export const rowOf = (viewer, car) => carsOn(viewer).rows[car.userId];
export const talkOf = (car) => car.convoy.talk.store.getState();
export const guideOf = (car) => car.convoy.guide.store.getState();
export const driveOf = (car) => car.convoy.recorder.store.getState().drive;
export const socketOf = (car) => car.device.seen.sockets.at(-1);
export const countOf = (events, name) => events.filter((event) => event.name === name).length;

export const bannersOf = (car, kind) =>
  car.banners.filter((banner) => banner.kind === kind).map(({ text }) => text);

/** Everything that is switched on while a phone shares, and off after any way out. */
export const switchesOf = ({ device, convoy }) => ({
  location: device.location.isRunning(),
  keepAwake: device.seen.awake,
  microphone: device.microphone.isOpen(),
  player: device.player.isOpen(),
  socket: device.seen.sockets.some((socket) => socket.active),
  talkButton: convoy.talk.store.getState().status !== 'closed',
  recording: convoy.recorder.store.getState().drive !== null,
  markers: convoy.live.cars.getState().order.length > 0,
});

export function assertAllOff(car) {
  const stillOn = Object.entries(switchesOf(car)).filter(([, on]) => on);
  assert.deepEqual(stillOn, [], `${car.name} still has something on`);
}

function countTraffic(socket, onSent) {
  socket.traffic = { sent: 0, received: 0 };
  socket.prependAny(() => socket.traffic.received++);
  socket.onAnyOutgoing((name, message) => {
    socket.traffic.sent++;
    onSent({ name, message });
  });
}

/**
 * The real server and real clients on one clock that the test moves. Each phone reaches the server through
 * a signal of its own. Options go to the server; `onDisk` gives it a data folder, so that it can restart.
 * `car.sent` logs what a phone emits, and `fleet.relayed` what the server does, with `to`.
 */
export async function startFleet(t, { onDisk = false, ...options } = {}) {
  const clock = createManualClock();
  const dataDir = onDisk ? mkdtempSync(path.join(tmpdir(), 'convoy-fleet-')) : undefined;
  const cars = [];
  const relayed = [];

  async function serve() {
    const server = await startTestServer(null, { clock, dataDir, rateLimits: false, ...options });
    server.app.relay.io.on('connection', (socket) => {
      countTraffic(socket, (event) => relayed.push({ ...event, to: socket.data.userId }));
    });
    return server;
  }

  function isQuiet(car) {
    const socket = socketOf(car);
    if (car.calls.size > 0) return false;
    if (!socket?.active || socket.isLost) return true;
    const peer = fleet.server.app.relay.io.sockets.sockets.get(socket.id);
    if (!peer || Object.keys(socket.acks).length > 0) return false;
    return peer.traffic.received === socket.traffic.sent && peer.traffic.sent === socket.traffic.received;
  }

  function watch(car) {
    const { api } = car.convoy;
    const calls = (car.calls = new Set());
    for (const verb of ['get', 'post', 'put']) {
      const send = api[verb];
      api[verb] = (...args) => {
        const call = send(...args);
        const forget = () => setImmediate(() => calls.delete(call));
        if (car.signal.isUp()) calls.add(call);
        call.then(forget, forget);
        return call;
      };
    }
    car.convoy.live.store.subscribe(({ banner }) => {
      if (banner && !car.banners.includes(banner)) car.banners.push(banner);
    });
  }

  const fleet = {
    clock,
    dataDir,
    relayed,
    server: await serve(),

    /** Waits until no call or socket message is on its way. */
    settle: () => until(() => cars.every(isQuiet), 'the sockets to fall quiet'),

    async run(seconds) {
      for (let second = 0; second < seconds; second++) {
        await fleet.settle();
        await clock.advance(1000);
      }
      await fleet.settle();
    },

    /** Jumps ahead as a machine that slept would: each timer that is overdue fires once. */
    async skip(seconds) {
      clock.jump(seconds * 1000);
      await fleet.run(16);
    },

    /** Runs until `condition` holds, and gives the seconds that took. */
    async runUntil(condition, limitS = 60) {
      for (let second = 0; second <= limitS; second++) {
        if (await condition()) return second;
        await fleet.run(1);
      }
      assert.fail(`Not within ${limitS} s: ${condition}`);
    },

    async addCar(name, carOptions) {
      const signal = await startSignal(fleet.server.url);
      const sent = [];
      function onSocket(socket) {
        const send = socket.packet.bind(socket);
        socket.packet = (packet) => (car.intercept ? car.intercept(packet, send) : send(packet));
        socket.isLost = !signal.isUp();
        countTraffic(socket, (event) => sent.push(event));
      }
      const car = await createCar({ name, serverUrl: signal.url, clock, onSocket, ...carOptions });
      const { relaunch } = car;
      cars.push(car);
      Object.assign(car, {
        signal,
        sent,
        banners: [],
        relaunch: (changes) => relaunch(changes).then(() => watch(car)),
        /** The phone knows that it has no network, as in flight mode. */
        goOffline() {
          signal.cut();
          return car.device.network.setOnline(false);
        },
        goOnline() {
          signal.restore();
          return car.device.network.setOnline(true);
        },
        /** A dead zone: nothing gets through, and nothing tells the phone so. */
        fade() {
          signal.fade();
          car.calls.clear();
          socketOf(car).isLost = true;
        },
      });
      watch(car);
      return car;
    },

    addPhone: (car) => fleet.addCar(`${car.name}'s spare`, { sameAs: car }),

    /** A running trip with a car standing at each of `atM`, the first of them leading. */
    async startTrip(atM, { stops = [stopAt('Lake', 30_000)], from = START, carOptions = [] } = {}) {
      const crew = await Promise.all(atM.map((_, index) => fleet.addCar(NAMES[index], carOptions[index])));
      const { inviteCode } = await crew[0].lead({ name: 'Sunday run', from, stops });
      for (const car of crew.slice(1)) await car.join(inviteCode);
      await fleet.settle();
      crew.forEach((car, index) => atM[index] !== null && car.followRoute({ atM: atM[index], pace: 0 }));
      await fleet.run(2);
      return crew;
    },

    /** Keeps the car's next `name` message from the server until `release` is called. */
    holdBack(car, name) {
      let deliver;
      car.intercept = (packet, send) => {
        if (packet.data?.[0] !== name) return send(packet);
        car.intercept = null;
        deliver = () => send(packet);
        socketOf(car).isLost = true;
      };
      return { held: until(() => deliver), release: () => deliver() };
    },

    /** Keeps all that the car sends for `seconds`, then delivers it, as TCP does after a dip in the signal. */
    async stall(car, seconds) {
      const held = [];
      car.intercept = (packet, send) => held.push(() => send(packet));
      socketOf(car).isLost = true;
      await fleet.run(seconds);
      car.intercept = null;
      socketOf(car).isLost = false;
      for (const deliver of held) deliver();
    },

    async restartServer(whileDown) {
      await fleet.server.close();
      await until(() => cars.every((car) => !socketOf(car)?.connected || socketOf(car).isLost));
      await whileDown?.();
      fleet.server = await serve();
      for (const car of cars) car.signal.pointAt(fleet.server.url);
    },

    /** The trip as the server has it, seen by `car`'s account but not through its phone. */
    async tripOnServer(car, tripId) {
      const { body } = await fleet.server.call('GET', `/trips/${tripId}`, { token: car.convoy.api.token() });
      return body;
    },
  };

  t.after(async () => {
    const crashes = cars.flatMap((car) => (car.mayCrash ? [] : car.convoy.crashes.store.getState().entries));
    await Promise.all(cars.map((car) => car.dispose()));
    for (const car of cars) car.signal.close();
    await fleet.server.close();
    if (dataDir) rmSync(dataDir, { recursive: true });
    assert.deepEqual(crashes, []);
  });

  return fleet;
}
