import { createLimitedQueue } from '../../queues.js';
import { mapBusy, noRoute, offMap } from '../route-errors.js';
import { readAnswer } from './read-answer.js';
import { valhallaConfig } from './valhalla-config.js';
import { createActor } from './valhalla.js';

const OFF_MAP = /No suitable edges|No data found for location|exceeds the max distance/i;
const NO_ROUTE = /No path could be found|unconnected regions|unreachable|Exceeded max iterations/i;
const NO_MATCH = /Exact route match algorithm failed|Insufficient shape|Map Match algorithm failed/i;

// Valhalla runs on Node's pool of four threads, one of which is left for passwords, files and compression.
const QUEUE_LIMITS = { maxRunning: 3, maxWaiting: 500, whenFull: mapBusy };

export const WITHOUT_TRAFFIC = { ignore_closures: true, speed_types: ['freeflow'] };

const EDGE_FILTER = {
  action: 'include',
  attributes: [
    'edge.id',
    'edge.way_id',
    'edge.length',
    'edge.speed',
    'edge.end_shape_index',
    'node.elapsed_time',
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
});

/** Valhalla, for cars, off the event loop. */
export async function openEngine({ mapDir, trafficExtract }) {
  const actor = await createActor(valhallaConfig({ mapDir, trafficExtract }));
  const enqueue = createLimitedQueue(QUEUE_LIMITS);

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
    /** The legs of a route. */
    async route(request) {
      const query = { costing: 'auto', format: 'pbf', directions_type: 'maneuvers', ...request };
      try {
        return readAnswer(await enqueue(() => actor.route(query)));
      } catch (error) {
        if (OFF_MAP.test(error.message)) throw offMap();
        if (NO_ROUTE.test(error.message)) throw noRoute();
        throw error;
      }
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
