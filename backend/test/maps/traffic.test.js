import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { distanceM } from '@convoy/core/geo/distance';
import { nearestOnLine, pointAlong } from '@convoy/core/route/line';
import fc from 'fast-check';
import { openTestRoads } from '../../../test-support/maps.js';
import { needsShared } from '../../../test-support/needs.js';
import { placesOf } from '../../../test-support/typos.js';
import * as sample from '../support/map-fixtures.js';
import { scratchDir } from '../support/process.js';
import { startTestServer } from '../support/server.js';

const { ALDERFORD, HIGHMERE, NORTH_PORTAL, SOUTH_PORTAL, SUMMIT, assertNear, at, lineOf } = sample;
const HEADER = 'from_lat,from_lon,to_lat,to_lon,speed_kmh,direction';

const row = (from, to, ...rest) => [from.lat, from.lon, to.lat, to.lon, ...rest].join();
const csv = (...rows) => [HEADER, ...rows].join('\n');
const passes = (route, point) => nearestOnLine(lineOf(route), point).offM < 10;
const TUNNEL_CLOSED = csv(row(SOUTH_PORTAL, NORTH_PORTAL, 'closed'));

/** Roads with a traffic file. `save` and `remove` give what the server logs about the change. */
async function withTraffic(t, content, map = null) {
  const trafficFile = path.join(scratchDir(), 'traffic.csv');
  if (content) await writeFile(trafficFile, content);
  const logged = new EventEmitter();
  const lines = [];
  const write = (line) => logged.emit('line', (lines[lines.length] = line));
  const open = () => openTestRoads(map, { trafficFile, log: { info: write, warn: write } });
  const roads = await open();
  // The watcher alone does not keep the process alive.
  const keepAlive = setInterval(() => {}, 1000);
  t.after(() => roads.close().then(() => clearInterval(keepAlive)));
  const afterChange = async (change) => (await Promise.all([once(logged, 'line'), change()]))[0][0];
  return {
    roads,
    lines,
    /** The roads of a server that starts now, on the same files. */
    async restarted() {
      const again = await open();
      t.after(again.close);
      return again;
    },
    remove: () => afterChange(() => rm(trafficFile)),
    save: (text) =>
      afterChange(() =>
        writeFile(`${trafficFile}~`, text).then(() => rename(`${trafficFile}~`, trafficFile)),
      ),
  };
}

test('a closed stretch changes the route with no restart, and so does reopening it', async (t) => {
  const { roads, save } = await withTraffic(t, csv());
  const { call, signUp } = await startTestServer(t, { roads });
  const { token } = await signUp();
  const plan = async (...points) => (await call('POST', '/routes', { token, body: { points } })).body;

  const open = await plan(ALDERFORD, HIGHMERE);
  assert.ok(passes(open, SOUTH_PORTAL) && open.traffic === 'typical');

  await save(TUNNEL_CLOSED);
  const diverted = await plan(ALDERFORD, HIGHMERE);
  sample.assertWellFormed(diverted);
  assert.ok(passes(diverted, SUMMIT) && diverted.traffic === 'live');
  assert.ok(passes(await plan(HIGHMERE, ALDERFORD), SUMMIT));

  await save(`Closures;;\r\n\r\n${TUNNEL_CLOSED.replaceAll(',', ';').replaceAll('.', ',')}\r\n;;;;;\r\n`);
  assert.deepEqual(await plan(ALDERFORD, HIGHMERE), diverted);

  await save(csv());
  assert.deepEqual(await plan(ALDERFORD, HIGHMERE), open);
});

test('a bad row is named, and the last good file stays in force', async (t) => {
  const { roads, save, remove } = await withTraffic(t, TUNNEL_CLOSED);
  const good = row(SUMMIT, at(1950, 8650), 20);
  assert.match(
    await save(csv(good, row(SUMMIT, HIGHMERE, 'slow'))),
    /line 3: speed_kmh is "slow".*last good file/,
  );
  assert.match(
    await save(csv(good, good, row(at(-3000, 3000), SUMMIT, 20))),
    /line 4: an end is more than 100 m/,
  );
  assert.match(await save(csv(row(SUMMIT, SUMMIT, 20))), /line 2: no stretch of road/);
  assert.match(await remove(), /no such file/);
  assert.ok(passes(await roads.route([ALDERFORD, HIGHMERE]), SUMMIT));
});

test('the last good file outlasts a restart, unless the file has been removed', async (t) => {
  const { lines, save, remove, restarted } = await withTraffic(t, TUNNEL_CLOSED);
  const isDiverted = async (roads) => passes(await roads.route([ALDERFORD, HIGHMERE]), SUMMIT);
  await save(csv(row(SUMMIT, HIGHMERE, 'slow')));
  assert.ok(await isDiverted(await restarted()));
  assert.match(lines.at(-1), /line 2: .*last good file/);

  await remove();
  assert.ok(!(await isDiverted(await restarted())));
});

test('a file that appears after the start is taken up', async (t) => {
  const { roads, lines, save } = await withTraffic(t, null);
  assert.match(lines[0], /no such file. Typical speeds apply/);
  assert.match(await save(TUNNEL_CLOSED), /in force/);
  assert.ok(passes(await roads.route([ALDERFORD, HIGHMERE]), SUMMIT));
});

