import { id, latitude, longitude, optional } from '@convoy/core/schemas/common';
import { MAX_DRIVE_KM, MAX_PIECES, MAX_PIECE_POINTS, driveTitle } from '@convoy/core/schemas/drive';
import { fuelType } from '@convoy/core/schemas/vehicle';
import { z } from 'zod';
import { newId } from './common.js';
import { instant, toIso } from './times.js';

const MAX_PACKED_LENGTH = MAX_PIECE_POINTS * 40;

const upTo = (max) => z.number().min(0).max(max);

// The length is checked first, so that an oversized list is refused without being read.
const plainPoints = z
  .array(z.unknown())
  .min(1)
  .max(MAX_PIECE_POINTS, `Send at most ${MAX_PIECE_POINTS} points at a time, and a longer drive in pieces.`)
  .pipe(
    z.array(
      z.object({
        ts: instant,
        lat: latitude,
        lon: longitude,
        speedKmh: z.number().max(10_000).nullish(),
        accuracyM: upTo(1e7).nullish(),
      }),
    ),
  )
  .describe('Each is {ts, lat, lon, speedKmh?, accuracyM?}.');

const figures = {
  startedAt: instant,
  endedAt: instant,
  distanceKm: upTo(MAX_DRIVE_KM),
  movingTimeS: upTo(1e9).int(),
  topSpeedKmh: upTo(1000),
  pieceCount: z.int().min(1).max(MAX_PIECES),
};

export const newDrive = z
  .object({
    ...Object.fromEntries(Object.entries(figures).map(([name, schema]) => [name, optional(schema)])),
    id: newId,
    vehicleId: id.nullish(),
    tripId: id.nullish(),
    title: driveTitle.nullish(),
    fuelUsed: upTo(1e6).nullish(),
    fuelType: fuelType.nullish().describe('What `fuelUsed` is an amount of. By default, the vehicle’s fuel.'),
    points: optional(plainPoints),
  })
  .superRefine((drive, context) => {
    const refuse = (field, message) => context.addIssue({ code: 'custom', path: [field], message });
    if (drive.points && drive.pieceCount) refuse('pieceCount', 'Send either points or pieceCount.');
    if (drive.endedAt < drive.startedAt) refuse('endedAt', 'A drive cannot end before it starts.');
    if (drive.points) return;
    for (const field of Object.keys(figures)) {
      if (drive[field] === undefined) refuse(field, 'This is needed when the drive comes without points.');
    }
  });

export const newPiece = z
  .object({ packed: z.string().min(1).max(MAX_PACKED_LENGTH).nullish(), points: optional(plainPoints) })
  .refine(({ packed, points }) => !packed !== !points, 'Send either packed or points.');

export const pieceParams = z.object({ id, number: z.coerce.number().int().min(0).max(MAX_PIECES) });
export const pieceQuery = z.object({ format: z.enum(['plain', 'packed']).default('plain') });
export const pageQuery = z.object({
  before: id.optional().describe('The last drive of the previous page.'),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});

export const driveAnswer = z.object({
  id: z.uuid(),
  ownerId: z.uuid(),
  vehicleId: z.uuid().nullable(),
  tripId: z.uuid().nullable(),
  title: z.string(),
  startedAt: z.iso.datetime(),
  endedAt: z.iso.datetime(),
  distanceKm: z.number(),
  movingTimeS: z.int(),
  topSpeedKmh: z.number(),
  fuelUsed: z.number().nullable(),
  fuelType: fuelType.nullable(),
  pieceCount: z.int(),
  syncState: z.enum(['local', 'synced']).describe('`local` while pieces are missing.'),
});

export const uploadAnswer = driveAnswer.extend({ missingPieces: z.array(z.int()) });

export const pieceAnswer = z.object({
  packed: z.string().optional(),
  points: z
    .array(
      z.object({
        ts: z.string(),
        lat: z.number(),
        lon: z.number(),
        speedKmh: z.number().nullable(),
        accuracyM: z.number().nullable(),
      }),
    )
    .optional(),
});

export const presentDrive = (row) => ({
  ...row,
  startedAt: toIso(row.startedAt),
  endedAt: toIso(row.endedAt),
  syncState: row.complete ? 'synced' : 'local',
});
