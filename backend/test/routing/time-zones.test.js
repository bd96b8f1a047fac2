import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pointFrom, sketch } from '../../maps/sample/sketch.js';
import { roadsOf } from '../support/drawn-roads.js';

const IN_PORTUGAL = { lat: 38.7, lon: -8.5 };
const TO_SPAIN_M = 200_000;
const ROAD = { highway: 'secondary', maxspeed: '80' };

/** A road that is closed for the 40 minutes around now, by the clocks of `timeZone`. */
function closedNowIn(timeZone) {
  const [from, to] = [-20, 20].map((minutes) =>
    new Date(Date.now() + minutes * 60_000).toLocaleTimeString('en-GB', { timeZone, timeStyle: 'short' }),
  );
  return { ...ROAD, 'motorcar:conditional': `no @ (${from}-${to})` };
}

test('in a map that spans two time zones, each road closes by its own clock', async (t) => {
  const map = sketch(IN_PORTUGAL);
  const shortcuts = [
    { east: 0, timeZone: 'Europe/Lisbon' },
    { east: 10_000, timeZone: 'Europe/Madrid' },
    { east: TO_SPAIN_M, timeZone: 'Europe/Lisbon' },
    { east: TO_SPAIN_M + 10_000, timeZone: 'Europe/Madrid' },
  ];
  for (const [index, { east, timeZone }] of shortcuts.entries()) {
    const way = (tags, ...corners) =>
      map.way(
        corners.map(([x, y]) => [east + x, y]),
        tags,
      );
    way(closedNowIn(timeZone), [0, 0], [6000, 0]);
    way(ROAD, [0, 0], [0, 3000], [6000, 3000], [6000, 0]);
    way(ROAD, [(shortcuts[index - 1]?.east ?? -7000) + 6000 - east, 0], [0, 0]);
    if (index === shortcuts.length - 1) way(ROAD, [6000, 0], [7000, 0]);
  }
  const roads = await roadsOf(map.elements());
  t.after(roads.close);

  async function detoursBetween(from, to) {
    const { distanceM } = await roads.route([from, to].map((east) => pointFrom(IN_PORTUGAL, [east, 0])));
    return Math.floor((distanceM - (to - from)) / 6000 + 0.5);
  }
  const detours = await Promise.all(shortcuts.map(({ east }) => detoursBetween(east - 900, east + 6900)));
  assert.deepEqual(detours, [1, 0, 0, 1]);
  assert.equal(await detoursBetween(9100, TO_SPAIN_M + 6900), 0);
  assert.equal(await detoursBetween(-900, TO_SPAIN_M + 16_900), 2);
});
