import { StyleSheet, View } from 'react-native';

import { formatClock, formatDay } from '../../services/dates';
import { space } from '../../theme/tokens';
import Icon from '../base/Icon';
import ListCard from '../base/ListCard';
import Row, { GROW } from '../base/Row';
import AppText from '../base/AppText';

/** A trip's stops, with who reached each and when. `unreached` is said of a stop that nobody did. */
export default function StopArrivals({ trip: { stops, arrivals, members }, unreached }) {
  const nameOf = (userId) => members.find((member) => member.userId === userId)?.displayName;
  return (
    <ListCard>
      {stops.map((stop, index) => {
        const reached = arrivals.filter(({ stopId }) => stopId === stop.id);
        return (
          <View key={stop.id} style={styles.stop}>
            <Row>
              <Icon
                name={index === stops.length - 1 ? 'flag-checkered' : 'location-dot'}
                size={16}
                style={styles.icon}
              />
              <AppText variant="strong" style={GROW}>
                {stop.label}
              </AppText>
            </Row>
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
  icon: { width: space.xl, textAlign: 'center' },
  under: { marginLeft: space.xl + space.md },
});
