import { useStore } from 'zustand';

import { convoy } from '../services/convoy';

export default function useUnits() {
  return useStore(convoy.account.store, ({ user }) => user?.units ?? 'km');
}
