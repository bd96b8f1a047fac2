import { retryDelayMs } from '../api/backoff.js';

/** Of silence: a long route may take longer than this to arrive. */
const TIMEOUT_MS = 8000;
const BETWEEN_ROUTES_MS = 4000;
/** A lost driver cannot wait the minutes that an upload can. */
const LONGEST_WAIT_MS = 30_000;
const HEADING_FROM_KMH = 5;

function bodyOf({ from, vias, stops, avoid }) {
  const facing = from.headingDeg !== null &&
    from.speedKmh >= HEADING_FROM_KMH && { headingDeg: from.headingDeg };
  const onward = [...vias, ...stops].map(({ lat, lon, via, onRoad }) => ({
    lat,
    lon,
    ...(via && { via }),
    ...(onRoad && { onRoad }),
  }));
  return {
    points: [{ lat: from.lat, lon: from.lon, ...facing }, ...onward],
    ...(avoid?.length > 0 && { avoid }),
    ...(onward.length > 1 && { skipUnroutable: true }),
  };
}

const targetOf = (request) =>
  request && JSON.stringify(request.stops.map(({ id, lat, lon }) => [id, lat, lon]));

/** Asks the server for a car's own route: one call at a time, backing off. Fixes drive it, not timers. */
export function createRouteAsker({ device, api }, onRoute) {
  const { clock } = device;
  let call = null;
  let target = null;
  let failures = 0;
  let nextAt = -Infinity;

  function cancel() {
    call?.controller.abort();
    call = null;
  }

  function backOff(retryAfterMs = 0) {
    nextAt = clock.monotonic() + Math.max(retryAfterMs, Math.min(LONGEST_WAIT_MS, retryDelayMs(++failures)));
  }

  async function ask(request) {
    const mine = { controller: new AbortController(), heardAt: clock.monotonic() };
    call = mine;
    try {
      const onProgress = () => (mine.heardAt = clock.monotonic());
      const options = { timeoutMs: TIMEOUT_MS, isLarge: true, onProgress, signal: mine.controller.signal };
      const route = await api.post('/routes', bodyOf(request), options);
      if (call !== mine) return;
      call = null;
      nextAt = clock.monotonic() + BETWEEN_ROUTES_MS;
      onRoute(route, request);
      failures = 0;
    } catch (failure) {
      if (mine.controller.signal.aborted) return;
      call = null;
      backOff(failure.retryAfterMs ?? 0);
    }
  }

  const unsubscribe = device.network.onChange(() => {
    if (device.network.isOnline()) nextAt = -Infinity;
  });

  return {
    /** Called with what the car needs now, or null. */
    want(request) {
      if (!request) return cancel();
      if (targetOf(request) !== target) {
        cancel();
        [target, failures, nextAt] = [targetOf(request), 0, -Infinity];
      }
      // The call's own timeout is a timer, which a locked Android phone does not run.
      if (call && clock.monotonic() - call.heardAt > TIMEOUT_MS) {
        cancel();
        backOff();
      }
      if (!call && clock.monotonic() >= nextAt) ask(request);
    },
    dispose() {
      cancel();
      unsubscribe();
    },
  };
}
