import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useMyId } from '../../hooks/live/useMember';
import useShown from '../../hooks/live/useShown';
import { convoy } from '../../services/convoy';
import { space } from '../../theme/tokens';
import AppText from '../base/AppText';
import { isOffCourse } from './car-marks';
import ConvoyEnds from './ConvoyEnds';
import Neighbour from './Neighbour';

export const GLANCE_HEIGHT = 102;

function whyNoPlace(trip, { place, count }) {
  if (count <= 1) return { title: 'Just you so far', text: `Others join with the code ${trip.inviteCode}` };
  if (place === null) return { title: 'Waiting for GPS', text: 'Your place shows with your position.' };
  return null;
}

/** One look gives my place, the gap ahead and the gap behind, or says why it cannot. */
export default function Glance({ trip }) {
  const myId = useMyId();
  const mine = useShown(
    convoy.live.cars,
    useShallow(({ glance: { place, count }, rows }) => ({
      place,
      count,
      isOff: Boolean(rows[myId]) && isOffCourse(rows[myId]),
    })),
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
      <View style={styles.gaps}>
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
      {mine.isOff ? (
        <AppText variant="mark" tone="danger" centered maxFontSizeMultiplier={1.15}>
          You are off the route
        </AppText>
      ) : (
        <ConvoyEnds trip={trip} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  glance: { minHeight: GLANCE_HEIGHT },
  gaps: { flexDirection: 'row', gap: space.sm },
  excuse: { minHeight: GLANCE_HEIGHT, justifyContent: 'center' },
  place: { alignItems: 'center', justifyContent: 'center', paddingBottom: space.xs },
});
