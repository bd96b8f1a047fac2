import { DEGREE } from '../map-database.js';
import { unsorted } from './read-pbf.js';

const CHUNK = 2 ** 18;

/** An append-only list of numbers outside the JavaScript heap, which grows without copying. */
function numberList(ArrayType) {
  const chunks = [];
  let length = 0;
  return {
    size: () => length,
    at: (index) => chunks[Math.floor(index / CHUNK)][index % CHUNK],
    push(value) {
      if (length % CHUNK === 0) chunks.push(new ArrayType(CHUNK));
      chunks[chunks.length - 1][length++ % CHUNK] = value;
    },
  };
}

function sortedIds() {
  const ids = numberList(Float64Array);
  let lastIndex = 0;
  return {
    add(id) {
      if (ids.size() > 0 && id <= ids.at(ids.size() - 1)) throw unsorted();
      ids.push(id);
    },
    indexOf(id) {
      // A way's nodes often have consecutive ids.
      if (lastIndex + 1 < ids.size() && ids.at(lastIndex + 1) === id) return ++lastIndex;
      let [low, high] = [0, ids.size() - 1];
      while (low <= high) {
        const middle = Math.floor((low + high) / 2);
        const found = ids.at(middle);
        if (found === id) return (lastIndex = middle);
        if (found < id) low = middle + 1;
        else high = middle - 1;
      }
      return -1;
    },
  };
}

/** Remembers where nodes and ways are while a file streams past. A path is a list of node indexes. */
export function geometryStore() {
  const nodeIds = sortedIds();
  const lons = numberList(Int32Array);
  const lats = numberList(Int32Array);
  const wayIds = sortedIds();
  const wayEnds = numberList(Float64Array);
  const wayNodes = numberList(Uint32Array);

  return {
    addNode({ id, lat, lon }) {
      nodeIds.add(id);
      lons.push(Math.round(lon * DEGREE));
      lats.push(Math.round(lat * DEGREE));
    },
    /** An extract may lack the nodes of a way that leaves it. */
    pathOf: (refs) => refs.map(nodeIds.indexOf).filter((index) => index >= 0),
    keepWay(id, path) {
      wayIds.add(id);
      path.forEach((index) => wayNodes.push(index));
      wayEnds.push(wayNodes.size());
    },
    keptWay(id) {
      const index = wayIds.indexOf(id);
      if (index < 0) return [];
      const start = index === 0 ? 0 : wayEnds.at(index - 1);
      return Array.from({ length: wayEnds.at(index) - start }, (_, offset) => wayNodes.at(start + offset));
    },
    positionsOf: (path) => path.map((index) => [lons.at(index), lats.at(index)]),
  };
}
