import useStopStandings from '../../hooks/live/useStopStandings';
import { convoy } from '../../services/convoy';
import MenuSheet from '../base/MenuSheet';
import StopArrivals from '../trip/StopArrivals';

/** Every stop by its full name, with who reached it and when. */
export default function StopsSheet({ trip, onClose }) {
  const next = useStopStandings(trip)
    .slice(0, -1)
    .find(({ standing }) => standing === 'next')?.stop;

  function skip() {
    convoy.live.skipStop(next.id);
    onClose();
  }

  const items = [
    next && { icon: 'forward', label: `Skip ${next.label}`, detail: 'For you only', onPress: skip },
  ];
  return (
    <MenuSheet title="Stops" items={items} onClose={onClose}>
      <StopArrivals trip={trip} unreached="Nobody yet" />
    </MenuSheet>
  );
}
