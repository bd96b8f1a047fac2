import { View } from 'react-native';

import { themedStyles } from '../../theme/ThemeContext';
import { space } from '../../theme/tokens';
import AppText from '../base/AppText';
import Icon from '../base/Icon';

export const BADGE_SIZE = 26;

/** A stop's number, or the destination's flag: the same in a list and on a map. */
export default function StopBadge({ number, isDestination }) {
  const styles = useStyles();
  return (
    <View testID="stop-badge" style={styles.badge}>
      {isDestination ? (
        <Icon name="flag-checkered" size={12} tone="onAction" />
      ) : (
        <AppText variant="mark" tone="onAction" maxFontSizeMultiplier={1}>
          {number}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: space.sm,
    borderWidth: 1,
    borderColor: palette.card,
    backgroundColor: palette.action,
  },
}));
