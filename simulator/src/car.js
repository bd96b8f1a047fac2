import { randomUUID } from 'node:crypto';
import { createConvoy } from '@convoy/client/convoy';
import { realClock } from './device/clock.js';
import { createNodeDevice } from './device/node-device.js';
import { createDriver, createReplayDriver } from './driver.js';

const FIX_EVERY_MS = 1000;
const HATCHBACK = { fuelType: 'petrol', capacity: 50 };

async function signUp(convoy, name, vehicle) {
  const credentials = { email: `car-${randomUUID()}@example.test`, password: randomUUID() };
  const { id: userId } = await convoy.account.signUp({ ...credentials, displayName: name });
  const { level, ...values } = { name, ...HATCHBACK, ...vehicle };
  const { id: vehicleId } = await convoy.garage.addVehicle(values);
  if (level !== undefined) await convoy.garage.correctLevel(vehicleId, level);
  return { credentials, userId, vehicleId };
}

/**
 * A headless car: the real client on a Node device, signed up with an account and a vehicle of its own.
 * `vehicle` overrides a 50 L petrol car, and may give its `level`. With `sameAs`, it is another phone of that
 * car's owner instead. Other options go to the device.
 */
export async function createCar({ name, vehicle, sameAs, clock = realClock, ...deviceOptions }) {
  const device = createNodeDevice({ clock, ...deviceOptions });
  const convoy = createConvoy({ device });
  await convoy.ready;

  if (sameAs) await convoy.account.signIn(sameAs.credentials);
  const { credentials, userId, vehicleId } = sameAs ?? (await signUp(convoy, name, vehicle));

  let timer = null;
  const halt = () => clock.clearTimeout(timer);

  /** Hands the phone `nextFixes(seconds)` now and then once a second, until told otherwise. */
  function keepFeeding(nextFixes) {
    halt();
    let lastAt = clock.monotonic();
    function feed() {
      const seconds = (clock.monotonic() - lastAt) / 1000;
      lastAt = clock.monotonic();
      timer = clock.setTimeout(feed, FIX_EVERY_MS);
      const fixes = [nextFixes(seconds)].flat();
      return fixes.length > 0 && car.device.location.feed(fixes);
    }
    return feed();
  }

  /** Resolves with the trip once its line is on the phone. */
  async function routedTrip() {
    const { store } = car.convoy.live;
    await new Promise((resolve) => {
      if (!store.getState().awaitedRoute) return resolve();
      const stop = store.subscribe(({ awaitedRoute }) => awaitedRoute || resolve(stop()));
    });
    return car.trip();
  }

  const start = (trip) => car.convoy.live.start(trip).then(routedTrip);

  const car = {
    name,
    userId,
    vehicleId,
    credentials,
    device,
    convoy,
    keepFeeding,
    halt,
    routedTrip,
    trip: () => car.convoy.live.store.getState().trip,

    /** Creates a trip and starts it at `from`. */
    async lead({ name: tripName, from, stops }) {
      await car.device.location.feed({ ...from, speedKmh: 0 });
      return start(await car.convoy.trips.create({ name: tripName, vehicleId, stops }));
    },
    async join(code) {
      return start(await car.convoy.trips.join({ code, vehicleId }));
    },

    park: (point) => keepFeeding(() => ({ ...point, speedKmh: 0 })),
    /** Drives `route` (the trip's, unless given) from `atM`. `pace: 0` stands there. */
    followRoute({ route = car.trip().route, atM, speedKmh, pace, haltAtM } = {}) {
      const driver = createDriver(route, { atM, speedKmh });
      keepFeeding((seconds) => driver.drive(seconds, { pace, haltAtM }));
      return driver;
    },
    /** Replays fixes from `readGpx`, at the pace they were recorded. */
    replay(fixes) {
      const driver = createReplayDriver(fixes, car.device.clock.now());
      keepFeeding(driver.drive);
      return driver;
    },

    /** Kills the app and opens it again. The options are the device's. */
    async relaunch(options) {
      car.device = car.device.relaunch(options);
      car.convoy = createConvoy({ device: car.device });
      await car.convoy.ready;
    },
    async dispose() {
      halt();
      if (!car.device.seen.killed) await car.convoy.dispose();
      car.device.kill();
    },
  };
  return car;
}

/** A new car in the trip with invite `code`, driving its route. The other options are `followRoute`'s. */
export async function addCarToTrip({ code, serverUrl, name, vehicle, clock, ...driving }) {
  const car = await createCar({ serverUrl, name, vehicle, clock });
  const trip = await car.join(code);
  if (trip.route) car.followRoute(driving);
  return car;
}
