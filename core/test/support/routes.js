import { encodePolyline } from '../../src/geo/polyline.js';

/** A route along `line` at one speed, with `steps` as `[atM, turn, instruction]`. */
export function routeAlong(line, { kmh = 60, stopsM = {}, steps = [], waypointsM = [0, line.lengthM] } = {}) {
  const durationS = (3.6 * line.lengthM) / kmh;
  const arrivals = [...new Set([...Object.values(stopsM), line.lengthM].map(Math.round))].map((atM) => [
    atM,
    'arrive',
    'Arrive',
  ]);
  return {
    line: encodePolyline(line.points),
    distanceM: line.lengthM,
    durationS,
    times: [
      [0, 0],
      [line.lengthM, durationS],
    ],
    steps: [[0, 'depart', 'Set off'], ...steps, ...arrivals]
      .map(([atM, turn, instruction]) => ({ atM, turn, instruction }))
      .sort((a, b) => a.atM - b.atM),
    waypointsM,
    stopsM,
    drivingSide: 'right',
    traffic: 'typical',
  };
}
