import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { usePalette } from '../../theme/ThemeContext';
import { space } from '../../theme/tokens';
import Txt from './Txt';

export default function Waiting({ text = 'Loading…' }) {
  return (
    <View style={styles.waiting}>
      <ActivityIndicator aria-label={text} color={usePalette().action} />
      <Txt variant="meta" tone="inkSoft">
        {text}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({ waiting: { alignItems: 'center', gap: space.sm, padding: space.xxl } });
