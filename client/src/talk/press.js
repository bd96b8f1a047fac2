import { ENCODER_START, encodeVoice, isPressFull } from '@convoy/core/audio/voice-encoder';
import { createSender } from './sender.js';

/**
 * One press of the talk button. It opens the microphone and hands what is said to a sender.
 * `onEnd(outcome, microphoneClosed)` is called exactly once, with `sent`, `unanswered`, `microphoneFailed` or
 * whatever was passed to `abort`.
 *
 * `prepare` resolves to whether the microphone may be opened.
 */
export function startPress({ device, send, uplink, prepare, onChange, onEnd }) {
  const { clock } = device;
  const sender = createSender({ clock, send, uplink, onChange, onEnd: end });
  let encoder = ENCODER_START;
  let microphone = null;
  let timeLimit;
  let [asked, granted, released, flushed, ended] = [false, false, false, false, false];

  const opened = open().catch(() => end('microphoneFailed'));

  async function open() {
    const allowed = await prepare();
    if (ended) return;
    if (!allowed) return end('notAllowed');
    microphone = await device.microphone.open({ onSamples, onInterrupted: () => end('interrupted') });
    if (ended) return;
    // Asking only now means that a granted floor always has a live microphone behind it.
    asked = true;
    sender.ask();
  }

  function onSamples(samples, sampleRateHz) {
    if (ended || flushed) return;
    const { chunks, durationsMs, ...encoded } = encodeVoice(encoder, samples, sampleRateHz);
    encoder = encoded.encoder;
    const spokenAtMs = clock.monotonic();
    sender.add(chunks.map((chunk, index) => ({ chunk, durationMs: durationsMs[index], spokenAtMs })));
    if (isPressFull(encoder)) end('timeUp');
  }

  async function closeMicrophone() {
    if (!microphone) await opened;
    await microphone?.close({ flush: false });
  }

  function end(outcome) {
    if (ended) return;
    ended = true;
    clock.clearTimeout(timeLimit);
    const closed = closeMicrophone().catch(() => {});
    sender.close();
    onEnd(outcome, closed);
  }

  return {
    abort: end,
    isAsking: sender.isAsking,
    relayed: sender.relayed,
    addNarrowCopy: sender.addNarrowCopy,
    wasGranted: () => granted,
    isReleased: () => released,

    grant(maxMs) {
      if (!granted) timeLimit = clock.setTimeout(() => end('timeUp'), maxMs);
      granted = true;
      sender.grant();
    },

    loseFloor(reason) {
      // My own release is not news, and may be that of the press before.
      if (reason === 'released' || (reason === 'silence' && sender.askAgain())) return;
      end('floorLost');
    },

    async release() {
      if (released || ended) return;
      released = true;
      if (!asked) return end('tooShort');
      try {
        await microphone.close({ flush: true });
      } catch {
        return end('microphoneFailed');
      }
      flushed = true;
      if (!ended) sender.complete();
    },
  };
}
