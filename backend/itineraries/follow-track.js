// Finds the via points that make the router follow a track. It asks the router itself, so the answer holds for
// the line that a trip will get: wherever the route leaves the track, a via point goes in the middle of what it
// missed, and one that turns out to lie on the wrong road is moved or taken out again.
import { pointAlong, prepareLine } from '@convoy/core/route/line';
import { MAX_VIA_POINTS } from '@convoy/core/schemas/route';
import { turnsBack } from '../maps/routing/build-route.js';
import { footOfSpur } from '../maps/routing/plan-leg.js';
import { anchorsAt, anchorStops, firstStopAt, firstViaAt, isApart, spread } from './anchors.js';
import { lengthOfM, spanBetween, trackBetweenM, trackTurnsNear } from './spans.js';

const BEFORE_SPUR_END_M = 15;
const TURN_WITHIN_POINTS = 4;
const WORTH_A_VIA_M = 50;
const TRIES_IN_A_RUN = 24;
const VIAS_AT_ONCE = 12;
const VIA_MOVES = [-1, 1, -3, 3, -8, 8];
/** A road is about this much longer than a track of points along it. */
const CUT_CORNERS = 1.02;
const U_TURN_M = 300;
/** Any way is better than none. */
const CUT_OFF_M = 1e9;
const MAX_REVIEWS = MAX_VIA_POINTS;
const MAX_TRIES = 3 * MAX_VIA_POINTS;
/** How many metres of extra road it is worth to follow one more metre of the track. */
const MISS_WEIGHT = { recorded: 3, sketched: 1000 };

/** Splits ascending indexes into runs of neighbours. */
function runsOf(indexes) {
  const runs = [];
  for (const index of indexes) {
    if (runs.at(-1)?.at(-1) === index - 1) runs.at(-1).push(index);
    else runs.push([index]);
  }
  return runs;
}

const spansThrough = (fit, anchors) =>
  Promise.all(anchors.slice(1).map((to, at) => spanBetween(fit, anchors[at], to)));

/** The span's longest run of missed points that no via point has been tried on, if that is worth one. */
function worstMiss({ track, tried }, span) {
  let worst = null;
  for (const run of runsOf(span.missed.filter((index) => !tried.has(index)))) {
    const lengthM = lengthOfM(track, run);
    if (lengthM > (worst?.lengthM ?? WORTH_A_VIA_M)) worst = { span, run, lengthM };
  }
  return worst;
}

async function addVia(fit, spans, { span, run }) {
  const middle = run[run.length >> 1];
  const candidates = spread(run, TRIES_IN_A_RUN).sort((a, b) => Math.abs(a - middle) - Math.abs(b - middle));
  const via = await firstViaAt(fit, candidates);
  // With no road under any of them, the map lacks this stretch.
  for (const index of via ? [via.index] : run) fit.tried.add(index);
  if (!via || (span.points && !isApart(via, span))) return;
  const halves = await spansThrough(fit, [span.from, via, span.to]);
  const cutOff = halves.filter(({ isCutOff }) => isCutOff).length;
  if (cutOff <= (span.points ? 0 : 1)) spans.splice(spans.indexOf(span), 1, ...halves);
}

/** Adds via points for the worst misses first, a few at a time so that the router never waits. */
async function addVias(fit, spans, maxSpans) {
  for (;;) {
    const room = Math.min(VIAS_AT_ONCE, maxSpans - spans.length, MAX_TRIES - fit.tries);
    const misses = spans
      .flatMap((span) => worstMiss(fit, span) ?? [])
      .sort((a, b) => b.lengthM - a.lengthM)
      .slice(0, room);
    if (misses.length === 0) return;
    fit.tries += misses.length;
    await Promise.all(misses.map((miss) => addVia(fit, spans, miss)));
  }
}

// Below, a `way` is the one or two spans that lead from an anchor to the next but one.

const turnsAtVia = ([before, after]) =>
  Boolean(before.points && after?.points && turnsBack(before.points, after.points));
