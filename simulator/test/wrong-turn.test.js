import assert from 'node:assert/strict';
import { test } from 'node:test';
import { movePoint } from '@convoy/core/geo/distance';
import { advise, startGuidance, withFix, withOwnRoute, withPlan } from '@convoy/core/guidance/guidance';
import { NO_TRAFFIC } from '@convoy/core/traffic/cars-ahead';
import { openTestRoads } from '../../test-support/maps.js';
import { needsShared } from '../../test-support/needs.js';
import { seededRandom } from '../../test-support/random.js';
import { createDriver } from '../src/driver.js';
import { randomRoute } from './replay/routes.js';

const LONGEST_DRIVE_S = 7200;

/** Sets off for somewhere else, then drives whichever route guidance shows. Gives how often it asked for one. */
async function strayAndObey(roads, planned, random) {
  const route = { ...planned, stopsM: { end: planned.distanceM } };
  const { line } = createDriver(route);
  const elsewhere = await randomRoute(roads, random, { withinM: 9000, minM: 2000 });
  let driver = createDriver(await roads.route([line.points[0], createDriver(elsewhere).fix()]));
  const stops = [{ id: 'end', ...line.points.at(-1) }];
  let state = withPlan(startGuidance(), { route, line, stops, doneStopIds: [] });
  let [asked, obeying] = [0, null];

  for (let ts = 0; ts < LONGEST_DRIVE_S * 1000; ts += 1000) {
    const truth = driver.drive(1);
    const fix = { ...truth, ...movePoint(truth, random.between(0, 360), 3 * random.normal()), ts };
    const advice = advise(
      withFix(state, fix, null).state,
      { traffic: NO_TRAFFIC, units: 'km', mayChat: true },
      ts,
    );
    const { mode, maneuver } = advice.view;
    state = advice.state;
    if (mode === 'arrived') return asked;
    if (mode === 'backToLine') assert.equal(maneuver, null);
    if (advice.request) {
      const own = await roads.route([fix, ...advice.request.stops]);
      state = withOwnRoute(state, own, advice.request);
      [driver, obeying] = [createDriver(own, { speedKmh: fix.speedKmh }), 'ownRoute'];
      asked++;
    } else if (mode === 'onLine' && (obeying === 'ownRoute' || driver.alongM() >= driver.line.lengthM - 1)) {
      [driver, obeying] = [
        createDriver(route, { atM: state.progress.alongRouteM, speedKmh: fix.speedKmh }),
        'onLine',
      ];
    }
  }
  return assert.fail(`Never arrived, after asking for ${asked} routes.`);
}

test(
  'a car that takes a wrong turn in Andorra is guided to its stop, with few reroutes',
  { skip: needsShared() },
  async (t) => {
    const roads = await openTestRoads('andorra-2025');
    t.after(() => roads.close());
    const random = seededRandom(7);
    const asked = [];
    for (let n = 0; n < 20; n++) {
      asked.push(
        await strayAndObey(roads, await randomRoute(roads, random, { withinM: 9000, minM: 2000 }), random),
      );
    }
    t.diagnostic(`reroutes: ${asked}`);
    assert.ok(asked.filter(Boolean).length >= 15 && Math.max(...asked) <= 2, String(asked));
  },
);
