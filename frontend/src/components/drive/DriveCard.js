import { formatDistance, formatDuration } from '@convoy/core/units/format';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import useUnits from '../../hooks/useUnits';
import { formatClock, formatDay } from '../../services/dates';
import { space } from '../../theme/tokens';
import Card from '../base/Card';
import AppText from '../base/AppText';
import NotBackedUp from './NotBackedUp';

export default function DriveCard({ drive }) {
  const navigation = useNavigation();
  const units = useUnits();
  const facts = [
    `${formatDay(drive.startedAt)}, ${formatClock(drive.startedAt)}`,
    formatDistance(drive.distanceKm * 1000, units),
    formatDuration(drive.movingTimeS),
    drive.tripId ? 'Group' : 'Solo',
  ];
  return (
    <Card
      testID="drive-card"
      style={styles.card}
      onPress={() => navigation.navigate('DriveDetail', { driveId: drive.id })}
    >
      <AppText variant="heading" numberOfLines={2}>
        {drive.title}
      </AppText>
      <AppText variant="meta" tone="inkSoft">
        {facts.join(' · ')}
      </AppText>
      <NotBackedUp record={drive} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.hair },
});
