import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { seededRandom } from '../../../test-support/random.js';
import { measureDrive } from '../../src/drives/measure.js';
import { averageSpeedKmh, reasonNotSaved } from '../../src/drives/metrics.js';
import { recordFixes, startRecording } from '../../src/drives/recording.js';
import { figuresOf } from '../../src/drives/track.js';
import { movePoint } from '../../src/geo/distance.js';
import { T0, fixAt, steady } from '../support/fixes.js';

const figures = (fixes) => figuresOf(measureDrive(fixes).metrics);

const near = (actual, expected, within) =>
  assert.ok(Math.abs(actual - expected) <= within, `${actual} is not within ${within} of ${expected}`);

/** Hands the fixes over one at a time, in the order given, a second apart. */
function recordSingly(fixes) {
  let recording = startRecording({}, T0);
  const points = new Set();
  fixes.forEach((fix, s) => {
    const step = recordFixes(recording, [fix], T0 + s * 1000);
    recording = step.recording;
    for (const { point, withdrawnTs } of step.writes)
      point ? points.add(point.ts) : points.delete(withdrawnTs);
  });
  return { ...figuresOf(recording.track.metrics), pointCount: points.size };
}

function drifting({ seed, fromS = 0, atM = 0, ...extra }) {
  const random = seededRandom(seed);
  return Array.from({ length: 1800 }, (_, s) => {
    const fix = fixAt(fromS + s, atM + random.between(-10, 10), extra);
    return { ...fix, ...movePoint(fix, 90, random.between(-10, 10)) };
  });
}

test('parked for 30 minutes, drifting ±10 m: 0 m, 0 s, not saved', () => {
  for (const [seed, speedKmh] of [null, 0, -1, 1.5, 4].entries()) {
    for (const accuracyM of [3, 10, 30]) {
      const { metrics } = measureDrive(drifting({ seed, speedKmh, accuracyM }));
      assert.deepEqual(figuresOf(metrics), { distanceKm: 0, movingTimeS: 0, topSpeedKmh: 0 });
      assert.equal(reasonNotSaved(metrics), 'Drive not saved: too short');
    }
  }
});

test('a half-hour break with drift adds next to nothing to a drive', () => {
  for (const seed of [1, 2, 3]) {
    const { distanceKm, movingTimeS } = figures([
      ...steady({ seconds: 120, kmh: 60 }),
      ...drifting({ seed, fromS: 121, atM: 2000, accuracyM: 10 }),
      ...steady({ seconds: 120, kmh: 60, fromS: 1921, fromM: 2000 }),
    ]);
    near(distanceKm, 4, 0.08);
    near(movingTimeS, 240, 30);
  }
});

test('one stray fix while parked is no drive', () => {
  for (const strayM of [40, 80]) {
    const fixes = steady({ seconds: 60, kmh: 0 }).with(30, fixAt(30, strayM));
    assert.equal(figures(fixes).distanceKm, 0);
  }
});

test('one wild fix in 5 km at 60 km/h, wherever it comes: 5.0 km, top speed 60', () => {
  for (const wild of [
    { lat: 0, lon: 0 },
    { lat: 10, lon: 10 },
  ]) {
    for (const index of [0, 1, 150, 300]) {
      for (const speedKmh of [60, null]) {
        const fixes = steady({ seconds: 300, kmh: 60, speedKmh });
        const { distanceKm, topSpeedKmh } = figures(fixes.with(index, { ...fixes[index], ...wild }));
        near(distanceKm, 5, index > 1 ? 0.02 : 0.07);
        assert.equal(topSpeedKmh, 60);
      }
    }
  }
});

test('top speed has to be held over three points', () => {
  const speeds = [50, 50, 50, 50, 180, 50, 170, 170, 50, 72, 70, 71, 50];
  assert.equal(figures(speeds.map((speedKmh, s) => fixAt(s, s * 15, { speedKmh }))).topSpeedKmh, 70);
});

