// Puts points of a track on their roads, as the anchors that spans.js describes. `fit` is follow-track.js's.
import { bearingDeg, distanceM } from '@convoy/core/geo/distance';
import { pointAlong } from '@convoy/core/route/line';

const ROAD_WITHIN_M = { recorded: 50, sketched: 1000 };
const SAME_SPOT_M = 5;
const BEFORE_JUNCTION_M = 10;
const STOP_MOVES_BY_POINTS = 6;

const range = (first, last) =>
  Array.from({ length: Math.abs(last - first) + 1 }, (_, step) => first + step * Math.sign(last - first));

/** At most `count` of the values, evenly spread. */
export const spread = (values, count) =>
  values.filter((_, index) => index % Math.ceil(values.length / count) === 0);

/**
 * Where to look for the road under a point of the track. A planning site's points are often junctions or turning
 * places, which have several roads or no one direction. So a recording's via point goes just before.
 */
function searchAt({ track, kind }, index, via) {
  if (via && kind === 'recorded') return pointAlong(track, track.cumulativeM[index] - BEFORE_JUNCTION_M);
  const [before, point, after] = [index - 1, index, index + 1].map((at) => track.points[at]);
  return { ...point, headingDeg: bearingDeg(before ?? point, after ?? point) };
}

/** An anchor on the road under each of these points of the track, or null. */
export async function anchorsAt(fit, indexes, { via, isAnyRoad = via }) {
  const { kind, nearestRoads } = fit;
  const asked = indexes.map((index) => ({ ...searchAt(fit, index, via), via: isAnyRoad }));
  const found = await nearestRoads(asked, ROAD_WITHIN_M[kind]);
  return found.map((road, at) => road && { ...road, index: indexes[at], via });
}

/** The first of these points that `lookUp(some)` has an anchor for. That is mostly the very first. */
async function firstAnchor(indexes, lookUp) {
  for (let from = 0, count = 1; from < indexes.length; from += count, count *= 4) {
    const anchor = (await lookUp(indexes.slice(from, from + count))).find(Boolean);
    if (anchor) return anchor;
  }
  return null;
}

export const firstViaAt = (fit, indexes) =>
  firstAnchor(indexes, (some) => anchorsAt(fit, some, { via: true }));

/** The first of these points whose own road is one that a route may end on. */
export const firstStopAt = (fit, indexes) =>
  firstAnchor(indexes, async (some) => {
    const [roads, stops] = await Promise.all(
      [true, false].map((isAnyRoad) => anchorsAt(fit, some, { via: false, isAnyRoad })),
    );
    return stops.map((stop, at) => stop && roads[at] && distanceM(stop, roads[at]) <= SAME_SPOT_M && stop);
  });

/** Two anchors on one spot would hide a U-turn there, and taking either out would change nothing. */
export const isApart = (via, { from, to }) => [from, to].every((end) => distanceM(end, via) > SAME_SPOT_M);

/** The stops as anchors. A recording's are moved onto its road, and its ends to where the map has that road. */
export async function anchorStops(fit, stops) {
  const { points } = fit.track;
  if (fit.kind === 'sketched') {
    const isOnMap = await firstViaAt(fit, spread([...points.keys()], 100));
    return isOnMap ? stops.map((stop) => ({ ...stop, ...points[stop.index], via: false })) : [];
  }
  const last = points.length - 1;
  const anchors = [];
  for (const { index, label } of stops) {
    const onward = range(index, index === last ? 0 : last);
    const isEnd = index === 0 || index === last;
    const tried = isEnd
      ? [...onward.slice(0, 40), ...spread(onward, 100)]
      : onward.slice(0, STOP_MOVES_BY_POINTS);
    const anchor = await firstStopAt(fit, tried);
    if (!anchor || anchor.index <= anchors.at(-1)?.index) continue;
    const isSamePlace = distanceM(anchor, points[index]) <= ROAD_WITHIN_M.sketched;
    anchors.push({ ...anchor, label: isSamePlace ? label : '' });
  }
  return anchors;
}
