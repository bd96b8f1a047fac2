import useMapInfo from '../../hooks/live/useMapInfo';
import { useMapColors } from '../../theme/map-colors';
import { radius, space } from '../../theme/tokens';
import AppText from '../base/AppText';

const OPEN_STREET_MAP = '© OpenStreetMap contributors';

/** Routes come from the same data on every platform, so the phone's own map carries the credit too. */
export default function MapCredit({ style }) {
  const { name: color, ground: backgroundColor } = useMapColors();
  const credit = useMapInfo()?.credit ?? OPEN_STREET_MAP;
  const backing = { color, backgroundColor, borderRadius: radius.round, paddingHorizontal: space.xs };
  return (
    <AppText variant="credit" numberOfLines={1} maxFontSizeMultiplier={1} style={[backing, style]}>
      {credit}
    </AppText>
  );
}
