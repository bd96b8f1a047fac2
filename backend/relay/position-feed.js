import { addToBatch, dropFromBatch, stampPosition } from '@convoy/core/wire/batcher';
import { timeHoldUp } from '@convoy/core/wire/hold-up';
import { encodePositions } from '@convoy/core/wire/position';
import { steadyTime } from '../clock.js';

// Batches go out a little early, on a common beat: one wake-up then serves many trips, with warm caches.
const FLUSH_GRID_MS = 25;

/** One trip's positions on this node: the batch being gathered, and each connected car's last report. */
export function createPositionFeed({ audience, clock, tellOthers }) {
  const steadyNow = steadyTime(clock);
  const latest = new Map();
  const lagsOf = new Map();
  let batch = null;
  let timer = null;

  /** The senders get the batch too: its echo is how a phone knows that its link works. */
  function broadcast(positions) {
    if (positions.length === 0) return;
    const batches = [];
    const batchIn = (protocol) => (batches[protocol] ??= encodePositions(positions, steadyNow(), protocol));
    audience.stream('position', ({ protocol }) => batchIn(protocol));
  }

  function sendTo(userId, positions) {
    if (positions.length === 0) return;
    audience.tell(userId, 'position', encodePositions(positions, steadyNow(), audience.protocolOf(userId)));
  }

  /** Without a `userId`, the positions are for everyone. */
  function passOn(positions, userId) {
    if (positions.length > 0) tellOthers({ type: 'positions', positions, userId, steadyAt: steadyNow() });
  }

  function flush() {
    const { positions } = batch;
    batch = null;
    broadcast(positions);
    passOn(positions);
  }

  /** What a newcomer has missed, without which a parked car would stay unseen for 10 s. */
  const missedBy = (userId) =>
    [...latest.values()].filter(
      (position) => position.userId !== userId && !batch?.positions.includes(position),
    );

  return {
    sendMissed: (userId) => sendTo(userId, missedBy(userId)),
    passOnMissed: (userId) => passOn(missedBy(userId), userId),

    /** Each node has a steady time of its own, so only a position's age carries over. */
    hearOtherNode({ positions, userId, steadyAt }) {
      const shiftMs = steadyNow() - steadyAt;
      const redated = positions.map((position) => ({ ...position, ts: position.ts + shiftMs }));
      return userId ? sendTo(userId, redated) : broadcast(redated);
    },

    add({ userId, slot }, message) {
      const now = steadyNow();
      const { lags, heldUpMs } = timeHoldUp(lagsOf.get(userId), message, now);
      lagsOf.set(userId, lags);
      const position = stampPosition(message, slot, now - heldUpMs, userId);
      if (latest.get(userId)?.ts > position.ts) return;
      latest.set(userId, position);
      const wasEmpty = batch === null;
      batch = addToBatch(batch, position, now);
      if (wasEmpty) timer = clock.setTimeout(flush, batch.dueAt - (batch.dueAt % FLUSH_GRID_MS) - now);
    },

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
