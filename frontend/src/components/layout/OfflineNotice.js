import { useSyncExternalStore } from 'react';

import { device } from '../../device/device';
import Notice from '../base/Notice';

export default function OfflineNotice({ text }) {
  const online = useSyncExternalStore(device.network.onChange, device.network.isOnline);
  return online ? null : <Notice status="warning" icon="plane" text={`No connection. ${text}`} />;
}
