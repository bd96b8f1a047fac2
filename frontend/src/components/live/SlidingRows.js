import { useEffect } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useCarOrder } from '../../hooks/live/useMember';
import { space } from '../../theme/tokens';

export const ROW_TEXT_SCALE = 1.3;
const SLIDE_MS = 450;

export const rowHeight = () =>
  Math.round(58 * Math.max(1, Math.min(ROW_TEXT_SCALE, PixelRatio.getFontScale())));

/** One `Row` for each car, in running order. A row slides to its new place when cars swap. */
export default function SlidingRows({ Row, foundId, ...taps }) {
  const order = useCarOrder();
  const height = rowHeight();
  return (
    <View role="list" style={{ height: order.length * height }}>
      {order.map((userId, index) => (
        <Slot key={userId} top={index * height} height={height}>
          <Row userId={userId} found={userId === foundId} {...taps} />
        </Slot>
      ))}
    </View>
  );
}

function Slot({ top, height, children }) {
  const shownTop = useSharedValue(top);
  useEffect(() => shownTop.set(withTiming(top, { duration: SLIDE_MS })), [shownTop, top]);
  const slid = useAnimatedStyle(() => ({ transform: [{ translateY: shownTop.get() }] }));
  return (
    <Animated.View role="listitem" style={[styles.slot, { height }, slid]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  slot: { position: 'absolute', top: 0, left: space.sm, right: space.sm, paddingVertical: 1 },
});
