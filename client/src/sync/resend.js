import { putDrive, queueDrive, wholeDrives } from '../drives/drive-rows.js';
import { addEntry, addVehicle, allVehicles, entriesOf } from '../garage/garage-rows.js';

/** Queues all that the phone holds, for a server that has lost some of it. What it still has, it ignores. */
export async function queueEverything(sql) {
  const vehicles = await allVehicles(sql);
  for (const vehicle of vehicles) {
    await addVehicle(sql, vehicle);
    for (const entry of await entriesOf(sql, vehicle.id)) await addEntry(sql, entry);
  }
  for (const stored of await wholeDrives(sql)) {
    // A deleted vehicle cannot be sent again, and the server refuses a drive in one that it does not know.
    const drive = vehicles.some(({ id }) => id === stored.vehicleId)
      ? stored
      : { ...stored, vehicleId: null };
    await putDrive(sql, drive, 'local');
    await queueDrive(sql, drive);
  }
}
