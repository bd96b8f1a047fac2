import { id, optional } from '@convoy/core/schemas/common';
import { legs } from '@convoy/core/schemas/drive';
import * as rules from '@convoy/core/schemas/vehicle';
import { z } from 'zod';
import { newId } from './common.js';
import { entryTime, toIso } from './times.js';

export const idParams = z.object({ id });
export const entryParams = z.object({ id, entryId: id });

export const newVehicle = rules.vehicleFields.extend({ id: newId });
export const vehicleChanges = rules.vehicleFields.partial();

const entryFuelType = optional(rules.fuelType).describe(
  'What the vehicle ran on then. By default, its fuel now.',
);

const refuelFields = rules.refuelFields.extend({ at: entryTime });
export const newRefuel = refuelFields.extend({
  id: newId,
  odometerKm: rules.odometerKm.default(null),
  price: rules.price.default(null),
  missedPrevious: optional(z.boolean(), false),
  levelAfter: refuelFields.shape.levelAfter.default(null),
  drivenUnrecorded: refuelFields.shape.drivenUnrecorded.default(null),
  fuelType: entryFuelType,
});
export const refuelChanges = refuelFields.partial();

export const newCorrection = z.object({
  id: newId,
  at: entryTime,
  level: rules.fuelLevel,
  fuelType: entryFuelType,
});
export const newDistance = z.object({ legs, fuelType: entryFuelType });

export const storedVehicle = z.object({
  id: z.uuid(),
  ownerId: z.uuid(),
  name: z.string(),
  fuelType: rules.fuelType,
  capacity: z.number(),
  seedConsumption: z.number().nullable(),
  createdAt: z.iso.datetime(),
  deletedAt: z.iso.datetime().nullable(),
});

export const vehicleAnswer = storedVehicle.extend({
  learnedConsumption: z.number().nullable(),
  sampleCount: z.int(),
  consumption: z.number().describe('The figure in use per 100 km: learned, else the seed, else the default.'),
  currentLevel: z.number(),
  rangeKm: z.number(),
});

export const storedRefuel = z.object({
  id: z.uuid(),
  vehicleId: z.uuid(),
  at: z.iso.datetime(),
  amount: z.number(),
  full: z.boolean(),
  odometerKm: z.number().nullable(),
  price: z.number().nullable(),
  missedPrevious: z.boolean(),
  levelAfter: z.number().nullish(),
  drivenUnrecorded: z.boolean().nullish(),
  fuelType: rules.fuelType,
});

export const refuelAnswer = storedRefuel.extend({
  distanceSincePrevKm: z.number().describe('Recorded driving since the previous full tank or known level.'),
  sample: z.object({ value: z.number().nullable(), rejected: z.string().nullable() }).nullable(),
});

export const presentVehicle = (row) => ({
  ...row,
  createdAt: toIso(row.createdAt),
  deletedAt: toIso(row.deletedAt),
});

export const presentEntry = (entry) => ('at' in entry ? { ...entry, at: toIso(entry.at) } : entry);
