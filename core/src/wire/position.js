// The server's `position` event: one string of packed integers. The first is the server's time of sending;
// then each car has a row of its slot, its report's age in ms, its off-route flag and the fields below.
import { packInteger, unpackIntegers } from '../geo/packed-integers.js';

const SCALES = Object.entries({
  lat: 1e5,
  lon: 1e5,
  speedKmh: 10,
  headingDeg: 1,
  accuracyM: 1,
  routeVersion: 1,
  alongRouteM: 1,
  fuelPct: 1,
  rangeKm: 10,
  etaS: 1,
});
const ROW_LENGTH = 3 + SCALES.length;

// 0 stands for "unknown", so the values from zero up are sent one higher.
function packField(value, scale) {
  if (!Number.isFinite(value)) return packInteger(0);
  const integer = Math.round(value * scale);
  return packInteger(integer < 0 ? integer : integer + 1);
}

const readField = (integer, scale) => (integer === 0 ? null : (integer < 0 ? integer : integer - 1) / scale);

/** Each position has a `slot`, and a `ts` on the same clock as `sentAt`. */
export function encodePositions(positions, sentAt) {
  let text = packInteger(Math.round(sentAt));
  for (const position of positions) {
    text += packInteger(position.slot);
    text += packInteger(Math.round(sentAt) - Math.round(position.ts));
    text += packInteger(position.offRoute ? 1 : 0);
    for (const [name, scale] of SCALES) text += packField(position[name], scale);
  }
  return text;
}

export function decodePositions(text) {
  const [sentAt, ...integers] = unpackIntegers(text);
  if (sentAt === undefined || integers.length % ROW_LENGTH) throw new RangeError('A position is cut short.');
  const positions = [];
  for (let at = 0; at < integers.length; at += ROW_LENGTH) {
    const position = { slot: integers[at], ts: sentAt - integers[at + 1], offRoute: integers[at + 2] === 1 };
    SCALES.forEach(([name, scale], i) => {
      position[name] = readField(integers[at + 3 + i], scale);
    });
    positions.push(position);
  }
  return { sentAt, positions };
}
