import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import net from 'node:net';
import path from 'node:path';
import { test } from 'node:test';
import connectionLimits from '../../plugins/connection-limits.js';
import { captureLog, startAccountServer } from '../support/accounts.js';
import { addDriver, HOME, startTrip } from '../support/drivers.js';
import { joinedPhone } from '../support/phone.js';
import { scratchDir } from '../support/process.js';
import { startTestServer, TEST_PASSWORD } from '../support/server.js';

const PAGE = '<!doctype html><title>Convoy</title>';
const SCRIPT = `/static/index-${'0123456789abcdef'.repeat(2)}.js`;

function webExport() {
  const webDir = path.join(scratchDir(), 'dist');
  mkdirSync(path.join(webDir, 'static'), { recursive: true });
  writeFileSync(path.join(webDir, 'index.html'), PAGE);
  writeFileSync(path.join(webDir, SCRIPT), 'console.log(1);\n'.repeat(1000));
  writeFileSync(path.join(webDir, '../beside.txt'), 'not part of the app');
  return webDir;
}

test('any screen opens the web app, and a missing file or call does not', async (t) => {
  const { url, app } = await startTestServer(t, { webDir: webExport() });
  for (const screen of ['/', '/join/K7M2QX', '/join/K7M2QX?from=chat.app']) {
    const response = await fetch(url + screen);
    assert.deepEqual([response.status, await response.text()], [200, PAGE]);
    assert.equal(response.headers.get('cache-control'), 'no-cache');
  }
  for (const missing of ['/static/gone.js', '/api/v1/nothing', '/api/v2', '/..%2fbeside.txt']) {
    assert.equal((await app.inject(missing)).json().error.code, 'not_found', missing);
  }
});

test('the files that let a phone open invite links in the app are served as JSON', async (t) => {
  const webDir = webExport();
  mkdirSync(path.join(webDir, '.well-known'));
  writeFileSync(path.join(webDir, '.well-known/apple-app-site-association'), '{}');
  const { url } = await startTestServer(t, { webDir });
  const { headers } = await fetch(`${url}/.well-known/apple-app-site-association`);
  assert.match(headers.get('content-type'), /^application\/json/);
  assert.equal((await fetch(`${url}/.well-known/other`)).status, 404);
});

test('a script is compressed, and cached for as long as its name holds', async (t) => {
  const { url } = await startTestServer(t, { webDir: webExport() });
  const response = await fetch(url + SCRIPT, { headers: { 'accept-encoding': 'gzip, br' } });
  assert.equal(response.headers.get('content-encoding'), 'br');
  assert.match(response.headers.get('cache-control'), /immutable/);
  assert.equal((await response.text()).length, 16_000);
});

test('pages may contact no other host, and still work over plain HTTP', async (t) => {
  const { url } = await startTestServer(t, { webDir: webExport() });
  const { headers } = await fetch(url, { headers: { origin: 'https://elsewhere.example.test' } });
  const policy = headers.get('content-security-policy');
  assert.match(policy, /^default-src 'self';/);
  assert.doesNotMatch(policy, /upgrade-insecure|https?:|\*|'unsafe-eval'|script-src[^;]*inline/);
  assert.equal(headers.get('referrer-policy'), 'no-referrer');
  assert.deepEqual(
    [headers.get('strict-transport-security'), headers.get('access-control-allow-origin')],
    [null, null],
  );
});

test('a listed origin may use every method', async (t) => {
  const origin = 'http://localhost:8081';
  const server = await startTestServer(t, { corsOrigins: `${origin}/` });
  const { headers } = await server.call('OPTIONS', '/me', {
    headers: { origin, 'access-control-request-method': 'DELETE' },
  });
  assert.equal(headers.get('access-control-allow-origin'), origin);
  assert.match(headers.get('access-control-allow-methods'), /PUT, PATCH, DELETE/);
});

