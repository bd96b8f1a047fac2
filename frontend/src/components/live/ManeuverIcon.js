import { memo } from 'react';
import { View } from 'react-native';

import { themedStyles } from '../../theme/ThemeContext';
import { radius } from '../../theme/tokens';
import Icon from '../base/Icon';
import AppText from '../base/AppText';
import { GRID, strokesOf } from './maneuver-shapes';

const PEN = 5.5;
const GLYPHS = {
  arrive: 'flag-checkered',
  stop: 'location-dot',
  ferry: 'ferry',
  waiting: 'satellite-dish',
  noRoute: 'compass',
  solo: 'car-side',
};

function strokeStyle([[fromX, fromY], [toX, toY]]) {
  const width = Math.hypot(toX - fromX, toY - fromY) + PEN;
  return {
    left: (fromX + toX - width) / 2,
    top: (fromY + toY - PEN) / 2,
    width,
    transform: [{ rotate: `${Math.atan2(toY - fromY, toX - fromX)}rad` }],
  };
}

/** The picture of a `turn`. Icon fonts have no forks, ramps or roundabouts, so these are drawn from strokes. */
function ManeuverIcon({ turn, exit, exitDeg, drivingSide, turnDeg = 0 }) {
  const styles = useStyles();
  const { strong, faint, centre } = strokesOf(turn, drivingSide, exitDeg);
  const draw = (strokes, ink) =>
    strokes.map((stroke, i) => <View key={i} style={[styles.stroke, ink, strokeStyle(stroke)]} />);
  return (
    <View aria-hidden style={[styles.icon, { transform: [{ rotate: `${turnDeg}deg` }] }]}>
      {GLYPHS[turn] ? (
        <Icon name={GLYPHS[turn]} size={32} tone="accent" />
      ) : (
        <>
          {draw(faint, styles.faint)}
          {draw(strong, styles.strong)}
        </>
      )}
      {turn === 'roundabout' && (
        <AppText
          variant="mark"
          tone="onHeader"
          allowFontScaling={false}
          style={{ left: centre[0] - GRID / 2, top: centre[1] - GRID / 2 }}
        >
          {exit}
        </AppText>
      )}
    </View>
  );
}

export default memo(ManeuverIcon);

const useStyles = themedStyles((palette) => ({
  icon: { width: GRID, height: GRID, alignItems: 'center', justifyContent: 'center' },
  stroke: { position: 'absolute', height: PEN, borderRadius: radius.round },
  strong: { backgroundColor: palette.accent },
  faint: { backgroundColor: palette.headerControl },
}));
