import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';
import { movePoint } from '@convoy/core/geo/distance';
import { decodePolyline } from '@convoy/core/geo/polyline';
import { nearestOnLine, pointAlong, prepareLine } from '@convoy/core/route/line';
import { T0, steady } from '../../../core/test/support/fixes.js';
import { openTestRoads } from '../../../test-support/maps.js';
import { assertNear } from '../../../test-support/near.js';
import { needsProgram } from '../../../test-support/needs.js';
import { pickDemoDrive } from '../../maps/demo-drive.js';
import { addDriver, bodyOf } from '../support/drivers.js';
import { startTestServer } from '../support/server.js';

const TITLE = 'Über </name><b>"Col"</b> & ]]> back';
const FIGURES = { startedAt: T0, endedAt: T0 + 600_000, distanceKm: 10, movingTimeS: 600, topSpeedKmh: 60 };

// North for 5 km, then east for 5 km.
const POINTS = steady({ seconds: 600, kmh: 60 }).map((fix, s, fixes) =>
  s > 300 ? { ...fix, ...movePoint(fixes[300], 90, ((s - 300) * 60) / 3.6) } : fix,
);

test('a drive as GPX', async (t) => {
  const server = await startTestServer(t, { rateLimits: false });
  const van = await addDriver(server, 'Red van');
  const { id } = bodyOf(await van.call('POST', '/drives', { ...FIGURES, title: TITLE, pieceCount: 2 }));
  const putPiece = (number, points) => van.call('PUT', `/drives/${id}/pieces/${number}`, { points });
  await putPiece(0, POINTS.slice(0, 400));
  const early = await van.call('GET', `/drives/${id}/gpx`);
  await putPiece(1, POINTS.slice(400));
  const { body: file, headers } = await van.call('GET', `/drives/${id}/gpx`);

  await t.test('is a download once the drive is whole, with none of the title’s markup in its name', () => {
    assert.deepEqual([early.status, early.body.error.code], [409, 'incomplete']);
    assert.equal(headers.get('content-type'), 'application/gpx+xml');
    assert.equal(headers.get('content-disposition'), 'attachment; filename="Uber-name-b-Col-b-back.gpx"');
  });

  await t.test(
    'opens in GPSBabel as the same line, with the title as text',
    { skip: needsProgram('gpsbabel') },
    () => {
      const convert = (format) =>
        String(
          execFileSync('gpsbabel', ['-t', '-i', 'gpx', '-f', '-', '-o', format, '-F', '-'], { input: file }),
        );
      const [{ properties, geometry }] = JSON.parse(convert('geojson')).features;
      assert.equal(properties.name, TITLE);
      assert.deepEqual(
        geometry.coordinates.map((pair) => pair.map((degrees) => degrees.toFixed(6))),
        POINTS.map(({ lat, lon }) => [lon.toFixed(6), lat.toFixed(6)]),
      );
      assert.match(convert('unicsv,utc=0'), /2026\/06\/01,09:10:00\s*$/);
    },
  );
});

test('an exported drive imports again as the same line, under the same name', async (t) => {
  const roads = await openTestRoads(null);
  const server = await startTestServer(t, { roads, rateLimits: false });
  t.after(() => roads.close());
  const van = await addDriver(server, 'Red van');
  const lineThrough = async (points) =>
    prepareLine(decodePolyline(bodyOf(await van.call('POST', '/routes', { points })).line));
  const { from, stops } = await pickDemoDrive(roads);
  const driven = await lineThrough([from, ...stops]);
  const points = Array.from({ length: Math.ceil(driven.lengthM / 15) + 1 }, (_, s) => ({
    ts: T0 + s * 1000,
    ...pointAlong(driven, s * 15),
  }));
  const { id } = bodyOf(await van.call('POST', '/drives', { title: TITLE, points }));

  const answer = await fetch(`${server.url}/api/v1/itineraries/import`, {
    method: 'POST',
    headers: { authorization: `Bearer ${van.token}`, 'content-type': 'application/gpx+xml' },
    body: (await van.call('GET', `/drives/${id}/gpx`)).body,
  });
  const itinerary = await answer.json();
  assert.equal(itinerary.name, TITLE);
  const imported = await lineThrough(itinerary.stops);
  assertNear(imported.lengthM, driven.lengthM, driven.lengthM * 0.005);
  for (const point of points) assert.ok(nearestOnLine(imported, point).offM < 10);
});
