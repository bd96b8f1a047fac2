import { sql } from 'kysely';

const required = (column) => column.notNull();
const ownedBy = (target) => (column) => column.notNull().references(target).onDelete('cascade');

export async function up(db) {
  await db.schema
    .createTable('trips')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('name', 'text', required)
    .addColumn('leader_id', 'text', (column) => column.references('users.id').onDelete('set null'))
    .addColumn('invite_code', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('revision', 'integer', required)
    .addColumn('route_version', 'integer', required)
    .addColumn('route_reason', 'text', required)
    .addColumn('created_at', 'bigint', required)
    .addColumn('started_at', 'bigint')
    .addColumn('ended_at', 'bigint')
    .addColumn('end_reason', 'text')
    .addColumn('due_at', 'bigint')
    .addColumn('due_reason', 'text')
    .execute();

  // Apart from the trip's row, which is rewritten far more often than a long line.
  await db.schema
    .createTable('trip_plans')
    .addColumn('trip_id', 'text', (column) => ownedBy('trips.id')(column).primaryKey())
    .addColumn('plan', 'text', required)
    .execute();

  await db.schema
    .createTable('trip_members')
    .addColumn('trip_id', 'text', ownedBy('trips.id'))
    // No cascade: only the trip's rules take a member out, since they also hand on the lead.
    .addColumn('user_id', 'text', (column) => column.notNull().references('users.id'))
    .addColumn('vehicle_id', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('slot', 'integer', required)
    .addColumn('paused', 'integer', required)
    .addColumn('removed', 'integer', required)
    .addColumn('has_led', 'integer', required)
    .addColumn('has_driven', 'integer', required)
    .addColumn('under_way', 'integer', required)
    .addColumn('joined_at', 'bigint', required)
    .addColumn('entered_at', 'bigint', required)
    .addColumn('left_at', 'bigint')
    .addPrimaryKeyConstraint('trip_members_key', ['trip_id', 'user_id'])
    .execute();

  await db.schema
    .createTable('stops')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('trip_id', 'text', ownedBy('trips.id'))
    .addColumn('order', 'integer', required)
    .addColumn('label', 'text', required)
    .addColumn('lat', 'double precision', required)
    .addColumn('lon', 'double precision', required)
    .addColumn('arrive_radius_m', 'integer', required)
    .execute();

  await db.schema
    .createTable('stop_arrivals')
    .addColumn('stop_id', 'text', ownedBy('stops.id'))
    .addColumn('user_id', 'text', ownedBy('users.id'))
    .addColumn('arrived_at', 'bigint', required)
    .addPrimaryKeyConstraint('stop_arrivals_key', ['stop_id', 'user_id'])
    .execute();

  const index = (name, table, column) => db.schema.createIndex(name).on(table).column(column);
  const indexes = [
    index('trips_by_open_code', 'trips', 'invite_code').unique().where(sql.ref('ended_at'), 'is', null),
    index('trips_by_due_at', 'trips', 'due_at'),
    index('trips_by_leader', 'trips', 'leader_id'),
    index('one_trip_under_way', 'trip_members', 'user_id').unique().where(sql.ref('under_way'), '=', 1),
    index('trip_members_by_user', 'trip_members', 'user_id'),
    index('stops_by_trip', 'stops', 'trip_id'),
    index('stop_arrivals_by_user', 'stop_arrivals', 'user_id'),
  ];
  for (const builder of indexes) await builder.execute();
}
