const PLAIN_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ı: 'i', ς: 'σ' };

/** The words of a text, without case, accents or punctuation. */
export const wordsOf = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}·]/gu, '')
    .replace(/[ßæœøłđðþıς]/g, (letter) => PLAIN_LETTERS[letter])
    .match(/[\p{L}\p{N}]+/gu) ?? [];

const UNSPACED_SCRIPT =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]/u;

/** Whether a word is in a script that runs words together, so that any part of it may be typed alone. */
export const isUnspaced = (word) => UNSPACED_SCRIPT.test(word);

// Each place is also indexed under the grid cells that hold it, so a search can ask for "near here" cheaply.
const CELL_SIZES_DEG = [0.02, 0.16, 1.28];

export const CELL_MARK = '§';

const cellWord = ({ lat, lon }, level, north = 0, east = 0) => {
  const size = CELL_SIZES_DEG[level];
  const [row, column] = [Math.floor((lat + 90) / size) + north, Math.floor((lon + 180) / size) + east];
  return [level, Math.abs(row), Math.abs(column)].map((part) => CELL_MARK + part).join('');
};

export const cellsOf = (point) => CELL_SIZES_DEG.map((_, level) => cellWord(point, level));

/** For each cell size from small to large, the nine cells around a point. */
export const cellsAround = (point) =>
  CELL_SIZES_DEG.map((_, level) =>
    [-1, 0, 1].flatMap((north) => [-1, 0, 1].map((east) => cellWord(point, level, north, east))),
  );
