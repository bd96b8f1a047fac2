import assert from 'node:assert/strict';
import { test } from 'node:test';
import { movePoint } from '@convoy/core/geo/distance';
import { tileAt } from '@convoy/core/geo/tiles';
import { pointAlong, prepareLine } from '@convoy/core/route/line';
import { createManualClock } from '@convoy/simulator/device/manual-clock';
import fc from 'fast-check';
import { createStore } from 'zustand/vanilla';
import { keepRouteTiles, MAX_KEPT_BYTES } from '../../src/map-cache/route-tiles.js';

const HOME = { lat: 46.1, lon: 7.6 };
const lineFrom = (start, towardsDeg, lengthM) => prepareLine([start, movePoint(start, towardsDeg, lengthM)]);

/** A live trip on `line`, whose tiles weigh `tileBytes` and take `tileMs` each. */
async function driving(line, { tileBytes = 1000, tileMs = 10, kept = new Map() } = {}) {
  const clock = createManualClock();
  const live = { store: createStore(() => ({ phase: 'live', line })) };
  const talk = { store: createStore(() => ({ status: 'idle' })) };
  const fetched = [];
  const cache = {
    sizes: async () => new Map(kept),
    async add(path) {
      fetched.push(path);
      await new Promise((resolve) => clock.setTimeout(resolve, tileMs));
      kept.set(path, tileBytes);
      return tileBytes;
    },
    remove: async (path) => kept.delete(path),
  };
  keepRouteTiles({ clock, live, talk, cache, onError: assert.ifError });
  return { clock, live, talk, kept, fetched };
}

test('every point near the line has its tile at every zoom, also across longitude 180°', async () => {
  const start = fc.record({ lat: fc.integer({ min: -65, max: 65 }), lon: fc.constantFrom(7.6, -70, 179.95) });
  const check = async (from, towardsDeg, alongM, asideDeg) => {
    const line = lineFrom(from, towardsDeg, 10_000);
    const { clock, kept } = await driving(line);
    await clock.advance(5000);
    const near = movePoint(pointAlong(line, alongM), asideDeg, 190);
    for (let z = 0; z <= 14; z += 1) assert.ok(kept.has(`/tiles/${tileAt(near, z)}`));
  };
  await fc.assert(fc.asyncProperty(start, fc.nat(359), fc.nat(10_000), fc.nat(359), check), {
    seed: 14,
    numRuns: 25,
  });
});

test('the tiles stop at the limit, and those nearest the start are the ones kept', async () => {
  const line = lineFrom(HOME, 90, 1_000_000);
  const { clock, kept } = await driving(line, { tileBytes: MAX_KEPT_BYTES / 200 });
  await clock.advance(60_000);
  assert.equal(kept.size, 200);
  const end = pointAlong(line, line.lengthM);
  assert.deepEqual(
    [tileAt(HOME, 14), tileAt(end, 8), tileAt(end, 14)].map((tile) => kept.has(`/tiles/${tile}`)),
    [true, true, false],
  );
});

test('a restart fetches nothing twice, and the end of the trip erases everything', async () => {
  const line = lineFrom(HOME, 90, 20_000);
  const first = await driving(line);
  await first.clock.advance(5000);
  const { clock, live, kept, fetched } = await driving(line, { kept: first.kept });
  await clock.advance(5000);
  assert.ok(kept.size > 20);
  assert.deepEqual(fetched, []);

  live.store.setState({ phase: 'over', line: null });
  await clock.advance(0);
  assert.equal(kept.size, 0);
});

test('a tile that is on its way when the trip ends is erased too', async () => {
  const { clock, live, kept } = await driving(lineFrom(HOME, 90, 20_000), { tileMs: 500 });
  await clock.advance(700);
  live.store.setState({ phase: 'over', line: null });
  await clock.advance(1000);
  assert.equal(kept.size, 0);
});

test('tiles wait while someone talks, and come two a minute on a slow link', async () => {
  const { clock, talk, fetched } = await driving(lineFrom(HOME, 90, 20_000), { tileMs: 2000 });
  await clock.advance(60_000);
  assert.equal(fetched.length, 2);
  talk.store.setState({ status: 'listening' });
  await clock.advance(60_000);
  assert.equal(fetched.length, 2);
});
