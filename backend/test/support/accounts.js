import { Writable } from 'node:stream';
import { systemClock } from '../../clock.js';
import { startTestServer, TEST_PASSWORD } from './server.js';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** Real timers, and a date that a test can move forward. */
function skippingClock() {
  let aheadMs = 0;
  return {
    ...systemClock,
    now: () => Date.now() + aheadMs,
    monotonic: () => performance.now() + aheadMs,
    skip: (ms) => void (aheadMs += ms),
  };
}

export function captureLog() {
  const lines = [];
  const stream = new Writable({ write: (chunk, encoding, done) => done(void lines.push(String(chunk))) });
  return { stream, text: () => lines.join('') };
}

/** A test server with the account calls as functions. `from` is the caller's address, as a proxy reports it. */
export async function startAccountServer(t, options) {
  const clock = skippingClock();
  const server = await startTestServer(t, { clock, trustProxy: 'loopback', ...options });
  const post = (path, body, { from, token } = {}) =>
    server.call('POST', path, { body, token, headers: from && { 'x-forwarded-for': from } });

  const requestCode = (email, how) => post('/auth/code', { email }, how);
  const verifyCode = (email, code, how) => post('/auth/code/verify', { email, code }, how);
  const lastCode = (email) => server.codes.findLast(({ to }) => to === email).code;

  return {
    ...server,
    clock,
    post,
    requestCode,
    verifyCode,
    lastCode,
    signIn: (email, password = TEST_PASSWORD, how = {}) => post('/auth/sign-in', { email, password }, how),
    async signInByCode(email, how) {
      await requestCode(email, how);
      return verifyCode(email, lastCode(email), how);
    },
    isLive: async (token) => (await server.call('GET', '/me', { token })).status === 200,
  };
}

export const otherThan = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');

export const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));

export const countOf = (answers, status) => answers.filter((answer) => answer.status === status).length;
