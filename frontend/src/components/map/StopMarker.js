import { View } from 'react-native';

import { themedStyles } from '../../theme/ThemeContext';
import { space } from '../../theme/tokens';
import Icon from '../base/Icon';
import { squareAround } from './label-layout';
import MapAnchor from './MapAnchor';
import { STOP_SIZE } from './mark-sizes';

const BOX = squareAround({ x: 0, y: 0 }, STOP_SIZE / 2);

/** Square, so that a stop is never taken for a car. */
export default function StopMarker({ stop, isDestination, reached }) {
  const styles = useStyles();
  const icon = reached ? 'check' : isDestination ? 'flag-checkered' : 'location-dot';
  return (
    <MapAnchor point={stop} box={BOX} level={1}>
      <View testID="stop-marker" role="img" aria-label={stop.label} style={styles.marker}>
        <Icon name={icon} size={13} tone={reached ? 'success' : 'ink'} />
      </View>
    </MapAnchor>
  );
}

const useStyles = themedStyles((palette) => ({
  marker: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: space.sm,
    borderWidth: 2,
    borderColor: palette.ink,
    backgroundColor: palette.card,
  },
}));
