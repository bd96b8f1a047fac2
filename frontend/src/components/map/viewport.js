import { boundsOf } from '@convoy/core/geo/bounds';
import { latitudeAt, northing } from '@convoy/core/geo/mercator';

// A view is `{lat, lon, zoom, bearingDeg}` at the middle of a map of `size`. Boxes are `{x, y, width, height}`.
const WORLD_PX = 512;
const EQUATOR_M = 40075017;
const MIN_ZOOM = 1;
const RADIANS = Math.PI / 180;

/** The same angle between -180 and 180 degrees. */
export const shortestTurnDeg = (deg) => deg - 360 * Math.round(deg / 360);

const worldPx = (zoom) => WORLD_PX * 2 ** zoom;

function rotate(x, y, deg) {
  const [sin, cos] = [Math.sin(deg * RADIANS), Math.cos(deg * RADIANS)];
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

export const middleOf = (box) => ({ x: box.x + box.width / 2, y: box.y + box.height / 2 });

export const metresPerPixel = ({ lat, zoom }) => (EQUATOR_M * Math.cos(lat * RADIANS)) / worldPx(zoom);

export function toScreen(view, size, point) {
  const scale = worldPx(view.zoom);
  const { x, y } = rotate(
    (shortestTurnDeg(point.lon - view.lon) / 360) * scale,
    (northing(view.lat) - northing(point.lat)) * scale,
    -view.bearingDeg,
  );
  return { x: x + size.width / 2, y: y + size.height / 2 };
}

export function fromScreen(view, size, pixel) {
  const scale = worldPx(view.zoom);
  const { x, y } = rotate(pixel.x - size.width / 2, pixel.y - size.height / 2, view.bearingDeg);
  return {
    lat: latitudeAt(northing(view.lat) - y / scale),
    lon: shortestTurnDeg(view.lon + (x / scale) * 360),
  };
}

/** The view that draws `shot`, a point with a zoom and a bearing, at `pixel`. */
export function viewShowing(shot, size, pixel) {
  const middle = fromScreen(shot, size, { x: size.width - pixel.x, y: size.height - pixel.y });
  return { ...middle, zoom: shot.zoom, bearingDeg: shot.bearingDeg };
}

/** The closest north-up shot that holds every point in a box of this size. */
export function shotFitting(points, { width, height }, maxZoom) {
  const { south, west, north, east } = boundsOf(points);
  const scale = Math.min(
    Math.max(width, 1) / ((east - west) / 360),
    Math.max(height, 1) / (northing(north) - northing(south)),
  );
  return {
    lat: latitudeAt((northing(north) + northing(south)) / 2),
    lon: shortestTurnDeg((west + east) / 2),
    zoom: Math.max(MIN_ZOOM, Math.min(maxZoom, Math.log2(scale / WORLD_PX))),
    bearingDeg: 0,
  };
}

export function shrink(box, byX, byY = byX) {
  return { x: box.x + byX, y: box.y + byY, width: box.width - 2 * byX, height: box.height - 2 * byY };
}

const INHABITED_WORLD = { south: -50, west: -80, north: 70, east: 80 };

export function cornersOf({ south, west, north, east } = INHABITED_WORLD) {
  return [
    { lat: south, lon: west },
    { lat: north, lon: east },
  ];
}
