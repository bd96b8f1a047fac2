import { distanceM } from '@convoy/core/geo/distance';
import { createFairQueue } from '../../queues.js';
import { mapBusy, noRoute, offMap } from '../route-errors.js';
import { readAnswer } from './read-answer.js';
import { valhallaConfig } from './valhalla-config.js';
import { createActor } from './valhalla.js';

const OFF_MAP = /No suitable edges|No data found for location|exceeds the max distance/i;
// The last is for via points that Valhalla cannot tell apart.
const NO_ROUTE =
  /No path could be found|unconnected regions|unreachable|Exceeded max iterations|leg_shape_index not set/i;
const NO_MATCH = /Exact route match algorithm failed|Insufficient shape|Map Match algorithm failed/i;

// Valhalla runs on Node's pool of four threads, one of which is left for passwords, files and compression.
const QUEUE_LIMITS = { maxRunning: 3, maxRunningEach: 2, maxWaiting: 500, whenFull: mapBusy };

export const WITHOUT_TRAFFIC = { ignore_closures: true, speed_types: ['freeflow'] };

const EDGE_FILTER = {
  action: 'include',
  attributes: [
    'edge.id',
    'edge.way_id',
    'edge.length',
    'edge.speed',
    'edge.end_shape_index',
    'edge.traversability',
    'edge.road_class',
    'edge.use',
    'edge.tunnel',
    'edge.bridge',
    'node.elapsed_time',
    'node.intersecting_edge.driveability',
  ],
};

const readEdge = (edge, index, edges) => ({
  id: edge.id,
  wayId: edge.way_id,
  lengthKm: edge.length,
  typicalKmh: edge.speed,
  endIndex: edge.end_shape_index,
  seconds: edge.end_node.elapsed_time - (edges[index - 1]?.end_node.elapsed_time ?? 0),
  fromShare: edge.source_percent_along ?? 0,
  toShare: edge.target_percent_along ?? 1,
  roadClass: edge.road_class,
  use: edge.use,
  isTwoWay: edge.traversability === 'both',
  isOnGround: !edge.tunnel && !edge.bridge,
  endsAtSideRoad: edge.end_node.intersecting_edges?.some(({ driveability }) => driveability === 'both'),
});

/** Valhalla lists all roads within a radius. With none, the nearest that leads anywhere and any nearer that do not. */
function bestRoad(edges, location) {
  const roads = edges
    .map((edge) => ({ lat: edge.correlated_lat, lon: edge.correlated_lon }))
    .sort((a, b) => distanceM(a, location) - distanceM(b, location));
  const isOnNearest = roads.length > 0 && distanceM(roads[0], location) < 1;
  return roads.at(location.radius || isOnNearest ? 0 : -1) ?? null;
}

function callsTo(actor, enqueue) {
  /** For a leg within one edge, Valhalla may name the edge that runs the other way, with falling shares. */
  async function turnedRound(edge, points) {
    const query = {
      costing: 'auto',
      costing_options: { auto: WITHOUT_TRAFFIC },
      verbose: true,
      locations: [{ ...points[0], node_snap_tolerance: 0, minimum_reachability: 0 }],
    };
    const [{ edges }] = await enqueue(() => actor.locate(query));
    const opposite = edges?.find(
      ({ edge_id: id, edge_info: info }) => id.value !== edge.id && info.way_id === edge.wayId,
    );
    if (!opposite) return [];
    const lengthKm = (opposite.edge.geo_attributes.length * (edge.fromShare - edge.toShare)) / 1000;
    return [
      {
        ...edge,
        id: opposite.edge_id.value,
        lengthKm,
        endIndex: points.length - 1,
        seconds: (lengthKm / edge.typicalKmh) * 3600,
        fromShare: 1 - edge.fromShare,
        toShare: 1 - edge.toShare,
      },
    ];
  }

  return {
    /** The way from the first of `request.locations` to the last. Any others must be via points. */
    async path(request) {
      const query = { costing: 'auto', format: 'pbf', directions_type: 'maneuvers', ...request };
      try {
        return readAnswer(await enqueue(() => actor.route(query)));
      } catch (error) {
        if (OFF_MAP.test(error.message)) throw offMap();
        if (NO_ROUTE.test(error.message)) throw noRoute();
        throw error;
      }
    },

    /** For each location, the nearest point of a road, open or closed, or null where there is none in reach. */
    async nearestRoads(locations) {
      if (locations.length === 0) return [];
      const query = { costing: 'auto', costing_options: { auto: WITHOUT_TRAFFIC }, locations };
      const found = await enqueue(() => actor.locate(query));
      return found.map(({ edges }, index) => bestRoad(edges ?? [], locations[index]));
    },

    /** The graph edges under a leg, with their typical times. None for a leg that is too short to follow. */
    async edgesUnder({ shape, points }) {
      const query = {
        costing: 'auto',
        costing_options: { auto: WITHOUT_TRAFFIC },
        encoded_polyline: shape,
        shape_match: 'edge_walk',
        filters: EDGE_FILTER,
      };
      try {
        const edges = (await enqueue(() => actor.traceAttributes(query))).edges.map(readEdge);
        const isBackwards = edges.length === 1 && edges[0].fromShare > edges[0].toShare;
        return isBackwards ? await turnedRound(edges[0], points) : edges;
      } catch (error) {
        if (NO_MATCH.test(error.message) || OFF_MAP.test(error.message)) return [];
        throw error;
      }
    },
  };
}

/** Valhalla, for cars, off the event loop. `callsFor(caller)` gives its calls, on that caller's share of time. */
export async function openEngine({ mapDir, trafficExtract }) {
  const actor = await createActor(valhallaConfig({ mapDir, trafficExtract }));
  const enqueue = createFairQueue(QUEUE_LIMITS);
  return { callsFor: (caller) => callsTo(actor, (job) => enqueue(job, caller)) };
}
