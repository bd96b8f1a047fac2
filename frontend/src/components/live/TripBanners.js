import useDriveBanners from '../../hooks/live/useDriveBanners';
import useMySignal from '../../hooks/live/useMySignal';
import useNewsBanner from '../../hooks/live/useNewsBanner';
import useRouteBanner from '../../hooks/live/useRouteBanner';
import useShown from '../../hooks/live/useShown';
import { convoy } from '../../services/convoy';
import { formatClock } from '../../services/dates';
import useClosureBanner from '../trip/useClosureBanner';
import BannerStack from './BannerStack';
import { SIGNAL_MARKS } from './car-marks';

const { live } = convoy;

const unsentText = (kind) =>
  kind
    ? `“${SIGNAL_MARKS[kind].label}” is not sent yet. It goes out when you are back online.`
    : 'The others still see your signal. It clears when you are back online.';

export default function TripBanners({ trip, task, most, onGuide, onReroute }) {
  const driveBanners = useDriveBanners(task);
  const news = useNewsBanner(onGuide);
  const closure = useClosureBanner(trip, onReroute);
  const route = useRouteBanner(trip, onReroute);
  const mySignal = useMySignal();
  const connection = useShown(live.store, (state) => state.connection);
  const pauseAt = useShown(live.store, (state) => state.pauseAt);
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
    // A closure's own banner says the same as the news of it, and offers a way round.
    news?.id !== closure.id && news,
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
    route,
  ];
  return <BannerStack banners={banners} most={most} />;
}
