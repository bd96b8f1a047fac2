import { distanceM } from '@convoy/core/geo/distance';

import { CAR_IDS, FRAME, MY_ID, rowsAt, windingRoad } from '../support/moving-convoy';
import { phone, resetPhone } from '../support/phone';

// The icon font loads outside the virtual clock.
jest.mock('../../src/components/base/Icon', () => () => null);

const SECONDS = 12;
const FRAMES_PER_S = 60;
const line = windingRoad(20_000);

/** Draws twelve moving cars on the native map, on a virtual clock. */
function drawConvoy({ focus, gapM }) {
  resetPhone();
  jest.useFakeTimers();
  global.requestAnimationFrame = (draw) => setTimeout(draw, 1000 / FRAMES_PER_S);
  global.cancelAnimationFrame = clearTimeout;
  const { act, render } = require('@testing-library/react-native/pure');
  const { createElement, Fragment } = require('react');
  const { createScene } = require('../../src/components/map/scene');
  const CarMarker = require('../../src/components/map/CarMarker').default;

  const scene = createScene();
  scene.direct({ active: true, frame: FRAME, focus, places: [], fallback: [], showView() {} });
  const markers = (rows) =>
    createElement(
      Fragment,
      null,
      rows.map(({ userId, isMe, place, speedKmh }) => {
        const car = { scene, userId, isMe, place, name: userId, detail: String(Math.round(speedKmh)) };
        return createElement(CarMarker, { key: userId, ...car });
      }),
    );
  scene.setCars(rowsAt(line, 0, gapM), line);
  jest.advanceTimersByTime(100);
  const screen = render(markers(rowsAt(line, 0, gapM)));
  CAR_IDS.forEach((id) => scene.setLabelWidth(id, 110));

  const moves = Object.fromEntries(CAR_IDS.map((id) => [id, 0]));
  scene.store.subscribe(({ poses }, before) =>
    CAR_IDS.forEach((id) => (moves[id] += poses[id] !== before.poses[id])),
  );
  phone.markerUpdates = 0;
  for (let frame = 0; frame < SECONDS * FRAMES_PER_S; frame += 1) {
    const rows = rowsAt(line, frame / FRAMES_PER_S, gapM);
    if (frame % (FRAMES_PER_S / 2) === 0) scene.setCars(rows, line);
    if (frame % FRAMES_PER_S === 0) screen.rerender(markers(rows));
    act(() => jest.advanceTimersByTime(1000 / FRAMES_PER_S));
  }
  return { scene, screen, act, moves, updatesPerS: phone.markerUpdates / SECONDS };
}

afterEach(() => jest.useRealTimers());

test.each([
  ['me', 60],
  ['me', 300],
  ['convoy', 60],
  ['convoy', 300],
])('following %s with cars %d m apart takes 120 native marker updates a second at most', (kind, gapM) => {
  const { moves, updatesPerS } = drawConvoy({ focus: { kind }, gapM });
  expect(updatesPerS).toBeLessThanOrEqual(120);
  // Seen from afar, my car moves too few pixels to need every frame.
  expect(moves[MY_ID] / SECONDS).toBeGreaterThan(kind === 'me' ? 28 : 8);
  expect(Math.min(...Object.values(moves))).toBeGreaterThan(0);
});

test('when the cars halt, every marker catches up and the map rests', () => {
  const { scene, act } = drawConvoy({ focus: { kind: 'me' }, gapM: 60 });
  const halted = rowsAt(line, SECONDS + 1, 60).map((row) => ({ ...row, speedKmh: 0 }));
  scene.setCars(halted, line);
  act(() => jest.advanceTimersByTime(20_000));
  for (const row of halted) expect(distanceM(scene.store.getState().poses[row.userId], row)).toBeLessThan(1);
  expect(jest.getTimerCount()).toBe(0);
});