test('a slow stretch adds its delay in its own direction, and steers the route when that is quicker', async (t) => {
  const { roads, save } = await withTraffic(t, csv());
  const durations = async () =>
    (await Promise.all([roads.route([ALDERFORD, HIGHMERE]), roads.route([HIGHMERE, ALDERFORD])])).map(
      ({ durationS }) => durationS,
    );
  const [northS, southS] = await durations();
  const midway = at(6250, 6800);
  const halfKm = distanceM(SOUTH_PORTAL, midway) / 1000;

  await save(csv(row(SOUTH_PORTAL, midway, 20, 'forward')));
  const [slowNorthS, sameSouthS] = await durations();
  assertNear(slowNorthS - northS, halfKm * (3600 / 20 - 3600 / 80), 5);
  assertNear(sameSouthS, southS, 1);

  await save(csv(row(SOUTH_PORTAL, NORTH_PORTAL, 3)));
  assert.ok(passes(await roads.route([ALDERFORD, HIGHMERE]), SUMMIT));
});

test('a short stretch between two junctions is closed in the direction asked', async (t) => {
  const { roads, save } = await withTraffic(t, csv());
  const [south, north] = [at(6100, 5900), at(6200, 6500)];
  const diversions = async () => [
    passes(await roads.route([ALDERFORD, HIGHMERE]), SUMMIT),
    passes(await roads.route([HIGHMERE, ALDERFORD]), SUMMIT),
  ];
  for (const [stretch, expected] of [
    [row(south, north, 'closed', 'forward'), [true, false]],
    [row(north, south, 'closed', 'forward'), [false, true]],
    [row(north, south, 'closed', 'both'), [true, true]],
  ]) {
    await save(csv(stretch));
    assert.deepEqual(await diversions(), expected, stretch);
  }
});

test('a place on a closed road has no route, but is not called off the map', async (t) => {
  const { roads } = await withTraffic(t, TUNNEL_CLOSED);
  await assert.rejects(roads.route([ALDERFORD, at(6250, 6800)]), { code: 'no_route' });
  await assert.rejects(roads.route([ALDERFORD, at(0, 40_000)]), { code: 'off_map' });
});

test('closing one carriageway leaves the other open, and a place cut off has no route', async (t) => {
  const { roads } = await withTraffic(t, csv(row(at(4500, -2614), at(6800, -2764), 'closed')));
  assert.ok((await roads.route([sample.EASTWICK, ALDERFORD])).distanceM < 15_000);
  await assert.rejects(roads.route([ALDERFORD, sample.EASTWICK]), { code: 'no_route' });
});

test('no route in Andorra drives a closed stretch', { skip: needsShared() }, async (t) => {
  const { roads, save } = await withTraffic(t, csv(), 'andorra-2025');
  const typical = await openTestRoads('andorra-2025');
  const towns = (await placesOf('andorra-2025')).filter(({ kind }) => kind === 'town');
  const pairs = fc.uniqueArray(fc.constantFrom(...towns), { minLength: 2, maxLength: 2 });
  for (const ends of fc.sample(pairs, { seed: 19, numRuns: 6 })) {
    const line = lineOf(await typical.route(ends));
    const [from, middle, to] = [-100, 0, 100].map((offsetM) => pointAlong(line, line.lengthM / 2 + offsetM));
    assert.match(await save(csv(row(from, to, 'closed'))), /is in force/);
    const outcome = await roads.route(ends).then(
      (route) => (nearestOnLine(lineOf(route), middle).offM > 1 ? 'diverted' : 'drove through'),
      ({ code }) => code,
    );
    assert.match(outcome, /diverted|no_route/);
  }
});

test('a new closure is announced, and found on a stored line only ahead and in its direction', async (t) => {
  const { roads, save } = await withTraffic(t, csv());
  let changes = 0;
  const stopListening = roads.onClosuresChange(() => (changes += 1));
  const [north, south, overThePass, shortOfIt] = await Promise.all(
    [
      [ALDERFORD, HIGHMERE],
      [HIGHMERE, ALDERFORD],
      [ALDERFORD, SUMMIT, HIGHMERE],
      [ALDERFORD, SOUTH_PORTAL],
    ].map((points) => roads.route(points)),
  );
  await save(csv(row(SOUTH_PORTAL, NORTH_PORTAL, 20)));
  assert.deepEqual([changes, roads.closureAhead(north, 0)], [0, null]);

  await save(csv(row(SOUTH_PORTAL, NORTH_PORTAL, 'closed', 'forward')));
  const closure = roads.closureAhead(north, 2000);
  assertNear(closure.atM, nearestOnLine(lineOf(north), SOUTH_PORTAL).alongM, 25);
  assert.ok(distanceM(closure, SOUTH_PORTAL) < 25);
  assert.equal(roads.closureAhead(north, closure.atM + 3100), null);
  for (const route of [south, overThePass, shortOfIt]) assert.equal(roads.closureAhead(route, 0), null);

  await save(TUNNEL_CLOSED);
  assert.ok(roads.closureAhead(south, 0));
  stopListening();
  await save(csv());
  assert.deepEqual([changes, roads.closureAhead(north, 0)], [2, null]);
});
