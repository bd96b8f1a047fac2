/** The level that a refuel is known to have ended at, or null. */
export const levelLeftBy = ({ full, levelAfter }, capacity) =>
  full ? capacity : levelAfter == null ? null : Math.min(capacity, levelAfter);

const NOTHING = { used: 0, recordedKm: 0, missed: false, unrecorded: false };

const joined = (a, b) => ({
  used: a.used + b.used,
  recordedKm: a.recordedKm + b.recordedKm,
  missed: a.missed || Boolean(b.missed),
  unrecorded: a.unrecorded || Boolean(b.unrecorded),
});

/**
 * Walks a vehicle's refuels in date order, each as `{entry, atM}` with the metres recorded up to it. Gives
 * each its `recordedKm` since the last known level, and the `stretch` that it ends, if any.
 */
export function findStretches(refuels, capacity) {
  const found = [];
  let known = null;
  let since = NOTHING;
  let reading = null;
  for (const { entry, atM } of refuels) {
    const recordedKm = (atM - (known?.atM ?? 0)) / 1000;
    const level = levelLeftBy(entry, capacity);
    const { amount: used, missedPrevious: missed, drivenUnrecorded: unrecorded, odometerKm } = entry;
    since = joined(since, { used, recordedKm: 0, missed, unrecorded });
    const result = { entry, recordedKm, stretch: null };
    found.push(result);
    if (level === null) continue;

    if (known)
      result.stretch = { ...since, used: since.used + (known.level - level), recordedKm, odometerKm: null };
    [known, since] = [{ atM, level }, NOTHING];
    reading?.results.push(result);
    if (odometerKm == null) continue;

    // Two readings cover unrecorded driving too, so every stretch between them becomes one.
    if (reading) {
      const whole = reading.results.map(({ stretch }) => stretch).reduce(joined);
      for (const between of reading.results) between.stretch = null;
      result.stretch = { ...whole, odometerKm: odometerKm - reading.odometerKm };
    }
    reading = { odometerKm, results: [] };
  }
  return found;
}
