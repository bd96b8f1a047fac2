import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceM } from '@convoy/core/geo/distance';
import fc from 'fast-check';
import { openTestRoads } from '../../../test-support/maps.js';
import { needsShared } from '../../../test-support/needs.js';
import { placesOf } from '../../../test-support/typos.js';
import { roadsWithPlaces } from '../support/extracts.js';
import { at } from '../support/map-fixtures.js';
import { startTestServer } from '../support/server.js';

const skip = needsShared();

const spot = (east, north = 30) => at(east, north, { lat: 47, lon: 2 });
const place = (east, tags, north) => ({ ...spot(east, north), tags });
const house = (east, number, street, more) =>
  place(east, { 'addr:housenumber': number, 'addr:street': street, ...more });
const HOME = spot(0);

// More car parks than the index gives for one area, all far from home, with the nearest last in its order.
const carParks = Array.from({ length: 300 }, (_, index) =>
  place(60_000 - index * 160, { amenity: 'parking', name: `P${1000 + index}` }, 6000),
);

const roads = await roadsWithPlaces(
  [spot(0, 0), spot(9000, 0)],
  [
    place(0, {
      place: 'village',
      name: 'Aubrac',
      'name:de': 'Erlenbach',
      int_name: 'Obrak',
      'name:ja': 'オブラック',
    }),
    place(8000, { place: 'village', name: 'Belmont' }),
    place(50, { amenity: 'bank', name: 'Banque de France' }),
    place(60, { amenity: 'school', name: 'Lycée Aubrac France' }),
    house(100, '19', 'Landstrasse', { 'addr:postcode': '18500' }),
    house(8100, '19', 'Landstrasse'),
    house(200, '19', 'Wiesengasse'),
    house(300, '19', 'Aubracer Strasse'),
    house(400, '980', 'Terrys Creek Road'),
    house(500, '12', 'North Saint James Avenue'),
    house(600, '7', 'Mühlenplatz'),
    house(700, '3', 'Professor Curie Allee'),
    house(800, '5', 'Тверская улица'),
    place(1000, { tourism: 'viewpoint', name: '国立青山湖展望台' }),
    place(1100, { tourism: 'museum', name: '東京タワー' }),
    place(1200, { tourism: 'museum', name: 'วัดพระแก้วมรกต' }),
    place(2000, { tourism: 'hotel', name: 'Auberge du Pont' }),
    place(5000, { tourism: 'hotel', name: 'Grand Hotels' }),
    place(7900, { tourism: 'hotel', name: 'Le Relais' }),
    place(3000, { amenity: 'fuel', name: 'Near Pumps' }),
    place(6000, { amenity: 'fuel', name: 'Fuel Me Up' }),
    ...carParks,
  ],
);

const labels = async (text, map = roads, near = HOME) =>
  (await map.search({ text, near })).map(({ label }) => label);

for (const [why, expected, ...texts] of [
  [
    'a whole postal address',
    '980 Terrys Creek Road',
    '980 Terrys Creek Rd, Aubrac, NS B0P 1T0, Canada',
    '980 terrys creek rd aubrac ns b0p 1t0 canada',
    '980, Terrys Creek Road, Aubrac, Cher, Centre-Val de Loire, 18500, France',
    'Apt 4, 980 Terrys Creek Rd',
    '4-980 Terrys Creek Rd, Aubrac',
    '980 Terry’s Creek Rd #4, Aubrac CA 94043-1351',
    'Flat 2, 980 Terrys Creek Road, Aubrac SW1A 1AA',
  ],
  [
    'a shortened street',
    '19 Landstrasse',
    'Landstr. 19 Aubrac',
    'Landstr 19',
    'Land Str. 19',
    'Landstraße Nr. 19, F-18500 Aubrac, Frankreich',
    'Landstrasse 19 18500 Aubrac',
  ],
  ['shortened words', '12 North Saint James Avenue', '12 N St James Ave', '12 N. St. James Av., Aubrac'],
  ['an umlaut spelt out', '7 Mühlenplatz', 'Muehlenplatz 7', 'muehlenpl 7', 'Mühlenpl. 7'],
  ['any word cut short by a full stop', '3 Professor Curie Allee', 'Prof. Curie Allee 3'],
  ['a postcode', '18500', '18500', '18500 Aubrac'],
  [
    'a town with its country or region',
    'Aubrac',
    'Aubrac, France',
    'aubrac france',
    'Aubrac, Cher',
    'Aubrac FR',
    'Aubrac, Франция',
  ],
  ['a name that ends in the country’s', 'Banque de France', 'Banque de France'],
  ['a name in another language', 'Aubrac', 'Erlenbach', 'Obrak', 'オブラック', 'erlenbch'],
  [
    'part of a name in a script without spaces',
    '国立青山湖展望台',
    '青山湖',
    '展望台',
    '国立青山湖展望台',
    '青山湖 Aubrac',
  ],
  ['either kana', '東京タワー', 'タワー', 'たわー'],
  ['part of a Thai name', 'วัดพระแก้วมรกต', 'พระแก้ว'],
  ['Cyrillic, or its Latin letters', '5 Тверская улица', 'ул. Тверская, д. 5', 'Tverskaya 5'],
  [
    'a kind near a town',
    'Le Relais',
    'hotels in Belmont',
    'hotel near Belmont',
    'hotels, Belmont',
    'Belmont hotel',
  ],
]) {
  test(`search understands ${why}`, async () => {
    for (const text of texts) assert.equal((await labels(text))[0], expected, text);
  });
}

