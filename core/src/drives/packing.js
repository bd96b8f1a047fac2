import { distanceM } from '../geo/distance.js';
import { packInteger, unpackIntegers } from '../geo/packed-integers.js';

// Each point is five packed integers. Time and place are stored as the change of their step, which a
// steady car keeps near zero; speed and accuracy as their step.
const UNKNOWN = -1;
const FIELD_COUNT = 5;
const SMOOTH_FIELDS = 3;
const MIN_SPACING_M = 10;

const tenths = (figure) => (figure == null || figure < 0 ? UNKNOWN : Math.round(figure * 10));
const fromTenths = (count) => (count < 0 ? null : count / 10);

const toRow = ({ ts, lat, lon, speedKmh, accuracyM }) => [
  Math.round(ts),
  Math.round(lat * 1e6),
  Math.round(lon * 1e6),
  tenths(speedKmh),
  tenths(accuracyM),
];

const pointAt = (values, at) => ({
  ts: values[at],
  lat: values[at + 1] / 1e6,
  lon: values[at + 2] / 1e6,
  speedKmh: fromTenths(values[at + 3]),
  accuracyM: fromTenths(values[at + 4]),
});

/** `values` holds the points' fields end to end. */
function predict(values, at) {
  if (at < FIELD_COUNT) return 0;
  const last = values[at - FIELD_COUNT];
  const isSmooth = at >= 2 * FIELD_COUNT && at % FIELD_COUNT < SMOOTH_FIELDS;
  return isSmooth ? 2 * last - values[at - 2 * FIELD_COUNT] : last;
}

/** Keeps times to 1 ms, places to 0.000001° and the rest to 0.1. */
export function packPoints(points) {
  const values = points.flatMap(toRow);
  return values.map((value, at) => packInteger(value - predict(values, at))).join('');
}

function unpackValues(text) {
  const values = unpackIntegers(text);
  if (values.length % FIELD_COUNT) throw new RangeError('The last point is cut short.');
  for (let at = 0; at < values.length; at += 1) values[at] += predict(values, at);
  return values;
}

/** Throws a RangeError if the text is not packed points. */
export function unpackPoints(text) {
  const values = unpackValues(text);
  return Array.from({ length: values.length / FIELD_COUNT }, (_, index) =>
    pointAt(values, index * FIELD_COUNT),
  );
}

/** Evenly spaced `{lat, lon}` from packed points, with both ends: about `count` on a trace of `lengthM`. */
export function unpackThinned(text, { lengthM, count }) {
  const spacingM = Math.max(MIN_SPACING_M, lengthM / count);
  const values = unpackValues(text);
  const kept = [];
  for (let at = 0; at < values.length; at += FIELD_COUNT) {
    const lat = values[at + 1] / 1e6;
    const lon = values[at + 2] / 1e6;
    const isEnd = at === 0 || at === values.length - FIELD_COUNT;
    if (isEnd || distanceM(kept[kept.length - 1], { lat, lon }) >= spacingM) kept.push({ lat, lon });
  }
  return kept;
}
