import { isDeepStrictEqual } from 'node:util';
import { activeTripIds } from '../models/trip-lookups.js';
import { closuresOn } from './trip-planner.js';

/** Keeps each running trip's `closuresM` true to the operator's closures, also across a restart. */
export function watchClosures(app, store) {
  const { db, roads, log } = app;
  let checking = Promise.resolve();

  function withClosures(trip) {
    const closuresM = closuresOn(roads, trip.route);
    return isDeepStrictEqual(closuresM, trip.closuresM) ? trip : { ...trip, closuresM };
  }

  async function checkAll() {
    for (const tripId of await activeTripIds(db)) await store.changeIfThere(tripId, withClosures);
  }

  function check() {
    checking = checking
      .then(checkAll)
      .catch((err) => log.warn({ err }, 'Could not check trips for closures'));
  }

  const unsubscribe = roads.onClosuresChange(check);
  app.addHook('onReady', async () => check());
  app.addHook('onClose', async () => {
    unsubscribe();
    await checking;
  });
}
