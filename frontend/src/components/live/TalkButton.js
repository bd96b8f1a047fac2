import { useEffect } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { device } from '../../device/device';
import { useCarName } from '../../hooks/live/useMember';
import useSecondsLeft from '../../hooks/live/useSecondsLeft';
import useShown from '../../hooks/live/useShown';
import { convoy } from '../../services/convoy';
import { themedStyles, usePalette } from '../../theme/ThemeContext';
import { radius, shadows, space, TOUCH_TARGET } from '../../theme/tokens';
import Icon from '../base/Icon';
import Touchable from '../base/Touchable';
import AppText from '../base/AppText';
import { TALK_SIZE } from './driving-frame';
import { holdHandlers } from './hold-handlers';
import { talkLook } from './talk-look';

const { talk } = convoy;
const HOLD = holdHandlers(talk);
const BUBBLE_WIDTH = 124;

export default function TalkButton() {
  const styles = useStyles();
  const palette = usePalette();
  const channel = useShown(
    talk.store,
    useShallow((state) => state),
  );
  const { status, speakerId, endsAt } = channel;
  const speakerName = useCarName(speakerId);
  const secondsLeft = useSecondsLeft(status === 'talking' ? endsAt : null);
  useEffect(() => () => void talk.release(), []);
  if (status === 'closed') return null;

  const { ground, ring, tone, icon, caption, label, disabled, wordy, link, aside } = talkLook({
    ...channel,
    speakerName,
    secondsLeft,
  });
  const held = status === 'talking' || status === 'requesting';
  const words = { variant: 'mark', centered: true, maxFontSizeMultiplier: 1.1 };
  return (
    <View style={styles.corner}>
      {/* A thumb hides the button's own caption, so what matters while it is held shows beside it. */}
      {Boolean(aside) && (
        <View role={held ? 'timer' : 'alert'} style={styles.bubble}>
          <AppText {...words} tone="onAction">
            {aside}
          </AppText>
        </View>
      )}
      <View
        testID="talk-button"
        accessible
        role="button"
        tabIndex={0}
        aria-label={label}
        aria-disabled={disabled}
        // VoiceOver's double tap cannot be held, so it switches talking on and off.
        onAccessibilityTap={held ? talk.release : talk.press}
        {...HOLD}
        style={[styles.button, { backgroundColor: palette[ground], borderColor: palette[ring] }]}
      >
        <View style={[styles.face, link && styles.aboveLink]}>
          <Icon name={icon} size={wordy ? 24 : 32} tone={tone} />
          <AppText
            {...words}
            variant={wordy ? 'tag' : 'mark'}
            tone={tone}
            numberOfLines={wordy ? 2 : 1}
            style={styles.caption}
          >
            {caption}
          </AppText>
        </View>
      </View>
      {link && (
        <Touchable
          role="link"
          label="Allow the microphone in Settings"
          onPress={() => device.openSettings()}
          style={styles.overButton}
        >
          <AppText {...words} variant="tag" tone={tone} style={styles.link}>
            {link}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  corner: { flexDirection: 'row', alignItems: 'center', gap: space.xs, pointerEvents: 'box-none' },
  button: {
    width: TALK_SIZE,
    height: TALK_SIZE,
    borderRadius: radius.round,
    borderWidth: 3.5,
    touchAction: 'none',
    cursor: 'pointer',
    ...shadows.floating,
  },
  // A touch is lost if the element that it began on is redrawn away, so the contents take none.
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.xs, pointerEvents: 'none' },
  caption: { maxWidth: TALK_SIZE - space.xxl },
  bubble: {
    maxWidth: BUBBLE_WIDTH,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    backgroundColor: palette.action,
    ...shadows.floating,
  },
  aboveLink: { paddingBottom: space.lg },
  overButton: {
    position: 'absolute',
    right: 0,
    width: TALK_SIZE,
    height: TALK_SIZE,
    justifyContent: 'flex-end',
    paddingBottom: space.lg,
  },
  link: { textDecorationLine: 'underline' },
}));
