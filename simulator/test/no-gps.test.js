import assert from 'node:assert/strict';
import { test } from 'node:test';
import { straightRoads } from '../../backend/test/support/straight-roads.js';
import { east, guideOf, rowOf, START, startFleet, stopAt } from './support/fleet.js';

const PORTAL_M = 400;
const SLIP_ROAD = { atM: PORTAL_M + 2000, turn: 'rampRight', instruction: 'Take the slip road' };

function roadsWithSlipRoad() {
  const roads = straightRoads();
  async function route(...request) {
    const planned = await roads.route(...request);
    return { ...planned, steps: planned.steps.toSpliced(1, 0, { street: null, ...SLIP_ROAD }) };
  }
  return { ...roads, route };
}

function driveEast(car, fromM, speedKmh = 72) {
  let atM = fromM;
  car.keepFeeding((seconds) => ({ ...east((atM += (seconds * speedKmh) / 3.6)), speedKmh, headingDeg: 90 }));
}

async function startSolo(fleet, toM) {
  const car = await fleet.addCar('Camper');
  await car.convoy.solo.start({ vehicleId: car.vehicleId });
  await car.park(START);
  await car.convoy.solo.setDestination(stopAt('Lake', toM));
  await fleet.runUntil(() => guideOf(car).mode === 'ownRoute');
  return car;
}

const SET_OFF = {
  'a trip': async (fleet) => (await fleet.startTrip([0]))[0],
  'a solo drive': (fleet) => startSolo(fleet, 30_000),
};

for (const [kind, setOff] of Object.entries(SET_OFF)) {
  test(`on ${kind}, a slip road 2 km inside a tunnel is counted down and spoken in time`, async (t) => {
    const fleet = await startFleet(t, { roads: roadsWithSlipRoad() });
    const car = await setOff(fleet);
    driveEast(car, 0);
    await fleet.run(PORTAL_M / 20);
    car.halt();
    assert.equal(guideOf(car).estimated, false);

    await fleet.run(65);
    const { estimated, maneuver } = guideOf(car);
    assert.ok(estimated && Math.abs(maneuver.distanceM - 700) <= 40, `${maneuver.distanceM} m`);
    const { noFix, fix } = car.convoy.recorder.store.getState();
    assert.deepEqual([noFix, fix.speedKmh], [true, null]);

    const isCalled = () => car.device.seen.spoken.includes('Take the slip road');
    const beforeTurnS = 35 - (await fleet.runUntil(isCalled));
    assert.ok(beforeTurnS >= 5 && beforeTurnS <= 9, `called ${beforeTurnS} s before the turn`);
  });

  test(`on ${kind}, a standing car that loses its fix is shown no old turn`, async (t) => {
    const fleet = await startFleet(t, { roads: roadsWithSlipRoad() });
    const car = await setOff(fleet);
    car.halt();
    await fleet.run(65);
    assert.equal(guideOf(car).maneuver, null);
    await car.park(START);
    assert.equal(guideOf(car).maneuver.turn, 'rampRight');
  });
}

test('a solo drive’s route, and then its arrival, survive a restart with no connection', async (t) => {
  const fleet = await startFleet(t);
  const car = await startSolo(fleet, 1000);
  await car.goOffline();
  driveEast(car, 0);
  await fleet.run(20);
  await car.relaunch();
  await fleet.run(2);
  assert.deepEqual([guideOf(car).mode, guideOf(car).maneuver.turn], ['ownRoute', 'arrive']);

  await fleet.run(28);
  car.park(east(1000));
  await fleet.runUntil(() => guideOf(car).mode === 'arrived');
  driveEast(car, 1000);
  await fleet.run(30);
  await car.relaunch();
  await fleet.run(2);
  assert.equal(guideOf(car).mode, 'arrived');
});

test('“Guide me there” leads one car back to another, and changes nothing for the others', async (t) => {
  const fleet = await startFleet(t);
  const [leader, camper] = await fleet.startTrip([1500, 300]);
  const before = await fleet.tripOnServer(leader, leader.trip().id);
  await leader.convoy.live.guideToCar(camper.userId);
  await fleet.runUntil(() => guideOf(leader).mode === 'ownRoute');
  const { toCar, maneuver, nextStopId, destinationM } = guideOf(leader);
  assert.deepEqual([toCar.label, maneuver.instruction], ['Camper', 'Arrive at Camper']);
  assert.deepEqual([Math.round(maneuver.distanceM / 100), destinationM], [12, 28_500]);
  assert.equal(nextStopId, before.destinationStopId);

  let atM = 1500;
  leader.keepFeeding((seconds) => {
    atM = Math.max(320, atM - 20 * seconds);
    return { ...east(atM), speedKmh: atM > 320 ? 72 : 0, headingDeg: 270 };
  });
  await fleet.runUntil(() => guideOf(leader).toCar === null, 90);
  assert.ok(leader.device.seen.spoken.includes('You have reached Camper.'));
  assert.deepEqual(await fleet.tripOnServer(leader, before.id), before);
  assert.equal(guideOf(camper).mode, 'onLine');
});

test('with no route it gives the direction and distance, and ends when that car stops sharing', async (t) => {
  const fleet = await startFleet(t);
  const [leader, camper] = await fleet.startTrip([null, null], { stops: [] });
  leader.park(east(900));
  camper.park(START);
  await fleet.runUntil(
    () => rowOf(leader, camper).lat != null && Math.abs(rowOf(leader, leader).lon - east(900).lon) < 1e-4,
  );
  await leader.goOffline();
  await leader.convoy.live.guideToCar(camper.userId);
  const { bearingDeg, distanceM } = guideOf(leader).direct;
  assert.deepEqual([Math.round(bearingDeg), Math.round(distanceM / 10)], [270, 90]);

  await camper.convoy.live.pause();
  await leader.goOnline();
  await fleet.runUntil(() => guideOf(leader).toCar === null);
});
