import { MAX_VEHICLES, fuelLevel, refuelFields, vehicleFields } from '@convoy/core/schemas/vehicle';
import { ApiFailure, checkForm } from '../api/failure.js';
import { queueCall } from '../sync/outbox-rows.js';
import * as rows from './garage-rows.js';
import { readTank } from './tanks.js';

const DAY_MS = 24 * 60 * 60_000;

async function existing(lookup, thing) {
  const record = await lookup;
  if (!record) throw new ApiFailure({ code: 'not_found', message: `This ${thing} has been deleted.` });
  return record;
}

// Only what changed is sent, so that edits to different fields on two phones both hold.
const changedFields = (record, values) =>
  Object.fromEntries(
    Object.entries(values).filter(([name, value]) => value !== undefined && value !== record[name]),
  );

const vehicleCall = (id, method, body) => ({ kind: 'vehicle', id, method, path: `/vehicles/${id}`, body });

const refuelCall = ({ kind, id, vehicleId }, method, body) => {
  return { kind, id, vehicleId, method, path: `/vehicles/${vehicleId}/refuels/${id}`, body };
};

/** Vehicles and their logs. Every change is made on the phone first, and reaches the server when it can. */
export function createGarage({ device, account, database, tanks, recorder, sync }) {
  const vehicleOf = (sql, id) => existing(rows.findVehicle(sql, id), 'vehicle');
  const refuelOf = (sql, id) => existing(rows.findEntry(sql, 'refuel', id), 'refuel');

  async function change(work) {
    await database.write(work);
    await tanks.refresh();
    sync.soon();
  }

  // A later hour of today means now: a refuel still to come would hold the level at full until then.
  function pastTime(at) {
    const now = Math.round(device.clock.now());
    const message = 'Choose today or an earlier date.';
    if (at > now + DAY_MS)
      throw new ApiFailure({ code: 'invalid_request', message, fields: { at: message } });
    return Math.min(at, now);
  }

  async function addEntry(entry) {
    await recorder.splitLeg();
    await change(async (sql) => {
      await vehicleOf(sql, entry.vehicleId);
      await rows.addEntry(sql, entry);
    });
    return entry;
  }

  return {
    store: tanks.store,
    ensureSynced: sync.sendVehicle,

    async addVehicle(values) {
      const body = { id: device.randomId(), seedConsumption: null, ...checkForm(vehicleFields, values) };
      if (tanks.store.getState().vehicles.length >= MAX_VEHICLES) {
        const message = `A garage holds at most ${MAX_VEHICLES} vehicles. Delete one first.`;
        throw new ApiFailure({ code: 'limit_reached', message });
      }
      await change((sql) => {
        const ownerId = account.store.getState().owner.id;
        return rows.addVehicle(sql, { ...body, ownerId, createdAt: device.clock.now(), deletedAt: null });
      });
      return tanks.store.getState().vehicles.find(({ id }) => id === body.id);
    },

    editVehicle: (id, values) =>
      change(async (sql) => {
        const vehicle = await vehicleOf(sql, id);
        const changes = changedFields(vehicle, checkForm(vehicleFields.partial(), values));
        await rows.putVehicle(sql, { ...vehicle, ...changes });
        await queueCall(sql, vehicleCall(id, 'patch', changes));
      }),

    async removeVehicle(id) {
      if (recorder.store.getState().drive?.vehicleId === id) {
        throw new ApiFailure({
          code: 'drive_active',
          message: 'Finish your drive before you delete this vehicle.',
        });
      }
      await change(async (sql) => {
        await rows.deleteVehicle(sql, id);
        await queueCall(sql, vehicleCall(id, 'delete'));
      });
    },

    refuels: (vehicleId) =>
      database.read(async (sql) => {
        const vehicle = await rows.findVehicle(sql, vehicleId);
        return vehicle ? (await readTank(sql, vehicle)).refuels.reverse() : [];
      }),

    async addRefuel(vehicleId, values) {
      const fields = {
        odometerKm: null,
        price: null,
        missedPrevious: false,
        ...checkForm(refuelFields, values),
      };
      return addEntry({
        kind: 'refuel',
        id: device.randomId(),
        vehicleId,
        ...fields,
        at: pastTime(fields.at),
      });
    },

    editRefuel: (id, values) =>
      change(async (sql) => {
        const refuel = await refuelOf(sql, id);
        const changes = changedFields(refuel, checkForm(refuelFields.partial(), values));
        if ('at' in changes) changes.at = pastTime(changes.at);
        await rows.putEntry(sql, { ...refuel, ...changes });
        await queueCall(sql, refuelCall(refuel, 'patch', changes));
      }),

    removeRefuel: (id) =>
      change(async (sql) => {
        const refuel = await rows.findEntry(sql, 'refuel', id);
        if (!refuel) return;
        await rows.deleteEntry(sql, 'refuel', id);
        await queueCall(sql, refuelCall(refuel, 'delete'));
      }),

    async correctLevel(vehicleId, level) {
      const at = Math.round(device.clock.now());
      await addEntry({
        kind: 'correction',
        id: device.randomId(),
        vehicleId,
        at,
        level: checkForm(fuelLevel, level),
      });
    },
  };
}
