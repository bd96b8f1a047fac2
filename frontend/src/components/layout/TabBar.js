import { View } from 'react-native';

import { themedStyles } from '../../theme/ThemeContext';
import { CONTENT_WIDTH, radius, shadows, space, TAB_BAR_HEIGHT } from '../../theme/tokens';
import Icon from '../base/Icon';
import Touchable from '../base/Touchable';
import AppText from '../base/AppText';

export default function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();
  return (
    <View style={[styles.dock, { bottom: Math.max(insets.bottom, space.md) }]}>
      <View role="tablist" style={styles.bar}>
        {state.routes.map(({ key, name }, index) => {
          const chosen = index === state.index;
          const tone = chosen ? 'action' : 'inkSoft';
          return (
            <Touchable
              key={key}
              role="tab"
              label={name}
              aria-selected={chosen}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, chosen && styles.chosen]}
            >
              <Icon name={descriptors[key].options.icon} size={20} tone={tone} />
              <AppText variant="tag" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {name}
              </AppText>
            </Touchable>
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
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
    ...shadows.floating,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.hair, borderRadius: radius.md },
  chosen: { backgroundColor: palette.highlight },
}));
