import { useStore } from 'zustand';

import { convoy } from '../services/convoy';

export default function useMyMembership(trip) {
  const myId = useStore(convoy.account.store, ({ user }) => user?.id);
  return trip?.members.find(({ userId }) => userId === myId);
}
