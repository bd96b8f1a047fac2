import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { distanceM, movePoint } from '@convoy/core/geo/distance';
import { pointAlong, prepareLine } from '@convoy/core/route/line';
import fc from 'fast-check';
import { openTestRoads } from '../../../test-support/maps.js';
import { needsShared, sharedPath } from '../../../test-support/needs.js';
import { placesOf } from '../../../test-support/typos.js';
import { outlineOfGpx } from '../../itineraries/outline.js';
import { readGpx } from '../../itineraries/read-gpx.js';
import { roadsOf } from '../support/drawn-roads.js';
import { followedShare, gpxOf, importerOn, pointsEvery, routeOf, trackOf, uTurnsOn } from '../support/gpx.js';
import * as sample from '../support/map-fixtures.js';

const { ALDERFORD, HIGHMERE, MILLBECK, SUMMIT, at, lineOf } = sample;
const skip = needsShared();
const SAME_TURN_M = 200;
const TOURS = Number(process.env.GPX_TOURS ?? 3);

/** As a receiver would record a line: its error wanders, by up to 14 m. */
const recordingOf = (line) =>
  pointsEvery(line, 15).map((point, index) =>
    movePoint(point, index * 7 + 40 * Math.sin(index / 3), 7 + 7 * Math.sin(index / 11)),
  );

/** Imports a file, and checks the line planned from it against the `driven` points. */
async function assertFollowed({ upload, plan, roads }, file, driven, what) {
  const { status, body } = await upload(file);
  assert.equal(status, 200, `${what}: ${body.error?.message}`);
  const route = await plan(body.stops);
  assert.ok(route.line, `${what}: ${route.error?.message}`);
  const [line, drivenLine] = [lineOf(route), prepareLine(driven)];
  const share = await followedShare(driven, line, roads);
  assert.ok(share >= 0.95, `${what}: ${share} is followed`);
  const isInFile = (uTurn) => uTurnsOn(drivenLine).some((own) => distanceM(own, uTurn) < SAME_TURN_M);
  assert.deepEqual(
    uTurnsOn(line).filter((uTurn) => !isInFile(uTurn)),
    [],
    `${what}: U-turns that the file lacks`,
  );
  const ratio = line.lengthM / drivenLine.lengthM;
  assert.ok(ratio < 1.15, `${what}: ${ratio} times as long`);
  return { ratio, summary: `${what}: ${(100 * share).toFixed(1)}% by ${body.stops.length} points` };
}

test('the planned line follows a file over the pass, round laps, out and back, and along a motorway', async (t) => {
  const roads = await openTestRoads();
  const importer = await importerOn(t, roads);
  const lap = [SUMMIT, HIGHMERE, at(5800, 4200), ALDERFORD];
  for (const [what, points] of Object.entries({
    pass: [ALDERFORD, SUMMIT, HIGHMERE],
    laps: [ALDERFORD, ...lap, ...lap],
    outAndBack: [MILLBECK, SUMMIT, MILLBECK],
    motorway: [at(-4000, -2314), sample.EASTWICK, at(-4000, -2286)],
  })) {
    const route = await roads.route(points);
    const line = lineOf(route);
    // A route that was drawn by hand has a point every so often, and one at each place that it is for.
    const marksM = [...pointsEvery(line, 900).map((_, index) => index * 900), ...route.waypointsM];
    const drawn = marksM.sort((a, b) => a - b).map((atM) => pointAlong(line, atM));
    for (const file of [trackOf(recordingOf(line)), routeOf(line.points), routeOf(drawn)]) {
      const { ratio } = await assertFollowed(importer, gpxOf(file), line.points, what);
      sample.assertNear(ratio, 1, 0.02);
    }
  }
});

test('a track that leaves the map’s roads is followed where there are some, and the rest is reported', async (t) => {
  const roads = await openTestRoads();
  const { upload, plan } = await importerOn(t, roads);
  const driven = lineOf(await roads.route([MILLBECK, SUMMIT, HIGHMERE]));
  const walk = pointsEvery(prepareLine([HIGHMERE, at(5545, 16_000)]), 30);
  const { body } = await upload(gpxOf(trackOf([...driven.points, ...walk])));
  assert.ok((await followedShare(driven.points, lineOf(await plan(body.stops)))) > 0.99);
  sample.assertNear(body.strayM, 4500, 500);
});

