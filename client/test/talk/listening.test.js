import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CAMPER, createRadio } from './radio.js';

test('a locked phone with frozen timers hears the whole press, and lets its end play out', async () => {
  const radio = await createRadio();
  await radio.device.lock();
  await radio.giveFloor(CAMPER);
  assert.deepEqual([radio.state().status, radio.state().speakerId], ['listening', CAMPER]);
  await radio.camperSpeaks(2000);
  radio.server.emit('talk:stop', { userId: CAMPER });
  assert.equal(radio.device.player.isOpen(), true);
  await radio.clock.advance(200);
  assert.deepEqual(radio.device.player.heard, { transmissions: 1, samples: 32_000, cutOff: 0 });
  assert.deepEqual([radio.state().status, radio.device.player.isOpen()], ['idle', false]);
});

test('joining in the middle of a press plays the rest', async () => {
  const radio = await createRadio({ speakerId: CAMPER });
  await radio.camperSpeaks(300);
  assert.deepEqual([radio.state().speakerId, radio.heardMs()], [CAMPER, 300]);
});

test('audio with no speaker, and bytes that are not audio, are not played', async () => {
  const radio = await createRadio();
  await radio.camperSpeaks(100);
  await radio.giveFloor(CAMPER);
  for (const data of [Buffer.alloc(100, 9), 'hello', null]) radio.server.emit('talk:audio', data);
  assert.equal(radio.heardMs(), 0);
});

test('a press that arrives all at once after a tunnel is not replayed, and the next one is heard', async () => {
  const radio = await createRadio();
  await radio.clock.advance(15_000);
  await radio.giveFloor(CAMPER, radio.clock.now() - 10_000);
  await radio.camperSpeaks(800, { paceMs: 0 });
  radio.server.emit('talk:stop', { userId: CAMPER });
  assert.equal(radio.heardMs(), 0);
  await radio.giveFloor(CAMPER);
  await radio.camperSpeaks(500);
  assert.equal(radio.heardMs(), 500);
});

test('a lost talk:stop does not jam the channel', async () => {
  const radio = await createRadio();
  await radio.giveFloor(CAMPER);
  await radio.clock.advance(2100);
  await radio.press();
  assert.deepEqual(radio.events(), ['talk:start']);
  await radio.giveFloor(CAMPER);
  await radio.clock.advance(33_000);
  assert.deepEqual([radio.state().status, radio.device.player.isOpen()], ['idle', false]);
});

test('the channel is turned down under a spoken turn, and up again after', async () => {
  const radio = await createRadio();
  const volumes = [];
  const { open } = radio.device.player;
  radio.device.player.open = () => ({ ...open(), setVolume: (volume) => volumes.push(volume) });
  radio.talk.duck(true);
  await radio.giveFloor(CAMPER);
  radio.talk.duck(false);
  assert.deepEqual(volumes, [0.35, 1]);
});
