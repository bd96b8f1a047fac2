// A microphone hands over whole buffers, some time after it filled them. A buffer cannot end later than it
// arrives, so the promptest recent one bounds when each sample was captured, erring towards cutting early.

const BUFFERS_REMEMBERED = 4;

export const CAPTURE_START = { capturedMs: 0, beganByMs: [] };

/** Gives the part of a buffer that was captured before `releasedAtMs`, which is Infinity while held. */
export function trimAtRelease(capture, { samples, sampleRateHz, arrivedAtMs }, releasedAtMs) {
  const capturedMs = capture.capturedMs + (samples.length * 1000) / sampleRateHz;
  const beganByMs = [...capture.beganByMs, arrivedAtMs - capturedMs].slice(-BUFFERS_REMEMBERED);
  const heldMs = releasedAtMs - Math.min(...beganByMs) - capture.capturedMs;
  const count = Math.max(0, Math.floor((heldMs * sampleRateHz) / 1000));
  return {
    capture: { capturedMs, beganByMs },
    samples: samples.subarray(0, count),
    isLast: count <= samples.length,
  };
}
