import { endsOf } from '@convoy/core/order/overview';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import useArrivalClock from '../../hooks/live/useArrivalClock';
import useShown from '../../hooks/live/useShown';
import useUnits from '../../hooks/useUnits';
import { convoy } from '../../services/convoy';
import { space } from '../../theme/tokens';
import AppText from '../base/AppText';
import { shortGap } from './car-words';

/** How far off the first and the last car are, unless they are my neighbours, and when the last reaches my next stop. */
export default function ConvoyEnds({ trip: { route, arrivals } }) {
  const units = useUnits();
  const stopId = useShown(convoy.guide.store, (guide) => guide.nextStopId);
  const signals = useShown(convoy.live.store, (live) => live.signals);
  const ends = ({ order, rows }) =>
    endsOf(
      order.map((userId) => rows[userId]),
      { stopId, route, arrivals, signals },
    );
  const [first, last] = useShown(
    convoy.live.cars,
    useShallow((cars) => {
      const beyond = (end, neighbour) =>
        end && end.gapM !== null && end.userId !== neighbour?.userId && shortGap(end, units);
      const { first, last } = ends(cars);
      return [beyond(first, cars.glance.ahead), beyond(last, cars.glance.behind)];
    }),
  );
  const atStop = useArrivalClock(convoy.live.cars, (cars) => (stopId && ends(cars).last?.etaS) || null);
  return (
    <View style={styles.ends}>
      <End testID="first-car" parts={[first && ['First', first]]} />
      <End
        testID="last-car"
        parts={[last && ['Last', last], atStop && [last ? ' · at stop' : 'Last at stop', atStop]]}
      />
    </View>
  );
}

/** Each part is a word and its figure. */
function End({ testID, parts }) {
  const small = { maxFontSizeMultiplier: 1.15 };
  return (
    <AppText testID={testID} variant="meta" tone="inkSoft" numberOfLines={1} {...small} style={styles.end}>
      {parts.filter(Boolean).flatMap(([word, figure]) => [
        `${word} `,
        <AppText key={word} variant="mark" {...small} style={styles.figure}>
          {figure}
        </AppText>,
      ])}
    </AppText>
  );
}

const styles = StyleSheet.create({
  ends: { flexDirection: 'row', justifyContent: 'space-between', gap: space.sm },
  end: { fontSize: 13 },
  figure: { lineHeight: 20 },
});
