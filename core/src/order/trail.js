// A trail is where one car has lately driven: a list of runs, oldest first, each `{points, centre, radiusM}`.
// A point is `{lat, lon, x, y, z, accuracyM, drivenM, driftM}`, and each run begins with the last of the run
// before. Trails are never saved.
import { spanM, toSpace } from '../geo/distance.js';
import { clamp, lastAtOrBelow } from '../route/sorted.js';

const POINT_EVERY_M = 15;
const RUN_POINTS = 32;
/** About an hour of driving. */
const RUNS_KEPT = 60;
/** Without a limit, a day on a circuit would have every lap searched at every step. */
const PASSES_TRIED = 3;
const LONGEST_STEP_M = 120;
const STRAIGHT_WITHIN_M = 15;
const SAME_WAY_COSINE = 0.5;

const lastOf = (list) => list[list.length - 1];

export const headOf = (trail) => lastOf(lastOf(trail).points);
export const hasMoved = (trail) => trail[0].points.length > 1;
export const lastStepOf = (trail) => lastOf(trail).points.slice(-2);

/** How far the way between two points may have strayed from the straight line. */
const slackM = (from, to) => Math.max(0, to.drivenM - from.drivenM - spanM(from, to)) / 2;

/** Whether the car was unheard between two points, on a way that is not known. */
export const isHole = (from, to) => to.drivenM - from.drivenM > LONGEST_STEP_M;

export function trailPoint({ lat, lon, accuracyM, drivenM, driftM }) {
  const { x, y, z } = toSpace({ lat, lon });
  return { lat, lon, x, y, z, accuracyM, drivenM, driftM };
}

function runOf(points) {
  const centre = points[points.length >> 1];
  return { points, centre, radiusM: Math.max(...points.map((point) => spanM(centre, point))) };
}

/** The same trail, unless the car has come far enough for another point. */
export function extendTrail(trail, report) {
  if (!trail) return [runOf([trailPoint(report)])];
  if (report.drivenM - headOf(trail).drivenM < POINT_EVERY_M) return trail;
  const { points } = lastOf(trail);
  return points.length < RUN_POINTS
    ? [...trail.slice(0, -1), runOf([...points, trailPoint(report)])]
    : [...trail.slice(1 - RUNS_KEPT), runOf([lastOf(points), trailPoint(report)])];
}

const mix = (from, to, share) => from + share * (to - from);

export const middleOf = (from, to) => ({
  x: mix(from.x, to.x, 0.5),
  y: mix(from.y, to.y, 0.5),
  z: mix(from.z, to.z, 0.5),
  accuracyM: Math.max(from.accuracyM, to.accuracyM),
  drivenM: mix(from.drivenM, to.drivenM, 0.5),
  driftM: mix(from.driftM, to.driftM, 0.5),
});

const dot = (a, b, c, d) => (b.x - a.x) * (d.x - c.x) + (b.y - a.y) * (d.y - c.y) + (b.z - a.z) * (d.z - c.z);

/**
 * Whether `test(from, to, share, offM)` holds for a step within `reachM` of a spot, trying the newest first.
 * `share` says where along the step the spot is, and may lie beyond its ends.
 */
function someStepNear(trail, spot, reachM, test) {
  for (let run = trail.length - 1; run >= 0; run--) {
    const { points, centre, radiusM } = trail[run];
    if (spanM(centre, spot) > radiusM + reachM) continue;
    for (let i = points.length - 1; i > 0; i--) {
      const from = points[i - 1];
      const to = points[i];
      const squared = dot(from, to, from, to);
      const reach = dot(from, to, from, spot);
      const share = squared > 0 ? reach / squared : 0;
      const held = clamp(share, 0, 1);
      const offM2 = dot(from, spot, from, spot) - 2 * held * reach + held * held * squared;
      if (offM2 <= reachM * reachM && test(from, to, share, Math.sqrt(Math.max(0, offM2)))) return true;
    }
  }
  return false;
}

export const isNearTrail = (trail, spot, withinM) =>
  spanM(headOf(trail), spot) <= withinM || someStepNear(trail, spot, withinM, () => true);

const goesTheSameWay = (from, to, step) =>
  dot(from, to, step[0], step[1]) >= SAME_WAY_COSINE * spanM(from, to) * spanM(step[0], step[1]);

/**
 * The last few times that the trail came within `reachM` of a spot, oldest first, each
 * `{drivenM, driftM, accuracyM, offM}`. With a `step` of two points, only where it went the same way as that.
 */
export function passesOf(trail, spot, reachM, step) {
  const [start, head] = [trail[0].points[0], headOf(trail)];
  const passes = [];
  someStepNear(trail, spot, reachM, (from, to, share, offM) => {
    const held = clamp(share, 0, 1);
    const drivenM = mix(from.drivenM, to.drivenM, held);
    const later = lastOf(passes);
    const isAnother = !later || later.drivenM - drivenM > 2 * reachM;
    if (isAnother && passes.length === PASSES_TRIED) return true;
    if (!(isAnother || offM < later.offM) || slackM(from, to) > STRAIGHT_WITHIN_M) return false;
    if (step && !goesTheSameWay(from, to, step)) return false;
    passes[isAnother ? passes.length : passes.length - 1] = {
      drivenM,
      driftM: mix(from.driftM, to.driftM, held),
      accuracyM: Math.max(from.accuracyM, to.accuracyM),
      offM,
      beyond: (to === head && share > 1) || (Boolean(step) && from === start && share < 0),
    };
    return false;
  });
  return passes.filter((pass) => !pass.beyond).reverse();
}

/** Whether the trail shows where the car was from `fromM` to `toM` of its distance driven. */
export function covers(trail, fromM, toM) {
  if (fromM < trail[0].points[0].drivenM || toM > headOf(trail).drivenM) return false;
  const runAt = (drivenM) => lastAtOrBelow(trail.length, (i) => trail[i].points[0].drivenM, drivenM);
  const hides = (from, to) => to.drivenM > fromM && from.drivenM < toM && isHole(from, to);
  return !trail
    .slice(runAt(fromM), runAt(toM) + 1)
    .some(({ points }) => points.some((to, i) => i > 0 && hides(points[i - 1], to)));
}

/** The trail from `fromM` on, as lists of `{lat, lon}`. A hole parts one list from the next. */
export function piecesOf(trail, fromM) {
  const points = trail.flatMap((run, i) => run.points.slice(i > 0 ? 1 : 0));
  const first = lastAtOrBelow(points.length, (i) => points[i].drivenM, fromM);
  const pieces = [[]];
  for (let i = first; i < points.length; i++) {
    if (i > first && isHole(points[i - 1], points[i])) pieces.push([]);
    lastOf(pieces).push({ lat: points[i].lat, lon: points[i].lon });
  }
  return pieces.filter((piece) => piece.length > 1);
}
