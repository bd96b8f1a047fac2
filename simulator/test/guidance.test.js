import assert from 'node:assert/strict';
import { test } from 'node:test';
import { movePoint } from '@convoy/core/geo/distance';
import { advise, startGuidance, withFix, withPlan } from '@convoy/core/guidance/guidance';
import { NO_TRAFFIC } from '@convoy/core/traffic/cars-ahead';
import { openTestRoads } from '../../test-support/maps.js';
import { needsShared } from '../../test-support/needs.js';
import { seededRandom } from '../../test-support/random.js';
import { createDriver } from '../src/driver.js';
import { randomRoute } from './replay/routes.js';

const GPS_ERROR_M = 3;

/** Drives a route under guidance, and gives each step that was called with where the car really was. */
function driveGuided(planned, random) {
  const route = { ...planned, stopsM: { end: planned.distanceM } };
  const driver = createDriver(route);
  const stops = [{ id: 'end', label: 'your destination', ...driver.line.points.at(-1), arriveRadiusM: 10 }];
  let state = withPlan(startGuidance(), { route, line: driver.line, stops, doneStopIds: [] });
  const heard = { calls: [], modes: new Set() };
  for (
    let ts = 0, fix = driver.fix();
    driver.alongM() < route.distanceM - 15;
    ts += 1000, fix = driver.drive(1)
  ) {
    const seen = { ...fix, ...movePoint(fix, random.between(0, 360), GPS_ERROR_M * random.normal()), ts };
    const advice = advise(
      withFix(state, seen, null).state,
      { traffic: NO_TRAFFIC, units: 'km', mayChat: true },
      ts,
    );
    state = advice.state;
    heard.modes.add(advice.view.mode);
    if (advice.prompt?.imminent)
      heard.calls.push(...advice.prompt.steps.map((step) => ({ step, atM: driver.alongM() })));
  }
  return heard;
}

test(
  'on 50 random routes in Andorra each maneuver is called once, in order and before the turn',
  { skip: needsShared() },
  async (t) => {
    const roads = await openTestRoads('andorra-2025');
    t.after(() => roads.close());
    const random = seededRandom(50);
    let maneuvers = 0;
    for (let n = 0; n < 50; n++) {
      const route = await randomRoute(roads, random, { withinM: 9000, minM: 2000 });
      const { calls, modes } = driveGuided(route, random);
      assert.deepEqual(
        calls.map(({ step }) => step),
        route.steps.slice(1),
        `route ${n}`,
      );
      for (const { step, atM } of calls)
        assert.ok(atM < step.atM, `route ${n}: "${step.instruction}" came late`);
      modes.delete('arrived');
      assert.deepEqual([...modes], ['onLine'], `route ${n}`);
      maneuvers += calls.length;
    }
    t.diagnostic(`${maneuvers} maneuvers`);
  },
);
