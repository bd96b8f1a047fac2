import { stopStandings } from '../../components/live/stop-standing';
import { convoy } from '../../services/convoy';
import { useMyId } from './useMember';
import useShown from './useShown';

export default function useStopStandings(trip) {
  const myId = useMyId();
  const skippedStopIds = useShown(convoy.live.store, (live) => live.skippedStopIds);
  const nextStopId = useShown(convoy.guide.store, (guide) => guide.nextStopId);
  return stopStandings(trip, { myId, skippedStopIds, nextStopId });
}
