import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { z } from 'zod';
import { readFuelLog } from '../../src/fuel/log.js';
import * as forms from '../../src/input/forms.js';
import { numberToText, parseNumber } from '../../src/input/number.js';
import { plainMessage } from '../../src/schemas/plain-messages.js';
import { formatConsumption, formatFuel } from '../../src/units/format.js';

const vehicle = { name: 'Camper', fuelType: 'petrol', capacity: 50, seedConsumption: null };

const readRefuel = (typed, units = 'km', fuelUnit) =>
  forms.readRefuelForm(
    { at: new Date(0), amount: '35', full: true, odometer: '', price: '', ...typed },
    { vehicle, units, fuelUnit },
  );

function consumptionShown(typed, units) {
  const entries = [readRefuel({ odometer: '0' }, units), readRefuel({ at: new Date(1), ...typed }, units)];
  const log = readFuelLog(
    vehicle,
    entries.map(({ values }) => ({ kind: 'refuel', ...values })),
  );
  return formatConsumption(log.learnedConsumption, 'petrol', units);
}

test('"35,5" litres over 500 km is 7.1, and "35x" is refused with the reason', () => {
  assert.equal(consumptionShown({ amount: '35,5', odometer: '500' }, 'km'), '7.1 L/100 km');
  assert.deepEqual(readRefuel({ amount: '35x' }), {
    errors: { amount: '“35x” is not a number. Use digits, such as 35.5.' },
  });
});

test('35 L over 310.7 miles is 7.0 L/100 km, and the mpg figure names its gallon', () => {
  assert.equal(consumptionShown({ odometer: '310.7' }, 'mi'), '33.6 US mpg (7.0 L/100 km)');
});

test('an amount reads the same however it is typed', () => {
  for (const amount of [
    '35.5',
    ' 35,5 ',
    '35,50',
    '35.500',
    '35, 5',
    '35,5 L',
    '35.5litres',
    '+35.5',
    '３５．５',
    '٣٥٫٥',
  ]) {
    assert.equal(readRefuel({ amount }).values?.amount, 35.5, amount);
  }
});

test('an odometer takes any thousands separator', () => {
  for (const odometer of [
    '123456',
    '123,456',
    '123.456',
    '123 456',
    '123\u202f456',
    '123’456',
    '1,23,456',
    '123 456 km',
  ]) {
    assert.equal(readRefuel({ odometer }).values?.odometerKm, 123_456, odometer);
  }
  for (const odometer of ['123,456.7', '123.456,7', '123 456,7']) {
    assert.equal(readRefuel({ odometer }).values?.odometerKm, 123_456.7, odometer);
  }
});

test('a price may carry its currency, and is asked about when it reads two ways', () => {
  for (const price of ['€62,40', '62.4 EUR', '$ 62.40', '62,40 kr'])
    assert.equal(readRefuel({ price }).values?.price, 62.4, price);
  assert.equal(
    readRefuel({ price: '1,234' }).errors.price,
    '“1,234” could be 1234 or 1.234. Type 1234 or 1.2340.',
  );
});

test('what is missing, malformed or out of range gets a message beside its own field', () => {
  for (const amount of ['', '0', '-5', '355', '1e1', '3 5', '1.2.3', ',', '9 gal', '35 kWh']) {
    assert.deepEqual(Object.keys(readRefuel({ amount }).errors ?? {}), ['amount'], amount);
  }
  const { errors } = readRefuel({ at: new Date(NaN), odometer: '500 mi', price: '-1' });
  assert.deepEqual(Object.keys(errors), ['at', 'odometer', 'price']);
  const vehicleErrors = forms.readVehicleForm(
    { name: ' ', fuelType: 'coal', capacity: '301', seedConsumption: '0' },
    'mi',
  ).errors;
  assert.deepEqual(Object.keys(vehicleErrors), ['name', 'fuelType', 'capacity', 'seedConsumption']);
  assert.match(vehicleErrors.seedConsumption, /2\.4 to 235 US mpg/);
});

test('a starting consumption is typed in the user’s units', () => {
  const seed = (seedConsumption, units, fuelType = 'petrol') =>
    forms.readVehicleForm({ name: 'Van', fuelType, capacity: '50', seedConsumption }, units).values
      .seedConsumption;
  assert.equal(seed('', 'km'), null);
  assert.equal(seed('6,5 l/100km', 'km'), 6.5);
  assert.equal(seed('33.6 mpg', 'mi').toFixed(1), '7.0');
  assert.equal(seed('3,45', 'mi', 'electric').toFixed(1), '18.0');
});

