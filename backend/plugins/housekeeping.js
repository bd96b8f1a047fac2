import fp from 'fastify-plugin';
import { deleteExpiredMarks } from '../models/deletion-marks.js';
import { deleteExpiredCodes } from '../models/one-time-codes.js';
import { deleteExpiredSessions } from '../models/sessions.js';
import { createAccountRemoval } from '../services/account-removal.js';

const SWEEP_EVERY_MS = 60 * 60 * 1000;
export const ERASE_EVERY_MS = 2000;

/** Forgets what has expired, and erases closed accounts. Every node does it, since twice is harmless. */
export default fp(async (app) => {
  app.decorate('accountRemoval', createAccountRemoval(app));

  async function sweep() {
    const now = app.clock.now();
    await deleteExpiredCodes(app.db, now);
    await deleteExpiredMarks(app.db, now);
    await app.sessions.announceRevoked(await deleteExpiredSessions(app.db, now));
    await app.accountRemoval.eraseClosed();
    await app.scrubber.scrub();
  }

  const timers = {};
  let sweeping;
  let erasing = null;
  const startSweep = () => (sweeping = sweep().catch((err) => app.log.warn({ err }, 'Housekeeping failed')));
  // An outage would fill the log at this rate, so a lasting failure is left for the sweep to report.
  const startErasing = () =>
    (erasing ??= app.accountRemoval
      .eraseClosed()
      .catch(() => {})
      .finally(() => (erasing = null)));

  app.addHook('onListen', async () => {
    // On the system's timer, since it waits for another process: the `users remove` command.
    timers.erase = setInterval(startErasing, ERASE_EVERY_MS).unref();
  });
  app.addHook('onReady', async () => {
    await startSweep();
    timers.sweep = app.clock.setInterval(startSweep, SWEEP_EVERY_MS);
  });
  app.addHook('onClose', async () => {
    clearInterval(timers.erase);
    app.clock.clearInterval(timers.sweep);
    await Promise.all([sweeping, erasing]);
  });
});
