import { mapBusy, noRoute, offMap } from '../route-errors.js';
import { readAnswer } from './read-answer.js';
import { valhallaConfig } from './valhalla-config.js';
import { createActor } from './valhalla.js';

const OFF_MAP = /No suitable edges|No data found for location|exceeds the max distance/i;
const NO_ROUTE = /No path could be found|unconnected regions|unreachable|Exceeded max iterations/i;
const NO_MATCH = /Exact route match algorithm failed|Insufficient shape|Map Match algorithm failed/i;

// Valhalla runs on Node's pool of four threads, one of which is left for passwords, files and compression.
const MAX_RUNNING = 3;
const MAX_WAITING = 500;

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

function takingTurns() {
  const waiting = [];
  let running = 0;
  return async (job) => {
    if (waiting.length >= MAX_WAITING) throw mapBusy();
    if (running < MAX_RUNNING) running++;
    else await new Promise((resolve) => waiting.push(resolve));
    try {
      return await job();
    } finally {
      if (waiting.length > 0) waiting.shift()();
      else running--;
    }
  };
}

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
  const inTurn = takingTurns();

  return {
    /** The legs of a route. */
    async route(request) {
      const query = { costing: 'auto', format: 'pbf', directions_type: 'maneuvers', ...request };
      try {
        return readAnswer(await inTurn(() => actor.route(query)));
      } catch (error) {
        if (OFF_MAP.test(error.message)) throw offMap();
        if (NO_ROUTE.test(error.message)) throw noRoute();
        throw error;
      }
    },

    /** The graph edges under a leg, with their typical times. None for a leg that is too short to follow. */
    async edgesUnder({ shape }) {
      const query = {
        costing: 'auto',
        costing_options: { auto: WITHOUT_TRAFFIC },
        encoded_polyline: shape,
        shape_match: 'edge_walk',
        filters: EDGE_FILTER,
      };
      try {
        return (await inTurn(() => actor.traceAttributes(query))).edges.map(readEdge);
      } catch (error) {
        if (NO_MATCH.test(error.message) || OFF_MAP.test(error.message)) return [];
        throw error;
      }
    },
  };
}
