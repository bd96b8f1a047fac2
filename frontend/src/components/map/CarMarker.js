import { memo, useEffect } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useMapColors } from '../../theme/map-colors';
import { themedStyles } from '../../theme/ThemeContext';
import { radius } from '../../theme/tokens';
import Icon from '../base/Icon';
import CarLabel from './CarLabel';
import { boxAround, nearestEdge, squareAround } from './label-layout';
import MapAnchor from './MapAnchor';
import { labelSize } from './mark-sizes';

const LEVELS = { faded: 200, other: 400, marked: 600, me: 800, found: 1000 };
const LEVELS_PER_KIND = 190;
const STEM_WIDTH = 1.5;
/** The arrow of the icon font points north-east. */
const GLYPH_TURN_DEG = 45;

/** Only this renders as the car glides. Its children, and so Android's picture of them, stay as they are. */
function GlidingAnchor({ scene, userId, ...anchor }) {
  const pose = useStore(scene.store, ({ poses }) => poses[userId]);
  return pose ? <MapAnchor point={pose} {...anchor} /> : null;
}

/** A line from the car at (0, 0) to `end`, as a level box that is turned about its middle. */
function stemTo(end) {
  const width = Math.hypot(end.x, end.y);
  return {
    box: { x: (end.x - width) / 2, y: (end.y - STEM_WIDTH) / 2, width, height: STEM_WIDTH },
    transform: [{ rotate: `${Math.atan2(end.y, end.x)}rad` }],
  };
}

/**
 * A car's dot and arrow and, given a `detail`, its label. They are one marker, so that a move is one native call.
 * `mark` is one of car-marks.js.
 */
function CarMarker({ scene, userId, name, place, detail, mark, isMe, faded, found }) {
  const styles = useStyles();
  const colors = useMapColors();
  const turnDeg = useStore(scene.store, ({ poses }) => poses[userId]?.turnDeg);
  const offset = useStore(scene.store, ({ labels }) => detail && labels[userId]);
  const sizes = useStore(scene.store, (state) => state.sizes);
  useEffect(() => scene.setMarked(userId, Boolean(mark)), [scene, userId, mark]);

  const kind = isMe ? 'me' : faded ? 'faded' : mark?.status === 'danger' ? 'marked' : 'other';
  const dotBox = squareAround({ x: 0, y: 0 }, sizes.dot / 2);
  const labelBox = offset && { ...offset, ...labelSize(sizes, Boolean(mark)) };
  const stem = offset && stemTo(nearestEdge(offset, offset));
  const box = offset ? boxAround(dotBox, labelBox) : dotBox;
  const within = ({ x, y, width, height }) => ({ left: x - box.x, top: y - box.y, width, height });
  // A long stem passes under the labels of nearer cars, not across them.
  const level = LEVELS[found ? 'found' : kind] - Math.min(LEVELS_PER_KIND, Math.round(stem?.box.width ?? 0));

  return (
    <GlidingAnchor scene={scene} userId={userId} box={box} level={level}>
      {stem && <View style={[styles.stem, within(stem.box), { transform: stem.transform }]} />}
      <View
        testID="car-marker"
        role="img"
        aria-label={name}
        style={[styles.dot, within(dotBox), { backgroundColor: colors.car }, styles[kind]]}
      >
        <Icon
          name={turnDeg == null ? 'circle' : 'location-arrow'}
          size={sizes.dot * (turnDeg == null ? 0.3 : 0.5)}
          tone={isMe ? 'onAccent' : 'onSolid'}
          style={{ transform: [{ rotate: `${(turnDeg ?? 0) - GLYPH_TURN_DEG}deg` }] }}
        />
      </View>
      {labelBox && (
        <View style={[styles.labelRoom, within(labelBox)]}>
          <CarLabel
            {...{ place, name, detail, mark, isMe, found, sizes }}
            onWidth={(width) => scene.setLabelWidth(userId, width)}
          />
        </View>
      )}
    </GlidingAnchor>
  );
}

export default memo(CarMarker);

const useStyles = themedStyles((palette) => ({
  stem: { position: 'absolute', backgroundColor: palette.outline },
  labelRoom: { position: 'absolute' },
  dot: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2.5,
    borderColor: palette.onSolid,
  },
  me: { backgroundColor: palette.accent, borderColor: palette.onAccent },
  marked: { backgroundColor: palette.dangerSolid },
  faded: { backgroundColor: palette.mutedSolid },
}));
