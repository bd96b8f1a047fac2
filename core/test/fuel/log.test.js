import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { readFuelLog, suggestsUnrecordedDriving } from '../../src/fuel/log.js';
import { isLowRange } from '../../src/fuel/range.js';

const CAR = { fuelType: 'petrol', capacity: 50, seedConsumption: null };

const refuel = (at, amount, extra) => ({
  kind: 'refuel',
  id: `r${at}`,
  at,
  amount,
  full: true,
  odometerKm: null,
  ...extra,
});
const partial = (at, amount) => refuel(at, amount, { full: false });
const driven = (from, to, km) => ({ kind: 'distance', id: `d${from}`, legs: [[from, to, km * 1000]] });
const correction = (at, level) => ({ kind: 'correction', id: `c${at}`, at, level });
const read = (...entries) => readFuelLog(CAR, entries);
const lastSample = (log) => log.refuels.at(-1).sample;

test('a new vehicle is full, and uses its seed or else the default', () => {
  const { currentLevel, pct, rangeKm, learnedConsumption } = read();
  assert.deepEqual([currentLevel, pct, rangeKm, learnedConsumption], [50, 100, 625, null]);
  assert.equal(readFuelLog({ ...CAR, fuelType: 'diesel' }, []).consumption, 8);
  assert.equal(readFuelLog({ ...CAR, fuelType: 'electric' }, []).consumption, 18);
  assert.equal(readFuelLog({ ...CAR, seedConsumption: 5 }, []).consumption, 5);
});

test('check 7: a full tank, 500 km and a full refuel of 35 L give 7.0 L/100 km', () => {
  const log = read(refuel(0, 40), driven(1, 2, 500), refuel(3, 35));
  assert.deepEqual([log.learnedConsumption, log.sampleCount, log.currentLevel], [7, 1, 50]);
  assert.equal(log.refuels[1].distanceSincePrevKm, 500);
});

test('full; 10 L partial; 25 L full, 500 km after the first: 7.0 L/100 km', () => {
  const log = read(refuel(0, 40), driven(1, 2, 200), partial(3, 10), driven(4, 5, 300), refuel(6, 25));
  assert.equal(log.learnedConsumption, 7);
});

test('two full refuels with no distance between give no sample', () => {
  for (const odometerKm of [null, 1000]) {
    const log = read(refuel(0, 40, { odometerKm }), refuel(1, 5, { odometerKm }));
    assert.deepEqual([log.learnedConsumption, log.sampleCount, log.rangeKm], [null, 0, 625]);
    assert.deepEqual(lastSample(log), { value: null, rejected: 'No distance since the last full tank.' });
  }
});

test('odometer readings count only when both full tanks have one', () => {
  const learned = (first, second) =>
    read(refuel(0, 40, { odometerKm: first }), driven(1, 2, 350), refuel(3, 35, { odometerKm: second }));
  assert.equal(learned(0, 500).learnedConsumption, 7);
  assert.equal(learned(null, 500).learnedConsumption, 10);
  assert.match(lastSample(learned(900, 500)).rejected, /odometer reads lower/);
});

test('a sample outside 2 to 40 is shown with its reason, and not learned from', () => {
  const after = (amount) => read(refuel(0, 40), driven(1, 2, 100), refuel(3, amount));
  assert.deepEqual(
    [2, 40, 1.9, 40.1].map((amount) => after(amount).learnedConsumption),
    [2, 40, null, null],
  );
  assert.equal(lastSample(after(45)).value, 45);
  assert.match(lastSample(after(45)).rejected, /Too much fuel/);
  assert.match(lastSample(after(1)).rejected, /Too little fuel/);
});

test('the mean is of the last five good samples', () => {
  const amounts = [30, 30, 5, 6, 7, 45, 8, 9];
  const log = read(...amounts.map((amount, i) => refuel(i, amount, { odometerKm: i * 100 })));
  assert.deepEqual([log.learnedConsumption, log.sampleCount], [7, 5]);
});

test('a missed refuel spoils only the sample that it falls in', () => {
  const log = read(
    refuel(0, 40, { odometerKm: 0 }),
    refuel(1, 10, { full: false, missedPrevious: true }),
    refuel(2, 30, { odometerKm: 1000 }),
    refuel(3, 35, { odometerKm: 1500 }),
  );
  assert.match(log.refuels[2].sample.rejected, /missing/);
  assert.deepEqual([log.learnedConsumption, log.sampleCount], [7, 1]);
});

test('the level falls with distance, stops at empty, and rises to capacity at most', () => {
  assert.equal(read(driven(0, 1, 100)).currentLevel, 42);
  assert.equal(read(driven(0, 1, 100), partial(2, 5)).currentLevel, 47);
  assert.equal(read(driven(0, 1, 100), partial(2, 30)).currentLevel, 50);
  assert.equal(read(driven(0, 1, 1000), partial(2, 10)).currentLevel, 10);
  assert.equal(read(driven(0, 1, 100), correction(2, 20), driven(3, 4, 100)).currentLevel, 12);
});

test('a refuel dated within a drive splits its distance', () => {
  const log = read(refuel(0, 40), driven(100, 200, 400), refuel(175, 30));
  assert.deepEqual([log.learnedConsumption, log.currentLevel], [10, 40]);
});

test('a range is low below 80 km, and an unknown one is not', () => {
  assert.deepEqual([0, 79.9, 80, null, undefined].map(isLowRange), [true, true, false, false, false]);
});

