import { clamp } from '@convoy/core/route/sorted';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import useShown from '../../hooks/live/useShown';
import useStopStandings from '../../hooks/live/useStopStandings';
import { convoy } from '../../services/convoy';
import { radius, space } from '../../theme/tokens';
import DestinationChip from './DestinationChip';
import { EDGE } from './driving-frame';
import StopChip from './StopChip';

const DESTINATION_NAME = { narrowest: 110, widest: 150 };
const ROOM_FOR_ARRIVALS = 210;

/** The destination's name gives way to the initials on the next stop's chip, which would else squeeze out its time. */
const nameWidthBeside = (next, rowWidth = 0) =>
  next?.names.length > 0
    ? clamp(rowWidth - ROOM_FOR_ARRIVALS, DESTINATION_NAME.narrowest, DESTINATION_NAME.widest)
    : DESTINATION_NAME.widest;

/** The stops, scrolled to the next one, beside the destination, which always stays in view. */
export default function StopChips({ trip, onPress }) {
  const standings = useStopStandings(trip);
  const skippableId = useShown(convoy.guide.store, (guide) => guide.skippableStopId);
  const scroller = useRef(null);
  const [widths, setWidths] = useState({});
  const measure = (key) => (event) => {
    const { width } = event.nativeEvent.layout;
    setWidths((known) => ({ ...known, [key]: width }));
  };

  const onTheWay = standings.slice(0, -1);
  const destination = standings.at(-1);
  const nextIndex = onTheWay.findIndex(({ standing }) => standing === 'next');
  const upToNext = nextIndex < 0 ? onTheWay : onTheWay.slice(0, nextIndex + 1);
  const room = widths.row - widths.destination - space.sm;
  const scrollX = upToNext.reduce((x, { stop }) => x + widths[stop.id] + space.sm, -space.sm) - room;
  useEffect(() => {
    if (!Number.isNaN(scrollX)) scroller.current?.scrollTo({ x: Math.max(0, scrollX) });
  }, [scrollX]);

  if (!destination) return null;
  return (
    <View onLayout={measure('row')} style={styles.row}>
      {onTheWay.length > 0 && (
        <ScrollView
          ref={scroller}
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.scroller}
          contentContainerStyle={styles.chips}
        >
          {onTheWay.map((entry) => (
            <StopChip
              key={entry.stop.id}
              {...entry}
              passed={entry.stop.id === skippableId}
              onLayout={measure(entry.stop.id)}
              style={room > 0 && { maxWidth: room }}
              onPress={onPress}
            />
          ))}
        </ScrollView>
      )}
      <DestinationChip
        name={destination.stop.label}
        names={destination.names}
        alone={onTheWay.length === 0}
        maxNameWidth={onTheWay.length === 0 ? '100%' : nameWidthBeside(onTheWay[nextIndex], widths.row)}
        onLayout={measure('destination')}
        style={onTheWay.length === 0 && styles.shrinking}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm, marginHorizontal: EDGE, pointerEvents: 'box-none' },
  scroller: { flexGrow: 0, borderRadius: radius.round },
  chips: { flexDirection: 'row', gap: space.sm },
  shrinking: { flexShrink: 1 },
});
