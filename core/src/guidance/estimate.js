// Where a car is taken to be while it has no fix, as in a tunnel.

/** Some receivers report only every five seconds. */
export const FIX_IS_OLD_MS = 6000;
/** The longest road tunnels take about this long. */
const LONGEST_MS = 20 * 60_000;
const MOVING_KMH = 15;
/** A car slows for each turn, so the error grows with them. */
const MOST_TURNS = 3;

/**
 * The place on a route, `silentMs` after a fix at `alongM`, if the car has kept its speed. `steps` are the route's.
 * Null once that is too unsure to guide by: a car that was standing, after several turns, or past a stop.
 */
export function estimateAlongM(steps, { alongM, speedKmh, silentMs }) {
  if (!(speedKmh >= MOVING_KMH) || silentMs > LONGEST_MS) return null;
  const estimateM = alongM + (speedKmh / 3.6) * (silentMs / 1000);
  const passed = steps.filter(({ atM }) => atM > alongM && atM <= estimateM);
  return passed.length > MOST_TURNS || passed.some(({ turn }) => turn === 'arrive') ? null : estimateM;
}
