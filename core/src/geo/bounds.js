import { wrapLon } from './distance.js';

/** The box around some points, or null for none. Across the date line `east` exceeds 180. */
export function boundsOf(points) {
  if (points.length === 0) return null;
  const firstLon = points[0].lon;
  const box = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
  for (const { lat, lon } of points) {
    const nearLon = Math.abs(lon - firstLon) > 180 ? firstLon + wrapLon(lon - firstLon) : lon;
    box.south = Math.min(box.south, lat);
    box.north = Math.max(box.north, lat);
    box.west = Math.min(box.west, nearLon);
    box.east = Math.max(box.east, nearLon);
  }
  return box.west < -180 ? { ...box, west: box.west + 360, east: box.east + 360 } : box;
}

/** Whether a point lies in such a box. */
export const isInBounds = ({ south, west, north, east }, { lat, lon }) =>
  lat >= south && lat <= north && (lon < west ? lon + 360 : lon) <= east;
