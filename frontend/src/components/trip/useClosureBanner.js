import { useMyId } from '../../hooks/live/useMember';
import useShown from '../../hooks/live/useShown';
import { convoy } from '../../services/convoy';

/** For a leader with a closed road still ahead on the line, a Banner whose action is `onReroute`; else false. */
export default function useClosureBanner({ leaderId, closuresM = [] }, onReroute) {
  const leads = useMyId() === leaderId;
  const isAhead = useShown(
    convoy.live.cars,
    () => leads && closuresM.some((atM) => atM >= convoy.live.routePosition()?.alongM),
  );
  return (
    isAhead && {
      id: 'closure',
      look: 'warning',
      icon: 'road-barrier',
      text: 'A road ahead is closed.',
      action: { label: 'See a new route', onPress: onReroute },
    }
  );
}
