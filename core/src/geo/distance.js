export const EARTH_RADIUS_M = 6_371_008.8;

const RAD = Math.PI / 180;
/** Over a step this short, the earth's curve makes a difference of well under a millimetre. */
const FLAT_WITHIN_DEG = 0.02;

/** Brings a longitude, or a difference of two, into [-180, 180). */
export const wrapLon = (lon) => lon - 360 * Math.floor((lon + 180) / 360);

/** Great-circle distance. */
export function distanceM(a, b) {
  const north = Math.sin(((b.lat - a.lat) * RAD) / 2);
  const east = Math.sin(((b.lon - a.lon) * RAD) / 2);
  const haversine = north * north + Math.cos(a.lat * RAD) * Math.cos(b.lat * RAD) * east * east;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The distance along some points from the first to each. Short steps are flat, which saves most of the time. */
export function runningDistancesM(points) {
  const { cos, sqrt } = Math;
  const distancesM = new Float64Array(points.length);
  let totalM = 0;
  for (let i = 1, from = points[0]; i < points.length; i++) {
    const to = points[i];
    const north = to.lat - from.lat;
    const east = to.lon - from.lon;
    if (north * north + east * east < FLAT_WITHIN_DEG * FLAT_WITHIN_DEG) {
      const across = east * cos((from.lat + north / 2) * RAD);
      totalM += EARTH_RADIUS_M * RAD * sqrt(north * north + across * across);
    } else {
      totalM += distanceM(from, to);
    }
    distancesM[i] = totalM;
    from = to;
  }
  return distancesM;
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

/** The straight distance between two points in that frame. */
export function spanM(a, b) {
  const x = a.x - b.x;
  const y = a.y - b.y;
  const z = a.z - b.z;
  return Math.sqrt(x * x + y * y + z * z);
}
