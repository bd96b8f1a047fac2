import { isIos, phone, subscribe } from '../phone';

// Only NetInfo's native half. Its real JavaScript, which does the polling, runs on top.

const currentState = () => ({
  type: phone.seemsConnected ? 'cellular' : 'none',
  isConnected: phone.seemsConnected,
});

/** An iPhone tells an app in the background nothing, and NetInfo goes on answering from its cache. */
export function setConnected(connected) {
  phone.connected = connected;
  if (isIos && phone.appState !== 'active') return;
  phone.seemsConnected = connected;
  phone.app.events.emit('netInfo.networkStatusDidChange', currentState());
}

export default {
  configure() {},
  getCurrentState: async () => currentState(),
  eventEmitter: { addListener: subscribe },
};
