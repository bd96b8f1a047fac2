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

/** Whether this is my car and its GPS has fallen silent. */
export function useNoFix(userId) {
  const isMe = useMyId() === userId;
  return useShown(convoy.recorder.store, ({ noFix }) => isMe && Boolean(noFix));
}

export const useCarRow = (userId) => useShown(convoy.live.cars, ({ rows }) => rows[userId]);

export const useCarOrder = () => useShown(convoy.live.cars, ({ order }) => order);
