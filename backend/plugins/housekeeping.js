import fp from 'fastify-plugin';
import { eraseDeleted } from '../db/erase.js';
import { deleteExpiredCodes } from '../models/one-time-codes.js';
import { deleteExpiredSessions } from '../models/sessions.js';

const EVERY_MS = 60 * 60 * 1000;

/** Forgets expired codes and sessions. Every node does it, since doing it twice is harmless. */
export default fp(async (app) => {
  async function sweep() {
    await deleteExpiredCodes(app.db, app.clock.now());
    await app.sessions.announceRevoked(await deleteExpiredSessions(app.db, app.clock.now()));
    await eraseDeleted(app);
    await app.scrubber.scrub();
  }

  let timer;
  let sweeping;
  const startSweep = () => (sweeping = sweep().catch((err) => app.log.warn({ err }, 'Housekeeping failed')));
  app.addHook('onReady', async () => {
    await startSweep();
    timer = app.clock.setInterval(startSweep, EVERY_MS);
  });
  app.addHook('onClose', async () => {
    app.clock.clearInterval(timer);
    await sweeping;
  });
});
