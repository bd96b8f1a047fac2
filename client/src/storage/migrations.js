import { ApiFailure } from '../api/failure.js';

// Step N takes the database from version N to N + 1. Add steps; never edit one that has shipped.
// A record is JSON in one column. What a query filters or sorts by has a column of its own.
export const MIGRATIONS = [
  `CREATE TABLE marks (name TEXT PRIMARY KEY, value TEXT NOT NULL);

   CREATE TABLE vehicles (id TEXT PRIMARY KEY, record TEXT NOT NULL);
   CREATE TABLE fuel_entries (
     kind TEXT NOT NULL, id TEXT NOT NULL, vehicle_id TEXT NOT NULL, record TEXT NOT NULL,
     PRIMARY KEY (kind, id));
   CREATE INDEX fuel_entries_by_vehicle ON fuel_entries (vehicle_id);

   CREATE TABLE drives (
     id TEXT PRIMARY KEY, trip_id TEXT, kind TEXT NOT NULL, started_at INTEGER NOT NULL,
     state TEXT NOT NULL, record TEXT NOT NULL);
   CREATE INDEX drives_by_start ON drives (started_at, id);
   CREATE INDEX drives_by_kind ON drives (kind, started_at, id);
   CREATE INDEX drives_by_trip ON drives (trip_id);
   CREATE INDEX drives_by_state ON drives (state);
   CREATE TABLE pieces (
     drive_id TEXT NOT NULL, number INTEGER NOT NULL, packed TEXT NOT NULL,
     PRIMARY KEY (drive_id, number));

   CREATE TABLE open_points (
     ts INTEGER PRIMARY KEY, lat REAL NOT NULL, lon REAL NOT NULL, speed_kmh REAL, accuracy_m REAL);
   CREATE TABLE open_legs (seq INTEGER PRIMARY KEY, record TEXT NOT NULL);

   CREATE TABLE outbox (
     seq INTEGER PRIMARY KEY AUTOINCREMENT, kind TEXT NOT NULL, id TEXT NOT NULL, vehicle_id TEXT,
     record TEXT NOT NULL);
   CREATE INDEX outbox_by_record ON outbox (kind, id);`,

  `UPDATE fuel_entries SET record = json_set(record, '$.fuelType',
     (SELECT json_extract(record, '$.fuelType') FROM vehicles WHERE id = fuel_entries.vehicle_id))`,
];

export async function migrate(sql, steps = MIGRATIONS) {
  const { user_version: version } = await sql.getFirstAsync('PRAGMA user_version');
  if (version > steps.length) {
    const message = 'The data on this phone was saved by a newer Convoy. Update the app to open it.';
    throw new ApiFailure({ code: 'newer_data', message });
  }
  for (let next = version; next < steps.length; next += 1) {
    await sql.withTransactionAsync(() => sql.execAsync(`${steps[next]}; PRAGMA user_version = ${next + 1}`));
  }
}
