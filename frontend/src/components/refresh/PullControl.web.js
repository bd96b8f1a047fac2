import { useRef, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { themedStyles, usePalette } from '../../theme/ThemeContext';
import { radius, shadows, space } from '../../theme/tokens';

const PULL_PX = 80;

/** React Native's RefreshControl draws nothing on the web. Like it, this is given the scroll view as its child. */
export default function PullControl({ refreshing, onRefresh, children }) {
  const styles = useStyles();
  const palette = usePalette();
  const startY = useRef(null);
  const [pulled, setPulled] = useState(false);

  function start({ currentTarget, target, nativeEvent }) {
    const scroller = currentTarget.firstElementChild;
    // Touches in a dialog that the page has opened arrive here too.
    startY.current =
      scroller.contains(target) && scroller.scrollTop <= 0 ? nativeEvent.touches[0].pageY : null;
  }

  const move = ({ nativeEvent }) =>
    setPulled(startY.current !== null && nativeEvent.touches[0].pageY - startY.current > PULL_PX);

  function end() {
    if (pulled) onRefresh();
    setPulled(false);
  }

  return (
    <View
      style={styles.frame}
      onTouchStart={start}
      onTouchMove={move}
      onTouchEnd={end}
      onTouchCancel={() => setPulled(false)}
    >
      {children}
      {(pulled || refreshing) && (
        <View style={styles.badge}>
          <ActivityIndicator aria-label="Refreshing" color={palette.ink} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { flex: 1 },
  badge: {
    position: 'absolute',
    top: space.lg,
    alignSelf: 'center',
    padding: space.sm,
    borderRadius: radius.lg,
    backgroundColor: palette.card,
    ...shadows.floating,
  },
}));
