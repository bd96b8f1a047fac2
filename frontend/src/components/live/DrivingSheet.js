import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { themedStyles } from '../../theme/ThemeContext';
import { radius, shadows, space } from '../../theme/tokens';

const LIFTED_FROM = 0.02;

// The sheet takes its handle as a component, which would be mounted afresh if it were made on each render.
const HandleContent = createContext(null);
const Handle = () => useContext(HandleContent);

/** Closed, it shows `head`. Open, `list` scrolls below that. `top` follows its upper edge. */
export default function DrivingSheet({ head, list, open, onOpenChange, heights, top, onHeadLayout }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const onScreen = useIsFocused();
  const opens = Boolean(list);
  const snapPoints = useMemo(
    () => (opens ? [heights.closed, heights.open] : [heights.closed]),
    [opens, heights.closed, heights.open],
  );

  // The list is drawn only while some of it shows, which begins before a drag has opened the sheet.
  const openness = useSharedValue(0);
  const [lifted, setLifted] = useState(false);
  useAnimatedReaction(
    () => openness.get() > LIFTED_FROM,
    (now, before) => {
      if (now !== before) scheduleOnRN(setLifted, now);
    },
  );

  // A screen hidden behind another measures as nothing on the web, and the sheet would flash at the top on return.
  if (!onScreen) return null;

  const handle = (
    <View testID="sheet-head" onLayout={onHeadLayout} style={styles.head}>
      {opens && <View style={styles.grip} />}
      {head}
    </View>
  );
  return (
    <HandleContent value={handle}>
      <BottomSheet
        index={open ? 1 : 0}
        snapPoints={snapPoints}
        animatedPosition={top}
        animatedIndex={openness}
        animateOnMount={false}
        enableDynamicSizing={false}
        // Only the handle drags: a drag by the list can end exactly on a snap point, which reports no change.
        handleComponent={Handle}
        enableContentPanningGesture={false}
        backgroundComponent={null}
        // As one accessible element, the sheet would hide everything in it from a screen reader.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        style={styles.sheet}
        onChange={(index) => onOpenChange?.(index === 1)}
      >
        <BottomSheetScrollView
          aria-hidden={!open}
          contentContainerStyle={{ paddingBottom: insets.bottom + space.sm }}
        >
          {(open || lifted) && list}
        </BottomSheetScrollView>
      </BottomSheet>
    </HandleContent>
  );
}

const useStyles = themedStyles((palette) => ({
  sheet: {
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: palette.card,
    ...shadows.sheet,
  },
  head: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  grip: {
    alignSelf: 'center',
    width: space.huge,
    height: space.xs + 1,
    borderRadius: radius.round,
    backgroundColor: palette.grip,
  },
}));
