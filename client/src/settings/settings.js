import { createStore } from 'zustand/vanilla';
import { savedValue } from '../storage/saved-value.js';

/** What belongs to the phone, whoever is signed in. */
export function createSettings({ device }) {
  const saved = savedValue(device.prefs, 'settings');
  const store = createStore(() => ({ serverUrl: device.defaultServerUrl, muted: false, nightMode: 'auto' }));
  // Only what the user chose is saved, so that a new build's default server reaches everyone else.
  let chosen = {};

  function apply(patch) {
    chosen = { ...chosen, ...patch };
    store.setState(chosen);
  }
  const watchServer = () => device.network.setServerUrl(store.getState().serverUrl);

  return {
    store,
    async load() {
      apply(await saved.read());
      watchServer();
    },
    async update(patch) {
      apply(patch);
      if ('serverUrl' in patch) watchServer();
      await saved.write(chosen);
    },
  };
}
