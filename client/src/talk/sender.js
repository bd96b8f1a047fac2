import { isNarrowAt, timeChunk } from '@convoy/core/audio/band';
import { narrowCopy } from '@convoy/core/audio/chunk';
import {
  addParts,
  confirmPart,
  EMPTY_QUEUE,
  isHeldUp,
  isInDoubt,
  openQueue,
  rewindQueue,
  takeDueParts,
} from '@convoy/core/audio/send-queue';

// Longer than a 2 s stall or round trip, and short enough to tell the driver within 3 s of the press.
const ANSWER_WITHIN_MS = 2700;
// The server frees a floor that is silent for 1.5 s, and a grant can take longer than that to be acted on.
const ASK_AGAIN_MS = 1000;

/**
 * The network's half of one press: it asks for the floor, and sends chunks in the band that the link carries.
 * It ends with `onEnd('sent')` once the server has confirmed the last, or `onEnd('unanswered')`.
 */
export function createSender({ clock, send, uplink, onChange, onEnd }) {
  const timers = {};
  let queue = EMPTY_QUEUE;
  let askedAtMs = null;
  let isNarrow = uplink.isDownlinkNarrow() || isNarrowAt(uplink.band, clock.monotonic());
  let [isCopyWanted, isComplete, isStopDue, isWeak] = [false, false, false, false];

  function setTimer(name, waitMs, callback) {
    clock.clearTimeout(timers[name]);
    timers[name] = waitMs === null ? undefined : clock.setTimeout(callback, waitMs);
  }

  const isAsking = () => askedAtMs !== null;
  const isAwaiting = () => isAsking() || queue.unconfirmed.length > 0;
  const awaitAnswer = () =>
    setTimer('answer', isAwaiting() ? ANSWER_WITHIN_MS : null, () => onEnd('unanswered'));

  function showWeak() {
    if (!isWeak) onChange({ isWeak: true });
    isWeak = true;
  }

  function request() {
    send('talk:start');
    setTimer('request', ASK_AGAIN_MS, () => {
      showWeak();
      request();
    });
  }

  function ask() {
    askedAtMs = clock.monotonic();
    isStopDue = true;
    awaitAnswer();
    request();
  }

  function stop() {
    if (isStopDue) send('talk:stop');
    isStopDue = false;
  }

  function inBands(wide) {
    if (isNarrow || isInDoubt(queue, clock.monotonic())) return { narrow: narrowCopy(wide) };
    return isCopyWanted ? { wide, narrow: narrowCopy(wide) } : wide;
  }

  function sendWhatIsDue() {
    const wasAwaiting = isAwaiting();
    const due = takeDueParts(queue, clock.monotonic());
    queue = due.queue;
    for (const { chunk } of due.parts) send('talk:audio', inBands(chunk));
    setTimer('pace', due.waitMs, sendWhatIsDue);
    if (!wasAwaiting) awaitAnswer();
    if (isNarrow || isHeldUp(queue, clock.monotonic())) showWeak();
    if (!isComplete || isAsking() || queue.unsent.length > 0) return;
    stop();
    if (!isAwaiting()) onEnd('sent');
  }

  return {
    ask,
    isAsking,

    add(parts) {
      queue = addParts(queue, parts);
      sendWhatIsDue();
    },
    complete() {
      isComplete = true;
      sendWhatIsDue();
    },
    addNarrowCopy() {
      isCopyWanted = true;
    },

    grant() {
      queue = openQueue(queue, clock.monotonic() - askedAtMs, clock.monotonic());
      askedAtMs = null;
      uplink.band = { ...uplink.band, press: null };
      setTimer('request', null);
      awaitAnswer();
      sendWhatIsDue();
    },

    relayed(relayedMs) {
      const [part] = queue.unconfirmed;
      if (!part) return;
      queue = confirmPart(queue);
      uplink.band = timeChunk(uplink.band, { ...part, arrivedAtMs: relayedMs }, clock.monotonic());
      isNarrow ||= isNarrowAt(uplink.band, clock.monotonic());
      awaitAnswer();
      sendWhatIsDue();
    },

    /** After a stall. Gives false if nothing was on its way, since the silence was then the microphone's. */
    askAgain() {
      if (queue.unconfirmed.length === 0) return false;
      queue = rewindQueue(queue);
      onChange({ status: 'requesting' });
      showWeak();
      ask();
      return true;
    },

    close() {
      queue = EMPTY_QUEUE;
      for (const name of Object.keys(timers)) setTimer(name, null);
      stop();
    },
  };
}
