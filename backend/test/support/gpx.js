import { distanceM } from '@convoy/core/geo/distance';
import { nearestOnLine, pointAlong, prepareLine } from '@convoy/core/route/line';
import { startTestServer } from './server.js';

const RETRACED_M = 10;
const ON_A_ROAD_M = 15;
const FOLLOWED_WITHIN_M = 60;

export const gpxPoint = (tag, { lat, lon, name }, inner = '') =>
  `<${tag} lat="${lat.toFixed(6)}" lon="${lon.toFixed(6)}">${name ? `<name>${name}</name>` : ''}${inner}</${tag}>`;

const pointsAs = (tag, points) => points.map((point) => gpxPoint(tag, point)).join('\n');

export const gpxOf = (inner) =>
  `<?xml version="1.0" encoding="UTF-8"?>\n<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">\n${inner}\n</gpx>\n`;
export const trackOf = (points) => `<trk><trkseg>\n${pointsAs('trkpt', points)}\n</trkseg></trk>`;
export const routeOf = (points) => `<rte>\n${pointsAs('rtept', points)}\n</rte>`;
export const waypointsOf = (points) => pointsAs('wpt', points);

/** A line's points every `stepM`, with its end. */
export const pointsEvery = (line, stepM) =>
  Array.from({ length: Math.ceil(line.lengthM / stepM) + 1 }, (_, index) => pointAlong(line, index * stepM));

/** The share of a track's length that lies within 60 m of a line. With `roads`, of the length that is on them. */
export async function followedShare(points, line, roads) {
  const all = pointsEvery(prepareLine(points), 20).map(({ lat, lon }) => ({ lat, lon, via: true }));
  const under = await roads?.nearestRoads(all, { withinM: ON_A_ROAD_M });
  const marks = all.filter((_, index) => !under || under[index]);
  return marks.filter((mark) => nearestOnLine(line, mark).offM <= FOLLOWED_WITHIN_M).length / marks.length;
}

/** The points at which a line goes back over the very road it came by. */
export const uTurnsOn = (line) =>
  line.points.filter((_, index) => {
    const atM = line.cumulativeM[index];
    const [before, after] = [atM - RETRACED_M, atM + RETRACED_M].map((alongM) => pointAlong(line, alongM));
    return atM > RETRACED_M && atM < line.lengthM - RETRACED_M && distanceM(before, after) < 1;
  });

/** `upload(file)` imports a file on a test server, and `plan(stops)` routes through the stops that it gave. */
export async function importerOn(t, roads) {
  const server = await startTestServer(t, { ...(roads && { roads }), rateLimits: false });
  const { token } = await server.signUp();
  return {
    roads,
    async upload(body, type = 'application/gpx+xml') {
      const headers = { authorization: `Bearer ${token}`, 'content-type': type };
      const response = await fetch(`${server.url}/api/v1/itineraries/import`, {
        method: 'POST',
        headers,
        body,
      });
      return { status: response.status, body: await response.json() };
    },
    plan: async (points) => (await server.call('POST', '/routes', { token, body: { points } })).body,
  };
}
