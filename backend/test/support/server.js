import assert from 'node:assert/strict';
import { createPostgresDatabase } from '../../../test-support/services.js';
import { startServer } from '../../server.js';
import { straightRoads } from './straight-roads.js';

export const TEST_PASSWORD = 'a long way round';

export const onPostgres = process.env.TEST_DATABASE === 'postgres';

let accountCount = 0;

/** `call(method, path, {token, body, headers})` on the API of the server at `url`. */
export const callerOf =
  (url) =>
  async (method, path, { token, body, headers } = {}) => {
    const response = await fetch(`${url}${/^\/(api\/|health)/.test(path) ? '' : '/api/v1'}${path}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json') && bytes.length > 0;
    const answer = {
      status: response.status,
      body: isJson ? JSON.parse(bytes) : bytes.length ? bytes : undefined,
    };
    // Not enumerable, so that an answer can be compared whole.
    return Object.defineProperty(answer, 'headers', { value: response.headers });
  };

/** Makes an account with a fresh address and TEST_PASSWORD. */
export async function signUpWith(call, displayName = 'Driver') {
  const email = `driver${(accountCount += 1)}.${process.pid}@example.test`;
  const { status, body } = await call('POST', '/auth/sign-up', {
    body: { email, password: TEST_PASSWORD, displayName },
  });
  assert.equal(status, 200, JSON.stringify(body));
  return body;
}

/**
 * The real server with the straight-line router, closed when test `t` ends (pass null to close it yourself).
 * It runs on in-memory SQLite, or on a fresh PostgreSQL database when TEST_DATABASE=postgres, unless `options`
 * name a `dataDir` or a `databaseUrl`. Without `smtpUrl`, one-time codes are collected in `codes`.
 */
export async function startTestServer(t, options = {}) {
  const chosen = options.databaseUrl || options.dataDir;
  const database = onPostgres && !chosen ? await createPostgresDatabase() : null;
  const codes = [];
  const server = await startServer({
    port: 0,
    roads: straightRoads(),
    inMemory: !chosen,
    databaseUrl: database?.url,
    logLevel: 'error',
    mailer: options.smtpUrl
      ? undefined
      : { delivery: 'terminal', sendCode: async (mail) => void codes.push(mail) },
    ...options,
  });

  let closing;
  const close = () => (closing ??= server.close().then(() => database?.drop()));
  t?.after(close);

  const call = callerOf(server.url);
  return { app: server.app, url: server.url, call, codes, signUp: (name) => signUpWith(call, name), close };
}
