import { formatDistance, formatDuration } from '@convoy/core/units/format';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import useUnits from '../../hooks/useUnits';
import { formatDay } from '../../services/dates';
import { space } from '../../theme/tokens';
import Card from '../base/Card';
import Pill from '../base/Pill';
import AppText from '../base/AppText';

export default function DriveCard({ drive }) {
  const navigation = useNavigation();
  const units = useUnits();
  const facts = [
    formatDay(drive.startedAt),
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
      {drive.syncState === 'local' && (
        <Pill status="warning" icon="cloud-arrow-up" label="Not backed up yet" style={styles.pill} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.hair },
  pill: { alignSelf: 'flex-start', marginTop: space.xs },
});
