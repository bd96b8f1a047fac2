// An anchor is a stop or via point that stands for one point of a track: `{index, lat, lon, via}`. A span is the
// router's way from one anchor to the next, held against the track between them:
//
// - `from`, `to`: the anchors
// - `points`, `lengthM`, `uTurns`: the way, and how often it turns round. `points` is null where there is none.
// - `missed`: the indexes of the track's points that it does not pass in their order, and `missedM`, their length
import { angleBetweenDeg, bearingDeg, distanceM } from '@convoy/core/geo/distance';
import { decodePolyline } from '@convoy/core/geo/polyline';
import { passesNear, pointAlong, prepareLine } from '@convoy/core/route/line';
import { isUnroutable } from '../maps/route-errors.js';

const PASSES_WITHIN_M = 25;
/** Longer spans are split unseen, which keeps each comparison short enough for the event loop. */
const MAX_SPAN_M = 80_000;
const TURNS_WITHIN_M = 100;
const OPPOSITE_DEG = 135;
const SAME_ROAD_M = 8;
const U_TURN_DEG = 175;

export const trackBetweenM = ({ cumulativeM }, from, to) => cumulativeM[to.index] - cumulativeM[from.index];

/** The length of track that these of its points stand for. */
export const lengthOfM = ({ cumulativeM }, indexes) =>
  indexes.reduce((sum, index) => sum + (cumulativeM[index + 1] - cumulativeM[index - 1]) / 2, 0);

function missedBy(line, track, indexes) {
  let reachedM = 0;
  return indexes.filter((index) => {
    const passes = passesNear(line, track.points[index], PASSES_WITHIN_M);
    const pass = passes.find(({ alongM }) => alongM >= reachedM - PASSES_WITHIN_M);
    if (pass) reachedM = Math.max(reachedM, pass.alongM);
    return !pass;
  });
}

const headingOfDeg = (line, index) => pointAlong(line, line.cumulativeM[index]).headingDeg;

function countUTurns({ points }) {
  const headingsDeg = points.slice(1).map((point, i) => bearingDeg(points[i], point));
  return headingsDeg.filter((deg, i) => i > 0 && angleBetweenDeg(deg, headingsDeg[i - 1]) > U_TURN_DEG)
    .length;
}

/**
 * From a road that leads nowhere, as a one-way street at the map's edge does, the router sets off on another one
 * nearby. A route through a via point cannot jump like that, so it counts as no way.
 */
async function lineBetween(plan, from, to) {
  const ends = [from, to].map(({ lat, lon, via }) => ({ lat, lon, onRoad: via }));
  const route = await plan(ends).catch((error) => {
    if (!isUnroutable(error)) throw error;
  });
  if (!route) return null;
  const points = decodePolyline(route.line);
  const jumps = (anchor, end) => anchor.via && distanceM(anchor, end) > SAME_ROAD_M;
  return jumps(from, points[0]) || jumps(to, points.at(-1)) ? null : prepareLine(points);
}

/** `track` is a prepared line, and `plan(points)` gives a Route. */
export async function spanBetween({ track, plan }, from, to) {
  const between = Array.from({ length: to.index - from.index - 1 }, (_, step) => from.index + 1 + step);
  const isTooLong = between.length > 0 && trackBetweenM(track, from, to) > MAX_SPAN_M;
  const line = isTooLong ? null : await lineBetween(plan, from, to);
  const missed = line ? missedBy(line, track, between) : between;
  return {
    from,
    to,
    isCutOff: !line && !isTooLong,
    points: line?.points ?? null,
    lengthM: line?.lengthM ?? trackBetweenM(track, from, to),
    uTurns: line ? countUTurns(line) : 0,
    missed,
    missedM: lengthOfM(track, missed),
  };
}

/** Whether the track, between two anchors, runs both ways near a point. */
export function trackTurnsNear(track, from, to, point) {
  const headings = [];
  for (let index = from.index; index < to.index; index++) {
    const isNear = [index, index + 1].some((end) => distanceM(track.points[end], point) <= TURNS_WITHIN_M);
    if (isNear) headings.push(headingOfDeg(track, index));
  }
  return headings.some((a) => headings.some((b) => angleBetweenDeg(a, b) > OPPOSITE_DEG));
}
