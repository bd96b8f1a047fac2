import { convoy } from '../../services/convoy';
import useShown from './useShown';

export const useMyId = () => useShown(convoy.account.store, ({ owner }) => owner?.id);

export const useMember = (userId) =>
  useShown(convoy.live.store, ({ trip }) => trip?.members.find((member) => member.userId === userId));

/** What the screen calls a member: "You" for me. */
export function useCarName(userId) {
  const member = useMember(userId);
  return useMyId() === userId ? 'You' : (member?.displayName ?? '');
}

export const useCarRow = (userId) => useShown(convoy.live.cars, ({ rows }) => rows[userId]);

export const useCarOrder = () => useShown(convoy.live.cars, ({ order }) => order);
