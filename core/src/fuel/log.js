// A vehicle's log holds three kinds of entry, with amounts in litres or kWh by the entry's `fuelType`:
//   {kind: 'refuel', id, at, amount, full, levelAfter, odometerKm, missedPrevious, drivenUnrecorded}
//   {kind: 'correction', id, at, level}
//   {kind: 'distance', id, legs}
import { isSameUnit } from '../units/convert.js';
import { isUnexplained, learnConsumption, sampleOf } from './consumption.js';
import { recordedMetresAt } from './odometer.js';
import { countedOnce } from './overlap.js';
import { gaugeOf, levelAfter } from './range.js';
import { findStretches, levelLeftBy } from './stretches.js';

const rank = (entry) => (entry.kind === 'correction' ? 2 : Number(entry.full || entry.levelAfter != null));

// Ties are broken by content, never by arrival, so every phone and the server read a log alike.
const byDate = (a, b) =>
  a.at - b.at ||
  (a.odometerKm ?? Number.MAX_VALUE) - (b.odometerKm ?? Number.MAX_VALUE) ||
  rank(a) - rank(b) ||
  (a.id < b.id ? -1 : 1);

// Consumption changes only at a refuel that also sets the level, so one figure serves the whole walk.
function levelAtEnd(events, totalM, { capacity, consumption }) {
  let level = capacity;
  let drivenM = 0;
  for (const { entry, atM } of events) {
    const known = entry.kind === 'correction' ? entry.level : levelLeftBy(entry, capacity);
    level = Math.min(capacity, known ?? levelAfter(level, atM - drivenM, consumption) + entry.amount);
    drivenM = atM;
  }
  return Math.min(capacity, levelAfter(level, totalM - drivenM, consumption));
}

/** Entries from when the vehicle ran on litres say nothing about kWh, nor the other way round. */
export const countsFor = ({ fuelType }, entry) => isSameUnit(entry.fuelType ?? fuelType, fuelType);

function walkLog(vehicle, allEntries) {
  const entries = allEntries.filter((entry) => countsFor(vehicle, entry));
  const dated = entries.filter(({ kind }) => kind !== 'distance').sort(byDate);
  const legs = countedOnce(entries.map((entry) => entry.legs ?? []));
  const metres = recordedMetresAt([...dated.map(({ at }) => at), Infinity], legs);
  const events = dated.map((entry, i) => ({ entry, atM: metres[i] }));
  const refuels = events.filter(({ entry }) => entry.kind === 'refuel');
  return { events, totalM: metres[dated.length], stretches: findStretches(refuels, vehicle.capacity) };
}

/** Everything that follows from a vehicle's log, whose entries come in any order. `refuels` are oldest first. */
export function readFuelLog(vehicle, entries) {
  const { events, totalM, stretches } = walkLog(vehicle, entries);
  const uncounted = entries.filter((entry) => entry.kind === 'refuel' && !countsFor(vehicle, entry));
  const refuels = [...stretches, ...uncounted.map((entry) => ({ entry, recordedKm: 0, stretch: null }))]
    .map(({ entry, recordedKm, stretch }) => ({
      ...entry,
      distanceSincePrevKm: recordedKm,
      sample: stretch && sampleOf(stretch),
    }))
    .sort(byDate);
  const learned = learnConsumption(
    vehicle,
    refuels.map(({ sample }) => sample),
  );
  const tank = { capacity: vehicle.capacity, consumption: learned.consumption };
  const currentLevel = levelAtEnd(events, totalM, tank);
  return { ...learned, currentLevel, ...gaugeOf(currentLevel, tank), refuels };
}

/** Whether to ask, before `refuel` joins the other `entries`, if the car was driven without being recorded. */
export function suggestsUnrecordedDriving(vehicle, entries, refuel) {
  const { stretch } = walkLog(vehicle, [...entries, refuel]).stretches.find(({ entry }) => entry === refuel);
  if (!stretch || stretch.missed || stretch.unrecorded) return false;
  return isUnexplained(stretch, { ...vehicle, ...readFuelLog(vehicle, entries) });
}
