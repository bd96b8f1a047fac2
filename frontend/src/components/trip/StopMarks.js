import { legsOf } from '@convoy/core/planning/edits';
import { View } from 'react-native';

import { themedStyles } from '../../theme/ThemeContext';
import { radius } from '../../theme/tokens';
import MapAnchor from '../map/MapAnchor';
import StopBadge, { BADGE_SIZE } from './StopBadge';

const VIA_SIZE = 12;
/** More, as from a GPX track, would only hide the line that they make. */
const MOST_VIAS_SHOWN = 12;

const boxOf = (size) => ({ x: -size / 2, y: -size / 2, width: size, height: size });

/** For a PlainMap: numbered stops, and a dot for each via point. */
export default function StopMarks({ stops }) {
  const styles = useStyles();
  const legs = legsOf(stops);
  const vias = legs.flatMap((leg) => leg.vias);
  return (
    <>
      {vias.length <= MOST_VIAS_SHOWN &&
        vias.map((via, index) => (
          <MapAnchor key={index} point={via} box={boxOf(VIA_SIZE)} level={0}>
            <View style={styles.via} />
          </MapAnchor>
        ))}
      {legs.map(({ stop }, index) => (
        <MapAnchor key={index} point={stop} box={boxOf(BADGE_SIZE)} level={1}>
          <StopBadge number={index + 1} isDestination={index === legs.length - 1} />
        </MapAnchor>
      ))}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  via: {
    flex: 1,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: palette.action,
    backgroundColor: palette.card,
  },
}));
