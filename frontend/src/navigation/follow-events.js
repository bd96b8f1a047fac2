import { convoy } from '../services/convoy';
import { forgetInvite, openedInvite } from '../services/invite';
import { overHome } from './stack-state';

/** Where the app opens: back in whatever drive is under way. */
export function openingState() {
  const { phase, outcome } = convoy.live.store.getState();
  if (convoy.solo.store.getState().active) return overHome('SoloDrive');
  if (outcome) return overHome('TripSummary', { outcome });
  return overHome(phase === 'live' && 'LiveTrip');
}

/** Moves between screens on what happens without a tap: a trip's end, a pause, an opened invite link. */
export function followEvents(navigator) {
  let shownOutcome = openingState().routes[1]?.params?.outcome;

  /** A trip that ends during a solo drive waits until that drive has been stopped and reviewed. */
  function showSummary() {
    const { outcome } = convoy.live.store.getState();
    const isBusy = convoy.solo.store.getState().active || isShowing('SoloDrive') || isShowing('DriveSummary');
    if (!outcome || outcome === shownOutcome || isBusy) return;
    shownOutcome = outcome;
    navigator.reset(overHome('TripSummary', { outcome }));
  }

  function followTrip({ phase, outcome }, before) {
    if (outcome !== before.outcome) showSummary();
    else if (phase === 'paused' && before.phase !== 'paused') leaveFinishedDrive();
  }

  const isShowing = (screen) => navigator.getRootState().routes.some(({ name }) => name === screen);

  function leaveFinishedDrive() {
    const tripIsOver = isShowing('LiveTrip') && convoy.live.store.getState().phase !== 'live';
    const soloIsOver = isShowing('SoloDrive') && !convoy.solo.store.getState().active;
    if (tripIsOver || soloIsOver) navigator.reset(overHome());
  }

  function followInvite() {
    const { invite } = openedInvite.getState();
    // A link to another server waits for OtherServerDialog.
    if (!invite || (invite.serverUrl && invite.serverUrl !== convoy.settings.store.getState().serverUrl))
      return;
    forgetInvite();
    const { phase, trip } = convoy.live.store.getState();
    const alreadyIn = phase === 'live' && trip.inviteCode === invite.code;
    navigator.reset(
      alreadyIn ? overHome('LiveTrip') : overHome('JoinTrip', { code: invite.code, damaged: invite.damaged }),
    );
  }

  followInvite();
  const stops = [
    convoy.live.store.subscribe(followTrip),
    openedInvite.subscribe(followInvite),
    // A browser's Back and Forward bring back any screen that was ever open.
    navigator.addListener('state', leaveFinishedDrive),
    navigator.addListener('state', showSummary),
  ];
  return () => stops.forEach((stop) => stop());
}
