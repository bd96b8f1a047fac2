import { useState } from 'react';
import { useStore } from 'zustand';

import { convoy } from '../../services/convoy';
import Dialog from '../base/Dialog';
import { SharedLayer } from '../base/ModalLayer';
import PasswordDialog from './PasswordDialog';

/** Follows a sign-in by code, over whichever screen opens, until it is answered. */
export default function PasswordOffer() {
  const { user, notice } = useStore(convoy.account.store);
  const [accepted, setAccepted] = useState(false);
  if (!user || !notice) return null;
  const close = convoy.account.dismissNotice;
  return (
    <SharedLayer>
      {accepted ? (
        <PasswordDialog provedByCode user={user} onClose={close} />
      ) : (
        <Dialog
          title="Set a new password?"
          text={notice}
          confirm={{ label: 'Set a new password', onPress: () => setAccepted(true) }}
          closeLabel="Not now"
          onClose={close}
        />
      )}
    </SharedLayer>
  );
}