/** Seeded tours, each through four of a map's streets. */
async function toursOn(map, numRuns) {
  const streets = (await placesOf(map)).filter(({ kind }) => kind === 'street');
  const tour = fc.array(fc.noBias(fc.constantFrom(...streets)), { minLength: 4, maxLength: 4 });
  return fc.sample(tour, { seed: 18, numRuns });
}

// Besides the first few of each map's tours, the hard ones: past a dead end that lies beside an old road, and up
// a short spur and back.
for (const [source, target, hard = []] of [
  ['andorra-2013', 'andorra-2025', [11, 36]],
  ['liechtenstein', 'liechtenstein'],
  ['kings-county', 'kings-county'],
  ['monaco', 'monaco', [6]],
]) {
  test(`tours planned on ${source} are followed on ${target}`, { skip }, async (t) => {
    const planner = await openTestRoads(source);
    const importer = await importerOn(t, await openTestRoads(target));
    const tours = await toursOn(source, Math.max(TOURS, ...hard.map((index) => index + 1)));
    for (const [index, tour] of tours.entries()) {
      if (index >= TOURS && !hard.includes(index)) continue;
      const line = lineOf(await planner.route(tour, { skipUnroutable: true }));
      const file = gpxOf(trackOf(index % 2 ? line.points : recordingOf(line)));
      t.diagnostic((await assertFollowed(importer, file, line.points, `tour ${index}`)).summary);
    }
  });
}

test('a track up a one-way street that runs off the map gets no via point there', { skip }, async (t) => {
  const roads = await openTestRoads('moscow');
  const { upload, plan } = await importerOn(t, roads);
  const { points } = lineOf(await roads.route((await toursOn('moscow', 8))[7], { skipUnroutable: true }));
  const { body } = await upload(gpxOf(trackOf(points)));
  assert.deepEqual(uTurnsOn(lineOf(await plan(body.stops))), []);
  assert.ok(body.strayM > 500, 'the stretch that is left out is reported');
});

/** A map whose one slow road is a recorded drive, with quick straight roads that cut its corners. */
function mapAround(points) {
  const nodes = points.map(({ lat, lon }, index) => ({ id: index + 1, lat, lon }));
  const stride = Math.ceil(nodes.length / 60);
  const ways = [];
  const way = (refs, tags) => ways.push({ id: ways.length + 1, refs: refs.map(({ id }) => id), tags });
  for (let from = 0; from < nodes.length - 1; from += stride) {
    way(nodes.slice(from, from + stride + 1), { highway: 'secondary', maxspeed: '50' });
    const to = from % (6 * stride) === 0 && nodes[from + 9 * stride];
    if (to) way([nodes[from], to], { highway: 'primary', maxspeed: '100' });
  }
  return { nodes, ways };
}

const traceFile = (name) => readFileSync(sharedPath('traces', name));

function envirocarFile() {
  const { features } = JSON.parse(traceFile('envirocar.json'));
  return gpxOf(
    trackOf(
      features.map(
        ({
          geometry: {
            coordinates: [lon, lat],
          },
        }) => ({ lat, lon }),
      ),
    ),
  );
}

for (const names of [
  ['rotterdam-globalsat.gpx', 'rotterdam-p20.gpx', 'rotterdam-s9.gpx'],
  ['munich-bmw.gpx'],
  ['visnjan-etrex.gpx'],
  ['envirocar.json'],
]) {
  test(`real recordings are followed on roads drawn from ${names[0]}`, { skip }, async (t) => {
    const files = names.map((name) => (name.endsWith('.gpx') ? traceFile(name) : envirocarFile()));
    const [driven] = files.map((file) => outlineOfGpx(readGpx(Buffer.from(file))).track);
    const road = driven.filter((point, index) => index === 0 || distanceM(point, driven[index - 1]) > 1);
    const importer = await importerOn(t, await roadsOf(mapAround(road)));
    for (const [index, file] of files.entries()) {
      t.diagnostic((await assertFollowed(importer, file, road, names[index])).summary);
    }
  });
}
