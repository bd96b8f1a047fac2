import { decodePolyline } from '@convoy/core/geo/polyline';
import { reduceLive } from '@convoy/core/live/reducer';
import { CLOSED, connectionOf } from '@convoy/core/live/state';
import { prepareLine } from '@convoy/core/route/line';
import { createStore } from 'zustand/vanilla';

function lineOf(route, shown) {
  if (!route) return null;
  return route.line === shown.trip?.route?.line ? shown.line : prepareLine(decodePolyline(route.line));
}

/** The reducer's state, and what screens and parts read beside it. */
const viewOf = (state, shown) => ({
  ...state,
  connection: connectionOf(state),
  banner: state.banners[0] ?? null,
  line: lineOf(state.trip?.route, shown),
});

/**
 * Runs the reducer, and is the only writer of the live store: the `store` that it gives out can only be read.
 * `perform(effect)` carries out one effect.
 */
export function createRunner({ clock, perform, onError }) {
  let state = CLOSED;
  const { setState, ...store } = createStore(() => viewOf(state));
  const waiting = [];
  let isStopped = false;

  async function attempt(work) {
    try {
      await work();
    } catch (error) {
      onError(error);
    }
  }

  /** Every effect starts at once and in order, so one that fails or hangs holds up no other. */
  async function handle(event) {
    if (isStopped) return;
    const next = reduceLive(state, event, { wallMs: clock.now(), monotonicMs: clock.monotonic() });
    if (next.state !== state) {
      state = next.state;
      attempt(() => setState(viewOf(state, store.getState()), true));
    }
    await Promise.all(next.effects.map((effect) => attempt(() => perform(effect))));
  }

  /**
   * Handles the event at once, or right after the one whose effects are being started. Resolves when its
   * effects have finished, and never fails.
   */
  const dispatch = (event) =>
    new Promise((resolve) => {
      waiting.push(() => resolve(attempt(() => handle(event))));
      if (waiting.length > 1) return;
      for (; waiting.length > 0; waiting.shift()) waiting[0]();
    });

  return { store, dispatch, stop: () => void (isStopped = true) };
}
