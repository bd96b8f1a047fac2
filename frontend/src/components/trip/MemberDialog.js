import { useMyId } from '../../hooks/live/useMember';
import { convoy } from '../../services/convoy';
import MemberChooser from '../live/MemberChooser';

const ACTIONS = {
  transfer: {
    title: 'Transfer leader',
    call: convoy.trips.transferLeader,
    // Once a trip runs, only someone who has set off can lead it.
    suits: ({ state }, trip) => state === (trip.status === 'draft' ? 'joined' : 'active'),
    ask: ({ displayName, paused }) => ({
      title: `Make ${displayName} the leader?`,
      text: `${paused ? `${displayName} has paused, and is not on the road. ` : ''}From then on only they can change the route or end the trip.`,
      kind: 'primary',
    }),
  },
  remove: {
    title: 'Remove member',
    call: convoy.trips.removeMember,
    suits: ({ removed }) => !removed,
    ask: ({ displayName, state }) => ({
      title: `Remove ${displayName}?`,
      text:
        state === 'left'
          ? 'The invite code changes, so they cannot come back with the old one.'
          : 'They no longer see or hear the convoy, and the invite code changes.',
    }),
  },
};

/** The leader picks a member for `action`, 'transfer' or 'remove'. The dialog waits for what `run(job)` returns. */
export default function MemberDialog({ trip, action, run = (job) => job(), onClose }) {
  const myId = useMyId();
  const { title, call, suits, ask } = ACTIONS[action];
  return (
    <MemberChooser
      title={title}
      members={trip.members.filter((member) => member.userId !== myId && suits(member, trip))}
      ask={(member) => ({
        ...ask(member),
        label: title,
        onConfirm: () => run(() => call(trip.id, member.userId)),
      })}
      onClose={onClose}
    />
  );
}
