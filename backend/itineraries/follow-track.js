// Finds the via points that make the router follow a track. It asks the router itself, so the answer holds for
// the line that a trip will get: wherever the route leaves the track, a via point goes in the middle of what it
// missed, and one that turns out to lie on the wrong road is moved or taken out again.
import { bearingDeg, distanceM } from '@convoy/core/geo/distance';
import { prepareLine } from '@convoy/core/route/line';
import { MAX_VIA_POINTS } from '@convoy/core/schemas/route';
import { turnsBack } from '../maps/routing/build-route.js';
import { lengthOfM, spanBetween, trackBetweenM, trackTurnsNear } from './spans.js';

const ROAD_WITHIN_M = { recorded: 50, sketched: 1000 };
const SAME_SPOT_M = 5;
const WORTH_A_VIA_M = 50;
const TRIES_AT_ONCE = 24;
const STOP_MOVES_BY_POINTS = 6;
const VIA_MOVES = [-1, 1, -3, 3, -8, 8];
/** A road is about this much longer than a track of points along it. */
const CUT_CORNERS = 1.02;
const U_TURN_M = 300;
const MAX_REVIEWS = MAX_VIA_POINTS;
const MAX_TRIES = 3 * MAX_VIA_POINTS;
/** How many metres of extra road it is worth to follow one more metre of the track. */
const MISS_WEIGHT = { recorded: 3, sketched: 1000 };

const range = (first, last) =>
  Array.from({ length: Math.abs(last - first) + 1 }, (_, step) => first + step * Math.sign(last - first));

/** At most `count` of the values, evenly spread. */
const spread = (values, count) => values.filter((_, index) => index % Math.ceil(values.length / count) === 0);

/** Splits ascending indexes into runs of neighbours. */
function runsOf(indexes) {
  const runs = [];
  for (const index of indexes) {
    if (runs.at(-1)?.at(-1) === index - 1) runs.at(-1).push(index);
    else runs.push([index]);
  }
  return runs;
}

/** An anchor on the road under each of these points of the track, or null. */
async function anchorsAt({ track: { points }, kind, nearestRoads }, indexes, { via }) {
  const asked = indexes.map((index) => ({
    ...points[index],
    via,
    headingDeg: bearingDeg(points[index - 1] ?? points[index], points[index + 1] ?? points[index]),
  }));
  const found = await nearestRoads(asked, ROAD_WITHIN_M[kind]);
  return found.map((road, at) => road && { ...road, index: indexes[at], via });
}

/** The first of these points whose own road is one that a route may end on. */
async function firstStopAt(fit, indexes) {
  const [roads, stops] = [
    await anchorsAt(fit, indexes, { via: true }),
    await anchorsAt(fit, indexes, { via: false }),
  ];
  return stops.find((stop, at) => stop && roads[at] && distanceM(stop, roads[at]) <= SAME_SPOT_M);
}

/** The stops as anchors. A recording's are moved onto its road, and its ends to where the map has that road. */
async function anchorStops(fit, stops) {
  const { points } = fit.track;
  if (fit.kind === 'sketched') {
    const isOnMap = (await anchorsAt(fit, spread([...points.keys()], 100), { via: true })).some(Boolean);
    return isOnMap ? stops.map((stop) => ({ ...stop, ...points[stop.index], via: false })) : [];
  }
  const last = points.length - 1;
  const anchors = [];
  for (const { index, label } of stops) {
    const onward = range(index, index === last ? 0 : last);
    const isEnd = index === 0 || index === last;
    const tried = isEnd
      ? [...onward.slice(0, 40), ...spread(onward, 100)]
      : onward.slice(0, STOP_MOVES_BY_POINTS);
    const anchor = await firstStopAt(fit, tried);
    if (!anchor || anchor.index <= anchors.at(-1)?.index) continue;
    const isSamePlace = distanceM(anchor, points[index]) <= ROAD_WITHIN_M.sketched;
    anchors.push({ ...anchor, label: isSamePlace ? label : '' });
  }
  return anchors;
}

/** The longest run of missed points that no via point has been tried on, as `{at, run}` for `spans[at]`. */
function worstMiss({ track, tried }, spans) {
  let worst = null;
  spans.forEach(({ missed }, at) => {
    for (const run of runsOf(missed.filter((index) => !tried.has(index)))) {
      const lengthM = lengthOfM(track, run);
      if (lengthM > (worst?.lengthM ?? WORTH_A_VIA_M)) worst = { at, run, lengthM };
    }
  });
  return worst;
}

async function addVia(fit, spans, { at, run }) {
  const middle = run[run.length >> 1];
  const candidates = spread(run, TRIES_AT_ONCE).sort((a, b) => Math.abs(a - middle) - Math.abs(b - middle));
  const via = (await anchorsAt(fit, candidates, { via: true })).find(Boolean);
  // With no road under any of them, the map lacks this stretch.
  for (const index of via ? [via.index] : run) fit.tried.add(index);
  if (!via) return;
  const span = spans[at];
  const halves = [await spanBetween(fit, span.from, via), await spanBetween(fit, via, span.to)];
  const cutOff = halves.filter(({ isCutOff }) => isCutOff).length;
  if (cutOff <= (span.points ? 0 : 1)) spans.splice(at, 1, ...halves);
}

// Below, a `way` is the one or two spans that lead from an anchor to the next but one.

