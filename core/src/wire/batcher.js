// One trip's positions, gathered to be sent as one message. A batch is null while nothing waits.
import { encodePositions } from './position.js';

export const BATCH_MS = 500;

/**
 * The sender's `ts` is on a phone's clock, so it gives way to the server's time less the fix's age.
 * Object.assign is ten times faster here than a spread followed by new fields.
 */
export const stampPosition = (message, slot, now, userId) =>
  Object.assign({}, message, { userId, slot, ts: now - (message.ageMs ?? 0) });

/** Keeps one position a car. The batch is to be sent at `dueAt`, which later additions do not move. */
export function addToBatch(batch, position, now) {
  if (!batch) return { dueAt: now + BATCH_MS, positions: [position] };
  const others = batch.positions.filter((held) => held.slot !== position.slot);
  const newer = batch.positions.find((held) => held.slot === position.slot && held.ts > position.ts);
  return { dueAt: batch.dueAt, positions: [...others, newer ?? position] };
}

/** For a member who leaves or pauses while a position of theirs waits. */
export const dropFromBatch = (batch, slot) =>
  batch && { ...batch, positions: batch.positions.filter((held) => held.slot !== slot) };

/** The payload of the `position` event, or null when there is nothing to send. */
export const encodeBatch = (batch, now) =>
  batch?.positions.length ? encodePositions(batch.positions, now) : null;
