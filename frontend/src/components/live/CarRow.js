import { View } from 'react-native';

import { themedStyles } from '../../theme/ThemeContext';
import { corner, space } from '../../theme/tokens';
import Pill from '../base/Pill';
import Tap from '../base/Tap';
import Txt from '../base/Txt';
import { ROW_TEXT_SCALE } from './SlidingRows';

const LINE = { numberOfLines: 1, maxFontSizeMultiplier: ROW_TEXT_SCALE };

/** The shape of a row in both tabs: a `lead`, a name and badge over a detail, and a figure over a note. */
export default function CarRow({
  lead,
  name,
  badge,
  detail,
  figure,
  note,
  mine,
  warned,
  found,
  spokenLead,
  ...tap
}) {
  const styles = useStyles();
  const [tone, softTone] = warned ? ['onWarningTint', 'onWarningTint'] : ['ink', 'inkSoft'];
  return (
    <Tap
      label={[spokenLead, name, badge?.label, figure, note, detail].filter(Boolean).join(', ')}
      accessibilityHint="Finds this car on the map"
      style={[styles.row, mine && styles.mine, warned && styles.warned, found && styles.found]}
      {...tap}
    >
      <View style={styles.lead}>{lead}</View>
      <View style={styles.lines}>
        <View style={styles.line}>
          <Txt variant="strong" tone={tone} {...LINE} style={styles.yielding}>
            {name}
          </Txt>
          {badge && <Pill {...badge} />}
          <Txt variant="gap" tone={tone} {...LINE} style={styles.figure}>
            {figure}
          </Txt>
        </View>
        <View style={styles.line}>
          <Txt variant="meta" tone={softTone} {...LINE} style={styles.yielding}>
            {detail}
          </Txt>
          <Txt variant="meta" tone={softTone} {...LINE} style={styles.figure}>
            {note}
          </Txt>
        </View>
      </View>
    </Tap>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.xs,
    paddingRight: space.sm + space.hair,
    borderRadius: corner.md,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  mine: { backgroundColor: palette.highlight },
  warned: { backgroundColor: palette.warningTint },
  found: { borderColor: palette.action },
  lead: { width: space.xxl + space.hair, alignItems: 'center' },
  lines: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs + space.hair },
  yielding: { flexShrink: 1 },
  figure: { flexShrink: 0, marginLeft: 'auto', fontVariant: ['tabular-nums'] },
}));
