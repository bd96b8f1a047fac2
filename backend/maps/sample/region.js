import { drawLandscape } from './landscape.js';
import { curve, outline, shifted, sketch } from './sketch.js';
import { drawTown } from './towns.js';

export const SAMPLE = {
  name: 'Alder Valley (sample)',
  credit: 'Invented sample region',
  // In the open Atlantic, so that nobody takes it for a real place.
  origin: { lat: 45, lon: -20 },
  country: { code: 'XA', drivingSide: 'right' },
};

const VALLEY_ROAD = { highway: 'primary', ref: 'A1', maxspeed: '80' };
const PASS_ROAD = { highway: 'secondary', name: 'Raven Pass Road', maxspeed: '60' };
const SUMMIT = [1500, 8500];

// prettier-ignore
const TOWNS = {
  alderford: {
    name: 'Alderford', place: 'town', centre: [0, 0], blockM: 170, mainRoad: { highway: 'primary' },
    rows: ['Tannery Lane', 'Station Road', 'Market Street', 'High Street', 'Church Street', 'Orchard Way', 'Hillside Avenue'],
    columns: ['River Walk', 'Mill Lane', 'Weavers Row', 'Castle Street', 'Bridge Street', 'School Lane', 'Linden Avenue', 'Forge Street', 'Meadow Close'],
  },
  millbeck: {
    name: 'Millbeck', place: 'village', centre: [1200, 3400], blockM: 130, mainRoad: { highway: 'secondary' },
    rows: ['Beck Lane', 'Millbeck Street', 'Chapel Row'], columns: ['Sawmill Lane', 'The Green', 'Quarry Lane'],
  },
  highmere: {
    name: 'Highmere', place: 'town', centre: [5500, 11200], blockM: 150, mainRoad: { highway: 'primary' },
    rows: ['Larch Lane', 'Skiers Way', 'Lake Street', 'Boathouse Lane', 'Promenade'],
    columns: ['Heather Close', 'Pine Street', 'Jetty Road', 'Spring Street', 'Summit View'],
  },
  westhaven: {
    name: 'Westhaven', place: 'village', centre: [-7400, -2000], blockM: 140, mainRoad: { highway: 'primary' },
    rows: ['Barley Lane', 'Haven Road', 'Poplar Row'], columns: ['Well Street', 'Cross Street', 'Granary Lane'],
  },
  eastwick: {
    name: 'Eastwick', place: 'village', centre: [9600, -2600], blockM: 140, mainRoad: { highway: 'primary' },
    rows: ['Vine Lane', 'Wick Road', 'Cherry Row'], columns: ['Pottery Lane', 'Fountain Street', 'Dairy Lane'],
  },
};

/** Knots for a ladder of hairpins that climbs north from `foot`, leaving first towards `side` (1 is east). */
function hairpins(foot, { count, widthM, riseM, side }) {
  return Array.from({ length: count }, (_, index) => {
    const outwards = side * (index % 2 === 0 ? 1 : -1);
    const tip = shifted(foot, outwards * widthM * (1 + 0.25 * Math.sin(index * 1.7)), riseM * (index + 0.5));
    return [
      shifted(foot, 0, riseM * index + 18 * Math.sin(index * 2.1)),
      shifted(tip, -outwards * 110, -34),
      shifted(tip, -outwards * 22, -24),
      tip,
      shifted(tip, -outwards * 22, 24),
      shifted(tip, -outwards * 110, 34),
    ];
  }).flat();
}

function drawPass(map, { roundabout, millbeck, highmere }) {
  // prettier-ignore
  const valley = [roundabout.north, [1230, 500], [1000, 1100], [1250, 1800], [850, 2500], [800, 3150], millbeck.west];
  map.way(curve(valley), { ...PASS_ROAD, name: 'Millbeck Road' });
  // prettier-ignore
  const climb = [
    millbeck.east, [1700, 3650], [1750, 4200], [1200, 4550], [500, 4750], [450, 5050],
    ...hairpins([900, 5200], { count: 8, widthM: 380, riseM: 210, side: 1 }),
    [1000, 6900], [1500, 7150], [1350, 7600], [900, 7950], [1050, 8350], SUMMIT,
  ];
  // prettier-ignore
  const descent = [
    SUMMIT, [1950, 8650], [2050, 9050], [2150, 9400],
    ...hairpins([2600, 9550], { count: 6, widthM: 300, riseM: 190, side: 1 }),
    [2700, 10720], [3300, 10950], [3900, 10750], [4600, 11050], highmere.west,
  ];
  map.way(curve(climb), { ...PASS_ROAD, maxspeed: '50' });
  map.way(curve(descent), { ...PASS_ROAD, maxspeed: '50' });
  map.point(SUMMIT, { mountain_pass: 'yes', name: 'Raven Pass' });
}

