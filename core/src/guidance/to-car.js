// "Guide me there": a guidance state of its own, beside the trip's, whose one stop is another car.
import { distanceM } from '../geo/distance.js';
import { startGuidance, withFix, withPlan } from './guidance.js';

/** A car that is still moving is routed to afresh each time that it has gone this far. */
const MOVED_M = 300;

/** `car` is `{id, label, lat, lon}`, `current` what this gave last, and `tripState` the trip's guidance. */
export function toCarState(current, car, tripState) {
  const [aimedAt] = current?.plan.stops ?? [];
  if (aimedAt?.id === car.id && distanceM(aimedAt, car) < MOVED_M) return current;
  const { fix, fixAt, plan } = tripState;
  const stops = [{ ...car, onRoad: true }];
  const started = withPlan(startGuidance(), { route: null, stops, doneStopIds: [], avoid: plan?.avoid });
  return { ...(fix ? withFix(started, fix, null, fixAt).state : started), startedAt: null };
}

/** The turns lead to the car, while the stops and their ETAs stay the trip's. */
export const toCarView = (
  tripView,
  { mode, maneuver, back, direct, estimated, ownLine, drivingSide },
  car,
) => ({
  ...tripView,
  mode,
  maneuver,
  back,
  direct,
  estimated,
  ownLine,
  drivingSide,
  toCar: car,
});
