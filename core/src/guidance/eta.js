import { plannedS } from '../route/times.js';
import { delaysAhead, delayUpToS } from '../traffic/cars-ahead.js';

/** Within this distance past a stop's place on the line, the car is still at it. */
const STILL_THERE_M = 50;

/**
 * Seconds and metres to each stop still to do: `{stopEtasS, stopsAwayM, etaKind}`. `course` is the route being
 * driven and `alongM` the car's place on it. An own route hands over to the shared line at its last stop.
 * A stop driven past has no ETA.
 */
export function etasTo(stops, { course, alongM, shared, traffic }, now) {
  const stopEtasS = {};
  const stopsAwayM = {};
  let live = false;
  const timeLeg = (route, fromM, startS, startM) => {
    const delays = route === shared ? delaysAhead(traffic, route, fromM, now) : [];
    live ||= route.traffic === 'live' || delays.length > 0;
    for (const { id } of stops) {
      const toM = route.stopsM[id];
      if (id in stopEtasS || !(toM >= fromM - STILL_THERE_M)) continue;
      const drivingS = plannedS(route.times, toM) - plannedS(route.times, fromM) + delayUpToS(delays, toM);
      stopEtasS[id] = Math.round(startS + Math.max(0, drivingS));
      stopsAwayM[id] = Math.round(startM + Math.max(0, toM - fromM));
    }
  };

  timeLeg(course, alongM, 0, 0);
  const handover =
    course !== shared && stops.find(({ id }) => id in stopEtasS && shared?.stopsM[id] !== undefined);
  if (handover) timeLeg(shared, shared.stopsM[handover.id], stopEtasS[handover.id], stopsAwayM[handover.id]);
  return { stopEtasS, stopsAwayM, etaKind: live ? 'live' : 'typical' };
}
