import { distanceM } from '@convoy/core/geo/distance';
import { AVOIDABLE } from '@convoy/core/schemas/route';
import { noRoute } from '../route-errors.js';
import { WITHOUT_TRAFFIC } from './engine.js';

const SAME_SPOT_M = 12;

// Valhalla's default adds over an hour to every car train.
const ALWAYS = { use_rail_ferry: 0.5 };

const FORBIDDEN = {
  tolls: { exclude_tolls: true, toll_booth_penalty: 3600 },
  motorways: { exclude_highways: true },
  ferries: { exclude_ferries: true },
  unpaved: { exclude_unpaved: true },
};

const DISLIKED = {
  tolls: { use_tolls: 0, toll_booth_penalty: 3600 },
  motorways: { use_highways: 0 },
  ferries: { use_ferry: 0, use_rail_ferry: 0 },
  unpaved: { use_tracks: 0 },
};

/** What to forbid, in turn, until there is a way: all that is avoided, all but one kind, then nothing. */
function* forbiddenSets(avoid) {
  yield avoid;
  if (avoid.length > 1) yield* avoid.map((allowed) => avoid.filter((kind) => kind !== allowed));
  if (avoid.length > 0) yield [];
}

/**
 * Valhalla tests whether each point's nearest road leads anywhere, which takes a sixth of its time. A path shows
 * that they all do, so the test is asked for only where there is none.
 */
function pathOnNearestRoads(engine, request) {
  const locations = request.locations.map((location) => ({ ...location, minimum_reachability: 0 }));
  return engine
    .path({ ...request, locations })
    .catch((error) => (error.code === 'no_route' ? engine.path(request) : Promise.reject(error)));
}

/** Valhalla fails on two via points at one junction, so those that stand together are given to it as one. */
async function pathThrough(engine, { locations, ...request }) {
  const distinct = [locations[0]];
  const places = locations.slice(1, -1).map((via) => {
    if (distanceM(via, distinct.at(-1)) > SAME_SPOT_M) distinct.push(via);
    return distinct.length - 1;
  });
  const path = await pathOnNearestRoads(engine, { ...request, locations: [...distinct, locations.at(-1)] });
  const indexes = [0, ...path.viaIndexes];
  return { ...path, viaIndexes: places.map((place) => indexes[place]) };
}

/**
 * Returns `findPath(locations)`. `departure` is a local time, or `current`; without one, timed restrictions do
 * not count.
 */
export function pathFinder(engine, { avoid = [], departure, isLive }) {
  const avoided = AVOIDABLE.filter((kind) => avoid.includes(kind));
  // "Invariant" time holds live speeds for the whole route. A departure time would fade them out over an hour,
  // but roadworks are still there when the car arrives.
  const time = departure && { date_time: { type: 3, value: departure } };
  const costing = (forbidden) =>
    Object.assign(
      { ...ALWAYS, ...(!isLive && WITHOUT_TRAFFIC) },
      ...avoided.map((kind) => (forbidden.includes(kind) ? FORBIDDEN : DISLIKED)[kind]),
    );

  return async (locations) => {
    for (const forbidden of forbiddenSets(avoided)) {
      try {
        return await pathThrough(engine, {
          locations,
          costing_options: { auto: costing(forbidden) },
          ...time,
        });
      } catch (error) {
        if (error.code === 'no_route') continue;
        // Valhalla sees no road near a point that has only closed ones, which is not being off the map.
        if (error.code === 'off_map' && isLive && (await engine.nearestRoads(locations)).every(Boolean))
          break;
        throw error;
      }
    }
    throw noRoute();
  };
}
