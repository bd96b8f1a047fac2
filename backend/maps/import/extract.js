import { DEGREE, boxOf, createMapDatabase, packRings, toPoint, toPosition } from '../map-database.js';
import { SetupError } from '../../errors.js';
import { placesIn, streetIn } from '../search/kinds.js';
import { placeIndexWriter } from '../search/place-index.js';
import { storeLowZooms } from '../tiles/cut-tile.js';
import { MAX_ZOOM, areaFeature, labelFeature, lineFeature } from '../tiles/features.js';
import { geometryStore } from './geometry-store.js';
import { readPbf } from './read-pbf.js';
import { isClosed, joinRings, toPolygons } from './rings.js';

const MAX_ROAD_SAMPLES = 4000;
const SURVEY_CELL = 0.1 * DEGREE;

function shapeWriter(db) {
  const insertShape = db.prepare('INSERT INTO shapes (layer, type, properties, rings) VALUES (?, ?, ?, ?)');
  const insertBox = db.prepare(`INSERT INTO shape_boxes VALUES (?, ?, ?, ?, ?, ?, ${MAX_ZOOM})`);
  return ({ layer, minZoom, properties }, type, rings) => {
    const box = boxOf(rings[0]);
    const { lastInsertRowid } = insertShape.run(layer, type, JSON.stringify(properties), packRings(rings));
    const zoom = type === 'Polygon' ? minZoom(box) : minZoom;
    insertBox.run(lastInsertRowid, box.west, box.east, box.south, box.north, zoom);
    return box;
  };
}

/**
 * The box around all roads, an even sample of points on them, and `spots`: one point in each small cell that has a
 * road, so that a small country beside a large one is not missed.
 */
function roadSurvey() {
  let corners = [];
  let samples = [];
  let count = 0;
  let every = 1;
  const spots = new Map();
  return {
    add(box, position) {
      const all = boxOf([...corners, [box.west, box.south], [box.east, box.north]]);
      corners = [
        [all.west, all.south],
        [all.east, all.north],
      ];
      spots.set(position.map((units) => Math.floor(units / SURVEY_CELL)).join(), position);
      if (count++ % every === 0 && samples.push(toPoint(position)) === MAX_ROAD_SAMPLES) {
        samples = samples.filter((_, index) => index % 2 === 0);
        every *= 2;
      }
    },
    result() {
      if (count === 0) throw new SetupError('it holds no roads. It may be cut short, or not a road map.');
      const [southWest, northEast] = corners.map(toPoint);
      const bounds = { south: southWest.lat, west: southWest.lon, north: northEast.lat, east: northEast.lon };
      return { bounds, samples, spots: [...spots.values()].map(toPoint) };
    },
  };
}

function middleOf(positions) {
  const { west, east, south, north } = boxOf(positions);
  return toPoint([(west + east) / 2, (south + north) / 2]);
}

function elementHandlers({ addShape, places, roads }) {
  const geometry = geometryStore();

  function addPlace(place, point) {
    places.add(place, point);
    const label = labelFeature(place);
    if (label) addShape(label, 'Point', [[toPosition(point)]]);
  }

  // A settlement's outline repeats the node that marks its centre.
  function addOutlinePlaces(tags, outline) {
    const found = tags.place ? [] : placesIn(tags);
    if (found.length === 0) return;
    const positions = outline();
    if (positions.length > 0) found.forEach((place) => addPlace(place, middleOf(positions)));
  }

  function addLine(feature, tags, positions) {
    const box = addShape(feature, 'LineString', [positions]);
    if (feature.layer !== 'roads') return;
    const middle = positions[Math.floor(positions.length / 2)];
    roads.add(box, middle);
    const street = streetIn(tags);
    if (street) places.add(street, toPoint(middle), box.east - box.west + box.north - box.south);
  }

  return {
    node(node) {
      geometry.addNode(node);
      if (node.tags) placesIn(node.tags).forEach((place) => addPlace(place, node));
    },
    way({ id, refs, tags = {} }) {
      const outline = () => geometry.positionsOf(geometry.pathOf(refs));
      if (tags.building) return addOutlinePlaces(tags, outline);
      const path = geometry.pathOf(refs);
      geometry.keepWay(id, path);
      const line = path.length > 1 && lineFeature(tags);
      if (line) return addLine(line, tags, geometry.positionsOf(path));
      const area = isClosed(path) && areaFeature(tags);
      if (area) addShape(area, 'Polygon', [geometry.positionsOf(path)]);
      addOutlinePlaces(tags, outline);
    },
    relation({ members, tags = {} }) {
      if (tags.type !== 'multipolygon') return;
      const rings = (isInner) => {
        const ways = members.filter(({ type, role }) => type === 'way' && (role === 'inner') === isInner);
        return joinRings(ways.map(({ ref }) => geometry.keptWay(ref))).map(geometry.positionsOf);
      };
      const area = areaFeature(tags);
      if (area)
        toPolygons(rings(false), rings(true)).forEach((polygon) => addShape(area, 'Polygon', polygon));
      addOutlinePlaces(tags, () => rings(false).flat());
    },
  };
}

/** Streams an .osm.pbf file into the map's database of shapes, places and tiles, and surveys its roads. */
export function extractMap({ file, mapDir }, onProgress) {
  const db = createMapDatabase(mapDir);
  try {
    db.exec('BEGIN');
    const places = placeIndexWriter(db);
    const roads = roadSurvey();
    const handlers = elementHandlers({ addShape: shapeWriter(db), places, roads });
    for (const { elements, fraction } of readPbf(file)) {
      for (const element of elements) handlers[element.type](element);
      onProgress({ stage: 'Reading the map', fraction });
    }
    const survey = roads.result();
    onProgress({ stage: 'Indexing places', fraction: null });
    places.finish();
    onProgress({ stage: 'Drawing the overview', fraction: null });
    storeLowZooms(db);
    db.exec('COMMIT');
    return survey;
  } finally {
    db.close();
  }
}
