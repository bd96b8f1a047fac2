import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { createManualClock } from '@convoy/simulator/device/manual-clock';
import { createPostgresDatabase, freePort } from '../../../test-support/services.js';
import { onPostgres, startTestServer } from './server.js';

/** A test server on a manual clock, whose data and address outlast `restart(downForMs)`. */
export async function restartableServer(t) {
  const clock = createManualClock();
  const dataDir = await mkdtemp(path.join(os.tmpdir(), 'convoy-restart-'));
  const database = onPostgres ? await createPostgresDatabase() : null;
  const options = { clock, dataDir, databaseUrl: database?.url, port: await freePort() };
  const start = async () => Object.assign(server, await startTestServer(null, options));

  const server = {
    clock,
    dataDir,
    async restart(downForMs = 0) {
      await server.close();
      await clock.advance(downForMs);
      await start();
    },
  };
  t.after(async () => {
    await server.close();
    await database?.drop();
    await rm(dataDir, { recursive: true });
  });
  return start();
}
