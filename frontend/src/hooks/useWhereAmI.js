import { device } from '../device/device';
import { convoy } from '../services/convoy';
import useLoaded from './useLoaded';

async function locate() {
  const { fix } = convoy.recorder.store.getState();
  const here =
    fix ?? ((await convoy.location.check()) === 'granted' ? await device.location.current() : null);
  return here ? { lat: here.lat, lon: here.lon } : undefined;
}

const nowhere = async () => undefined;

/** The phone's position, if it `isWanted` and can be had without asking for permission. */
export default function useWhereAmI(isWanted = true) {
  return useLoaded(isWanted ? locate : nowhere).data;
}
