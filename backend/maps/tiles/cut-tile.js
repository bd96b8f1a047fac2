import { gzipSync } from 'node:zlib';
import { latitudeAt } from '@convoy/core/geo/mercator';
import { geoJSONToTile } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { DEGREE, OVERLAPS_BOX, unpackRings } from '../map-database.js';
import { MAX_ZOOM } from './features.js';

const LAST_STORED_ZOOM = 8;
const OPTIONS = { extent: 4096, buffer: 64, tolerance: 2, maxZoom: MAX_ZOOM, clip: true };
const MARGIN = OPTIONS.buffer / OPTIONS.extent;
const COORDINATES = {
  Point: (rings) => rings[0][0],
  LineString: (rings) => rings[0],
  Polygon: (rings) => rings,
};

function tileBox(z, x, y) {
  const lon = (column) => ((column / 2 ** z) * 360 - 180) * DEGREE;
  const lat = (row) => latitudeAt(0.5 - row / 2 ** z) * DEGREE;
  return {
    west: lon(x - MARGIN),
    east: lon(x + 1 + MARGIN),
    south: lat(y + 1 + MARGIN),
    north: lat(y - MARGIN),
  };
}

function tileCutter(db) {
  const shapesIn = db.prepare(
    `SELECT layer, type, properties, rings FROM shape_boxes JOIN shapes USING (id)
     WHERE ${OVERLAPS_BOX} AND min_zoom <= @z`,
  );
  return (z, x, y) => {
    const features = {};
    for (const { layer, type, properties, rings } of shapesIn.iterate({ ...tileBox(z, x, y), z })) {
      const geometry = { type, coordinates: COORDINATES[type](unpackRings(rings)) };
      (features[layer] ??= []).push({ type: 'Feature', properties: JSON.parse(properties), geometry });
    }
    const layers = Object.entries(features)
      .map(([name, all]) => [
        name,
        geoJSONToTile({ type: 'FeatureCollection', features: all }, z, x, y, OPTIONS),
      ])
      .filter(([, tile]) => tile.features.length > 0);
    if (layers.length === 0) return null;
    return gzipSync(fromGeojsonVt(Object.fromEntries(layers), { version: 2, extent: OPTIONS.extent }));
  };
}

/** Cuts the low zooms ahead of time: each covers too many shapes to cut while a browser waits. */
export function storeLowZooms(db) {
  const cut = tileCutter(db);
  const hasShapes = db.prepare(`SELECT 1 FROM shape_boxes WHERE ${OVERLAPS_BOX} LIMIT 1`);
  const insert = db.prepare('INSERT INTO tiles VALUES (?, ?, ?, ?)');
  (function store(z, x, y) {
    if (z > LAST_STORED_ZOOM || !hasShapes.get(tileBox(z, x, y))) return;
    insert.run(z, x, y, cut(z, x, y));
    for (const corner of [0, 1, 2, 3]) store(z + 1, 2 * x + (corner % 2), 2 * y + (corner >> 1));
  })(0, 0, 0);
}

/** Gives a function from `{z, x, y}` to a gzipped vector tile, or to null where there is nothing to draw. */
export function tileReader(db) {
  const cut = tileCutter(db);
  const stored = db.prepare('SELECT data FROM tiles WHERE z = ? AND x = ? AND y = ?').pluck();
  return ({ z, x, y }) => (z <= LAST_STORED_ZOOM ? (stored.get(z, x, y) ?? null) : cut(z, x, y));
}
