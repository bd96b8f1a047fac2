// A line as a tree of spheres, each around a run of consecutive segments. A search skips every run that lies
// out of reach, so it touches the segments near a point and next to nothing else, however long the line is.
// The tree is never built: a run lies within its own length of its middle point.
import { spanM, toSpace } from '../geo/distance.js';

const LEAF_SEGMENTS = 4;

/** Point `i` of the line in space. Segment `i` joins corners `i` and `i + 1`. */
export const cornerOf = (line, i) => (line.corners[i] ??= toSpace(line.points[i]));

function clearanceM(line, from, to, spot) {
  const { cumulativeM } = line;
  const middle = (from + to) >> 1;
  const radiusM = Math.max(cumulativeM[middle] - cumulativeM[from], cumulativeM[to] - cumulativeM[middle]);
  return spanM(cornerOf(line, middle), spot) - radiusM;
}

/**
 * Calls `visit(segment)` for each segment that may be within `reachM` of `spot`, nearer runs first.
 * `visit` returns the reach to go on with, so a search for the nearest narrows as it goes.
 */
export function visitSegments(line, spot, reachM, visit) {
  let narrowedM = reachM;
  function search(from, to) {
    if (to - from <= LEAF_SEGMENTS) {
      for (let segment = from; segment < to; segment++) narrowedM = visit(segment);
      return;
    }
    const middle = (from + to) >> 1;
    const earlyM = clearanceM(line, from, middle, spot);
    const lateM = clearanceM(line, middle, to, spot);
    if (lateM < earlyM && lateM <= narrowedM) search(middle, to);
    if (earlyM <= narrowedM) search(from, middle);
    if (lateM >= earlyM && lateM <= narrowedM) search(middle, to);
  }
  search(0, line.points.length - 1);
}
