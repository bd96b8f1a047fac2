import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import useCarMark from '../../hooks/live/useCarMark';
import { useCarName } from '../../hooks/live/useMember';
import useShown from '../../hooks/live/useShown';
import useUnits from '../../hooks/useUnits';
import { convoy } from '../../services/convoy';
import { usePalette } from '../../theme/ThemeContext';
import { radius, shadows, space } from '../../theme/tokens';
import AppText from '../base/AppText';
import Icon from '../base/Icon';
import Touchable from '../base/Touchable';
import { MARK_LOOKS } from '../map/mark-looks';
import { distanceFromMe } from './car-words';

const PLAIN = { ground: 'card', tone: 'ink' };

/** Points from the edge of the map to a car that is out of sight, if the scene has given it a pointer. */
function EdgePointer({ scene, userId, onFind }) {
  const pointer = useStore(scene.store, ({ pointers }) => pointers[userId]);
  return pointer ? <Pointer {...{ pointer, userId, onFind }} /> : null;
}

function Pointer({ pointer: { x, y, width, height, turnDeg, others }, userId, onFind }) {
  const palette = usePalette();
  const units = useUnits();
  const name = useCarName(userId);
  const mark = useCarMark(userId);
  const distance = useShown(
    convoy.live.cars,
    ({ rows }) => rows[userId] && distanceFromMe(rows[userId], units),
  );
  const { ground, tone } = mark ? MARK_LOOKS[mark.status] : PLAIN;
  const line = { tone, numberOfLines: 1, allowFontScaling: false };
  return (
    <Touchable
      testID="edge-pointer"
      label={[`Find ${name}`, mark?.label, distance, others > 0 && `and ${others} more that way`]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onFind(userId)}
      style={[
        styles.pointer,
        { left: x, top: y, width, height, backgroundColor: palette[ground], borderColor: palette.outline },
      ]}
    >
      <Icon name="arrow-up" size={18} tone={tone} style={{ transform: [{ rotate: `${turnDeg}deg` }] }} />
      <View style={styles.words}>
        <View style={styles.line}>
          {mark && <Icon name={mark.icon} size={10} tone={tone} />}
          <AppText variant="smallMark" {...line} style={styles.name}>
            {name}
          </AppText>
          {others > 0 && <AppText variant="smallMark" {...line} style={styles.count}>{`+${others}`}</AppText>}
        </View>
        {distance && (
          <AppText variant="strong" {...line} style={styles.distance}>
            {distance}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

export default memo(EdgePointer);

const styles = StyleSheet.create({
  pointer: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderRadius: radius.round,
    borderWidth: 1,
    ...shadows.card,
  },
  words: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.hair + 1 },
  name: { flexShrink: 1 },
  count: { flexShrink: 0 },
  distance: { lineHeight: 19, fontVariant: ['tabular-nums'] },
});
