import { View } from 'react-native';

import { themedStyles } from '../../theme/ThemeContext';
import { radius, space, TOUCH_TARGET } from '../../theme/tokens';
import Touchable from './Touchable';
import AppText from './AppText';

/** `options` is a list of `{ value, label }`. */
export default function Segmented({ label, options, value, onChange, style }) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <AppText variant="strong" tone={chosen ? 'onAction' : 'inkSoft'} centered>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    flexDirection: 'row',
    padding: space.hair,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.well,
  },
  segment: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.lg,
  },
  chosen: { backgroundColor: palette.action },
}));
