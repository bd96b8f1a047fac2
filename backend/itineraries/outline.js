// What a GPX file asks for, before any map is looked at: `{name, track, stops, isSketch}`.
//
// - `track`: the points to pass, in order
// - `stops: [{index, label}]`: those of them that are stops, with the first and the last. A label may be empty.
// - `isSketch`: the points were placed by hand and far apart, rather than recorded or taken from a road
import { distanceM, runningDistancesM } from '@convoy/core/geo/distance';
import { nearestOnLine, pointAlong, prepareLine } from '@convoy/core/route/line';
import { MAX_STOPS } from '@convoy/core/trip/limits';
import { GpxProblem } from './read-gpx.js';

const MAX_TRACK_POINTS = 20_000;
const LEAST_STEP_M = 25;
const SKETCH_STEP_M = 200;
const SPIKE_STEPS = 10;
const BY_THE_TRACK_M = 150;
const MAX_NAME_LENGTH = 80;
const MAX_LABEL_LENGTH = 120;

const oneLine = (text = '', maxLength = MAX_LABEL_LENGTH) =>
  [
    ...text
      .toWellFormed()
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim(),
  ]
    .slice(0, maxLength)
    .join('')
    .trim();

function medianStepM(points) {
  const atM = runningDistancesM(points);
  const stepsM = atM.subarray(1).map((toM, index) => toM - atM[index]);
  return stepsM.sort()[stepsM.length >> 1];
}

const position = ({ lat, lon }) => ({ lat, lon });

/** Receivers with no fix write 0, 0. */
const isFix = ({ lat, lon }) => lat !== 0 || lon !== 0;

/** A planning site goes out and back through the very same points, which a moving receiver never does. */
function isRetracedAt(points, index) {
  const isSame = (a, b) => points[a] && points[b] && distanceM(points[a], points[b]) === 0;
  return isSame(index - 1, index + 1) && isSame(index - 2, index + 2) && !isSame(index - 2, index - 1);
}

/** Leaves out a lone point far from both its neighbours, which are near one another. */
function withoutSpikes(points) {
  const farM = SPIKE_STEPS * Math.max(medianStepM(points), LEAST_STEP_M);
  return points.filter((point, index) => {
    if (index === 0 || index === points.length - 1) return true;
    const stepM = distanceM(points[index - 1], point);
    if (stepM < farM || isRetracedAt(points, index)) return true;
    return stepM < 4 * distanceM(points[index - 1], points[index + 1]);
  });
}

/** Also folds the drift of a parked receiver into one point. */
function thinned(points) {
  const lengthM = runningDistancesM(points).at(-1);
  const stepM = Math.max(LEAST_STEP_M, points.length > MAX_TRACK_POINTS ? lengthM / MAX_TRACK_POINTS : 0);
  const kept = [points[0]];
  for (const point of points.slice(1, -1)) if (distanceM(kept.at(-1), point) >= stepM) kept.push(point);
  return [...kept, points.at(-1)].map(position);
}

/** More named points than a trip has stops are turn cues or sights, not places to halt. */
function stopsAmong(points) {
  const isMarked = points.some(({ isStop }) => isStop !== undefined);
  const named = points.filter(({ isStop, name }) => (isMarked ? isStop : oneLine(name)));
  return named.length <= MAX_STOPS ? named : [];
}

/** Each place that the line passes, as `{atM, label}`. Those of a route keep its order on a road driven twice. */
function placesAlong(line, places, { isOrdered }) {
  let fromM = 0;
  return places.flatMap((place) => {
    const { alongM, offM } = nearestOnLine(line, place, isOrdered ? fromM : 0);
    if (offM > BY_THE_TRACK_M) return [];
    fromM = alongM;
    return { atM: alongM, label: oneLine(place.name) };
  });
}

function withStops(points, { routePoints, waypoints }) {
  const line = prepareLine(points);
  const places = [
    ...placesAlong(line, stopsAmong(routePoints), { isOrdered: true }),
    ...placesAlong(line, stopsAmong(waypoints), { isOrdered: false }),
  ];
  const [start, end] = [0, line.lengthM].map((atM) => ({ atM, label: '' }));
  const stops = [start, end];
  for (const place of places) {
    const same = stops.find(({ atM }) => Math.abs(atM - place.atM) <= BY_THE_TRACK_M);
    if (same) same.label ||= place.label;
    else if (stops.length < MAX_STOPS) stops.push(place);
  }
  const isAtStop = (atM) => stops.some((stop) => Math.abs(stop.atM - atM) < 1);
  const all = [
    ...stops.map((stop) => ({ ...stop, ...pointAlong(line, stop.atM) })),
    ...points
      .map(({ lat, lon }, i) => ({ lat, lon, atM: line.cumulativeM[i] }))
      .filter(({ atM }) => !isAtStop(atM)),
  ].sort((a, b) => a.atM - b.atM);
  return {
    track: all.map(position),
    stops: all.flatMap(({ label }, index) => (label === undefined ? [] : { index, label })),
  };
}

/** Waypoints alone are the stops, in the file's order. Too many for that, they shape the way between two. */
function fromWaypoints(waypoints) {
  const stops = waypoints.map(({ name }, index) => ({ index, label: oneLine(name) }));
  return {
    track: waypoints.map(position),
    stops: stops.length <= MAX_STOPS ? stops : [stops[0], stops.at(-1)],
    isSketch: true,
  };
}

/** `file` is readGpx's. A track gives the way if there is one, else a route, else the waypoints. */
export function outlineOfGpx(file) {
  const [recorded, routePoints, waypoints] = [file.trackPoints, file.routePoints, file.waypoints].map(
    (points) => points.filter(isFix),
  );
  const { metadata, gpx, trk, rte } = file.names;
  const name = oneLine(metadata || gpx || trk || rte, MAX_NAME_LENGTH);
  const planned = routePoints.flatMap((point) => [point, ...(point.onward ?? [])]);
  const way = recorded.length > 1 ? withoutSpikes(recorded) : planned;
  if (way.length > 1) {
    const points = thinned(way);
    const isSketch = medianStepM(way) > SKETCH_STEP_M && medianStepM(points) > SKETCH_STEP_M;
    return { name, isSketch, ...withStops(points, { routePoints, waypoints }) };
  }
  const places = [waypoints, way, recorded].find((points) => points.length > 0);
  if (!places) throw new GpxProblem('This GPX file holds no route, track or waypoints.');
  if (places.length > MAX_TRACK_POINTS) {
    throw new GpxProblem('This file is a collection of places, with no route or track between them.');
  }
  return { name, ...fromWaypoints(places) };
}