test('/health and /docs need no session, and answers about a user are never cached', async (t) => {
  const server = await startTestServer(t);
  assert.deepEqual(await server.call('GET', '/health'), { status: 200, body: { status: 'ok' } });
  assert.match(await (await fetch(`${server.url}/docs`)).text(), /<title>Convoy API/);
  const { headers } = await server.call('GET', '/me', await server.signUp());
  assert.equal(headers.get('cache-control'), 'no-store');
});

test('a call labelled as JSON may have no body', async (t) => {
  const server = await startTestServer(t);
  const { token } = await server.signUp();
  const headers = { 'content-type': 'application/json' };
  assert.equal((await server.call('POST', '/auth/sign-out', { token, headers })).status, 204);
});

test('the log holds no secret, address or coordinate, even from an error that does', async (t) => {
  const log = captureLog();
  const server = await startAccountServer(t, { logStream: log.stream, logLevel: 'info' });
  const { token, user } = await server.signUp();
  await server.signInByCode(user.email, { token, from: '203.0.113.7' });
  server.app.roads.tile = server.app.roads.route = () => {
    throw Object.assign(new Error(`Failed at 42.51234 for ${user.email} with ${token}`), {
      detail: TEST_PASSWORD,
    });
  };

  const failed = await server.post('/routes', { points: [HOME, HOME] }, { token, from: '203.0.113.7' });
  await server.call('GET', '/tiles/14/8261/6050');
  await fetch(`${server.url}/join/K7M2QX`);

  assert.deepEqual(failed.body, {
    error: { code: 'server_error', message: 'Something went wrong on the server. Try again.' },
  });
  assert.match(
    log.text(),
    /Failed at \[number\] for \[e-mail\] with \[token\].*"route":"POST \/api\/v1\/routes"/,
  );
  const text = log.text().replaceAll(/"time":\d+/g, '');
  for (const secret of [
    token,
    user.email,
    TEST_PASSWORD,
    server.lastCode(user.email),
    '42.51',
    '203.0.113',
    '8261',
    'K7M2QX',
  ]) {
    assert.ok(!text.includes(secret), secret);
  }
});

test('connections past the limit are dropped', async (t) => {
  const { app } = await startTestServer(t, { maxConnections: 2 });
  async function connect(event) {
    const socket = net.connect(app.server.address().port, '127.0.0.1').on('error', () => {});
    await once(app.server, event);
    return socket;
  }
  const sockets = [await connect('connection'), await connect('connection'), await connect('drop')];
  await once(sockets[2], 'close');
  assert.deepEqual(
    sockets.map(({ destroyed }) => destroyed),
    [false, false, true],
  );
  sockets.forEach((socket) => socket.destroy());
});

test('one network has a share of the connections, which it gets back as they close', async () => {
  const server = new EventEmitter();
  await connectionLimits({
    server,
    config: { maxConnections: 100, maxConnectionsPerAddress: 2, trustProxy: [] },
  });
  function arrive(remoteAddress) {
    const socket = Object.assign(new EventEmitter(), {
      remoteAddress,
      kept: true,
      destroy: () => (socket.kept = false),
    });
    server.emit('connection', socket);
    return socket;
  }

  const sockets = ['203.0.113.7', '::ffff:203.0.113.7', '203.0.113.7', '198.51.100.9'].map(arrive);
  assert.deepEqual(
    sockets.map(({ kept }) => kept),
    [true, true, false, true],
  );
  sockets[0].emit('close');
  assert.deepEqual([arrive('203.0.113.7').kept, arrive('203.0.113.7').kept], [true, false]);
});

test('closing finishes the calls under way, and drops sockets so that they reconnect', async (t) => {
  const events = new EventEmitter();
  const mailer = { delivery: 'mail', sendCode: () => (events.emit('sending'), once(events, 'sent')) };
  const server = await startAccountServer(t, { mailer });
  const driver = await addDriver(server, 'Red van');
  const phone = await joinedPhone(t, driver, await startTrip([driver]));
  const answer = server.requestCode('camper@example.test');
  await once(events, 'sending');

  const closed = server.close();
  const [reason] = await once(phone.socket, 'disconnect');
  events.emit('sent');

  assert.match(reason, /^transport/);
  assert.equal((await answer).status, 200);
  await closed;
});
