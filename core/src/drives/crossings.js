// A crossing is a ferry or car train on the route: `{from, to, lengthM}`, with its two ends as `{lat, lon}`.
import { distanceM } from '../geo/distance.js';

const RAMP_M = 150;
const COURSE_SLACK = 1.15;

// A car deck has no signal, so the last fix before a long gap may lie some way short of the ramp.
const boards = ({ from }, last, point) =>
  distanceM(last, from) <= Math.max(RAMP_M, distanceM(last, point) / 10);

// A ship does not keep to the line on the map, but it does not go far out of its way.
const isOnCourse = ({ from, to, lengthM }, point) =>
  distanceM(from, point) + distanceM(point, to) <= lengthM * COURSE_SLACK + 2 * RAMP_M;

/**
 * Follows the step of `metres` from `last` to `point`. Gives the crossing that the car is then `aboard`,
 * if any, and how much of the step it was carried for.
 */
export function followCrossings({ crossings, aboard }, last, point, metres) {
  const crossing = aboard ?? (last && crossings.find((ahead) => boards(ahead, last, point)));
  if (!crossing) return { aboard: null, carriedM: 0 };
  const leftM = distanceM(point, crossing.to);
  if (leftM > RAMP_M && isOnCourse(crossing, point)) return { aboard: crossing, carriedM: metres };
  const hasCrossed = leftM <= RAMP_M || leftM < distanceM(point, crossing.from);
  return { aboard: null, carriedM: hasCrossed ? Math.min(metres, distanceM(last, crossing.to)) : 0 };
}
