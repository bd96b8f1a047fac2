import { readRecord, readRecords } from '../storage/rows.js';
import { dropFuelLogCalls, queueCall } from '../sync/outbox-rows.js';

export const allVehicles = (sql) => readRecords(sql, 'SELECT record FROM vehicles');

export const findVehicle = (sql, id) => readRecord(sql, 'SELECT record FROM vehicles WHERE id = ?', [id]);

export const putVehicle = (sql, vehicle) =>
  sql.runAsync('INSERT OR REPLACE INTO vehicles VALUES (?, ?)', [vehicle.id, JSON.stringify(vehicle)]);

/** Enters a new vehicle, and queues it for the server. */
export async function addVehicle(sql, vehicle) {
  await putVehicle(sql, vehicle);
  await queueCall(sql, { kind: 'vehicle', id: vehicle.id, method: 'post', path: '/vehicles', body: vehicle });
}

export async function deleteVehicle(sql, id) {
  await sql.runAsync('DELETE FROM vehicles WHERE id = ?', [id]);
  await sql.runAsync('DELETE FROM fuel_entries WHERE vehicle_id = ?', [id]);
  await dropFuelLogCalls(sql, id);
}

/** Read as one JSON list, since thousands of rows are slow to hand over and to parse one by one. */
export const entriesOf = (sql, vehicleId) =>
  readRecord(
    sql,
    `SELECT printf('[%s]', group_concat(record)) AS record FROM fuel_entries WHERE vehicle_id = ?`,
    [vehicleId],
  );

/** The calls about vehicles and their logs that the server has yet to get, as `{kind, id, vehicleId}`. */
export const unsentRecords = (sql) =>
  sql.getAllAsync("SELECT DISTINCT kind, id, vehicle_id AS vehicleId FROM outbox WHERE kind != 'drive'");

export const findEntry = (sql, kind, id) =>
  readRecord(sql, 'SELECT record FROM fuel_entries WHERE kind = ? AND id = ?', [kind, id]);

export const putEntry = (sql, entry) =>
  sql.runAsync('INSERT OR REPLACE INTO fuel_entries VALUES (?, ?, ?, ?)', [
    entry.kind,
    entry.id,
    entry.vehicleId,
    JSON.stringify(entry),
  ]);

export const deleteEntry = (sql, kind, id) =>
  sql.runAsync('DELETE FROM fuel_entries WHERE kind = ? AND id = ?', [kind, id]);

/** Enters a new refuel, correction or distance in a vehicle's log, and queues it for the server. */
export async function addEntry(sql, entry) {
  const { kind, id, vehicleId, ...fields } = entry;
  const path = `/vehicles/${vehicleId}/${kind}s`;
  const call =
    kind === 'distance'
      ? { method: 'put', path: `${path}/${id}`, body: fields }
      : { method: 'post', path, body: { id, ...fields } };
  await putEntry(sql, entry);
  await queueCall(sql, { kind, id, vehicleId, ...call });
}

/** Enters a drive's legs in its vehicle's log, in place of any that it has there. */
export async function addDistance(sql, { id, vehicleId }, legs) {
  const vehicle = await findVehicle(sql, vehicleId);
  if (vehicle) await addEntry(sql, { kind: 'distance', id, vehicleId, fuelType: vehicle.fuelType, legs });
}
