import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { readSearchText } from '../../maps/search/map-links.js';

const PASS = { lat: 42.5425, lon: 1.7335 };

function assertPoint(text, { lat, lon }, withinDeg = 1e-6) {
  const { point } = readSearchText(text);
  const isThere = Math.abs(point?.lat - lat) < withinDeg && Math.abs(point?.lon - lon) < withinDeg;
  assert.ok(isThere, `${text} gave ${JSON.stringify(point)}`);
}

const lines = (text) => text.trim().split(/\s*\n\s*/);

test('coordinates are read in every spelling', () => {
  for (const text of lines(`
    42.5425, 1.7335
    42,5425 1,7335
    42°32'33.0"N 1°44'00.6"E
    N 42° 32.550' E 001° 44.010'
    42.5425,1.7335
    42,5425, 1,7335
    42,5425,1,7335
    42,5425; 1,7335
    (42.5425, 1.7335)
    +42.5425 +001.7335
    42.5425° N, 1.7335° E
    n42.5425 e1.7335
    1.7335E 42.5425N
    42° 32′ 33″ N, 1° 44′ 0,6″ E
    42º32’33”N 1º44’0.6''E
    42 32 33 N 1 44 0.6 E
    42:32:33N 1:44:00.6E
    42°32'33" 1°44'0.6"
    42 32.550 1 44.010
    Lat: 42.5425 Lon: 1.7335
    {"lng": 1.7335, "lat": 42.5425}
    GPS: 42.5425 north / 1.7335 east
    ４２.５４２５，１.７３３５`)) {
    assertPoint(text, PASS);
  }
  for (const text of ['−0.5, −64.25', `0°30'S 64°15'W`, `-0°30' -64°15'`, 'lat -0,5 long -64,25']) {
    assertPoint(text, { lat: -0.5, lon: -64.25 });
  }
});

test('any point is read back from degrees, minutes or seconds, with either decimal mark', () => {
  const spell = (degrees, parts, [plus, minus]) => {
    const seconds = Math.round(Math.abs(degrees) * 36_000) / 10;
    const [whole, minutes] = [Math.floor(seconds / 3600), (seconds % 3600) / 60];
    const forms = [
      `${(seconds / 3600).toFixed(6)}°`,
      `${whole}° ${minutes.toFixed(4)}'`,
      `${whole}°${Math.floor(minutes)}'${(seconds % 60).toFixed(1)}"`,
    ];
    return [forms[parts], degrees < 0 ? minus : plus];
  };
  const degrees = (max) => fc.integer({ min: -max * 1e5, max: max * 1e5 }).map((units) => units / 1e5);
  const style = fc.record({
    parts: fc.nat(2),
    letterFirst: fc.boolean(),
    mark: fc.constantFrom('.', ','),
    between: fc.constantFrom(' ', ', ', '; '),
  });
  fc.assert(
    fc.property(degrees(90), degrees(180), style, (lat, lon, { parts, letterFirst, mark, between }) => {
      const angles = [spell(lat, parts, 'NS'), spell(lon, parts, 'EW')];
      const text = angles.map((angle) => (letterFirst ? angle.toReversed() : angle).join(' ')).join(between);
      assertPoint(text.replaceAll('.', mark), { lat, lon }, 2e-5);
    }),
    { seed: 5, numRuns: 300 },
  );
});

test('a link gives the place that it marks, before the middle of its view', () => {
  for (const text of lines(`
    geo:42.5425,1.7335?z=16
    GEO:42.5425,1.7335,2408;u=35
    geo:0,0?q=42.5425,1.7335(Port d'Envalira)
    https://www.google.com/maps/@42.5425,1.7335,15z
    https://www.google.com/maps/place/Pas+de+la+Casa/@42.51,1.70,12z/data=!3m1!4b1!8m2!3d42.5425!4d1.7335!16z
    https://www.google.com/maps/place/42%C2%B032'33.0%22N+1%C2%B044'00.6%22E/@42.51,1.70,12z
    https://www.google.com/maps/search/42.5425,+1.7335?entry=tts
    https://www.google.com/maps/search/?api=1&query=42.5425%2C1.7335
    https://www.google.com/maps/dir/?api=1&origin=42.1,1.1&destination=42.5425,1.7335
    https://www.google.com/maps/dir/42.1,1.1/42.5425,1.7335/@42.3,1.4,10z
    https://www.google.com/maps/dir/A/B/@42.3,1.4,10z/data=!1d1.1!2d42.1!1m5!1d1.7335!2d42.5425
    maps.google.com/?q=loc:42.5425,1.7335
    https://maps.apple.com/?ll=42.5425,1.7335&q=Dropped%20Pin
    https://maps.apple.com/place?coordinate=42.5425%2C1.7335&name=Pin
    https://www.openstreetmap.org/#map=16/42.5425/1.7335&layers=C
    https://www.openstreetmap.org/?mlat=42.5425&mlon=1.7335#map=10/42.3/1.4
    https://www.openstreetmap.org/directions?route=42.1%2C1.1%3B42.5425%2C1.7335#map=10/42.3/1.4
    https://www.waze.com/ul?ll=42.5425%2C1.7335&navigate=yes
    https://www.waze.com/live-map/directions?to=ll.42.5425%2C1.7335
    https://www.bing.com/maps?cp=42.5425%7E1.7335&lvl=14
    https://share.here.com/l/42.5425,1.7335,Pass
    https://yandex.com/maps/?ll=1.7335%2C42.5425&z=14
    https://mapy.com/en/zakladni?x=1.7335&y=42.5425&z=14
    https://osmand.net/map?pin=42.5425,1.7335#9/42.3/1.4
    Meet here at 9: https://maps.google.com/maps?q=42.5425,1.7335 and bring a coat`)) {
    assertPoint(text, PASS);
  }
});

test('a link with a name and no coordinates is searched for by that name', () => {
  for (const text of lines(`
    geo:0,0?q=Pas+de+la+Casa
    https://maps.apple.com/?daddr=Pas%20de%20la%20Casa
    https://www.google.com/maps/place/Pas+de+la+Casa
    https://www.google.com/maps/dir/Soldeu/Pas+de+la+Casa/@42.3,1.4,10z
    https://www.google.com/maps/search/Pas+de+la+Casa/@42.3,1.4,10z`)) {
    assert.deepEqual(readSearchText(text), { words: 'Pas de la Casa' }, text);
  }
});

test('what cannot be read is refused with its cause', () => {
  for (const [code, reason, ...texts] of [
    [
      'short_link',
      /does not contact/,
      'https://maps.app.goo.gl/Ab12',
      'Inn goo.gl/maps/x',
      'https://osm.org/go/xV',
    ],
    [
      'link_without_place',
      /no coordinates/,
      'https://www.openstreetmap.org/node/1',
      'geo:0,0',
      'https://a.test/%',
    ],
    ['bad_coordinates', /latitude first/, '-122.42, 37.77', `42°72'N 1°44'E`, 'geo:95,1'],
    ['bad_coordinates', /E or W/, '42,5425 N 1,7335 O'],
    ['bad_coordinates', /one of N and S/, '42.5 N 1.7 S'],
  ]) {
    for (const text of texts)
      assert.throws(() => readSearchText(text), { status: 422, code, message: reason }, text);
  }
});

test('addresses and names are not taken for coordinates or links', () => {
  for (const words of [
    '19 9494',
    '100 N 200 E',
    '42.5425',
    '42,5425',
    'N 22',
    '1.5 Mile Road',
    'st.anton/arlberg',
    'Sees',
    '',
  ]) {
    assert.deepEqual(readSearchText(words), { words });
  }
});
