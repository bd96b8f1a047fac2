import { MAX_CAR_M_PER_S } from '../drives/fix-filter.js';
import { distanceM } from '../geo/distance.js';
import { firstGuesses, judgePass, nextGuesses, shortlist } from './guesses.js';
import { nearestOnLine, passesNear } from './line.js';
import { clamp } from './sorted.js';

export const OFF_ROUTE_M = 300;
export const BACK_ON_ROUTE_M = 280;

const OFF_LINE_M = 50;
const BACK_ON_LINE_M = 30;
const STRAY_FIXES = 3;
const WRONG_WAY_STEPS = 4;
const HEADING_FROM_KMH = { measured: 5, derived: 12 };
const STANDSTILL_KMH = 1.5;
const DEAD_RECKONING_S = 120;
const SPEED_HOLDS_S = 3.5;
const EVIDENCE_STEP_M = 12;
const PARKED_HEADING_WEIGHT = 0.25;
const CONVOY_PULL = 1.5;

const known = (figure) => (Number.isFinite(figure) && figure >= 0 ? figure : null);

/** How far the car has come since the previous fix, and how sure that is. */
function stepBetween(previous, fix) {
  const elapsedS = (fix.ts - previous.ts) / 1000;
  const chordM = distanceM(previous, fix);
  // A parked car's fixes repeat one error, so they count as evidence only once it has really moved.
  const weight = distanceM(previous.anchor, fix) >= Math.max(EVIDENCE_STEP_M, 1.5 * fix.accuracyM) ? 1 : 0;
  const step = { chordM, weight, travelM: chordM, driftM2: null };
  // After a leap that no car could make, the earlier fixes were wrong and say nothing about this one.
  const continues =
    elapsedS >= 0 && elapsedS <= DEAD_RECKONING_S && chordM <= MAX_CAR_M_PER_S * elapsedS + OFF_ROUTE_M;
  if (!continues) return { ...step, doubtM: Infinity };

  const silenceM = Math.min(0.5 * elapsedS ** 2, 10 * elapsedS);
  if (previous.measuredKmh === null || fix.measuredKmh === null)
    return { ...step, doubtM: silenceM + chordM / 2 };

  const meanKmh = (previous.measuredKmh + fix.measuredKmh) / 2;
  const drivenM = meanKmh < STANDSTILL_KMH ? 0 : (meanKmh / 3.6) * elapsedS;
  if (elapsedS > SPEED_HOLDS_S || chordM > drivenM + 4 * fix.accuracyM) {
    return { ...step, travelM: Math.max(chordM, drivenM), doubtM: silenceM + chordM / 2 };
  }
  const driftM2 = (0.4 * elapsedS ** 2) ** 2 + (0.04 * drivenM) ** 2;
  return { ...step, travelM: drivenM, doubtM: silenceM + drivenM / 4, driftM2 };
}

function readFix({ ts, lat, lon, speedKmh, speedMeasured, headingDeg, accuracyM }) {
  return {
    ts,
    lat,
    lon,
    accuracyM: Math.max(3, known(accuracyM) ?? 10),
    measuredKmh: speedMeasured === false ? null : known(speedKmh),
    headingDeg: known(headingDeg),
    headingCounts: !(
      known(speedKmh) !== null &&
      speedKmh < HEADING_FROM_KMH[speedMeasured === false ? 'derived' : 'measured']
    ),
  };
}

function guessesFor(line, previous, fix, step, near) {
  const judge = (headingDeg) => near.map((pass) => judgePass(line, pass, fix, headingDeg));
  if (!previous?.guesses.length) {
    return firstGuesses(line, judge(fix.headingDeg), fix, fix.headingCounts ? 1 : PARKED_HEADING_WEIGHT);
  }
  return nextGuesses(previous.guesses, judge(fix.headingCounts ? fix.headingDeg : null), fix, step);
}

function countStrays(previous, fix, best) {
  const soFar = previous?.strayFixes ?? 0;
  const isWithin = (limitM) => (best?.offM ?? Infinity) <= Math.max(limitM, 1.5 * fix.accuracyM);
  // Crossing the line is not coming back to it.
  if (soFar === STRAY_FIXES) return isWithin(BACK_ON_LINE_M) && best.aligned ? 0 : soFar;
  return isWithin(OFF_LINE_M) ? 0 : soFar + 1;
}

function countWrongWay(previous, step, best) {
  const soFar = previous?.wrongWaySteps ?? 0;
  if (!step?.weight) return soFar;
  return best?.backwards ? Math.min(WRONG_WAY_STEPS, soFar + 1) : 0;
}

/**
 * Follows one car along a line, a fix at a time. The result is plain JSON, to be passed back in with the
 * next fix on the same line; the rest of its fields are that memory.
 *
 * - `alongRouteM`: negative behind the start. Off route it stays where the car left.
 * - `offM`: the distance to the nearest part of the line. `offRoute`: more than 300 m.
 * - `offLine`: more than 50 m from its own pass for several fixes. `wrongWay`: driving it backwards.
 */
export function trackProgress(line, previous, rawFix) {
  const fix = readFix(rawFix);
  const step = previous && stepBetween(previous, fix);
  const near = passesNear(line, fix, OFF_ROUTE_M);
  const nearest = near.length ? near.reduce((a, b) => (b.offM < a.offM ? b : a)) : nearestOnLine(line, fix);
  const guesses = shortlist(guessesFor(line, previous, fix, step, near));
  const [best] = guesses;
  const offRoute = nearest.offM > (previous?.offRoute ? BACK_ON_ROUTE_M : OFF_ROUTE_M);
  const strayFixes = offRoute ? STRAY_FIXES : countStrays(previous, fix, best);
  const wrongWaySteps = countWrongWay(previous, step, best);
  return {
    alongRouteM: clamp((best ?? nearest).alongM, -OFF_ROUTE_M, line.lengthM),
    offM: nearest.offM,
    offRoute,
    offLine: strayFixes === STRAY_FIXES,
    wrongWay: wrongWaySteps === WRONG_WAY_STEPS,
    ts: fix.ts,
    lat: fix.lat,
    lon: fix.lon,
    measuredKmh: fix.measuredKmh,
    anchor: step?.weight === 0 ? previous.anchor : { lat: fix.lat, lon: fix.lon },
    strayFixes,
    wrongWaySteps,
    guesses,
  };
}

/** Settles a late joiner between passes that fit equally, as on laps, by where the other cars are. */
export function leanTowards(progress, othersAlongM) {
  if (progress.guesses.length < 2) return progress;
  const guesses = shortlist(
    progress.guesses.map((guess) => {
      const apartM = Math.min(...othersAlongM.map((alongM) => Math.abs(alongM - guess.alongM)));
      return { ...guess, cost: guess.cost + (CONVOY_PULL * apartM) / (apartM + 1000) };
    }),
  );
  return { ...progress, guesses, alongRouteM: guesses[0].alongM };
}
