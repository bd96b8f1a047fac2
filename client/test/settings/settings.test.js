import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createNodeDevice } from '@convoy/simulator/device/node-device';
import { readServerUrl } from '../../src/settings/server-url.js';
import { createSettings } from '../../src/settings/settings.js';

test("choices outlive a restart, and a new build's default server is used until one is chosen", async () => {
  const device = createNodeDevice({ serverUrl: 'https://old.example.test' });
  await createSettings({ device }).update({ muted: true });

  const settings = createSettings({ device: device.relaunch({ serverUrl: 'https://new.example.test' }) });
  await settings.load();
  assert.deepEqual(settings.store.getState(), {
    serverUrl: 'https://new.example.test',
    muted: true,
    nightMode: 'auto',
  });
});

test('a server address is read as people type or paste it', () => {
  for (const [typed, expected] of [
    [' Convoy.Example.test/ ', 'https://convoy.example.test'],
    ['https://convoy.example.test:443/join/K7M2QX', 'https://convoy.example.test'],
    ['HTTP://convoy.example.test:8000', 'http://convoy.example.test:8000'],
    ['192.168.1.20:8000', 'http://192.168.1.20:8000'],
    ['garage.local:8000', 'http://garage.local:8000'],
    ['localhost:8000', 'http://localhost:8000'],
    ['10.example.test', 'https://10.example.test'],
    ['203.0.113.7', 'https://203.0.113.7'],
  ]) {
    assert.equal(readServerUrl(typed), expected);
  }
});

test('anything else is refused, with an example', () => {
  for (const typed of [
    '',
    null,
    'my server',
    'ftp://example.test',
    'https://a.test@b.test',
    'example.test:99999',
  ]) {
    assert.throws(() => readServerUrl(typed), /such as convoy\.example\.com/, String(typed));
  }
});
