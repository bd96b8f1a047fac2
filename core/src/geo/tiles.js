// Web Mercator tiles, each named "z/x/y".
import { movePoint } from './distance.js';

const DEEPEST_ZOOM = 14;
/** These show the whole route, and are few. */
const OVERVIEW_ZOOMS = 11;
const CORNERS_DEG = [45, 135, 225, 315];
const MAX_LAT = 85;

/** `{x, y}` from 0 to 1 across the world, from its north-west corner. */
function project({ lat, lon }) {
  const heldLat = Math.max(-MAX_LAT, Math.min(MAX_LAT, lat));
  return {
    x: ((lon + 180) / 360) % 1,
    y: 0.5 - Math.atanh(Math.sin((heldLat * Math.PI) / 180)) / (2 * Math.PI),
  };
}

export function tileAt(point, z) {
  const { x, y } = project(point);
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
