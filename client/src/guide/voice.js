const CHANNEL_IN_USE = ['requesting', 'talking', 'listening'];
const WAITS_MS = { imminent: 10_000, other: 90_000 };
/** A speech engine that is interrupted, as by a phone call, may never report the end of a line. */
const LONGEST_LINE_MS = 20_000;

/** Speaks one line at a time. An imminent turn goes first and ducks the voice channel; the rest wait for it. */
export function createVoice({ device, settings, talk }) {
  const { clock, speech } = device;
  let waiting = [];
  let speaking = null;

  const isMuted = () => settings.store.getState().muted;
  const isChannelInUse = () => CHANNEL_IN_USE.includes(talk.store.getState().status);

  function finish() {
    if (speaking?.imminent) talk.duck(false);
    speaking = null;
  }

  function cutOff() {
    if (!speaking) return;
    finish();
    speech.stop();
  }

  async function speak(line) {
    speaking = line;
    line.startedAt = clock.monotonic();
    if (line.imminent) talk.duck(true);
    try {
      await speech.say(line.text);
    } catch {
      // The banner shows the same words, so a phone with no working voice loses nothing else.
    }
    if (speaking !== line) return;
    finish();
    carryOn();
  }

  function carryOn() {
    const now = clock.monotonic();
    if (speaking && now - speaking.startedAt > LONGEST_LINE_MS) cutOff();
    waiting = waiting.filter((line) => now <= line.expiresAt);
    const line = waiting.find(({ imminent }) => imminent) ?? (isChannelInUse() ? null : waiting[0]);
    if (!line || (speaking && (speaking.imminent || !line.imminent))) return;
    waiting = waiting.filter((other) => other !== line);
    if (speaking?.repeatable) waiting.unshift({ ...speaking });
    cutOff();
    speak(line);
  }

  function hush() {
    waiting = [];
    cutOff();
  }

  const unsubscribes = [talk.store.subscribe(carryOn), settings.store.subscribe(() => isMuted() && hush())];

  return {
    carryOn,
    hush,
    isFree: () => !speaking && waiting.length === 0 && !isChannelInUse(),
    /** A `repeatable` line that a turn cuts off is said again afterwards. */
    say(text, { imminent = false, repeatable = false }) {
      if (isMuted()) return;
      const expiresAt = clock.monotonic() + WAITS_MS[imminent ? 'imminent' : 'other'];
      waiting.push({ text, imminent, repeatable, expiresAt });
      carryOn();
    },
    dispose: () => unsubscribes.forEach((off) => off()),
  };
}
