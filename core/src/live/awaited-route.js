// The server sends only a route's head. Until its line has been fetched, the trip keeps the route that it had.
import { lineVersionOf } from '../wire/route.js';
import { step, unchanged, wantsLink } from './state.js';

export const wantsLine = (state) =>
  state.awaitedRoute !== null && wantsLink(state) && ['connecting', 'online'].includes(state.link);

/** The stops that go with `trip.route`. */
export const routedStops = ({ trip, awaitedRoute }) => awaitedRoute?.oldStops ?? trip.stops;

/** Completes a head that has just come from the line that the phone holds, or else awaits that line. */
export function settleRoute(before, state) {
  const { trip, awaitedRoute, phase } = state;
  const head = trip?.route;
  if (!head || head.line) {
    const isStillWanted = phase !== 'over' && awaitedRoute?.head.version === trip?.routeVersion;
    return step(state, { awaitedRoute: isStillWanted ? awaitedRoute : null });
  }
  const held = before.trip?.id === trip.id ? before.trip.route : null;
  if (held && lineVersionOf(held) === lineVersionOf(head))
    return step(state, { trip: { ...trip, route: { ...held, ...head } }, awaitedRoute: null });
  const oldStops = held ? routedStops(before) : [];
  return step(state, { trip: { ...trip, route: held }, awaitedRoute: { head, oldStops } });
}

export function lineFetched(state, { tripId, lineVersion, rest }) {
  const { trip, awaitedRoute } = state;
  if (tripId !== trip?.id || !awaitedRoute || lineVersion !== lineVersionOf(awaitedRoute.head))
    return unchanged(state);
  return step(state, { trip: { ...trip, route: { ...awaitedRoute.head, ...rest } }, awaitedRoute: null });
}
