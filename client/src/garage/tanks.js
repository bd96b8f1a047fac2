import { drivenM } from '@convoy/core/drives/recording';
import { readFuelLog } from '@convoy/core/fuel/log';
import { gaugeOf, levelAfter } from '@convoy/core/fuel/range';
import { createStore } from 'zustand/vanilla';
import { readLegs, readRecording } from '../recorder/recording-rows.js';
import { readMark } from '../storage/rows.js';
import { allVehicles, entriesOf, unsentRecords } from './garage-rows.js';

const EMPTY = { loaded: false, vehicles: [], lastUsedId: null };
const UNREAD = { vehicles: [], refuelLogs: new Map(), recording: null };
const SHOW_EVERY_M = 1000;

/** A vehicle's entries, with what the open drive has covered so far. */
export async function readLog(sql, vehicleId) {
  const entries = await entriesOf(sql, vehicleId);
  const recording = await readRecording(sql);
  if (recording?.drive.vehicleId === vehicleId)
    entries.push({ kind: 'distance', legs: await readLegs(sql, recording) });
  return entries;
}

async function readGarage(sql) {
  const unsentIds = new Set((await unsentRecords(sql)).flatMap(({ id, vehicleId }) => [id, vehicleId]));
  const withSyncState = (record) => ({ ...record, syncState: unsentIds.has(record.id) ? 'local' : 'synced' });
  const vehicles = [];
  const refuelLogs = new Map();
  for (const vehicle of await allVehicles(sql)) {
    const { refuels, ...fuel } = readFuelLog(vehicle, await readLog(sql, vehicle.id));
    refuelLogs.set(vehicle.id, refuels.reverse().map(withSyncState));
    vehicles.push(withSyncState({ ...vehicle, ...fuel }));
  }
  vehicles.sort((a, b) => a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1));
  return {
    vehicles,
    refuelLogs,
    lastUsedId: await readMark(sql, 'lastUsedId'),
    recording: await readRecording(sql),
  };
}

/** The garage's store. Logs are read when they change; in between, a level falls by plain subtraction. */
export function createTanks({ database }) {
  const store = createStore(() => ({ ...EMPTY, revision: 0 }));
  let read = UNREAD;
  let shownM = 0;

  function vehicleAfter(recording) {
    const { drive } = recording;
    const vehicle = read.vehicles.find(({ id }) => id === drive.vehicleId);
    if (!vehicle) return null;
    const readM = read.recording?.drive.id === drive.id ? drivenM(read.recording) : 0;
    const sinceM = Math.max(0, drivenM(recording) - readM);
    const currentLevel = levelAfter(vehicle.currentLevel, sinceM, vehicle.consumption);
    return { ...vehicle, currentLevel, ...gaugeOf(currentLevel, vehicle) };
  }

  const show = (state) => store.setState(({ revision }) => ({ ...state, revision: revision + 1 }));

  return {
    store,
    vehicleAfter,
    /** Newest first. */
    refuelsOf: (vehicleId) => read.refuelLogs.get(vehicleId) ?? [],

    async refresh() {
      read = await database.read(readGarage);
      show({ loaded: true, vehicles: read.vehicles, lastUsedId: read.lastUsedId });
    },

    /** Lets the garage's list follow the open drive, without redrawing it for every fix. */
    follow(recording) {
      const { distanceM } = recording.track.metrics;
      if (Math.abs(distanceM - shownM) < SHOW_EVERY_M) return;
      shownM = distanceM;
      const driven = vehicleAfter(recording);
      store.setState({
        vehicles: read.vehicles.map((vehicle) => (vehicle.id === driven?.id ? driven : vehicle)),
      });
    },

    clear() {
      read = UNREAD;
      show(EMPTY);
    },
  };
}
