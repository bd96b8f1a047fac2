const FLOAT = 'double precision';

const required = (column) => column.notNull();

/**
 * Every record belongs to a user, and notes which of that user's revisions last changed it. Its id is made by
 * a client and is unique for its owner only, so no answer tells whether someone else has used it.
 */
const ownedTable = (db, name) =>
  db.schema
    .createTable(name)
    .addColumn('owner_id', 'text', (column) => column.notNull().references('users.id').onDelete('cascade'))
    .addColumn('revision', 'bigint', required);

const index = (db, table, name, columns) =>
  db.schema.createIndex(`${table}_by_${name}`).on(table).columns(columns).execute();

export async function up(db) {
  await ownedTable(db, 'revisions').addPrimaryKeyConstraint('revisions_key', ['owner_id']).execute();

  await ownedTable(db, 'vehicles')
    .addColumn('id', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('fuel_type', 'text', required)
    .addColumn('capacity', FLOAT, required)
    .addColumn('seed_consumption', FLOAT)
    .addColumn('created_at', 'bigint', required)
    .addColumn('deleted_at', 'bigint')
    .addPrimaryKeyConstraint('vehicles_key', ['owner_id', 'id'])
    .execute();

  await ownedTable(db, 'fuel_entries')
    .addColumn('kind', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('vehicle_id', 'text', required)
    .addColumn('details', 'text')
    .addPrimaryKeyConstraint('fuel_entries_key', ['owner_id', 'kind', 'id'])
    .addForeignKeyConstraint(
      'fuel_entries_vehicle',
      ['owner_id', 'vehicle_id'],
      'vehicles',
      ['owner_id', 'id'],
      (key) => key.onDelete('cascade'),
    )
    .execute();
  await index(db, 'fuel_entries', 'vehicle', ['owner_id', 'vehicle_id']);

  await ownedTable(db, 'drives')
    .addColumn('id', 'text', required)
    .addColumn('vehicle_id', 'text')
    .addColumn('trip_id', 'text')
    .addColumn('title', 'text', required)
    .addColumn('started_at', 'bigint', required)
    .addColumn('ended_at', 'bigint', required)
    .addColumn('distance_km', FLOAT, required)
    .addColumn('moving_time_s', 'integer', required)
    .addColumn('top_speed_kmh', FLOAT, required)
    .addColumn('fuel_used', FLOAT)
    .addColumn('fuel_type', 'text')
    .addColumn('piece_count', 'integer', required)
    .addColumn('complete', 'integer', required)
    .addPrimaryKeyConstraint('drives_key', ['owner_id', 'id'])
    .execute();
  await index(db, 'drives', 'start', ['owner_id', 'started_at', 'id']);

  await db.schema
    .createTable('drive_pieces')
    .addColumn('owner_id', 'text', required)
    .addColumn('drive_id', 'text', required)
    .addColumn('number', 'integer', required)
    .addColumn('packed', 'text', required)
    .addPrimaryKeyConstraint('drive_pieces_key', ['owner_id', 'drive_id', 'number'])
    .addForeignKeyConstraint(
      'drive_pieces_drive',
      ['owner_id', 'drive_id'],
      'drives',
      ['owner_id', 'id'],
      (key) => key.onDelete('cascade'),
    )
    .execute();

  await ownedTable(db, 'deleted_drives')
    .addColumn('id', 'text', required)
    .addPrimaryKeyConstraint('deleted_drives_key', ['owner_id', 'id'])
    .execute();

  for (const table of ['vehicles', 'fuel_entries', 'drives', 'deleted_drives']) {
    await index(db, table, 'revision', ['owner_id', 'revision']);
  }
}
