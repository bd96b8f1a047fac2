import { distanceM } from '../geo/distance.js';
import { nearestOnLine, passesNear, prepareLine, sliceLine } from '../route/line.js';

/** A stop is wanted soon: passing it 50 km later is as bad as passing it 1 km further off. */
const DELAY_WEIGHT = 0.02;

function bestPass(line, fromM, point) {
  const ahead = prepareLine(sliceLine(line, fromM, line.lengthM));
  const nearest = nearestOnLine(ahead, point);
  const costM = ({ alongM, offM }) => offM + DELAY_WEIGHT * alongM;
  const best = passesNear(ahead, point, costM(nearest)).reduce(
    (a, b) => (costM(b) < costM(a) ? b : a),
    nearest,
  );
  return { atM: fromM + best.alongM, offM: best.offM };
}

/** With no line, the gap between two stops that the point lengthens least. */
function cheapestGap(stops, firstToDo, from, point) {
  const addedM = (index) => {
    const before = index === firstToDo ? from : stops[index - 1];
    if (!before) return distanceM(point, stops[index]);
    return distanceM(before, point) + distanceM(point, stops[index]) - distanceM(before, stops[index]);
  };
  let best = firstToDo;
  for (let index = firstToDo + 1; index < stops.length; index++)
    if (addedM(index) < addedM(best)) best = index;
  return best;
}

/**
 * Where in `stops` a new one at `point` belongs: `{index, atM, offM}`. It goes where the route ahead passes it,
 * never among the stops that are done nor after the destination. `atM` and `offM` say where that is on the line
 * and how far off it, and are null with no line.
 *
 * - `line`, `stopsM`: the prepared line, and for each of `stops` where it passes, or null
 * - `alongM`, `from`: where the car is on the line, and its position, if known
 * - `firstToDo`: the index of the first stop that is not done
 */
export function placeForNewStop(point, { stops, line, stopsM, alongM, from, firstToDo = 0 }) {
  const last = Math.max(stops.length - 1, 0);
  const first = Math.min(firstToDo, last);
  if (!line) return { index: cheapestGap(stops, first, from, point), atM: null, offM: null };
  const pass = bestPass(line, Math.min(Math.max(alongM ?? 0, 0), line.lengthM), point);
  const later = stopsM.findIndex((stopM, index) => index >= first && stopM != null && stopM >= pass.atM);
  return { index: later === -1 ? last : later, ...pass };
}
