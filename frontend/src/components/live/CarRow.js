import { View } from 'react-native';

import { themedStyles } from '../../theme/ThemeContext';
import { radius, space } from '../../theme/tokens';
import Icon from '../base/Icon';
import Pill from '../base/Pill';
import Touchable from '../base/Touchable';
import AppText from '../base/AppText';
import { GUIDE_LABEL } from './car-words';
import { ROW_TEXT_SCALE } from './SlidingRows';

const LINE = { numberOfLines: 1, maxFontSizeMultiplier: ROW_TEXT_SCALE };

/**
 * The shape of a row in both tabs: a `lead`, a name and badge over a detail, and a figure over a note.
 * With `onGuide`, a button for that stands in place of the figure and the note, and the badge shrinks to its icon.
 */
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
  onGuide,
  ...tap
}) {
  const styles = useStyles();
  const [tone, softTone] = warned ? ['onWarningTint', 'onWarningTint'] : ['ink', 'inkSoft'];
  return (
    <View style={styles.slot}>
      <Touchable
        label={[spokenLead, name, badge?.label, figure, note, detail].filter(Boolean).join(', ')}
        accessibilityHint="Finds this car on the map"
        style={[styles.row, mine && styles.mine, warned && styles.warned, found && styles.found]}
        {...tap}
      >
        <View style={styles.lead}>{lead}</View>
        <View style={styles.lines}>
          <View style={styles.line}>
            <AppText variant="strong" tone={tone} {...LINE} style={styles.yielding}>
              {name}
            </AppText>
            {badge && (onGuide && badge.icon ? <Icon name={badge.icon} size={14} /> : <Pill {...badge} />)}
            <AppText variant="gap" tone={tone} {...LINE} style={styles.figure}>
              {!onGuide && figure}
            </AppText>
          </View>
          <View style={styles.line}>
            <AppText variant="meta" tone={softTone} {...LINE} style={styles.yielding}>
              {detail}
            </AppText>
            <AppText variant="meta" tone={softTone} {...LINE} style={styles.figure}>
              {!onGuide && note}
            </AppText>
          </View>
        </View>
      </Touchable>
      {onGuide && (
        <Touchable label={GUIDE_LABEL} onPress={onGuide} style={styles.guide}>
          <AppText variant="mark" tone="onAction" centered allowFontScaling={false}>
            {GUIDE_LABEL}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  slot: { flex: 1, flexDirection: 'row', gap: space.xs },
  guide: {
    width: 84,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
    backgroundColor: palette.action,
  },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.xs,
    paddingRight: space.sm + space.hair,
    borderRadius: radius.md,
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
