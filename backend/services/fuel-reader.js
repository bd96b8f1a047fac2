import { setImmediate as otherWork } from 'node:timers/promises';
import { workerCalls } from '../maps/worker-calls.js';
import { pageOfEntries } from '../models/fuel-entries.js';
import { fuelAnswers } from './fuel-answers.js';

const PAGE_ROWS = 1000;
const SHORT_LOG_BYTES = 64 * 1024;

const worker = workerCalls(new URL('./fuel-worker.js', import.meta.url));

/**
 * Asks one of `fuelAnswers` of a vehicle's log. The longest log takes about a second to work through,
 * which would stall the relay, so all but short ones go to a worker thread. Call it outside a transaction.
 */
export async function askFuelLog(db, vehicle, question, refuelId) {
  const pages = [];
  for (let rows = []; pages.length === 0 || rows.length === PAGE_ROWS; await otherWork()) {
    rows = await pageOfEntries(db, vehicle.ownerId, vehicle.id, { after: rows.at(-1), limit: PAGE_ROWS });
    pages.push(JSON.stringify(rows));
  }
  const log = { vehicle, pages, refuelId };
  const isShort = pages.length === 1 && pages[0].length <= SHORT_LOG_BYTES;
  return isShort ? fuelAnswers[question](log) : worker.call(question, log);
}
