// Web Mercator tiles, each named "z/x/y".
import { movePoint } from './distance.js';
import { northing } from './mercator.js';

const DEEPEST_ZOOM = 14;
/** These show the whole route, and are few. */
const OVERVIEW_ZOOMS = 11;
const CORNERS_DEG = [45, 135, 225, 315];

export function tileAt({ lat, lon }, z) {
  const [x, y] = [((lon + 180) / 360) % 1, 0.5 - northing(lat)];
  return `${z}/${Math.floor(x * 2 ** z)}/${Math.floor(y * 2 ** z)}`;
}

/** The tiles within `reachM` of `points`: first the overview, then the detail in the points' order. */
export function tilesAround(points, reachM) {
  const [overview, detail] = [new Set(), new Set()];
  for (const point of points) {
    for (const towardsDeg of CORNERS_DEG) {
      const corner = movePoint(point, towardsDeg, reachM * Math.SQRT2);
      // A tile's parents are added with it, so a known tile ends the climb.
      for (let z = DEEPEST_ZOOM; z >= 0; z -= 1) {
        const [tiles, tile] = [z < OVERVIEW_ZOOMS ? overview : detail, tileAt(corner, z)];
        if (tiles.has(tile)) break;
        tiles.add(tile);
      }
    }
  }
  return [...overview, ...detail];
}
