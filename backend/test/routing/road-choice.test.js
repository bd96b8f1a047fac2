import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { distanceM } from '@convoy/core/geo/distance';
import { nearestOnLine, pointAlong } from '@convoy/core/route/line';
import { openTestRoads } from '../../../test-support/maps.js';
import { needsShared } from '../../../test-support/needs.js';
import { knownZoneAt } from '../../maps/routing/time-zones.js';
import { shifted } from '../../maps/sample/sketch.js';
import { planTripRoute } from '../../maps/trip-route.js';
import { drawnAt, drawnRoads } from '../support/drawn-roads.js';
import { assertNear, assertWellFormed, lineOf, repeatedM } from '../support/map-fixtures.js';
import { SAMPLE } from '../../maps/sample/region.js';
import { pointFrom } from '../../maps/sample/sketch.js';
import { startTestServer } from '../support/server.js';

const skip = needsShared();
const ROAD = { highway: 'secondary', name: 'Valley Road', maxspeed: '80' };
const MOTORWAY = { highway: 'motorway', ref: 'A9', oneway: 'yes' };
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const monthFromNow = (months) => MONTHS[(new Date().getMonth() + months + 12) % 12];

// Each is a 6 km shortcut beside a longer road.
const SHORTCUTS = {
  winterPass: { ...ROAD, 'motor_vehicle:conditional': 'no @ (Nov-Apr)' },
  byDates: { ...ROAD, 'access:conditional': 'no @ (Oct 15-May 20)' },
  byNight: { ...ROAD, 'motorcar:conditional': 'no @ (22:00-06:00)' },
  closedNow: { ...ROAD, 'motor_vehicle:conditional': `no @ (${monthFromNow(-1)}-${monthFromNow(1)})` },
  closedLater: { ...ROAD, 'motor_vehicle:conditional': `no @ (${monthFromNow(3)}-${monthFromNow(5)})` },
  carTrain: { route: 'shuttle_train', railway: 'rail', motorcar: 'yes', duration: '00:05', name: 'Autozug' },
  ferries: { route: 'ferry', motorcar: 'yes', duration: '00:15', name: 'Lake Ferry' },
  tolls: { ...ROAD, toll: 'yes' },
  motorways: MOTORWAY,
  unpaved: { ...ROAD, surface: 'gravel' },
};
const ROUND_M = { carTrain: 41_000, ferries: 41_000, unpaved: 41_000 };
const SCENES = [...Object.keys(SHORTCUTS), 'island', 'beside', 'valley'];
const eastOf = (scene) => SCENES.indexOf(scene) * 20_000;
const at = (scene, east, north = 0, more = {}) => drawnAt(eastOf(scene) + east, north, more);

/** Draws in a scene's own metres, with the corners given as one flat list. */
const penFor = (map, scene) => (tags, metres) =>
  map.way(
    metres.flatMap((east, i) => (i % 2 ? [] : [shifted([east, metres[i + 1]], eastOf(scene), 0)])),
    tags,
  );

/** Valhalla passes over a road that leads to fewer than 50 junctions. */
function drawVillage(way, east, north = 0) {
  const street = { highway: 'residential' };
  const offsets = Array.from({ length: 8 }, (_, index) => index * 60);
  for (const offset of offsets) {
    way(
      street,
      offsets.flatMap((other) => [east + other, north - offset]),
    );
    way(
      street,
      offsets.flatMap((other) => [east + offset, north - other]),
    );
  }
}

function drawEnds(way) {
  drawVillage(way, -1420);
  drawVillage(way, 7000);
  way(ROAD, [-1000, 0, 0, 0]);
  way(ROAD, [6000, 0, 7000, 0]);
}

