import { noRoute } from '../route-errors.js';
import { buildRoute } from './build-route.js';
import { WITHOUT_TRAFFIC } from './engine.js';
import { readManeuvers } from './maneuvers.js';

// "Invariant" time holds live speeds for the whole route. A departure "now" would fade them out over an hour,
// but roadworks are still there when the car arrives.
const IN_TRAFFIC = { date_time: { type: 3, value: 'current' } };

const toLocation = ({ lat, lon, headingDeg }) => ({
  lat,
  lon,
  ...(headingDeg != null && { heading: Math.round(headingDeg) % 360 }),
});

/** Valhalla sees no road near a point that has only closed ones, which is not the same as being off the map. */
async function legsInTraffic(engine, locations) {
  try {
    return await engine.route({ locations, ...IN_TRAFFIC });
  } catch (error) {
    if (error.code !== 'off_map') throw error;
    await engine.route({ locations, costing_options: { auto: WITHOUT_TRAFFIC } });
    throw noRoute();
  }
}

/** Times a leg edge by edge, so that a car's ETA drops as it leaves a slow stretch, not at its next turn. */
async function stretchesInTraffic(engine, leg, speeds) {
  const edges = await engine.edgesUnder(leg);
  if (edges.at(-1)?.endIndex !== leg.points.length - 1) return leg.maneuvers;
  return edges.map(({ id, endIndex, seconds, lengthKm }) => ({
    endIndex,
    seconds: speeds.get(id) ? Math.max(seconds, (lengthKm / speeds.get(id)) * 3600) : seconds,
  }));
}

/** Plans a Route through `points`. `speeds` holds the operator's slow and closed edges. */
export async function planRoute({ engine, speeds, drivingSide }, points) {
  const isLive = speeds?.size > 0;
  const legs = [];
  const locations = points.map(toLocation);
  for (const leg of await (isLive ? legsInTraffic(engine, locations) : engine.route({ locations }))) {
    const stretches = isLive ? await stretchesInTraffic(engine, leg, speeds) : leg.maneuvers;
    legs.push({ points: leg.points, stretches, maneuvers: readManeuvers(leg.maneuvers) });
  }
  return buildRoute(legs, { drivingSide, traffic: isLive ? 'live' : 'typical' });
}
