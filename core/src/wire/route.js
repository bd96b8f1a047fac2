// A trip's route on a weak link. Its head, which is small, travels with the trip, and the rest is fetched in
// pieces. A piece is `{pointCount, coarse, fine, steps, times}`: the whole line's number of points, a run of
// them, and the same share of the steps and times.
import { packInteger, unpackIntegers } from '../geo/packed-integers.js';

export const MAX_PIECE_POINTS = 5000;

// The planner rounds points to five decimals, so the sixth, in `fine`, compresses to almost nothing.
const COARSE = 10;

const packed = (integers) => integers.map(packInteger).join('');

export const routeHead = ({ line, steps, times, ...head }) => head;

/** An itinerary's version moves on a rename too, while its line stays that of an earlier version. */
export const lineVersionOf = (route) => route.lineVersion ?? route.version;

/** A route as cutPiece takes it, with `allMoves` in place of its line. */
export const unpackRoute = ({ line, ...rest }) => ({ ...rest, allMoves: unpackIntegers(line) });

/** `count` points from the one at index `from`. Roads bend gently, so each move is sent as its change from the last. */
export function cutPiece({ allMoves, steps, times }, from, count) {
  const pointCount = allMoves.length / 2;
  const moves = allMoves.slice(2 * from, 2 * (from + count));
  const coarse = moves.map((move) => Math.round(move / COARSE));
  const shareOf = (list) =>
    list.slice(...[from, from + count].map((index) => Math.floor((list.length * index) / pointCount)));
  return {
    pointCount,
    coarse: packed(coarse.map((move, index) => move - (coarse[index - 2] ?? 0))),
    fine: packed(moves.map((move, index) => move - COARSE * coarse[index])),
    steps: shareOf(steps),
    times: shareOf(times),
  };
}

export const NO_PIECES = { points: 0, line: '', steps: [], times: [] };

/** What has arrived so far, with the next piece added. */
export function addPiece(soFar, piece) {
  const coarse = unpackIntegers(piece.coarse);
  for (let index = 2; index < coarse.length; index += 1) coarse[index] += coarse[index - 2];
  const moves = unpackIntegers(piece.fine).map((fine, index) => COARSE * coarse[index] + fine);
  return {
    points: soFar.points + moves.length / 2,
    line: soFar.line + packed(moves),
    steps: [...soFar.steps, ...piece.steps],
    times: [...soFar.times, ...piece.times],
  };
}
