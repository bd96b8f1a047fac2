// A convoy of reducers, a second at a time, with no network between them.
import { watchConvoy } from '../../src/order/alerts.js';
import { reduceConvoy, startConvoy } from '../../src/order/convoy.js';
import { runningOrder } from '../../src/order/rows.js';
import { addToBatch, encodeBatch, stampPosition } from '../../src/wire/batcher.js';
import { at, fixAt, lineThrough } from './lines.js';

const SERVER_AHEAD_MS = 1_800_000_000_000;
const TRANSIT_MS = 160;

/** A road that runs east, so that a car's `eastM` is its distance along it. */
export const EAST_ROAD = lineThrough([0], [100_000]);

export const membersNamed = (names) => names.map((userId, slot) => ({ userId, slot, state: 'active' }));

export function phoneOf(userId, names, line = EAST_ROAD) {
  const phone = {
    state: startConvoy({ tripId: 'trip', userId }),
    send(event, now) {
      const { state, publish } = reduceConvoy(phone.state, event, now);
      phone.state = state;
      return publish;
    },
  };
  phone.send({ type: 'members', members: membersNamed(names) }, 0);
  phone.send({ type: 'route', routeVersion: 1, line }, 0);
  phone.send({ type: 'connected' }, 0);
  return phone;
}

/**
 * `starts` maps names to `{eastM, northM?, kmh?}`; the first is the viewer. Change a car's `kmh`, `northKmh`,
 * `gps` or `signal` between calls of `run`. No car gets a fix inside `tunnel`.
 */
export function convoyOf(starts, { stops = [], tunnel = [0, 0], line } = {}) {
  const names = Object.keys(starts);
  const fresh = { northM: 0, kmh: 72, northKmh: 0, gps: true, signal: true };
  const cars = Object.fromEntries(
    names.map((name) => [name, { ...fresh, ...starts[name], phone: phoneOf(name, names, line), sent: [] }]),
  );
  const viewer = cars[names[0]];
  let watch = null;

  function drive(car, slot, batch) {
    car.eastM += car.kmh / 3.6;
    car.northM += car.northKmh / 3.6;
    const speedKmh = Math.hypot(car.kmh, car.northKmh);
    const headingDeg = ((Math.atan2(car.kmh, car.northKmh) * 180) / Math.PI + 360) % 360;
    const fix = fixAt(at(car.eastM, car.northM), { ts: convoy.now, speedKmh, headingDeg });
    const hasFix = car.gps && !(car.eastM > tunnel[0] && car.eastM < tunnel[1]);
    const message = car.phone.send(hasFix ? { type: 'fix', fix } : { type: 'tick' }, convoy.now);
    if (!message || !car.signal) return batch;
    car.sent.push(convoy.now);
    return addToBatch(batch, stampPosition(message, slot, convoy.now + SERVER_AHEAD_MS), convoy.now);
  }

  const convoy = {
    cars,
    now: 0,
    alerts: [],
    rows: (name = names[0]) => runningOrder(cars[name].phone.state, convoy.now),
    row: (name) => convoy.rows().find((row) => row.userId === name),
    order: (name) =>
      convoy
        .rows(name)
        .map((row) => row.userId)
        .join(' '),
    tellAll: (event) => Object.values(cars).forEach((car) => car.phone.send(event, convoy.now)),
    run(seconds, afterEach = () => {}) {
      for (let second = 0; second < seconds; second++) {
        convoy.now += 1000 - TRANSIT_MS;
        const batch = Object.values(cars).reduce((held, car, slot) => drive(car, slot, held), null);
        const payload = encodeBatch(batch, convoy.now + SERVER_AHEAD_MS);
        convoy.now += TRANSIT_MS;
        for (const car of Object.values(cars)) {
          if (payload && car.signal) car.phone.send({ type: 'batch', payload }, convoy.now);
        }
        const online = viewer.phone.state.connected;
        const { alerts, alert } = watchConvoy(watch, { rows: convoy.rows(), online, stops }, convoy.now);
        watch = alerts;
        if (alert) convoy.alerts.push(alert);
        afterEach();
      }
      return convoy;
    },
  };
  return convoy;
}
