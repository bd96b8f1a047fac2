import { z } from 'zod';
import { text } from './common.js';
import { epochMs } from './drive.js';

export const FUEL_TYPES = ['petrol', 'diesel', 'electric'];
export const CAPACITY = { min: 1, max: 300 };
export const SEED_CONSUMPTION = { min: 1, max: 100 };
export const MAX_REFUEL_AMOUNT = 1000;
export const MAX_ODOMETER_KM = 5_000_000;
export const MAX_PRICE = 1e9;
export const MAX_VEHICLES = 100;
export const MAX_FUEL_LOG_ENTRIES = 50_000;
export const MAX_FUEL_LOG_BYTES = 4 * 1024 * 1024;

const between = (min, max, message) => z.number(message).min(min, message).max(max, message);

export const vehicleName = text(1, 40);
export const fuelType = z.enum(FUEL_TYPES, 'Choose petrol, diesel or electric.');
export const capacity = between(
  CAPACITY.min,
  CAPACITY.max,
  `Enter a capacity from ${CAPACITY.min} to ${CAPACITY.max}.`,
);
export const seedConsumption = between(
  SEED_CONSUMPTION.min,
  SEED_CONSUMPTION.max,
  `Enter a consumption from ${SEED_CONSUMPTION.min} to ${SEED_CONSUMPTION.max} per 100 km.`,
).nullable();

export const refuelAmount = z
  .number('Enter the amount.')
  .positive('Enter an amount above 0.')
  .max(MAX_REFUEL_AMOUNT, `Enter an amount up to ${MAX_REFUEL_AMOUNT}.`);
export const odometerKm = between(
  0,
  MAX_ODOMETER_KM,
  'Enter the reading that the odometer shows.',
).nullable();
export const price = between(0, MAX_PRICE, 'Enter the price paid, or leave it empty.').nullable();
export const fuelLevel = between(0, CAPACITY.max, `Enter a level from 0 to ${CAPACITY.max}.`);
export const levelPercent = between(0, 100, 'Enter a level from 0 to 100%.');

export const vehicleFields = z.object({
  name: vehicleName,
  fuelType,
  capacity,
  seedConsumption: seedConsumption.optional(),
});

export const refuelFields = z.object({
  at: epochMs,
  amount: refuelAmount,
  full: z.boolean('Say whether the tank was filled: true or false.'),
  odometerKm: odometerKm.optional(),
  price: price.optional(),
  missedPrevious: z.boolean().optional(),
  levelAfter: fuelLevel.nullish().describe('The level that a partial refuel ended at, in L or kWh.'),
  drivenUnrecorded: z.boolean().nullish().describe('Some driving before this refuel was not recorded.'),
});
