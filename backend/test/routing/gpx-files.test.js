import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceM } from '@convoy/core/geo/distance';
import { MAX_GPX_BYTES } from '@convoy/core/schemas/route';
import fc from 'fast-check';
import { outlineOfGpx } from '../../itineraries/outline.js';
import { GpxProblem, readGpx } from '../../itineraries/read-gpx.js';
import { gpxOf, gpxPoint, importerOn, routeOf, trackOf, waypointsOf } from '../support/gpx.js';
import { at } from '../support/map-fixtures.js';
import { OFF_MAP, straightRoads } from '../support/straight-roads.js';

const named = (name, east, north = 0) => ({ name, ...at(east, north) });
const eastwards = (fromM, toM, north = 0) =>
  Array.from({ length: (toM - fromM) / 50 + 1 }, (_, index) => at(fromM + index * 50, north));
const CORNER = [
  ...eastwards(0, 3000),
  ...Array.from({ length: 60 }, (_, index) => at(3000, 50 + index * 50)),
];
const labelsOf = ({ stops }) => stops.map(({ label, via }) => (via ? '·' : label));

test('a track becomes its two ends and the via points that it needs, with the waypoints on it as stops', async (t) => {
  const { upload } = await importerOn(t);
  const waypoints = [named('Café &amp; Bar', 1500, 40), named('Far off', 0, 9000), named('Home', 20)];
  const name =
    '<metadata><name>\n Sunday <![CDATA[<run>]]></name><author><name>Club</name></author></metadata>';
  const { status, body } = await upload(gpxOf(name + waypointsOf(waypoints) + trackOf(CORNER)));
  assert.deepEqual([status, body.name, body.strayM], [200, 'Sunday <run>', 0]);
  assert.deepEqual(
    labelsOf(body).filter((label) => label !== '·'),
    ['Home', 'Café & Bar', 'Straight Road'],
  );
  assert.ok(body.stops.length < 10);
  assert.ok(distanceM(body.stops[0], CORNER[0]) < 1 && distanceM(body.stops.at(-1), CORNER.at(-1)) < 1);
});

test('a route keeps its named points as stops, and waypoints alone are all stops', async (t) => {
  const { upload } = await importerOn(t);
  const points = [named('A', 0), at(2000, 2000), named('B', 4000), named('C', 0, -4000), named('A', 0)];
  assert.deepEqual(labelsOf((await upload(gpxOf(routeOf(points)))).body), ['A', '·', 'B', 'C', 'A']);
  const { body } = await upload(gpxOf(waypointsOf(points)));
  assert.deepEqual([body.name, labelsOf(body)], ['To A', ['A', 'Straight Road', 'B', 'C', 'A']]);
  assert.deepEqual(labelsOf((await upload(gpxOf(waypointsOf([points[2]])))).body), ['B']);
});

test('more named points than a trip has stops only shape the route', async (t) => {
  const { upload } = await importerOn(t);
  const zigzag = Array.from({ length: 300 }, (_, index) =>
    named(`Turn ${index}`, index * 1000, (index % 2) * 1000),
  );
  for (const write of [routeOf, waypointsOf]) {
    const { body } = await upload(gpxOf(write(zigzag)));
    assert.deepEqual([body.stops.length, body.stops.filter(({ via }) => !via).length], [202, 2]);
    assert.ok(body.strayM > 0);
  }
});

test('a Garmin route gives its road, and says which points are stops', () => {
  const point = (place, kind, onward) => {
    const road = onward.map((next) => gpxPoint('gpxx:rpt', next)).join('');
    const extensions = `<trp:${kind}/><gpxx:RoutePointExtension>${road}</gpxx:RoutePointExtension>`;
    return gpxPoint('rtept', place, `<extensions>${extensions}</extensions>`);
  };
  const points = [
    point(named('Start', 0), 'ViaPoint', eastwards(50, 950)),
    point(named('Shape', 1000), 'ShapingPoint', eastwards(1050, 1950)),
    point(named('Lunch', 2000), 'ViaPoint', eastwards(2050, 2950)),
    point(named('End', 3000), 'ViaPoint', []),
  ];
  const { name, track, stops, isSketch } = outlineOfGpx(
    readGpx(Buffer.from(gpxOf(`<rte><name>Tour</name>${points.join('')}</rte>`))),
  );
  assert.deepEqual([name, track.length, isSketch], ['Tour', 61, false]);
  assert.deepEqual(labelsOf({ stops }), ['Start', 'Lunch', 'End']);
});

