import { isInBounds } from '@convoy/core/geo/bounds';
import { Platform } from 'react-native';

import useMapInfo from '../../hooks/live/useMapInfo';
import useShown from '../../hooks/live/useShown';
import { convoy } from '../../services/convoy';
import { useMapColors } from '../../theme/map-colors';
import { radius, space } from '../../theme/tokens';
import AppText from '../base/AppText';

const OPEN_STREET_MAP = '© OpenStreetMap contributors';

// A phone draws its maker's map, and only the browser's ground is blank.
const OFF_MAP = Platform.OS === 'web' ? 'This server has no map here' : 'This server has no routes here';

/**
 * Routes come from the same data on every platform, so the phone's own map carries the credit too. On the map of a
 * drive, a car beyond that data is told so.
 */
export default function MapCredit({ ofDrive, style }) {
  const { name: color, ground: backgroundColor } = useMapColors();
  const info = useMapInfo();
  const isOffMap = useShown(
    convoy.recorder.store,
    ({ fix }) => Boolean(ofDrive && info && fix) && !isInBounds(info.bounds, fix),
  );
  const credit = info?.credit ?? OPEN_STREET_MAP;
  // Real data may still be in view near its edge, and keeps its credit.
  const text = isOffMap ? [OFF_MAP, !info.sample && credit].filter(Boolean).join(' · ') : credit;
  const backing = { color, backgroundColor, borderRadius: radius.round, paddingHorizontal: space.xs };
  return (
    <AppText variant="credit" numberOfLines={1} maxFontSizeMultiplier={1} style={[backing, style]}>
      {text}
    </AppText>
  );
}
