import { carInTrouble, isGoodNews } from '@convoy/core/live/banners';

import { SIGNAL_MARKS } from '../../components/live/car-marks';
import { GUIDE_LABEL } from '../../components/live/car-words';
import { convoy } from '../../services/convoy';
import { useMyId } from './useMember';
import useShown from './useShown';

const { live } = convoy;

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

/** The banner for what was last announced, or null. One about a car in trouble offers `onGuide(userId)`. */
export default function useNewsBanner(onGuide) {
  const myId = useMyId();
  const banner = useShown(live.store, (state) => state.banner);
  const userId = banner && carInTrouble(banner, myId);
  const isLocated = useShown(live.cars, ({ rows }) => rows[userId]?.lat != null);
  function guide() {
    live.dismissBanner();
    onGuide(userId);
  }
  return (
    banner && {
      id: banner.kind,
      ...lookOf(banner),
      text: banner.text,
      action: isLocated && { label: GUIDE_LABEL, onPress: guide },
      onDismiss: live.dismissBanner,
    }
  );
}
