import { useStore } from 'zustand';

import { convoy } from '../../services/convoy';
import ConfirmDialog from '../base/ConfirmDialog';
import Notice from '../base/Notice';

export default function SignOutDialog({ everywhere, onClose }) {
  const unsynced = useStore(convoy.drives.store, (drives) => drives.unsyncedCount);
  const label = everywhere ? 'Sign out everywhere' : 'Sign out';
  return (
    <ConfirmDialog
      title={`${label}?`}
      text={
        everywhere ? 'Every phone and browser that uses this account is signed out, this one too.' : undefined
      }
      label={label}
      onConfirm={() => (everywhere ? convoy.account.signOutEverywhere() : convoy.account.signOut())}
      onClose={onClose}
    >
      {unsynced > 0 && (
        <Notice
          status="warning"
          text={`${unsynced === 1 ? '1 drive is' : `${unsynced} drives are`} not backed up yet. Drives stay on this phone and upload when you sign in to this account again.`}
        />
      )}
    </ConfirmDialog>
  );
}
