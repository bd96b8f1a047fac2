import { advise, startGuidance, withFix, withPlan } from '../../src/guidance/guidance.js';
import { pointAlong } from '../../src/route/line.js';
import { NO_TRAFFIC } from '../../src/traffic/cars-ahead.js';
import { fixAt } from './lines.js';
import { routeAlong } from './routes.js';

/** A car guided along `line` to stops at `stopsM`, a fix a second. */
export function guidedOn(line, stopsM, { steps, kmh, shared = true, units = 'km' } = {}) {
  const stops = Object.entries(stopsM).map(([id, atM]) => ({
    id,
    label: id,
    ...pointAlong(line, atM),
    arriveRadiusM: 150,
  }));
  const route = shared ? routeAlong(line, { stopsM, steps, kmh }) : null;
  const car = {
    state: startGuidance(),
    now: 0,
    traffic: NO_TRAFFIC,
    mayChat: true,
    arrivals: [],
    said: [],
    look() {
      const { state, view, prompt, request } = advise(
        car.state,
        { traffic: car.traffic, units, mayChat: car.mayChat },
        car.now,
      );
      if (prompt) car.said.push(prompt.text);
      return Object.assign(car, { state, view, request });
    },
    follow(doneStopIds, plan) {
      car.state = withPlan(car.state, { route, line: route && line, stops, doneStopIds, ...plan });
      return car.look();
    },
    at(point, more) {
      car.now += 1000;
      const { state, arrivedAt } = withFix(car.state, fixAt(point, { ts: car.now, ...more }), null);
      if (arrivedAt) car.arrivals.push(arrivedAt.id);
      car.state = state;
      return car.look();
    },
    drive(fromM, toM, speedKmh = 54) {
      for (let alongM = fromM; alongM <= toM; alongM += speedKmh / 3.6)
        car.at(pointAlong(line, alongM), { speedKmh });
      return car;
    },
    halt: (alongM) => car.at(pointAlong(line, alongM), { speedKmh: 0 }),
  };
  car.route = route;
  car.stops = stops;
  return car.follow([]);
}
