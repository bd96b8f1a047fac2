import { buildApp } from './app.js';
import { readConfig } from './config.js';
import { SetupError } from './errors.js';
import { letHeapDouble } from './heap.js';

const SHUTDOWN_GRACE_MS = 5000;

const LISTEN_ADVICE = {
  EADDRINUSE: ({ port }) => `Port ${port} is in use. Stop the other program, or choose another with --port.`,
  EACCES: ({ port }) => `This user may not listen on port ${port}. Choose one above 1023 with --port.`,
  EADDRNOTAVAIL: ({ host }) => `${host} is not an address of this machine. Check --host.`,
  ENOTFOUND: ({ host }) => `${host} is not an address of this machine. Check --host.`,
};

// Loaded on demand, so that a server given its roads never loads the routing engine.
async function openMap({ dataDir, map, country, trafficFile }, onProgress) {
  const { openRoads } = await import('./maps/roads.js');
  return openRoads({ dataDir, map, country, trafficFile, onProgress, log: console });
}

async function listen(app) {
  const { host, port } = app.config;
  await app.listen({ host, port }).catch((cause) => {
    const advice = LISTEN_ADVICE[cause.code]?.(app.config);
    throw advice ? new SetupError(advice, { cause }) : cause;
  });
  const reachable = ['0.0.0.0', '::'].includes(host) ? '127.0.0.1' : host;
  return `http://${reachable.includes(':') ? `[${reachable}]` : reachable}:${app.server.address().port}`;
}

/** Lets calls under way finish, but does not wait for a phone that has gone into a tunnel. */
async function closeApp(app) {
  const reaper = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
  await app.close().finally(() => {
    clearInterval(reaper);
    clearTimeout(deadline);
  });
}

/**
 * Opens the map and the database, and listens. `options` are the settings of config.js; the environment is
 * not read. Roads that are passed in stay the caller's to close.
 */
export async function startServer({
  roads,
  clock,
  mailer,
  logStream,
  onProgress,
  beforeListen,
  ...options
} = {}) {
  const config = readConfig(options);
  letHeapDouble();
  const ownRoads = roads ? null : await openMap(config, onProgress);
  let app;
  let closing;

  async function closeAll() {
    if (app) await closeApp(app);
    await ownRoads?.close();
  }
  const close = () => (closing ??= closeAll());

  try {
    app = await buildApp({ config, roads: roads ?? ownRoads, clock, mailer, logStream });
    await beforeListen?.(app);
    return { url: await listen(app), app, close };
  } catch (error) {
    await close();
    throw error;
  }
}
