import { Text } from 'react-native';

import { usePalette } from '../../theme/ThemeContext';
import { type } from '../../theme/tokens';

const HEADINGS = ['hero', 'title'];

/** `variant` names an entry of the type scale, and `tone` a colour of the palette. */
export default function AppText({ variant = 'body', tone = 'ink', centered, style, ...rest }) {
  const palette = usePalette();
  return (
    <Text
      role={HEADINGS.includes(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={1.6}
      style={[type[variant], { color: palette[tone], textAlign: centered ? 'center' : 'left' }, style]}
      {...rest}
    />
  );
}
