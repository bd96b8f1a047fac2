import { sql } from 'kysely';

/** Each fuel entry names its fuel, so that litres stay litres when a vehicle is changed to electric. */
export async function up(db) {
  await sql`
    UPDATE fuel_entries SET details = '{"fuelType":"' || (
      SELECT fuel_type FROM vehicles
      WHERE vehicles.owner_id = fuel_entries.owner_id AND vehicles.id = fuel_entries.vehicle_id
    ) || '",' || substr(details, 2)
    WHERE details IS NOT NULL`.execute(db);

  // A long log is read a page at a time, in this order.
  await db.schema.dropIndex('fuel_entries_by_vehicle').execute();
  await db.schema
    .createIndex('fuel_entries_by_vehicle')
    .on('fuel_entries')
    .columns(['owner_id', 'vehicle_id', 'kind', 'id'])
    .execute();
}
