import { View } from 'react-native';

import { themedStyles } from '../../theme/ThemeContext';
import { CONTENT_WIDTH, corner, lift, space, TAB_BAR_HEIGHT } from '../../theme/tokens';
import Icon from '../base/Icon';
import Tap from '../base/Tap';
import Txt from '../base/Txt';

export default function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();
  return (
    <View style={[styles.dock, { bottom: Math.max(insets.bottom, space.md) }]}>
      <View role="tablist" style={styles.bar}>
        {state.routes.map(({ key, name }, index) => {
          const chosen = index === state.index;
          const tone = chosen ? 'action' : 'inkSoft';
          return (
            <Tap
              key={key}
              role="tab"
              label={name}
              aria-selected={chosen}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, chosen && styles.chosen]}
            >
              <Icon name={descriptors[key].options.icon} size={20} tone={tone} />
              <Txt variant="tag" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {name}
              </Txt>
            </Tap>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  dock: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: CONTENT_WIDTH - 2 * space.lg,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    padding: space.xs + space.hair,
    borderRadius: corner.lg,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
    ...lift.floating,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.hair, borderRadius: corner.md },
  chosen: { backgroundColor: palette.highlight },
}));
