import { StyleSheet, View } from 'react-native';

import { CONTROL_HEIGHT, space } from '../../theme/tokens';
import Icon from './Icon';
import Touchable from './Touchable';
import AppText from './AppText';

const ICON_COLUMN = 24;

export default function ListRow({ icon, label, detail, danger, trailing, ...tap }) {
  const tone = danger ? 'danger' : 'ink';
  return (
    <Touchable label={detail ? `${label}, ${detail}` : label} style={styles.row} {...tap}>
      {icon && <Icon name={icon} tone={tone} style={styles.icon} />}
      <View style={styles.texts}>
        <AppText variant="strong" tone={tone}>
          {label}
        </AppText>
        {Boolean(detail) && (
          <AppText variant="meta" tone="inkSoft">
            {detail}
          </AppText>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xs,
  },
  icon: { width: ICON_COLUMN, textAlign: 'center' },
  texts: { flex: 1 },
});
