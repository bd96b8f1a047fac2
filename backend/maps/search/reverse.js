import { distanceM } from '@convoy/core/geo/distance';
import { nearestOnLine, prepareLine } from '@convoy/core/route/line';
import { OVERLAPS_BOX, boxAround, unpackRings } from '../map-database.js';

const AT_PLACE_M = 40;
const ON_STREET_M = 150;
// As far as the router looks for a road.
const ON_MAP_M = 1000;
const NEAR_TOWN_M = 10_000;
// A named place wins over a house number that is up to this much nearer.
const NAME_BONUS_M = 15;

function nearest(candidates, withinM) {
  const inReach = candidates.filter(({ offM }) => offM <= withinM);
  return inReach.sort((a, b) => a.offM - b.offM)[0];
}

function distanceToShapeM(rings, point) {
  const points = unpackRings(rings)[0].map(([lon, lat]) => ({ lat, lon }));
  return nearestOnLine(prepareLine(points), point).offM;
}

/**
 * Gives a function that names a point: by the place or street there, a town near it, or its coordinates. A point
 * with no road in reach is marked `offMap`.
 */
export function reverseGeocoder(db) {
  const placesIn = db.prepare(
    `SELECT * FROM place_boxes JOIN places USING (id) WHERE ${OVERLAPS_BOX} AND kind NOT IN ('street', 'postcode')`,
  );
  const shapesIn = db.prepare(
    `SELECT properties ->> 'name' AS label, rings FROM shape_boxes JOIN shapes USING (id)
     WHERE ${OVERLAPS_BOX} AND min_zoom <= @zoom AND layer = @layer AND label IS NOT NULL`,
  );
  const roadsIn = db
    .prepare(`SELECT rings FROM shape_boxes JOIN shapes USING (id) WHERE ${OVERLAPS_BOX} AND layer = 'roads'`)
    .pluck();

  function nearestPlace(point) {
    const places = placesIn
      .all(boxAround(point, AT_PLACE_M))
      .filter((at) => distanceM(point, at) <= AT_PLACE_M);
    const offM = (place) => distanceM(point, place) - (place.kind === 'address' ? 0 : NAME_BONUS_M);
    return nearest(
      places.map((place) => ({ ...place, offM: offM(place) })),
      AT_PLACE_M,
    );
  }

  function nearestShape(point, withinM, filter) {
    const shapes = shapesIn
      .all({ ...boxAround(point, withinM), ...filter })
      .map(({ label, rings }) => ({ label, offM: distanceToShapeM(rings, point) }));
    return nearest(shapes, withinM)?.label;
  }

  function hasRoadNear(point) {
    for (const rings of roadsIn.iterate(boxAround(point, ON_MAP_M))) {
      if (distanceToShapeM(rings, point) <= ON_MAP_M) return true;
    }
    return false;
  }

  function describe(point) {
    const place = nearestPlace(point);
    if (place) return { label: place.label, detail: place.detail, kind: place.kind };
    const town = nearestShape(point, NEAR_TOWN_M, { layer: 'places', zoom: 12 });
    const street = nearestShape(point, ON_STREET_M, { layer: 'roads', zoom: 14 });
    if (street) return { label: street, detail: town ?? null, kind: 'street' };
    const label = town ? `Near ${town}` : `${point.lat.toFixed(4)}, ${point.lon.toFixed(4)}`;
    return { label, detail: null, kind: 'point' };
  }

  return ({ lat, lon }) => ({
    ...describe({ lat, lon }),
    lat,
    lon,
    ...(!hasRoadNear({ lat, lon }) && { offMap: true }),
  });
}
