import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceM } from '@convoy/core/geo/distance';
import { startGuidance, withFix, withPlan } from '@convoy/core/guidance/guidance';
import { pointAlong } from '@convoy/core/route/line';
import { openTestRoads } from '../../../test-support/maps.js';
import { needsShared } from '../../../test-support/needs.js';
import { placesOf } from '../../../test-support/typos.js';
import { planRoute } from '../../services/trip-planner.js';
import { lineOf } from '../support/map-fixtures.js';

// Every place takes minutes: set EVERY_PLACE=1 for that.
const SAMPLE_SIZE = process.env.EVERY_PLACE ? Infinity : 120;
const LAST_STRETCH_M = 2000;
const SPEED_M_PER_S = 12;

/** The stop that a car reaches by driving the last of the line and parking at its end. */
function reachedByDriving(route, stops) {
  const line = lineOf(route);
  let state = withPlan(startGuidance(), { route, line, stops, doneStopIds: [] });
  let ts = 0;
  function report(alongM, speedKmh) {
    const fix = { ...pointAlong(line, alongM), speedKmh, accuracyM: 5, ts: (ts += 1000) };
    const seen = withFix(state, fix, null);
    state = seen.state;
    return seen.arrivedAt;
  }
  for (let atM = Math.max(line.lengthM - LAST_STRETCH_M, 0); atM < line.lengthM; atM += SPEED_M_PER_S) {
    report(atM, SPEED_M_PER_S * 3.6);
  }
  return report(line.lengthM, 0);
}

for (const [map, starts, awkward] of [
  [
    'andorra-2025',
    [
      { lat: 42.5769, lon: 1.6677 },
      { lat: 42.4637, lon: 1.4913 },
    ],
    { "Llac d'Engolasters": 'reached', 'Mirador Roc del Quer': 'reached', 'Pic de Comapedrosa': 'flagged' },
  ],
  [
    'liechtenstein',
    [
      { lat: 47.0667, lon: 9.5025 },
      { lat: 47.2107, lon: 9.5223 },
    ],
    {},
  ],
]) {
  test(
    `each named place in ${map} is reached by its route, or flagged`,
    { skip: needsShared() },
    async (t) => {
      const roads = await openTestRoads(map);

      async function outcomeOf({ lat, lon, label }) {
        const stops = [{ id: 'place', lat, lon }];
        const from = starts.find((start) => distanceM(start, stops[0]) > 3000);
        const { route, routeProblem } = await planRoute({ roads }, { from, stops });
        if (routeProblem?.stopId === 'place') return 'flagged';
        assert.ok(reachedByDriving(route, stops), `${label} is neither reached nor flagged`);
        return 'reached';
      }

      const all = await placesOf(map);
      const places = all.filter((_, index) => index % Math.max(Math.ceil(all.length / SAMPLE_SIZE), 1) === 0);
      const counts = { reached: 0, flagged: 0 };
      for (const place of places) counts[await outcomeOf(place)] += 1;
      t.diagnostic(`${counts.reached} reached, ${counts.flagged} flagged`);
      assert.ok(counts.reached > 0.75 * places.length);
      for (const [text, outcome] of Object.entries(awkward)) {
        assert.equal(await outcomeOf((await roads.search({ text }))[0]), outcome, text);
      }
    },
  );
}
