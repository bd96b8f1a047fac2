import { angleBetweenDeg, bearingDeg, distanceM, movePoint } from '@convoy/core/geo/distance';
import { decodePolyline } from '@convoy/core/geo/polyline';
import { nearestOnLine, passesNear, pointAlong, prepareLine } from '@convoy/core/route/line';

// The line and the closure come from one map, so where they share a road they agree to rounding.
const SAME_ROAD_M = 1;
const SAME_WAY_DEG = 15;
const SPOT_EVERY_M = 25;

/** Points along a closed piece, with its heading. None is at a corner, which another road may share. */
function spotsAlong(points) {
  return points.slice(1).flatMap((to, index) => {
    const from = points[index];
    const [lengthM, headingDeg] = [distanceM(from, to), bearingDeg(from, to)];
    const count = lengthM > 4 * SAME_ROAD_M ? Math.ceil(lengthM / SPOT_EVERY_M) : 0;
    return Array.from({ length: count }, (_, step) => ({
      ...movePoint(from, headingDeg, (lengthM * (step + 0.5)) / count),
      headingDeg,
    }));
  });
}

const reachM = (points) => points.reduce((most, point) => Math.max(most, distanceM(points[0], point)), 0);

/** Where a stored `route` first drives on one of `closures` after `fromM`, as `{atM, lat, lon}`, or null. */
export function closureAhead(closures, route, fromM = 0) {
  if (closures.length === 0) return null;
  const line = prepareLine(decodePolyline(route.line));
  const atM = closures
    .filter((points) => nearestOnLine(line, points[0]).offM <= reachM(points) + SAME_ROAD_M)
    .flatMap(spotsAlong)
    .flatMap((spot) =>
      passesNear(line, spot, SAME_ROAD_M).filter(
        ({ alongM }) =>
          alongM >= fromM &&
          angleBetweenDeg(pointAlong(line, alongM).headingDeg, spot.headingDeg) < SAME_WAY_DEG,
      ),
    )
    .reduce((first, { alongM }) => Math.min(first, alongM), Infinity);
  if (atM === Infinity) return null;
  const { lat, lon } = pointAlong(line, atM);
  return { atM: Math.round(atM), lat, lon };
}
