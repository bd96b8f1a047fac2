import { StyleSheet } from 'react-native';

import { space } from '../../theme/tokens';
import Pill from '../base/Pill';

/** Marks a drive, vehicle or refuel that the server has yet to get. */
export default function NotBackedUp({ record }) {
  if (record.syncState !== 'local') return null;
  return <Pill status="warning" icon="cloud-arrow-up" label="Not backed up yet" style={styles.pill} />;
}

const styles = StyleSheet.create({ pill: { alignSelf: 'flex-start', marginTop: space.xs } });
