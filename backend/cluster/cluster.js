import { createHitCounter } from './hit-counter.js';
import { createRedisLink } from './redis-link.js';

/** Heard on this node alone, each time its link to the others comes back. */
export const LINK_RESTORED = 'cluster.restored';

/** With no other node, there is nobody to tell and nobody to contend with. */
const NO_LINK = {
  ready: Promise.resolve(),
  send() {},
  sendIfHeard() {},
  listen: async () => {},
  stopListening() {},
  countHit: async () => null,
  takeLease: async (key, holder) => holder,
  renewLease: async () => true,
  dropLease() {},
  close: async () => {},
};

/**
 * What the nodes of one deployment share: topics, hit counters and leases. A message is delivered at most
 * once and is never stored, so whatever must not be missed is also read back from the database.
 */
export function createCluster({ redisUrl, log, clock = Date } = {}) {
  const topics = new Map();
  const ownHits = createHitCounter(clock);
  const link = redisUrl
    ? createRedisLink({ redisUrl, log, onMessage: deliver, onRestored: () => deliver(LINK_RESTORED) })
    : NO_LINK;

  function deliver(topic, message) {
    const report = (err) => log.error({ err }, 'A cluster listener failed');
    for (const listener of [...(topics.get(topic)?.listeners ?? [])]) {
      try {
        listener(message)?.catch?.(report);
      } catch (error) {
        report(error);
      }
    }
  }

  /** Returns `{ ready, cancel }`. Once `ready` resolves, other nodes' messages arrive too. */
  function subscribe(topic, listener) {
    if (!topics.has(topic)) topics.set(topic, { listeners: new Set(), ready: link.listen(topic) });
    const { listeners, ready } = topics.get(topic);
    listeners.add(listener);
    const cancel = () => {
      if (!listeners.delete(listener) || listeners.size > 0) return;
      topics.delete(topic);
      link.stopListening(topic);
    };
    return { ready, cancel };
  }

  return {
    isShared: link !== NO_LINK,
    ready: link.ready,
    subscribe,

    /** This node's subscribers have heard the message when the call returns. */
    publish(topic, message) {
      link.send(topic, message);
      deliver(topic, message);
    },
    /** For a topic that this node listens to as well, and on which a node that joins speaks first. */
    tellOthers: link.sendIfHeard,

    /** A `step` of -1 takes a hit back. While Redis is away, each node counts for itself. */
    countHit: async (key, windowMs, step = 1) =>
      (await link.countHit(key, windowMs, step)) ?? ownHits.count(key, windowMs, step),

    /** Resolves to whoever holds the lease afterwards, or to null when that cannot be known. */
    takeLease: link.takeLease,
    renewLease: link.renewLease,
    dropLease: link.dropLease,
    close: link.close,
  };
}
