import { carInTrouble, isGoodNews } from '@convoy/core/live/banners';
import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import useDriveBanners from '../../hooks/live/useDriveBanners';
import useLasting from '../../hooks/live/useLasting';
import { useMyId } from '../../hooks/live/useMember';
import useMySignal from '../../hooks/live/useMySignal';
import useShown from '../../hooks/live/useShown';
import { convoy } from '../../services/convoy';
import { formatClock } from '../../services/dates';
import useClosureBanner from '../trip/useClosureBanner';
import BannerStack from './BannerStack';
import { SIGNAL_MARKS } from './car-marks';
import { GUIDE_LABEL } from './car-words';

const { live } = convoy;
const SLOW_ROUTE_MS = 3000;

const BANNER_LOOKS = {
  destination: { look: 'news', icon: 'flag-checkered' },
  alert: { look: 'warning', icon: 'triangle-exclamation' },
  closure: { look: 'warning', icon: 'road-barrier' },
  back: { look: 'good', icon: 'circle-check' },
  member: { look: 'plain', icon: 'user-group' },
  leader: { look: 'plain', icon: 'crown' },
  info: { look: 'plain', icon: 'circle-info' },
};

function lookOf(banner) {
  if (isGoodNews(banner)) return BANNER_LOOKS.back;
  const mark = SIGNAL_MARKS[banner.signal];
  return mark ? { look: mark.status, icon: mark.icon } : BANNER_LOOKS[banner.kind];
}

const unsentText = (kind) =>
  kind
    ? `“${SIGNAL_MARKS[kind].label}” is not sent yet. It goes out when you are back online.`
    : 'The others still see your signal. It clears when you are back online.';

export default function TripBanners({ trip, task, most, onGuide, onReroute }) {
  const myId = useMyId();
  const leads = myId === trip.leaderId;
  const mySignal = useMySignal();
  const driveBanners = useDriveBanners(task);
  const { banner, connection, canRerouteAll, pauseAt, awaitsRoute } = useShown(
    live.store,
    useShallow(({ banner, connection, canRerouteAll, pauseAt, awaitedRoute }) => ({
      awaitsRoute: Boolean(awaitedRoute),
      banner,
      connection,
      canRerouteAll,
      pauseAt,
    })),
  );
  // The convoy drives on well without a route, so the leader need not keep looking at this.
  const [acceptedVersion, acceptNoRoute] = useState(null);
  const routeIsSlow = useLasting(awaitsRoute, SLOW_ROUTE_MS);
  const closure = useClosureBanner(trip, onReroute);
  const troubledId = banner && carInTrouble(banner, myId);
  const isLocated = useShown(live.cars, ({ rows }) => rows[troubledId]?.lat != null);
  function guideToTroubled() {
    live.dismissBanner();
    onGuide(troubledId);
  }
  const banners = [
    ...driveBanners,
    connection === 'outdated' && {
      id: 'outdated',
      look: 'danger',
      icon: 'circle-arrow-up',
      text: 'Update Convoy. This app and its server do not match, so nothing is shared.',
    },
    mySignal.delivery === 'unsent' && {
      id: 'unsent-signal',
      look: 'warning',
      icon: 'tower-broadcast',
      text: unsentText(mySignal.kind),
    },
    // The closure's own banner says the same, and offers a way round.
    banner &&
      !(closure && banner.kind === 'closure') && {
        id: banner.kind,
        ...lookOf(banner),
        text: banner.text,
        action: isLocated && { label: GUIDE_LABEL, onPress: guideToTroubled },
        onDismiss: live.dismissBanner,
      },
    pauseAt && {
      id: 'pause',
      look: 'plain',
      icon: 'circle-pause',
      text: `Sharing pauses at ${formatClock(pauseAt)}.`,
      action: { label: 'Keep sharing', onPress: () => task.run(live.keepSharing) },
    },
    closure,
    connection === 'offline' &&
      mySignal.delivery !== 'unsent' && {
        id: 'offline',
        look: 'warning',
        icon: 'tower-broadcast',
        text: 'Offline. Cars are where last seen.',
      },
    routeIsSlow && { id: 'awaited-route', look: 'plain', icon: 'route', text: 'Getting the new route…' },
    leads &&
      !awaitsRoute &&
      !trip.route &&
      trip.routeProblem &&
      trip.routeVersion !== acceptedVersion && {
        id: 'no-route',
        look: 'warning',
        icon: 'route',
        text: 'This trip has no route.',
        action: { label: 'Try again', onPress: onReroute },
        onDismiss: () => acceptNoRoute(trip.routeVersion),
      },
    canRerouteAll &&
      trip.route && {
        id: 'reroute',
        look: 'plain',
        icon: 'route',
        text: 'You are off the route.',
        action: { label: 'Route everyone from here', onPress: onReroute },
      },
  ];
  return <BannerStack banners={banners} most={most} />;
}
