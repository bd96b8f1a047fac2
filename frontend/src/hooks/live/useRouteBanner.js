import { useState } from 'react';

import { convoy } from '../../services/convoy';
import useLasting from './useLasting';
import { useMyId } from './useMember';
import useShown from './useShown';

const SLOW_ROUTE_MS = 3000;

/** The banner for a route that is slow to arrive or, for the leader, one that is missing or left. Else falsy. */
export default function useRouteBanner(trip, onReroute) {
  const leads = useMyId() === trip.leaderId;
  const canReroute = useShown(convoy.live.store, (live) => live.canRerouteAll);
  const isAwaited = useShown(convoy.live.store, (live) => Boolean(live.awaitedRoute));
  const isSlow = useLasting(isAwaited, SLOW_ROUTE_MS);
  // The convoy drives on well without a route, so the leader need not keep looking at its warning.
  const [dismissedVersion, dismiss] = useState(null);

  const plain = { look: 'plain', icon: 'route' };
  if (isAwaited) return isSlow && { ...plain, id: 'awaited-route', text: 'Getting the new route…' };
  if (trip.route) {
    const action = { label: 'Route everyone from here', onPress: onReroute };
    return canReroute && { ...plain, id: 'reroute', text: 'You are off the route.', action };
  }
  if (!leads || !trip.routeProblem || trip.routeVersion === dismissedVersion) return null;
  return {
    id: 'no-route',
    look: 'warning',
    icon: 'route',
    text: `No route. ${trip.routeProblem.message}`,
    action: { label: 'Try again', onPress: onReroute },
    onDismiss: () => dismiss(trip.routeVersion),
  };
}
