import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useMyId } from '../../hooks/live/useMember';
import useShown from '../../hooks/live/useShown';
import { convoy } from '../../services/convoy';
import { space } from '../../theme/tokens';
import AppText from '../base/AppText';
import Neighbour from './Neighbour';

const HEIGHT = 84;

function whyNoPlace(trip, { place, count, status }) {
  if (count <= 1) return { title: 'Just you so far', text: `Others join with the code ${trip.inviteCode}` };
  if (status === 'offRoute' || status === 'offTrail')
    return { title: 'You are off the route', text: 'Your place returns when you rejoin it.' };
  if (place === null) return { title: 'Waiting for GPS', text: 'Your place shows with your position.' };
  return null;
}

/** One look gives my place, the gap ahead and the gap behind, or says why it cannot. */
export default function Glance({ trip }) {
  const myId = useMyId();
  const mine = useShown(
    convoy.live.cars,
    useShallow(({ glance: { place, count }, rows }) => ({ place, count, status: rows[myId]?.status })),
  );
  const excuse = whyNoPlace(trip, mine);
  if (excuse) {
    return (
      <View testID="glance" style={styles.excuse}>
        <AppText variant="heading" centered maxFontSizeMultiplier={1.15}>
          {excuse.title}
        </AppText>
        <AppText variant="meta" tone="inkSoft" centered maxFontSizeMultiplier={1.15}>
          {excuse.text}
        </AppText>
      </View>
    );
  }
  return (
    <View testID="glance" style={styles.glance}>
      <Neighbour side="ahead" />
      <View
        accessible
        role="img"
        aria-label={`You are car ${mine.place} of ${mine.count}`}
        style={styles.place}
      >
        <AppText variant="place" allowFontScaling={false}>
          {mine.place}
        </AppText>
        <AppText variant="label" tone="inkSoft" allowFontScaling={false}>
          of {mine.count}
        </AppText>
      </View>
      <Neighbour side="behind" />
    </View>
  );
}

const styles = StyleSheet.create({
  glance: { minHeight: HEIGHT, flexDirection: 'row', gap: space.sm },
  excuse: { minHeight: HEIGHT, justifyContent: 'center' },
  place: { alignItems: 'center', justifyContent: 'center', paddingBottom: space.md },
});
