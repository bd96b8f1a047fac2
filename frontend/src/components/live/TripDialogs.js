import { useMember, useMyId } from '../../hooks/live/useMember';
import useShown from '../../hooks/live/useShown';
import { convoy } from '../../services/convoy';
import ConfirmDialog from '../base/ConfirmDialog';
import MenuSheet from '../base/MenuSheet';
import RefuelDialog from '../garage/RefuelDialog';
import InviteCard from '../trip/InviteCard';
import PlacePicker from '../trip/PlacePicker';
import { driveAfterStopping, leadAfterLeaving } from './exit-words';
import MemberChooser from './MemberChooser';
import StopsSheet from './StopsSheet';
import TripMenu from './TripMenu';

const { live } = convoy;

const sentences = (...texts) => texts.filter(Boolean).join(' ');

const askToPause = ({ drive }) => ({
  title: 'Pause for now?',
  text: sentences('Location, sharing and talk stop.', drive, 'Resume from Home when you set off again.'),
  label: 'Pause',
  kind: 'primary',
  onConfirm: live.pause,
});

const askToLeave = ({ drive, lead }) => ({
  title: 'Leave this trip?',
  text: sentences('The others drive on, and no longer see or hear you.', lead, drive),
  label: 'Leave trip',
  onConfirm: live.leave,
});

const askToEnd = ({ drive }) => ({
  title: 'End the trip for everyone?',
  text: sentences('Sharing and talk stop on every phone.', drive, 'This cannot be undone.'),
  label: 'End trip',
  onConfirm: live.end,
});

const WAYS_OUT = { pause: askToPause, leave: askToLeave, end: askToEnd };

/**
 * Whichever menu or dialog `shown` names. A call to the server cannot be taken back, so its dialog closes at
 * once and it runs as `task`, whose progress the map shows.
 */
export default function TripDialogs({ trip, shown, show, task }) {
  const myId = useMyId();
  const me = useMember(myId);
  const onClose = () => show(null);
  const drive = useShown(convoy.recorder.store, driveAfterStopping);
  const others = trip.members.filter(({ userId, removed }) => userId !== myId && !removed);

  const askToTransfer = ({ userId, displayName, paused }) => ({
    title: `Make ${displayName} the leader?`,
    text: sentences(
      paused && `${displayName} has paused, and is not on the road.`,
      'From then on only they can change the route or end the trip.',
    ),
    label: 'Transfer leader',
    kind: 'primary',
    onConfirm: () => void task.run(() => live.transferLeader(userId)),
  });

  const askToRemove = ({ userId, displayName, state }) => ({
    title: `Remove ${displayName}?`,
    text:
      state === 'left'
        ? 'The invite code changes, so they cannot come back with the old one.'
        : 'They no longer see or hear the convoy, and the invite code changes.',
    label: 'Remove member',
    onConfirm: () => void task.run(() => live.removeMember(userId)),
  });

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
          <InviteCard trip={trip} />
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
      return (
        <ConfirmDialog
          {...WAYS_OUT[shown]({ drive, lead: leadAfterLeaving(trip, myId) })}
          onClose={onClose}
        />
      );
  }
}
