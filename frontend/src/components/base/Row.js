import { StyleSheet, View } from 'react-native';

import { space } from '../../theme/tokens';

/** For the child of a Row that takes the spare width. */
export const GROW = { flex: 1 };

export default function Row({ style, ...rest }) {
  return <View style={[styles.row, style]} {...rest} />;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: space.md } });
