import { CAPTURE_START, trimAtRelease } from '@convoy/core/audio/release-trim';

const LAST_BUFFER_WAIT_MS = 300;

/**
 * For microphone adapters. Stopping a microphone drops its part-filled buffer, and with it the last syllable.
 * So `close({ flush: true })` waits for that buffer, cuts it at the release, and only then calls `stop`.
 */
export function createCapture({ clock, onSamples, stop }) {
  let capture = CAPTURE_START;
  let releasedAtMs = Infinity;
  let isStopped = false;
  let timer;
  let settle;
  const stopped = new Promise((resolve) => (settle = resolve));

  function stopNow() {
    if (isStopped) return;
    isStopped = true;
    clock.clearTimeout(timer);
    settle(stop());
  }

  return {
    deliver(samples, sampleRateHz) {
      if (isStopped) return;
      const kept = trimAtRelease(
        capture,
        { samples, sampleRateHz, arrivedAtMs: clock.monotonic() },
        releasedAtMs,
      );
      capture = kept.capture;
      if (kept.samples.length) onSamples(kept.samples, sampleRateHz);
      if (kept.isLast) stopNow();
    },

    close({ flush }) {
      if (!flush) stopNow();
      else if (!isStopped && releasedAtMs === Infinity) {
        releasedAtMs = clock.monotonic();
        timer = clock.setTimeout(stopNow, LAST_BUFFER_WAIT_MS);
      }
      return stopped;
    },
  };
}