const roads = await drawnRoads((map) => {
  for (const [scene, tags] of Object.entries(SHORTCUTS)) {
    const way = penFor(map, scene);
    const outM = ((ROUND_M[scene] ?? 16_000) - 6000) / 2;
    drawEnds(way);
    way(tags, [0, 0, 6000, 0]);
    way(ROAD, [0, 0, 0, outM, 6000, outM, 6000, 0]);
  }

  const island = penFor(map, 'island');
  drawEnds(island);
  island(SHORTCUTS.ferries, [0, 0, 6000, 0]);
  island(SHORTCUTS.tolls, [7000, 0, 7000, 2000]);
  island(ROAD, [7420, 0, 9000, 0, 9000, 2000, 7000, 2000]);
  island(ROAD, [7000, 2000, 7000, 3000]);
  drawVillage(island, 3000, 8000);

  // A street runs 70 m north of a tunnel, a viaduct and a motorway in turn.
  const beside = penFor(map, 'beside');
  drawEnds(beside);
  beside({ ...ROAD, tunnel: 'yes' }, [0, 0, 2000, 0]);
  beside({ ...ROAD, bridge: 'yes' }, [2000, 0, 3000, 0]);
  beside(MOTORWAY, [3000, 0, 6000, 0]);
  beside({ highway: 'residential', name: 'Inn Street' }, [0, 0, 0, 70, 6000, 70, 6000, 0]);

  // A long dead end, with a tunnel, a one-way exit and a farm track on the way up.
  const valley = penFor(map, 'valley');
  drawVillage(valley, -420);
  valley(ROAD, [0, 0, 550, 0, 700, 0]);
  valley({ ...ROAD, tunnel: 'yes' }, [700, 0, 800, 0, 900, 0]);
  valley(ROAD, [900, 0, 1400, 0, 6000, 0]);
  for (const east of [550, 800, 1400]) valley({ highway: 'service' }, [east, 0, east, 80]);
});
after(roads.close);

async function route(points, options) {
  const planned = await roads.route(points, options);
  assertWellFormed(planned);
  return planned;
}

const across = (scene, options) => route([at(scene, -900), at(scene, 6900)], options);
const takesShortcut = async (scene, options) => (await across(scene, options)).distanceM < 8000;
const endOf = (planned) => lineOf(planned).points.at(-1);
const uTurnsOf = ({ steps }) => steps.filter(({ turn }) => turn === 'uturn').map(({ atM }) => atM);

test('field case: a pass that closes for the winter is driven in July, and the valley in January', async () => {
  for (const [scene, closed, open] of [
    ['winterPass', '2027-01-15T12:00', '2027-07-15T12:00'],
    ['winterPass', '2027-04-30T12:00', '2027-05-01T12:00'],
    ['byDates', '2027-10-15T12:00', '2027-10-14T12:00'],
    ['byNight', '2027-07-15T23:00', '2027-07-15T21:00'],
  ]) {
    assert.equal(await takesShortcut(scene, { departure: closed }), false, `${scene} at ${closed}`);
    assert.equal(await takesShortcut(scene, { departure: open }), true, `${scene} at ${open}`);
  }
});

test('a map gets a time zone that the builder knows, with its own country’s hours', () => {
  for (const [lat, lon, zone] of [
    [47.14, 9.52, 'Europe/Paris'],
    [45.07, -64.5, 'America/Halifax'],
    [35.7, 139.7, 'Etc/GMT-9'],
    [27.7, 85.3, 'Asia/Kathmandu'],
  ]) {
    assert.equal(knownZoneAt({ lat, lon }), zone);
  }
});

test('closures count by today’s date', async () => {
  assert.equal(await takesShortcut('closedNow'), false);
  assert.equal(await takesShortcut('closedLater'), true);
  assert.equal(await takesShortcut('closedNow', { ignoreClosures: true }), true);
});

test('field case: a 5-minute car train beats 41 km round, unless ferries are avoided', async () => {
  for (const [scene, instruction] of [
    ['carTrain', 'Take the car train: Autozug'],
    ['ferries', 'Take the ferry: Lake Ferry'],
  ]) {
    const { ferries, steps, legs } = await across(scene);
    assert.deepEqual([steps[1].instruction, legs[0].has, ferries.length], [instruction, ['ferries'], 1]);
    assertNear(ferries[0].fromM, 900, 30);
    assertNear(ferries[0].toM, 6900, 30);
    const round = await across(scene, { avoid: ['ferries'] });
    assert.deepEqual([round.distanceM > 41_000, round.ferries], [true, []]);
  }
});

