import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createNodeDevice } from '@convoy/simulator/device/node-device';
import { createCrashLog } from '../../src/crashes/crashes.js';

const messagesOf = (log) => log.store.getState().entries.map(({ message, count }) => [message, count]);

test('a crash is kept without its places and addresses, beside those of earlier runs', async () => {
  const device = createNodeDevice();
  await createCrashLog({ device }).record(new Error('No road at 42.50631 for van@example.test'));

  const log = createCrashLog({ device: device.relaunch() });
  await log.record('thrown text');
  assert.deepEqual(messagesOf(log), [
    ['thrown text', 1],
    ['No road at [number] for [e-mail]', 1],
  ]);
  assert.match(log.asText(), /crashes\.test\.js/);
  assert.doesNotMatch(log.asText(), /42\.5|van@/);

  await log.clear();
  assert.equal(device.disk.prefs.size, 0);
});

test('a repeating error is counted, and only the latest twenty kinds are kept', async () => {
  const log = createCrashLog({ device: createNodeDevice() });
  await log.record('first');
  for (let count = 0; count < 50; count += 1) await log.record('again');
  assert.deepEqual(messagesOf(log), [
    ['again', 50],
    ['first', 1],
  ]);

  for (let count = 0; count < 30; count += 1) await log.record(`kind ${count}`);
  assert.equal(messagesOf(log).length, 20);
});

test('recording does not fail when the disk does', async () => {
  const device = createNodeDevice();
  device.prefs.set = () => Promise.reject(new Error('Disk full'));
  const log = createCrashLog({ device });
  await log.record(null);
  assert.deepEqual(messagesOf(log), [['null', 1]]);
});
