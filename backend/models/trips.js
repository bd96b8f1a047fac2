// Reads and writes a trip as one value: its row, plan, members, stops and arrivals.

const TRIP_COLUMNS = [
  'id',
  'name',
  'leaderId',
  'inviteCode',
  'status',
  'revision',
  'routeVersion',
  'routeReason',
  'createdAt',
  'startedAt',
  'endedAt',
  'endReason',
  'dueAt',
  'dueReason',
];
const MEMBER_COLUMNS = ['userId', 'vehicleId', 'state', 'slot', 'seat', 'joinedAt', 'enteredAt', 'leftAt'];
const MEMBER_FLAGS = ['paused', 'removed', 'hasLed', 'hasDriven'];
const STOP_COLUMNS = ['id', 'order', 'label', 'lat', 'lon', 'arriveRadiusM'];
const NO_PLAN = { route: null, routeProblem: null, closuresM: [] };
const NO_TRIP = { ...NO_PLAN, members: [], stops: [], arrivals: [] };

const pick = (record, names, convert = (value) => value) =>
  Object.fromEntries(names.map((name) => [name, convert(record[name])]));

const missingFrom = (records, others, key) =>
  records.map((record) => record[key]).filter((id) => !others.some((other) => other[key] === id));

const upsert = (db, table, keys, rows) =>
  db
    .insertInto(table)
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(keys).doUpdateSet(({ ref }) => {
        const columns = Object.keys(rows[0]).filter((name) => !keys.includes(name));
        return Object.fromEntries(columns.map((name) => [name, ref(`excluded.${name}`)]));
      }),
    )
    .execute();

/** Takes several queries, so `db` is a transaction. Resolves to null for an unknown id. A plan can be large. */
export async function loadTrip(db, id, { withPlan = true } = {}) {
  const row = await db
    .selectFrom('trips')
    .leftJoin('tripPlans', 'tripPlans.tripId', 'trips.id')
    .select([...TRIP_COLUMNS, 'avoid'])
    .$if(withPlan, (query) => query.select('plan'))
    .where('id', '=', id)
    .executeTakeFirst();
  if (!row) return null;

  const members = await db
    .selectFrom('tripMembers')
    .innerJoin('users', 'users.id', 'tripMembers.userId')
    .leftJoin('vehicles', (join) =>
      join
        .onRef('vehicles.ownerId', '=', 'tripMembers.userId')
        .onRef('vehicles.id', '=', 'tripMembers.vehicleId'),
    )
    .select([...MEMBER_COLUMNS, ...MEMBER_FLAGS].map((name) => `tripMembers.${name}`))
    .select(['users.displayName', 'vehicles.name as vehicleName', 'vehicles.fuelType'])
    .where('tripId', '=', id)
    .orderBy('joinedAt')
    .execute();
  const stops = await db
    .selectFrom('stops')
    .select([...STOP_COLUMNS, 'via'])
    .where('tripId', '=', id)
    .orderBy('order')
    .execute();
  const arrivals = await db
    .selectFrom('stopArrivals')
    .innerJoin('stops', 'stops.id', 'stopArrivals.stopId')
    .select(['stopId', 'userId', 'arrivedAt'])
    .where('tripId', '=', id)
    .orderBy('arrivedAt')
    .execute();

  return {
    ...pick(row, TRIP_COLUMNS),
    avoid: JSON.parse(row.avoid),
    ...NO_PLAN,
    ...JSON.parse(row.plan ?? null),
    members: members.map((member) => ({ ...member, ...pick(member, MEMBER_FLAGS, Boolean) })),
    stops: stops.map((stop) => ({ ...stop, via: Boolean(stop.via) })),
    arrivals,
  };
}

/** Writing the row first makes every other change to this trip, on any node, wait for the transaction. */
export async function lockTrip(db, id) {
  await db
    .updateTable('trips')
    .set(({ ref }) => ({ revision: ref('revision') }))
    .where('id', '=', id)
    .execute();
  return loadTrip(db, id);
}

async function savePlan(db, before, { id, route, routeProblem, closuresM }) {
  if (route === before.route && routeProblem === before.routeProblem && closuresM === before.closuresM)
    return;
  if (!route && !routeProblem) await db.deleteFrom('tripPlans').where('tripId', '=', id).execute();
  else
    await upsert(
      db,
      'tripPlans',
      ['tripId'],
      [{ tripId: id, plan: JSON.stringify({ route, routeProblem, closuresM }) }],
    );
}

async function saveMembers(db, before, trip) {
  const gone = missingFrom(before.members, trip.members, 'userId');
  if (gone.length > 0) {
    await db.deleteFrom('tripMembers').where('tripId', '=', trip.id).where('userId', 'in', gone).execute();
  }
  const rows = trip.members
    .filter(
      (member) => !before.members.includes(member) || (member.state === 'active' && trip.status === 'ended'),
    )
    .map((member) => ({
      tripId: trip.id,
      ...pick(member, MEMBER_COLUMNS),
      ...pick(member, MEMBER_FLAGS, Number),
      underWay: Number(member.state === 'active' && trip.status !== 'ended'),
    }));
  if (rows.length > 0) await upsert(db, 'tripMembers', ['tripId', 'userId'], rows);
}

async function saveStops(db, before, trip) {
  if (trip.stops !== before.stops) {
    const gone = missingFrom(before.stops, trip.stops, 'id');
    if (gone.length > 0) await db.deleteFrom('stops').where('id', 'in', gone).execute();
    const rows = trip.stops.map((stop) => ({
      tripId: trip.id,
      ...pick(stop, STOP_COLUMNS),
      via: Number(stop.via),
    }));
    if (rows.length > 0) await upsert(db, 'stops', ['id'], rows);
  }
  const arrivals = trip.arrivals.filter((arrival) => !before.arrivals.includes(arrival));
  if (arrivals.length > 0) await db.insertInto('stopArrivals').values(arrivals).execute();
}

/** Writes what differs from `before`, which is null for a new trip, and resolves to the stored trip. */
export async function saveTrip(db, before, trip) {
  const row = {
    ...pick(trip, TRIP_COLUMNS),
    avoid: JSON.stringify(trip.avoid),
    revision: (before?.revision ?? 0) + 1,
  };
  // A new trip's id may come from a client, and must not overwrite another trip.
  await (before ? upsert(db, 'trips', ['id'], [row]) : db.insertInto('trips').values(row).execute());
  for (const save of [savePlan, saveMembers, saveStops]) await save(db, before ?? NO_TRIP, trip);
  return loadTrip(db, trip.id);
}

/** Spares a trip that has changed since `revision`, as when someone has just joined it. */
export const deleteTrip = (db, id, revision) =>
  db.deleteFrom('trips').where('id', '=', id).where('revision', '=', revision).execute();
