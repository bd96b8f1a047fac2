// Valhalla's live speeds: a tar archive with a member for each graph tile, and 8 bytes in it for each edge
// (baldr/traffictile.h). The engine maps the file into memory, so it sees a write at once.
import { randomUUID } from 'node:crypto';
import { closeSync, ftruncateSync, openSync, readSync, readdirSync, rmSync, writeSync } from 'node:fs';
import path from 'node:path';
import { graphDirIn } from '../routing/valhalla-config.js';

const TAR_BLOCK = 512;
const TILE_HEADER_BYTES = 32;
const EDGE_BYTES = 8;
const FORMAT_VERSION = 3;
// An edge's id is its number within a tile, above 25 bits that name the tile.
const TILE_IDS = 2 ** 25;
const TWENTY_ONE_BITS = 2n ** 21n - 1n;
const WHOLE_EDGE = 255n << 28n;

function tarHeader(name, size) {
  const header = Buffer.alloc(TAR_BLOCK);
  const octal = (value, width) => value.toString(8).padStart(width, '0');
  header.write(name);
  header.write(octal(0o644, 7), 100);
  header.write(octal(size, 11), 124);
  header.write('        0', 148);
  header.write('ustar\x0000', 257);
  const checksum = header.reduce((sum, byte) => sum + byte);
  header.write(`${octal(checksum, 6)}\0 `, 148);
  return header;
}

function readGraphTile(file) {
  const header = Buffer.alloc(48);
  const descriptor = openSync(file, 'r');
  readSync(descriptor, header);
  closeSync(descriptor);
  return {
    id: header.readUInt32LE(0) % TILE_IDS,
    edgeCount: Number((header.readBigUInt64LE(40) >> 21n) & TWENTY_ONE_BITS),
  };
}

function tileHeader({ id, edgeCount }) {
  const header = Buffer.alloc(TILE_HEADER_BYTES);
  header.writeUInt32LE(id, 0);
  header.writeUInt32LE(edgeCount, 16);
  header.writeUInt32LE(FORMAT_VERSION, 20);
  return header;
}

/** Speeds are in steps of 2 km/h, and 0 closes the edge. With no speed, the edge has its typical one. */
function edgeRecord(speedKmh) {
  const record = Buffer.alloc(EDGE_BYTES);
  if (speedKmh === undefined) return record;
  const steps = BigInt(speedKmh === 0 ? 0 : Math.max(1, Math.round(speedKmh / 2)));
  record.writeBigUInt64LE(steps | (steps << 7n) | WHOLE_EDGE);
  return record;
}

/** Each process has a table of its own, so that nodes can share a map. It is sparse, and takes little disk. */
export function createSpeedTable(mapDir) {
  const file = path.join(mapDir, `traffic-${randomUUID()}.tar`);
  const descriptor = openSync(file, 'wx');
  const write = (bytes, position) => writeSync(descriptor, bytes, 0, bytes.length, position);
  const edgesAt = new Map();
  let end = 0;
  for (const name of readdirSync(graphDirIn(mapDir), { recursive: true })) {
    if (!name.endsWith('.gph')) continue;
    const tile = readGraphTile(path.join(graphDirIn(mapDir), name));
    const size = TILE_HEADER_BYTES + tile.edgeCount * EDGE_BYTES;
    write(Buffer.concat([tarHeader(name, size), tileHeader(tile)]), end);
    edgesAt.set(tile.id, end + TAR_BLOCK + TILE_HEADER_BYTES);
    end += TAR_BLOCK * (1 + Math.ceil(size / TAR_BLOCK));
  }
  ftruncateSync(descriptor, end + 2 * TAR_BLOCK);

  return {
    file,
    set: (edgeId, speedKmh) =>
      write(
        edgeRecord(speedKmh),
        edgesAt.get(edgeId % TILE_IDS) + Math.floor(edgeId / TILE_IDS) * EDGE_BYTES,
      ),
    close() {
      closeSync(descriptor);
      rmSync(file, { force: true });
    },
  };
}
