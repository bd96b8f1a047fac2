import { routedStops } from '@convoy/core/live/awaited-route';

import { stopStandings } from '../../components/live/stop-standing';
import { convoy } from '../../services/convoy';
import { useMyId } from './useMember';
import useShown from './useShown';

/** Until a new line arrives these are the old line's stops, so that no stop is shown with another's ETA. */
export default function useStopStandings(trip) {
  const myId = useMyId();
  const skippedStopIds = useShown(convoy.live.store, (live) => live.skippedStopIds);
  const nextStopId = useShown(convoy.guide.store, (guide) => guide.nextStopId);
  const awaitedRoute = useShown(convoy.live.store, (live) => live.awaitedRoute);
  const stops = routedStops({ trip, awaitedRoute });
  return stopStandings({ ...trip, stops }, { myId, skippedStopIds, nextStopId });
}
