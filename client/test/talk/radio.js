import { EventEmitter } from 'node:events';
import { decodeChunk } from '@convoy/core/audio/chunk';
import { ENCODER_START, encodeVoice } from '@convoy/core/audio/voice-encoder';
import { createManualClock } from '@convoy/simulator/device/manual-clock';
import { createNodeDevice } from '@convoy/simulator/device/node-device';
import { tone } from '../../../test-support/sound.js';
import { createTalk } from '../../src/talk/talk.js';

export const ME = 'me';
export const CAMPER = 'camper';

/** One phone's talk channel, with the test playing the server. */
export async function createRadio({ microphone = 'granted', speakerId = null } = {}) {
  const clock = createManualClock();
  const device = createNodeDevice({ clock });
  device.microphone.setAccess(microphone);
  const server = new EventEmitter();
  const anyListeners = new Set();
  const deliver = server.emit.bind(server);
  server.emit = (...message) => {
    for (const listener of anyListeners) listener(...message);
    return deliver(...message);
  };
  const sent = [];
  const socket = {
    connected: true,
    on: (...listener) => server.on(...listener),
    off: (...listener) => server.off(...listener),
    onAny: (listener) => anyListeners.add(listener),
    offAny: (listener) => anyListeners.delete(listener),
    emit(event, data) {
      sent.push({ event, data });
      if (event === 'talk:audio' && radio.confirms)
        queueMicrotask(() => server.emit('talk:relayed', clock.monotonic()));
    },
  };
  const talk = createTalk({ device });
  const settle = () => clock.advance(0);
  let camper = ENCODER_START;
  let grantedAtMs = 0;

  const radio = {
    clock,
    device,
    server,
    socket,
    talk,
    settle,
    sent,
    /** Whether the server confirms each chunk. */
    confirms: true,
    state: talk.store.getState,
    events: () => sent.map(({ event }) => event),
    sentMs: () => sent.reduce((ms, { data }) => ms + (decodeChunk(data)?.samples.length ?? 0) / 16, 0),
    heardMs: () => device.player.heard.samples / 16,

    attach(speaking = null) {
      talk.attach({ socket, userId: ME, speakerId: speaking, serverTime: clock.now() });
      return settle();
    },
    press() {
      talk.press();
      return settle();
    },
    giveFloor(userId, serverTime = clock.now()) {
      camper = ENCODER_START;
      grantedAtMs = clock.monotonic();
      server.emit('talk:start', { userId, maxMs: 30_000, serverTime });
      return settle();
    },
    async takeFloor() {
      await radio.press();
      await radio.giveFloor(ME);
    },
    async speak(ms) {
      for (let spoken = 0; spoken < ms; spoken += 100) {
        await clock.advance(100);
        device.microphone.feed(tone(440, 100));
      }
    },
    async camperSpeaks(ms, { paceMs = 100 } = {}) {
      for (let spoken = 0; spoken < ms; spoken += 100) {
        await clock.advance(paceMs);
        const { encoder, chunks } = encodeVoice(camper, tone(440, 100), 16_000);
        camper = encoder;
        server.emit('talk:audio', [chunks[0], clock.monotonic() - grantedAtMs]);
      }
    },
  };
  await radio.attach(speakerId);
  return radio;
}
