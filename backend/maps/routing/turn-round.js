// Valhalla turns a car round only at a dead end, which may be kilometres up a valley.
import { angleBetweenDeg, bearingDeg } from '@convoy/core/geo/distance';
import { pointAlong, prepareLine } from '@convoy/core/route/line';
import { viaLocation } from './locations.js';

/** Room to hear the instruction and slow down. */
const NOTICE = { leastM: 50, seconds: 5 };
const WORTH_TURNING_S = 45;
const LONGEST_TO_JUNCTION_S = 300;
const FIND_A_LAY_BY_M = 400;
/** A path's first step may be a few centimetres of rounding, which point anywhere. */
const SETS_OFF_M = 10;
const FAST_ROADS = ['motorway', 'trunk'];
const CARRIAGEWAYS = ['road', 'living_street', 'service_road', 'alley', 'driveway', 'track', 'culdesac'];

export const secondsOf = ({ maneuvers }) => maneuvers.reduce((sum, { seconds }) => sum + seconds, 0);

const isSafe = (edge) =>
  edge.isTwoWay && edge.isOnGround && CARRIAGEWAYS.includes(edge.use) && !FAST_ROADS.includes(edge.roadClass);

/**
 * The first junction of the path where a car can use the mouth of a side road to turn. A pass may have none for
 * many kilometres, and there the driver is left to find a lay-by on the road itself.
 */
async function firstPlaceToTurn(engine, path, withinS) {
  const { cumulativeM } = prepareLine(path.points);
  let seconds = 0;
  const edges = (await engine.edgesUnder(path))
    .map((edge, at, all) => ({
      ...edge,
      index: all[at - 1]?.endIndex ?? 0,
      endsAtS: (seconds += edge.seconds),
    }))
    .filter((edge) => isSafe(edge) && edge.endIndex < (path.viaIndexes[0] ?? Infinity));
  const junction = edges.find((edge) => {
    const noticeM = Math.max(NOTICE.leastM, (NOTICE.seconds * edge.typicalKmh) / 3.6);
    return edge.endsAtS < withinS && cumulativeM[edge.endIndex] >= noticeM && edge.endsAtSideRoad;
  });
  if (junction?.endsAtS <= LONGEST_TO_JUNCTION_S || withinS <= LONGEST_TO_JUNCTION_S)
    return junction ? path.points[junction.endIndex] : null;
  const index = cumulativeM.findIndex((atM) => atM >= FIND_A_LAY_BY_M);
  const isOnSafeRoad = edges.some((edge) => edge.index < index && index <= edge.endIndex);
  return path.points[isOnSafeRoad ? index : junction?.endIndex] ?? null;
}

/** `path`, which sets off the way the car faces, or a quicker one that turns round at the first safe place. */
export async function turnRoundSooner({ engine, findPath }, [start, ...rest], path) {
  const eitherWay = await findPath([{ lat: start.lat, lon: start.lon }, ...rest]);
  const lostS = secondsOf(path) - secondsOf(eitherWay);
  const setsOffDeg = bearingDeg(start, pointAlong(prepareLine(eitherWay.points), SETS_OFF_M));
  if (lostS < WORTH_TURNING_S || angleBetweenDeg(setsOffDeg, start.heading) < 90) return path;

  const junction = await firstPlaceToTurn(engine, path, lostS / 2);
  if (!junction) return path;
  const turned = await findPath([start, viaLocation(junction), ...rest]);
  const isWorthIt = secondsOf(path) - secondsOf(turned) >= WORTH_TURNING_S;
  return isWorthIt ? { ...turned, viaIndexes: turned.viaIndexes.slice(1) } : path;
}
