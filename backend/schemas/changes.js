import { legs } from '@convoy/core/schemas/drive';
import { z } from 'zod';
import { driveAnswer } from './drives.js';
import { storedRefuel, storedVehicle } from './vehicles.js';

export const changesQuery = z.object({
  since: z.coerce.number().int().min(0).default(0).describe('The `revision` of the previous answer.'),
  until: z.coerce.number().int().min(0).optional().describe('Leaves out what changed after this revision.'),
});

const fuelEntry = storedRefuel.partial().extend({
  kind: z.enum(['refuel', 'correction', 'distance']),
  id: z.uuid(),
  vehicleId: z.uuid(),
  level: z.number().optional(),
  // Checked when they were stored. Checking each leg again took most of a page's time.
  legs: z.array(z.unknown()).optional().describe(legs.description),
  deleted: z.boolean().optional(),
});

export const changesAnswer = z.object({
  vehicles: z.array(storedVehicle),
  fuelEntries: z.array(fuelEntry),
  drives: z.array(driveAnswer),
  deletedDriveIds: z.array(z.uuid()),
  revision: z.int(),
  more: z.boolean(),
  restoredTo: z
    .int()
    .optional()
    .describe('The server has lost the changes from this revision to `since`, so the answer starts over.'),
});
