import { LinearGradient } from 'expo-linear-gradient';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '../../theme/ThemeContext';
import { CONTENT_WIDTH, radius, space, TOUCH_TARGET } from '../../theme/tokens';
import RoundButton from '../base/RoundButton';
import Row, { GROW } from '../base/Row';
import AppText from '../base/AppText';
import StatusBar from './StatusBar';

const MARK_SIZE = 150;
const SMALL_SCREEN = 380;
const SHORT_SCREEN = 480;
const LONG_TITLE = 20;

/** The navy header. `action` holds the props of a RoundButton at its right. */
export default function PageHeader({ title, subtitle, onBack, action, tall, branded }) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const cramped = width < SMALL_SCREEN || height < SHORT_SCREEN || title.length > LONG_TITLE;
  const titleSize = cramped ? 'heading' : 'title';
  return (
    <LinearGradient
      colors={[palette.header, palette.headerDeep]}
      style={[
        styles.masthead,
        tall && styles.tall,
        {
          paddingTop: insets.top + (tall ? space.huge : space.lg),
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <StatusBar style="light" />
      <Row style={styles.row}>
        {onBack && <RoundButton kind="header" icon="arrow-left" label="Back" onPress={onBack} />}
        <View style={GROW}>
          <AppText role="heading" variant={tall ? 'hero' : titleSize} tone="onHeader" numberOfLines={2}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="meta" tone="onHeaderSoft" numberOfLines={2}>
              {subtitle}
            </AppText>
          )}
        </View>
        {branded && <Image aria-hidden source={require('../../../assets/mark.png')} style={styles.mark} />}
        {action && <RoundButton kind="header" {...action} />}
      </Row>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  masthead: {
    alignItems: 'center',
    paddingBottom: space.lg,
    borderBottomLeftRadius: radius.xl,
    borderBottomRightRadius: radius.xl,
  },
  mark: { width: MARK_SIZE, height: MARK_SIZE, margin: -space.xxl },
  tall: { paddingBottom: space.huge + space.lg },
  row: { width: '100%', maxWidth: CONTENT_WIDTH, minHeight: TOUCH_TARGET, paddingHorizontal: space.xl },
});
