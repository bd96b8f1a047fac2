import { clamp } from '@convoy/core/route/sorted';

const CLEARANCE_PX = 2;
const ROWS_EACH_WAY = 12;
const EDGE_PX = 4;
const DIAGONAL = 0.75;
/** A label moves closer to its car only for a gain this large, so that it does not flit about. */
const WORTH_MOVING_PX = 14;

export const overlaps = (a, b, margin = 0) =>
  a.x < b.x + b.width + margin &&
  b.x < a.x + a.width + margin &&
  a.y < b.y + b.height + margin &&
  b.y < a.y + a.height + margin;

export const contains = (outer, inner) =>
  inner.x >= outer.x &&
  inner.y >= outer.y &&
  inner.x + inner.width <= outer.x + outer.width &&
  inner.y + inner.height <= outer.y + outer.height;

export const squareAround = ({ x, y }, reach) => ({
  x: x - reach,
  y: y - reach,
  width: 2 * reach,
  height: 2 * reach,
});

export function boxAround(a, b) {
  const [x, y] = [Math.min(a.x, b.x), Math.min(a.y, b.y)];
  const [right, bottom] = [Math.max(a.x + a.width, b.x + b.width), Math.max(a.y + a.height, b.y + b.height)];
  return { x, y, width: right - x, height: bottom - y };
}

/** The point of a label, given as an offset and a size, that is nearest to its car at (0, 0). */
export function nearestEdge({ x, y }, { width, height }) {
  const end = height / 2;
  return { x: clamp(0, x + end, x + width - end), y: y + end };
}

function reach(offset, mark) {
  const { x, y } = nearestEdge(offset, mark);
  return Math.hypot(x, y) - mark.height / 2 - mark.radius;
}

function* offsetsBeside({ radius, width, height }) {
  const gap = radius + 2 * CLEARANCE_PX;
  yield { x: gap, y: -height / 2 };
  yield { x: -gap - width, y: -height / 2 };
  for (const y of [-gap - height, gap]) {
    yield { x: -width / 2, y };
    yield { x: -gap * DIAGONAL, y };
    yield { x: gap * DIAGONAL - width, y };
  }
}

/** Places in rows that all labels share, each flush with the edge or with something in that row, so a crowd packs tightly. */
function offsetsFurtherOut(mark, area, taken) {
  const { width, height } = mark;
  const [left, right] = [area.x + EDGE_PX, area.x + area.width - width - EDGE_PX];
  const step = CLEARANCE_PX + 0.5;
  const ownRow = Math.round((mark.y - area.y) / (height + step));
  const offsets = [];
  for (let row = Math.max(0, ownRow - ROWS_EACH_WAY); row <= ownRow + ROWS_EACH_WAY; row += 1) {
    const strip = { ...area, y: area.y + EDGE_PX + row * (height + step), height };
    const flush = taken
      .filter((box) => overlaps(strip, box, CLEARANCE_PX))
      .flatMap((box) => [box.x - width - step, box.x + box.width + step]);
    for (const x of [mark.x + step, mark.x - width - step, ...flush]) {
      offsets.push({ x: clamp(x, left, right) - mark.x, y: strip.y - mark.y });
    }
  }
  return offsets;
}

const boxAt = (mark, { x, y }) => ({ x: mark.x + x, y: mark.y + y, width: mark.width, height: mark.height });

function chooseOffset(mark, previous, { area, taken, hurried }) {
  const isFree = (offset) => {
    const box = boxAt(mark, offset);
    return contains(area, box) && !taken.some((other) => overlaps(box, other, CLEARANCE_PX));
  };
  const kept = previous && isFree(previous) ? previous : null;
  if (kept && (hurried || reach(kept, mark) < WORTH_MOVING_PX)) return kept;
  if (hurried && !previous) return null;
  for (const offset of offsetsBeside(mark)) if (isFree(offset)) return offset;

  let best = kept;
  let bestReach = kept ? reach(kept, mark) - 2 * WORTH_MOVING_PX : Infinity;
  for (const offset of offsetsFurtherOut(mark, area, taken)) {
    const distance = reach(offset, mark);
    if (distance < bestReach && isFree(offset)) [best, bestReach] = [offset, distance];
  }
  return best;
}

/**
 * Finds each mark's label a place inside `area` that covers no mark, label or obstacle.
 * A mark is `{id, x, y, radius, width, height}`: a dot on screen and its label's size. Earlier marks choose first.
 * Gives each label's box by id, measured from its dot, and leaves out a label that has no room.
 * When `hurried`, it moves only the labels that are in the way, and looks for no better places.
 */
export function placeLabels({ marks, area, obstacles, previous, hurried }) {
  const dotOf = (mark) => squareAround(mark, mark.radius);
  const taken = [...obstacles, ...marks.map(dotOf)];
  const offsets = {};
  for (const mark of marks) {
    if (!overlaps(dotOf(mark), area)) continue;
    const offset = chooseOffset(mark, previous[mark.id], { area, taken, hurried });
    if (!offset) continue;
    offsets[mark.id] = { x: offset.x, y: offset.y, width: mark.width, height: mark.height };
    taken.push(boxAt(mark, offset));
  }
  return offsets;
}