test('a drive too sparse to hold a speed has its average as its top speed', () => {
  const drive = figures([fixAt(0, 0, { speedKmh: null }), fixAt(60, 1100, { speedKmh: null })]);
  assert.deepEqual(drive, { distanceKm: 1.1, movingTimeS: 60, topSpeedKmh: 66 });
  near(averageSpeedKmh(drive), 66, 0.01);
  near(averageSpeedKmh({ ...drive, topSpeedKmh: 0 }), 66, 0.01);
});

test('a straight 2 km tunnel, 90 s with no fix: 2 km and 90 s are counted', () => {
  const before = steady({ seconds: 45, kmh: 80 });
  const after = steady({ seconds: 45, kmh: 80, fromS: 135, fromM: 3000 });
  assert.deepEqual(figures([...before, ...after]), { distanceKm: 4, movingTimeS: 180, topSpeedKmh: 80 });
});

test('a tunnel in which the receiver repeats its last position counts too', () => {
  const fixes = steady({ seconds: 180, kmh: 80 }).map((fix, s) => (s > 45 && s < 135 ? fixAt(s, 1000) : fix));
  near(figures(fixes).distanceKm, 4, 0.01);
  assert.equal(figures(fixes).topSpeedKmh, 80);
});

test('points 100 m apart that arrive as 1, 3, 2, 3, 4: 4 points, 300 m', () => {
  const fixes = [0, 2, 1, 2, 3].map((n) => fixAt(n * 6, n * 100));
  const batch = measureDrive(fixes);
  assert.deepEqual([batch.points.length, Math.round(batch.metrics.distanceM)], [4, 300]);
  const { pointCount, distanceKm } = recordSingly(fixes);
  assert.deepEqual([pointCount, distanceKm], [4, 0.3]);
});

test('a misdated fix adds no time, and a clock set back loses no more than a few fixes', () => {
  const fixes = steady({ seconds: 300, kmh: 60 });
  const misdated = recordSingly(fixes.with(100, { ...fixes[100], ts: T0 + 900_000 }));
  assert.deepEqual(misdated, { distanceKm: 5, movingTimeS: 300, topSpeedKmh: 60, pointCount: 300 });

  const setBack = recordSingly(fixes.map((fix, s) => (s < 150 ? fix : { ...fix, ts: fix.ts - 3_600_000 })));
  near(setBack.distanceKm, 5, 0.06);
  assert.equal(setBack.pointCount, 299);
});

test('a crawl counts as distance, and as moving time only from 3 km/h', () => {
  const [slow, walking] = [2, 5].map((kmh) => figures(steady({ seconds: 1800, kmh, speedKmh: kmh })));
  near(slow.distanceKm, 1, 0.07);
  assert.equal(slow.movingTimeS, 0);
  assert.deepEqual([walking.distanceKm, walking.movingTimeS], [2.5, 1800]);
});

test('a drive is saved from 100 m or from 60 s of moving', () => {
  const reason = (fixes) => reasonNotSaved(measureDrive(fixes).metrics);
  assert.equal(reason([]), 'Drive not saved: no GPS signal');
  assert.equal(reason(steady({ seconds: 9, kmh: 36 })), 'Drive not saved: too short');
  assert.equal(reason(steady({ seconds: 11, kmh: 36 })), null);
  assert.equal(reason(steady({ seconds: 61, kmh: 4, speedKmh: 4 })), null);
});

test('a fix’s age allows for a phone clock that is off', () => {
  const ages = (clockAheadMs) =>
    recordFixes(startRecording({}, T0), steady({ seconds: 2, kmh: 60 }), T0 + 2000 + clockAheadMs).fixes.map(
      ({ ageMs }) => ageMs,
    );
  assert.deepEqual(ages(300), [2300, 1300, 300]);
  assert.deepEqual(ages(600_000), [2000, 1000, 0]);
  assert.deepEqual(ages(-600_000), [2000, 1000, 0]);
});

