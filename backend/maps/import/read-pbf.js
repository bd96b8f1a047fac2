import { closeSync, fstatSync, openSync, readSync } from 'node:fs';
import { inflateSync } from 'node:zlib';
import { parse } from 'osm-pbf-parser-node';
import { PbfReader } from 'pbf';
import { SetupError } from '../../errors.js';

const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOCK_BYTES = 32 * 1024 * 1024;

const notPbf = () =>
  new SetupError('it is not an OpenStreetMap .osm.pbf file. Convert XML with "osmium cat -o map.osm.pbf".');
const cutShort = () => new SetupError('the file is cut short. Download it again.');
const damaged = () => new SetupError('the file is damaged. Download it again.');
export const unsorted = () =>
  new SetupError('its elements are not in order of id. Rewrite it with "osmium sort".');

function readHeaderField(tag, header, pbf) {
  if (tag === 1) header.type = pbf.readString();
  if (tag === 3) header.size = pbf.readVarint();
}

function readBlobField(tag, blob, pbf) {
  if (tag === 1) blob.data = Buffer.from(pbf.readBytes());
  if (tag === 3) blob.data = inflateSync(pbf.readBytes(), { maxOutputLength: MAX_BLOCK_BYTES });
}

/**
 * Yields `{elements, fraction}` for each block of an .osm.pbf file. The blocks are framed here because the
 * parser's own stream throws outside any promise and cannot tell a short file from a wrong one.
 */
export function* readPbf(file) {
  const descriptor = openSync(file, 'r');
  const { size } = fstatSync(descriptor);
  let position = 0;
  let isPbf = false;

  function take(length) {
    if (position + length > size) throw isPbf ? cutShort() : notPbf();
    const bytes = Buffer.allocUnsafe(length);
    position += readSync(descriptor, bytes, 0, length, position);
    return bytes;
  }

  function takeElements() {
    const headerLength = take(4).readUInt32BE();
    if (headerLength > MAX_HEADER_BYTES) throw new RangeError('Oversized block header');
    const header = new PbfReader(take(headerLength)).readFields(readHeaderField, {});
    isPbf ||= header.type === 'OSMHeader';
    if (!isPbf || !(header.size <= MAX_BLOCK_BYTES)) throw new RangeError('Unexpected block');
    const { data } = new PbfReader(take(header.size)).readFields(readBlobField, {});
    if (!data) throw new SetupError('its blocks are not zlib-compressed. Rewrite it with "osmium cat".');
    return header.type === 'OSMData' ? parse(data, {}) : [];
  }

  try {
    do {
      let elements;
      try {
        elements = takeElements();
      } catch (error) {
        if (error instanceof SetupError) throw error;
        throw isPbf ? damaged() : notPbf();
      }
      yield { elements, fraction: position / size };
    } while (position < size);
  } finally {
    closeSync(descriptor);
  }
}
