import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { SetupError } from '../../backend/errors.js';
import { pickDemoDrive } from '../../backend/maps/demo-drive.js';
import { updateUser } from '../../backend/models/users.js';
import { startServer } from '../../backend/server.js';
import { createCar } from '../src/car.js';
import { startDemoTrip } from '../src/demo/demo-trip.js';
import { addVisitorRoutes } from '../src/demo/visitor-routes.js';

const USAGE = 'Usage: npm run demo -- [--map FILE_OR_URL]… [--country CC] [--port 8001]';

function readFlags() {
  const text = { type: 'string' };
  // Not the server's own port: a browser keeps one session per address, and the demo would replace it.
  const options = {
    map: { ...text, multiple: true },
    country: text,
    port: { ...text, default: '8001' },
    help: { type: 'boolean' },
  };
  try {
    return parseArgs({ options }).values;
  } catch (error) {
    throw new SetupError(`${error.message.split('. ')[0]}.\n${USAGE}`);
  }
}

async function runDemo(flags) {
  const dataDir = mkdtempSync(path.join(tmpdir(), 'convoy-demo-'));
  process.on('exit', () => rmSync(dataDir, { recursive: true, force: true, maxRetries: 3 }));
  // Everything is thrown away, so there is nothing to finish first.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));

  const server = await startServer({
    ...flags,
    dataDir,
    webDir: process.env.WEB_DIR,
    rateLimits: false,
    beforeListen: (app) => addVisitorRoutes(app, () => demo),
  });
  const { roads, db } = server.app;
  async function addCar(options) {
    const car = await createCar({ ...options, serverUrl: server.url });
    // Its address is made up, so the visitor must not be asked to confirm it.
    await updateUser(db, car.userId, { emailVerifiedAt: Date.now() });
    return car;
  }
  const demo = pickDemoDrive(roads).then((drive) =>
    startDemoTrip({ ...drive, addCar, onError: console.error }),
  );
  const { stops, route } = (await demo).cars[0].trip();

  console.log(`Six cars are driving ${Math.round(route.distanceM / 1000)} km to ${stops.at(-1).label}.`);
  console.log(`Map: ${roads.info.name}. Ctrl+C stops the demo and deletes its data.`);
  console.log(`\nTake your seat: ${server.url}/demo\n`);
}

try {
  const { help, ...flags } = readFlags();
  if (help) console.log(USAGE);
  else await runDemo(flags);
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
