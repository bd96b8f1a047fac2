import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';

const BLOCK_SIZE = 8000;
// A block may hold 32 MB, which 8,000 large relations would pass.
const MAX_BLOCK_PARTS = 500_000;
const MEMBER_TYPES = { node: 0, way: 1, relation: 2 };

const deltas = (values) => values.map((value, index) => value - (values[index - 1] ?? 0));

function message(write) {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

function frame(type, data) {
  const blob = message((pbf) => {
    pbf.writeVarintField(2, data.length);
    pbf.writeBytesField(3, deflateSync(data));
  });
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, blob]);
}

function writeNodes(group, nodes, indexOf) {
  const dense = message((pbf) => {
    pbf.writePackedSVarint(1, deltas(nodes.map(({ id }) => id)));
    pbf.writePackedSVarint(8, deltas(nodes.map(({ lat }) => Math.round(lat * 1e7))));
    pbf.writePackedSVarint(9, deltas(nodes.map(({ lon }) => Math.round(lon * 1e7))));
    pbf.writePackedVarint(
      10,
      nodes.flatMap(({ tags = {} }) => [...Object.entries(tags).flat().map(indexOf), 0]),
    );
  });
  group.writeBytesField(2, dense);
}

function writeIdAndTags(pbf, { id, tags = {} }, indexOf) {
  pbf.writeVarintField(1, id);
  pbf.writePackedVarint(2, Object.keys(tags).map(indexOf));
  pbf.writePackedVarint(3, Object.values(tags).map(indexOf));
}

function writeWays(group, ways, indexOf) {
  for (const way of ways) {
    group.writeMessage(3, (_, pbf) => {
      writeIdAndTags(pbf, way, indexOf);
      pbf.writePackedSVarint(8, deltas(way.refs));
    });
  }
}

function writeRelations(group, relations, indexOf) {
  for (const { members, ...relation } of relations) {
    group.writeMessage(4, (_, pbf) => {
      writeIdAndTags(pbf, relation, indexOf);
      pbf.writePackedVarint(8, members.map(({ role }) => role).map(indexOf));
      pbf.writePackedSVarint(9, deltas(members.map(({ ref }) => ref)));
      pbf.writePackedVarint(
        10,
        members.map(({ type }) => MEMBER_TYPES[type]),
      );
    });
  }
}

function dataBlock(elements, writeGroup) {
  const strings = new Map([['', 0]]);
  const indexOf = (text) => strings.get(text) ?? strings.set(text, strings.size).get(text);
  const group = message((pbf) => writeGroup(pbf, elements, indexOf));
  const table = message((pbf) => strings.forEach((_, text) => pbf.writeStringField(1, text)));
  const block = message((pbf) => {
    pbf.writeBytesField(1, table);
    pbf.writeBytesField(2, group);
  });
  return frame('OSMData', block);
}

function* dataBlocks(elements, writeGroup) {
  let batch = [];
  let parts = 0;
  for (const element of elements) {
    parts += (element.refs ?? element.members)?.length ?? 0;
    if (batch.push(element) < BLOCK_SIZE && parts < MAX_BLOCK_PARTS) continue;
    yield dataBlock(batch, writeGroup);
    batch = [];
    parts = 0;
  }
  if (batch.length > 0) yield dataBlock(batch, writeGroup);
}

/** An .osm.pbf file, block by block. Each list is any iterable, in order of id, and is read in its turn. */
export function* pbfBlocks({ nodes, ways, relations = [] }) {
  const header = message((pbf) => {
    pbf.writeStringField(4, 'OsmSchema-V0.6');
    pbf.writeStringField(4, 'DenseNodes');
  });
  yield frame('OSMHeader', header);
  yield* dataBlocks(nodes, writeNodes);
  yield* dataBlocks(ways, writeWays);
  yield* dataBlocks(relations, writeRelations);
}

export const encodePbf = (elements) => Buffer.concat([...pbfBlocks(elements)]);
