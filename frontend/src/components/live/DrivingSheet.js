import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themedStyles } from '../../theme/ThemeContext';
import { corner, lift, space } from '../../theme/tokens';

/** Closed, it shows `head`. Open, `list` scrolls below that. `top` follows its upper edge. */
export default function DrivingSheet({ head, list, open, onOpenChange, heights, top, onHeadLayout }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const opens = Boolean(list);
  const snapPoints = useMemo(
    () => (opens ? [heights.closed, heights.open] : [heights.closed]),
    [opens, heights.closed, heights.open],
  );
  return (
    <BottomSheet
      index={open ? 1 : 0}
      snapPoints={snapPoints}
      animatedPosition={top}
      animateOnMount={false}
      enableDynamicSizing={false}
      enableOverDrag={false}
      handleComponent={null}
      backgroundComponent={null}
      // As one accessible element, the sheet would hide everything in it from a screen reader.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      style={styles.sheet}
      onChange={(index) => onOpenChange?.(index === 1)}
    >
      <View testID="sheet-head" onLayout={onHeadLayout} style={styles.head}>
        {opens && <View style={styles.grip} />}
        {head}
      </View>
      <BottomSheetScrollView
        aria-hidden={!open}
        contentContainerStyle={{ paddingBottom: insets.bottom + space.sm }}
      >
        {open && list}
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const useStyles = themedStyles((palette) => ({
  sheet: {
    borderTopLeftRadius: corner.lg,
    borderTopRightRadius: corner.lg,
    backgroundColor: palette.card,
    ...lift.sheet,
  },
  head: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  grip: {
    alignSelf: 'center',
    width: space.huge,
    height: space.xs + 1,
    borderRadius: corner.round,
    backgroundColor: palette.grip,
  },
}));
