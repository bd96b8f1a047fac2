import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { seededRandom } from '../../../test-support/random.js';
import { prepareLine } from '../../src/route/line.js';
import { leanTowards, trackProgress } from '../../src/route/progress.js';
import { assertNear, at, fixAt, fixOn, lineThrough } from '../support/lines.js';

const OUT_AND_BACK = lineThrough([0], [10_000], [0]);
const STRAIGHT = lineThrough([0], [10_000]);
const PARKED = { speedKmh: 0, headingDeg: null };
const NO_MOTION = { speedKmh: null, headingDeg: null };
const YEAR_MS = 365 * 86_400_000;

/** Feeds fixes a second apart, and passes the result through JSON as a restart does. */
const follow = (line, fixes, from = null) =>
  fixes.reduce(
    (previous, fix) =>
      JSON.parse(JSON.stringify(trackProgress(line, previous, { ...fix, ts: (previous?.ts ?? 0) + 1000 }))),
    from,
  );

const steps = (from, to, by, make) =>
  Array.from({ length: Math.floor((to - from) / by) + 1 }, (_, i) => make(from + i * by));
const drive = (line, fromM, toM, more) => steps(fromM, toM, 15, (alongM) => fixOn(line, alongM, more));

test('field case: a restart 3 km from home, heading home, is 17,000 m along', () => {
  const homeward = fixOn(OUT_AND_BACK, 17_000, { ts: 3_600_000 });
  assertNear(trackProgress(OUT_AND_BACK, null, homeward).alongRouteM, 17_000, 1);
  for (const lastM of [2000, 9000, 16_500]) {
    const saved = follow(OUT_AND_BACK, drive(OUT_AND_BACK, lastM - 90, lastM));
    assertNear(trackProgress(OUT_AND_BACK, saved, homeward).alongRouteM, 17_000, 1);
  }
});

test('a car parked overnight on the return leg, with no heading, is still on it', () => {
  const saved = follow(OUT_AND_BACK, drive(OUT_AND_BACK, 16_000, 16_900));
  const morning = fixOn(OUT_AND_BACK, 17_000, { ...PARKED, ts: 12 * 3_600_000 });
  assertNear(trackProgress(OUT_AND_BACK, saved, morning).alongRouteM, 17_000, 1);
});

test('a phone that gives no heading finds the return leg by moving', () => {
  assertNear(follow(OUT_AND_BACK, drive(OUT_AND_BACK, 17_000, 17_090, NO_MOTION)).alongRouteM, 17_090, 1);
});

test('field case: where the route crosses itself at 2,000 and 2,900 m, the pass after 1,980 m is 2,000', () => {
  const line = lineThrough([0], [2225], [2225, 225], [2000, 225], [2000, -1000]);
  for (const motion of [{}, NO_MOTION]) {
    const before = follow(line, [fixOn(line, 1980, motion)]);
    assertNear(follow(line, [fixAt(at(2000), motion)], before).alongRouteM, 2000, 5);
    const later = follow(line, [fixOn(line, 2880, motion)]);
    assertNear(follow(line, [fixOn(line, 2900, motion)], later).alongRouteM, 2900, 5);
  }
});

test('field case: a fix that drifts 15 m towards the next hairpin leg stays on its own', () => {
  const line = lineThrough([0], [1187.5], [1187.5, 25], [0, 25]);
  for (const motion of [{}, NO_MOTION]) {
    const before = follow(line, drive(line, 895, 985, motion));
    assertNear(follow(line, [fixAt(at(1000, 15), motion)], before).alongRouteM, 1000, 1);
  }
  assertNear(trackProgress(line, null, fixAt(at(1000, 15))).alongRouteM, 1000, 1);
});

test('field case: the fix after one dated a year ahead still moves the car', () => {
  const wild = trackProgress(
    OUT_AND_BACK,
    follow(OUT_AND_BACK, drive(OUT_AND_BACK, 900, 990)),
    fixOn(OUT_AND_BACK, 1005, { ts: YEAR_MS }),
  );
  assertNear(trackProgress(OUT_AND_BACK, wild, fixOn(OUT_AND_BACK, 1020, { ts: 9000 })).alongRouteM, 1020, 1);
});

test('field case: progress runs on across longitude 180°', () => {
  const line = prepareLine([
    { lat: -16.8, lon: 179.99 },
    { lat: -16.8, lon: -179.99 },
  ]);
  assertNear(line.lengthM, 2129, 2);
  assertNear(follow(line, drive(line, 900, 1500)).alongRouteM, 1500, 1);
});

test('a car behind the start is negative, also on a round trip, until it is 300 m away', () => {
  const roundTrip = lineThrough([0], [2000], [2000, 900], [-900, 900], [-900], [0]);
  for (const line of [STRAIGHT, roundTrip]) {
    assertNear(follow(line, [fixAt(at(-120))]).alongRouteM, -120, 1);
    assertNear(
      follow(
        line,
        steps(1, 600, 1, () => fixAt(at(-120), PARKED)),
      ).alongRouteM,
      -120,
      1,
    );
    assertNear(
      follow(
        line,
        steps(-240, 90, 15, (eastM) => fixAt(at(eastM))),
      ).alongRouteM,
      90,
      2,
    );
  }
  assert.equal(follow(STRAIGHT, [fixAt(at(-310))]).offRoute, true);
  assertNear(follow(roundTrip, drive(roundTrip, 0, 7590)).alongRouteM, 7590, 2);
});

