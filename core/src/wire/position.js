// A position on the wire. Upwards it is an object. Downwards a trip's positions are one string of packed
// integers: the server's time of sending, then a row a car. From protocol 2 on the row's length comes first,
// negated, so that a reader can skip the fields that it does not know.
import { z } from 'zod';
import { packInteger, unpackIntegers } from '../geo/packed-integers.js';
import { latitude, longitude } from '../schemas/common.js';
import { FIRST_PROTOCOL, PROTOCOL } from './protocol.js';

const YEAR_S = 365 * 24 * 60 * 60;
const LONGEST_DRIVE_M = 1e8;

const upTo = (max) => z.number().min(0).max(max).nullish();

/** What a car tells the others, in the order of a row: `[name, scale, schema]`. Add new fields at the end. */
const FIELDS = [
  ['lat', 1e5, latitude],
  ['lon', 1e5, longitude],
  ['speedKmh', 10, upTo(1000)],
  ['headingDeg', 1, upTo(360)],
  ['accuracyM', 1, upTo(1e7)],
  ['routeVersion', 1, z.int().min(0).max(1e9).nullish()],
  ['alongRouteM', 1, z.number().min(-LONGEST_DRIVE_M).max(LONGEST_DRIVE_M).nullish()],
  ['fuelPct', 1, upTo(100)],
  ['rangeKm', 10, upTo(1e6)],
  ['etaS', 1, upTo(YEAR_S)],
  ['odometerM', 1, upTo(LONGEST_DRIVE_M)],
];
const FIRST_PROTOCOL_FIELDS = FIELDS.slice(0, 10);

/** The slot, the report's age in ms and the off-route flag. */
const ROW_HEAD = 3;

/** `tripId`, `userId` and `ts` may be sent, and are ignored: the server goes by the connection and its own clock. */
export const positionMessage = z.object({
  ...Object.fromEntries(FIELDS.map(([name, , schema]) => [name, schema])),
  offRoute: z.boolean().nullish(),
  ageMs: upTo(YEAR_S * 1000),
  fixClockMs: z.number().nullish(),
});

// 0 stands for "unknown", so the values from zero up are sent one higher.
function packField(value, scale) {
  if (!Number.isFinite(value)) return packInteger(0);
  const integer = Math.round(value * scale);
  return packInteger(integer < 0 ? integer : integer + 1);
}

const readField = (integer, scale) => (integer ? (integer < 0 ? integer : integer - 1) / scale : null);

/** Each position has a `slot`, and a `ts` on the same clock as `sentAt`. */
export function encodePositions(positions, sentAt, protocol = PROTOCOL) {
  const fields = protocol === FIRST_PROTOCOL ? FIRST_PROTOCOL_FIELDS : FIELDS;
  let text = protocol === FIRST_PROTOCOL ? '' : packInteger(-(ROW_HEAD + fields.length));
  text += packInteger(Math.round(sentAt));
  for (const position of positions) {
    text += packInteger(position.slot);
    text += packInteger(Math.round(sentAt) - Math.round(position.ts));
    text += packInteger(position.offRoute ? 1 : 0);
    for (const [name, scale] of fields) text += packField(position[name], scale);
  }
  return text;
}

/** Reads a batch of any protocol. A field that the batch lacks is null. */
export function decodePositions(text) {
  const integers = unpackIntegers(text);
  const rowLength = integers[0] < 0 ? -integers.shift() : ROW_HEAD + FIRST_PROTOCOL_FIELDS.length;
  const sentAt = integers.shift();
  if (sentAt === undefined || integers.length % rowLength) throw new RangeError('A position is cut short.');
  const positions = [];
  for (let at = 0; at < integers.length; at += rowLength) {
    const row = integers.slice(at, at + rowLength);
    const position = { slot: row[0], ts: sentAt - row[1], offRoute: row[2] === 1 };
    FIELDS.forEach(([name, scale], i) => {
      position[name] = readField(row[ROW_HEAD + i], scale);
    });
    positions.push(position);
  }
  return { sentAt, positions };
}
