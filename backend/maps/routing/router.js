import { closureAhead } from '../traffic/closure-ahead.js';
import { openTraffic } from '../traffic/traffic.js';
import { buildRoute } from './build-route.js';
import { openEngine } from './engine.js';
import { pathFinder } from './find-path.js';
import { roadSearch } from './locations.js';
import { planLeg } from './plan-leg.js';
import { planLegs } from './plan-legs.js';
import { hasTimeZones } from './time-zones.js';

/** Routes on the map in `mapDir`, with the operator's `trafficFile` in force if there is one. */
export async function openRouter({ mapDir, trafficFile, drivingSideAt, log }) {
  const listeners = new Set();
  const onClosuresChange = () => listeners.forEach((listener) => listener());
  const traffic = trafficFile
    ? await openTraffic({ file: trafficFile, mapDir, log, onClosuresChange })
    : null;
  const { callsFor } = traffic?.engine ?? (await openEngine({ mapDir }));
  const knowsLocalTime = hasTimeZones(mapDir);

  return {
    /**
     * Plans a Route through `points`, each `{lat, lon, via?, headingDeg?, onRoad?}`. `caller` is the user whose
     * share of the engine it takes. `departure` is a local time such as `2027-07-06T12:00`, now by default.
     * `ignoreClosures` plans as if every road were open and clear.
     */
    async route(points, { avoid, skipUnroutable, caller, departure = 'current', ignoreClosures } = {}) {
      const engine = callsFor(caller);
      const isLive = !ignoreClosures && traffic?.speeds().size > 0;
      const isTimed = isLive || (knowsLocalTime && !ignoreClosures);
      const findPath = pathFinder(engine, { avoid, isLive, departure: isTimed && departure });
      const planner = { engine, findPath, speeds: isLive && traffic.speeds() };
      const { legs, unrouted } = await planLegs((ends) => planLeg(planner, ends), points, { skipUnroutable });
      const drivingSide = drivingSideAt(points[0]);
      return buildRoute(legs, { drivingSide, unrouted, traffic: isLive ? 'live' : 'typical' });
    },

    /** For each point, the nearest point within `withinM` of a road that it could lie on, or null. */
    nearestRoads(points, { withinM, caller }) {
      const locate = (point) => ({
        ...roadSearch(point, { isStop: !point.via }),
        search_cutoff: withinM,
      });
      return callsFor(caller).nearestRoads(points.map(locate));
    },

    closureAhead: (route, fromM) => closureAhead(traffic?.closures() ?? [], route, fromM),

    /** Calls `listener` whenever the operator's closures have changed, until the returned function is called. */
    onClosuresChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    close: async () => traffic?.close(),
  };
}