// Few distinct times, so that ties and overlaps are common.
const time = fc.integer({ min: 0, max: 30 });
const upTo = (max) => fc.double({ min: 0, max, noNaN: true });
const anyEntry = fc.oneof(
  fc.record({
    kind: fc.constant('refuel'),
    at: time,
    amount: fc.double({ min: 0.01, max: 400, noNaN: true }),
    full: fc.boolean(),
    odometerKm: fc.option(fc.nat(3000), { freq: 2 }),
    missedPrevious: fc.constantFrom(false, false, false, true),
  }),
  fc.record({ kind: fc.constant('correction'), at: time, level: upTo(300) }),
  fc.record({
    kind: fc.constant('distance'),
    legs: fc.array(
      fc.tuple(time, fc.nat(8), fc.nat(4e6)).map(([from, ms, dm]) => [from, from + ms, dm / 10]),
    ),
  }),
);
const anyLog = fc
  .array(anyEntry, { maxLength: 25, size: 'max' })
  .map((log) => log.map((entry, i) => ({ ...entry, id: `e${i}` })));
const anyVehicle = fc.record({
  fuelType: fc.constantFrom('petrol', 'electric'),
  capacity: fc.integer({ min: 1, max: 300 }),
  seedConsumption: fc.option(fc.integer({ min: 1, max: 100 })),
});

test('the level stays between 0 and capacity', () => {
  fc.assert(
    fc.property(anyVehicle, anyLog, (vehicle, entries) => {
      const { currentLevel, pct, rangeKm } = readFuelLog(vehicle, entries);
      assert.ok(currentLevel >= 0 && currentLevel <= vehicle.capacity);
      assert.ok(pct >= 0 && pct <= 100 && Number.isFinite(rangeKm));
    }),
    { seed: 81, numRuns: 1000 },
  );
});

test('the order in which entries were made changes nothing, to the last digit', () => {
  const twoOrders = anyLog.chain((log) =>
    fc.tuple(fc.constant(log), fc.shuffledSubarray(log, { minLength: log.length })),
  );
  fc.assert(
    fc.property(anyVehicle, twoOrders, (vehicle, [log, shuffled]) =>
      assert.deepEqual(readFuelLog(vehicle, shuffled), readFuelLog(vehicle, log)),
    ),
    { seed: 82, numRuns: 500 },
  );
});

test('a full tank with no reading, between two that have one, joins their sample: 7.0 L/100 km', () => {
  const log = read(
    refuel(0, 40, { odometerKm: 80_000 }),
    driven(1, 2, 150),
    refuel(3, 35, { drivenUnrecorded: true }),
    driven(4, 5, 150),
    refuel(6, 35, { odometerKm: 81_000 }),
  );
  assert.deepEqual([log.learnedConsumption, log.sampleCount, log.refuels[1].sample], [7, 1, null]);
});

const EV = { fuelType: 'electric', capacity: 60, seedConsumption: null };
const charge = (at, amount, levelAfter) => refuel(at, amount, { full: false, levelAfter });

test('a 60 kWh car charged to 80% five times, 36 kWh every 240 km: 15.0 kWh/100 km and 320 km', () => {
  const entries = [0, 10, 20, 30, 40].flatMap((at) => [driven(at, at + 1, 240), charge(at + 2, 36, 48)]);
  const { learnedConsumption, sampleCount, rangeKm } = readFuelLog(EV, entries);
  assert.deepEqual([learnedConsumption, sampleCount, rangeKm], [15, 4, 320]);
});

test('charges that end at any level, some not given, and odometer readings now and then, learn the truth', () => {
  const stop = fc.record({
    km: fc.integer({ min: 20, max: 150 }),
    to: fc.integer({ min: 50, max: 60 }),
    givesLevel: fc.boolean(),
    readsOdometer: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(stop, { maxLength: 12 }), (stops) => {
      let [level, totalKm] = [60, 0];
      const entries = stops.flatMap(({ km, to, givesLevel, readsOdometer }, i) => {
        const left = level - km * 0.15;
        [level, totalKm] = [Math.max(to, left + 1), totalKm + km];
        const odometerKm = readsOdometer ? totalKm : null;
        return [
          driven(i * 3, i * 3 + 1, km),
          { ...charge(i * 3 + 2, level - left, givesLevel ? level : null), odometerKm },
        ];
      });
      for (const { sample } of readFuelLog(EV, entries).refuels)
        if (sample) assert.equal(sample.value.toFixed(6), '15.000000');
    }),
    { seed: 85, numRuns: 300 },
  );
});

test('a fill far above the recorded driving is asked about, and teaches nothing after a Yes', () => {
  const log = [refuel(0, 40, { odometerKm: 1000 }), driven(1, 2, 150)];
  const asks = (...rest) => suggestsUnrecordedDriving(CAR, log, refuel(3, ...rest));
  assert.deepEqual(
    [asks(35), asks(14), asks(35, { odometerKm: 1500 }), asks(35, { full: false })],
    [true, false, false, false],
  );
  const answered = (drivenUnrecorded) => read(...log, refuel(3, 35, { drivenUnrecorded }));
  assert.deepEqual([answered(true).learnedConsumption, answered(false).sampleCount], [null, 1]);
  assert.match(lastSample(answered(true)).rejected, /not recorded/);
});

test('litres say nothing about kWh, but diesel and petrol share a log', () => {
  const log = [refuel(0, 40), driven(1, 2, 500), refuel(3, 35), driven(4, 5, 100)].map((entry) => ({
    ...entry,
    fuelType: 'diesel',
  }));
  const { learnedConsumption, currentLevel, refuels } = readFuelLog(EV, log);
  assert.deepEqual([learnedConsumption, currentLevel, refuels.length], [null, 60, 2]);
  assert.equal(read(...log).learnedConsumption, 7);
});