test('stop-and-go driving measures true, and its legs add up to its distance', () => {
  const stretch = fc.record({
    seconds: fc.integer({ min: 20, max: 200 }),
    kmh: fc.constantFrom(0, 15, 50, 130),
  });
  fc.assert(
    fc.property(
      fc.array(stretch, { minLength: 1, maxLength: 8 }),
      fc.boolean(),
      (stretches, reportsSpeed) => {
        let [fromS, fromM] = [0, 0];
        const fixes = stretches.flatMap(({ seconds, kmh }) => {
          const part = steady({ seconds, kmh, fromS, fromM, speedKmh: reportsSpeed ? kmh : null });
          [fromS, fromM] = [fromS + seconds, fromM + (seconds * kmh) / 3.6];
          return part;
        });
        const { metrics, legs } = measureDrive(fixes);
        const movingS = stretches.reduce((sum, { seconds, kmh }) => sum + (kmh ? seconds : 0), 0);
        near(metrics.distanceM, fromM, 1);
        near(metrics.movingTimeS, movingS, 5 * stretches.length);
        near(
          legs.reduce((sum, leg) => sum + leg[2], 0),
          fromM,
          1,
        );
      },
    ),
    { seed: 62, numRuns: 60 },
  );
});

/** Fixes a second apart through stretches of `[seconds, kmh]`, each speed reported or left unknown. */
function through(stretches, reportsSpeed = true) {
  let [s, m] = [0, 0];
  const fixes = [fixAt(0, 0, { speedKmh: reportsSpeed ? 0 : null })];
  for (const [seconds, kmh] of stretches) {
    for (let i = 0; i < seconds; i += 1)
      fixes.push(fixAt((s += 1), (m += kmh / 3.6), { speedKmh: reportsSpeed ? kmh : null }));
  }
  return fixes;
}

const queue = (rollM, rollS, standS) =>
  Array.from({ length: 40 }, () => [
    [rollS, (rollM / rollS) * 3.6],
    [standS, 0],
  ]).flat();

test('a queue that rolls 29 m in 9 s and stands 20 s, 40 times: 6 minutes moving, below the top speed', () => {
  for (const reportsSpeed of [true, false]) {
    const { distanceKm, movingTimeS, topSpeedKmh } = figures(through(queue(29, 9, 20), reportsSpeed));
    near(distanceKm, 1.16, 0.035);
    near(movingTimeS, 360, 45);
    assert.ok((distanceKm / movingTimeS) * 3600 <= topSpeedKmh + 0.1);
  }
});

test('a queue keeps its moving time however short the rolls and long the waits', () => {
  for (const [rollM, rollS, standS] of [
    [8, 5, 60],
    [15, 6, 120],
    [60, 12, 30],
  ])
    near(figures(through(queue(rollM, rollS, standS))).movingTimeS, 40 * rollS, 60);
});

test('3 hours with no fix, then fixes 20 km on: only the time that 20 km take is moving', () => {
  for (const speedKmh of [60, null]) {
    const before = steady({ seconds: 300, kmh: 60, speedKmh });
    const after = steady({ seconds: 10, kmh: 60, fromS: 11_100, fromM: 25_000, speedKmh });
    const { distanceKm, movingTimeS } = figures([...before, ...after]);
    near(distanceKm, 25.17, 0.01);
    near(movingTimeS, 25 * 60 + 10, 1);
  }
});

test('a tunnel in which the receiver repeats its position is moving time', () => {
  const fixes = steady({ seconds: 180, kmh: 80 }).map((fix, s) => (s > 45 && s < 135 ? fixAt(s, 1000) : fix));
  near(figures(fixes).movingTimeS, 180, 10);
});

test('five times the fixes pause for 6 s and one lands 150 m behind: 5.0 km', () => {
  for (const [speedKmh, offM, bearing] of [
    [60, 150, 180],
    [null, 150, 180],
    [60, 250, 180],
    [60, 120, 90],
    [60, 150, 0],
  ]) {
    const fixes = steady({ seconds: 300, kmh: 60, speedKmh })
      .map((fix, s) => (s % 60 === 30 ? { ...fix, ...movePoint(fix, bearing, offM) } : fix))
      .filter((_, s) => s % 60 < 25 || s % 60 >= 30);
    near(figures(fixes).distanceKm, 5, 0.02);
    near(recordSingly(fixes).distanceKm, 5, 0.02);
  }
});

