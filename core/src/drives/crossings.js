// A crossing is a ferry or car train on the route: `{from, to, lengthM}`, with its two ends as `{lat, lon}`.
import { distanceM } from '../geo/distance.js';
import { pointAlong } from '../route/line.js';

const RAMP_M = 150;
const COURSE_SLACK = 1.15;

const placeAlong = (line, alongM) => {
  const { lat, lon } = pointAlong(line, alongM);
  return { lat, lon };
};

export const crossingsOf = ({ ferries = [] }, line) =>
  ferries.map(({ fromM, toM }) => ({
    from: placeAlong(line, fromM),
    to: placeAlong(line, toM),
    lengthM: toM - fromM,
  }));

// A car deck has no signal, so the last fix before a long gap may lie some way short of the ramp.
const boards = ({ from }, last, point) =>
  distanceM(last, from) <= Math.max(RAMP_M, distanceM(last, point) / 10);

// A ship does not keep to the line on the map, but it goes neither far out of its way nor past either end.
function isOnCourse({ from, to, lengthM }, point) {
  const [doneM, leftM] = [distanceM(from, point), distanceM(point, to)];
  return Math.max(doneM, leftM) <= lengthM + RAMP_M && doneM + leftM <= lengthM * COURSE_SLACK + 2 * RAMP_M;
}

/**
 * Follows the step of `metres` from `last` to `point`. Gives the crossing that the car is then `aboard`,
 * if any, and how much of the step it was carried for.
 */
export function followCrossings({ crossings, aboard }, last, point, metres) {
  const crossing = aboard ?? (last && crossings.find((ahead) => boards(ahead, last, point)));
  if (!crossing) return { aboard: null, carriedM: 0 };
  const start = aboard ? last : crossing.from;
  const carriedTo = (end) => Math.min(metres, distanceM(start, end));
  const leftM = distanceM(point, crossing.to);
  if (leftM > RAMP_M && isOnCourse(crossing, point))
    return { aboard: crossing, carriedM: aboard ? metres : carriedTo(point) };
  const hasCrossed = leftM <= RAMP_M || leftM < distanceM(point, crossing.from);
  return { aboard: null, carriedM: hasCrossed ? carriedTo(crossing.to) : 0 };
}
