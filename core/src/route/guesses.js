// A guess is one reading of which pass of the line a car is on: `{alongM, varianceM2, cost, ...}`.
// Several are carried from fix to fix, each paying for what it fails to explain, and the cheapest is shown.
import { distanceM } from '../geo/distance.js';
import { angleToLineDeg } from './line.js';
import { clamp } from './sorted.js';

const MAX_GUESSES = 5;
const SAME_GUESS_M = 15;
/** The most that one fix can count against a pass, so that no single fix decides. */
const MISFIT = 4;
const UNMATCHED = MISFIT + 0.5;
const LEAVING_THE_START = 0.5;
const TURNING_ROUND = 2;
const RIVALRY = 0.05;
const CREEP_M = 20;
const ROAD_WIDTH_M = 5;
const ALIGNED_DEG = 40;
const ACROSS_DEG = 100;
const BACKWARDS_DEG = 120;
const HOME_STRETCH_M = 400;
const HOME_BEFORE_SETTING_OFF = 16;

/** Scores a pass against a fix alone. Behind the start of the line, `alongM` turns negative. */
export function judgePass(line, pass, fix, headingDeg) {
  const toleranceM = fix.accuracyM + ROAD_WIDTH_M;
  const angleDeg = headingDeg === null ? 0 : angleToLineDeg(line, pass.alongM, toleranceM, headingDeg);
  const offCost = (Math.max(0, pass.offM - toleranceM) / toleranceM) ** 2;
  const headingCost = MISFIT * clamp((angleDeg - ALIGNED_DEG) / (ACROSS_DEG - ALIGNED_DEG), 0, 1);
  return {
    alongM: pass.alongM === 0 ? -distanceBehindM(line, fix, pass.offM) || 0 : pass.alongM,
    offM: pass.offM,
    offCost: Math.min(MISFIT, offCost),
    headingCost,
    backwards: angleDeg > BACKWARDS_DEG,
    following: offCost < 1 && angleDeg <= BACKWARDS_DEG && pass.alongM > 0,
  };
}

// The road that leads to the start is unknown, so the straight distance stands in for it. It fades to
// nothing for a car that is level with the start.
function distanceBehindM(line, fix, offM) {
  const next = line.cumulativeM.findIndex((alongM) => alongM > 0);
  if (next < 0) return 0;
  const firstM = line.cumulativeM[next];
  const behindM = (distanceM(fix, line.points[next]) ** 2 - offM ** 2 - firstM ** 2) / (2 * firstM);
  return clamp(2 * behindM, 0, offM);
}

const guessAt = (pass, fix, cost) => ({
  alongM: pass.alongM,
  lagM: 0,
  varianceM2: fix.accuracyM ** 2,
  offM: pass.offM,
  backwards: pass.backwards,
  misfit: pass.offCost + pass.headingCost,
  aligned: pass.headingCost === 0,
  unmatchedM: 0,
  pending: 0,
  cost,
});

/** With no history the earlier pass is the likelier, and a round trip is at its start, not its end. */
export function firstGuesses(line, passes, fix, headingWeight) {
  const setsOffHere = passes.some((pass) => pass.alongM < HOME_STRETCH_M);
  const isRoundTrip = distanceM(line.points[0], line.points[line.points.length - 1]) < HOME_STRETCH_M;
  const homeStretchM = Math.max(line.lengthM / 2, line.lengthM - HOME_STRETCH_M);
  return passes.map((pass) => {
    const misfit = Math.min(MISFIT, pass.offCost + headingWeight * pass.headingCost) + pass.offM / 50;
    const lateness = (0.5 * Math.max(0, pass.alongM)) / Math.max(1, line.lengthM);
    const home = isRoundTrip && setsOffHere && pass.alongM > homeStretchM ? HOME_BEFORE_SETTING_OFF : 0;
    return guessAt(pass, fix, misfit + lateness + home);
  });
}

function misfitOf(guess, pass) {
  const stillBehindTheStart = pass.alongM < 0 && guess.alongM <= ROAD_WIDTH_M;
  if (stillBehindTheStart) return pass.alongM > guess.alongM ? 0 : LEAVING_THE_START;
  return Math.min(MISFIT, pass.offCost + pass.headingCost);
}