const uTurnsOn = (way) => way.reduce((sum, { uTurns }) => sum + uTurns, Number(turnsAtVia(way)));

const costM = ({ kind }, way) =>
  way.reduce(
    (sum, { lengthM, missedM, isCutOff }) =>
      sum + (isCutOff ? CUT_OFF_M : lengthM) + MISS_WEIGHT[kind] * missedM,
    U_TURN_M * uTurnsOn(way),
  );

const turnsFalsely = ({ track, kind }, way) =>
  kind === 'recorded' && turnsAtVia(way) && !trackTurnsNear(track, way[0].from, way[1].to, way[0].to);

/** Whether the way turns round at its via point just where a recording does. */
function turnsWithTrack({ track, kind }, way) {
  if (kind !== 'recorded' || !turnsAtVia(way)) return false;
  const [{ from, to: via }, { to }] = way;
  const first = { index: Math.max(from.index, via.index - TURN_WITHIN_POINTS) };
  const last = { index: Math.min(to.index, via.index + TURN_WITHIN_POINTS) };
  return trackTurnsNear(track, first, last, via);
}

function isSuspect({ track }, way) {
  const lengthM = way.reduce((sum, span) => sum + span.lengthM, 0);
  const extraM = lengthM - CUT_CORNERS * trackBetweenM(track, way[0].from, way.at(-1).to);
  return extraM > WORTH_A_VIA_M || uTurnsOn(way) > 0 || way.some(({ isCutOff }) => isCutOff);
}

/** The way without its via point, and with that moved by each of these numbers of points. */
async function otherWays(fit, [{ from, to: via }, { to }], moves) {
  const near = moves
    .map((points) => via.index + points)
    .filter((index) => index > from.index && index < to.index);
  const moved = (await anchorsAt(fit, near, { via: true })).filter(
    (other) => other && isApart(other, { from, to }),
  );
  const choices = [[from, to], ...moved.map((other) => [from, other, to])];
  return Promise.all(choices.map((anchors) => spansThrough(fit, anchors)));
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
 * The router takes a via point at the end of a short spur for a slip, and leaves the spur out. Where a recording
 * turns there too, a second via point on the way in keeps it. Gives that point, or null.
 */
function viaToKeepSpur(fit, way) {
  const [{ to: via, points, lengthM }, after] = way;
  if (!via.via || !turnsWithTrack(fit, way)) return null;
  if (!footOfSpur([...points, ...after.points.slice(1)], points.length - 1)) return null;
  return { ...via, ...pointAlong(prepareLine(points), lengthM - BEFORE_SPUR_END_M) };
}

function anchorsOf(fit, spans, maxSpans) {
  const anchors = [spans[0].from];
  spans.forEach((span, at) => {
    const hasRoom = anchors.length + spans.length - at <= maxSpans;
    const via = hasRoom && viaToKeepSpur(fit, spans.slice(at, at + 2));
    anchors.push(...(via ? [via, span.to] : [span.to]));
  });
  return anchors;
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
    tries: 0,
    reviews: 0,
    // The trip may be months away, so today's closures say nothing about it.
    plan: (points) => roads.route(points, { caller, ignoreClosures: true }),
    nearestRoads: (points, withinM) => roads.nearestRoads(points, { withinM, caller }),
  };
  const anchors = await anchorStops(fit, stops);
  if (anchors.length < 2) return { anchors, strayM: fit.track.lengthM };
  const spans = await spansThrough(fit, anchors);

  const maxSpans = spans.length + MAX_VIA_POINTS;
  do await addVias(fit, spans, maxSpans);
  while (await mendVias(fit, spans));
  if (!isSketch) for (const end of ['from', 'to']) await mendEnd(fit, spans, end);

  const beyondEndsM = fit.track.lengthM - trackBetweenM(fit.track, spans[0].from, spans.at(-1).to);
  return {
    anchors: anchorsOf(fit, spans, maxSpans),
    strayM: spans.reduce((sum, { missedM }) => sum + missedM, beyondEndsM),
  };
}