function drawTunnelRoad(map, { roundabout, highmere }) {
  // prettier-ignore
  const [southPortal, northPortal] = [[6000, 5300], [6500, 8300]];
  // prettier-ignore
  const south = [roundabout.east, [2000, 250], [3300, 500], [4500, 1300], [5600, 2700], [5800, 4200], southPortal];
  const north = [northPortal, [6800, 9300], [6900, 10400], [6500, 11150], highmere.east];
  map.way(curve(south), { ...VALLEY_ROAD, name: 'Valley Road' });
  map.way(curve([southPortal, northPortal], 300), {
    ...VALLEY_ROAD,
    name: 'Grey Crag Tunnel',
    tunnel: 'yes',
  });
  map.way(curve(north), { ...VALLEY_ROAD, name: 'Valley Road' });
}

/** Two carriageways between the villages, with a junction whose slip roads meet the link from the roundabout. */
function drawMotorway(map, { roundabout, westhaven, eastwick }) {
  // prettier-ignore
  const spine = [[-6300, -2000], [-4000, -2300], [-1500, -2350], [700, -2200], [1300, -2200], [1900, -2200], [4500, -2600], [6800, -2750], [8500, -2600]];
  const [westEnd, eastEnd] = [shifted(spine[0], -300, 10), shifted(spine.at(-1), 300, -10)];
  const eastbound = spine.map((knot) => shifted(knot, 0, -14));
  const westbound = spine.map((knot) => shifted(knot, 0, 14));
  const motorway = { highway: 'motorway', ref: 'M1', oneway: 'yes', maxspeed: '120' };
  map.way(curve([westEnd, ...eastbound, eastEnd], 110), motorway);
  map.way(curve([westEnd, ...westbound, eastEnd], 110).reverse(), motorway);
  map.way(curve([westhaven.east, westEnd]), { highway: 'primary', name: 'Haven Road' });
  map.way(curve([eastEnd, eastwick.west]), { highway: 'primary', name: 'Wick Road' });

  // prettier-ignore
  const [northJunction, southJunction] = [[1310, -2080], [1310, -2320]];
  const link = { highway: 'primary', name: 'Southern Link', maxspeed: '70' };
  map.way(curve([roundabout.south, [1250, -500], [1420, -1300], northJunction]), link);
  map.way([northJunction, southJunction], { ...link, bridge: 'yes', layer: '1' });
  const slipRoad = (knots, destination) =>
    map.way(curve(knots), { highway: 'motorway_link', oneway: 'yes', destination });
  slipRoad([eastbound[3], [1000, -2260], southJunction], 'Alderford');
  slipRoad([southJunction, [1600, -2260], eastbound[5]], 'Eastwick');
  slipRoad([westbound[5], [1600, -2140], northJunction], 'Alderford');
  slipRoad([northJunction, [1000, -2140], westbound[3]], 'Westhaven');
}

function drawRoundabout(map, alderford) {
  const ring = outline([1200, 110], 32, 32, { roughness: 0, corners: 16 });
  const [east, north, west, south] = [0, 4, 8, 12].map((index) => ring[index]);
  map.way(ring, { highway: 'primary', junction: 'roundabout', maxspeed: '30' });
  map.way(curve([alderford.east, [950, 125], west]), {
    highway: 'primary',
    name: 'High Street',
    maxspeed: '50',
  });
  return { east, north, south };
}

function drawPlaces(map, { alderford, millbeck, highmere, westhaven, eastwick }) {
  const beside = (corner, tags) => map.point(shifted(corner, 28, 30), tags);
  beside(alderford.east, { amenity: 'fuel', name: 'Alder Fuel' });
  beside(highmere.east, { amenity: 'fuel', name: 'Lakeside Fuel' });
  beside(westhaven.east, { amenity: 'fuel', name: 'Haven Services' });
  beside(eastwick.west, { amenity: 'charging_station', name: 'Eastwick Chargers' });
  beside(alderford.corner(-1, -1), { shop: 'supermarket', name: 'Market Hall' });
  beside(alderford.corner(1, 1), { amenity: 'cafe', name: 'Café Linden' });
  beside(alderford.corner(2, -2), { amenity: 'parking', name: 'Station Car Park' });
  beside(millbeck.corner(0, 0), { amenity: 'restaurant', name: 'The Old Mill' });
  beside(highmere.corner(0, 2), { tourism: 'hotel', name: 'Lake Hotel' });
  beside(highmere.west, { tourism: 'camp_site', name: 'Pine Campsite' });
  beside([1500, 7150], { tourism: 'viewpoint', name: 'Hairpin View' });
}

/** The invented region that a server uses until a real map is imported, as OpenStreetMap elements. */
export function sampleRegion(origin = SAMPLE.origin) {
  const map = sketch(origin);
  drawLandscape(map);
  const towns = Object.fromEntries(Object.entries(TOWNS).map(([key, town]) => [key, drawTown(map, town)]));
  const parts = { ...towns, roundabout: drawRoundabout(map, towns.alderford) };
  drawPass(map, parts);
  drawTunnelRoad(map, parts);
  drawMotorway(map, parts);
  drawPlaces(map, parts);
  return map.elements();
}
