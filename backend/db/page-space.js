// The layout of a b-tree page, from section 1.6 of https://www.sqlite.org/fileformat.html.
const HEADER_BYTES_OF_TYPE = { 2: 12, 5: 12, 10: 8, 13: 8 };
const FREEBLOCK_HEADER_BYTES = 4;
const ZEROS = Buffer.alloc(65_536);

/**
 * Other pages start with a page number, whose first byte stays below every b-tree type in a file of up to
 * this many pages. The first page starts with a letter, and holds only the tables' definitions.
 */
export const MAX_PAGES = 2 ** 25;

/** The `[start, end]` of each stretch that holds no row. */
function unusedStretches(page) {
  const headerBytes = HEADER_BYTES_OF_TYPE[page[0]];
  if (!headerBytes) return [];
  const stretches = [[headerBytes + 2 * page.readUInt16BE(3), page.readUInt16BE(5) || 65_536]];
  for (let at = page.readUInt16BE(1), last = 0; at > last; [last, at] = [at, page.readUInt16BE(at)]) {
    stretches.push([at + FREEBLOCK_HEADER_BYTES, at + page.readUInt16BE(at + 2)]);
  }
  return stretches;
}

/** Zeroes the bytes of a SQLite page that SQLite does not read, and says whether that changed any. */
export function zeroUnusedSpace(page) {
  const dirty = unusedStretches(page)
    .map(([start, end]) => page.subarray(start, end))
    .filter((bytes) => !bytes.equals(ZEROS.subarray(0, bytes.length)));
  for (const bytes of dirty) bytes.fill(0);
  return dirty.length > 0;
}
