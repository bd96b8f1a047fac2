import { addToBatch, dropFromBatch, stampPosition } from '@convoy/core/wire/batcher';
import { timeHoldUp } from '@convoy/core/wire/hold-up';
import { encodePositions } from '@convoy/core/wire/position';

// Batches go out a little early, on a common beat: one wake-up then serves many trips, with warm caches.
const FLUSH_GRID_MS = 25;

/** One trip's positions on this node: the batch being gathered, and each connected car's last report. */
export function createPositionFeed({ audience, clock, tellOthers }) {
  const latest = new Map();
  const lagsOf = new Map();
  let batch = null;
  let timer = null;

  /** The senders get the batch too: its echo is how a phone knows that its link works. */
  function broadcast(positions) {
    if (positions.length > 0) audience.stream('position', encodePositions(positions, clock.now()));
  }

  function flush() {
    const { positions } = batch;
    batch = null;
    broadcast(positions);
    if (positions.length > 0) tellOthers({ type: 'positions', positions });
  }

  function sendTo(userId, positions) {
    if (positions.length > 0) audience.tell(userId, 'position', encodePositions(positions, clock.now()));
  }

  return {
    broadcast,
    sendTo,

    add({ userId, slot }, message) {
      const now = clock.now();
      const { lags, heldUpMs } = timeHoldUp(lagsOf.get(userId), message, now);
      lagsOf.set(userId, lags);
      const position = stampPosition(message, slot, now - heldUpMs, userId);
      if (latest.get(userId)?.ts > position.ts) return;
      latest.set(userId, position);
      const wasEmpty = batch === null;
      batch = addToBatch(batch, position, now);
      if (wasEmpty) timer = clock.setTimeout(flush, batch.dueAt - (batch.dueAt % FLUSH_GRID_MS) - now);
    },

    /** What a newcomer has missed, without which a parked car would stay unseen for 10 s. */
    missedBy: (userId) =>
      [...latest.values()].filter(
        (position) => position.userId !== userId && !batch?.positions.includes(position),
      ),

    forget({ userId, slot }) {
      latest.delete(userId);
      lagsOf.delete(userId);
      batch = dropFromBatch(batch, slot);
    },

    close() {
      clock.clearTimeout(timer);
      batch = null;
      latest.clear();
      lagsOf.clear();
    },
  };
}
