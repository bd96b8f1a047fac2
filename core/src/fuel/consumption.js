const DEFAULT_CONSUMPTION = { petrol: 8, diesel: 8, electric: 18 };
const SAMPLE_RANGE = { min: 2, max: 40 };
const SAMPLES_AVERAGED = 5;
const MIN_SAMPLE_KM = 0.1;

const unusable = (rejected) => ({ value: null, rejected });

/** What the stretch from one full tank to the next says: `{value, rejected: null | reason}`. */
export function sampleBetween(from, to, { amount, recordedKm, missed }) {
  if (missed) return unusable('A refuel is missing since the last full tank.');
  const byOdometer = from.odometerKm != null && to.odometerKm != null;
  const km = byOdometer ? to.odometerKm - from.odometerKm : recordedKm;
  if (km < 0) return unusable('The odometer reads lower than at the last full tank.');
  if (km < MIN_SAMPLE_KM) return unusable('No distance since the last full tank.');

  const value = (amount * 100) / km;
  if (value < SAMPLE_RANGE.min)
    return { value, rejected: 'Too little fuel for the distance. Is a refuel missing?' };
  if (value > SAMPLE_RANGE.max) {
    const hint = byOdometer ? 'Check the odometer readings.' : 'Odometer readings cover unrecorded driving.';
    return { value, rejected: `Too much fuel for the distance. ${hint}` };
  }
  return { value, rejected: null };
}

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
