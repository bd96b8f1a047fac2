import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { space } from '../../theme/tokens';
import StopRow from './StopRow';

function moved(stops, from, to) {
  const reordered = [...stops];
  reordered.splice(to, 0, ...reordered.splice(from, 1));
  return reordered;
}

/** Stops, each with a `key`, that can be labelled, dragged into another order and deleted. */
export default function StopList({ stops, onChange }) {
  const drag = useSharedValue(null);
  return (
    <View style={styles.list}>
      {stops.map((stop, index) => (
        <StopRow
          key={stop.key}
          stop={stop}
          index={index}
          count={stops.length}
          drag={drag}
          onLabel={(label) => onChange(stops.map((each) => (each === stop ? { ...stop, label } : each)))}
          onMove={(to) => to !== index && onChange(moved(stops, index, to))}
          onDelete={() => onChange(stops.filter((each) => each !== stop))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: space.sm } });