test('more than 300 m away is off route, and the badge does not flicker at the edge', () => {
  let progress = null;
  const badges = [290, 305, 295, 305, 270].map((northM) => {
    progress = follow(STRAIGHT, [fixAt(at(1000, northM))], progress);
    return progress.offRoute;
  });
  assert.deepEqual(badges, [false, true, true, true, false]);
});

test('a car is off the line after several fixes beyond 50 m, and crossing the line does not put it back', () => {
  const beside = steps(1000, 1030, 15, (eastM) => fixAt(at(eastM, 70)));
  assert.equal(follow(STRAIGHT, beside.slice(0, 2)).offLine, false);
  const off = follow(STRAIGHT, beside);
  assert.equal(off.offLine, true);
  assert.equal(
    follow(
      STRAIGHT,
      steps(-60, 15, 15, (m) => fixAt(at(1040, -m), { headingDeg: 180 })),
      off,
    ).offLine,
    true,
  );
  assert.equal(follow(STRAIGHT, [fixAt(at(1060, 10))], off).offLine, false);
});

test('a detour that passes near a later part of the line does not leap to it', () => {
  const line = lineThrough([0], [5000], [5000, 550], [0, 550]);
  const away = steps(0, 400, 15, (northM) => fixAt(at(1000, northM), { headingDeg: 0 }));
  assertNear(follow(line, away, follow(line, drive(line, 850, 1000))).alongRouteM, 1000, 30);
});

test('a car that turns round early is on the return leg soon, but not while it only manoeuvres', () => {
  const outward = follow(OUT_AND_BACK, drive(OUT_AND_BACK, 2700, 3000));
  assertNear(follow(OUT_AND_BACK, drive(OUT_AND_BACK, 17_015, 17_060), outward).alongRouteM, 2940, 15);
  assertNear(follow(OUT_AND_BACK, drive(OUT_AND_BACK, 17_015, 17_300), outward).alongRouteM, 17_300, 5);
});

test('a wild first fix on a stack of hairpins is got over within seconds', () => {
  const corners = Array.from({ length: 40 }, (_, i) => [
    i % 4 === 1 || i % 4 === 2 ? 350 : 0,
    22 * Math.floor(i / 2),
  ]);
  const line = lineThrough(...corners);
  const wild = follow(line, [fixAt(at(100, 260), NO_MOTION)]);
  assertNear(follow(line, drive(line, 30, 300), wild).alongRouteM, 300, 5);
});

test('ten hours parked under GPS drift do not move a car to another pass', () => {
  const line = lineThrough([0], [3000], [1000], [1000, 2000], [2000, 2000], [2000, 150], [2100, 2000]);
  const random = seededRandom(1);
  for (const motion of [PARKED, NO_MOTION]) {
    let progress = follow(line, drive(line, 1700, 2000, motion));
    for (let second = 0, east = 0, north = 0; second < 36_000; second++) {
      [east, north] = [east, north].map((errorM) => 0.94 * errorM + 2.4 * random.normal());
      const fix = fixAt(at(2000 + east, north), { ...motion, ts: progress.ts + 1000, accuracyM: 14 });
      progress = trackProgress(line, progress, fix);
      assertNear(progress.alongRouteM, 2000, 40);
    }
  }
});

test('a car that drives a one-pass line backwards is going the wrong way', () => {
  const progress = follow(
    STRAIGHT,
    steps(0, 150, 15, (m) => fixAt(at(3000 - m), { headingDeg: 270 })),
  );
  assert.equal(progress.wrongWay, true);
  assertNear(progress.alongRouteM, 2850, 2);
});

test('on laps, a late joiner takes the lap that the convoy is on', () => {
  const lap = [[1000], [1000, 1000], [0, 1000], [0]];
  const line = lineThrough([0], ...lap, ...lap, ...lap);
  const alone = follow(line, drive(line, 4500, 4560));
  assertNear(alone.alongRouteM, 560, 2);
  assertNear(follow(line, drive(line, 4575, 5500), leanTowards(alone, [4900, 5200])).alongRouteM, 5490, 5);
});

test('whatever the fixes, progress is a number on the line or just behind it', () => {
  const spot = fc.tuple(fc.integer({ min: -500, max: 1500 }), fc.integer({ min: -500, max: 1500 }));
  const motion = fc.record({
    ts: fc.oneof(fc.nat(20_000), fc.nat()),
    speedKmh: fc.option(fc.integer({ min: -1, max: 250 })),
    headingDeg: fc.option(fc.integer({ min: -1, max: 360 })),
    accuracyM: fc.nat(50),
  });
  const check = (corners, fixes) => {
    const line = lineThrough(...corners);
    let progress = null;
    for (const [where, how] of fixes) {
      progress = trackProgress(line, progress, fixAt(at(...where), how));
      assert.ok(progress.alongRouteM >= -300 && progress.alongRouteM <= line.lengthM && progress.offM >= 0);
      assert.ok(progress.guesses.every(({ cost, varianceM2 }) => Number.isFinite(cost + varianceM2)));
    }
  };
  fc.assert(fc.property(fc.array(spot, { minLength: 1 }), fc.array(fc.tuple(spot, motion)), check), {
    seed: 5,
    numRuns: 400,
  });
});

test('a parked car whose earlier fixes were kilometres out is put on the hairpin leg where it stands', () => {
  const line = lineThrough([0], [4000], [4000, 200], [1000, 200]);
  const wrong = follow(line, [fixOn(line, 500, PARKED)]);
  assertNear(follow(line, [fixOn(line, 6200, PARKED)], wrong).alongRouteM, 6200, 1);
});
