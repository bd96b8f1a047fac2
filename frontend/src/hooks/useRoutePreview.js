import { useCallback, useEffect, useRef } from 'react';

import { convoy } from '../services/convoy';
import useAnswer from './useAnswer';

const UNLABELLED = 'Stop';

/**
 * The preview of `stops` (core/planning/preview), as useAnswer gives it but never one of other stops. With a
 * `runningTrip` it is what saving would do to that trip, and otherwise the way `from` a position or the first stop.
 */
export default function useRoutePreview({ runningTrip, stops, avoid, from, reason }) {
  const trip = useRef(runningTrip);
  useEffect(() => void (trip.current = runningTrip));
  // As text, so that neither typing a label nor a fresh copy of the same stops asks again.
  const question = JSON.stringify({
    stops: stops.map(({ id, lat, lon, via }) => ({ id, lat, lon, via, label: UNLABELLED })),
    avoid,
    reason,
    from: runningTrip ? undefined : from,
  });
  const answer = useAnswer(
    useCallback(
      (signal) => {
        const wanted = { ...JSON.parse(question), signal };
        return trip.current
          ? convoy.live.previewItinerary(trip.current, wanted)
          : convoy.trips.previewPlan(wanted);
      },
      [question],
    ),
  );
  return { ...answer, data: answer.pending ? undefined : answer.data };
}
