// One-tap signals. Each phone is the authority on its own, and says it again after every join.
import { findMember, whyNotSharing } from '../trip/members.js';
import { announce } from './banners.js';
import { andThen, isSharing, step, unchanged } from './state.js';

export const SIGNALS = {
  stop: { label: 'Need a stop', says: 'needs a stop', cleared: 'no longer needs a stop' },
  fuel: { label: 'Need fuel', says: 'needs fuel', cleared: 'no longer needs fuel' },
  brokenDown: { label: 'Broken down', says: 'has broken down', cleared: 'is no longer broken down' },
  regroup: { label: 'Regroup', says: 'asks everyone to regroup', cleared: 'no longer asks to regroup' },
};

export const sendSignal = ({ signals, unsentSignal, userId }) => ({
  type: 'sendSignal',
  kind: unsentSignal ? unsentSignal.kind : (signals[userId] ?? null),
});

/** A restarted app has forgotten its signal. If the server has too, the others must hear that there is none. */
export const hasSignalToTell = ({ signals, unsentSignal, userId, wasRestored }) =>
  unsentSignal !== null || userId in signals || wasRestored;

export function signalTapped(state, { kind }) {
  const tapped = { ...state, unsentSignal: { kind } };
  return step(tapped, {}, isSharing(state) && sendSignal(tapped));
}

/** A kind that only a later version knows counts as none. */
export function signalHeard(state, { userId, kind: heard }, now) {
  const kind = Object.hasOwn(SIGNALS, heard) ? heard : null;
  const { [userId]: was = null, ...others } = state.signals;
  const signals = kind === was ? state.signals : { ...others, ...(kind && { [userId]: kind }) };
  if (userId === state.userId)
    return step(state, { signals, ...(state.unsentSignal?.kind === kind && { unsentSignal: null }) });
  const member = findMember(state.trip, userId);
  if (kind === was || !member) return unchanged(state);
  const text = `${member.displayName} ${kind ? SIGNALS[kind].says : SIGNALS[was].cleared}.`;
  return announce({ ...state, signals }, { kind: 'signal', text, userId, signal: kind }, now);
}

/** `known` leaves out the members that the server has not heard from since it started, whose signals stand. */
export const signalsJoined = (state, known, now) =>
  Object.entries(known).reduce(
    (soFar, [userId, kind]) => andThen(soFar, (next) => signalHeard(next, { userId, kind }, now)),
    unchanged(state),
  );

/** A signal goes when its car stops sharing, and all of them when this one does. */
export function settleSignals(state) {
  const isLive = state.phase === 'live';
  const all = Object.entries(state.signals);
  const kept = all.filter(([userId]) => isLive && whyNotSharing(state.trip, userId) === null);
  return step(state, {
    signals: kept.length === all.length ? state.signals : Object.fromEntries(kept),
    unsentSignal: isLive ? state.unsentSignal : null,
  });
}
