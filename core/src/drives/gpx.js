// A drive as GPX 1.1 is its head, each piece's points and the tail, so that a long one can be streamed.

export const GPX_TYPE = 'application/gpx+xml';

// U+FFFE and U+FFFF are not allowed in XML even when escaped.
const asXmlText = (text) =>
  text.replace(/[\ufffe\uffff]/g, '').replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

const asTime = (ms) => `<time>${new Date(ms).toISOString()}</time>`;

export function gpxHead({ title, startedAt }) {
  const name = `<name>${asXmlText(title)}</name>`;
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Convoy" xmlns="http://www.topografix.com/GPX/1/1">
<metadata>${name}${asTime(startedAt)}</metadata>
<trk>${name}<trkseg>
`;
}

// GPX's longitudes stop short of 180.
const asPoint = ({ ts, lat, lon }) =>
  `<trkpt lat="${lat.toFixed(6)}" lon="${(lon === 180 ? -180 : lon).toFixed(6)}">${asTime(ts)}</trkpt>\n`;

export const gpxPoints = (points) => points.map(asPoint).join('');

export const GPX_TAIL = '</trkseg></trk>\n</gpx>\n';

/** Only the title's letters and digits, which are safe in a header and on any file system. */
export function gpxFileName({ title }) {
  const words = title
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .match(/[A-Za-z0-9]+/g);
  return `${words?.join('-') ?? 'drive'}.gpx`;
}
