import { useStore } from 'zustand';

import { convoy } from '../../services/convoy';
import Notice from '../base/Notice';

/** Why the user is at Sign in. */
export default function AccountNotice() {
  const notice = useStore(convoy.account.store, ({ status, notice }) => status === 'signedOut' && notice);
  if (!notice) return null;
  return (
    <Notice
      status="warning"
      text={notice}
      action={{ label: 'OK', onPress: () => convoy.account.dismissNotice() }}
    />
  );
}
