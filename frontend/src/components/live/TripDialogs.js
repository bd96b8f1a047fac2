import { useMember, useMyId } from '../../hooks/live/useMember';
import { convoy } from '../../services/convoy';
import ConfirmDialog from '../base/ConfirmDialog';
import MenuSheet from '../base/MenuSheet';
import RefuelDialog from '../garage/RefuelDialog';
import InviteCard from '../trip/InviteCard';
import PlacePicker from '../trip/PlacePicker';
import MemberChooser from './MemberChooser';
import StopsSheet from './StopsSheet';
import TripMenu from './TripMenu';

const { live } = convoy;

const WAYS_OUT = {
  pause: {
    title: 'Pause for now?',
    text: 'Your drive is saved, and location, sharing and talk stop. Resume from Home when you set off again.',
    label: 'Pause',
    kind: 'primary',
    onConfirm: () => live.pause(),
  },
  leave: {
    title: 'Leave this trip?',
    text: 'The others drive on, and no longer see or hear you. Your drive is saved.',
    label: 'Leave trip',
    onConfirm: () => live.leave(),
  },
  end: {
    title: 'End the trip for everyone?',
    text: 'Sharing and talk stop on every phone, and each drive is saved. This cannot be undone.',
    label: 'End trip',
    onConfirm: () => live.end(),
  },
};

const askToTransfer = ({ userId, displayName }) => ({
  title: `Make ${displayName} the leader?`,
  text: 'From then on only they can change the route or end the trip.',
  label: 'Transfer leader',
  kind: 'primary',
  onConfirm: () => live.transferLeader(userId),
});

const askToRemove = ({ userId, displayName }) => ({
  title: `Remove ${displayName}?`,
  text: 'They no longer see or hear the convoy, and the invite code changes.',
  label: 'Remove member',
  onConfirm: () => live.removeMember(userId),
});

/** Whichever menu or dialog `shown` names. A change of destination runs as `task`, so the map shows its outcome. */
export default function TripDialogs({ trip, shown, show, task }) {
  const myId = useMyId();
  const me = useMember(myId);
  const onClose = () => show(null);
  const others = trip.members.filter(({ userId, state }) => userId !== myId && state !== 'left');

  function changeDestination(place) {
    onClose();
    task.run(() => live.changeDestination(place));
  }

  switch (shown) {
    case 'menu':
      return <TripMenu trip={trip} show={show} />;
    case 'stops':
      return <StopsSheet trip={trip} onClose={onClose} />;
    case 'invite':
      return (
        <MenuSheet title="Invite" items={[]} onClose={onClose}>
          <InviteCard code={trip.inviteCode} />
        </MenuSheet>
      );
    case 'destination':
      return <PlacePicker title="New destination" onPick={changeDestination} onClose={onClose} />;
    case 'refuel':
      return <RefuelDialog vehicleId={me.vehicleId} onClose={onClose} />;
    case 'transfer': {
      const active = others.filter(({ state }) => state === 'active');
      return <MemberChooser title="Transfer leader" members={active} ask={askToTransfer} onClose={onClose} />;
    }
    case 'remove':
      return <MemberChooser title="Remove member" members={others} ask={askToRemove} onClose={onClose} />;
    default:
      return <ConfirmDialog {...WAYS_OUT[shown]} onClose={onClose} />;
  }
}