test('a level is typed as a percentage, and a title is trimmed', () => {
  assert.deepEqual(forms.readLevelForm({ percent: '40 %' }, vehicle), { values: { level: 20 } });
  assert.ok(forms.readLevelForm({ percent: '101' }, vehicle).errors.percent);
  assert.deepEqual(forms.readDriveTitleForm({ title: ' To the lake ' }), {
    values: { title: 'To the lake' },
  });
  assert.ok(forms.readDriveTitleForm({ title: '' }).errors.title);
});

test('a saved record opens in its form and is saved again unchanged', () => {
  const refuel = {
    at: 5,
    amount: 35.125,
    full: false,
    odometerKm: 123_456,
    price: 1.859,
    levelAfter: 40,
    missedPrevious: true,
    drivenUnrecorded: false,
  };
  assert.deepEqual(readRefuel(forms.refuelToForm(refuel, { vehicle, units: 'km' })).values, refuel);
  const seeded = { ...vehicle, seedConsumption: 6.5 };
  assert.deepEqual(forms.readVehicleForm(forms.vehicleToForm(seeded, 'km'), 'km').values, seeded);
});

test('any number reads back from its own text, and any text gives a number or a message', () => {
  fc.assert(
    fc.property(
      fc.nat(1e9),
      fc.nat(4),
      fc.string({ unit: fc.constantFrom(..."0123., '-x") }),
      (count, decimals, text) => {
        const value = count / 10 ** decimals;
        assert.deepEqual(parseNumber(numberToText(value)), { value });
        const parsed = parseNumber(text);
        assert.ok(Number.isFinite(parsed.value) || parsed.error.length > 0);
      },
    ),
    { seed: 83, numRuns: 1000 },
  );
});

test('amounts are typed and shown in the chosen gallon, with the matching mpg', () => {
  const litres = (amount, fuelUnit) => readRefuel({ amount }, 'mi', fuelUnit).values?.amount.toFixed(2);
  assert.deepEqual(
    [
      litres('10', 'usGal'),
      litres('10 gal', 'usGal'),
      litres('10 Gallons', 'ukGal'),
      litres('35 L', 'ukGal'),
      litres('10 US gal', 'l'),
      litres('10 imp gal', 'usGal'),
    ],
    ['37.85', '37.85', '45.46', '35.00', '37.85', '45.46'],
  );
  assert.match(readRefuel({ amount: '10 gal' }).errors.amount, /“US gal” or “UK gal”/);
  assert.match(readRefuel({ amount: '35' }, 'mi', 'usGal').errors.amount, /holds \(13\.2 US gal\)/);
  assert.deepEqual(
    ['usGal', 'ukGal'].flatMap((unit) => [
      formatFuel(35, 'diesel', unit),
      formatConsumption(7, 'diesel', 'mi', unit),
    ]),
    ['9.2 US gal', '33.6 US mpg', '7.7 UK gal', '40.4 UK mpg'],
  );
  assert.deepEqual(
    [formatFuel(35, 'electric', 'ukGal'), formatConsumption(15, 'electric', 'km', 'ukGal')],
    ['35.0 kWh', '15.0 kWh/100 km'],
  );
  const typed = { name: 'Van', fuelType: 'petrol', capacity: '11', seedConsumption: '40.4 mpg' };
  const { capacity, seedConsumption } = forms.readVehicleForm(typed, 'mi', 'ukGal').values;
  assert.deepEqual([capacity.toFixed(1), seedConsumption.toFixed(1)], ['50.0', '7.0']);
});

test('the level after a partial refuel is a percentage that can hold the amount', () => {
  const partial = (percentAfter) => readRefuel({ full: false, percentAfter });
  assert.deepEqual([partial('80 %').values.levelAfter, partial('').values.levelAfter], [40, null]);
  assert.ok(partial('8').errors.percentAfter && partial('120').errors.percentAfter);
  assert.equal(readRefuel({ percentAfter: '80' }).values.levelAfter, null);
});

test('a rule with no message of its own is still refused in plain words', () => {
  const refusals = [
    [z.number().max(5), 6],
    [z.number().positive(), 0],
    [z.int(), 1.5],
    [z.string(), undefined],
    [z.array(z.string()).max(2), ['a', 'b', 'c']],
    [z.enum(['km', 'mi']), 'm'],
    [z.email(), 'x'],
  ].map(([rule, value]) => rule.safeParse(value, { error: plainMessage }).error.issues[0].message);
  assert.deepEqual(refusals, [
    'Use a number that is at most 5.',
    'Use a number that is above 0.',
    'This has to be a whole number.',
    'Fill this in.',
    'Use at most 2 items.',
    'Choose one of: km, mi.',
    'This is not in the expected form.',
  ]);
});
