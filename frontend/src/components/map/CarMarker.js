import { memo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useMapColors } from '../../theme/map-colors';
import { themedStyles } from '../../theme/ThemeContext';
import { radius } from '../../theme/tokens';
import Icon from '../base/Icon';
import { squareAround } from './label-layout';
import SpotAnchor from './SpotAnchor';

const LEVELS = { faded: 3, other: 4, me: 5, found: 6 };
/** The arrow of the icon font points north-east. */
const GLYPH_TURN_DEG = 45;

/** A car's dot, with an arrow turned to its heading. */
function CarMarker({ scene, userId, name, isMe, faded, found }) {
  const styles = useStyles();
  const colors = useMapColors();
  const turnDeg = useStore(scene.store, ({ turns }) => turns[userId]);
  const dot = useStore(scene.store, ({ sizes }) => sizes.dot);
  const kind = isMe ? 'me' : faded ? 'faded' : 'other';
  return (
    <SpotAnchor
      scene={scene}
      userId={userId}
      box={squareAround({ x: 0, y: 0 }, dot / 2)}
      level={LEVELS[found ? 'found' : kind]}
    >
      <View
        testID="car-marker"
        role="img"
        aria-label={name}
        style={[styles.dot, { backgroundColor: colors.car }, styles[kind]]}
      >
        <Icon
          name={turnDeg == null ? 'circle' : 'location-arrow'}
          size={dot * (turnDeg == null ? 0.3 : 0.5)}
          tone={isMe ? 'onAccent' : 'onSolid'}
          style={{ transform: [{ rotate: `${(turnDeg ?? 0) - GLYPH_TURN_DEG}deg` }] }}
        />
      </View>
    </SpotAnchor>
  );
}

export default memo(CarMarker);

const useStyles = themedStyles((palette) => ({
  dot: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2.5,
    borderColor: palette.onSolid,
  },
  me: { backgroundColor: palette.accent, borderColor: palette.onAccent },
  faded: { backgroundColor: palette.mutedSolid },
}));
