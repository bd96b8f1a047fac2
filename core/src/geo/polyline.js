import { packInteger, unpackIntegers } from './packed-integers.js';

const SCALE = 1e6;

/** The encoded polyline format, with six decimals. */
export function encodePolyline(points) {
  let lat = 0;
  let lon = 0;
  return points
    .map((point) => {
      const north = Math.round(point.lat * SCALE) - lat;
      const east = Math.round(point.lon * SCALE) - lon;
      lat += north;
      lon += east;
      return packInteger(north) + packInteger(east);
    })
    .join('');
}

export function decodePolyline(text) {
  const steps = unpackIntegers(text);
  if (steps.length % 2) throw new RangeError('The last point of the line has no longitude.');
  const points = [];
  for (let i = 0, lat = 0, lon = 0; i < steps.length; i += 2) {
    lat += steps[i];
    lon += steps[i + 1];
    points.push({ lat: lat / SCALE, lon: lon / SCALE });
  }
  return points;
}
