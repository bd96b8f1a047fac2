import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isGoodNews } from '@convoy/core/live/banners';
import { bannersOf, driveThrough, east, rowOf, setOff, startFleet, stopAt } from './support/fleet.js';

const AT_M = [1600, 1200, 800];

async function underWay(t, tripOptions) {
  const fleet = await startFleet(t);
  const crew = await fleet.startTrip(AT_M, tripOptions);
  const drivers = setOff(crew, AT_M);
  await fleet.run(30);
  const drive = (index, options) =>
    crew[index].keepFeeding((seconds) => drivers[index].drive(seconds, options));
  return { fleet, crew, drivers, drive };
}

/** Each alert is one banner, one spoken line and one notification, all in the same words. */
function assertTold(car, patterns) {
  const texts = bannersOf(car, 'alert');
  assert.equal(texts.length, patterns.length, texts.join(' | '));
  texts.forEach((text, index) => assert.match(text, patterns[index]));
  assert.deepEqual(
    car.device.seen.spoken.filter((line) => texts.includes(line)),
    texts,
  );
  assert.deepEqual(
    car.device.seen.notifications.map(({ message }) => message).filter((line) => texts.includes(line)),
    texts,
  );
}

const assertQuiet = (crew) => crew.forEach((car) => assertTold(car, []));
const alerted = (car, count) => () => bannersOf(car, 'alert').length === count;

test('a car that drops far back is told once, and once more when it has caught up', async (t) => {
  const { fleet, crew, drive } = await underWay(t);
  drive(2, { pace: 0.3 });
  await fleet.runUntil(alerted(crew[0], 1), 400);
  await fleet.run(30);
  assertTold(crew[0], [/Blue coupé.*(behind|back)/]);

  drive(2, { pace: 2 });
  await fleet.runUntil(alerted(crew[0], 2), 300);
  await fleet.run(5);
  for (const car of crew.slice(0, 2)) assertTold(car, [/Blue coupé/, /Blue coupé.*back/]);
});

test('a car that stops while the others go on is told once', async (t) => {
  const { fleet, crew, drive } = await underWay(t);
  drive(2, { pace: 0 });
  await fleet.run(300);
  assertTold(crew[0], [/Blue coupé.*stopped/]);
});

test('a car that leaves the route is told once, and once when it is back', async (t) => {
  const { fleet, crew, drivers } = await underWay(t);
  const atM = drivers[2].alongM();
  await driveThrough(crew[2], east(atM), east(atM + 700, 700), east(atM + 1400), east(30_000));
  await fleet.run(170);
  assertTold(crew[0], [/Blue coupé.*route/, /Blue coupé.*back/]);
});

test('two cars that go stale together make one alert, also on a locked phone', async (t) => {
  const { fleet, crew } = await underWay(t);
  await crew[0].device.lock();
  await Promise.all([crew[1].goOffline(), crew[2].goOffline()]);
  await fleet.run(150);
  assertTold(crew[0], [/Camper and Blue coupé/]);

  await Promise.all([crew[1].goOnline(), crew[2].goOnline()]);
  await fleet.run(40);
  assertTold(crew[0], [/Camper and Blue coupé/, /Camper and Blue coupé.*back/]);
});

test('a red light stays quiet', async (t) => {
  const { fleet, crew, drive } = await underWay(t);
  drive(2, { pace: 0 });
  await fleet.run(60);
  drive(2);
  await fleet.run(60);
  assertQuiet(crew);
});

test('a tunnel that everyone enters stays quiet', async (t) => {
  const { fleet, crew, drivers } = await underWay(t);
  crew.forEach((car, index) =>
    car.keepFeeding((seconds) => {
      const fix = drivers[index].drive(seconds);
      return Math.abs(drivers[index].alongM() - 3500) < 1200 ? [] : fix;
    }),
  );
  await fleet.run(240);
  assertQuiet(crew);
});

test('a halt at a stop stays quiet, while the first car drives on', async (t) => {
  const { fleet, crew, drive } = await underWay(t, { stops: [stopAt('Café', 2300), stopAt('Lake', 30_000)] });
  drive(1, { haltAtM: 2300 });
  drive(2, { haltAtM: 2280 });
  await fleet.run(240);
  assertQuiet(crew);
});

test('my own lost signal stays quiet on my phone, before and after I know of it', async (t) => {
  const { fleet, crew } = await underWay(t);
  crew[1].fade();
  await fleet.run(150);
  crew[1].signal.restore();
  await fleet.run(60);
  assertQuiet([crew[1]]);
});

test('a car that pauses stays quiet', async (t) => {
  const { fleet, crew } = await underWay(t);
  await crew[2].convoy.live.pause();
  await fleet.run(150);
  assertQuiet(crew);
  assert.ok(bannersOf(crew[0], 'member').includes('Blue coupé paused'));
});

test('a car that has not yet joined the line stays quiet', async (t) => {
  const { fleet, crew } = await underWay(t);
  const late = await fleet.addCar('Green hatch');
  await late.join(crew[0].trip().inviteCode);
  late.park(east(0, 5000));
  await fleet.run(200);
  assertQuiet([...crew, late]);
});

test('a stopped car keeps its mark across a restart of my phone, which then hears that it is back', async (t) => {
  const { fleet, crew, drive } = await underWay(t);
  drive(2, { pace: 0 });
  await fleet.runUntil(alerted(crew[0], 1), 200);
  await crew[0].relaunch();
  await fleet.run(10);
  assert.equal(rowOf(crew[0], crew[2]).trouble, 'stopped');

  drive(2, { pace: 2.5 });
  await fleet.runUntil(alerted(crew[0], 2), 200);
  const [lost, back] = crew[0].banners.filter(({ kind }) => kind === 'alert');
  assert.match(lost.text, /^Blue coupé has stopped, 3\.\d km behind\.$/);
  assert.deepEqual([isGoodNews(lost), isGoodNews(back)], [false, true]);
  assert.equal(rowOf(crew[0], crew[2]).trouble, null);
});
