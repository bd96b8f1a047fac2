import { isSameUnit } from '../units/convert.js';

const DEFAULT_CONSUMPTION = { petrol: 8, diesel: 8, electric: 18 };
const SAMPLE_RANGE = { min: 2, max: 40 };
const SAMPLES_AVERAGED = 5;
const MIN_SAMPLE_KM = 0.1;
const FAR_MORE = 1.5;
const FAR_MORE_OF_TANK = 0.1;

const unusable = (rejected) => ({ value: null, rejected });

/**
 * What a stretch between two known levels says: `{value, rejected: null | reason}`. A stretch is
 * `{used, recordedKm, odometerKm, missed, unrecorded}`, where `odometerKm` is null without both readings.
 */
export function sampleOf({ used, recordedKm, odometerKm, missed, unrecorded }) {
  if (missed) return unusable('A refuel is missing since the last full tank.');
  const byOdometer = odometerKm !== null;
  if (unrecorded && !byOdometer) return unusable('Some driving since the last full tank was not recorded.');
  const km = odometerKm ?? recordedKm;
  if (km < 0) return unusable('The odometer reads lower than at the last full tank.');
  if (km < MIN_SAMPLE_KM) return unusable('No distance since the last full tank.');

  const value = (used * 100) / km;
  if (value < SAMPLE_RANGE.min)
    return { value, rejected: 'Too little fuel for the distance. Is a refuel missing?' };
  if (value > SAMPLE_RANGE.max) {
    const hint = byOdometer ? 'Check the odometer readings.' : 'Odometer readings cover unrecorded driving.';
    return { value, rejected: `Too much fuel for the distance. ${hint}` };
  }
  return { value, rejected: null };
}

/** Whether a stretch rests on recorded driving, and used far more than that explains. */
export function isUnexplained({ used, recordedKm, odometerKm }, { consumption, capacity }) {
  if (odometerKm !== null || recordedKm < MIN_SAMPLE_KM) return false;
  const explained = (recordedKm * consumption) / 100;
  return used > Math.max(explained * FAR_MORE, explained + capacity * FAR_MORE_OF_TANK);
}

/** A starting figure in litres says nothing about kWh, so a change between them drops it. */
export const withSeedReset = (vehicle, changes) =>
  isSameUnit(vehicle.fuelType, changes.fuelType ?? vehicle.fuelType)
    ? changes
    : { seedConsumption: null, ...changes };

export function learnConsumption({ fuelType, seedConsumption }, samples) {
  const used = samples.filter((sample) => sample && !sample.rejected).slice(-SAMPLES_AVERAGED);
  const learnedConsumption = used.length
    ? used.reduce((sum, { value }) => sum + value, 0) / used.length
    : null;
  return {
    learnedConsumption,
    sampleCount: used.length,
    consumption: learnedConsumption ?? seedConsumption ?? DEFAULT_CONSUMPTION[fuelType],
  };
}
