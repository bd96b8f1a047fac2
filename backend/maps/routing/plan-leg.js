import { distanceM } from '@convoy/core/geo/distance';
import { isUnroutable } from '../route-errors.js';
import { locationsOf, viaLocation } from './locations.js';
import { ferriesOf, readManeuvers, roadKindsOf } from './maneuvers.js';
import { secondsOf, turnRoundSooner } from './turn-round.js';

const SLIP_OF_THE_THUMB_M = 150;

// Five decimals are about a metre, and make a line a third smaller on a weak link.
const toMetre = ({ lat, lon }) => ({ lat: Math.round(lat * 1e5) / 1e5, lon: Math.round(lon * 1e5) / 1e5 });

/** Where a path leaves its way for a short trip up a side road to `index` and back, or null if it does not. */
export function footOfSpur(points, index) {
  let steps = 0;
  let lengthM = 0;
  const isRetraced = (before, after) => before && after && distanceM(before, after) < 0.5;
  while (isRetraced(points[index - steps - 1], points[index + steps + 1])) {
    lengthM += distanceM(points[index - steps], points[index - steps - 1]);
    steps += 1;
  }
  return steps > 0 && lengthM <= SLIP_OF_THE_THUMB_M ? points[index - steps] : null;
}

/** A via point that fell on a driveway or a car park was meant for the road that passes it. */
function withoutSpurs(locations, { points, viaIndexes }) {
  const feet = [null, ...viaIndexes.map((index) => footOfSpur(points, index))];
  return feet.some(Boolean) && locations.map((location, i) => (feet[i] ? viaLocation(feet[i]) : location));
}

/** Times a path edge by edge, so that a car's ETA drops as it leaves a slow stretch, not at its next turn. */
async function stretchesInTraffic(engine, path, speeds) {
  const edges = await engine.edgesUnder(path);
  if (edges.at(-1)?.endIndex !== path.points.length - 1) return path.maneuvers;
  return edges.map(({ id, endIndex, seconds, lengthKm }) => ({
    endIndex,
    seconds: speeds.get(id) ? Math.max(seconds, (lengthKm / speeds.get(id)) * 3600) : seconds,
  }));
}

/** Keeps the path that an improvement was tried on, if the improvement has no way. */
const orElse = (path) => (error) => {
  if (!isUnroutable(error)) throw error;
  return path;
};

/**
 * Plans from the first of `points`, by way of the others, to the last. Gives a leg as build-route.js describes
 * it, with `viaIndexes` in place of `passes`, and its unrounded `end`.
 * `speeds` holds the operator's slow and closed edges, if any.
 */
export async function planLeg({ engine, findPath, speeds }, points) {
  let locations = await locationsOf(engine, points);
  let path = await findPath(locations);
  const direct = withoutSpurs(locations, path);
  if (direct) {
    const shorter = await findPath(direct).catch(orElse(path));
    if (secondsOf(shorter) < secondsOf(path)) [locations, path] = [direct, shorter];
  }
  if (locations[0].heading !== undefined) {
    path = await turnRoundSooner({ engine, findPath }, locations, path).catch(orElse(path));
  }
  return {
    points: path.points.map(toMetre),
    end: path.points.at(-1),
    viaIndexes: path.viaIndexes,
    stretches: speeds ? await stretchesInTraffic(engine, path, speeds) : path.maneuvers,
    maneuvers: readManeuvers(path.maneuvers),
    ferries: ferriesOf(path.maneuvers),
    has: roadKindsOf(path.maneuvers),
  };
}