test('a 600 km flight in a gap of 2.5 hours is not distance, but 300 km of motorway are', () => {
  const around = (gapKm) => [
    ...steady({ seconds: 300, kmh: 60 }),
    ...steady({ seconds: 300, kmh: 60, fromS: 9300, fromM: 5000 + gapKm * 1000 }),
  ];
  near(figures(around(600)).distanceKm, 10, 0.04);
  near(figures(around(600)).movingTimeS, 600, 3);
  near(figures(around(300)).distanceKm, 310, 0.01);
});

test('the average speed never passes the top speed, nor moving time the elapsed time', () => {
  const stretch = fc.record({
    seconds: fc.integer({ min: 1, max: 90 }),
    kmh: fc.constantFrom(0, 0, 2, 4, 11, 50, 130),
    everyS: fc.constantFrom(1, 1, 5, 15, 200),
    strayM: fc.constantFrom(0, 0, 8, 60, 400),
    reportsSpeed: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(stretch, { minLength: 1, maxLength: 12 }), fc.integer(), (stretches, seed) => {
      const random = seededRandom(seed);
      let [s, m] = [0, 0];
      const fixes = stretches.flatMap(({ seconds, kmh, everyS, strayM, reportsSpeed }) =>
        Array.from({ length: Math.ceil(seconds / everyS) }, () => {
          [s, m] = [s + everyS, m + (everyS * kmh) / 3.6];
          return fixAt(s, m + random.between(-strayM, strayM), { speedKmh: reportsSpeed ? kmh : null });
        }),
      );
      const drive = figures(fixes);
      assert.ok(averageSpeedKmh(drive) <= drive.topSpeedKmh);
      assert.ok(drive.movingTimeS <= (fixes[fixes.length - 1].ts - fixes[0].ts) / 1000);
    }),
    { seed: 19, numRuns: 400 },
  );
});

test('in stop-and-go driving, distance over moving time stays under the top speed by itself', () => {
  const stretch = fc.tuple(fc.integer({ min: 6, max: 60 }), fc.constantFrom(0, 0, 8, 12, 30));
  fc.assert(
    fc.property(fc.array(stretch, { minLength: 4, maxLength: 30 }), (stretches) => {
      const { distanceKm, movingTimeS, topSpeedKmh } = figures(through(stretches));
      assert.ok(distanceKm * 3600 <= (movingTimeS + 1) * topSpeedKmh * 1.02);
    }),
    { seed: 20, numRuns: 200 },
  );
});

test('a receiver whose date is wrong, from the start or for a while, leaves no wrong date in the trace', () => {
  const YEAR_MS = 365 * 86_400_000;
  for (const [fromS, toS, offMs] of [
    [0, 300, -19.6 * YEAR_MS],
    [0, 300, 7_200_000],
    [100, 110, YEAR_MS],
    [100, 300, YEAR_MS],
    [100, 200, -3_600_000],
  ]) {
    let recording = startRecording({}, T0);
    steady({ seconds: 300, kmh: 60 }).forEach((fix, s) => {
      const ts = fix.ts + (s >= fromS && s <= toS ? offMs : 0);
      const step = recordFixes(recording, [{ ...fix, ts }], fix.ts);
      recording = step.recording;
      for (const { point } of step.writes) if (point) near(point.ts, fix.ts, 3000);
    });
    near(recording.track.metrics.distanceM, 5000, 110);
    near(recording.track.metrics.movingTimeS, 300, 10);
  }
});

test('a few misdated points in an upload do not date the drive', () => {
  for (const offMs of [-T0, 365 * 86_400_000]) {
    const fixes = steady({ seconds: 300, kmh: 60 }).map((fix, s) =>
      s === 100 || s === 101 ? { ...fix, ts: fix.ts + offMs } : fix,
    );
    const { points, metrics } = measureDrive(fixes);
    assert.deepEqual([points[0].ts, metrics.last.ts, figuresOf(metrics).distanceKm], [T0, T0 + 300_000, 5]);
  }
});
