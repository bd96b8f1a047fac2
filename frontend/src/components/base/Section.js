import { StyleSheet, View } from 'react-native';

import { space } from '../../theme/tokens';
import AppText from './AppText';

export default function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <AppText variant="label" role="heading" tone="inkSoft">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.md, marginTop: space.sm } });
