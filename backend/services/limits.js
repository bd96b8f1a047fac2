import { ApiError } from '../errors.js';
import { digest } from './secrets.js';

function inWords(seconds) {
  const minutes = Math.ceil(seconds / 60);
  if (minutes <= 1) return 'a minute';
  return minutes < 90 ? `${minutes} minutes` : `${Math.ceil(minutes / 60)} hours`;
}

export function createLimits({ cluster, config }) {
  // Keys are e-mail and network addresses, which Redis has no need to see.
  const counter = (name, key) => `${name}:${digest(String(key))}`;

  return {
    /** Counts one attempt, and throws a 429 for each one past `max` in the window. */
    async hit(name, key, { max, windowMs }) {
      if (!config.rateLimits) return;
      const { count, ttlMs } = await cluster.countHit(counter(name, key), windowMs);
      if (count <= max) return;
      const retryAfterS = Math.max(1, Math.ceil(ttlMs / 1000));
      throw new ApiError(429, 'too_many_requests', `Too many tries. Try again in ${inWords(retryAfterS)}.`, {
        retryAfterS,
      });
    },

    /** Takes back an attempt that turned out to be honest. */
    async forgive(name, key, { windowMs }) {
      if (config.rateLimits) await cluster.countHit(counter(name, key), windowMs, -1);
    },
  };
}
