const SAMPLES_PER_MS = 16;

/** A loudspeaker that makes no sound and keeps no audio. It counts what it is given, and takes its time over it. */
export function createObservedPlayer(clock) {
  const outputs = new Set();
  const heard = { transmissions: 0, samples: 0, cutOff: 0 };

  function open() {
    let playsUntil = 0;
    let finish;
    const closed = new Promise((resolve) => (finish = resolve)).then(() => void outputs.delete(output));
    const leftMs = () => Math.max(0, playsUntil - clock.monotonic());

    const output = {
      play(samples, silenceMs) {
        heard.samples += samples.length;
        playsUntil = clock.monotonic() + leftMs() + silenceMs + samples.length / SAMPLES_PER_MS;
      },
      setVolume() {},
      close({ drain }) {
        if (drain && leftMs() > 0) clock.setTimeout(finish, leftMs());
        else {
          if (outputs.delete(output) && leftMs() > 0) heard.cutOff++;
          finish();
        }
        return closed;
      },
    };
    heard.transmissions++;
    outputs.add(output);
    return output;
  }

  return { open, heard, isOpen: () => outputs.size > 0 };
}
