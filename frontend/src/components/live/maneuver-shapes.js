// Shapes are drawn on a grid of 48 by 48, turning right. Each ends in an arrowhead, and `faint` is the road not taken.
export const GRID = 48;
const CURVE_STEPS = 6;
const HEAD = { length: 12, spread: Math.PI / 4 };

const steps = (count) => Array.from({ length: count + 1 }, (_, step) => step / count);

const bend = (from, corner, to) =>
  steps(CURVE_STEPS).map((t) =>
    [0, 1].map((i) => (1 - t) ** 2 * from[i] + 2 * t * (1 - t) * corner[i] + t ** 2 * to[i]),
  );

const arc = ([x, y], radius, fromDeg, toDeg) =>
  steps(2 * CURVE_STEPS).map((t) => {
    const angle = ((fromDeg + (toDeg - fromDeg) * t) * Math.PI) / 180;
    return [x + radius * Math.cos(angle), y + radius * Math.sin(angle)];
  });

const path = (...coordinates) => coordinates.flatMap((x, i) => (i % 2 ? [] : [[x, coordinates[i + 1]]]));

const STRAIGHT = { road: path(24, 43, 24, 6) };
const VEER = [[20, 43], ...bend([20, 33], [20, 26], [25, 21]), [38, 8]];
const RIGHT = { road: [[11, 43], ...bend([11, 28], [11, 17], [22, 17]), [41, 17]] };
const SLIGHT = { road: VEER };
const SHARP = { road: [[12, 43], ...bend([12, 14], [12, 2], [21, 12]), [39, 32]] };
const KEEP = { road: VEER, faint: [...bend([20, 33], [20, 26], [15, 21]), [6, 12]] };
const RAMP = { road: VEER, faint: path(20, 33, 20, 6) };
const U_TURN = { road: [[9, 43], ...arc([20, 17], 11, 180, 360), [31, 39]] };
const MERGE = {
  road: [[12, 43], ...bend([18, 37], [24, 31], [24, 23]), [24, 6]],
  faint: [[36, 43], ...bend([30, 37], [24, 31], [24, 23])],
};
// Where the side of the exit is not known, the ring shows only which way round to go.
const ROUNDABOUT = { road: [...arc([24, 23], 18, 125, 385), [37, 37]], head: 9 };

// The ring stands `back` from the middle, away from its exit, so that the arrowhead is clear of it.
const RING = { radius: 11, back: 6, exit: 28, entry: 17 };
const MIDDLE = [GRID / 2, GRID / 2];

const pointAt = (from, distance, deg) => arc(from, distance, deg, deg)[0];

/** Clockwise from the bottom, as on the left of the road, and out at `exitDeg` right of straight on. */
function roundaboutTo(exitDeg) {
  const { radius, back, exit, entry } = RING;
  const outDeg = 270 + Math.max(-130, Math.min(130, exitDeg));
  const centre = pointAt(MIDDLE, -back, outDeg);
  return {
    road: [pointAt(centre, entry, 90), ...arc(centre, radius, 90, outDeg), pointAt(centre, exit, outDeg)],
    faint: arc(centre, radius, outDeg, 450),
    head: 9,
    centre,
  };
}

const mirror = ([x, y]) => [GRID - x, y];
const flip = ({ road, faint, centre = MIDDLE, head }) => ({
  road: road.map(mirror),
  faint: faint?.map(mirror),
  centre: mirror(centre),
  head,
});

const SHAPES = {
  right: RIGHT,
  left: flip(RIGHT),
  slightRight: SLIGHT,
  slightLeft: flip(SLIGHT),
  sharpRight: SHARP,
  sharpLeft: flip(SHARP),
  keepRight: KEEP,
  keepLeft: flip(KEEP),
  rampRight: RAMP,
  rampLeft: flip(RAMP),
};
const WHEN_DRIVING_ON_THE_LEFT = { uturn: U_TURN, roundabout: ROUNDABOUT, merge: MERGE };

const segments = (points = []) => points.slice(1).map((to, i) => [points[i], to]);

function arrowhead({ road, head = HEAD.length }) {
  const [[fromX, fromY], tip] = road.slice(-2);
  const back = Math.atan2(fromY - tip[1], fromX - tip[0]);
  return [back - HEAD.spread, back + HEAD.spread].map((angle) => [
    tip,
    [tip[0] + head * Math.cos(angle), tip[1] + head * Math.sin(angle)],
  ]);
}

/** A maneuver's picture: `strong` and `faint` strokes `[[x, y], [x, y]]`, and the `centre` for an exit's number. */
export function strokesOf(turn, drivingSide, exitDeg) {
  const leavesAt = exitDeg === undefined ? null : roundaboutTo(drivingSide === 'left' ? exitDeg : -exitDeg);
  const sided = leavesAt ?? WHEN_DRIVING_ON_THE_LEFT[turn];
  const shape = sided ? (drivingSide === 'left' ? sided : flip(sided)) : (SHAPES[turn] ?? STRAIGHT);
  return {
    strong: [...segments(shape.road), ...arrowhead(shape)],
    faint: segments(shape.faint),
    centre: shape.centre ?? MIDDLE,
  };
}
