// The convoy as a whole, from the rows of the running order.
import { distanceM } from '../geo/distance.js';
import { plannedS } from '../route/times.js';
import { carsWithMe, gapFromMe } from './rows.js';

/** Cars drive together when each is this near to another of them. */
const TOGETHER_WITHIN_M = 5000;
const STAY_TOGETHER_WITHIN_M = 6500;

/**
 * A car's own ETA is to its own next stop, which may come before the one asked for, and be one that the line does
 * not place. Either way it has first to get to where I am.
 */
function etaToStopS(row, me, route, stopId) {
  if (row.etaS === null || row.stale || row.trouble === 'stopped') return null;
  const toOwnStopS = Math.max(0, row.etaS - row.ageS);
  const stopM = route?.stopsM?.[stopId];
  if (row.status !== 'onRoute' || stopM === undefined) return toOwnStopS;
  if (row.alongRouteM >= stopM) return 0;
  const ownStopM = Math.min(...Object.values(route.stopsM).filter((atM) => atM > row.alongRouteM));
  const takesS = (fromM, toM) => plannedS(route.times, toM) - plannedS(route.times, fromM);
  const afterMeS =
    me.etaS !== null && me.alongRouteM < stopM ? me.etaS + takesS(row.alongRouteM, me.alongRouteM) : 0;
  return Math.max(toOwnStopS + takesS(ownStopM, stopM), afterMeS);
}

/**
 * `{first, last}`: the two ends of the convoy, each as a gap from me like those of the closed sheet, or null if
 * that end is me. `last.etaS` is when it reaches `stopId`, my next stop on the trip's `route`, or null.
 */
export function endsOf(rows, { route, stopId } = {}) {
  const me = carsWithMe(rows).find((row) => row.isMe);
  // A car that has long been silent is still the last, and the one that matters most.
  const cars = rows.filter((row) => row.status === me?.status);
  const [first, last] = [cars[0], cars[cars.length - 1]];
  return {
    first: first === me ? null : gapFromMe(me, first),
    last: last === me ? null : { ...gapFromMe(me, last), etaS: etaToStopS(last, me, route, stopId) },
  };
}

/**
 * `{together, apart}`: the ids of the cars for the map to fit, and of those to point to from its edge. They are
 * the cars around me, or the largest group while I have no position. The last answer's `together` keeps a car at
 * the limit from coming and going.
 */
export function drivingTogether(rows, wereTogether = []) {
  const cars = rows.filter((row) => row.lat !== null);
  const limitM = ({ userId }) => (wereTogether.includes(userId) ? STAY_TOGETHER_WITHIN_M : TOGETHER_WITHIN_M);
  const groupAround = (car) => {
    const group = [car];
    for (const member of group) {
      group.push(
        ...cars.filter((other) => !group.includes(other) && distanceM(member, other) <= limitM(other)),
      );
    }
    return group;
  };
  const me = cars.find((row) => row.isMe);
  const [group = []] = (me ? [me] : cars).map(groupAround).sort((a, b) => b.length - a.length);
  const idsOf = (isIn) => cars.filter((car) => group.includes(car) === isIn).map((car) => car.userId);
  return { together: idsOf(true), apart: idsOf(false) };
}
