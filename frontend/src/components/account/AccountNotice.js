import { useStore } from 'zustand';

import { convoy } from '../../services/convoy';
import Notice from '../base/Notice';

export default function AccountNotice() {
  const notice = useStore(convoy.account.store, (account) => account.notice);
  if (!notice) return null;
  return (
    <Notice
      status="warning"
      text={notice}
      action={{ label: 'OK', onPress: () => convoy.account.dismissNotice() }}
    />
  );
}
