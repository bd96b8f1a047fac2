export const isClosed = (path) => path.length > 3 && path[0] === path.at(-1);

/** Joins a multipolygon's member paths end to end. Rings that the extract cuts open are left out. */
export function joinRings(paths) {
  const unused = new Set(paths.filter((path) => path.length > 1));
  const byEnd = new Map();
  for (const path of unused) {
    for (const end of [path[0], path.at(-1)]) byEnd.set(end, [...(byEnd.get(end) ?? []), path]);
  }
  const rings = [];
  for (const first of unused) {
    unused.delete(first);
    const ring = [...first];
    while (!isClosed(ring)) {
      const next = byEnd.get(ring.at(-1)).find((path) => unused.has(path));
      if (!next) break;
      unused.delete(next);
      const onward = next[0] === ring.at(-1) ? next : next.toReversed();
      onward.slice(1).forEach((node) => ring.push(node));
    }
    if (isClosed(ring)) rings.push(ring);
  }
  return rings;
}

function contains(ring, [x, y]) {
  let isInside = false;
  for (let index = 1; index < ring.length; index++) {
    const [[x1, y1], [x2, y2]] = [ring[index - 1], ring[index]];
    if (y1 > y !== y2 > y && x < x1 + ((x2 - x1) * (y - y1)) / (y2 - y1)) isInside = !isInside;
  }
  return isInside;
}

/** Each outer ring of positions, followed by the holes in it. */
export const toPolygons = (outers, inners) =>
  outers.map((outer) => [
    outer,
    ...inners.filter((inner) => outers.length === 1 || contains(outer, inner[0])),
  ]);
