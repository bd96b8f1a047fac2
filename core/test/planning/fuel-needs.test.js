import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fuelNeeds } from '../../src/planning/fuel-needs.js';

test('each kind of station is sought within the reach of the car that would run out first on the road', () => {
  const cars = [
    ['Van', 'diesel', 50, 10_000],
    ['Coupé', 'petrol', 55, 2000],
    ['Hatch', 'electric', 90, null],
    ['Camper', 'petrol', null, 0],
  ];
  const members = cars.map(([userId, fuelType]) => ({ userId, displayName: userId, fuelType }));
  const rows = Object.fromEntries(
    cars.map(([userId, , rangeKm, alongRouteM]) => [userId, { rangeKm, alongRouteM }]),
  );
  assert.deepEqual(fuelNeeds(members, rows, 10_000), [
    { fuelType: 'petrol', displayName: 'Coupé', rangeM: 47_000 },
    { fuelType: 'electric', displayName: 'Hatch', rangeM: 90_000 },
  ]);
  assert.deepEqual(fuelNeeds(members, {}, 0), []);
});
