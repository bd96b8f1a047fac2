import { clamp } from '@convoy/core/route/sorted';
import { trackProgress } from '@convoy/core/route/progress';
import { createDriver } from '../driver.js';

const SPACING_M = 200;
const PARKING_M = 18;
const SWAY_M = 220;
const SWAY_PERIOD_S = 280;
const CATCH_UP_M = 300;
const PACE = { slowest: 0.7, usual: 0.95, fastest: 1.2 };

/** Cars that drive one route together: each keeps near its place, and neighbours now and then swap. */
export function createFormation(route, count) {
  const spacingM = Math.min(SPACING_M, route.distanceM / (3 * count));
  const places = Array.from({ length: count }, (_, place) => place);
  let drivers = places.map((place) => createDriver(route, { atM: (count - place) * spacingM, speedKmh: 40 }));
  let elapsedS = 0;

  function paceOf(place, middleM) {
    const swayM = SWAY_M * Math.sin((2 * Math.PI * elapsedS) / SWAY_PERIOD_S + 2.4 * place);
    const wantedM = middleM + ((count - 1) / 2 - place) * spacingM + swayM;
    return clamp(PACE.usual + (wantedM - drivers[place].alongM()) / CATCH_UP_M, PACE.slowest, PACE.fastest);
  }

  const haltOf = (place) => drivers[place].line.lengthM - place * PARKING_M;

  return {
    fixes: () => drivers.map((driver) => driver.fix()),
    isParked: () => places.every((place) => drivers[place].alongM() >= haltOf(place) - 1),
    drive(seconds) {
      elapsedS += seconds;
      const middleM = drivers.reduce((sum, driver) => sum + driver.alongM(), 0) / count;
      for (const place of places) {
        drivers[place].drive(seconds, { pace: paceOf(place, middleM), haltAtM: haltOf(place) });
      }
    },
    /** Carries on from where each car stands, on a new route that passes there. */
    switchTo(next) {
      const { line } = createDriver(next);
      drivers = drivers.map((driver) => {
        const { alongRouteM } = trackProgress(line, null, { ...driver.fix(), speedKmh: 20, ts: 0 });
        return createDriver(next, { atM: Math.max(0, alongRouteM) });
      });
    },
  };
}
