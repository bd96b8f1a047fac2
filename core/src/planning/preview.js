// A preview is the way through an itinerary that is not saved yet. An index is a place in its list of stops.
//
// - `line`: an encoded polyline, or null if there is nothing to drive. `fromM`: where on it the way begins.
// - `stopsM`: for each stop, where the line passes it, or null.
// - `legs: [{to (an index), distanceM, durationS, has}]`, as in a Route.
// - `unrouted`: the indexes of the stops that no road leads to.
// - `problem`: why the way cannot begin where the leader is, as a sentence, or null.
// - `before: {distanceM, durationS}`: what is left of the route that this one would replace, or null.
import { plannedS } from '../route/times.js';

export const START_OFF_MAP = 'No road of this server’s map is near you, so no route can start here.';

export const emptyPreview = (stops) => ({
  line: null,
  fromM: 0,
  stopsM: stops.map(() => null),
  legs: [],
  unrouted: [],
  problem: null,
  before: null,
});

export const totalOf = (legs) => ({
  distanceM: legs.reduce((sum, leg) => sum + leg.distanceM, 0),
  durationS: legs.reduce((sum, leg) => sum + leg.durationS, 0),
});

export const indexesFrom = (first, stops) => [...stops.keys()].slice(first);

/** `route` was planned through `stops` from the one at `first`, perhaps after a point to start from. */
export function previewOfRoute(route, stops, first) {
  const shift = stops.length - route.waypointsM.length;
  return {
    ...emptyPreview(stops),
    line: route.line,
    stopsM: stops.map((_, index) => (index < first ? null : route.waypointsM[index - shift])),
    legs: route.legs.map((leg) => ({ ...leg, to: leg.to + shift })),
    unrouted: route.unrouted.map(({ index }) => index + shift),
  };
}

/** What is left of a trip's route beyond `alongM`. */
export const restOf = ({ distanceM, durationS, times }, alongM) => ({
  distanceM: Math.max(distanceM - Math.max(alongM, 0), 0),
  durationS: Math.max(durationS - plannedS(times, alongM), 0),
});

/** `route` and `routeProblem` are what a running trip would get for `stops`, which have ids. */
export function previewOfPlan({ route, routeProblem }, stops) {
  const indexOf = (stopId) => stops.findIndex(({ id }) => id === stopId);
  const preview = emptyPreview(stops);
  if (routeProblem?.stopId) return { ...preview, unrouted: [indexOf(routeProblem.stopId)] };
  if (routeProblem) {
    return { ...preview, problem: routeProblem.code === 'off_map' ? START_OFF_MAP : routeProblem.message };
  }
  if (!route) return preview;
  return {
    ...preview,
    line: route.line,
    fromM: Math.max(route.distanceM - totalOf(route.legs).distanceM, 0),
    stopsM: stops.map(({ id }) => route.stopsM[id] ?? route.viasM[id] ?? null),
    legs: route.legs.map(({ stopId, ...leg }) => ({ ...leg, to: indexOf(stopId) })),
    unrouted: route.unrouted.map(({ stopId }) => indexOf(stopId)),
  };
}
