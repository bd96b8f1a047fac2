import { useStore } from 'zustand';

import { convoy } from '../../services/convoy';
import LoadingState from '../base/LoadingState';
import Notice from '../base/Notice';

/** Holds back an empty state until the account's `things` have reached this phone, since it may not be true. */
export default function OnceRestored({ things, children = null }) {
  const { restored, running, error } = useStore(convoy.sync.store);
  if (restored) return children;
  if (!error) return <LoadingState text={`Loading your ${things}…`} />;
  return (
    <Notice
      status="danger"
      text={`Your ${things} could not be loaded. ${error}`}
      action={{ label: running ? 'Trying…' : 'Retry', onPress: () => convoy.sync.now() }}
    />
  );
}
