import { GPX_TYPE } from '@convoy/core/drives/gpx';
import { emptyPreview, indexesFrom, previewOfRoute, START_OFF_MAP } from '@convoy/core/planning/preview';
import { MAX_GPX_BYTES } from '@convoy/core/schemas/route';
import { ApiFailure } from '../api/failure.js';

const IMPORT_WITHIN_MS = 180_000;

const pointOf = ({ lat, lon, via }) => ({ lat, lon, via });

/** The calls that shape an itinerary and store nothing. */
export function createPlanning({ api }) {
  /** The preview of a trip that is not running: `from` a position if given, or else from its first stop. */
  async function previewPlan({ stops, avoid, from, signal }, first = 0) {
    const points = [...(from ? [from] : []), ...stops.slice(first)].map(pointOf);
    if (first === stops.length) return emptyPreview(stops);
    // A route from a lone stop to itself has nothing to show, but tells whether a road leads there.
    const isLone = points.length === 1;
    try {
      const body = { points: isLone ? [...points, ...points] : points, avoid, skipUnroutable: true };
      const route = await api.post('/routes', body, { signal, isLarge: true });
      return isLone ? emptyPreview(stops) : previewOfRoute(route, stops, first);
    } catch (failure) {
      if (failure.status !== 422) throw failure;
      if (!isLone && !failure.fields?.['points.0']) {
        return { ...emptyPreview(stops), unrouted: indexesFrom(from ? first : first + 1, stops) };
      }
      const rest = await previewPlan({ stops, avoid, signal }, from ? first : first + 1);
      return from ? { ...rest, problem: START_OFF_MAP } : { ...rest, unrouted: [first, ...rest.unrouted] };
    }
  }

  /** `file` is a Blob. Resolves to `{name, stops, strayM}`. */
  async function importGpx(file) {
    if (file.size > MAX_GPX_BYTES) {
      const message = `A GPX file can be at most ${MAX_GPX_BYTES / 2 ** 20} MB. Export fewer points.`;
      throw new ApiFailure({ code: 'too_large', message });
    }
    const options = { contentType: GPX_TYPE, timeoutMs: IMPORT_WITHIN_MS, isLarge: true };
    return api.post('/itineraries/import', await file.arrayBuffer(), options);
  }

  return { previewPlan: (wanted) => previewPlan(wanted), importGpx };
}
