import { useStore } from 'zustand';

import { convoy } from '../services/convoy';

export default function useFuelUnit() {
  return useStore(convoy.account.store, ({ user }) => user?.fuelUnit ?? 'l');
}
