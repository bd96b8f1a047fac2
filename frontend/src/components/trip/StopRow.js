import { TextInput, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { themedStyles } from '../../theme/ThemeContext';
import { radius, space, TOUCH_TARGET } from '../../theme/tokens';
import Icon from '../base/Icon';
import { inputText } from '../base/input-box';
import RoundButton from '../base/RoundButton';
import AppText from '../base/AppText';

const ROW_HEIGHT = 92;
const STEP = ROW_HEIGHT + space.sm;
const NUDGES = [
  { name: 'decrement', label: 'Move up' },
  { name: 'increment', label: 'Move down' },
];

function landingIndex({ from, offset }, count) {
  'worklet';
  return clamp(from + Math.round(offset / STEP), 0, count - 1);
}

/** `drag` is the list's shared value: `{ from, offset }` while a row is held, or null. `note` is legNote's. */
export default function StopRow({ stop, note, index, count, drag, onLabel, onMove, onDelete }) {
  const styles = useStyles();
  const role = index === count - 1 ? 'Destination' : `Stop ${index + 1}`;

  const pan = Gesture.Pan()
    .minDistance(0)
    .onUpdate(({ translationY }) => drag.set({ from: index, offset: translationY }))
    // Also called when the system takes the touch away, as for a call. The row then goes back.
    .onEnd(({ translationY }, dropped) => {
      if (dropped) scheduleOnRN(onMove, landingIndex({ from: index, offset: translationY }, count));
    })
    .onFinalize(() => drag.set(null));

  const shifted = useAnimatedStyle(() => {
    const held = drag.get();
    let shift = 0;
    if (held) {
      const to = landingIndex(held, count);
      if (held.from === index) shift = held.offset;
      else if (held.from < index && index <= to) shift = -STEP;
      else if (to <= index && index < held.from) shift = STEP;
    }
    return { zIndex: held?.from === index ? 1 : 0, transform: [{ translateY: shift }] };
  });

  const nudge = (by) => onMove(clamp(index + by, 0, count - 1));
  return (
    <Animated.View style={[styles.row, shifted]}>
      <GestureDetector gesture={pan}>
        <View
          accessible
          focusable
          role="slider"
          aria-label={`Reorder ${stop.label}`}
          aria-valuetext={role}
          accessibilityActions={NUDGES}
          onAccessibilityAction={({ nativeEvent }) => nudge(nativeEvent.actionName === 'increment' ? 1 : -1)}
          onKeyDown={({ key }) => nudge({ ArrowUp: -1, ArrowDown: 1 }[key] ?? 0)}
          style={styles.handle}
        >
          <Icon name="grip-lines" tone="inkSoft" />
        </View>
      </GestureDetector>
      <View style={styles.texts}>
        <AppText variant="label" tone="inkSoft" maxFontSizeMultiplier={1.2} style={styles.role}>
          {role}
        </AppText>
        <TextInput
          aria-label={`${role} label`}
          maxFontSizeMultiplier={1.3}
          value={stop.label}
          onChangeText={onLabel}
          style={styles.input}
        />
        <AppText variant="meta" tone={note.tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {note.text}
        </AppText>
      </View>
      <RoundButton icon="trash" label={`Delete ${stop.label}`} onPress={onDelete} />
    </Animated.View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  handle: { width: TOUCH_TARGET, height: ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  texts: { flex: 1, height: ROW_HEIGHT - space.md, gap: space.hair },
  role: { position: 'absolute', top: space.xs },
  input: {
    ...inputText(palette),
    height: TOUCH_TARGET + space.xs,
    paddingTop: space.xl,
    paddingBottom: 0,
    paddingHorizontal: 0,
    borderBottomWidth: 1,
    borderColor: palette.outline,
  },
}));
