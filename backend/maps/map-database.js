import path from 'node:path';
import Database from 'better-sqlite3';

/** Stored coordinates are whole ten-millionths of a degree, as `[lon, lat]` positions. */
export const DEGREE = 1e7;
const METRES_PER_DEGREE = 111_195;

const SCHEMA = `
  CREATE TABLE shapes (id INTEGER PRIMARY KEY, layer TEXT, type TEXT, properties TEXT, rings BLOB);
  CREATE VIRTUAL TABLE shape_boxes USING rtree_i32 (id, west, east, south, north, min_zoom, max_zoom);
  CREATE TABLE tiles (z INTEGER, x INTEGER, y INTEGER, data BLOB, PRIMARY KEY (z, x, y));
  CREATE TABLE places (
    id INTEGER PRIMARY KEY, label TEXT, detail TEXT, kind TEXT, aliases TEXT, lat REAL, lon REAL
  );
  CREATE VIRTUAL TABLE place_boxes USING rtree_i32 (id, west, east, south, north);
  CREATE VIRTUAL TABLE place_words USING fts5 (
    words, content = '', tokenize = 'ascii', detail = 'none', columnsize = 0, prefix = '1 2 3'
  );
  CREATE TABLE words (word TEXT PRIMARY KEY) WITHOUT ROWID;
`;

const fileIn = (mapDir) => path.join(mapDir, 'map.sqlite');

export function createMapDatabase(mapDir) {
  const db = new Database(fileIn(mapDir));
  // A failed import is thrown away whole, so it needs no journal.
  db.unsafeMode(true).pragma('journal_mode = OFF');
  db.pragma('cache_size = -65536');
  return db.exec(SCHEMA);
}

export const openMapDatabase = (mapDir) => new Database(fileIn(mapDir), { readonly: true });

export const toPoint = ([lon, lat]) => ({ lat: lat / DEGREE, lon: lon / DEGREE });

export const toPosition = ({ lat, lon }) => [Math.round(lon * DEGREE), Math.round(lat * DEGREE)];

export function boxOf(positions) {
  const box = { west: Infinity, east: -Infinity, south: Infinity, north: -Infinity };
  for (const [lon, lat] of positions) {
    box.west = Math.min(box.west, lon);
    box.east = Math.max(box.east, lon);
    box.south = Math.min(box.south, lat);
    box.north = Math.max(box.north, lat);
  }
  return box;
}

export function boxAround(point, radiusM) {
  const [lon, lat] = toPosition(point);
  const height = (radiusM / METRES_PER_DEGREE) * DEGREE;
  const width = height / Math.max(Math.cos((point.lat * Math.PI) / 180), 0.01);
  return { west: lon - width, east: lon + width, south: lat - height, north: lat + height };
}

export const OVERLAPS_BOX = 'east >= @west AND west <= @east AND north >= @south AND south <= @north';

export function packRings(rings) {
  const numbers = new Int32Array(rings.reduce((sum, ring) => sum + 1 + 2 * ring.length, 0));
  let offset = 0;
  for (const ring of rings) {
    numbers[offset++] = ring.length;
    for (const [lon, lat] of ring) {
      numbers[offset++] = lon;
      numbers[offset++] = lat;
    }
  }
  return Buffer.from(numbers.buffer);
}

/** The rings of a shape, as GeoJSON coordinates. */
export function unpackRings(bytes) {
  const rings = [];
  let offset = 0;
  const next = () => bytes.readInt32LE((offset += 4) - 4);
  while (offset < bytes.length) {
    rings.push(Array.from({ length: next() }, () => [next() / DEGREE, next() / DEGREE]));
  }
  return rings;
}
