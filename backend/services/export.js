import { setImmediate as otherWork } from 'node:timers/promises';
import { unpackPoints } from '@convoy/core/drives/packing';
import { findPiece } from '../models/drives.js';
import { toEntry } from '../models/fuel-entries.js';
import { changedRows, endOfPage, latestRevision } from '../models/revisions.js';
import { allTripIdsOf } from '../models/trip-lookups.js';
import { loadTrip } from '../models/trips.js';
import { driveAnswer, presentDrive } from '../schemas/drives.js';
import { toIso } from '../schemas/times.js';
import { presentEntry, presentVehicle, storedVehicle } from '../schemas/vehicles.js';

// Each chunk is a round trip to the thread that compresses it, so a comma must not be one.
const CHUNK_LENGTH = 32_768;

/** The text of a JSON list. `textOf(item)` gives an item's text, in parts. Other work goes on between items. */
async function* listOf(items, textOf) {
  let separator = '';
  yield '[';
  for await (const item of items) {
    yield separator;
    yield* textOf(item);
    separator = ',';
    await otherWork();
  }
  yield ']';
}

const whole = (present) => (item) => [`\n${JSON.stringify(present(item))}`];

/** Only the caller's own part in a trip: the other members' records are theirs. */
function ownPartIn(trip, userId) {
  const { state, vehicleId, joinedAt, leftAt } = trip.members.find((member) => member.userId === userId);
  const arrivalAt = (stop) => trip.arrivals.find((each) => each.stopId === stop.id && each.userId === userId);
  const membership = { id: trip.id, state, vehicleId, joinedAt: toIso(joinedAt), leftAt: toIso(leftAt) };
  // Someone who has left no longer sees the trip, whose stops may have changed since.
  const stops = state === 'left' ? trip.stops.filter(arrivalAt) : trip.stops;
  return {
    ...membership,
    name: trip.name,
    avoid: trip.avoid,
    stops: stops.map((stop) => {
      return {
        label: stop.label,
        lat: stop.lat,
        lon: stop.lon,
        via: stop.via,
        arrivedAt: toIso(arrivalAt(stop)?.arrivedAt),
      };
    }),
  };
}

async function* partsOfAccount(db, user) {
  // A record that changes meanwhile comes again, which is better than leaving it out.
  async function* rowsOf(table, isWanted = () => true) {
    for (let after = 0, upTo; (upTo = await latestRevision(db, user.id)) > after;) {
      const page = { after, upTo: await endOfPage(db, table, user.id, { after, upTo }) };
      yield* (await changedRows(db, table, user.id, page)).filter(isWanted);
      after = page.upTo;
    }
  }

  async function* pointsOf({ id, pieceCount }) {
    for (let number = 0; number < pieceCount; number += 1) {
      const piece = await findPiece(db, user.id, id, number);
      const points = piece ? unpackPoints(piece.packed) : [];
      if (points.length > 0) yield points.map((point) => ({ ...point, ts: toIso(point.ts) }));
    }
  }

  async function* driveText(drive) {
    yield `\n${JSON.stringify(driveAnswer.parse(presentDrive(drive))).slice(0, -1)},"points":`;
    yield* listOf(pointsOf(drive), (points) => [JSON.stringify(points).slice(1, -1)]);
    yield '}';
  }

  async function* trips() {
    for (const id of await allTripIdsOf(db, user.id)) {
      const trip = await loadTrip(db, id);
      if (trip) yield ownPartIn(trip, user.id);
    }
  }

  yield `{"user":${JSON.stringify(user)},\n"vehicles":`;
  yield* listOf(
    rowsOf('vehicles'),
    whole((row) => storedVehicle.parse(presentVehicle(row))),
  );
  yield ',\n"fuelEntries":';
  yield* listOf(
    rowsOf('fuelEntries', ({ details }) => details !== null),
    whole((row) => presentEntry(toEntry(row))),
  );
  yield ',\n"trips":';
  yield* listOf(
    trips(),
    whole((trip) => trip),
  );
  yield ',\n"drives":';
  yield* listOf(rowsOf('drives'), driveText);
  yield '}\n';
}

/** Everything that an account holds, as the chunks of one JSON document. Memory holds one page at a time. */
export async function* exportAccount(db, user) {
  let chunk = '';
  for await (const part of partsOfAccount(db, user)) {
    chunk += part;
    if (chunk.length < CHUNK_LENGTH) continue;
    yield chunk;
    chunk = '';
  }
  yield chunk;
}
