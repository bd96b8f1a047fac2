import { MAX_FUEL_LOG_BYTES, MAX_FUEL_LOG_ENTRIES } from '@convoy/core/schemas/vehicle';
import { findEntry, saveEntry, sizeOfLog } from '../models/fuel-entries.js';
import { revise } from '../models/revisions.js';
import { findVehicle } from '../models/vehicles.js';
import { askFuelLog } from './fuel-reader.js';
import { alreadyDeleted, idTaken, limitReached, missing } from './record-errors.js';
import { ownVehicle } from './vehicles.js';

/** Adds an entry unless it is there already. With `replace`, it takes the place of the one that is. */
export async function addEntry(trx, ownerId, revision, entry, { replace = false } = {}) {
  const known = await findEntry(trx, ownerId, entry.kind, entry.id);
  if (known && known.vehicleId !== entry.vehicleId) throw idTaken();
  if (known?.deleted) throw alreadyDeleted(entry.kind);
  if (known && !replace) return;
  const fuelType = entry.fuelType ?? (await findVehicle(trx, ownerId, entry.vehicleId)).fuelType;
  await saveEntry(trx, ownerId, revision, { ...entry, fuelType });
  const { bytes, count } = await sizeOfLog(trx, ownerId, entry.vehicleId);
  if (bytes > MAX_FUEL_LOG_BYTES || count > MAX_FUEL_LOG_ENTRIES) {
    throw limitReached('This vehicle’s fuel log is full. Add the vehicle again to start a new one.');
  }
}

export function createFuelLog({ db }) {
  const changeLog = (ownerId, vehicleId, change) =>
    revise(db, ownerId, async (trx, revision) => {
      const vehicle = await ownVehicle(trx, ownerId, vehicleId);
      await change(trx, revision, vehicle);
      return vehicle;
    });

  async function readRefuel(vehicle, id) {
    const refuel = await askFuelLog(db, vehicle, 'refuel', id);
    if (!refuel) throw missing('refuel');
    return refuel;
  }

  async function knownRefuel(trx, vehicle, id) {
    const refuel = await findEntry(trx, vehicle.ownerId, 'refuel', id);
    if (refuel?.vehicleId !== vehicle.id) throw missing('refuel');
    return refuel;
  }

  return {
    refuelsAsJson: async (ownerId, vehicleId) =>
      askFuelLog(db, await ownVehicle(db, ownerId, vehicleId), 'refuelsAsJson'),

    async addRefuel(ownerId, vehicleId, refuel) {
      const vehicle = await changeLog(ownerId, vehicleId, (trx, revision) =>
        addEntry(trx, ownerId, revision, { kind: 'refuel', vehicleId, ...refuel }),
      );
      return readRefuel(vehicle, refuel.id);
    },

    async editRefuel(ownerId, vehicleId, id, changes) {
      const vehicle = await changeLog(ownerId, vehicleId, async (trx, revision, owned) => {
        const refuel = await knownRefuel(trx, owned, id);
        if (refuel.deleted) throw missing('refuel');
        await saveEntry(trx, ownerId, revision, { ...refuel, ...changes });
      });
      return readRefuel(vehicle, id);
    },

    removeRefuel: (ownerId, vehicleId, id) =>
      changeLog(ownerId, vehicleId, async (trx, revision, vehicle) => {
        await saveEntry(trx, ownerId, revision, { ...(await knownRefuel(trx, vehicle, id)), deleted: true });
      }),

    correctLevel: (ownerId, vehicleId, correction) =>
      changeLog(ownerId, vehicleId, (trx, revision) =>
        addEntry(trx, ownerId, revision, { kind: 'correction', vehicleId, ...correction }),
      ),

    setDistance: (ownerId, vehicleId, id, distance) =>
      changeLog(ownerId, vehicleId, (trx, revision) =>
        addEntry(trx, ownerId, revision, { kind: 'distance', id, vehicleId, ...distance }, { replace: true }),
      ),
  };
}
