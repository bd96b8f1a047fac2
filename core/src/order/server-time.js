// The server's clock as this phone follows it. It may be set back, or a reconnection may reach a node whose
// clock is behind, and the newest reports would then be filed among the old ones.
// The state is `{shiftMs, sentAt, heardAt, doubted, redialled}`, where `shiftMs` undoes the steps so far.
const SAME_PACE_MS = 700;
const PROVEN_AFTER_MS = 400;

/**
 * Takes the stamp of a batch. One from the past may be a repeat, and one that is old on reconnecting may have
 * been held up. When the next carries on from it at the pace
 * of my own clock, the server's has stepped, and `misdatedSince` is when this phone began to get such stamps.
 */
export function followServerTime(time, stamp, now) {
  const shiftMs = time?.shiftMs ?? 0;
  const sentAt = stamp + shiftMs;
  const stepMs = time ? now - time.heardAt - (sentAt - time.sentAt) : 0;
  const doubted = time?.doubted && Math.abs(stepMs - time.doubted.stepMs) <= SAME_PACE_MS && time.doubted;
  if (doubted && now - doubted.since >= PROVEN_AFTER_MS) {
    const byMs = Math.min(stepMs, doubted.stepMs);
    const stepped = { shiftMs: shiftMs + byMs, sentAt: sentAt + byMs, heardAt: now, doubted: null };
    return { time: stepped, misdatedSince: doubted.since };
  }
  if (doubted) return { time, misdatedSince: null };
  if (sentAt < time?.sentAt || (time?.redialled && stepMs > 2 * SAME_PACE_MS))
    return { time: { ...time, doubted: { stepMs, since: now } }, misdatedSince: null };
  return { time: { shiftMs, sentAt, heardAt: now, doubted: null }, misdatedSince: null };
}
