// The browsers inside chat apps, where invite links often open, cannot speak.
const listVoices = () => window.speechSynthesis?.getVoices() ?? [];

// Chromium lists its voices only some time after the first call.
listVoices();

// Other voices send the text, street names included, to the browser's maker.
const localVoice = () => listVoices().find((voice) => voice.localService && /^en/.test(voice.lang));

export const speech = {
  say: (text) =>
    new Promise((resolve) => {
      const voice = localVoice();
      if (!voice) return resolve();
      const utterance = new SpeechSynthesisUtterance(text);
      Object.assign(utterance, { voice, lang: voice.lang, onend: () => resolve(), onerror: () => resolve() });
      window.speechSynthesis.speak(utterance);
    }),

  stop: () => window.speechSynthesis?.cancel(),
};
