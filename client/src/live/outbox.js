import { createStore } from 'zustand/vanilla';
import { retryDelayMs } from '../api/backoff.js';
import { savedValue } from '../storage/saved-value.js';

const savedOutbox = (device, owner) => savedValue(device.prefs, `trip-outbox.${owner.key}`);

const isMove = (entry) => entry.action !== 'arrivals';

/**
 * What the driver has done in a trip and the server has yet to hear, kept on disk and sent in order.
 * An entry is `{tripId, action, body, at}`, for `POST /trips/{tripId}/{action}`. None holds a position.
 */
export function createOutbox({ device, api, account, onError }) {
  const { clock } = device;
  const store = createStore(() => ({ entries: [] }));
  const entries = () => store.getState().entries;
  let saved = null;
  let sending = null;
  let askedAgain = false;
  let failures = 0;
  let retry = null;

  const lastMove = (tripId) =>
    entries()
      .filter((entry) => entry.tripId === tripId && isMove(entry))
      .pop()?.action;

  function keep(next) {
    store.setState({ entries: next });
    return next.length > 0 ? saved.write(next) : saved.erase();
  }

  function cancelRetry() {
    if (retry) clock.clearTimeout(retry.timer);
    retry = null;
  }

  function withoutSent(sent) {
    // The server voids an exit that is older than the latest start, and dates a start by its delivery.
    const redate = (entry) =>
      sent.action === 'start' && isMove(entry) ? { ...entry, at: clock.now() } : entry;
    return entries().slice(1).map(redate);
  }

  async function sendAll() {
    while (entries().length > 0 && account.store.getState().status === 'signedIn') {
      const [entry] = entries();
      const { tripId, action, body, at } = entry;
      const age = action === 'start' ? {} : { ageMs: Math.max(0, clock.now() - at) };
      try {
        await api.post(`/trips/${tripId}/${action}`, { ...body, ...age });
      } catch (failure) {
        // Any other refusal is final, and must not hold up the entries behind it.
        if (failure.retryable) throw failure;
      }
      failures = 0;
      if (entries()[0] === entry) keep(withoutSent(entry)).catch(onError);
    }
  }

  async function attempt() {
    askedAgain = false;
    try {
      await sendAll();
    } catch (failure) {
      // The network may have come back while this attempt hung, and a locked phone has no timer to try again.
      if (askedAgain) return attempt();
      const waitMs = retryDelayMs(failures++);
      if (saved) retry = { dueAt: clock.monotonic() + waitMs, timer: clock.setTimeout(nudge, waitMs) };
      throw failure;
    }
  }

  /** Resolves when everything has been sent, and fails as the first undeliverable entry did. */
  async function flush() {
    cancelRetry();
    sending ??= attempt().finally(() => (sending = null));
    await sending;
    if (entries().length > 0 && account.store.getState().status === 'signedIn') await flush();
  }

  function nudge() {
    askedAgain = true;
    flush().catch(() => {});
  }

  function close() {
    cancelRetry();
    saved = null;
    store.setState({ entries: [] });
  }

  const unsubscribes = [device.network, device.appState].map((part) => part.onChange((up) => up && nudge()));

  return {
    store,
    flush,
    nudge,
    close,
    /** The latest of start, pause, leave and end that waits for this trip, if any. */
    lastMove,
    holdsExit: (tripId) => ['leave', 'end'].includes(lastMove(tripId)),
    add(tripId, action, body = {}, at = clock.now()) {
      const written = keep([...entries(), { tripId, action, body, at }]);
      nudge();
      return written;
    },
    /** Stands in for the retry timer on a locked phone. */
    tick() {
      if (retry && clock.monotonic() >= retry.dueAt) nudge();
    },
    async open(owner) {
      saved = savedOutbox(device, owner);
      store.setState({ entries: (await saved.read()) ?? [] });
      nudge();
    },
    erase: (owner) => savedOutbox(device, owner).erase(),
    dispose() {
      close();
      unsubscribes.forEach((off) => off());
    },
  };
}
