import { useMemo } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import useSize from '../../hooks/live/useSize';
import { useMapColors } from '../../theme/map-colors';
import { themedStyles, usePalette } from '../../theme/ThemeContext';
import { space } from '../../theme/tokens';
import StatusBar from '../layout/StatusBar';
import MapCredit from '../map/MapCredit';
import { arrange, CREDIT, EDGE, hasRoomForChips, mapFrame, sheetHeights } from './driving-frame';
import DrivingSheet from './DrivingSheet';

const UNMEASURED = { width: 0, height: 0 };
const TYPICAL_HEAD = { width: 0, height: 177 };

/**
 * The frame that Live Trip and Solo Drive share: a map under guidance, chips and banners, with a sheet and two buttons.
 * `renderMap(frame)` and `renderBanners(most)` are told what room they have. `sheet` holds DrivingSheet's props.
 */
export default function DrivingLayout(parts) {
  const styles = useStyles();
  const [size, onLayout] = useSize();
  return (
    <View onLayout={onLayout} style={[styles.screen, { backgroundColor: useMapColors().ground }]}>
      <StatusBar style={usePalette().isNight ? 'light' : 'dark'} />
      {size && <Arrangement size={size} {...parts} />}
    </View>
  );
}

function Arrangement({ size, renderMap, guidance, chips, renderBanners, cameraButton, talkButton, sheet }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [{ height: stackHeight }, measureStack] = useSize(UNMEASURED);
  const [{ height: sideHeight }, measureSide] = useSize(UNMEASURED);
  const [{ height: guidanceHeight }, measureGuidance] = useSize(UNMEASURED);
  const [{ height: bannersHeight }, measureBanners] = useSize(UNMEASURED);
  const [{ height: headHeight }, measureHead] = useSize(TYPICAL_HEAD);
  const sheetTop = useSharedValue(size.height);

  const { open = false, listHeight = 0 } = sheet;
  const hasTalk = Boolean(talkButton);
  const { plan, heights, frame } = useMemo(() => {
    const room = { size, insets, plan: arrange({ size, insets, open }) };
    const aboveHeight = room.plan.sideways ? sideHeight : stackHeight;
    const stops = sheetHeights({ ...room, headHeight, listHeight, aboveHeight });
    const sheetHeight = open ? stops.open : stops.closed;
    return {
      plan: room.plan,
      heights: stops,
      frame: mapFrame({ ...room, sheetHeight, stackHeight, hasTalk }),
    };
  }, [size, insets, open, sideHeight, stackHeight, headHeight, listHeight, hasTalk]);

  const { sideways, squeezed } = plan;
  const [lowest, highest] = [size.height - heights.closed, size.height - heights.open];
  const sidewaysFloor = size.height - insets.bottom;
  const onFloor = useAnimatedStyle(() => {
    const floor = sideways ? sidewaysFloor : Math.max(highest, Math.min(lowest, sheetTop.get()));
    return { transform: [{ translateY: floor - size.height }] };
  });

  const guidanceAside = sideways && !squeezed;
  const othersHeight = (guidanceAside ? 0 : guidanceHeight) + bannersHeight;
  const showsChips = hasRoomForChips({ size, insets, plan, headHeight, othersHeight });
  const overMap = { left: plan.mapLeft, right: insets.right };
  return (
    <>
      {renderMap(frame)}
      {guidanceAside && (
        <View
          onLayout={measureSide}
          style={[styles.stack, { top: plan.top, left: plan.sheetLeft, width: plan.sheetWidth }]}
        >
          {guidance}
        </View>
      )}
      <View onLayout={measureStack} style={[styles.stack, overMap, { top: plan.top }]}>
        {!guidanceAside && (
          <View onLayout={measureGuidance} style={styles.inset}>
            {guidance}
          </View>
        )}
        {showsChips && chips}
        <View onLayout={measureBanners} style={styles.banners}>
          {renderBanners(plan.short ? 1 : 2)}
        </View>
      </View>
      <View style={[styles.sheet, { left: plan.sheetLeft, width: plan.sheetWidth }]}>
        <DrivingSheet {...sheet} heights={heights} top={sheetTop} onHeadLayout={measureHead} />
      </View>
      <Animated.View style={[styles.controls, overMap, onFloor]}>
        <View>{cameraButton}</View>
        {talkButton}
        <MapCredit ofDrive style={styles.credit} />
      </Animated.View>
    </>
  );
}

const floating = { position: 'absolute', pointerEvents: 'box-none' };

const useStyles = themedStyles(() => ({
  screen: { flex: 1, overflow: 'hidden', userSelect: 'none' },
  stack: { ...floating, gap: space.sm },
  banners: { gap: space.sm, pointerEvents: 'box-none' },
  inset: { marginHorizontal: EDGE },
  sheet: { ...floating, top: 0, bottom: 0 },
  controls: {
    ...floating,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingHorizontal: EDGE,
    paddingBottom: CREDIT.height,
  },
  credit: { position: 'absolute', right: EDGE, bottom: space.hair, pointerEvents: 'none' },
}));
