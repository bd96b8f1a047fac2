import { useMember, useMyId } from '../../hooks/live/useMember';
import useShown from '../../hooks/live/useShown';
import { convoy } from '../../services/convoy';
import ConfirmDialog from '../base/ConfirmDialog';
import MenuSheet from '../base/MenuSheet';
import RefuelDialog from '../garage/RefuelDialog';
import FuelAhead from '../trip/FuelAhead';
import InviteCard from '../trip/InviteCard';
import LivePlacePicker from '../trip/LivePlacePicker';
import MemberDialog from '../trip/MemberDialog';
import RouteChangeDialog from '../trip/RouteChangeDialog';
import TripNameDialog from '../trip/TripNameDialog';
import { driveAfterStopping, leadAfterLeaving } from './exit-words';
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
  const inBackground = (job) => void task.run(job);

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
    case 'addStop':
      return <LivePlacePicker trip={trip} isDestination={shown === 'destination'} onClose={onClose} />;
    case 'fuelAhead':
      return <FuelAhead trip={trip} onClose={onClose} />;
    case 'reroute':
      return <RouteChangeDialog trip={trip} title="New route from here" onClose={onClose} />;
    case 'rename':
      return <TripNameDialog trip={trip} onClose={onClose} />;
    case 'refuel':
      return <RefuelDialog vehicleId={me.vehicleId} onClose={onClose} />;
    case 'transfer':
    case 'remove':
      return <MemberDialog trip={trip} action={shown} run={inBackground} onClose={onClose} />;
    default:
      return (
        <ConfirmDialog
          {...WAYS_OUT[shown]({ drive, lead: leadAfterLeaving(trip, myId) })}
          onClose={onClose}
        />
      );
  }
}
