// The convoy as a whole, from the rows of the running order.
import { distanceM } from '../geo/distance.js';
import { plannedS } from '../route/times.js';
import { findArrival } from '../trip/itinerary.js';
import { carsWithMe, gapFromMe } from './rows.js';

/** Cars drive together when each is this near to another of them. */
const TOGETHER_WITHIN_M = 5000;
const STAY_TOGETHER_WITHIN_M = 6500;

/**
 * A car's own ETA is to its own next stop, which may come before the one asked for, and be one that the line does
 * not place. Either way it has first to get to where I am.
 */
function etaToStopS(row, me, { stopId, route, arrivals = [], signals = {} }) {
  const hasReached = (id) => findArrival({ arrivals }, id, row.userId);
  if (hasReached(stopId)) return 0;
  const isHalted = row.trouble === 'stopped' || signals[row.userId] === 'brokenDown';
  if (row.etaS === null || row.stale || isHalted) return null;
  const toOwnStopS = Math.max(0, row.etaS - row.ageS);
  const stopM = route?.stopsM?.[stopId];
  if (row.status !== 'onRoute' || stopM === undefined) return toOwnStopS;
  if (row.alongRouteM >= stopM) return 0;
  const toReach = Object.entries(route.stopsM).filter(
    ([id, atM]) => atM > row.alongRouteM && !hasReached(id),
  );
  const ownStopM = Math.min(...toReach.map(([, atM]) => atM));
  const takesS = (fromM, toM) => plannedS(route.times, toM) - plannedS(route.times, fromM);
  const afterMeS =
    me.etaS !== null && me.alongRouteM < stopM ? me.etaS + takesS(row.alongRouteM, me.alongRouteM) : 0;
  return Math.max(toOwnStopS + takesS(ownStopM, stopM), afterMeS);
}

/**
 * `{first, last}`: the two ends of the convoy, each as a gap from me like those of the closed sheet, or null if
 * that end is me. `last.etaS` is when it reaches my next stop, or null. `journey` is `{stopId, route, arrivals,
 * signals}`: that stop, the trip's route and arrivals, and each car's signal.
 */
export function endsOf(rows, journey = {}) {
  const me = carsWithMe(rows).find((row) => row.isMe);
  // A car that has long been silent is still the last, and the one that matters most.
  const cars = rows.filter((row) => row.status === me?.status);
  const [first, last] = [cars[0], cars[cars.length - 1]];
  return {
    first: first === me ? null : gapFromMe(me, first),
    last: last === me ? null : { ...gapFromMe(me, last), etaS: etaToStopS(last, me, journey) },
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
