import { keepRouteTiles } from '@convoy/client/map-cache/route-tiles';

import { device } from '../device/device';
import { convoy } from '../services/convoy';

const API = '/api/v1';
const SIZE_HEADER = 'x-kept-bytes';

// The service worker answers from this cache.
const openCache = () => caches.open('route-tiles');

const tileCache = {
  async sizes() {
    const cache = await openCache();
    const sizeOf = async (request) => [
      new URL(request.url).pathname.slice(API.length),
      Number((await cache.match(request)).headers.get(SIZE_HEADER)),
    ];
    return new Map(await Promise.all((await cache.keys()).map(sizeOf)));
  },
  async add(path) {
    // Kept out of the browser's own cache, which the trip's end could not erase.
    const answer = await fetch(API + path, { cache: 'no-store', priority: 'low' });
    if (!answer.ok) throw new Error(`The map answered ${answer.status}.`);
    const body = await answer.blob();
    await (await openCache()).put(API + path, new Response(body, { headers: { [SIZE_HEADER]: body.size } }));
    return body.size;
  },
  remove: async (path) => (await openCache()).delete(API + path),
};

/** Lets a reload work with no signal: the app itself is cached, and so is the map along a trip's route. */
export function prepareForOffline() {
  const onError = (error) => void convoy.crashes.record(error);
  // A private window may have no service workers, and a development server has no such file.
  navigator.serviceWorker?.register('/service-worker.js').then(
    () =>
      keepRouteTiles({
        clock: device.clock,
        live: convoy.live,
        talk: convoy.talk,
        cache: tileCache,
        onError,
      }),
    () => {},
  );
}
