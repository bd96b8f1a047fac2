import { parseNumber } from '@convoy/core/input/number';
import { parse } from 'csv-parse/sync';
import { SetupError } from '../../errors.js';
import { wordsOf } from '../search/words.js';

export const MAX_STRETCHES = 2000;

const REQUIRED = ['from_lat', 'from_lon', 'to_lat', 'to_lon', 'speed_kmh'];
const DELIMITERS = [',', ';', '\t', '|'];
const COLUMN_WORDS = { latitude: 'lat', longitude: 'lon', lng: 'lon', long: 'lon' };
const MAX_SPEED_KMH = 250;
// Not "#REF!" or "#N/A": a spreadsheet's error must be reported, not skipped.
const COMMENT = /^#([\s\d-]|$)/;
const SCIENTIFIC = /^-?\d+([.,]\d+)?e[-+]?\d+$/i;

const numberIn = (text, options) =>
  SCIENTIFIC.test(text) ? Number(text.replace(',', '.')) : parseNumber(text, options).value;

const squeezed = (text) =>
  wordsOf(text)
    .map((word) => (Object.hasOwn(COLUMN_WORDS, word) ? COLUMN_WORDS[word] : word))
    .join('');

export const rowProblem = (line, problem) => new SetupError(`line ${line}: ${problem}`);

/** The rows below the header, which may have a title above it, under the delimiter that reveals it. */
function readTable(bytes) {
  let failure = new SetupError(`no header row with the columns ${REQUIRED.join(', ')} was found.`);
  for (const delimiter of DELIMITERS) {
    let rows;
    try {
      const lenient = { bom: true, trim: true, relax_column_count: true, relax_quotes: true };
      rows = parse(bytes, { ...lenient, delimiter, record_delimiter: ['\r\n', '\n', '\r'], info: true });
    } catch (error) {
      if (error.code === 'CSV_QUOTE_NOT_CLOSED')
        failure = new SetupError('a quotation mark is never closed.');
      continue;
    }
    const isHeader = ({ record }) => REQUIRED.every((name) => record.map(squeezed).includes(squeezed(name)));
    const headerAt = rows.findIndex(isHeader);
    if (headerAt < 0) continue;
    const isData = (row) => row.record.some(Boolean) && !COMMENT.test(row.record[0]) && !isHeader(row);
    return { header: rows[headerAt].record.map(squeezed), rows: rows.slice(headerAt + 1).filter(isData) };
  }
  throw failure;
}

function readRow({ record, info: { lines: line } }, header) {
  if (record.slice(header.length).some(Boolean)) {
    throw rowProblem(line, 'it has more cells than the header. Quote any cell that holds a comma.');
  }
  const cell = (name) => record[header.indexOf(squeezed(name))] ?? '';
  const refuse = (name, wanted) =>
    rowProblem(line, `${name} is "${cell(name).slice(0, 40)}", but must be ${wanted}.`);

  function degrees(name, limit) {
    const value = numberIn(cell(name), { max: limit, unit: '°' });
    if (!(Math.abs(value) <= limit)) throw refuse(name, `a number from -${limit} to ${limit}`);
    return value;
  }

  function speedKmh() {
    if (squeezed(cell('speed_kmh')) === 'closed') return 0;
    const value = numberIn(cell('speed_kmh'), { max: MAX_SPEED_KMH, unit: 'km/h' });
    if (value >= 0 && value <= MAX_SPEED_KMH) return value;
    throw refuse('speed_kmh', `"closed" or a speed up to ${MAX_SPEED_KMH}`);
  }

  function isOneWay() {
    const direction = squeezed(cell('direction'));
    if (!['', 'both', 'forward'].includes(direction)) throw refuse('direction', '"both", "forward" or empty');
    return direction === 'forward';
  }

  const point = (end) => ({ lat: degrees(`${end}_lat`, 90), lon: degrees(`${end}_lon`, 180) });
  return { line, from: point('from'), to: point('to'), speedKmh: speedKmh(), isOneWay: isOneWay() };
}

/** Reads the operator's CSV into `{line, from, to, speedKmh, isOneWay}`. A speed of 0 is a closure. */
export function readStretches(bytes) {
  const { header, rows } = readTable(bytes);
  if (rows.length > MAX_STRETCHES) throw new SetupError(`it has more than ${MAX_STRETCHES} stretches.`);
  return rows.map((row) => readRow(row, header));
}
