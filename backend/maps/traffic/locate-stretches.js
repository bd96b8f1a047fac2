import { WITHOUT_TRAFFIC } from '../routing/engine.js';
import { rowProblem } from './read-stretches.js';

const ON_ROAD_M = 100;
// A stretch that begins at a junction may be placed a few metres into the road before it.
const OVERHANG_M = 25;

// Closures already in force must not move a stretch, so its road is found without live speeds.
const ALONG_THE_ROAD = { costing_options: { auto: { ...WITHOUT_TRAFFIC, shortest: true } } };

const lengthKmOf = (edges) => edges.reduce((sum, { lengthKm }) => sum + lengthKm, 0);

function withoutOverhangs(edges) {
  const overhangs = ({ lengthKm, fromShare, toShare }) =>
    lengthKm * 1000 < OVERHANG_M && toShare - fromShare < 0.5;
  const inner = edges.filter((edge) => !overhangs(edge));
  return inner.length > 0 ? inner : edges;
}

async function edgesBetween(engine, { line }, ...ends) {
  const locations = ends.map((end) => ({ ...end, search_cutoff: ON_ROAD_M, minimum_reachability: 0 }));
  try {
    const path = await engine.path({ ...ALONG_THE_ROAD, locations });
    const edges = await engine.edgesUnder(path);
    const pointsOf = (edge, index) => path.points.slice(edges[index - 1]?.endIndex ?? 0, edge.endIndex + 1);
    return withoutOverhangs(edges.map((edge, index) => ({ ...edge, points: pointsOf(edge, index) })));
  } catch (error) {
    if (error.code === 'off_map') throw rowProblem(line, `an end is more than ${ON_ROAD_M} m from any road.`);
    if (error.code === 'no_route') return [];
    throw error;
  }
}

/** Both directions of one road. Where it is one-way, the way back is another road, which is left alone. */
function bothWays(there, back) {
  const [road, other] = [there, back]
    .filter((edges) => edges.length > 0)
    .sort((a, b) => lengthKmOf(a) - lengthKmOf(b));
  const ways = new Set(road?.map(({ wayId }) => wayId));
  const own = new Set(road?.map(({ id }) => id));
  const isWayBack = ({ id, wayId }) => ways.has(wayId) && !own.has(id);
  const isSameRoad = other && lengthKmOf(other) < lengthKmOf(road) * 1.02 + OVERHANG_M / 1000;
  return [...(road ?? []), ...(isSameRoad ? other : (other?.filter(isWayBack) ?? []))];
}

async function edgesOf(engine, stretch) {
  const { from, to, isOneWay, line } = stretch;
  const there = await edgesBetween(engine, stretch, from, to);
  const edges = isOneWay ? there : bothWays(there, await edgesBetween(engine, stretch, to, from));
  if (lengthKmOf(edges) === 0) throw rowProblem(line, 'no stretch of road lies between its two ends.');
  return edges;
}

/**
 * Gives `{speeds, closures}`. `speeds` is the speed of each graph edge under the stretches, by edge id. An edge
 * runs from junction to junction, so one that is partly slow gets the speed that takes the same time, and one
 * that is partly closed is closed. `closures` lists the points of each closed piece, in the closed direction.
 */
export async function locateStretches(engine, stretches) {
  const slowed = new Map();
  const closures = [];
  for (const stretch of stretches) {
    for (const { id, typicalKmh, fromShare, toShare, points } of await edgesOf(engine, stretch)) {
      if (stretch.speedKmh >= typicalKmh || toShare <= fromShare) continue;
      if (stretch.speedKmh === 0) closures.push(points);
      const parts = slowed.get(id)?.parts ?? [];
      slowed.set(id, { typicalKmh, parts: [...parts, { fromShare, toShare, speedKmh: stretch.speedKmh }] });
    }
  }
  return { speeds: new Map([...slowed].map(([id, edge]) => [id, meanSpeedKmh(edge)])), closures };
}

/** Where stretches overlap, the slowest counts. */
function meanSpeedKmh({ typicalKmh, parts }) {
  const cuts = [...new Set([0, 1, ...parts.flatMap((part) => [part.fromShare, part.toShare])])].sort(
    (a, b) => a - b,
  );
  const hoursPerKm = cuts.slice(1).reduce((sum, toShare, index) => {
    const covering = parts.filter((part) => part.fromShare <= cuts[index] && part.toShare >= toShare);
    return sum + (toShare - cuts[index]) / Math.min(typicalKmh, ...covering.map(({ speedKmh }) => speedKmh));
  }, 0);
  return 1 / hoursPerKm;
}
