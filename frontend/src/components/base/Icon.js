import FontAwesome6 from '@expo/vector-icons/FontAwesome6';

import { usePalette } from '../../theme/ThemeContext';

export default function Icon({ name, size = 18, tone = 'ink', solid = true, style }) {
  const palette = usePalette();
  return (
    <FontAwesome6 aria-hidden solid={solid} name={name} size={size} color={palette[tone]} style={style} />
  );
}
