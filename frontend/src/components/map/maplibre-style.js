const LINE_LEVELS = 4;
const EDGES_FROM_ZOOM = 12.5;
const EDGES_PX = 1.6;
const ROAD_WIDTHS = {
  service: { minzoom: 13.5, widths: [0.2, 1.2, 7] },
  minor: { minzoom: 11, widths: [0.3, 2.2, 13] },
  secondary: { minzoom: 0, widths: [0.6, 3.6, 18] },
  primary: { minzoom: 0, widths: [1.2, 5.5, 24] },
  motorway: { minzoom: 0, widths: [1.8, 7, 28] },
};

/** An empty layer that keeps lines of one level below those of the next, whichever is added first. */
export const levelCeiling = (level) => `above-level-${level}`;

const byZoom = ([far, street, close]) => [
  'interpolate',
  ['exponential', 1.4],
  ['zoom'],
  8,
  far,
  14,
  street,
  18,
  close,
];
const ofClass = (...names) => ['in', ['get', 'class'], ['literal', names]];
const layer = (id, type, sourceLayer, rest) => ({
  id,
  type,
  source: 'base',
  'source-layer': sourceLayer,
  ...rest,
});

function roadEdgeLayers(colors) {
  return Object.entries(ROAD_WIDTHS).map(([name, { minzoom, widths }]) =>
    layer(`road-edge-${name}`, 'line', 'roads', {
      minzoom: Math.max(minzoom, EDGES_FROM_ZOOM),
      filter: ofClass(name),
      paint: { 'line-color': colors.roadEdge, 'line-width': byZoom(widths.map((width) => width + EDGES_PX)) },
    }),
  );
}

function roadLayers(colors) {
  return Object.entries(ROAD_WIDTHS).map(([name, { minzoom, widths }]) =>
    layer(`road-${name}`, 'line', 'roads', {
      minzoom,
      filter: ofClass(name),
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: {
        'line-color': [
          'case',
          ['to-boolean', ['get', 'tunnel']],
          colors.tunnel,
          minzoom ? colors.lane : colors.road,
        ],
        'line-width': byZoom(widths),
      },
    }),
  );
}

function nameLayers(colors, font) {
  const text = { 'text-field': ['get', 'name'], 'text-font': [font] };
  const paint = { 'text-color': colors.name, 'text-halo-color': colors.ground, 'text-halo-width': 1.5 };
  const towns = ofClass('city', 'town');
  return [
    layer('road-names', 'symbol', 'roads', {
      minzoom: 14.5,
      layout: { ...text, 'symbol-placement': 'line', 'symbol-spacing': 420, 'text-size': 11 },
      paint,
    }),
    layer('village-names', 'symbol', 'places', {
      minzoom: 11,
      filter: ['!', towns],
      layout: { ...text, 'text-size': 11, 'text-padding': 24 },
      paint,
    }),
    layer('town-names', 'symbol', 'places', {
      filter: towns,
      layout: { ...text, 'text-size': 13, 'text-padding': 12 },
      paint,
    }),
  ];
}

/** A quiet base map, so that the route and the cars are the only strong marks on it. */
export function baseLayers(colors, font) {
  return [
    { id: 'ground', type: 'background', paint: { 'background-color': colors.ground } },
    layer('land', 'fill', 'land', {
      paint: {
        'fill-color': [
          'case',
          ofClass('built'),
          colors.town,
          ofClass('wood', 'park'),
          colors.green,
          colors.ground,
        ],
        'fill-antialias': false,
      },
    }),
    layer('lakes', 'fill', 'water', {
      filter: ['==', ['geometry-type'], 'Polygon'],
      paint: { 'fill-color': colors.water },
    }),
    layer('rivers', 'line', 'water', {
      filter: ['==', ['geometry-type'], 'LineString'],
      paint: { 'line-color': colors.water, 'line-width': byZoom([0.3, 1.2, 4]) },
    }),
    ...roadEdgeLayers(colors),
    ...roadLayers(colors),
    ...nameLayers(colors, font),
  ];
}

export function mapStyle({ serverUrl, colors, font }) {
  const ceilings = Array.from({ length: LINE_LEVELS }, (_, level) => ({
    id: levelCeiling(level),
    type: 'background',
    layout: { visibility: 'none' },
  }));
  const layers = baseLayers(colors, font);
  const firstPlaceName = layers.findIndex((drawn) => drawn['source-layer'] === 'places');
  return {
    version: 8,
    sources: { base: { type: 'vector', tiles: [`${serverUrl}/api/v1/tiles/{z}/{x}/{y}`], maxzoom: 14 } },
    layers: [...layers.slice(0, firstPlaceName), ...ceilings, ...layers.slice(firstPlaceName)],
    transition: { duration: 0 },
  };
}
