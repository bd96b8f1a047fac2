// A convoy of reducers, a second at a time, with no network between them.
import { restoreAlerts, watchConvoy } from '../../src/order/alerts.js';
import { reduceConvoy, startConvoy } from '../../src/order/convoy.js';
import { runningOrder } from '../../src/order/rows.js';
import { restoreConvoy, saveConvoy } from '../../src/order/saved.js';
import { addToBatch, encodeBatch, stampPosition } from '../../src/wire/batcher.js';
import { at, fixAt, fixOn, lineThrough } from './lines.js';

const SERVER_AHEAD_MS = 1_800_000_000_000;
const TRANSIT_MS = 160;

/** A road that runs east, so that a car's `eastM` is its distance along it. */
export const EAST_ROAD = lineThrough([0], [100_000]);

export const membersNamed = (names, leader = names[0]) =>
  names.map((userId, slot) => ({
    userId,
    slot,
    state: 'active',
    role: userId === leader ? 'leader' : 'member',
  }));

export function phoneOf(userId, names, line = EAST_ROAD, leader = names[0]) {
  const phone = {
    state: startConvoy({ tripId: 'trip', userId }),
    send(event, now) {
      const { state, publish } = reduceConvoy(phone.state, event, now);
      phone.state = state;
      return publish;
    },
  };
  phone.send({ type: 'members', members: membersNamed(names, leader) }, 0);
  phone.send({ type: 'route', routeVersion: 1, line }, 0);
  phone.send({ type: 'connected' }, 0);
  return phone;
}

function driveFreely(car) {
  car.eastM += car.kmh / 3.6;
  car.northM += car.northKmh / 3.6;
  const headingDeg = ((Math.atan2(car.kmh, car.northKmh) * 180) / Math.PI + 360) % 360;
  return fixAt(at(car.eastM, car.northM), { speedKmh: Math.hypot(car.kmh, car.northKmh), headingDeg });
}

function driveAlong(car) {
  car.alongM += car.kmh / 3.6;
  return fixOn(car.road, car.alongM, { speedKmh: car.kmh });
}

/**
 * `starts` maps names to `{eastM, northM?, kmh?}` or `{road, alongM, kmh?}`; the first is the viewer.
 * Change a car's `kmh`, `northKmh`,
 * `gps` or `signal` between calls of `run`. No car gets a fix inside `tunnel`.
 */
export function convoyOf(starts, { stops = [], tunnel = [0, 0], line, leader } = {}) {
  const names = Object.keys(starts);
  const fresh = { northM: 0, kmh: 72, northKmh: 0, gps: true, signal: true };
  const cars = Object.fromEntries(
    names.map((name) => [
      name,
      { ...fresh, ...starts[name], phone: phoneOf(name, names, line, leader), sent: [] },
    ]),
  );
  const viewer = cars[names[0]];

  function drive(car, slot, batch) {
    const fix = { ...(car.road ? driveAlong(car) : driveFreely(car)), ts: convoy.now };
    const atM = car.road ? car.alongM : car.eastM;
    const hasFix = car.gps && !(atM > tunnel[0] && atM < tunnel[1]);
    const message = car.phone.send(hasFix ? { type: 'fix', fix } : { type: 'tick' }, convoy.now);
    if (!message || !car.signal) return batch;
    car.sent.push(convoy.now);
    return addToBatch(
      batch,
      stampPosition({ ...message, ...car.overrides }, slot, convoy.now + convoy.serverAheadMs),
      convoy.now,
    );
  }

  const convoy = {
    cars,
    now: 0,
    serverAheadMs: SERVER_AHEAD_MS,
    alerts: [],
    watch: null,
    rows: (name = names[0]) =>
      runningOrder(cars[name].phone.state, convoy.now, name === names[0] ? convoy.watch : null),
    row: (name) => convoy.rows().find((row) => row.userId === name),
    order: (name) =>
      convoy
        .rows(name)
        .map((row) => row.userId)
        .join(' '),
    tellAll: (event) => Object.values(cars).forEach((car) => car.phone.send(event, convoy.now)),
    /** Ends a phone's app, and starts it from what it saved and the `events` that tell it of the trip. */
    restart(name, events = []) {
      const watch = name === names[0] ? convoy.watch : null;
      const saved = JSON.parse(JSON.stringify(saveConvoy(cars[name].phone.state, convoy.now, 0, watch)));
      const phone = phoneOf(name, names, line, leader);
      for (const event of events) phone.send(event, convoy.now);
      phone.state = restoreConvoy(phone.state, saved, convoy.now, 0);
      cars[name].phone = phone;
      if (watch) convoy.watch = restoreAlerts(saved);
      return convoy;
    },
    run(seconds, afterEach = () => {}) {
      for (let second = 0; second < seconds; second++) {
        convoy.now += 1000 - TRANSIT_MS;
        const batch = Object.values(cars).reduce((held, car, slot) => drive(car, slot, held), null);
        const payload = encodeBatch(batch, convoy.now + convoy.serverAheadMs);
        convoy.now += TRANSIT_MS;
        for (const car of Object.values(cars)) {
          if (payload && car.signal) car.phone.send({ type: 'batch', payload }, convoy.now);
        }
        const online = viewer.phone.state.connected;
        const { alerts, alert } = watchConvoy(
          convoy.watch,
          { rows: convoy.rows(), online, stops },
          convoy.now,
        );
        convoy.watch = alerts;
        if (alert) convoy.alerts.push(alert);
        afterEach();
      }
      return convoy;
    },
  };
  return convoy;
}
