// Web Mercator, in which the world is a square of side 1.
const MAX_LAT = 85;
const RADIANS = Math.PI / 180;

/** How far north of the equator a latitude is drawn, from -0.5 to 0.5. */
export const northing = (lat) =>
  Math.atanh(Math.sin(Math.max(-MAX_LAT, Math.min(MAX_LAT, lat)) * RADIANS)) / (2 * Math.PI);

export const latitudeAt = (north) => Math.asin(Math.tanh(north * 2 * Math.PI)) / RADIANS;
