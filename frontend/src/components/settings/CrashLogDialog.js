import { useStore } from 'zustand';

import useShare from '../../hooks/useShare';
import { convoy } from '../../services/convoy';
import Button from '../base/Button';
import Dialog from '../base/Dialog';
import Notice from '../base/Notice';
import AppText from '../base/AppText';

const PREVIEW_LINES = 12;

export default function CrashLogDialog({ onClose }) {
  const hasEntries = useStore(convoy.crashes.store, ({ entries }) => entries.length > 0);
  const sharing = useShare();
  return (
    <Dialog
      title="Crash log"
      text={
        hasEntries ? 'It stays on this phone unless you share it.' : 'Convoy has not crashed on this phone.'
      }
      task={sharing.task}
      confirm={hasEntries && { label: 'Share', onPress: () => sharing.share(convoy.crashes.asText()) }}
      closeLabel="Close"
      onClose={onClose}
    >
      {hasEntries && (
        <>
          <AppText variant="meta" selectable numberOfLines={PREVIEW_LINES}>
            {convoy.crashes.asText()}
          </AppText>
          {sharing.copied && <Notice status="success" text="Copied." />}
          <Button kind="outline" label="Clear the log" onPress={() => convoy.crashes.clear()} />
        </>
      )}
    </Dialog>
  );
}
