// After a tunnel, TCP delivers a whole old press at once, its announcement included. Only the server's
// stamp shows its age: the quickest message so far gives the offset between the two clocks.

const CLOCK_DRIFT = 0.001;
const CLOCK_DISAGREEMENT_MS = 2000;

/** `link` starts as null. `stalledMs` is how long the message was held up, beyond any doubt about clocks. */
export function measureStall(link, serverTime, nowMs) {
  if (!Number.isFinite(serverTime)) return { link, stalledMs: 0 };
  const seenOffsetMs = nowMs - serverTime;
  const knownOffsetMs = link ? link.offsetMs + (nowMs - link.atMs) * CLOCK_DRIFT : Infinity;
  const offsetMs = Math.min(seenOffsetMs, knownOffsetMs);
  return {
    link: { offsetMs, atMs: nowMs },
    stalledMs: Math.max(0, seenOffsetMs - offsetMs - CLOCK_DISAGREEMENT_MS),
  };
}
