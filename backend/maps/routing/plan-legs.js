import { ApiError } from '../../errors.js';
import { isUnroutable } from '../route-errors.js';

const onRoad = (point) => ({ ...point, onRoad: true });

const naming = ({ status, code, message }, index) =>
  Object.assign(new ApiError(status, code, message, { fields: { [`points.${index}`]: message } }), { index });

/**
 * Plans from stop to stop with `planLeg(points)`, and gives `{legs, unrouted}` for buildRoute. A point that
 * cannot be reached fails the route with an error that names it. With `skipUnroutable` it is left out instead,
 * unless it is the start or no stop is left.
 */
export async function planLegs(planLeg, points, { skipUnroutable }) {
  const legs = [];
  const failures = new Map();
  let start = points[0];

  const attempt = (legPoints) =>
    planLeg(legPoints).then(
      (leg) => ({ leg }),
      (error) => (isUnroutable(error) ? { error } : Promise.reject(error)),
    );

  function leaveOut(index, error) {
    if (!skipUnroutable) throw naming(error, index);
    failures.set(index, error);
  }

  /** The via points that can each be reached from the one before. */
  async function reachable(vias) {
    const kept = [];
    for (const index of vias) {
      const from = kept.length > 0 ? onRoad(points[kept.at(-1)]) : start;
      const { error } = await attempt([from, onRoad(points[index])]);
      if (error) leaveOut(index, error);
      else kept.push(index);
    }
    return kept;
  }

  /** Adds the leg to a stop, and gives the via points that are still to be passed. */
  async function driveTo(stop, allVias) {
    const through = (vias) => attempt([start, ...vias.map((index) => points[index]), points[stop]]);
    let vias = allVias;
    let { leg, error } = await through(vias);
    if (error && legs.length === 0) {
      const standing = await attempt([start, onRoad(start)]);
      if (standing.error?.code === 'off_map') throw naming(standing.error, 0);
    }
    if (error && vias.length > 0) {
      vias = await reachable(vias);
      if (vias.length < allVias.length) ({ leg, error } = await through(vias));
    }
    if (error && vias.length > 0) {
      // The fault may still be the via points', as when one leads into a road with no way out.
      const direct = await through([]);
      if (direct.leg) for (const index of vias.splice(0)) leaveOut(index, error);
      ({ leg, error } = direct);
    }
    if (error) {
      leaveOut(stop, error);
      return vias;
    }
    const indexes = [...leg.viaIndexes, leg.points.length - 1];
    legs.push({ ...leg, passes: [...vias, stop].map((waypoint, i) => ({ waypoint, index: indexes[i] })) });
    start = onRoad({ ...(leg.end ?? leg.points.at(-1)), headingDeg: points[stop].headingDeg });
    return [];
  }

  let vias = [];
  for (let index = 1; index < points.length; index++) {
    if (points[index].via && index < points.length - 1) vias.push(index);
    else vias = await driveTo(index, vias);
  }
  const lastFailure = failures.get(points.length - 1);
  if (legs.length === 0) throw naming(lastFailure, points.length - 1);
  // Via points on the way to a destination that cannot be reached lead nowhere.
  for (const index of vias) failures.set(index, { code: 'no_route' });
  const unrouted = [...failures].map(([index, { code }]) => ({ index, code }));
  return { legs, unrouted: unrouted.sort((a, b) => a.index - b.index) };
}
