import { StyleSheet, View } from 'react-native';

import { formatClock } from '../../services/dates';
import { space } from '../../theme/tokens';
import Icon from '../base/Icon';
import ListCard from '../base/ListCard';
import Row, { GROW } from '../base/Row';
import Txt from '../base/Txt';

/** A trip's stops, with who reached each and when. `unreached` is said of a stop that nobody did. */
export default function StopRoll({ trip: { stops, arrivals, members }, unreached }) {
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
              <Txt variant="strong" style={GROW}>
                {stop.label}
              </Txt>
            </Row>
            {reached.map(({ userId, arrivedAt }) => (
              <Row key={userId} style={styles.under}>
                <Txt variant="meta" tone="inkSoft" style={GROW}>
                  {nameOf(userId)}
                </Txt>
                <Txt variant="meta">{formatClock(arrivedAt)}</Txt>
              </Row>
            ))}
            {reached.length === 0 && unreached && (
              <Txt variant="meta" tone="inkSoft" style={styles.under}>
                {unreached}
              </Txt>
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
