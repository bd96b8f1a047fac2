import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { test } from 'node:test';
import { createNodeDevice } from '@convoy/simulator/device/node-device';
import fc from 'fast-check';
import { createApi } from '../../src/api/api.js';
import { retryDelayMs } from '../../src/api/backoff.js';
import { createSettings } from '../../src/settings/settings.js';

const answerWith = (status, body, headers) => (response) => {
  const isText = typeof body === 'string';
  response.writeHead(status, { 'content-type': isText ? 'text/html' : 'application/json', ...headers });
  response.end(isText ? body : JSON.stringify(body));
};
const refusal = (status, code, headers) => answerWith(status, { error: { code, message: 'No.' } }, headers);

/** An API with a token, in front of a server that answers as `answer` says. */
async function apiOf(t, answer) {
  const requests = [];
  const server = http.createServer((request, response) => answer(response, requests.push(request)));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close().closeAllConnections());

  const device = createNodeDevice({ serverUrl: `http://127.0.0.1:${server.address().port}` });
  const settings = createSettings({ device });
  const api = createApi({ device, settings });
  const refused = [];
  api.setToken('first');
  api.onRefused((token) => refused.push(token));
  return { api, device, settings, server, requests, refused };
}

test('a call carries the token and gives the body', async (t) => {
  const { api, requests } = await apiOf(t, answerWith(200, { ok: true }));
  assert.deepEqual(await api.post('/vehicles', { name: 'Van' }), { ok: true });
  assert.deepEqual(
    [requests[0].url, requests[0].headers.authorization],
    ['/api/v1/vehicles', 'Bearer first'],
  );
});

for (const [what, answer, expected] of [
  ['a wrong password', refusal(401, 'wrong_credentials'), { code: 'wrong_credentials', retryable: false }],
  [
    'a rate limit',
    refusal(429, 'too_many_requests', { 'retry-after': '7' }),
    { retryable: true, retryAfterMs: 7000 },
  ],
  ['a database outage', refusal(503, 'unavailable'), { code: 'unavailable', retryable: true }],
  ["a proxy's 502", answerWith(502, '<h1>Bad gateway</h1>'), { code: 'unavailable', retryable: true }],
  ["a proxy's 401", answerWith(401, '<h1>Log in</h1>'), { code: 'strange_answer', retryable: true }],
  ["a proxy's 413", answerWith(413, '<h1>Too large</h1>'), { code: 'too_large', retryable: false }],
  [
    "a wifi login page's 200",
    answerWith(200, '<h1>Welcome</h1>'),
    { code: 'strange_answer', retryable: true },
  ],
  ['a redirect', answerWith(302, '', { location: '/login' }), { code: 'strange_answer', retryable: true }],
  ['a dropped connection', (response) => response.destroy(), { code: 'offline', retryable: true }],
]) {
  test(`${what} fails the call, and is no refusal of the token`, async (t) => {
    const { api, refused } = await apiOf(t, answer);
    await assert.rejects(api.get('/me'), { name: 'ApiFailure', ...expected });
    assert.deepEqual(refused, []);
  });
}

test('a slow call times out, and one made offline is not sent', async (t) => {
  const { api, device, requests } = await apiOf(t, () => {});
  await device.network.setOnline(false);
  await assert.rejects(api.get('/me'), { code: 'offline' });
  assert.equal(requests.length, 0);

  await device.network.setOnline(true);
  await assert.rejects(api.get('/me', undefined, { timeoutMs: 30 }), { code: 'timeout', retryable: true });
});

test('a refusal counts only for the token in use', async (t) => {
  const { api, refused } = await apiOf(t, (response) => {
    api.setToken('second');
    refusal(401, 'unauthorized')(response);
  });
  await assert.rejects(api.get('/me'), { code: 'unauthorized' });
  assert.deepEqual(refused, []);
  await assert.rejects(api.get('/me'), { code: 'unauthorized' });
  assert.deepEqual(refused, ['second']);
});

test('a token is never sent to another server', async (t) => {
  const { api, settings } = await apiOf(t, answerWith(200, {}));
  const other = await apiOf(t, answerWith(200, {}));
  await settings.update({ serverUrl: other.device.defaultServerUrl });

  await assert.rejects(api.get('/me'), { code: 'signed_out' });
  await api.get('/map', undefined, { public: true });
  assert.deepEqual(
    other.requests.map(({ headers }) => headers.authorization),
    [undefined],
  );
});

test('retries wait longer each time, up to five minutes', () => {
  assert.deepEqual(
    [0, 1, 2, 20, 5000].map((attempt) => retryDelayMs(attempt, () => 1)),
    [1000, 2000, 4000, 300_000, 300_000],
  );
  fc.assert(
    fc.property(fc.nat(), fc.double({ min: 0, max: 1, noNaN: true }), (attempt, random) => {
      const delayMs = retryDelayMs(attempt, () => random);
      return delayMs >= 500 && delayMs <= 300_000;
    }),
    { seed: 5 },
  );
});
