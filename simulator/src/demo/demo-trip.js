import { ownerOf } from '@convoy/client/account/owner';
import { realClock } from '../device/clock.js';
import { createFormation } from './formation.js';

const STEP_MS = 1000;
const REST_S = 12;
const VISITOR_PLACE = 2;
/** One car asks for a stop for a while in every round of this length. */
const SIGNAL = { place: 4, kind: 'stop', fromS: 20, untilS: 110, roundS: 180 };

const CARS = [
  { name: 'Red van', vehicle: { fuelType: 'diesel', capacity: 80, seedConsumption: 9.5, level: 58 } },
  { name: 'Blue coupé', vehicle: { fuelType: 'petrol', capacity: 55, seedConsumption: 8.8, level: 46 } },
  { name: 'Your car', vehicle: { fuelType: 'petrol', capacity: 50, seedConsumption: 6.4, level: 34 } },
  { name: 'Green hatch', vehicle: { fuelType: 'electric', capacity: 58, seedConsumption: 17, level: 12 } },
  { name: 'Old roadster', vehicle: { fuelType: 'petrol', capacity: 40, seedConsumption: 9, level: 21 } },
  { name: 'Camper', vehicle: { fuelType: 'diesel', capacity: 90, seedConsumption: 12, level: 77 } },
];

/**
 * Six cars that drive `from` through `stops`, turn round, and go on so for good. Five are headless. The
 * sixth has a driver but no phone: a visitor's browser takes its fixes and its storage.
 * `addCar(options)` is `createCar` on the demo's server.
 */
export async function startDemoTrip({ from, stops, addCar, clock = realClock, onError }) {
  const cars = await Promise.all(CARS.map((car) => addCar(car)));
  const [leader] = cars;
  const visitor = cars[VISITOR_PLACE];
  const headless = cars.filter((car) => car !== visitor);

  const { route, routeProblem, inviteCode } = await leader.lead({ name: 'Demo drive', from, stops });
  if (!route) throw new Error(`The demo has no route: ${routeProblem.message}`);
  for (const car of cars.slice(1)) await car.join(inviteCode);
  await visitor.convoy.sync.now();
  await visitor.dispose();

  const formation = createFormation(route, cars.length);
  let waypoints = [from, ...stops];
  let restedS = 0;
  let elapsedS = 0;
  let visitorFix = null;

  async function turnRound() {
    const back = [...waypoints].reverse();
    await leader.convoy.trips.saveItinerary(leader.trip(), back.slice(1));
    waypoints = back;
    formation.switchTo((await leader.routedTrip()).route);
    for (const car of headless) {
      await car.convoy.garage.correctLevel(car.vehicleId, CARS[cars.indexOf(car)].vehicle.level);
    }
  }

  function signalInTurn() {
    const { live } = cars[SIGNAL.place].convoy;
    if (elapsedS % SIGNAL.roundS === SIGNAL.fromS) live.signal(SIGNAL.kind);
    if (elapsedS % SIGNAL.roundS === SIGNAL.untilS) live.signal(null);
  }

  async function step() {
    clock.setTimeout(() => step().catch(onError), STEP_MS);
    elapsedS += STEP_MS / 1000;
    signalInTurn();
    formation.drive(STEP_MS / 1000);
    const fixes = formation.fixes();
    visitorFix = { ...fixes[VISITOR_PLACE], ts: clock.now() };
    await Promise.all(headless.map((car) => car.device.location.feed(fixes[cars.indexOf(car)])));
    restedS = formation.isParked() ? restedS + STEP_MS / 1000 : 0;
    if (restedS > 0 && restedS % REST_S === 0) await turnRound();
  }
  await step();

  return {
    cars: headless,
    visitorFix: () => visitorFix,

    /** The preferences and secrets of a phone that has just signed in as the visitor and entered the trip. */
    async seatVisitor(origin) {
      const { device, join, dispose } = await addCar({ sameAs: visitor });
      await join(leader.trip().inviteCode);
      await dispose();
      const serverUrl = device.defaultServerUrl;
      const user = { id: visitor.userId };
      // What a phone keeps is tied to the server's address, and the browser may know it by another.
      const [ours, theirs] = [serverUrl, origin].map((url) => ownerOf({ user, serverUrl: url }).key);
      const rename = (text) => text.replaceAll(serverUrl, origin).replaceAll(ours, theirs);
      return [...device.disk.prefs, ...device.disk.secrets].map((entry) => entry.map(rename));
    },
  };
}
