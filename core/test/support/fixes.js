import { movePoint } from '../../src/geo/distance.js';

export const T0 = Date.UTC(2026, 5, 1, 9);
export const ORIGIN = { lat: 46.5, lon: 7.5 };

/** A fix `s` seconds in and `m` metres north. */
export const fixAt = (s, m, extra) => ({
  ts: T0 + s * 1000,
  ...movePoint(ORIGIN, 0, m),
  speedKmh: null,
  headingDeg: null,
  accuracyM: 5,
  ...extra,
});

/** A fix a second at a steady speed, both ends included. */
export const steady = ({ seconds, kmh, fromS = 0, fromM = 0, ...extra }) =>
  Array.from({ length: seconds + 1 }, (_, s) => fixAt(fromS + s, fromM + (s * kmh) / 3.6, extra));
