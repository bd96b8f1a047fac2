// One banner at a time. A newer one replaces its own kind, or for a signal that of the same car. An urgent one
// goes first, and time counts only while the app is in front.
import { andThen, step, unchanged } from './state.js';

const URGENT = new Set(['destination', 'closure', 'alert', 'signal']);
const ALWAYS_NOTIFIED = new Set(['alert', 'signal']);
const SHOWN_FOR_MS = { urgent: 15_000, other: 5_000 };

const isUrgent = (banner) => URGENT.has(banner.kind);

const withBanners = (state, banners, now) =>
  step(state, { banners, ...(banners[0] !== state.banners[0] && { bannerShownAt: now.monotonicMs }) });

/** An alert that names no lost car only says who is back, and a signal of null that one is over. */
export const isGoodNews = (banner) => banner.lostIds?.length === 0 || banner.signal === null;

/** The first car in trouble that a banner names, other than mine. */
export const carInTrouble = (banner, myId) =>
  (banner.signal ? [banner.userId] : (banner.lostIds ?? [])).find((userId) => userId !== myId);

function showBanner(state, message, now) {
  const { kind } = message;
  const banner = { id: state.lastBannerId + 1, ...message };
  // Every join is announced: in front by a banner each, and in the background by a notification.
  const waitsItsTurn = kind === 'member' && state.inFront;
  // Good news that is pushed aside does not come up a second time.
  const isSpent = (other) => isUrgent(banner) && other === state.banners[0] && isGoodNews(other);
  const isReplaced = (other) => !waitsItsTurn && other.kind === kind && other.userId === banner.userId;
  const others = state.banners.filter((other) => !isReplaced(other) && !isSpent(other));
  const ahead = isUrgent(banner) ? [] : others.filter((other) => waitsItsTurn || isUrgent(other));
  const banners = [...ahead, banner, ...others.filter((other) => !ahead.includes(other))];
  return withBanners({ ...state, lastBannerId: banner.id }, banners, now);
}

/** Shows a message. An urgent one is also spoken, and one that the driver may miss is notified. */
export const announce = (state, { kind, text, ...more }, now) =>
  andThen(showBanner(state, { kind, text, ...more }, now), (shown) =>
    step(
      shown,
      {},
      URGENT.has(kind) && { type: 'speak', text },
      (ALWAYS_NOTIFIED.has(kind) || !state.inFront) && { type: 'notify', text },
    ),
  );

export const dismissBanner = (state, now) => withBanners(state, state.banners.slice(1), now);

export function expireBanner(state, now) {
  const [banner] = state.banners;
  if (!banner || !state.inFront) return unchanged(state);
  const isOld = now.monotonicMs - state.bannerShownAt >= SHOWN_FOR_MS[isUrgent(banner) ? 'urgent' : 'other'];
  return isOld ? dismissBanner(state, now) : unchanged(state);
}
