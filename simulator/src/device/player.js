/** A loudspeaker that makes no sound and keeps no audio. It counts what it is given to play. */
export function createObservedPlayer() {
  const outputs = new Set();
  const heard = { transmissions: 0, samples: 0, cutOff: 0 };

  return {
    open() {
      heard.transmissions++;
      const output = {
        play: (samples) => void (heard.samples += samples.length),
        setVolume() {},
        async close({ drain } = {}) {
          if (outputs.delete(output) && !drain) heard.cutOff++;
        },
      };
      outputs.add(output);
      return output;
    },

    heard,
    isOpen: () => outputs.size > 0,
  };
}
