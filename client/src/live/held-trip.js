import { decodePolyline } from '@convoy/core/geo/polyline';
import { prepareLine } from '@convoy/core/route/line';
import { newsBetween } from './news.js';

/** The only writer of the live store's `trip` and `line`, and the teller of what changed in them. */
export function createHeldTrip({ device, store, myId, banners, guide, onError }) {
  function lineOf({ route }) {
    const { trip, line } = store.getState();
    if (!route) return null;
    return route.line === trip?.route?.line ? line : prepareLine(decodePolyline(route.line));
  }

  const hold = (trip, more) => store.setState({ trip, line: lineOf(trip), ...more });

  async function notify(text) {
    try {
      await device.notify(myId(), text);
    } catch (error) {
      onError(error);
    }
  }

  function tell({ kind, text }) {
    banners.show({ kind, text });
    if (kind === 'alert' || kind === 'destination') guide.announce(text);
    if (kind === 'alert' || !device.appState.isActive()) notify(text);
  }

  return {
    hold,
    tell,
    notify,
    /** Applies `update(trip)`, unless the phone has left that trip meanwhile. */
    change(tripId, update) {
      const { trip, phase } = store.getState();
      if (trip?.id !== tripId || (phase !== 'live' && phase !== 'paused')) return;
      const next = update(trip);
      if (next === trip) return;
      hold(next);
      if (phase === 'live') newsBetween(trip, next, myId()).forEach(tell);
    },
  };
}
