import { StyleSheet, View } from 'react-native';

import { space } from '../../theme/tokens';
import Txt from './Txt';

export default function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <Txt variant="label" role="heading" tone="inkSoft">
        {title}
      </Txt>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.md, marginTop: space.sm } });
