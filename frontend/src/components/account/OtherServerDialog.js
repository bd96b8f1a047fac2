import { useStore } from 'zustand';

import useTask from '../../hooks/useTask';
import { convoy } from '../../services/convoy';
import { forgetInvite, openedInvite } from '../../services/invite';
import Dialog from '../base/Dialog';

/** An invite link may name any server, so nothing goes there without the user's word. */
export default function OtherServerDialog() {
  const invitingServer = useStore(openedInvite, ({ invite }) => invite?.serverUrl);
  const ownServer = useStore(convoy.settings.store, (settings) => settings.serverUrl);
  const task = useTask();
  if (!invitingServer || invitingServer === ownServer) return null;
  return (
    <Dialog
      title="Switch server?"
      text={`This invite is for the server at ${invitingServer}. You will sign in there, and it will relay your location during its trips. Switch only if you trust whoever runs it.`}
      task={task}
      confirm={{
        label: 'Switch server',
        onPress: () => task.run(() => convoy.account.changeServer(invitingServer)),
      }}
      onClose={forgetInvite}
    />
  );
}
