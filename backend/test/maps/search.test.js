import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceM } from '@convoy/core/geo/distance';
import { MAX_PLACES, MAX_SEARCH_LENGTH } from '@convoy/core/schemas/places';
import fc from 'fast-check';
import { openTestRoads } from '../../../test-support/maps.js';
import { needsShared } from '../../../test-support/needs.js';
import { oneTypoQueries, placesOf } from '../../../test-support/typos.js';
import { ALDERFORD, HIGHMERE, SUMMIT, WESTHAVEN, at } from '../support/map-fixtures.js';
import { startTestServer } from '../support/server.js';

const skip = needsShared();
const roads = await openTestRoads();

const labels = async (text, near) => (await roads.search({ text, near })).map(({ label }) => label);

for (const [why, expected, ...texts] of [
  ['as it is typed', 'Highmere', 'hig', 'highm', 'Highmere'],
  ['in any case, with or without accents', 'Café Linden', 'cafe linden', '  CAFÉ  LINDEN ', 'cafe\u0301 lin'],
  ['with one typo', 'Westhaven', 'westhavne', 'wsthaven', 'qesthaven', 'westthaven', 'wesrha'],
  ['with a space missing or misplaced', 'Raven Pass', 'ravenpass', 'ra ven pass', 'ravenp ass', 'ravenxpass'],
  [
    'by address',
    '12 High Street',
    '12 High Street',
    'high street 12',
    '12 high st, Alderford',
    '12 hihg str',
  ],
  ['by street, when the house is not in the map', 'High Street', '9999 High Street', 'high street'],
  ['by kind and town', 'Lakeside Fuel', 'petrol highmere', 'Highmere gas station'],
  ['beside a word that the map lacks', 'Eastwick', 'Eastwick, Atlantis'],
]) {
  test(`a place is found ${why}`, async () => {
    for (const text of texts) assert.equal((await labels(text, ALDERFORD))[0], expected, text);
  });
}

test('places of a kind come nearest first, whatever their names', async () => {
  assert.deepEqual(await labels('fuel', HIGHMERE), ['Lakeside Fuel', 'Alder Fuel', 'Haven Services']);
  assert.deepEqual(await labels('fuel', WESTHAVEN), ['Haven Services', 'Alder Fuel', 'Lakeside Fuel']);
});

test('any text is searched as text', async () => {
  const syntax = fc.constantFrom(
    '"',
    '*',
    ' OR ',
    'NEAR(',
    ')',
    '§0§',
    '-',
    ':',
    '^',
    'constructor',
    "'",
    'mill ',
  );
  const text = fc
    .array(fc.oneof(syntax, fc.string({ unit: 'binary', maxLength: 4 })))
    .map((parts) => parts.join(''));
  await fc.assert(
    fc.asyncProperty(
      text,
      async (typed) => (await labels(typed, { lat: -90, lon: 180 })).length <= MAX_PLACES,
    ),
    { seed: 13, numRuns: 200 },
  );
  assert.deepEqual(await labels('zzzzqq'), []);
});

test('a point is named by the place or street there, a town near it, or its coordinates', async () => {
  const [fuel] = await roads.search({ text: 'Alder Fuel' });
  const names = [fuel, SUMMIT, at(3300, 520), at(-2500, 1500), { lat: 10, lon: -30.12345 }].map(
    roads.reverse,
  );
  assert.deepEqual(
    (await Promise.all(names)).map(({ label }) => label),
    ['Alder Fuel', 'Raven Pass', 'Valley Road', 'Near Alderford', '10.0000, -30.1234'],
  );
});

test('the API searches, names a point without moving it, and limits the text', async (t) => {
  const { call, signUp } = await startTestServer(t, { roads });
  const { token } = await signUp();
  const search = (body) => call('POST', '/places/search', { token, body });

  const [{ lat, lon, distanceM: awayM, ...place }] = (await search({ text: 'old mill', near: ALDERFORD }))
    .body.places;
  assert.deepEqual(place, { label: 'The Old Mill', detail: 'Millbeck', kind: 'restaurant' });
  assert.ok(distanceM({ lat, lon }, at(1228, 3430)) < 1);
  assert.equal(awayM, Math.round(distanceM(ALDERFORD, { lat, lon })));
  assert.deepEqual((await search({ text: ' ' })).body, { places: [] });
  assert.equal((await search({ text: 'a '.repeat(MAX_SEARCH_LENGTH / 2) })).status, 200);
  assert.equal((await search({ text: 'a'.repeat(MAX_SEARCH_LENGTH + 1) })).status, 400);

  const point = at(3300, 520);
  const { body } = await call('POST', '/places/reverse', { token, body: point });
  assert.deepEqual(body.place, { label: 'Valley Road', detail: 'Alderford', kind: 'street', ...point });
});

for (const [map, what, isAsked] of [
  ['andorra-2025', 'places', () => true],
  ['kings-county', 'addresses', ({ kind }) => kind === 'address'],
]) {
  test(`98% of one-typo queries find their ${what} in the top five, in ${map}`, { skip }, async (t) => {
    const real = await openTestRoads(map);
    const places = await placesOf(map);
    const namesakes = new Map();
    for (const { label } of places) namesakes.set(label, (namesakes.get(label) ?? 0) + 1);
    // No query can pick one of a hundred places called "Car park".
    const askable = places.filter((place) => isAsked(place) && namesakes.get(place.label) <= 3);
    const queries = oneTypoQueries(askable, 600);
    let found = 0;
    for (const { place, text } of queries) {
      const topFive = (await real.search({ text, near: real.info.center })).slice(0, 5);
      if (topFive.some((other) => other.label === place.label && distanceM(other, place) < 200)) found++;
    }
    t.diagnostic(`${found} of ${queries.length}`);
    assert.ok(found / queries.length >= 0.98, `only ${found} of ${queries.length}`);
  });
}

test('the nearest of thousands of matches comes first', { skip }, async () => {
  const real = await openTestRoads('kings-county');
  const streets = (await placesOf('kings-county')).filter(
    ({ kind, label }) => kind === 'street' && /^\w+ Road$/.test(label),
  );
  for (const street of fc.sample(fc.constantFrom(...streets), { seed: 17, numRuns: 20 })) {
    const [first] = (await real.search({ text: 'road', near: street })).filter(
      ({ kind }) => kind === 'street',
    );
    assert.ok(distanceM(first, street) < 1, `${first.label} is not ${street.label}`);
  }
});
