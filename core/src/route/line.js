import {
  angleBetweenDeg,
  bearingDeg,
  EARTH_RADIUS_M,
  movePoint,
  runningDistancesM,
  spanM,
  toSpace,
} from '../geo/distance.js';
import { cornerOf, visitSegments } from './segment-tree.js';
import { clamp, lastAtOrBelow } from './sorted.js';

// Two passes over one road are the same distance away, give or take rounding.
const TIE_M = 0.01;

/**
 * Measures a line. `points` keeps its indexes: `cumulativeM[i]` belongs to `points[i]`. All else is worked out
 * where a car needs it, so that a long line does not hold up the screen.
 */
export function prepareLine(given) {
  if (given.length === 0) throw new RangeError('A line needs at least one point.');
  const points = given.length === 1 ? [given[0], given[0]] : given;
  const cumulativeM = runningDistancesM(points);
  return { points, lengthM: cumulativeM[points.length - 1], cumulativeM, corners: new Array(points.length) };
}

/** A segment of no length points the way of the one before. */
function headingOfDeg({ points, cumulativeM }, segment) {
  let i = segment;
  while (i > 0 && cumulativeM[i + 1] === cumulativeM[i]) i--;
  return bearingDeg(points[i], points[i + 1]);
}

const segmentAt = (line, alongM) => lastAtOrBelow(line.points.length - 1, (i) => line.cumulativeM[i], alongM);

/** The point `alongM` from the start, held to the line's ends. */
export function pointAlong(line, alongM) {
  const heldM = clamp(alongM, 0, line.lengthM);
  const segment = segmentAt(line, heldM);
  const headingDeg = headingOfDeg(line, segment);
  const { lat, lon } = movePoint(line.points[segment], headingDeg, heldM - line.cumulativeM[segment]);
  return { lat, lon, headingDeg };
}

export function sliceLine(line, fromM, toM) {
  const endM = Math.max(fromM, toM);
  const pointAt = (alongM) => {
    const { lat, lon } = pointAlong(line, alongM);
    return { lat, lon };
  };
  const points = [pointAt(fromM)];
  for (let i = segmentAt(line, fromM) + 1; i < line.points.length - 1 && line.cumulativeM[i] < endM; i++) {
    points.push(line.points[i]);
  }
  points.push(pointAt(endM));
  return points;
}

const arcM = (chordM) => 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, chordM / (2 * EARTH_RADIUS_M)));

/** The point of one segment that is nearest to `spot`. */
function footOn(line, segment, spot) {
  const a = cornerOf(line, segment);
  const b = cornerOf(line, segment + 1);
  const dx = b.x - a.x;
  const dy = b.y - a.y;
  const dz = b.z - a.z;
  const squared = dx * dx + dy * dy + dz * dz;
  const reach = (spot.x - a.x) * dx + (spot.y - a.y) * dy + (spot.z - a.z) * dz;
  const share = squared > 0 ? clamp(reach / squared, 0, 1) : 0;
  // A chord runs under the surface, by 200 m in the middle of 100 km.
  const lift = 1 / Math.sqrt(1 - (share * (1 - share) * squared) / EARTH_RADIUS_M ** 2);
  const foot = { x: (a.x + share * dx) * lift, y: (a.y + share * dy) * lift, z: (a.z + share * dz) * lift };
  const fromM = line.cumulativeM[segment];
  return {
    segment,
    share,
    alongM: fromM + share * (line.cumulativeM[segment + 1] - fromM),
    offM: spanM(foot, spot),
  };
}

/** The nearest point of the line, at or after `fromM`'s segment. Of equally near passes, the earliest. */
export function nearestOnLine(line, point, fromM = 0) {
  const spot = toSpace(point);
  const first = fromM > 0 ? segmentAt(line, fromM) : 0;
  let best = footOn(line, first, spot);
  visitSegments(line, spot, best.offM + TIE_M, (segment) => {
    if (segment > first) {
      const foot = footOn(line, segment, spot);
      if (foot.offM < best.offM + (segment < best.segment ? TIE_M : -TIE_M)) best = foot;
    }
    return best.offM + TIE_M;
  });
  return { alongM: best.alongM, offM: arcM(best.offM) };
}

/** `{alongM, offM}` of each closest approach that the line makes within `reachM` of the point, in order. */
export function passesNear(line, point, reachM) {
  const spot = toSpace(point);
  const { cumulativeM, lengthM } = line;
  const feet = [];
  visitSegments(line, spot, reachM, (segment) => {
    if (lengthM > 0 && cumulativeM[segment] === cumulativeM[segment + 1]) return reachM;
    const foot = footOn(line, segment, spot);
    if (foot.offM <= reachM) feet.push(foot);
    return reachM;
  });
  // A foot at a corner is a closest approach only if the segments on both sides lead away from the point.
  return feet
    .sort((a, b) => a.segment - b.segment)
    .filter(({ segment, share, alongM }, i) => {
      if (share === 0) return alongM === 0;
      return share < 1 || cumulativeM[segment + 1] === lengthM || feet[i + 1]?.share === 0;
    });
}

/** The smallest angle between a heading and the line's direction within `withinM` of `alongM`. */
export function angleToLineDeg(line, alongM, withinM, headingDeg) {
  let smallestDeg = 180;
  const last = segmentAt(line, alongM + withinM);
  for (let segment = segmentAt(line, alongM - withinM); segment <= last; segment++) {
    smallestDeg = Math.min(smallestDeg, angleBetweenDeg(headingOfDeg(line, segment), headingDeg));
  }
  return smallestDeg;
}