const turnsAtVia = ([before, after]) =>
  Boolean(before.points && after?.points && turnsBack(before.points, after.points));
const uTurnsOn = (way) => way.reduce((sum, { uTurns }) => sum + uTurns, Number(turnsAtVia(way)));

const costM = ({ kind }, way) =>
  way.reduce(
    (sum, { lengthM, missedM }) => sum + lengthM + MISS_WEIGHT[kind] * missedM,
    U_TURN_M * uTurnsOn(way),
  );

const turnsFalsely = ({ track, kind }, way) =>
  kind === 'recorded' && turnsAtVia(way) && !trackTurnsNear(track, way[0].from, way[1].to, way[0].to);

function isSuspect({ track }, way) {
  const lengthM = way.reduce((sum, span) => sum + span.lengthM, 0);
  const extraM = lengthM - CUT_CORNERS * trackBetweenM(track, way[0].from, way.at(-1).to);
  return extraM > WORTH_A_VIA_M || uTurnsOn(way) > 0 || way.some(({ isCutOff }) => isCutOff);
}

/** The way without its via point, and with that moved by each of these numbers of points. */
async function otherWays(fit, [{ from, to: via }, { to }], moves) {
  const ways = [[await spanBetween(fit, from, to)]];
  const near = moves
    .map((points) => via.index + points)
    .filter((index) => index > from.index && index < to.index);
  for (const moved of await anchorsAt(fit, near, { via: true })) {
    if (moved) ways.push([await spanBetween(fit, from, moved), await spanBetween(fit, moved, to)]);
  }
  return ways;
}

/** Moves or takes out each via point that does harm, and says whether there was any. */
async function mendVias(fit, spans) {
  let hasChanged = false;
  for (let at = 1; at < spans.length; at++) {
    const way = spans.slice(at - 1, at + 1);
    if (!way[0].to.via || fit.reviewed.get(way[0]) === way[1] || !isSuspect(fit, way)) continue;
    fit.reviewed.set(way[0], way[1]);
    const mustChange = turnsFalsely(fit, way);
    const mayMove = ++fit.reviews <= MAX_REVIEWS;
    if (!mustChange && !mayMove) continue;
    const [best] = (await otherWays(fit, way, mayMove && fit.kind === 'recorded' ? VIA_MOVES : []))
      .filter((other) => !turnsFalsely(fit, other))
      .sort((a, b) => costM(fit, a) - costM(fit, b));
    if (!mustChange && costM(fit, best) > costM(fit, way) - WORTH_A_VIA_M) continue;
    spans.splice(at - 1, 2, ...best);
    hasChanged = true;
  }
  return hasChanged;
}

/** A recording often begins or ends in a car park, nearest to a road that it never took. Moves that end inwards. */
async function mendEnd(fit, spans, end) {
  const [at, inwards] = end === 'from' ? [0, 1] : [spans.length - 1, -1];
  const span = spans[at];
  if (!isSuspect(fit, [span])) return;
  for (const points of VIA_MOVES.filter((move) => move * inwards > 0)) {
    const index = span[end].index + points;
    const stop = index > span.from.index && index < span.to.index && (await firstStopAt(fit, [index]));
    if (!stop) continue;
    const { from, to } = { ...span, [end]: { ...span[end], ...stop } };
    const moved = await spanBetween(fit, from, to);
    const lostM = MISS_WEIGHT.recorded * Math.abs(trackBetweenM(fit.track, span[end], stop));
    if (costM(fit, [moved]) + lostM > costM(fit, [span]) - WORTH_A_VIA_M) continue;
    spans[at] = moved;
    return;
  }
}

/**
 * Gives `{anchors, strayM}` for an outline: its stops with via points between them, and how much of the track a
 * route through them misses. There are no anchors if the map has no road under it.
 */
export async function followTrack(roads, { track, stops, isSketch }, { caller }) {
  const fit = {
    track: prepareLine(track),
    kind: isSketch ? 'sketched' : 'recorded',
    tried: new Set(),
    reviewed: new WeakMap(),
    reviews: 0,
    // The trip may be months away, so today's closures say nothing about it.
    plan: (points) => roads.route(points, { caller, ignoreClosures: true }),
    nearestRoads: (points, withinM) => roads.nearestRoads(points, { withinM, caller }),
  };
  const anchors = await anchorStops(fit, stops);
  if (anchors.length < 2) return { anchors, strayM: fit.track.lengthM };
  const spans = [];
  for (const [at, to] of anchors.slice(1).entries()) spans.push(await spanBetween(fit, anchors[at], to));

  const maxSpans = spans.length + MAX_VIA_POINTS;
  let tries = 0;
  do {
    for (; tries < MAX_TRIES && spans.length < maxSpans; tries++) {
      const miss = worstMiss(fit, spans);
      if (!miss) break;
      await addVia(fit, spans, miss);
    }
  } while (await mendVias(fit, spans));
  if (!isSketch) for (const end of ['from', 'to']) await mendEnd(fit, spans, end);

  const beyondEndsM = fit.track.lengthM - trackBetweenM(fit.track, spans[0].from, spans.at(-1).to);
  return {
    anchors: [spans[0].from, ...spans.map(({ to }) => to)],
    strayM: spans.reduce((sum, { missedM }) => sum + missedM, beyondEndsM),
  };
}