test('a leg says which avoidable roads it has, and each can be avoided through the API', async (t) => {
  const server = await startTestServer(t, { roads: { ...roads, close() {} } });
  const { token } = await server.signUp();
  const kinds = ['tolls', 'motorways', 'ferries', 'unpaved'];
  const ask = (kind, avoid) =>
    server.call('POST', '/routes', { token, body: { points: [at(kind, -900), at(kind, 6900)], avoid } });
  for (const kind of kinds) {
    const others = kinds.filter((other) => other !== kind);
    assert.deepEqual((await ask(kind, others)).body.legs[0].has, [kind]);
    assert.deepEqual((await ask(kind, [kind])).body.legs[0].has, []);
  }
  const { status, body } = await ask('tolls', ['hills']);
  assert.equal(status, 400);
  assert.match(body.error.message, /tolls, motorways, ferries, unpaved/);
});

test('an avoided road is used where there is no other way, and the other kinds are still avoided', async () => {
  const points = [at('island', -900), at('island', 7000, 2900)];
  assert.deepEqual((await route(points)).legs[0].has, ['tolls', 'ferries']);
  assert.deepEqual((await route(points, { avoid: ['tolls', 'ferries'] })).legs[0].has, ['ferries']);
});

test('a later line keeps the ferry that the followers have yet to take', async () => {
  const stops = [{ id: 'end', ...at('island', 7000, 2900) }];
  const first = await planTripRoute(roads, { from: at('island', -900), stops });
  const leaderM = first.ferries[0].toM + 300;
  const previous = { route: first, rearM: 3200, leaderM };
  const later = await planTripRoute(roads, { from: pointAlong(lineOf(first), leaderM), stops, previous });
  assert.equal(later.ferries[0].fromM, 0);
  assertNear(later.ferries[0].toM, first.ferries[0].toM - 3000, 1);
});

test('a place that no road joins is named, or left out on request', async () => {
  const points = [at('island', -900), at('island', 3200, 7900), at('island', 3000, 4000), at('island', 6900)];
  await assert.rejects(roads.route(points), (error) => {
    assert.deepEqual([error.code, Object.keys(error.fields)], ['no_route', ['points.1']]);
    return true;
  });
  const { unrouted, waypointsM, distanceM: lengthM, legs } = await route(points, { skipUnroutable: true });
  assert.deepEqual(unrouted, [
    { index: 1, code: 'no_route' },
    { index: 2, code: 'off_map' },
  ]);
  assert.deepEqual([waypointsM, legs.map(({ to }) => to)], [[0, null, null, lengthM], [3]]);
});

test('field case: a route ends on the street, not on the nearer tunnel, viaduct or motorway', async () => {
  for (const east of [1000, 2500, 4500]) {
    const inn = at('beside', east, 25);
    const there = await route([at('beside', -900), inn, at('beside', 6900)]);
    assert.ok(
      distanceM(pointAlong(lineOf(there), there.waypointsM[1]), at('beside', east, 70)) < 3,
      `${east}`,
    );
  }
  const fromInn = await route([at('beside', 1000, 25), at('beside', 6900)]);
  assert.equal(fromInn.steps[0].street, 'Inn Street');
});

test('a route does end on a motorway at a point that is on it, and anywhere at a car', async () => {
  for (const [east, north, more] of [
    [4500, 5, {}],
    [4500, 25, { onRoad: true }],
    [1000, 25, { headingDeg: 90 }],
  ]) {
    const planned = await route([at('beside', -900), at('beside', east, north, more)]);
    assert.ok(distanceM(endOf(planned), at('beside', east)) < 3);
  }
});

test('a car going the wrong way turns at the first junction that is safe and not upon it', async () => {
  const planned = await route([at('valley', 500, 0, { headingDeg: 90 }), at('valley', -200)]);
  assert.equal(uTurnsOf(planned).length, 1);
  assertNear(uTurnsOf(planned)[0], 900, 40);
  assert.deepEqual(planned.waypointsM, [0, planned.distanceM]);
});

