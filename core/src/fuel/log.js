import { learnConsumption, sampleBetween } from './consumption.js';
import { recordedMetresAt } from './odometer.js';
import { countedOnce } from './overlap.js';
import { gaugeOf, levelAfter } from './range.js';

const rank = (entry) => (entry.kind === 'correction' ? 2 : Number(entry.full));

// Ties are broken by content, never by arrival, so every phone and the server read a log alike.
const byDate = (a, b) =>
  a.at - b.at ||
  (a.odometerKm ?? Number.MAX_VALUE) - (b.odometerKm ?? Number.MAX_VALUE) ||
  rank(a) - rank(b) ||
  (a.id < b.id ? -1 : 1);

function withSamples(refuels) {
  let lastFull = null;
  let amount = 0;
  let missed = false;
  return refuels.map(({ entry, atM }) => {
    amount += entry.amount;
    missed ||= entry.missedPrevious;
    const recordedKm = (atM - (lastFull?.atM ?? 0)) / 1000;
    const sample =
      entry.full && lastFull ? sampleBetween(lastFull.entry, entry, { amount, recordedKm, missed }) : null;
    if (entry.full) [lastFull, amount, missed] = [{ entry, atM }, 0, false];
    return { ...entry, distanceSincePrevKm: recordedKm, sample };
  });
}

// Consumption changes only at a full tank, which also resets the level, so one figure serves the whole walk.
function levelAtEnd(events, totalM, { capacity, consumption }) {
  let level = capacity;
  let drivenM = 0;
  for (const { entry, atM } of events) {
    if (entry.kind === 'correction') level = entry.level;
    else level = entry.full ? capacity : levelAfter(level, atM - drivenM, consumption) + entry.amount;
    level = Math.min(capacity, level);
    drivenM = atM;
  }
  return Math.min(capacity, levelAfter(level, totalM - drivenM, consumption));
}

/**
 * Everything that follows from a vehicle's log. Its entries, in any order, are
 * `{kind: 'refuel', id, at, amount, full, odometerKm, missedPrevious}`, `{kind: 'correction', id, at, level}`
 * and `{kind: 'distance', id, legs}`. The answer's `refuels` are oldest first.
 */
export function readFuelLog(vehicle, entries) {
  const dated = entries.filter(({ kind }) => kind !== 'distance').sort(byDate);
  const legs = countedOnce(entries.map((entry) => entry.legs ?? []));
  const metres = recordedMetresAt([...dated.map(({ at }) => at), Infinity], legs);
  const events = dated.map((entry, i) => ({ entry, atM: metres[i] }));

  const refuels = withSamples(events.filter(({ entry }) => entry.kind === 'refuel'));
  const learned = learnConsumption(
    vehicle,
    refuels.map(({ sample }) => sample),
  );
  const tank = { capacity: vehicle.capacity, consumption: learned.consumption };
  const currentLevel = levelAtEnd(events, metres[dated.length], tank);
  return { ...learned, currentLevel, ...gaugeOf(currentLevel, tank), refuels };
}
