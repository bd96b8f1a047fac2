import { planTripRoute } from '../maps/trip-route.js';

const NO_POSITION = {
  code: 'no_position',
  message: 'The leader’s phone had no position, so there is no route yet.',
};
const ROUTER_DOWN = {
  code: 'router_unavailable',
  message: 'The server could not work out a route just now.',
};

const CLOSURES_APART_M = 1000;
const MOST_CLOSURES = 25;

const without = (routeProblem) => ({ route: null, routeProblem, closuresM: [] });

/** Where `route` runs over the operator's closures. A long closure is listed about once a kilometre. */
export function closuresOn(roads, route, fromM = 0, most = MOST_CLOSURES) {
  const closure = route && most > 0 && roads.closureAhead(route, fromM);
  return closure ? [closure.atM, ...closuresOn(roads, route, closure.atM + CLOSURES_APART_M, most - 1)] : [];
}

/**
 * Resolves to `{ route, routeProblem, closuresM }` and never fails: a trip runs without a route too. Beside `version`, it
 * takes what planTripRoute takes.
 */
export async function planRoute({ roads, log }, { version, ...wanted }) {
  if (wanted.stops.length === 0) return without(null);
  if (!wanted.from) return without(NO_POSITION);
  try {
    const route = { ...(await planTripRoute(roads, wanted)), version };
    return { route, routeProblem: null, closuresM: closuresOn(roads, route) };
  } catch (err) {
    const { status, code, message, stopId } = err;
    if (status === 422) return without({ code, message, ...(stopId && { stopId }) });
    log.error({ err }, 'Could not plan a route');
    return without(ROUTER_DOWN);
  }
}
