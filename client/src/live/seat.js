import { ApiFailure } from '../api/failure.js';

const CONFIRM_WITHIN_MS = 3000;
const RECHECK_EVERY_MS = 60_000;

/** Asks the server for this member's seat, and what has become of a trip that the phone has paused. */
export function createSeat({ device, api, outbox, store, dispatch, whereAmI }) {
  const { clock } = device;
  let recheckTimer = null;

  const start = (trip, body) => api.post(`/trips/${trip.id}/start`, body);

  async function take(given) {
    // An unsent Leave would count as being active in another trip.
    await outbox.flush();
    const trip = given.status === 'draft' ? await api.get(`/trips/${given.id}`) : given;
    if (trip.status !== 'draft') return start(trip, { takeSeat: true });
    if (trip.leaderId !== store.getState().userId) {
      throw new ApiFailure({ code: 'not_started', message: 'The leader has not started this trip yet.' });
    }
    return start(trip, { takeSeat: true, ...((await whereAmI()) ?? { noFix: true }) });
  }

  /** Resumes on the seat that the phone holds. Gives null if the server does not answer soon. */
  function confirm(trip, seat) {
    return new Promise((resolve, reject) => {
      let isLate = false;
      const timer = clock.setTimeout(() => {
        isLate = true;
        resolve(null);
      }, CONFIRM_WITHIN_MS);
      outbox
        .flush()
        .then(() => (isLate ? null : start(trip, { seat })))
        .then(resolve, (failure) => (failure.retryable ? resolve(null) : reject(failure)))
        .finally(() => clock.clearTimeout(timer));
    });
  }

  // The old number is tried first: were the answer with a new one lost, a resume could not be queued.
  const confirmOrTake = (trip, seat) =>
    confirm(trip, seat).catch((failure) =>
      failure.code === 'seat_taken' ? take(trip) : Promise.reject(failure),
    );

  function startRechecks() {
    recheckTimer = clock.setTimeout(() => {
      startRechecks();
      dispatch({ type: 'recheckFellDue' });
    }, RECHECK_EVERY_MS);
  }

  return {
    startRechecks,
    stopRechecks: () => clock.clearTimeout(recheckTimer),

    ask: ({ trip, seat }) =>
      (seat === null ? take(trip) : confirmOrTake(trip, seat)).then(
        (started) => dispatch(started ? { type: 'seatGiven', trip: started } : { type: 'seatUnconfirmed' }),
        (failure) => dispatch({ type: 'seatRefused', failure }),
      ),

    async recheck() {
      const askedAbout = store.getState().trip;
      const answered = (answer) => dispatch({ type: 'tripRechecked', askedAbout, ...answer });
      try {
        await outbox.flush();
        await answered({ trip: await api.get(`/trips/${askedAbout.id}`) });
      } catch (failure) {
        if (failure.code === 'not_found') await answered({ refusal: failure });
      }
    },
  };
}
