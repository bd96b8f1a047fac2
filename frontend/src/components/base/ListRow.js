import { StyleSheet, View } from 'react-native';

import { CONTROL_HEIGHT, space } from '../../theme/tokens';
import Icon from './Icon';
import Tap from './Tap';
import Txt from './Txt';

const ICON_COLUMN = 24;

export default function ListRow({ icon, label, detail, danger, trailing, ...tap }) {
  const tone = danger ? 'danger' : 'ink';
  return (
    <Tap label={detail ? `${label}, ${detail}` : label} style={styles.row} {...tap}>
      {icon && <Icon name={icon} tone={tone} style={styles.icon} />}
      <View style={styles.texts}>
        <Txt variant="strong" tone={tone}>
          {label}
        </Txt>
        {Boolean(detail) && (
          <Txt variant="meta" tone="inkSoft">
            {detail}
          </Txt>
        )}
      </View>
      {trailing}
    </Tap>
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
