import { createListeners } from '@convoy/client/listeners';

const listeners = createListeners();
window.addEventListener('online', () => listeners.tell(true));
window.addEventListener('offline', () => listeners.tell(false));

export const network = {
  isOnline: () => navigator.onLine,
  onChange: listeners.add,
  // A browser probes no address.
  setServerUrl() {},
};
