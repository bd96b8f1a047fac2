import { XMLParser, XMLValidator } from 'fast-xml-parser';

const KMH_PER_MS = 3.6;
const ASSUMED_ACCURACY_M = 5;
const LISTS = new Set(['trk', 'trkseg', 'trkpt']);

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  parseTagValue: false,
  processEntities: false,
  isArray: (name) => LISTS.has(name),
});

// GPX 1.0 has <speed> and <course> on the point; 1.1 writers nest them in extensions of their own.
function findNumber(node, name) {
  for (const [key, value] of Object.entries(node)) {
    const found = typeof value === 'object' ? findNumber(value, name) : key === name && parseFloat(value);
    if (Number.isFinite(found)) return found;
  }
  return null;
}

function toFix(point, index) {
  const [lat, lon, ts] = [parseFloat(point.lat), parseFloat(point.lon), Date.parse(point.time)];
  if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) {
    throw new Error(`Track point ${index + 1} has no valid latitude and longitude.`);
  }
  if (Number.isNaN(ts)) throw new Error(`Track point ${index + 1} has no time, so it cannot be replayed.`);
  const speedMs = findNumber(point, 'speed');
  return {
    ts,
    lat,
    lon,
    speedKmh: speedMs === null ? null : speedMs * KMH_PER_MS,
    headingDeg: findNumber(point, 'course'),
    accuracyM: ASSUMED_ACCURACY_M,
  };
}

/** The track points of a GPX document as raw fixes, in the file's order. */
export function readGpx(text) {
  const verdict = XMLValidator.validate(text);
  if (verdict !== true) throw new Error(`This is not a GPX file: ${verdict.err.msg}`);
  const points = (parser.parse(text).gpx?.trk ?? [])
    .flatMap((track) => track.trkseg ?? [])
    .flatMap((segment) => segment.trkpt ?? []);
  if (points.length === 0) throw new Error('This GPX file has no track points.');
  return points.map(toFix);
}
