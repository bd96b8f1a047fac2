// How far a car has driven. Its own phone counts that fix by fix, and the others follow the count.
import { MAX_CAR_M_PER_S } from '../drives/fix-filter.js';
import { distanceM } from '../geo/distance.js';
import { clamp } from '../route/sorted.js';
import { isStopped } from './publishing.js';

const UNBROKEN_S = 5;
/** Positions are measured against one this far back, since the noise of every short step would add up. */
const STRIDE_M = 10;
const WILD_M = 20;
const STANDSTILL_KMH = 1.5;
/** How much of the difference between the positions' count and the speed's is made good each second. */
const PULL = { measured: 0.015, derived: 0.7 };
const DRIFT_SHARE = 0.005;
const GUESS_DOUBT_SHARE = 0.25;
const WINDING_SHARE = 1.6;

const pointOf = ({ lat, lon }) => ({ lat, lon });
const meanSpeed = (a, b) => ((a.speedKmh ?? b.speedKmh ?? 0) + (b.speedKmh ?? a.speedKmh ?? 0)) / 2 / 3.6;
const hasStood = (a, b) =>
  isStopped(a.speedKmh) && isStopped(b.speedKmh) && distanceM(a, b) <= 2 * (a.accuracyM + b.accuracyM);

/**
 * My own odometer after `fix`, which follows `last`. Its `metres` start again at 0 after a break in the fixes,
 * which tells the others that the way between is unknown. Speed is steady but may be a percent or two out,
 * and positions are noisy but right in the long run, so the count follows the one and is pulled to the other.
 */
export function advanceOdometer(odometer, last, fix) {
  const elapsedS = odometer ? (fix.ts - last.ts) / 1000 : Infinity;
  const continues = elapsedS > 0 && elapsedS <= UNBROKEN_S && (fix.link ?? 'continues') === 'continues';
  if (odometer && !continues && hasStood(last, fix)) return odometer;
  if (!continues) return { metres: 0, stride: pointOf(fix), strideAtM: 0 };

  const measured = fix.speedMeasured !== false && fix.speedKmh !== null;
  const speed = meanSpeed(last, fix);
  // The stride is left where it is, since some phones say 0 for a speed that they do not know.
  if (speed * 3.6 < STANDSTILL_KMH) return odometer;
  const bySpeedM = odometer.metres + speed * elapsedS;
  const strideM = distanceM(odometer.stride, fix);
  const within = (figureM, marginM) =>
    clamp(figureM, -2 * fix.accuracyM - marginM, 2 * fix.accuracyM + marginM);
  // One wild fix counts for little, but a speed that is plainly wrong does not hold the count back.
  const surpriseM = within(odometer.strideAtM + strideM - bySpeedM, WILD_M);
  const noiseM = within(surpriseM, STRIDE_M);
  const pull = Math.min(1, PULL[measured ? 'measured' : 'derived'] * elapsedS);
  const metres = Math.max(odometer.metres, bySpeedM + pull * noiseM + surpriseM - noiseM);
  if (strideM < Math.max(STRIDE_M, fix.accuracyM)) return { ...odometer, metres };
  return { metres, stride: pointOf(fix), strideAtM: bySpeedM + surpriseM };
}

/** `{metres, doubtM}` between two reports of a car: by its odometer if that makes sense, or else a guess. */
function stepBetween(from, to) {
  const elapsedS = (to.ts - from.ts) / 1000;
  const chordM = distanceM(from, to);
  const noiseM = from.accuracyM + to.accuracyM + WILD_M;
  const countedM = Number.isFinite(from.odometerM) && to.odometerM > 0 ? to.odometerM - from.odometerM : NaN;
  if (countedM >= Math.max(0, 0.95 * chordM - noiseM) && countedM <= MAX_CAR_M_PER_S * elapsedS + noiseM) {
    return { metres: countedM, doubtM: DRIFT_SHARE * countedM };
  }
  if (hasStood(from, to)) return { metres: 0, doubtM: 0 };
  if (elapsedS <= UNBROKEN_S) return { metres: chordM, doubtM: 2 * DRIFT_SHARE * chordM };
  const bySpeedM = meanSpeed(from, to) * elapsedS;
  const metres = Math.max(to.odometerM ?? 0, clamp(bySpeedM, chordM, WINDING_SHARE * chordM));
  return { metres, doubtM: GUESS_DOUBT_SHARE * metres + Math.min(chordM, Math.abs(bySpeedM - chordM)) };
}

/**
 * Gives a report its `drivenM` and `driftM` from the car's `latest` one. Both only grow with time, and between
 * two reports the second tells how wrong the first may have gone.
 */
export function withDistance(latest, report) {
  if (!latest) return { ...report, drivenM: 0, driftM: 0 };
  const sign = report.ts < latest.ts ? -1 : 1;
  const { metres, doubtM } = sign > 0 ? stepBetween(latest, report) : stepBetween(report, latest);
  return { ...report, drivenM: latest.drivenM + sign * metres, driftM: latest.driftM + sign * doubtM };
}
