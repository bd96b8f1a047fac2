import { glanceAt } from '@convoy/core/order/rows';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

const NO_CARS = { order: [], rows: {}, glance: glanceAt([]), trail: [] };
const WHOLE_NUMBERS = ['ageS', 'alongRouteM', 'gapM', 'gapS', 'fromMeM', 'etaS'];
const REPORTED = ['place', 'status', 'stale', 'trouble', 'lat', 'lon', 'speedKmh', 'fuelPct', 'rangeKm'];

const keep = (old, next) => (shallow(old, next) ? old : next);

function rounded(row) {
  const copy = { ...row };
  for (const field of WHOLE_NUMBERS) if (copy[field] != null) copy[field] = Math.round(copy[field]);
  return copy;
}

const hasSameReport = (old, next) => REPORTED.every((field) => old[field] === next[field]);

function keepGlance(old, next) {
  return keep(old, { ...next, ahead: keep(old.ahead, next.ahead), behind: keep(old.behind, next.behind) });
}

/** The running order for the screen. Whatever has not changed keeps its identity, so it is not redrawn. */
export function createCarsStore() {
  const store = createStore(() => NO_CARS);

  return {
    store,
    clear: () => store.setState(NO_CARS, true),
    /** `trail` is the way ahead of me where there is no line, as lists of `{lat, lon}`. */
    showTrail(trail) {
      if (trail.length > 0 || store.getState().trail.length > 0) store.setState({ trail });
    },
    /** With `reportedOnly`, cars that only moved on by estimate wait for the next full update. */
    show(order, { reportedOnly = false } = {}) {
      const old = store.getState();
      const userIds = keep(
        old.order,
        order.map((row) => row.userId),
      );
      const list = order.map(rounded).map((row) => {
        const shown = old.rows[row.userId];
        const canWait = reportedOnly && userIds === old.order && hasSameReport(shown, row);
        return canWait ? shown : keep(shown, row);
      });
      const rows = keep(old.rows, Object.fromEntries(list.map((row) => [row.userId, row])));
      const glance = keepGlance(old.glance, glanceAt(list));
      store.setState(keep(old, { ...old, order: userIds, rows, glance }), true);
    },
  };
}
