import { createStore } from 'zustand/vanilla';
import { retryDelayMs } from '../api/backoff.js';
import { savedValue } from '../storage/saved-value.js';

// A resumed phone cannot share until its resume is through, and an untold End keeps everyone else sharing.
const LONGEST_WAIT_MS = 10_000;

const savedOutbox = (device, owner) => savedValue(device.prefs, `trip-outbox.${owner.key}`);

/** A pause or resume that was saved before there were seat numbers is for seat 0. */
const withSeat = (entry) =>
  ['start', 'pause'].includes(entry.action) ? { ...entry, body: { seat: 0, ...entry.body } } : entry;

/**
 * What the driver has done in a trip and the server has yet to hear, kept on disk and sent in order.
 * An entry is `{tripId, tripName?, action, body, at}`, for `POST /trips/{tripId}/{action}`, or `POST /trips` if
 * the action is `create`. None holds a position.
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

  const lastCall = (tripId) =>
    entries()
      .filter((entry) => entry.tripId === tripId && entry.action !== 'arrivals')
      .pop()?.action;

  /** With location stopped the system may suspend the app, so it is asked to wake it while anything waits. */
  function hold(next) {
    store.setState({ entries: next });
    (next.length > 0 ? device.background.request() : device.background.cancel()).catch(onError);
  }

  function keep(next) {
    hold(next);
    return next.length > 0 ? saved.write(next) : saved.erase();
  }

  function cancelRetry() {
    if (retry) clock.clearTimeout(retry.timer);
    retry = null;
  }

  async function send(entry) {
    const { tripId, action, body, at } = entry;
    // The seat says whether a pause or resume still counts, so no clock has to.
    const age = 'seat' in body ? {} : { ageMs: Math.max(0, clock.now() - at) };
    try {
      await api.post(action === 'create' ? '/trips' : `/trips/${tripId}/${action}`, { ...age, ...body });
    } catch (failure) {
      // Any other refusal is final, and must not hold up the entries behind it.
      if (failure.retryable) throw failure;
    }
    failures = 0;
    if (entries().includes(entry)) keep(entries().filter((other) => other !== entry)).catch(onError);
  }

  async function sendAll() {
    while (entries().length > 0 && account.store.getState().status === 'signedIn') {
      const [first, ...rest] = entries();
      await send(first).catch(async (failure) => {
        // A server that can store nothing, as on a full disk, still closes the room for an End.
        const end = failure.status >= 500 && rest.find(({ action }) => action === 'end');
        if (end) await send(end);
        throw failure;
      });
    }
  }

  async function attempt() {
    askedAgain = false;
    try {
      await sendAll();
    } catch (failure) {
      // The network may have come back while this attempt hung, and a locked phone has no timer to try again.
      if (askedAgain) return attempt();
      const waitMs = Math.min(retryDelayMs(failures++), LONGEST_WAIT_MS);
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

  /** The system may have launched the app for this, before the account is back from the disk. */
  async function sendInBackground() {
    await new Promise((resolve) => {
      if (account.store.getState().status !== 'loading') return resolve();
      const off = account.store.subscribe(({ status }) => status !== 'loading' && resolve(off()));
    });
    await flush();
  }

  const unsubscribes = [
    ...[device.network, device.appState].map((part) => part.onChange((up) => up && nudge())),
    device.background.onRun(sendInBackground),
  ];

  return {
    store,
    flush,
    nudge,
    close,
    /** The latest of start, pause, leave and end that waits for this trip, if any. */
    lastCall,
    holdsExit: (tripId) => ['leave', 'end'].includes(lastCall(tripId)),
    add(call) {
      const written = keep([...entries(), { ...call, at: clock.now() }]);
      nudge();
      return written;
    },
    /** Stands in for the retry timer on a locked phone. */
    tick() {
      if (retry && clock.monotonic() >= retry.dueAt) nudge();
    },
    async open(owner) {
      saved = savedOutbox(device, owner);
      hold(((await saved.read()) ?? []).map(withSeat));
      nudge();
    },
    holdsAnyFor: async (owner) => (await savedOutbox(device, owner).read()) !== null,
    erase: (owner) => savedOutbox(device, owner).erase(),
    dispose() {
      close();
      unsubscribes.forEach((off) => off());
    },
  };
}
