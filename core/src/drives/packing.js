import { distanceM } from '../geo/distance.js';
import { packInteger, unpackIntegers } from '../geo/packed-integers.js';

// Each point is five packed integers. Time and place are stored as the change of their step, which a
// steady car keeps near zero; speed and accuracy as their step.
const UNKNOWN = -1;
const FIELD_COUNT = 5;
const ALL_FIELDS = [0, 1, 2, 3, 4];
const PLACE_FIELDS = [1, 2];
const SMOOTH_FIELDS = 3;
const MIN_SPACING_M = 10;
const TRIED_FOR_EACH_KEPT = 3;

const tenths = (figure) => (figure == null || figure < 0 ? UNKNOWN : Math.round(figure * 10));
const fromTenths = (count) => (count < 0 ? null : count / 10);

const toRow = ({ ts, lat, lon, speedKmh, accuracyM }) => [
  Math.round(ts),
  Math.round(lat * 1e6),
  Math.round(lon * 1e6),
  tenths(speedKmh),
  tenths(accuracyM),
];

const placeAt = (values, at) => ({ lat: values[at + 1] / 1e6, lon: values[at + 2] / 1e6 });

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

/** The points' fields end to end. Only those at the indexes in `fields` are worked out. */
function unpackValues(text, fields) {
  const values = unpackIntegers(text);
  if (values.length % FIELD_COUNT) throw new RangeError('The last point is cut short.');
  for (const field of fields) {
    for (let at = field; at < values.length; at += FIELD_COUNT) values[at] += predict(values, at);
  }
  return values;
}

/** Throws a RangeError if the text is not packed points. */
export function unpackPoints(text) {
  const values = unpackValues(text, ALL_FIELDS);
  return Array.from({ length: values.length / FIELD_COUNT }, (_, index) =>
    pointAt(values, index * FIELD_COUNT),
  );
}

/**
 * Evenly spaced `{lat, lon}` from one packed piece of a trace, with both its ends, for drawing. The whole trace,
 * of `lengthM` in `pieceCount` pieces, gets about `count` of them.
 */
export function unpackThinned(text, { lengthM, pieceCount, count }) {
  const values = unpackValues(text, PLACE_FIELDS);
  const length = values.length / FIELD_COUNT;
  const spacingM = Math.max(MIN_SPACING_M, lengthM / count);
  const stride = Math.ceil((length * pieceCount) / (TRIED_FOR_EACH_KEPT * count));
  const kept = [];
  for (let index = 0; index < length - 1; index += stride) {
    const place = placeAt(values, index * FIELD_COUNT);
    if (index === 0 || distanceM(kept[kept.length - 1], place) >= spacingM) kept.push(place);
  }
  return [...kept, placeAt(values, values.length - FIELD_COUNT)];
}
