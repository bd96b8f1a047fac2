import { planTripRoute } from '../maps/trip-route.js';

const NO_POSITION = {
  code: 'no_position',
  message: 'The leader’s phone had no position, so there is no route yet.',
};
const ROUTER_DOWN = {
  code: 'router_unavailable',
  message: 'The server could not work out a route just now.',
};

const without = (routeProblem) => ({ route: null, routeProblem });

/**
 * Resolves to `{ route, routeProblem }` and never fails: a trip runs without a route too. Beside `version`, it
 * takes what planTripRoute takes.
 */
export async function planRoute({ roads, log }, { version, ...wanted }) {
  if (wanted.stops.length === 0) return without(null);
  if (!wanted.from) return without(NO_POSITION);
  try {
    return {
      route: { ...(await planTripRoute(roads, wanted)), version },
      routeProblem: null,
    };
  } catch (err) {
    const { status, code, message, stopId } = err;
    if (status === 422) return without({ code, message, ...(stopId && { stopId }) });
    log.error({ err }, 'Could not plan a route');
    return without(ROUTER_DOWN);
  }
}
