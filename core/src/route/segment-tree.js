// A tree of spheres over runs of consecutive segments. A search skips every run that lies out of reach,
// so it touches the segments near a point and next to nothing else, however long the line is.
const LEAF_SEGMENTS = 8;

export function spanM(a, b) {
  const x = a.x - b.x;
  const y = a.y - b.y;
  const z = a.z - b.z;
  return Math.sqrt(x * x + y * y + z * z);
}

/** `corners` are the line's points in space; segment `i` joins corners `i` and `i + 1`. */
export function buildSegmentTree(corners, from = 0, to = corners.length - 1) {
  const middle = (from + to) >> 1;
  const { x, y, z } = corners[middle];
  const node = { x, y, z, radiusM: 0, from, to, early: null, late: null };
  for (let i = from; i <= to; i++) node.radiusM = Math.max(node.radiusM, spanM(node, corners[i]));
  if (to - from > LEAF_SEGMENTS) {
    node.early = buildSegmentTree(corners, from, middle);
    node.late = buildSegmentTree(corners, middle, to);
  }
  return node;
}

const clearanceM = (node, spot) => spanM(node, spot) - node.radiusM;

/**
 * Calls `visit(segment)` for each segment that may be within `reachM` of `spot`, nearer runs first.
 * `visit` returns the reach to go on with, so a search for the nearest narrows as it goes.
 */
export function visitSegments(node, spot, reachM, visit) {
  if (clearanceM(node, spot) > reachM) return reachM;
  if (!node.early) {
    let narrowedM = reachM;
    for (let segment = node.from; segment < node.to; segment++) narrowedM = visit(segment);
    return narrowedM;
  }
  const lateFirst = clearanceM(node.late, spot) < clearanceM(node.early, spot);
  const narrowedM = visitSegments(lateFirst ? node.late : node.early, spot, reachM, visit);
  return visitSegments(lateFirst ? node.early : node.late, spot, narrowedM, visit);
}
