import { withSeedReset } from '@convoy/core/fuel/consumption';
import { MAX_VEHICLES } from '@convoy/core/schemas/vehicle';
import { eraseDeleted } from '../db/erase.js';
import { deleteInSlices, revise } from '../models/revisions.js';
import { findVehicle, insertVehicle, listVehicles, updateVehicle } from '../models/vehicles.js';
import { presentVehicle } from '../schemas/vehicles.js';
import { askFuelLog } from './fuel-reader.js';
import { alreadyDeleted, limitReached, missing } from './record-errors.js';

export async function ownVehicle(db, ownerId, id) {
  const vehicle = await findVehicle(db, ownerId, id);
  if (vehicle?.deletedAt !== null) throw missing('vehicle');
  return vehicle;
}

export const fuelOf = (db, vehicle) => askFuelLog(db, vehicle, 'figures');

export function createVehicles(app) {
  const { db, clock } = app;
  const withFuel = async (vehicle) => ({ ...presentVehicle(vehicle), ...(await fuelOf(db, vehicle)) });

  async function add(trx, values) {
    const known = await findVehicle(trx, values.ownerId, values.id);
    if (known?.deletedAt != null) throw alreadyDeleted('vehicle');
    if (known) return known;
    if ((await listVehicles(trx, values.ownerId)).length >= MAX_VEHICLES) {
      throw limitReached(`A garage holds at most ${MAX_VEHICLES} vehicles. Delete one first.`);
    }
    return insertVehicle(trx, values);
  }

  return {
    async list(ownerId) {
      const vehicles = [];
      for (const vehicle of await listVehicles(db, ownerId)) vehicles.push(await withFuel(vehicle));
      return { vehicles };
    },

    read: async (ownerId, id) => withFuel(await ownVehicle(db, ownerId, id)),

    async create(ownerId, fields) {
      const values = { ...fields, ownerId, createdAt: clock.now() };
      return withFuel(await revise(db, ownerId, (trx, revision) => add(trx, { ...values, revision })));
    },

    async update(ownerId, id, changes) {
      const vehicle = await revise(db, ownerId, async (trx, revision) => {
        const before = await ownVehicle(trx, ownerId, id);
        return updateVehicle(trx, ownerId, id, { ...withSeedReset(before, changes), revision });
      });
      return withFuel(vehicle);
    },

    async remove(ownerId, id) {
      await revise(db, ownerId, async (trx, revision) => {
        const vehicle = await findVehicle(trx, ownerId, id);
        if (!vehicle) throw missing('vehicle');
        await updateVehicle(trx, ownerId, id, { deletedAt: vehicle.deletedAt ?? clock.now(), revision });
      });
      await deleteInSlices(db, 'fuelEntries', ownerId, { vehicleId: id });
      await eraseDeleted(app);
    },
  };
}