test('the same track, saved in other ways, gives the same itinerary', async (t) => {
  const { upload } = await importerOn(t);
  const clean = gpxOf(trackOf(CORNER));
  const expected = await upload(clean);
  for (const [what, file, type] of [
    ['a byte order mark and CRLF', `\ufeff\n${clean.replaceAll('\n', '\r\n')}`],
    ['decimal commas', clean.replace(/(l(?:at|on)="-?\d+)\./g, '$1,')],
    ['single quotes and spaces', clean.replace(/(lat|lon)="(.*?)"/g, "$1 = ' $2 '")],
    ['a prefix', clean.replace(/<(\/?)(gpx|trk)/g, '<$1g:$2')],
    ['capitals', clean.replace(/gpx|trk\w*|lat|lon/g, (word) => word.toUpperCase())],
    ['a bare ampersand', clean.replace('<trk>', '<trk><desc>Hills & dales</desc>')],
    ['several tracks', gpxOf(trackOf(CORNER.slice(0, 30)) + trackOf([]) + trackOf(CORNER.slice(30)))],
    ['a fix at 0, 0', gpxOf(trackOf([{ lat: 0, lon: 0 }, ...CORNER]))],
    ['a leap', gpxOf(trackOf(CORNER.toSpliced(20, 0, at(1000, 5000))))],
    ['another media type', clean, 'application/octet-stream'],
  ]) {
    assert.deepEqual(await upload(file, type), expected, what);
  }
});

test('a file that cannot be used gets a message that names the cause', async (t) => {
  const { upload } = await importerOn(t);
  const clean = gpxOf(trackOf(CORNER));
  for (const [file, status, message] of [
    ['', 400, /is empty/],
    ['lat,lon\n45,-20', 400, /not a GPX file/],
    [Buffer.from(clean, 'utf16le'), 400, /in UTF-8/],
    ['<?xml version="1.0"?><kml></kml>', 400, /a KML file/],
    ['<!DOCTYPE html><html><body>Sign in</body></html>', 400, /a web page/],
    ['PK\x03\x04', 400, /zip archive/],
    [clean.slice(0, 2000), 400, /cut short/],
    [gpxOf('<trk><trkseg/></trk>'), 400, /no route, track or waypoints/],
    [gpxOf('<wpt lat="145.2" lon="1"/>'), 400, /line 3 has the latitude "145.2"/],
    [gpxOf('<wpt lat="45"/>'), 400, /line 3 has no longitude/],
    [gpxOf('<a>'.repeat(100_000)), 400, /damaged at line 3/],
    [gpxOf(trackOf([OFF_MAP, { ...OFF_MAP, lon: 0.001 }])), 422, /outside this server’s map/],
    [clean.padEnd(MAX_GPX_BYTES + 1), 413, /at most 20 MB/],
  ]) {
    const answer = await upload(file);
    assert.equal(answer.status, status, String(message));
    assert.match(answer.body.error.message, message);
  }
  assert.equal((await upload(clean.padEnd(MAX_GPX_BYTES))).status, 200);
});

test('a user has three imports under way at most', async (t) => {
  const roads = straightRoads();
  let release;
  const held = new Promise((resolve) => (release = resolve));
  const { upload } = await importerOn(t, {
    ...roads,
    reverse: (point) => held.then(() => roads.reverse(point)),
  });
  const file = gpxOf(trackOf(CORNER));
  const answers = Array.from({ length: 4 }, () => upload(file));
  assert.equal((await Promise.race(answers)).status, 429);
  release();
  assert.deepEqual((await Promise.all(answers)).map(({ status }) => status).sort(), [200, 200, 200, 429]);
  assert.equal((await upload(file)).status, 200);
});

test('entities that a file declares are not expanded', () => {
  const declared = '<!DOCTYPE gpx [<!ENTITY a "aaaaaaaa"><!ENTITY b "&a;&a;&a;&a;">]>';
  const file = `${declared}<gpx>${waypointsOf([named('&b;', 0)])}</gpx>`;
  assert.equal(readGpx(Buffer.from(file)).waypoints[0].name, '&b;');
});

test('a file that is spoilt anywhere is read or refused, and never crashes the reader', () => {
  const clean = gpxOf(
    waypointsOf([named('A', 0)]) + routeOf([named('B', 0), at(900, 0)]) + trackOf(CORNER.slice(0, 4)),
  );
  const edit = fc.tuple(
    fc.nat(clean.length),
    fc.nat(60),
    fc.constantFrom('', '<', '"', '</trk>', '<name>', '&#0;'),
  );
  fc.assert(
    fc.property(edit, ([from, length, text]) => {
      try {
        const { track } = outlineOfGpx(
          readGpx(Buffer.from(clean.slice(0, from) + text + clean.slice(from + length))),
        );
        assert.ok(track.every(({ lat, lon }) => Number.isFinite(lat + lon)));
      } catch (error) {
        if (!(error instanceof GpxProblem)) throw error;
      }
    }),
    { seed: 18, numRuns: 1000 },
  );
});

test('a lone far point is a spike in a recording, and a turning place where a planner retraces its points', () => {
  const far = at(1000, 900);
  const keepsFar = (before, after) =>
    outlineOfGpx(readGpx(Buffer.from(gpxOf(trackOf([...before, far, ...after]))))).track.some(
      (point) => distanceM(point, far) < 1,
    );
  const out = eastwards(0, 1000);
  const parked = Array(3).fill(out.at(-1));
  assert.equal(keepsFar(out, eastwards(1050, 2000)), false);
  assert.equal(keepsFar([...out, ...parked], [...parked, ...eastwards(1050, 2000)]), false);
  assert.equal(keepsFar(out, out.toReversed()), true);
});
