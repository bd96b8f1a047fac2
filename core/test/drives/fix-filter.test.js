import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { acceptFix, startFixFilter } from '../../src/drives/fix-filter.js';
import { T0, fixAt, steady } from '../support/fixes.js';

const YEAR_S = 365 * 86_400;

/** What the filter gives for each fix, with its state passed through JSON as the phone stores it. */
function run(fixes, startedAt) {
  let state = startFixFilter(startedAt);
  return fixes.map((raw) => {
    const step = acceptFix(state, raw);
    state = JSON.parse(JSON.stringify(step.state));
    return step.fix;
  });
}

const kept = (fixes, startedAt) => run(fixes, startedAt).map(Boolean);

test('a fix is dropped when it is worse than 50 m or is no place at all', () => {
  assert.deepEqual(kept([fixAt(0, 0, { accuracyM: 50 })]), [true]);
  const faults = [
    { accuracyM: 51 },
    { accuracyM: -1 },
    { lat: NaN },
    { lat: 91 },
    { lat: 0, lon: 0 },
    { ts: null },
  ];
  for (const fault of faults) assert.deepEqual(kept([fixAt(0, 0, fault)]), [false], JSON.stringify(fault));
});

test('a parked car’s fixes are all kept, unmoved', () => {
  const fixes = [0, 6, -7, 3, -9, 8].map((m, s) => fixAt(s, m));
  assert.deepEqual(
    run(fixes).map(({ lat }) => lat),
    fixes.map(({ lat }) => lat),
  );
});

for (const [phone, unknown] of [
  ['iOS', -1],
  ['Android', 0],
  ['a browser', null],
]) {
  test(`the unknown speed and heading of ${phone} are derived`, () => {
    const eastward = steady({ seconds: 10, kmh: 90, speedKmh: unknown, headingDeg: unknown }).map((fix) => ({
      ...fix,
      lat: 0.001,
      lon: fix.lat,
    }));
    for (const { speedKmh, headingDeg } of run(eastward).slice(3)) {
      assert.deepEqual([Math.round(speedKmh), Math.round(headingDeg)], [90, 90]);
    }
  });
}

test('a first fix with no speed has none, rather than zero', () => {
  assert.equal(run([fixAt(0, 0, { speedKmh: -1 })])[0].speedKmh, null);
});

test('a reported speed is kept, a stop after braking included', () => {
  const fixes = [fixAt(0, 0, { speedKmh: 40 }), fixAt(1, 9, { speedKmh: 22 }), fixAt(2, 13, { speedKmh: 0 })];
  assert.deepEqual(
    run(fixes).map(({ speedKmh }) => speedKmh),
    [40, 22, 0],
  );
});

test('one zero, or one repeated position, at speed is not a halt', () => {
  const reported = steady({ seconds: 6, kmh: 90, speedKmh: 90 }).with(5, fixAt(5, 125, { speedKmh: 0 }));
  assert.equal(Math.round(run(reported)[5].speedKmh), 90);
  const repeated = steady({ seconds: 6, kmh: 90 }).with(5, fixAt(5, 100));
  assert.ok(run(repeated)[5].speedKmh >= 50);
});

test('a halted car keeps the heading it came with', () => {
  const fixes = [
    fixAt(0, 0, { speedKmh: 20, headingDeg: 10 }),
    fixAt(1, 2, { speedKmh: 0, headingDeg: 200 }),
  ];
  assert.equal(run(fixes)[1].headingDeg, 10);
});

test('a fix dated a year ahead does not block the next, wherever it comes', () => {
  for (const startedAt of [T0, undefined]) {
    for (const index of [0, 1, 4]) {
      const fixes = steady({ seconds: 8, kmh: 60 }).with(index, fixAt(YEAR_S, index * 16));
      assert.deepEqual(kept(fixes, startedAt).slice(index + 1), Array(8 - index).fill(true));
    }
  }
});

test('a fix dated minutes ahead costs two fixes, not minutes', () => {
  const fixes = steady({ seconds: 8, kmh: 60 }).with(3, fixAt(600, 50));
  assert.deepEqual(kept(fixes).slice(4), [false, false, true, true, true]);
});

test('a wrong first fix is overruled by three that agree', () => {
  const fixes = [fixAt(0, 900_000), ...steady({ seconds: 4, kmh: 60, fromS: 1 })];
  assert.deepEqual(kept(fixes), [true, false, false, true, true, true]);
});

test('a cached fix from before the drive is dropped, but a phone whose clock is off still records', () => {
  assert.deepEqual(kept([fixAt(-600, 4000), fixAt(0, 0)], T0), [false, true]);
  for (const fromS of [-7200, 7200]) {
    assert.deepEqual(kept(steady({ seconds: 2, kmh: 60, fromS }), T0), [false, true, true]);
  }
});

test('a batch that is delivered again is ignored', () => {
  const fixes = steady({ seconds: 200, kmh: 60 });
  for (const count of [1, 5, 201]) {
    assert.ok(
      !kept([...fixes, ...fixes.slice(-count)])
        .slice(fixes.length)
        .includes(true),
    );
  }
});

test('whatever comes in, what comes out is usable, and a sound stream is followed again', () => {
  const figure = fc.oneof(
    fc.double(),
    fc.constantFrom(null, -1, 0),
    fc.double({ min: 0, max: 60, noNaN: true }),
  );
  const wild = fc.record({
    ts: fc.integer({ min: -YEAR_S, max: YEAR_S }).map((s) => T0 + s * 1000),
    lat: figure,
    lon: figure,
    speedKmh: figure,
    headingDeg: figure,
    accuracyM: figure,
  });
  fc.assert(
    fc.property(fc.array(wild, { maxLength: 20 }), (noise) => {
      const fixes = run([...noise, ...steady({ seconds: 70, kmh: 60 })], T0);
      for (const { speedKmh, headingDeg, accuracyM } of fixes.filter(Boolean)) {
        assert.ok(speedKmh >= 0 && speedKmh <= 400 && headingDeg >= 0 && headingDeg < 360 && accuracyM <= 50);
      }
      assert.ok(fixes.at(-1));
    }),
    { seed: 61, numRuns: 300 },
  );
});
