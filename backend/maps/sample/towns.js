import { between, curve, outline, shifted } from './sketch.js';

const HOUSES_PER_BLOCK = 2;
const HOUSE_SETBACK_M = 16;

function numberHouses(map, corners, { street, town }) {
  let number = 1;
  corners.slice(1).forEach((corner, block) => {
    const [east, north] = [corner[0] - corners[block][0], corner[1] - corners[block][1]];
    const setback = HOUSE_SETBACK_M / Math.hypot(east, north);
    for (let house = 1; house <= HOUSES_PER_BLOCK; house++) {
      const onStreet = between(corners[block], corner, house / (HOUSES_PER_BLOCK + 1));
      for (const side of [1, -1]) {
        const tags = { 'addr:housenumber': String(number++), 'addr:street': street, 'addr:city': town };
        map.point(shifted(onStreet, -north * setback * side, east * setback * side), tags);
      }
    }
  });
}

/**
 * Draws a gently bent grid of streets with numbered houses. `rows` run west to east and are listed from the
 * south; the middle one is the main street. Gives `corner(column, row)`, counted from the centre.
 */
export function drawTown(map, { name, place, centre, blockM, rows, columns, mainRoad }) {
  const [reachX, reachY] = [(columns.length - 1) / 2, (rows.length - 1) / 2];
  const corner = (column, row) =>
    shifted(
      centre,
      blockM * (column + 0.09 * row + 0.16 * Math.sin(row * 0.9) * Math.cos(column * 0.5)),
      blockM * (0.8 * row + 0.3 * Math.sin(column * 0.6) + 0.025 * row * column),
    );
  const span = (reach) => Array.from({ length: 2 * reach + 1 }, (_, index) => index - reach);
  // The grid's corners are left unbuilt, so that the town is not a rectangle.
  const isBuilt = (column, row) => reachX < 2 || Math.abs(column) + Math.abs(row) < reachX + reachY - 1;

  function street(streetName, crossings, tags) {
    const corners = crossings.filter(([column, row]) => isBuilt(column, row)).map((at) => corner(...at));
    map.way(curve(corners), { highway: 'residential', maxspeed: '30', name: streetName, ...tags });
    numberHouses(map, corners, { street: streetName, town: name });
  }

  span(reachY).forEach((row, index) => {
    const crossings = span(reachX).map((column) => [column, row]);
    street(rows[index], crossings, row === 0 && { ...mainRoad, maxspeed: '50' });
  });
  span(reachX).forEach((column, index) => {
    const crossings = span(reachY).map((row) => [column, row]);
    street(columns[index], crossings, column === 0 && { highway: 'tertiary' });
  });
  const builtUp = outline(centre, blockM * (reachX + 0.9), blockM * (reachY * 0.8 + 1), { roughness: 0.05 });
  map.way(builtUp, { landuse: 'residential' });
  map.point(corner(0.3, 0), { place, name });
  return { corner, west: corner(-reachX, 0), east: corner(reachX, 0) };
}
