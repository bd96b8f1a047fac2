import { MAX_FUEL_LOG_BYTES } from '@convoy/core/schemas/vehicle';
import { findEntry, logBytes, saveEntry } from '../models/fuel-entries.js';
import { revise } from '../models/revisions.js';
import { presentEntry } from '../schemas/vehicles.js';
import { alreadyDeleted, idTaken, limitReached, missing } from './record-errors.js';
import { fuelOf, ownVehicle } from './vehicles.js';

/** Adds an entry unless it is there already. With `replace`, it takes the place of the one that is. */
export async function addEntry(trx, ownerId, revision, entry, { replace = false } = {}) {
  const known = await findEntry(trx, ownerId, entry.kind, entry.id);
  if (known && known.vehicleId !== entry.vehicleId) throw idTaken();
  if (known?.deleted) throw alreadyDeleted(entry.kind);
  if (known && !replace) return;
  await saveEntry(trx, ownerId, revision, entry);
  if ((await logBytes(trx, ownerId, entry.vehicleId)) > MAX_FUEL_LOG_BYTES) {
    throw limitReached('This vehicle’s fuel log is full. Add the vehicle again to start a new one.');
  }
}

export function createFuelLog({ db }) {
  const changeLog = (ownerId, vehicleId, change) =>
    revise(db, ownerId, async (trx, revision) => {
      const vehicle = await ownVehicle(trx, ownerId, vehicleId);
      return change(trx, revision, vehicle);
    });

  async function readRefuel(trx, vehicle, id) {
    const { refuels } = await fuelOf(trx, vehicle);
    return presentEntry(refuels.find((refuel) => refuel.id === id));
  }

  async function knownRefuel(trx, vehicle, id) {
    const refuel = await findEntry(trx, vehicle.ownerId, 'refuel', id);
    if (refuel?.vehicleId !== vehicle.id) throw missing('refuel');
    return refuel;
  }

  return {
    async listRefuels(ownerId, vehicleId) {
      const { refuels } = await fuelOf(db, await ownVehicle(db, ownerId, vehicleId));
      return { refuels: refuels.reverse().map(presentEntry) };
    },

    addRefuel: (ownerId, vehicleId, { id, ...fields }) =>
      changeLog(ownerId, vehicleId, async (trx, revision, vehicle) => {
        await addEntry(trx, ownerId, revision, { kind: 'refuel', id, vehicleId, ...fields });
        return readRefuel(trx, vehicle, id);
      }),

    editRefuel: (ownerId, vehicleId, id, changes) =>
      changeLog(ownerId, vehicleId, async (trx, revision, vehicle) => {
        const refuel = await knownRefuel(trx, vehicle, id);
        if (refuel.deleted) throw missing('refuel');
        await saveEntry(trx, ownerId, revision, { ...refuel, ...changes });
        return readRefuel(trx, vehicle, id);
      }),

    removeRefuel: (ownerId, vehicleId, id) =>
      changeLog(ownerId, vehicleId, async (trx, revision, vehicle) => {
        await saveEntry(trx, ownerId, revision, { ...(await knownRefuel(trx, vehicle, id)), deleted: true });
      }),

    correctLevel: (ownerId, vehicleId, { id, at, level }) =>
      changeLog(ownerId, vehicleId, (trx, revision) =>
        addEntry(trx, ownerId, revision, { kind: 'correction', id, vehicleId, at, level }),
      ),

    setDistance: (ownerId, vehicleId, id, legs) =>
      changeLog(ownerId, vehicleId, (trx, revision) =>
        addEntry(trx, ownerId, revision, { kind: 'distance', id, vehicleId, legs }, { replace: true }),
      ),
  };
}
