import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../theme/ThemeContext';
import { radius, space } from '../../theme/tokens';
import Icon from './Icon';
import { TINTS } from './tints';
import AppText from './AppText';

export default function Pill({ label, icon, status = 'neutral', style }) {
  const { ground, tone } = TINTS[status];
  return (
    <View style={[styles.pill, { backgroundColor: usePalette()[ground] }, style]}>
      {icon && <Icon name={icon} size={11} tone={tone} />}
      <AppText variant="tag" tone={tone} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.hair + 1,
    borderRadius: radius.round,
  },
});
