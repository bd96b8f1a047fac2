// A place is `{label, detail, kind, lat, lon, distanceM?, offMap?}`. A route position is `{line, alongM}`: a
// prepared line, and how far along it the car is.
import { encodePolyline } from '@convoy/core/geo/polyline';
import { aheadOnLine } from '@convoy/core/places/ahead';
import { outlineOf } from '@convoy/core/places/outline';
import { pointAlong } from '@convoy/core/route/line';
import { clamp } from '@convoy/core/route/sorted';
import { MAX_AHEAD_M, MAX_OFF_LINE_M, NEAR_LINE_M } from '@convoy/core/schemas/places';

// About 2 kB, whatever the range.
const OUTLINE_POINTS = 250;
// The outline is chosen from this many points, which bounds the phone's work on a long route.
const SAMPLED_POINTS = 2000;

const pointOf = ({ lat, lon }) => ({ lat, lon });

/** The place, with `aheadM` and `offM` if the route is still to pass within `maxOffM` of it. */
const onRoute = (place, { line, alongM }, maxOffM) => ({
  ...place,
  ...aheadOnLine(line, place, { fromM: alongM, maxOffM }),
});

export function createPlaces({ api }) {
  return {
    /** Mid-drive, give the `route` position to learn which places lie ahead. */
    async search(typed, near, { route, signal } = {}) {
      const text = typed.trim();
      if (!text) return [];
      const body = { text, near: near ? pointOf(near) : undefined };
      const { places } = await api.post('/places/search', body, { signal });
      return route ? places.map((place) => onRoute(place, route, MAX_OFF_LINE_M)) : places;
    },

    /** The stations for a `fuelType` along the `route` that `rangeM` reaches, in order, with `aheadM` and `offM`. */
    async fuelAhead({ route, rangeM, fuelType, signal }) {
      const fromM = Math.max(route.alongM, 0);
      const stepM = clamp(route.line.lengthM - fromM, 0, Math.min(rangeM, MAX_AHEAD_M)) / SAMPLED_POINTS;
      const stretch = Array.from({ length: SAMPLED_POINTS + 1 }, (_, step) =>
        pointAlong(route.line, fromM + step * stepM),
      );
      const { points, errorM } = outlineOf(stretch, OUTLINE_POINTS);
      const body = {
        kind: fuelType === 'electric' ? 'charging' : 'fuel',
        line: encodePolyline(points),
        maxOffM: Math.min(Math.ceil(NEAR_LINE_M + errorM + stepM / 2), MAX_OFF_LINE_M),
      };
      const { places } = await api.post('/places/along', body, { signal });
      // The server measured along the outline, which cuts corners.
      return places
        .map(({ label, detail, kind, lat, lon }) =>
          onRoute({ label, detail, kind, lat, lon }, route, NEAR_LINE_M),
        )
        .filter(({ aheadM, offM }) => aheadM + offM <= rangeM)
        .sort((a, b) => a.aheadM - b.aheadM);
    },

    async reverse(point) {
      const { place } = await api.post('/places/reverse', pointOf(point));
      return place;
    },
    mapInfo: () => api.get('/map'),
  };
}
