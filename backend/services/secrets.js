import { createHash, randomBytes, randomInt } from 'node:crypto';
import { availableParallelism } from 'node:os';
import { CODE_LENGTH } from '@convoy/core/schemas/account';
import { hash, verify } from '@node-rs/argon2';
import { ApiError } from '../errors.js';
import { createFairQueue } from '../queues.js';

const ARGON2ID = { algorithm: 2, memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

// Hashing shares Node's four worker threads with routing and compression, and the cores with the relay.
// Each network gets an equal share of it.
const enqueue = createFairQueue({
  maxRunning: availableParallelism() > 2 ? 2 : 1,
  maxWaiting: 500,
  whenFull: () => new ApiError(503, 'busy', 'The server is busy. Try again in a moment.', { retryAfterS: 5 }),
});

export const hashSecret = (secret, network) => enqueue(() => hash(secret, ARGON2ID), network);

/** Takes as long with no stored hash as with one, so the time does not tell who has an account. */
export const secretMatches = (storedHash, secret, network) =>
  storedHash
    ? enqueue(() => verify(storedHash, secret), network)
    : hashSecret(secret, network).then(() => false);

/** The prefix lets logs and secret scanners recognise a token. */
export const newToken = () => `cvy_${randomBytes(32).toString('base64url')}`;

export const newCode = () => String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

export const digest = (value) => createHash('sha256').update(value).digest('base64url');
