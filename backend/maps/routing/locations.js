// Which road each kind of point belongs on. A location is a point in Valhalla's terms.
import { noRoute, offMap } from '../route-errors.js';

/** A point this near a road's centre line is on it, not beside it. */
const ON_THE_ROAD_M = 12;
// A place is reached from a road that a car can stop on, at the place's own level.
const STOPPABLE = { exclude_tunnel: true, exclude_bridge: true, exclude_ramp: true, exclude_ferry: true };

/** How far a car's fix may be from its own carriageway, and nearer to the other. */
const GPS_ERROR_M = 30;

const toLocation = ({ lat, lon, headingDeg }) => ({
  lat,
  lon,
  ...(headingDeg != null && { heading: Math.round(headingDeg) % 360 }),
});

export const viaLocation = (point) => ({ ...toLocation(point), type: 'via' });

/** The search for a point's road, which must run the way the point faces if any near it does. */
export const roadSearch = (point, { isStop }) => ({
  ...toLocation(point),
  ...(point.headingDeg != null && { radius: GPS_ERROR_M }),
  ...(isStop && { search_filter: STOPPABLE }),
});

/** Where to look for a point's road, in order of preference. A car may be on any kind. */
function searchesFor(point, role) {
  const location = toLocation(point);
  if (role === 'via' || point.headingDeg != null) return [roadSearch(point, { isStop: false })];
  if (point.onRoad) return [];
  // A phone that has a fix and no heading is under the sky, not in a tunnel that passes near.
  if (role === 'start') {
    return [
      { ...location, search_cutoff: ON_THE_ROAD_M },
      { ...location, search_filter: { exclude_tunnel: true } },
    ];
  }
  return [
    { ...roadSearch(point, { isStop: true }), search_cutoff: ON_THE_ROAD_M },
    { ...location, search_filter: { ...STOPPABLE, max_road_class: 'trunk' } },
  ];
}

/**
 * The locations of a leg's start, via points and end. They are moved onto their roads first, because a filter
 * given with the route itself would also forbid arriving at the mouth of a tunnel through it.
 */
export async function locationsOf(engine, points) {
  const roles = points.map((_, index) => (index === 0 ? 'start' : index < points.length - 1 ? 'via' : 'end'));
  const searches = points.map((point, index) => searchesFor(point, roles[index]));
  const found = await engine.nearestRoads(searches.flat());
  const roads = searches.map(({ length }) => found.splice(0, length).find(Boolean));
  if (searches.at(-1).length > 0 && !roads.at(-1)) {
    const [anyRoad] = await engine.nearestRoads([toLocation(points.at(-1))]);
    throw anyRoad ? noRoute() : offMap();
  }
  return points.map((point, index) =>
    (roles[index] === 'via' ? viaLocation : toLocation)({ ...point, ...roads[index] }),
  );
}
