import { isGoodNews } from '@convoy/core/live/banners';
import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import useDriveBanners from '../../hooks/live/useDriveBanners';
import { useMyId } from '../../hooks/live/useMember';
import useShown from '../../hooks/live/useShown';
import { convoy } from '../../services/convoy';
import { formatClock } from '../../services/dates';
import BannerStack from './BannerStack';

const { live } = convoy;

const BANNER_LOOKS = {
  destination: { look: 'news', icon: 'flag-checkered' },
  alert: { look: 'warning', icon: 'triangle-exclamation' },
  back: { look: 'good', icon: 'circle-check' },
  member: { look: 'plain', icon: 'user-group' },
  leader: { look: 'plain', icon: 'crown' },
  info: { look: 'plain', icon: 'circle-info' },
};

export default function TripBanners({ trip, task, most }) {
  const leads = useMyId() === trip.leaderId;
  const driveBanners = useDriveBanners(task);
  const { banner, connection, canRerouteAll, pauseAt } = useShown(
    live.store,
    useShallow(({ banner, connection, canRerouteAll, pauseAt }) => ({
      banner,
      connection,
      canRerouteAll,
      pauseAt,
    })),
  );
  // The convoy drives on well without a route, so the leader need not keep looking at this.
  const [acceptedVersion, acceptNoRoute] = useState(null);
  const action = (label, job) => ({ label, onPress: () => task.run(job) });
  const banners = [
    ...driveBanners,
    connection === 'outdated' && {
      id: 'outdated',
      look: 'danger',
      icon: 'circle-arrow-up',
      text: 'Update Convoy. This app and its server do not match, so nothing is shared.',
    },
    banner && {
      id: banner.kind,
      ...BANNER_LOOKS[isGoodNews(banner) ? 'back' : banner.kind],
      text: banner.text,
      onDismiss: live.dismissBanner,
    },
    pauseAt && {
      id: 'pause',
      look: 'plain',
      icon: 'circle-pause',
      text: `Sharing pauses at ${formatClock(pauseAt)}.`,
      action: action('Keep sharing', live.keepSharing),
    },
    connection === 'offline' && {
      id: 'offline',
      look: 'warning',
      icon: 'tower-broadcast',
      text: 'Offline. Cars are where last seen.',
    },
    leads &&
      !trip.route &&
      trip.routeProblem &&
      trip.routeVersion !== acceptedVersion && {
        id: 'no-route',
        look: 'warning',
        icon: 'route',
        text: 'This trip has no route.',
        action: action('Try again', live.rerouteAll),
        onDismiss: () => acceptNoRoute(trip.routeVersion),
      },
    canRerouteAll &&
      trip.route && {
        id: 'reroute',
        look: 'plain',
        icon: 'route',
        text: 'You are off the route.',
        action: action('Route everyone from here', live.rerouteAll),
      },
  ];
  return <BannerStack banners={banners} most={most} />;
}
