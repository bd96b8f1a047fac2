// A small drawing kit for the sample region. Positions are `[east, north]` in metres from the town centre.

const METRES_PER_DEGREE = 111_195;

const lengthBetween = ([x1, y1], [x2, y2]) => Math.hypot(x2 - x1, y2 - y1);

export const between = ([x1, y1], [x2, y2], share) => [x1 + (x2 - x1) * share, y1 + (y2 - y1) * share];

export const shifted = ([x, y], east, north) => [x + east, y + north];

/** A smooth path through every one of `knots`, with a position about every `stepM`. */
export function curve(knots, stepM = 45) {
  const path = [knots[0]];
  for (let index = 0; index < knots.length - 1; index++) {
    const [before, from, to, after] = [-1, 0, 1, 2].map((offset) => knots[index + offset]);
    const length = lengthBetween(from, to);
    const handle = (at, back, ahead, sign) => {
      const reach = (sign * length) / 3 / lengthBetween(back, ahead);
      return shifted(at, (ahead[0] - back[0]) * reach, (ahead[1] - back[1]) * reach);
    };
    const controls = [from, handle(from, before ?? from, to, 1), handle(to, from, after ?? to, -1), to];
    const steps = Math.max(Math.round(length / stepM), 3);
    for (let step = 1; step < steps; step++) path.push(bezier(controls, step / steps));
    path.push(to);
  }
  return path;
}

function bezier(controls, share) {
  if (controls.length === 1) return controls[0];
  return bezier(
    controls.slice(1).map((control, index) => between(controls[index], control, share)),
    share,
  );
}

/** A closed, anticlockwise outline that starts due east. `roughness` makes it irregular. */
export function outline([x, y], width, height, { roughness = 0.16, corners = 72 } = {}) {
  const ring = Array.from({ length: corners }, (_, index) => {
    const angle = (2 * Math.PI * index) / corners;
    const ripple = Math.sin(3 * angle + x) + Math.sin(5 * angle + y) / 2 + Math.sin(11 * angle + x + y) / 5;
    const reach = 1 + roughness * ripple;
    return [x + width * reach * Math.cos(angle), y + height * reach * Math.sin(angle)];
  });
  return [...ring, ring[0]];
}

export const pointFrom = (origin, [x, y]) => ({
  lat: origin.lat + y / METRES_PER_DEGREE,
  lon: origin.lon + x / (METRES_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180)),
});

/** Collects OpenStreetMap elements. Paths that share a position share its node, and so form a junction. */
export function sketch(origin) {
  const nodes = [];
  const ways = [];
  const nodeIds = new Map();

  const point = (position, tags) =>
    nodes.push({ id: nodes.length + 1, ...pointFrom(origin, position), tags });

  function nodeAt(position) {
    const key = position.map((metres) => Math.round(metres * 10)).join();
    return nodeIds.get(key) ?? nodeIds.set(key, point(position)).get(key);
  }

  return {
    point,
    way: (path, tags) => ways.push({ id: ways.length + 1, refs: path.map(nodeAt), tags }),
    elements: () => ({ nodes, ways }),
  };
}
