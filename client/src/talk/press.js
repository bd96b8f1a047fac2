import { ENCODER_START, encodeVoice, isPressFull } from '@convoy/core/audio/voice-encoder';

const FLOOR_WAIT_MS = 2000;

/**
 * One press of the talk button. It opens the microphone, asks for the floor, keeps what is said meanwhile,
 * and streams once granted. `onEnd(outcome, microphoneClosed)` is called exactly once, with `sent`,
 * `unanswered`, `microphoneFailed` or whatever was passed to `abort`.
 *
 * `prepare` resolves to whether the microphone may be opened.
 */
export function startPress({ device, send, prepare, onEnd }) {
  const { clock } = device;
  let encoder = ENCODER_START;
  let unsent = [];
  let microphone = null;
  let timer;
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
    timer = clock.setTimeout(() => end('unanswered'), FLOOR_WAIT_MS);
    send('talk:start');
  }

  function onSamples(samples, sampleRateHz) {
    if (ended || flushed) return;
    const encoded = encodeVoice(encoder, samples, sampleRateHz);
    encoder = encoded.encoder;
    unsent.push(...encoded.chunks);
    sendWhatIsDue();
    if (isPressFull(encoder)) end('timeUp');
  }

  function sendWhatIsDue() {
    if (!granted || ended) return;
    for (const chunk of unsent.splice(0)) send('talk:audio', chunk);
    if (flushed) end('sent');
  }

  async function closeMicrophone() {
    if (!microphone) await opened;
    await microphone?.close({ flush: false });
  }

  function end(outcome) {
    if (ended) return;
    ended = true;
    unsent = [];
    clock.clearTimeout(timer);
    const closed = closeMicrophone().catch(() => {});
    if (asked) send('talk:stop');
    onEnd(outcome, closed);
  }

  return {
    abort: end,
    isAsking: () => asked && !granted,
    isGranted: () => granted,
    isReleased: () => released,

    grant(maxMs) {
      granted = true;
      clock.clearTimeout(timer);
      timer = clock.setTimeout(() => end('timeUp'), maxMs);
      sendWhatIsDue();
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
      sendWhatIsDue();
    },
  };
}
