import { memo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { themedStyles } from '../../theme/ThemeContext';
import { radius, space } from '../../theme/tokens';
import AppText from '../base/AppText';
import { nearestEdge } from './label-layout';
import SpotAnchor from './SpotAnchor';

const STEM_WIDTH = 1.5;
const LEVELS = { stem: 2, label: 7 };

/** A line from the car at (0, 0) to `end`, in a box just large enough for it. */
function stemTo(end) {
  const length = Math.hypot(end.x, end.y);
  const [width, height] = [Math.abs(end.x) + 2 * STEM_WIDTH, Math.abs(end.y) + 2 * STEM_WIDTH];
  return {
    box: { x: (end.x - width) / 2, y: (end.y - height) / 2, width, height },
    style: {
      left: (width - length) / 2,
      top: (height - STEM_WIDTH) / 2,
      width: length,
      transform: [{ rotate: `${Math.atan2(end.y, end.x)}rad` }],
    },
  };
}

/** Place, name and speed beside a car. Each is a text of its own, so a right-to-left name cannot reorder the figures. */
function CarLabel({ scene, userId, place, name, detail, isMe, found }) {
  const styles = useStyles();
  const offset = useStore(scene.store, ({ labels }) => labels[userId]);
  const { label, nameWidth, tight } = useStore(scene.store, ({ sizes }) => sizes);
  if (!offset) return null;

  const stem = stemTo(nearestEdge(offset, offset));
  const tone = isMe ? 'onAccent' : found ? 'onAction' : 'ink';
  const text = { variant: tight ? 'smallMark' : 'mark', tone, numberOfLines: 1, allowFontScaling: false };
  const measure = ({ nativeEvent: { layout } }) =>
    layout.width > 0 && scene.setLabelWidth(userId, Math.ceil(layout.width));
  return (
    <>
      <SpotAnchor scene={scene} userId={userId} box={stem.box} level={LEVELS.stem}>
        <View style={[styles.stem, stem.style]} />
      </SpotAnchor>
      <SpotAnchor scene={scene} userId={userId} box={{ ...offset, ...label }} level={LEVELS.label}>
        <View
          testID="car-label"
          onLayout={measure}
          style={[styles.label, tight && styles.tight, found && styles.found, isMe && styles.mine]}
        >
          {place != null && (
            <AppText {...text} style={styles.figure}>
              {tight ? place : `${place} ·`}
            </AppText>
          )}
          <AppText {...text} style={[styles.name, { maxWidth: nameWidth }]}>
            {name}
          </AppText>
          <AppText {...text} style={styles.figure}>{`· ${detail}`}</AppText>
        </View>
      </SpotAnchor>
    </>
  );
}

export default memo(CarLabel);

const useStyles = themedStyles((palette) => ({
  stem: { position: 'absolute', height: STEM_WIDTH, backgroundColor: palette.outline },
  label: {
    flex: 1,
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm + space.hair,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: palette.grip,
    backgroundColor: palette.card,
  },
  tight: { gap: space.hair + 1, paddingHorizontal: space.xs + 1 },
  figure: { flexShrink: 0 },
  name: { flexShrink: 1 },
  found: { backgroundColor: palette.action, borderColor: palette.action },
  mine: { backgroundColor: palette.accent, borderColor: palette.onAccent },
}));
