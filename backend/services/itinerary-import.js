import { ApiError } from '../errors.js';
import { followTrack } from '../itineraries/follow-track.js';
import { mapBusy } from '../maps/route-errors.js';
import { workerCalls } from '../maps/worker-calls.js';
import { createFairQueue } from '../queues.js';

const GPX_WORKER = new URL('../itineraries/gpx-worker.js', import.meta.url);
const VIA_LABEL = 'Via point';
const MAX_NAME_LENGTH = 80;

const toMillionth = (degrees) => Math.round(degrees * 1e6) / 1e6;

/** Turns GPX files into itineraries. They are read on a thread of their own, and nothing of them is kept. */
export function createItineraryImport({ roads }) {
  const reader = workerCalls(GPX_WORKER);
  const enqueue = createFairQueue({ maxRunning: 1, maxWaiting: 10, whenFull: mapBusy });

  async function toStop({ lat, lon, via, label }, caller) {
    const point = { lat: toMillionth(lat), lon: toMillionth(lon) };
    return {
      label: via ? VIA_LABEL : label || (await roads.reverse(point, { caller })).label,
      ...point,
      via,
    };
  }

  return {
    async fromGpx(bytes, { caller }) {
      const { outline, problem } = await enqueue(() => reader.call('outline', bytes), caller);
      if (problem) throw new ApiError(400, 'invalid_gpx', problem);
      const { anchors, strayM } = await followTrack(roads, outline, { caller });
      if (anchors.length === 0) {
        throw new ApiError(
          422,
          'off_map',
          'This file lies outside this server’s map, or away from its roads.',
        );
      }
      const stops = await Promise.all(anchors.map((anchor) => toStop(anchor, caller)));
      const name = outline.name || [...`To ${stops.at(-1).label}`].slice(0, MAX_NAME_LENGTH).join('');
      return { name, stops, strayM: Math.round(strayM) };
    },
    close: reader.close,
  };
}
