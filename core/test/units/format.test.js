import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as format from '../../src/units/format.js';

const EXAMPLES = {
  formatDistance: [
    [84_200, 'km', '84.2 km'],
    [1609.344, 'mi', '1.0 mi'],
  ],
  formatShortDistance: [
    [423, 'km', '420 m'],
    [996, 'km', '1.0 km'],
    [9960, 'km', '10 km'],
    [152, 'mi', '500 ft'],
    [800, 'mi', '0.5 mi'],
  ],
  formatGap: [
    [3000, 'km', '3.0 km'],
    [420, 'km', '0.42 km'],
    [998, 'km', '1.0 km'],
    [-2, 'km', '0.00 km'],
    [3000, 'mi', '1.9 mi'],
  ],
  formatGapTime: [
    [32, '0:32 min'],
    [59.6, '1:00 min'],
    [3720, '1 h 2 min'],
  ],
  formatShortTime: [
    [32, '32 s'],
    [65, '1:05 min'],
  ],
  formatDuration: [
    [45, '45 s'],
    [3590, '1 h'],
    [6060, '1 h 41 min'],
  ],
  formatAge: [
    [2, 'now'],
    [41.7, '41 s ago'],
    [180, '3 min ago'],
  ],
  formatSpeed: [
    [54.4, 'km', '54 km/h'],
    [100, 'mi', '62 mph'],
  ],
  formatRange: [
    [60, 'km', '60 km'],
    [80, 'mi', '50 mi'],
  ],
  formatFuel: [
    [35.5, 'diesel', '35.5 L'],
    [20, 'electric', '20.0 kWh'],
  ],
  formatConsumption: [
    [7, 'petrol', 'km', '7.0 L/100 km'],
    [7, 'petrol', 'mi', '33.6 US mpg (7.0 L/100 km)'],
    [18, 'electric', 'km', '18.0 kWh/100 km'],
    [18, 'electric', 'mi', '3.5 mi/kWh'],
  ],
};

for (const [name, examples] of Object.entries(EXAMPLES)) {
  test(`${name} writes a figure, or a dash for an unknown one`, () => {
    for (const example of examples) assert.equal(format[name](...example.slice(0, -1)), example.at(-1));
    for (const unknown of [null, undefined, NaN, Infinity]) assert.equal(format[name](unknown, 'km'), '—');
  });
}

test('distances are spoken in round figures of the user’s units', () => {
  const spoken = (units, distances) => distances.map((m) => format.spokenDistance(m, units));
  assert.deepEqual(spoken('km', [43, 310, 960, 1600, 12_400]), [
    '40 metres',
    '300 metres',
    '1 kilometre',
    '1.5 kilometres',
    '12 kilometres',
  ]);
  assert.deepEqual(spoken('mi', [150, 330, 800, 1600, 3300]), [
    '500 feet',
    'a quarter of a mile',
    'half a mile',
    '1 mile',
    '2 miles',
  ]);
});
