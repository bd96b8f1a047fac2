import { createStore } from 'zustand/vanilla';
import { retryDelayMs } from '../api/backoff.js';
import { ApiFailure, offline } from '../api/failure.js';
import { hasPulledAll } from './marks.js';
import { callsFor, hasQueuedCalls, isCreation, isQueued } from './outbox-rows.js';
import { pull } from './pull.js';
import { push, sendCall } from './push.js';
import { describeUnsent } from './unsent.js';

const REVIEW_MS = 60 * 60_000;

// `restored` says whether this phone has ever fetched the whole account.
const IDLE = { running: false, error: null, restored: false };

/** Sends the outbox and fetches changes: after each change, on coming back, and with backoff until it works. */
export function createSync({ device, api, account, database, tanks, driveList, onError }) {
  const { clock } = device;
  const store = createStore(() => IDLE);
  let session = null;

  const showRestored = async () => store.setState({ restored: await database.read(hasPulledAll) });

  // Closing aborts the session's requests, so that none can leave under the next account's token.
  function openSession() {
    const aborter = new AbortController();
    const link = {
      database,
      request: (method, path, body, options) =>
        api[method](path, body, { ...options, signal: aborter.signal }),
      onUploaded: driveList.refresh,
      async onPulled() {
        await Promise.all([tanks.refresh(), driveList.refresh()]);
        await showRestored();
      },
    };
    return { aborter, link, failureCounts: new Map(), attempt: 0, retry: null, run: null, again: false };
  }

  /** Gives what went wrong, if anything, and whether the user has anything at stake in it. */
  async function exchange({ link, failureCounts }) {
    await driveList.saveUnreviewed(clock.now() - REVIEW_MS);
    const tryToPull = () => pull(link).catch((failure) => failure);
    // First too, since it may show that the server lacks more, or needs less, than the outbox holds.
    let pullFailure = await tryToPull();
    const hasCalls = await database.read(hasQueuedCalls);
    if (hasCalls && !device.network.isOnline()) return { failure: offline(), matters: true };
    const failures = await push(link, failureCounts);
    if (hasCalls) {
      pullFailure = await tryToPull();
      await tanks.refresh();
    }
    for (const { seq, failure } of failures) {
      if (await database.read((sql) => isQueued(sql, seq))) return { failure, matters: true };
    }
    return { failure: pullFailure, matters: !store.getState().restored };
  }

  function cancelRetry(current) {
    if (current.retry) clock.clearTimeout(current.retry.timer);
    current.retry = null;
  }

  function scheduleRetry(current, failure) {
    const delayMs = Math.max(retryDelayMs(current.attempt), failure.retryAfterMs ?? 0);
    current.attempt += 1;
    current.retry = { at: clock.monotonic() + delayMs, timer: clock.setTimeout(soon, delayMs) };
  }

  async function run(current) {
    cancelRetry(current);
    store.setState({ running: true });
    let result;
    do {
      current.again = false;
      result = await exchange(current).catch((failure) => ({ failure, matters: true }));
    } while (current.again && current === session);
    current.run = null;
    if (current !== session) return;

    const { failure, matters } = result;
    if (failure && !(failure instanceof ApiFailure)) onError(failure);
    if (failure) scheduleRetry(current, failure);
    else current.attempt = 0;
    store.setState({ running: false, error: failure && matters ? failure.message : null });
  }

  /** Resolves once a whole exchange that began after this call has ended. A failure is left in the store. */
  async function now() {
    if (!session || account.store.getState().status !== 'signedIn') return;
    session.again = true;
    await (session.run ??= run(session));
  }

  const soon = () => void now().catch(onError);

  async function close() {
    const closing = session;
    if (!closing) return;
    session = null;
    cancelRetry(closing);
    closing.aborter.abort();
    await closing.run;
    store.setState(IDLE);
  }

  const subscriptions = [device.network, device.appState].map((source) =>
    source.onChange((on) => on && soon()),
  );

  return {
    store,
    now,
    soon,
    close,
    async open() {
      await showRestored();
      session = openSession();
    },

    /** Fetches what other phones have changed, the name and units too. It never fails: screens keep what they have. */
    refresh: () => Promise.all([account.refresh().catch(() => {}), now().catch(onError)]),

    unsent: () => database.read(describeUnsent),

    /** For a locked Android phone, whose timers stand still. */
    retryIfDue: () => session?.retry && clock.monotonic() >= session.retry.at && soon(),

    /** Makes sure that the server knows a vehicle, without waiting behind a long upload. */
    async sendVehicle(id) {
      const creation = (await database.read((sql) => callsFor(sql, 'vehicle', id))).find(isCreation);
      if (creation && session) await sendCall(session.link, creation);
    },

    dispose() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      return close();
    },
  };
}
