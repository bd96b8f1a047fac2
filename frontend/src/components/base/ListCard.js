import { StyleSheet } from 'react-native';

import { space } from '../../theme/tokens';
import Card from './Card';

/** A Card of rows, which bring their own spacing. */
export default function ListCard(props) {
  return <Card style={styles.list} {...props} />;
}

const styles = StyleSheet.create({ list: { gap: 0, paddingVertical: space.sm } });
