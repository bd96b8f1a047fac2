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

/** Resolves to `{ route, routeProblem }` and never fails: a trip runs without a route too. */
export async function planRoute({ roads, log }, { from, stops, previous, version }) {
  if (!from) return without(NO_POSITION);
  try {
    return {
      route: { ...(await planTripRoute(roads, { from, stops, previous })), version },
      routeProblem: null,
    };
  } catch (err) {
    if (err.status === 422) return without({ code: err.code, message: err.message });
    log.error({ err }, 'Could not plan a route');
    return without(ROUTER_DOWN);
  }
}
