import { createStore } from 'zustand/vanilla';
import { createSerialQueue } from '../serial-queue.js';

/** Whether location may be used. The system never says that this changed, so it has to be asked. */
export function createLocation({ device, onError }) {
  const store = createStore(() => ({ access: 'undetermined' }));
  const enqueue = createSerialQueue();

  const check = () =>
    enqueue(async () => {
      const access = await device.location.access();
      if (access !== store.getState().access) store.setState({ access });
      return access;
    });

  return {
    store,
    check,
    async request() {
      const access = await device.location.request();
      store.setState({ access });
      return access;
    },
    dispose: device.appState.onChange((active) => active && check().catch(onError)),
  };
}
