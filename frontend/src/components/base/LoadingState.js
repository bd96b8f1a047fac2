import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { usePalette } from '../../theme/ThemeContext';
import { space } from '../../theme/tokens';
import AppText from './AppText';

export default function LoadingState({ text = 'Loading…' }) {
  return (
    <View style={styles.waiting}>
      <ActivityIndicator aria-label={text} color={usePalette().action} />
      <AppText variant="meta" tone="inkSoft" centered>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ waiting: { alignItems: 'center', gap: space.sm, padding: space.xxl } });
