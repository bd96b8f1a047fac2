export const EARTH_RADIUS_M = 6_371_008.8;

const RAD = Math.PI / 180;

/** Brings a longitude, or a difference of two, into [-180, 180). */
export const wrapLon = (lon) => lon - 360 * Math.floor((lon + 180) / 360);

/** Great-circle distance. */
export function distanceM(a, b) {
  const north = Math.sin(((b.lat - a.lat) * RAD) / 2);
  const east = Math.sin(((b.lon - a.lon) * RAD) / 2);
  const haversine = north * north + Math.cos(a.lat * RAD) * Math.cos(b.lat * RAD) * east * east;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The direction in which to leave `a` for `b`, clockwise from north, in [0, 360). */
export function bearingDeg(a, b) {
  const lonRad = (b.lon - a.lon) * RAD;
  const east = Math.sin(lonRad) * Math.cos(b.lat * RAD);
  const north =
    Math.cos(a.lat * RAD) * Math.sin(b.lat * RAD) -
    Math.sin(a.lat * RAD) * Math.cos(b.lat * RAD) * Math.cos(lonRad);
  return (Math.atan2(east, north) / RAD + 360) % 360;
}

export function movePoint(point, towardsDeg, metres) {
  const arc = metres / EARTH_RADIUS_M;
  const sinFrom = Math.sin(point.lat * RAD);
  const cosFrom = Math.cos(point.lat * RAD);
  const sinTo = sinFrom * Math.cos(arc) + cosFrom * Math.sin(arc) * Math.cos(towardsDeg * RAD);
  const lonRad = Math.atan2(
    Math.sin(towardsDeg * RAD) * Math.sin(arc) * cosFrom,
    Math.cos(arc) - sinFrom * sinTo,
  );
  return { lat: Math.asin(sinTo) / RAD, lon: wrapLon(point.lon + lonRad / RAD) };
}

/** The smaller angle between two directions, from 0 to 180. */
export const angleBetweenDeg = (aDeg, bDeg) => Math.abs(wrapLon(aDeg - bDeg));

/** Metres from the centre of the earth: a frame with no seam at the date line or the poles. */
export function toSpace({ lat, lon }) {
  const ringM = EARTH_RADIUS_M * Math.cos(lat * RAD);
  return {
    x: ringM * Math.cos(lon * RAD),
    y: ringM * Math.sin(lon * RAD),
    z: EARTH_RADIUS_M * Math.sin(lat * RAD),
  };
}
