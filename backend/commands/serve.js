import os from 'node:os';
import { hasWebApp } from '../plugins/web-app.js';
import { startServer } from '../server.js';

const SAMPLE_MAP_ADVICE = `
The map is a small invented sample region. For real roads, download an OpenStreetMap extract
(.osm.pbf) and import it once:
  npm start -- --map FILE_OR_URL     (or: convoy --map FILE_OR_URL)
To watch simulated cars drive a trip, run this in the source folder:
  npm run demo`;

const olderMapAdvice = (gains) => `
The map was imported by an earlier version of Convoy, and works as before. Importing it again, with
--map FILE_OR_URL, would add:
${gains.map((gain) => `  - ${gain}`).join('\n')}`;

const lanUrls = (port) =>
  Object.values(os.networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => `http://${address}:${port}`);

function describe({ url, app: { config, roads, server } }) {
  const onLan = ['0.0.0.0', '::'].includes(config.host) ? lanUrls(server.address().port) : [];
  return [
    `Convoy is running at ${url}`,
    ...onLan.map((lanUrl) => `  Phones:   ${lanUrl}`),
    `  API:      ${url}/docs`,
    `  Map:      ${roads.info.name}, driving on the ${roads.info.drivingSide}`,
    `  Database: ${config.databaseUrl ? 'PostgreSQL' : `SQLite, in ${config.dataDir}`}`,
    `  Codes:    ${config.smtpUrl ? 'sent by mail' : 'printed here, since SMTP_URL is not set'}`,
    !hasWebApp(config) && `  Web app:  not built in ${config.webDir}`,
    !config.rateLimits && '  Warning:  rate limits are off',
    roads.importGains?.length > 0 && olderMapAdvice(roads.importGains),
    roads.info.sample && SAMPLE_MAP_ADVICE,
  ]
    .filter(Boolean)
    .join('\n');
}

/** Ctrl+C under npm arrives twice, so a repeated signal waits for the same shutdown. */
export function closeOnSignal(close) {
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => close().then(() => process.exit(0)));
}

export async function serve(options) {
  const server = await startServer(options);
  closeOnSignal(server.close);
  console.log(describe(server));
}
