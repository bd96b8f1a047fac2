import sax from 'sax';

const MAX_DEPTH = 40;
const MAX_NAME_LENGTH = 1000;
const DEGREES = /^[-+]?(\d+[.,]?\d*|[.,]\d+)(e[-+]?\d+)?$/i;
const POINT_KINDS = new Map([
  ['trkpt', 'trackPoints'],
  ['rtept', 'routePoints'],
  ['wpt', 'waypoints'],
]);
const OTHER_FORMATS = new Map([
  ['kml', 'a KML file'],
  ['trainingcenterdatabase', 'a TCX file'],
  ['html', 'a web page'],
]);

/** Why a file cannot be used, in words for its owner. */
export class GpxProblem extends Error {}

const notGpx = (kind) =>
  new GpxProblem(`This is ${kind ? `${kind}, not` : 'not'} a GPX file. Export the route as GPX, in UTF-8.`);

function requireXml(text) {
  if (text === '') throw new GpxProblem('The file is empty.');
  if (text.startsWith('PK'))
    throw new GpxProblem('This is a zip archive. Unpack it, and choose the GPX file.');
  if (!text.startsWith('<') || text.includes('\0')) throw notGpx();
}

function degreesIn(attribute, word, limit, lineNumber) {
  const text = attribute?.trim() ?? '';
  const value = DEGREES.test(text) ? Number(text.replace(',', '.')) : NaN;
  if (Math.abs(value) <= limit) return value;
  const found = text ? `has the ${word} "${text.slice(0, 30)}"` : `has no ${word}`;
  throw new GpxProblem(`A point on line ${lineNumber} ${found}. It must be from -${limit} to ${limit}.`);
}

const positionIn = ({ lat, lon }, lineNumber) => ({
  lat: degreesIn(lat, 'latitude', 90, lineNumber),
  lon: degreesIn(lon, 'longitude', 180, lineNumber),
});

/**
 * Reads a GPX 1.0 or 1.1 file into `{names, trackPoints, routePoints, waypoints}`, each list in the file's order.
 * `names` has the first name under each of `metadata`, `gpx`, `trk` and `rte`. A point is `{lat, lon, name?}`.
 * Garmin's extensions give a route point `isStop`, and `onward`: the road from it to the next one.
 */
export function readGpx(bytes) {
  const text = new TextDecoder().decode(bytes).trimEnd();
  requireXml(text.trimStart());
  const file = { names: {}, trackPoints: [], routePoints: [], waypoints: [] };
  // Not strict, since real files have bare ampersands and undeclared prefixes. It expands no entity of a DTD.
  const parser = sax.parser(false, { lowercase: true });
  const open = [];
  let isWhole = false;
  let point = null;
  let name = '';

  parser.onopentag = ({ name: prefixed, attributes }) => {
    const tag = prefixed.slice(prefixed.indexOf(':') + 1);
    if (open.length === 0 && tag !== 'gpx') throw notGpx(OTHER_FORMATS.get(tag));
    if (open.push(tag) > MAX_DEPTH) throw new GpxProblem(`The file is damaged at line ${parser.line + 1}.`);
    if (POINT_KINDS.has(tag) && !open.includes('extensions')) {
      point = positionIn(attributes, parser.line + 1);
      file[POINT_KINDS.get(tag)].push(point);
    } else if (tag === 'name') {
      name = '';
    } else if (point && open.includes('rtept')) {
      if (tag === 'rpt') (point.onward ??= []).push(positionIn(attributes, parser.line + 1));
      if (tag === 'viapoint' || tag === 'shapingpoint') point.isStop = tag === 'viapoint';
    }
  };
  parser.ontext = parser.oncdata = (part) => {
    if (open.at(-1) === 'name') name = (name + part).slice(0, MAX_NAME_LENGTH);
  };
  parser.onclosetag = () => {
    const [tag, parent] = [open.pop(), open.at(-1)];
    isWhole = open.length === 0;
    if (tag !== 'name' || open.includes('extensions')) return;
    if (POINT_KINDS.has(parent)) point.name = name;
    else if (['metadata', 'gpx', 'trk', 'rte'].includes(parent)) file.names[parent] ||= name.trim();
  };
  parser.onerror = () => {
    throw new GpxProblem(`The file is damaged at line ${parser.line + 1}.`);
  };
  parser.write(text);
  if (open.length > 0) throw new GpxProblem('The file is cut short. Download or export it again.');
  if (!isWhole) throw notGpx();
  return file;
}
