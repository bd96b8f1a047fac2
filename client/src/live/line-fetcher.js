import { wantsLine } from '@convoy/core/live/awaited-route';
import { clamp } from '@convoy/core/route/sorted';
import { addPiece, lineVersionOf, MAX_PIECE_POINTS, NO_PIECES } from '@convoy/core/wire/route';

// About 2 kB, which the weakest link that carries voice passes in under a second.
const MIN_PIECE_POINTS = 1000;
const PIECE_MS = 1200;

/**
 * Fetches the awaited route's line in pieces that each hold the link for about a second, so that positions get
 * through between them. What has arrived is kept across a lost connection. `fetch` may be called at any time.
 */
export function createLineFetcher({ device, api, talk, store, dispatch }) {
  const { clock } = device;
  let isFetching = false;
  let fetched = null;
  let count = MIN_PIECE_POINTS;
  let isLinkSlow = false;

  const yieldsToVoice = () => isLinkSlow && !['idle', 'offline'].includes(talk.store.getState().status);

  async function fetchPiece({ trip: { id: tripId }, awaitedRoute }) {
    const lineVersion = lineVersionOf(awaitedRoute.head);
    const path = `/trips/${tripId}/lines/${lineVersion}`;
    const soFar = fetched?.path === path ? fetched.soFar : NO_PIECES;
    const askedAt = clock.monotonic();
    const piece = await api.get(`${path}?from=${soFar.points}&count=${count}`);
    const fitting = Math.round((count * PIECE_MS) / Math.max(1, clock.monotonic() - askedAt));
    count = clamp(fitting, MIN_PIECE_POINTS, MAX_PIECE_POINTS);
    isLinkSlow = fitting < 2 * MAX_PIECE_POINTS;

    fetched = { path, soFar: addPiece(soFar, piece) };
    const { points, ...rest } = fetched.soFar;
    if (points < piece.pointCount) return;
    fetched = null;
    dispatch({ type: 'lineFetched', tripId, lineVersion, rest });
  }

  async function fetchAll() {
    while (wantsLine(store.getState()) && !yieldsToVoice()) await fetchPiece(store.getState());
  }

  return {
    fetch() {
      if (isFetching) return;
      isFetching = true;
      // The next second tries again. A line that has been replaced meanwhile is announced by the room.
      fetchAll()
        .catch(() => (count = MIN_PIECE_POINTS))
        .finally(() => (isFetching = false));
    },
    forget: () => void (fetched = null),
  };
}