test('another street’s house of the same number is never offered', async () => {
  for (const text of [
    'Landstr. 19 Aubrac',
    'Landstrasse 19 Aubrac',
    'Bahnhofstr. 19 Aubrac',
    '19 Bahnhof Strasse',
  ]) {
    const others = (await labels(text)).filter((label) => /^19 (Wiesengasse|Aubracer)/.test(label));
    assert.deepEqual(others, [], text);
  }
});

test('the town decides between two houses of one address, also mistyped, unfinished or first', async () => {
  for (const text of [
    '19 Landstrasse, Belmont',
    '19 Landstrasse, Belmnot',
    '19 Landstrasse, Bel',
    'Belmont, Landstr. 19',
  ]) {
    const [{ label, detail }] = await roads.search({ text, near: HOME });
    assert.deepEqual([label, detail], ['19 Landstrasse', 'Belmont'], text);
  }
});

test('a kind comes nearest first, however it is asked for', async () => {
  for (const text of ['fuel near me', 'nearest petrol station', 'gas stations nearby', 'Tankstelle']) {
    assert.deepEqual((await labels(text)).slice(0, 2), ['Near Pumps', 'Fuel Me Up'], text);
  }
  assert.deepEqual(await labels('hotels'), ['Auberge du Pont', 'Grand Hotels', 'Le Relais']);
  assert.deepEqual((await labels('car parks')).slice(0, 2), ['P1299', 'P1298']);
});

test('the API gives a typed point unmoved, marks one off the map, and explains a short link', async (t) => {
  const { call, signUp } = await startTestServer(t, { roads });
  const { token } = await signUp();
  const search = (text) =>
    call('POST', '/places/search', { token, body: { text, near: { lat: 47, lon: 2 } } });

  const onRoad = {
    label: 'Landstrasse',
    detail: '47.00050, 2.05500',
    kind: 'point',
    lat: 47.0005,
    lon: 2.055,
  };
  const longLink = `https://www.google.com/maps/@47.0005,2.055,15z/data=${'!4m2'.repeat(200)}`;
  for (const text of ['47,0005 2,055', 'geo:47.0005,2.055?z=16', longLink]) {
    assert.deepEqual((await search(text)).body.places, [{ ...onRoad, distanceM: 4171 }]);
  }
  const [far] = (await search('42.5425, 1.7335')).body.places;
  assert.deepEqual([far.lat, far.lon, far.offMap], [42.5425, 1.7335, true]);
  const named = await call('POST', '/places/reverse', { token, body: spot(4000, -1100) });
  assert.equal(named.body.place.offMap, true);

  const { status, body } = await search('https://maps.app.goo.gl/Ab12');
  assert.deepEqual([status, body.error.code], [422, 'short_link']);
  assert.equal((await search(longLink.repeat(3))).status, 400);
});

for (const [map, text, expected, town] of [
  [
    'kings-county',
    '980 Terrys Creek Rd, Port Williams, NS B0P 1T0, Canada',
    '980 Terrys Creek Road',
    'Port Williams',
  ],
  ['kings-county', 'Wolfville Nova Scotia', 'Wolfville', null],
  ['liechtenstein', 'Landstr. 19 Schaan', '19 Landstrasse', 'Schaan'],
  ['andorra-2025', 'Ordino, Andorra', 'Ordino', null],
  ['andorra-2025', 'Андорра-ла-Велья', 'Andorra la Vella', null],
]) {
  test(`"${text}" is found first in ${map}`, { skip }, async () => {
    const real = await openTestRoads(map);
    const [{ label, detail }] = await real.search({ text, near: real.info.center });
    assert.deepEqual([label, detail], [expected, town]);
  });
}

test('"Landstr." finds in Liechtenstein what "Landstrasse" does', { skip }, async () => {
  const real = await openTestRoads('liechtenstein');
  const [short, full] = await Promise.all(
    ['Landstr. 19 Schaan', 'Landstrasse 19 Schaan'].map((text) => labels(text, real, real.info.center)),
  );
  assert.deepEqual(short, full);
  assert.deepEqual(
    short.filter((label) => label.startsWith('19 ')),
    ['19 Landstrasse'],
  );
});

test('from anywhere in Andorra, the nearest hotel or station is first', { skip }, async () => {
  const real = await openTestRoads('andorra-2025');
  const places = await placesOf('andorra-2025');
  for (const near of fc.sample(fc.constantFrom(...places), { seed: 19, numRuns: 25 })) {
    for (const [text, kind] of Object.entries({ hotels: 'hotel', 'fuel near me': 'fuel' })) {
      const distances = places.filter((one) => one.kind === kind).map((one) => distanceM(near, one));
      const [first] = await real.search({ text, near });
      assert.deepEqual([first.kind, first.distanceM], [kind, Math.round(Math.min(...distances))]);
    }
  }
});
