import { legsOf, withoutPoints, withStopMoved } from '@convoy/core/planning/edits';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import useUnits from '../../hooks/useUnits';
import { space } from '../../theme/tokens';
import { legNote } from './route-words';
import StopRow from './StopRow';

/** The real stops among edited `stops`, which can be labelled, dragged into another order and deleted. */
export default function StopList({ stops, preview, onChange }) {
  const units = useUnits();
  const drag = useSharedValue(null);
  const legs = legsOf(stops);
  return (
    <View style={styles.list}>
      {legs.map(({ stop, index }, row) => (
        <StopRow
          key={stop.key}
          stop={stop}
          note={legNote(preview, index, units)}
          index={row}
          count={legs.length}
          drag={drag}
          onLabel={(label) => onChange(stops.map((each) => (each === stop ? { ...stop, label } : each)))}
          onMove={(to) => to !== row && onChange(withStopMoved(stops, row, to))}
          onDelete={() => onChange(withoutPoints(stops, [stop]))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: space.sm } });