test('a via point shapes the route, with no leg, arrival or trip up a driveway', async () => {
  const via = at('tolls', 3000, 5040, { via: true });
  const planned = await route([at('tolls', -900), via, at('tolls', 6900)]);
  assert.deepEqual([planned.legs.length, planned.legs[0].has], [1, []]);
  assert.equal(planned.steps.filter(({ turn }) => turn === 'arrive').length, 1);
  assert.ok(distanceM(pointAlong(lineOf(planned), planned.waypointsM[1]), via) < 45);

  const driveway = at('valley', 1405, 60, { via: true });
  assert.equal(repeatedM(await route([at('valley', -200), driveway, at('valley', 3000)])), 0);
});

test('field case: Highway 101’s exit 8 is named by its number', { skip }, async () => {
  const kings = await openTestRoads('kings-county');
  const { steps } = await kings.route([
    { lat: 45.0771, lon: -64.4945 },
    { lat: 45.045, lon: -64.18 },
  ]);
  const exits = steps.filter(({ exitNumber }) => exitNumber);
  assert.match(exits.at(-1).instruction, /^Take exit 8 on the right/);
});

test('a wrong turn 900 m up the CS-260 at Ransol is mended at the first junction', { skip }, async () => {
  const andorra = await openTestRoads('andorra-2025');
  const canillo = { lat: 42.5665, lon: 1.6006 };
  const [soldeu, valleyHead] = [
    { lat: 42.5769, lon: 1.6677 },
    { lat: 42.6117, lon: 1.638 },
  ];
  const up = await andorra.route([canillo, valleyHead]);
  const car = pointAlong(lineOf(up), up.steps.find(({ street }) => street === 'CS-260').atM + 900);
  const back = await andorra.route([car, soldeu]);
  assertWellFormed(back);
  assert.ok(uTurnsOf(back)[0] < 150, `${uTurnsOf(back)}`);
});

test('on a pass with no junction for kilometres, a car is turned round on the road itself', async () => {
  const sample = await openTestRoads();
  const [millbeck, summit] = [
    [1240, 3400],
    [1500, 8500],
  ].map((at) => pointFrom(SAMPLE.origin, at));
  const line = lineOf(await sample.route([millbeck, summit]));
  const { lat, lon } = pointAlong(line, 1800);
  const back = await sample.route([pointAlong(line, 3000), { lat, lon, onRoad: true }]);
  assertWellFormed(back);
  assert.ok(uTurnsOf(back)[0] < 600 && back.distanceM < 2400, `${uTurnsOf(back)} of ${back.distanceM}`);
});

test('a car that is within centimetres of a point of the road’s shape is turned round like any other', async () => {
  const sample = await openTestRoads();
  const car = { lat: 45.00928688473543, lon: -19.946675732132437, headingDeg: 52 };
  const back = await sample.route([car, { lat: 45.00269, lon: -19.97041, onRoad: true }]);
  assert.ok(uTurnsOf(back)[0] < 600, `${uTurnsOf(back)} of ${back.distanceM}`);
});

test(
  'Soldeu to Pas de la Casa goes over the pass, by a via point or by avoiding tolls',
  { skip },
  async () => {
    const andorra = await openTestRoads('andorra-2025');
    const [soldeu, pass, pas] = [
      { lat: 42.5769, lon: 1.6677 },
      { lat: 42.5402, lon: 1.7195 },
      { lat: 42.5425, lon: 1.7335 },
    ];
    assert.deepEqual((await andorra.route([soldeu, pas])).legs[0].has, ['tolls']);
    for (const planned of [
      await andorra.route([soldeu, pas], { avoid: ['tolls'] }),
      await andorra.route([soldeu, { ...pass, via: true }, pas]),
    ]) {
      assert.deepEqual([planned.legs[0].has, uTurnsOf(planned)], [[], []]);
      assert.ok(nearestOnLine(lineOf(planned), pass).offM < 60);
    }
  },
);
