import assert from 'node:assert/strict';
import { test } from 'node:test';
import { encodePolyline } from '@convoy/core/geo/polyline';
import { outlineOf } from '@convoy/core/places/outline';
import { nearestOnLine, prepareLine } from '@convoy/core/route/line';
import { MAX_PLACES_AHEAD } from '@convoy/core/schemas/places';
import fc from 'fast-check';
import { createPlaces } from '../../../client/src/places/places.js';
import { roadsWithPlaces } from '../support/extracts.js';
import { assertNear, at } from '../support/map-fixtures.js';
import { startTestServer } from '../support/server.js';

const spot = (east, north) => at(east, north, { lat: 47, lon: 2 });
const station = (name, east, north, amenity = 'fuel') => ({ ...spot(east, north), tags: { amenity, name } });
const city = Array.from({ length: 60 }, (_, index) =>
  station(`City ${index}`, 50_000 + index * 100, 200 + index),
);

const roads = await roadsWithPlaces(
  [spot(0, 0), spot(9000, 0)],
  [
    station('Behind', 1000, 20),
    station('Roadside', 5000, 20),
    { ...spot(5010, 25), tags: { amenity: 'fuel' } },
    station('Village', 8000, -900),
    station('Next valley', 9000, 2500),
    station('Plug', 6000, 40, 'charging_station'),
    station('Too far', 30_000, 20),
    ...city,
    station('Last chance', 90_000, 1000),
  ],
);

/** The phone's side of the real server. `sent` collects the bodies of its calls. */
async function phone(t) {
  const { call, signUp } = await startTestServer(t, { roads });
  const { token } = await signUp();
  const sent = [];
  async function post(path, body) {
    sent.push(JSON.stringify(body));
    const answer = await call('POST', path, { token, body });
    assert.equal(answer.status, 200, JSON.stringify(answer.body));
    return answer.body;
  }
  return {
    ...createPlaces({ api: { post } }),
    sent,
    call: (body) => call('POST', '/places/along', { token, body }),
  };
}

const EAST = prepareLine(Array.from({ length: 101 }, (_, km) => spot(km * 1000, 0)));
const labelsOf = (places) => places.map(({ label }) => label);

test('stations ahead and in range come in order, with how far along and off the route each is', async (t) => {
  const { fuelAhead } = await phone(t);
  const ask = (more) =>
    fuelAhead({ route: { line: EAST, alongM: 2000 }, rangeM: 20_000, fuelType: 'diesel', ...more });
  const places = await ask();
  assert.deepEqual(labelsOf(places), ['Roadside', 'Village']);
  assertNear(places[1].aheadM, 6000, 10);
  assertNear(places[1].offM, 900, 5);
  assert.deepEqual(labelsOf(await ask({ rangeM: 6500 })), ['Roadside']);
  assert.deepEqual(labelsOf(await ask({ fuelType: 'electric' })), ['Plug']);
  assert.deepEqual(await ask({ rangeM: 0 }), []);
});

test('a station that was passed on the way out is ahead again on the way back', async (t) => {
  const { fuelAhead, search } = await phone(t);
  const route = { line: prepareLine([spot(0, 0), spot(7000, 0), spot(0, 0)]), alongM: 6000 };
  const ahead = await fuelAhead({ route, rangeM: 50_000, fuelType: 'petrol' });
  assert.deepEqual(labelsOf(ahead), ['Village', 'Roadside', 'Behind']);
  const [found] = await search('Roadside', spot(6000, 0), { route });
  assertNear(found.aheadM, 3000, 10);
  assertNear(found.distanceM, 1000, 5);
  const [passed] = await search('Roadside', spot(6000, 0), { route: { line: EAST, alongM: 6000 } });
  assert.equal(passed.aheadM, undefined);
});

test('a city’s stations leave room for the last one in range', async (t) => {
  const { fuelAhead } = await phone(t);
  const places = await fuelAhead({
    route: { line: EAST, alongM: 45_000 },
    rangeM: 50_000,
    fuelType: 'petrol',
  });
  assert.deepEqual(
    [places.length, places[0].label, places.at(-1).label],
    [MAX_PLACES_AHEAD, 'City 0', 'Last chance'],
  );
});

test('the request is under 3 kB for 900 km of bends, and distances are those of the road', async (t) => {
  const { fuelAhead, sent } = await phone(t);
  const bends = Array.from({ length: 20_000 }, (_, index) => spot(index * 30, 500 * Math.sin(index / 10)));
  const line = prepareLine(bends);
  const places = await fuelAhead({ route: { line, alongM: 0 }, rangeM: 900_000, fuelType: 'petrol' });
  assert.ok(sent[0].length < 3000, `${sent[0].length} bytes`);
  const last = places.at(-1);
  assert.equal(last.label, 'Last chance');
  assertNear(last.aheadM, nearestOnLine(line, last).alongM, 1000);
});

test('a line that is damaged, off the Earth or too long is refused', async (t) => {
  const { call } = await phone(t);
  const tooLong = [spot(0, 0), { lat: 0, lon: 0 }];
  for (const line of [
    '',
    '~',
    '?',
    encodePolyline([{ lat: 91, lon: 0 }]),
    encodePolyline(tooLong),
    '?'.repeat(30_000),
  ]) {
    assert.equal((await call({ kind: 'fuel', line })).status, 400, line.slice(0, 20));
  }
});

test('no point of a path is further from its outline than the outline says', () => {
  const path = fc.array(fc.tuple(fc.nat(20_000), fc.nat(20_000)), {
    minLength: 2,
    maxLength: 60,
    size: 'max',
  });
  fc.assert(
    fc.property(path, fc.integer({ min: 2, max: 30 }), (offsets, maxPoints) => {
      const points = offsets.map(([east, north]) => spot(east, north));
      const outline = outlineOf(points, maxPoints);
      const line = prepareLine(outline.points);
      assert.ok(outline.points.length <= maxPoints);
      assert.ok(points.every((point) => nearestOnLine(line, point).offM <= outline.errorM + 0.1));
    }),
    { seed: 23 },
  );
});
