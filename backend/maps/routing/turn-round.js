// Valhalla turns a car round only at a dead end, which may be kilometres up a valley.
import { angleBetweenDeg } from '@convoy/core/geo/distance';
import { pointAlong, prepareLine } from '@convoy/core/route/line';
import { viaLocation } from './locations.js';

/** Room to hear the instruction and slow down. */
const NOTICE = { leastM: 50, seconds: 5 };
const WORTH_TURNING_S = 45;
const FAST_ROADS = ['motorway', 'trunk'];
const CARRIAGEWAYS = ['road', 'living_street', 'service_road', 'alley', 'driveway', 'track', 'culdesac'];

export const secondsOf = ({ maneuvers }) => maneuvers.reduce((sum, { seconds }) => sum + seconds, 0);

const isSafe = (edge) =>
  edge.isTwoWay && edge.isOnGround && CARRIAGEWAYS.includes(edge.use) && !FAST_ROADS.includes(edge.roadClass);

/** The first junction of the path where a car can use the mouth of a side road to turn. */
async function firstPlaceToTurn(engine, path, withinS) {
  const { cumulativeM } = prepareLine(path.points);
  let seconds = 0;
  const edge = (await engine.edgesUnder(path)).find((edge) => {
    seconds += edge.seconds;
    const noticeM = Math.max(NOTICE.leastM, (NOTICE.seconds * edge.typicalKmh) / 3.6);
    return seconds < withinS && cumulativeM[edge.endIndex] >= noticeM && edge.endsAtSideRoad && isSafe(edge);
  });
  return edge && edge.endIndex < (path.viaIndexes[0] ?? Infinity) ? path.points[edge.endIndex] : null;
}

/** `path`, which sets off the way the car faces, or a quicker one that turns round at the first safe place. */
export async function turnRoundSooner({ engine, findPath }, [start, ...rest], path) {
  const eitherWay = await findPath([{ lat: start.lat, lon: start.lon }, ...rest]);
  const lostS = secondsOf(path) - secondsOf(eitherWay);
  const setsOffDeg = pointAlong(prepareLine(eitherWay.points.slice(0, 3)), 0).headingDeg;
  if (lostS < WORTH_TURNING_S || angleBetweenDeg(setsOffDeg, start.heading) < 90) return path;

  const junction = await firstPlaceToTurn(engine, path, lostS / 2);
  if (!junction) return path;
  const turned = await findPath([start, viaLocation(junction), ...rest]);
  const isWorthIt = secondsOf(path) - secondsOf(turned) >= WORTH_TURNING_S;
  return isWorthIt ? { ...turned, viaIndexes: turned.viaIndexes.slice(1) } : path;
}
