import { distanceM } from '@convoy/core/geo/distance';
import { decodePolyline, encodePolyline } from '@convoy/core/geo/polyline';
import { prepareLine, sliceLine } from '@convoy/core/route/line';
import { toTenth, turnsBack } from './build-route.js';
import { stepAt } from './instructions.js';

function timeAt(times, atM) {
  const index = times.findIndex(([m]) => m >= atM);
  if (index <= 0) return times.at(index)[1];
  const [[fromM, fromS], [toM, toS]] = [times[index - 1], times[index]];
  return fromS + ((toS - fromS) * (atM - fromM)) / (toM - fromM);
}

/** The stretch of `route` (whose prepared line is `line`) from `fromM` to `toM`, followed by all of `tail`. */
export function spliceRoutes({ route, line, fromM, toM }, tail) {
  const headPoints = decodePolyline(encodePolyline(sliceLine(line, fromM, toM)));
  const tailPoints = decodePolyline(tail.line);
  const seamM = prepareLine(headPoints).lengthM + distanceM(headPoints.at(-1), tailPoints[0]);
  const startS = timeAt(route.times, fromM);
  const seamS = timeAt(route.times, toM) - startS;
  const inHead = (atM) => atM > fromM + 1 && atM < toM - 1;
  const afterSeam = (atM) => toTenth(atM + seamM);

  const times = [
    [0, 0],
    ...route.times.filter(([m]) => inHead(m)).map(([m, s]) => [toTenth(m - fromM), toTenth(s - startS)]),
    ...tail.times.slice(tail.distanceM > 0 ? 0 : -1).map(([m, s]) => [afterSeam(m), toTenth(s + seamS)]),
  ];
  const street = route.steps.findLast((step) => step.atM <= fromM + 1 && step.turn !== 'arrive')?.street;
  const steps = [
    stepAt(0, { turn: 'depart', street }),
    ...route.steps
      .filter((step) => inHead(step.atM) && step.turn !== 'arrive')
      .map((step) => ({ ...step, atM: toTenth(step.atM - fromM) })),
    ...(turnsBack(headPoints, tailPoints) ? [stepAt(afterSeam(0), { turn: 'uturn' })] : []),
    ...tail.steps.slice(1).map((step) => ({ ...step, atM: afterSeam(step.atM) })),
  ];
  const ferries = [
    // A line that an earlier release stored has no list.
    ...(route.ferries ?? [])
      .filter((ferry) => ferry.toM > fromM && ferry.fromM < toM)
      .map((ferry) => ({
        fromM: toTenth(Math.max(ferry.fromM, fromM) - fromM),
        toM: toTenth(Math.min(ferry.toM, toM) - fromM),
      })),
    ...tail.ferries.map((ferry) => ({ fromM: afterSeam(ferry.fromM), toM: afterSeam(ferry.toM) })),
  ];
  const isSeamless = distanceM(headPoints.at(-1), tailPoints[0]) === 0;
  return {
    ...tail,
    distanceM: times.at(-1)[0],
    durationS: times.at(-1)[1],
    line: encodePolyline([...headPoints, ...tailPoints.slice(isSeamless ? 1 : 0)]),
    waypointsM: tail.waypointsM.map((atM) => (atM === null ? null : afterSeam(atM))),
    ferries,
    times,
    steps,
  };
}
