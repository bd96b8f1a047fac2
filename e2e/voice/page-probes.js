// Each function runs in the page, so it can use nothing from this module.

/** Keeps everything but silence that reaches a loudspeaker, and the microphones and GPS watches handed out. */
export function watchHardware() {
  const hardware = (window.hardware = { played: [], tracks: [], watches: new Set(), buzzes: 0 });
  const TAP = `registerProcessor('tap', class extends AudioWorkletProcessor {
    process([[block]]) {
      // Every run of silence goes, to the sample, so that a pause to refill the buffer shifts nothing after it.
      const sound = block?.filter((sample, i) => sample || (block[i - 1] !== 0 && block[i + 1] !== 0));
      if (sound?.length) this.port.postMessage(sound);
      return true;
    }
  });`;

  window.AudioContext = class extends AudioContext {
    tap = this.audioWorklet
      .addModule(URL.createObjectURL(new Blob([TAP], { type: 'text/javascript' })))
      .then(() => {
        const tap = new AudioWorkletNode(this, 'tap', { numberOfOutputs: 0 });
        tap.port.onmessage = ({ data }) => hardware.played.push(...data);
        return tap;
      });
  };
  const { connect } = AudioNode.prototype;
  AudioNode.prototype.connect = function (target) {
    if (target instanceof AudioDestinationNode) this.context.tap.then((tap) => connect.call(this, tap));
    return connect.call(this, target);
  };

  const { mediaDevices, geolocation } = navigator;
  const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
  mediaDevices.getUserMedia = async (constraints) => {
    const stream = await getUserMedia(constraints);
    hardware.tracks.push(...stream.getTracks());
    return stream;
  };
  const [watch, clear] = [geolocation.watchPosition, geolocation.clearWatch].map((method) =>
    method.bind(geolocation),
  );
  geolocation.watchPosition = (...handlers) => [...hardware.watches.add(watch(...handlers))].at(-1);
  geolocation.clearWatch = (id) => hardware.watches.delete(id) && clear(id);
  navigator.vibrate = () => ++hardware.buzzes;
}

/** Resolves once the page has had ten turns in a row with nothing to do, such as drawing a new map. */
export async function comeToRest() {
  for (let quietTurns = 0; quietTurns < 10;) {
    const { didTimeout } = await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 100 }));
    quietTurns = didTimeout ? 0 : quietTurns + 1;
  }
}

export function readHardware() {
  const { played, tracks, watches, buzzes } = window.hardware;
  const microphone = tracks.some((track) => track.readyState === 'live');
  return { playedSamples: played.length, microphone, location: watches.size > 0, buzzes };
}

/** What has been played since the last call, as the base64 of 32-bit floats. */
export const takePlayed = () =>
  new Uint8Array(Float32Array.from(window.hardware.played.splice(0)).buffer).toBase64();

/** Everything that the origin has stored, as `{name: base64}`. */
export async function dumpStorage() {
  const stored = {};
  const add = async (name, content) => {
    stored[name] = new Uint8Array(await new Blob([content]).arrayBuffer()).toBase64();
  };
  async function addFolder(folder, prefix) {
    for await (const [name, entry] of folder) {
      if (entry.kind === 'file') await add(prefix + name, await entry.getFile());
      else await addFolder(entry, `${prefix}${name}/`);
    }
  }
  await addFolder(await navigator.storage.getDirectory(), 'files/');
  for (const [key, value] of Object.entries(localStorage)) await add(`local/${key}`, value);
  for (const [key, value] of Object.entries(sessionStorage)) await add(`session/${key}`, value);
  for (const { name } of await indexedDB.databases()) await add(`indexedDB/${name}`, '');
  // Only the app's own files, which its service worker lists, and the map belong in a cache.
  const worker = await (await fetch('/service-worker.js')).text();
  const belongs = (path) => worker.includes(`"${path}"`) || /^\/api\/v1\/(map|tiles[/\d]+)$/.test(path);
  for (const name of await caches.keys()) {
    const paths = (await (await caches.open(name)).keys()).map(({ url }) => new URL(url).pathname);
    for (const path of paths.filter((path) => !belongs(path))) await add(`cache/${name}${path}`, '');
  }
  await add('cookies', document.cookie);
  return stored;
}
