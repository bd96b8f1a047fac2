import { View } from 'react-native';

import { themedStyles } from '../../theme/ThemeContext';
import { radius, space } from '../../theme/tokens';
import Icon from './Icon';
import AppText from './AppText';

const BADGE_SIZE = 64;

/** What stands in place of an empty list: what is missing, and what to do next. */
export default function EmptyState({ icon, title, text }) {
  const styles = useStyles();
  return (
    <View style={styles.blank}>
      <View style={styles.badge}>
        <Icon name={icon} size={26} tone="onAccent" />
      </View>
      <AppText variant="heading" centered>
        {title}
      </AppText>
      <AppText variant="meta" tone="inkSoft" centered>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  blank: { alignItems: 'center', gap: space.sm, padding: space.xl },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: palette.accent,
  },
}));
