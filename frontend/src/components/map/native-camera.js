import { fromScreen, metresPerPixel, middleOf, viewShowing } from './viewport';

/** Google's tiles are half as wide as ours, so its zoom is one higher. */
const GOOGLE_ZOOM_SHIFT = 1;
/** Apple's camera has an altitude in place of a zoom, and sees 30° from the top of the map to the bottom. */
const APPLE_HALF_VIEW = Math.tan((15 * Math.PI) / 180);

const altitudeOf = (view, size) => (metresPerPixel(view) * size.height) / 2 / APPLE_HALF_VIEW;

// Both native maps aim their camera at the middle of what their padding leaves.
const aimOf = (size, { left, bottom }) =>
  middleOf({ x: left, y: 0, width: size.width - left, height: size.height - bottom });

export function toNativeCamera(view, size, padding) {
  const { lat, lon } = fromScreen(view, size, aimOf(size, padding));
  return {
    center: { latitude: lat, longitude: lon },
    heading: (view.bearingDeg + 360) % 360,
    pitch: 0,
    zoom: view.zoom + GOOGLE_ZOOM_SHIFT,
    altitude: altitudeOf({ lat, zoom: view.zoom }, size),
  };
}

export function fromNativeCamera({ center, heading, zoom, altitude }, size, padding) {
  const lat = center.latitude;
  const shot = {
    lat,
    lon: center.longitude,
    bearingDeg: heading,
    zoom: altitude ? Math.log2(altitudeOf({ lat, zoom: 0 }, size) / altitude) : zoom - GOOGLE_ZOOM_SHIFT,
  };
  return viewShowing(shot, size, aimOf(size, padding));
}
