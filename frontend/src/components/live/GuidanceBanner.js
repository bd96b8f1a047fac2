import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import useShown from '../../hooks/live/useShown';
import useSize from '../../hooks/live/useSize';
import useUnits from '../../hooks/useUnits';
import { convoy } from '../../services/convoy';
import { themedStyles } from '../../theme/ThemeContext';
import { radius, shadows, space } from '../../theme/tokens';
import RoundButton from '../base/RoundButton';
import AppText from '../base/AppText';
import Figure from './Figure';
import { guidanceWords } from './guidance-words';
import ManeuverIcon from './ManeuverIcon';

/** Any narrower, as beside the open sheet of a small phone on its side, and the distance would be cut. */
const ROOM_FOR_MUTE = 280;

function useGuidanceWords() {
  const units = useUnits();
  const lost = useShown(convoy.guide.store, ({ mode }) => mode === 'backToLine');
  const me = useShown(
    convoy.recorder.store,
    useShallow(({ fix }) => ({ hasFix: Boolean(fix), headingDeg: lost ? fix?.headingDeg : null })),
  );
  return useShown(
    convoy.guide.store,
    useShallow((guide) => guidanceWords(guide, me, units)),
  );
}

/** The next maneuver, or `instead` when there is nowhere to guide to. */
export default function GuidanceBanner({ instead, menuLabel, onMenu }) {
  const styles = useStyles();
  const muted = useShown(convoy.settings.store, (settings) => settings.muted);
  const words = useGuidanceWords();
  const [size, onLayout] = useSize();
  const mutable = !instead && !(size?.width < ROOM_FOR_MUTE);
  const { distance, title, text, ...icon } = instead ?? words;
  return (
    <View testID="guidance" onLayout={onLayout} style={styles.banner}>
      <ManeuverIcon {...icon} />
      <View style={styles.words}>
        <View style={styles.firstLine}>
          {distance ? (
            <Figure text={distance} tone="onHeader" style={styles.headline} />
          ) : (
            <AppText variant="value" tone="onHeader" maxFontSizeMultiplier={1.15} style={styles.headline}>
              {title}
            </AppText>
          )}
          {mutable && (
            <RoundButton
              kind="bare"
              icon={muted ? 'volume-xmark' : 'volume-high'}
              label={muted ? 'Unmute guidance' : 'Mute guidance'}
              onPress={() => convoy.settings.update({ muted: !muted })}
            />
          )}
          <RoundButton kind="bare" icon="ellipsis" label={menuLabel} onPress={onMenu} />
        </View>
        <AppText tone="onHeader" numberOfLines={2} maxFontSizeMultiplier={1.3} style={styles.text}>
          {text}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.md,
    paddingRight: space.sm,
    paddingTop: space.xs,
    paddingBottom: space.md,
    borderRadius: radius.lg,
    backgroundColor: palette.header,
    ...shadows.floating,
  },
  words: { flex: 1 },
  firstLine: { flexDirection: 'row', alignItems: 'center' },
  headline: { flex: 1 },
  text: { marginTop: -space.xs, lineHeight: 20, pointerEvents: 'none' },
}));
