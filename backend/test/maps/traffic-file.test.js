import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_STRETCHES, readStretches } from '../../maps/traffic/read-stretches.js';

const HEADER = 'from_lat,from_lon,to_lat,to_lon,speed_kmh,direction,note';
const CLEAN = `${HEADER}\n42.501,1.520,42.5,-1.53,closed,both,Rockfall\n42.6,1.6,42.61,1.61,12.5,forward,Works\n`;
const EXPECTED = [
  { from: { lat: 42.501, lon: 1.52 }, to: { lat: 42.5, lon: -1.53 }, speedKmh: 0, isOneWay: false },
  { from: { lat: 42.6, lon: 1.6 }, to: { lat: 42.61, lon: 1.61 }, speedKmh: 12.5, isOneWay: true },
];

const read = (content) => readStretches(Buffer.from(content)).map(({ line, ...stretch }) => stretch);
const european = CLEAN.replaceAll(',', ';').replaceAll('.', ',');

for (const [how, content] of Object.entries({
  clean: CLEAN,
  'with semicolons and decimal commas': european,
  'with quoted decimal commas': european.replace(/[^;\n]+/g, '"$&"').replaceAll(';', ','),
  'in scientific notation': european.replace('42,501', '4,2501E+01'),
  'with tabs': CLEAN.replaceAll(',', '\t'),
  'on Windows': `\ufeff${european.replaceAll('\n', '\r\n')}`,
  'as Unicode text': Buffer.from(`\ufeff${CLEAN.replaceAll(',', '\t')}`, 'utf16le'),
  'with blank rows': european.replaceAll('\n', '\n\n;;;;;;\n  \n'),
  'under a title': `sep=;\nRoad works, week 2;;;\n\n${european}`,
  'with comments': CLEAN.replace('\n', '\n# cleared on Monday,,\n'),
  'with spaces and capitals': CLEAN.toUpperCase().replaceAll(',', ' , '),
  'with headings in words': CLEAN.replace(
    HEADER,
    'From latitude,From longitude,To lat,To lng,Speed (km/h),Direction,Note',
  ),
  'with its columns in another order': CLEAN.replace(/^(.*),(.*),(.*)$/gm, '$3,$2,$1'),
})) {
  test(`a traffic file reads the same ${how}`, () => assert.deepEqual(read(content), EXPECTED));
}

test('a header alone clears all stretches', () => assert.deepEqual(read(HEADER), []));

test('a bad row is named by its line, column and value', () => {
  const withRow = (row) => () => read(`Title\n${CLEAN}\n${row}`);
  assert.throws(
    withRow('42.5,1.5,north,1.6,20'),
    /line 6: to_lat is "north", but must be a number from -90 to 90/,
  );
  assert.throws(withRow('#REF!,1.5,42.6,1.6,20'), /line 6: from_lat is "#REF!"/);
  assert.throws(withRow('142.5,1.5,42.6,1.6,20'), /line 6: from_lat is "142.5"/);
  assert.throws(withRow('42.5,1.5,42.6,1.6'), /line 6: speed_kmh is "", but must be "closed" or a speed/);
  assert.throws(withRow('42.5,1.5,42.6,1.6,-5'), /line 6: speed_kmh is "-5"/);
  assert.throws(withRow('42.5,1.5,42.6,1.6,20,uphill'), /line 6: direction is "uphill"/);
  assert.throws(withRow('42,5,1,5,42,6,1,6,20'), /line 6: it has more cells than the header/);
});

test('a file that cannot be read as stretches says why', () => {
  assert.throws(() => read(''), /no header row with the columns from_lat, /);
  assert.throws(() => read(`${HEADER}\n1,1,1,1,1,both,"unfinished`), /quotation mark/);
  assert.throws(() => read(HEADER + '\n1,1,2,2,20'.repeat(MAX_STRETCHES + 1)), /more than 2000 stretches/);
});