/** What it costs a guess to have come to `pass`: nothing as expected, and more the further it has to leap. */
function leapCost(guess, pass, fix, step, surpriseM) {
  // Most of a fix's error was already in the one before.
  const spreadM = 0.7 * Math.sqrt(guess.varianceM2 + fix.accuracyM ** 2) + step.doubtM + guess.unmatchedM;
  const spreads = Math.min(Math.abs(surpriseM), Math.abs(surpriseM + guess.lagM)) / spreadM;
  const unexplained = Math.max(0, spreads ** 2 - 0.5) / 2 + Math.max(0, spreads - 2) ** 2;
  const leap = Math.min(unexplained, 6 + 4 * Math.log(1 + Math.abs(surpriseM) / 20));
  // After a long silence anything is in reach, but the nearer is the likelier.
  const farM = Math.max(0, Math.abs(surpriseM) - 2 * fix.accuracyM);
  return leap + farM / (farM + 5000);
}

/** Cars go forwards. Creeping counts for or against by the metre, so that a parked car's drift cancels out. */
function directionCost(guess, pass, step) {
  const gainedM = pass.alongM - guess.alongM;
  if (pass.backwards) return guess.backwards ? 0 : TURNING_ROUND;
  if (gainedM < -100 - 2 * step.chordM) return TURNING_ROUND;
  const limitM = Math.min(step.chordM, CREEP_M);
  return step.driftM2 === null ? -clamp(gainedM, -limitM, limitM) / CREEP_M : 0;
}

// A measured speed is far steadier than a position, so the two are blended, as in a Kalman filter.
function blend(guess, pass, fix, step, expectedM) {
  const noiseM2 = fix.accuracyM ** 2;
  const priorM2 = guess.varianceM2 + step.driftM2;
  const gain = priorM2 / (priorM2 + noiseM2);
  const lagM = clamp((1 - gain) * (expectedM - pass.alongM), -1.5 * fix.accuracyM, 1.5 * fix.accuracyM);
  return { alongM: pass.alongM + lagM, lagM, varianceM2: (1 - gain) * priorM2 };
}

/** Every way to carry one guess on to this fix, the first being that the car has left its pass. */
function carry(guess, passes, fix, step) {
  const unmatchedM = guess.unmatchedM + step.weight * step.chordM;
  const leftCost = guess.cost + UNMATCHED + (guess.offM === null ? 0 : MISFIT);
  const options = [{ ...guess, offM: null, misfit: UNMATCHED, unmatchedM, pending: 0, cost: leftCost }];
  for (const pass of passes) {
    const expectedM = guess.alongM + (pass.backwards ? -step.travelM : step.travelM);
    const surpriseM = pass.alongM - expectedM;
    const misfit = misfitOf(guess, pass);
    const moveCost = leapCost(guess, pass, fix, step, surpriseM) + directionCost(guess, pass, step);
    const steady = step.driftM2 !== null && pass.following && Math.abs(surpriseM) < 4 * fix.accuracyM;
    options.push({
      ...guessAt(pass, fix, guess.cost + moveCost + step.weight * misfit),
      ...(steady && blend(guess, pass, fix, step, expectedM)),
      pending: ((1 - step.weight) * misfit) / 2 + Math.min(0.1, Math.abs(surpriseM) / 500),
    });
  }
  return options;
}

/** Rivals pay a little for each fix, so that neither equal laps nor hours of drift unseat the leading guess. */
export const nextGuesses = (guesses, passes, fix, step) =>
  guesses.flatMap((guess, rank) =>
    carry(rank ? { ...guess, cost: guess.cost + RIVALRY } : guess, passes, fix, step),
  );

const isSameGuess = (a, b) =>
  (a.offM === null && b.offM === null) || Math.abs(a.alongM - b.alongM) <= SAME_GUESS_M;

/** The few cheapest distinct guesses, cheapest first. A `pending` misfit counts now, but does not add up. */
export function shortlist(guesses) {
  const ranked = [...guesses].sort((a, b) => a.cost + a.pending - b.cost - b.pending);
  const kept = [];
  const isNew = (guess) => !kept.some((other) => isSameGuess(other, guess));
  for (const guess of ranked) if (kept.length < MAX_GUESSES && isNew(guess)) kept.push(guess);
  // However dear, a pass that fits has to stay in the running, or a stack of wrong ones could shut it out.
  const fitting = ranked.find((guess) => guess.misfit < 1);
  if (fitting && isNew(fitting)) kept.push(fitting);
  return kept.map((guess) => ({ ...guess, cost: guess.cost - kept[0].cost }));
}
