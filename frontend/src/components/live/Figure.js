import { StyleSheet } from 'react-native';

import { type } from '../../theme/tokens';
import AppText from '../base/AppText';

/** A figure such as "420 m", read at a glance: the number large and its unit smaller. */
export default function Figure({ text, tone, style, ...rest }) {
  const parts = text.split(/( [a-z/]+)/);
  return (
    <AppText
      variant="figure"
      tone={tone}
      numberOfLines={1}
      maxFontSizeMultiplier={1.15}
      style={style}
      {...rest}
    >
      {parts.map((part, i) =>
        i % 2 ? (
          <AppText key={i} variant="value" tone={tone} maxFontSizeMultiplier={1.15} style={styles.unit}>
            {part}
          </AppText>
        ) : (
          part
        ),
      )}
    </AppText>
  );
}

// A nested text with a line height of its own would set that of the whole line on a phone.
const styles = StyleSheet.create({ unit: { lineHeight: type.figure.lineHeight } });
