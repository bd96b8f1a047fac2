import { View } from 'react-native';

import { themedStyles } from '../../theme/ThemeContext';
import { corner, space, TOUCH_TARGET } from '../../theme/tokens';
import Tap from './Tap';
import Txt from './Txt';

/** `options` is a list of `{ value, label }`. */
export default function Segmented({ label, options, value, onChange, style }) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tap
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <Txt variant="strong" tone={chosen ? 'onAction' : 'inkSoft'} centered>
              {option.label}
            </Txt>
          </Tap>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    flexDirection: 'row',
    padding: space.hair,
    borderRadius: corner.lg,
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
    borderRadius: corner.lg,
  },
  chosen: { backgroundColor: palette.action },
}));
