import { legsOf } from '@convoy/core/planning/edits';
import { StyleSheet, View } from 'react-native';

import useUnits from '../../hooks/useUnits';
import { formatClock, formatDay } from '../../services/dates';
import { space } from '../../theme/tokens';
import ListCard from '../base/ListCard';
import Row, { GROW } from '../base/Row';
import AppText from '../base/AppText';
import { legNote } from './route-words';
import StopBadge, { BADGE_SIZE } from './StopBadge';

/** A trip's stops, with who reached each and when. `unreached` is said of a stop that nobody did, and a `preview` adds each leg. */
export default function StopArrivals({ trip: { stops, arrivals, members }, unreached, preview }) {
  const units = useUnits();
  const legs = legsOf(stops);
  const nameOf = (userId) => members.find((member) => member.userId === userId)?.displayName;
  return (
    <ListCard>
      {legs.length === 0 && (
        <AppText tone="inkSoft" style={styles.stop}>
          No destination: everyone follows the leader.
        </AppText>
      )}
      {legs.map(({ stop, index }, number) => {
        const note = legNote(preview, index, units);
        const reached = arrivals.filter(({ stopId }) => stopId === stop.id);
        return (
          <View key={stop.id} style={styles.stop}>
            <Row>
              <StopBadge number={number + 1} isDestination={number === legs.length - 1} />
              <AppText variant="strong" style={GROW}>
                {stop.label}
              </AppText>
            </Row>
            {Boolean(note.text) && (
              <AppText variant="meta" tone={note.tone} style={styles.under}>
                {note.text}
              </AppText>
            )}
            {reached.map(({ userId, arrivedAt }) => (
              <Row key={userId} style={styles.under}>
                <AppText variant="meta" tone="inkSoft" style={GROW}>
                  {nameOf(userId)}
                </AppText>
                <AppText variant="meta">{`${formatClock(arrivedAt)} · ${formatDay(arrivedAt)}`}</AppText>
              </Row>
            ))}
            {reached.length === 0 && unreached && (
              <AppText variant="meta" tone="inkSoft" style={styles.under}>
                {unreached}
              </AppText>
            )}
          </View>
        );
      })}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  stop: { gap: space.xs, paddingVertical: space.md },
  under: { marginLeft: BADGE_SIZE + space.md },
});
