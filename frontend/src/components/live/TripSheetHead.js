import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme/tokens';
import Glance from './Glance';
import SignalButton from './SignalButton';
import SignalChooser from './SignalChooser';
import TripTabs from './TripTabs';

/** What the closed sheet shows. The signals open in its place, so they cover neither the map nor Talk. */
export default function TripSheetHead({ trip, tab, onTab }) {
  const [choosing, setChoosing] = useState(false);
  const close = useCallback(() => setChoosing(false), []);
  if (choosing) return <SignalChooser onClose={close} />;
  return (
    <>
      <Glance trip={trip} />
      <View style={styles.controls}>
        <TripTabs value={tab} onChange={onTab} style={styles.tabs} />
        <SignalButton onPress={() => setChoosing(true)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', gap: space.xs + space.hair },
  tabs: { flex: 1 },
});
