/** A microphone fed by hand, whose permission prompt can be left unanswered. */
export function createFedMicrophone() {
  let access = 'granted';
  let prompt = null;
  const captures = new Set();

  return {
    access: async () => access,
    request() {
      if (access !== 'undetermined') return Promise.resolve(access);
      return new Promise((resolve) => (prompt = resolve));
    },
    async open(capture) {
      if (access !== 'granted') throw new Error('Microphone permission was not granted');
      captures.add(capture);
      return { close: async () => void captures.delete(capture) };
    },

    isOpen: () => captures.size > 0,
    isPrompting: () => prompt !== null,
    setAccess(next) {
      access = next;
    },
    answerPrompt(answer) {
      access = answer;
      prompt(answer);
      prompt = null;
    },
    feed(samples, sampleRate = 16000) {
      for (const capture of captures) capture.onSamples(samples, sampleRate);
    },
    interrupt() {
      for (const capture of captures) capture.onInterrupted();
    },
  };
}
