/* global BUILD */
// Lets the web app open with no signal. scripts/build-web.js puts `BUILD`, `{id, files}`, at the top of this file.
const APP_CACHE = `app-${BUILD.id}`;
const NETWORK_WITHIN_MS = 3000;
const SCREENS = /^\/(join\/.*)?$/;
const NEVER_CHANGES = /[.-][\da-f]{32}(@\dx)?\.\w+$/;
const MAP = /^\/api\/v1\/(map$|tiles\/)/;

async function dropEarlierBuilds() {
  const earlier = (await caches.keys()).filter((name) => name.startsWith('app-') && name !== APP_CACHE);
  await Promise.all(earlier.map((name) => caches.delete(name)));
}

const keptFirst = async (request) => (await caches.match(request, { ignoreVary: true })) ?? fetch(request);

/** A new release shows on the next reload, unless the server is slow or away. */
async function networkFirst(request, keptPath) {
  const fresh = fetch(request);
  const silence = new Promise((resolve) => setTimeout(resolve, NETWORK_WITHIN_MS));
  const answer = await Promise.race([fresh, silence]).catch(() => null);
  return answer?.ok ? answer : ((await caches.match(keptPath, { ignoreVary: true })) ?? fresh);
}

self.addEventListener('install', (event) => {
  const cached = caches.open(APP_CACHE).then((cache) => cache.addAll(BUILD.files));
  event.waitUntil(cached.then(() => self.skipWaiting()));
});

self.addEventListener('activate', (event) => {
  event.waitUntil(dropEarlierBuilds().then(() => self.clients.claim()));
});

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (origin !== self.origin || request.method !== 'GET') return;
  if (NEVER_CHANGES.test(pathname) || MAP.test(pathname)) event.respondWith(keptFirst(request));
  else if (SCREENS.test(pathname)) event.respondWith(networkFirst(request, '/index.html'));
  else if (BUILD.files.includes(pathname)) event.respondWith(networkFirst(request, pathname));
});
