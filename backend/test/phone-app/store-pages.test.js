import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { optionsFromEnvironment, readConfig } from '../../config.js';
import { startTestServer } from '../support/server.js';

const FINGERPRINT = Array(32).fill('AB').join(':');
const SETTINGS = {
  APPLE_APP_ID: 'AB12CD34EF.org.example.convoy',
  ANDROID_APP_ID: 'org.example.convoy',
  ANDROID_CERT_SHA256: `${FINGERPRINT}, ${'0f'.repeat(32)}`,
};
const FILES = ['apple-app-site-association', 'assetlinks.json'];

const configFrom = (environment) => readConfig(optionsFromEnvironment(environment));
// Neither system follows a redirect for these files.
const fetchFile = ({ url }, name) => fetch(`${url}/.well-known/${name}`, { redirect: 'error' });

test('both link files are answered as JSON from the settings, to anyone', async (t) => {
  const { appleAppId, androidAppId, androidCertSha256 } = configFrom(SETTINGS);
  const server = await startTestServer(t, { appleAppId, androidAppId, androidCertSha256 });
  const [apple, android] = await Promise.all(FILES.map((name) => fetchFile(server, name)));
  for (const { headers } of [apple, android]) assert.match(headers.get('content-type'), /^application\/json/);
  assert.deepEqual((await apple.json()).applinks.details, [
    { appIDs: ['AB12CD34EF.org.example.convoy'], components: [{ '/': '/join/*' }] },
  ]);
  assert.deepEqual((await android.json())[0].target, {
    namespace: 'android_app',
    package_name: 'org.example.convoy',
    sha256_cert_fingerprints: [FINGERPRINT, Array(32).fill('0F').join(':')],
  });
});

test('without the settings, no app is named', async (t) => {
  const server = await startTestServer(t);
  for (const name of FILES) assert.equal((await fetchFile(server, name)).status, 404);
});

test('a setting that the phones would silently ignore stops the start', () => {
  for (const [change, message] of [
    [{ APPLE_APP_ID: 'org.example.convoy' }, /APPLE_APP_ID must be the team id and/],
    [{ ANDROID_APP_ID: 'convoy' }, /ANDROID_APP_ID must be a package name/],
    [{ ANDROID_CERT_SHA256: 'AB'.repeat(20) }, /ANDROID_CERT_SHA256 must list SHA-256/],
    [{ ANDROID_CERT_SHA256: '' }, /must be set together/],
    [{ ANDROID_APP_ID: '' }, /must be set together/],
  ]) {
    assert.throws(() => configFrom({ ...SETTINGS, ...change }), message);
  }
});

test('/privacy holds every word of docs/privacy.md, with no script and no dead link', async (t) => {
  const response = await fetch(`${(await startTestServer(t)).url}/privacy`);
  assert.match(response.headers.get('content-type'), /^text\/html/);
  const page = await response.text();
  const wordsOf = (text) => text.match(/\p{L}+/gu);
  const shown = page.slice(page.indexOf('<main>')).replace(/<[^>]*>|&#?\w+;/g, ' ');
  const source = readFileSync(new URL('../../../docs/privacy.md', import.meta.url), 'utf8');
  assert.deepEqual(wordsOf(shown), wordsOf(source.replace(/\]\([^)]*\)/g, ']')));
  assert.doesNotMatch(page, /<script|href="[^":]*"/);
});

test('under compose, the link settings reach the server, and IPv6 phones keep their own addresses', () => {
  const compose = readFileSync(new URL('../../../compose.yaml', import.meta.url), 'utf8');
  for (const name of Object.keys(SETTINGS)) assert.ok(compose.includes(`${name}: \${${name}:-}`), name);
  assert.match(compose, /^networks:\n +default:\n +enable_ipv6: true$/m);
});
