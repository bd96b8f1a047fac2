import { packInteger, unpackIntegers } from '../geo/packed-integers.js';

// Each point is five packed integers. Time and place are stored as the change of their step, which a
// steady car keeps near zero; speed and accuracy as their step.
const UNKNOWN = -1;
const FIELD_COUNT = 5;
const SMOOTH_FIELDS = 3;

const tenths = (figure) => (figure == null || figure < 0 ? UNKNOWN : Math.round(figure * 10));
const fromTenths = (count) => (count < 0 ? null : count / 10);

const toRow = ({ ts, lat, lon, speedKmh, accuracyM }) => [
  Math.round(ts),
  Math.round(lat * 1e6),
  Math.round(lon * 1e6),
  tenths(speedKmh),
  tenths(accuracyM),
];

const toPoint = ([ts, lat, lon, speed, accuracy]) => ({
  ts,
  lat: lat / 1e6,
  lon: lon / 1e6,
  speedKmh: fromTenths(speed),
  accuracyM: fromTenths(accuracy),
});

function predict(rows, index, field) {
  const last = rows[index - 1]?.[field] ?? 0;
  return index > 1 && field < SMOOTH_FIELDS ? 2 * last - rows[index - 2][field] : last;
}

/** Keeps times to 1 ms, places to 0.000001° and the rest to 0.1. */
export function packPoints(points) {
  const rows = points.map(toRow);
  return rows
    .map((row, index) => row.map((value, field) => packInteger(value - predict(rows, index, field))).join(''))
    .join('');
}

/** Throws a RangeError if the text is not packed points. */
export function unpackPoints(text) {
  const integers = unpackIntegers(text);
  if (integers.length % FIELD_COUNT) throw new RangeError('The last point is cut short.');
  const rows = [];
  for (let i = 0; i < integers.length; i += FIELD_COUNT) {
    rows.push(
      integers.slice(i, i + FIELD_COUNT).map((change, field) => change + predict(rows, rows.length, field)),
    );
  }
  return rows.map(toPoint);
}
