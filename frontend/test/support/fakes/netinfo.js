import { phone, subscribe } from '../phone';

// Only NetInfo's native half. Its real JavaScript, which does the polling, runs on top.

const currentState = () => ({ type: phone.connected ? 'cellular' : 'none', isConnected: phone.connected });

export function setConnected(connected) {
  phone.connected = connected;
  phone.app.events.emit('netInfo.networkStatusDidChange', currentState());
}

export default {
  configure() {},
  getCurrentState: async () => currentState(),
  eventEmitter: { addListener: subscribe },
};
