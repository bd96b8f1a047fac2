import { useEffect } from 'react';
import { useStore } from 'zustand';

import useLoaded from '../../hooks/useLoaded';
import { convoy } from '../../services/convoy';
import ConfirmDialog from '../base/ConfirmDialog';
import Notice from '../base/Notice';

const ERASES = 'What is backed up is erased from this phone, and comes back when you sign in.';
const EVERYWHERE = 'Every phone and browser that uses this account is signed out, this one too.';

const counted = (count, noun) => count > 0 && `${count} ${noun}${count === 1 ? '' : 's'}`;

function nameUnsent({ drives, vehicles, refuels, otherChanges }) {
  const named = vehicles.map((name) => `the vehicle “${name}”`);
  return [
    counted(drives, 'drive'),
    ...named,
    counted(refuels, 'refuel'),
    counted(otherChanges, 'other change'),
  ]
    .filter(Boolean)
    .join(', ');
}

const untoldText = ({ action, tripName }) =>
  `The others in “${tripName}” have not been told that you ${action === 'end' ? 'ended it' : 'left'}. They will be when you next sign in on this phone.`;

export default function SignOutDialog({ everywhere, onClose }) {
  const syncing = useStore(convoy.sync.store, ({ running }) => running);
  const untold = useStore(convoy.live.store, (live) => live.untold);
  const { data: unsent } = useLoaded(convoy.sync.unsent, syncing);
  const names = unsent && nameUnsent(unsent);

  // A last try, so that the dialog names only what really cannot be sent.
  useEffect(() => {
    convoy.sync.soon();
    convoy.live.sendOutbox().catch(() => {});
  }, []);

  const label = everywhere ? 'Sign out everywhere' : 'Sign out';
  return (
    <ConfirmDialog
      title={`${label}?`}
      text={everywhere ? `${EVERYWHERE} ${ERASES}` : ERASES}
      label={label}
      onConfirm={() => (everywhere ? convoy.account.signOutEverywhere() : convoy.account.signOut())}
      onClose={onClose}
    >
      {Boolean(names) && (
        <Notice
          status="warning"
          text={`Not backed up yet: ${names}. This stays on the phone, hidden, and uploads when you sign in to this account again.`}
        />
      )}
      {untold.map((exit) => (
        <Notice key={exit.tripId} status="warning" text={untoldText(exit)} />
      ))}
    </ConfirmDialog>
  );
}
