import { overlaps } from './label-layout';
import { middleOf, shortestTurnDeg, shrink } from './viewport';

export const POINTER = { width: 124, height: 48 };
const MARGIN_PX = 6;
const STEP_PX = 12;
const TURN_STEP_DEG = 5;
const SAME_WAY_DEG = 25;
const MOST_POINTERS = 3;
/** A pointer moves only for a gain this large, so that it stays under the finger that reaches for it. */
const WORTH_MOVING_DEG = 12;

const turnTowards = (from, to) => (Math.atan2(to.x - from.x, from.y - to.y) * 180) / Math.PI;
const degreesApart = (a, b) => Math.abs(shortestTurnDeg(a - b));

function steps(from, to) {
  const count = Math.max(1, Math.round((to - from) / STEP_PX));
  return Array.from({ length: count + 1 }, (_, step) => Math.round(from + ((to - from) * step) / count));
}

/** Every place along the edge of `area` for a pointer. */
function boxesAround(area) {
  const { x: left, y: top, width, height } = shrink(area, MARGIN_PX);
  const [right, bottom] = [left + width - POINTER.width, top + height - POINTER.height];
  if (right < left || bottom < top) return [];
  return [
    ...steps(left, right).flatMap((x) => [top, bottom].map((y) => ({ x, y, ...POINTER }))),
    ...steps(top, bottom).flatMap((y) => [left, right].map((x) => ({ x, y, ...POINTER }))),
  ];
}

function groupByDirection(cars, middle) {
  const groups = [];
  for (const car of cars) {
    const turnDeg = turnTowards(middle, car);
    const group = groups.find((other) => degreesApart(other.turnDeg, turnDeg) < SAME_WAY_DEG);
    if (group) group.others += 1;
    else groups.push({ id: car.id, turnDeg, others: 0 });
  }
  return groups.slice(0, MOST_POINTERS);
}

/**
 * Places a pointer at the edge of `area` for `cars`, each `{id, x, y}` outside it, the most important first.
 * Cars that lie the same way share the pointer of the first. Gives by that car's id a box that covers no
 * obstacle, with `turnDeg` (clockwise from up) and the number of `others` that it stands for.
 */
export function placePointers({ cars, area, obstacles, previous }) {
  const middle = middleOf(area);
  const boxes = cars.length > 0 ? boxesAround(area) : [];
  const taken = [...obstacles];
  const pointers = {};
  for (const { id, turnDeg, others } of groupByDirection(cars, middle)) {
    const wasThere = (box) => box.x === previous[id]?.x && box.y === previous[id]?.y;
    const cost = (box) =>
      degreesApart(turnTowards(middle, middleOf(box)), turnDeg) - (wasThere(box) ? WORTH_MOVING_DEG : 0);
    const free = boxes.filter((box) => !taken.some((other) => overlaps(box, other, MARGIN_PX / 2)));
    if (free.length === 0) break;
    const box = free.reduce((best, next) => (cost(next) < cost(best) ? next : best));
    pointers[id] = { ...box, turnDeg: Math.round(turnDeg / TURN_STEP_DEG) * TURN_STEP_DEG, others };
    taken.push(box);
  }
  return pointers;
}
