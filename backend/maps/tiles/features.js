import { DEGREE } from '../map-database.js';

export const MAX_ZOOM = 14;

const table = (rows) => new Map(rows.flatMap(([keys, value]) => keys.split(' ').map((key) => [key, value])));

const ROADS = table([
  ['motorway', ['motorway', 4]],
  ['motorway_link', ['motorway', 11]],
  ['trunk', ['primary', 6]],
  ['primary', ['primary', 7]],
  ['trunk_link primary_link', ['primary', 11]],
  ['secondary', ['secondary', 9]],
  ['tertiary', ['secondary', 10]],
  ['secondary_link tertiary_link', ['secondary', 12]],
  ['unclassified road', ['minor', 11]],
  ['residential living_street', ['minor', 12]],
  ['service track', ['service', 14]],
]);

const WATERWAY_ZOOMS = table([
  ['coastline', 6],
  ['river', 9],
  ['canal', 11],
  ['stream', 13],
]);

const LAND = table([
  ['forest wood', 'wood'],
  ['grass meadow grassland heath scrub farmland orchard vineyard', 'grass'],
  ['park garden golf_course recreation_ground cemetery', 'park'],
  ['residential commercial retail industrial', 'built'],
  ['bare_rock scree glacier', 'rock'],
]);

const LABEL_ZOOMS = table([
  ['city', 4],
  ['town', 8],
  ['village pass', 10],
  ['suburb hamlet', 12],
]);

/** The first zoom at which an area is several pixels across. */
function areaZoom({ west, east, south, north }) {
  const spanDeg = Math.sqrt((east - west) * (north - south)) / DEGREE;
  return Math.min(Math.max(Math.ceil(Math.log2(8 / spanDeg)), 5), MAX_ZOOM);
}

/** How a way is drawn as a line, or null. */
export function lineFeature(tags) {
  const road = ROADS.get(tags.highway);
  if (road && tags.area !== 'yes') {
    const name = tags.name ?? tags.ref;
    const tunnel = Boolean(tags.tunnel) && tags.tunnel !== 'no';
    return { layer: 'roads', minZoom: road[1], properties: { class: road[0], name, tunnel } };
  }
  const minZoom = WATERWAY_ZOOMS.get(tags.waterway ?? tags.natural);
  return minZoom && !tags.tunnel ? { layer: 'water', minZoom, properties: {} } : null;
}

/** How an area is drawn, or null. Its `minZoom` is a function of its box. */
export function areaFeature(tags) {
  if (tags.natural === 'water' || tags.waterway === 'riverbank' || tags.landuse === 'reservoir') {
    return { layer: 'water', minZoom: areaZoom, properties: {} };
  }
  const land = LAND.get(tags.leisure) ?? LAND.get(tags.landuse) ?? LAND.get(tags.natural);
  return land ? { layer: 'land', minZoom: areaZoom, properties: { class: land } } : null;
}

/** How a place is labelled, or null. */
export function labelFeature({ kind, label }) {
  const minZoom = LABEL_ZOOMS.get(kind);
  return minZoom ? { layer: 'places', minZoom, properties: { class: kind, name: label } } : null;
}
