import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themedStyles } from '../../theme/ThemeContext';
import { CONTENT_WIDTH, space, TAB_BAR_HEIGHT } from '../../theme/tokens';
import PullToRefresh from '../refresh/PullToRefresh';
import PageHeader from './PageHeader';

const useIsTab = () => useContext(BottomTabBarHeightContext) !== undefined;

/** Pulling down refreshes a tab. */
export const useRefreshControl = () => (useIsTab() ? <PullToRefresh /> : undefined);

/** The room to leave at the end of a page for the home bar and the floating tab bar. */
export function usePageEndRoom() {
  const hasTabBar = useIsTab();
  return useSafeAreaInsets().bottom + space.xxl + (hasTabBar ? TAB_BAR_HEIGHT : 0);
}

/**
 * A masthead over a column of content. With `tall`, the masthead scrolls too and the first card
 * overlaps it. With `scrolls={false}`, the content fills the page and scrolls by itself. A `footer`
 * stays in view at the bottom.
 */
export default function Page({ back, tall, scrolls = true, footer, children, ...masthead }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const paddingBottom = usePageEndRoom();
  const refreshControl = useRefreshControl();
  const header = (
    <PageHeader tall={tall} onBack={back ? () => navigation.goBack() : undefined} {...masthead} />
  );
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      {!tall && header}
      {scrolls ? (
        <ScrollView keyboardShouldPersistTaps="handled" refreshControl={refreshControl}>
          {tall && header}
          <View style={sides}>
            <View style={[styles.column, styles.spaced, tall && styles.overlapping, { paddingBottom }]}>
              {children}
            </View>
          </View>
        </ScrollView>
      ) : (
        <View style={[styles.fill, sides]}>
          <View style={[styles.column, styles.fill]}>{children}</View>
        </View>
      )}
      {footer && (
        <View style={[styles.footer, sides, { paddingBottom: insets.bottom }]}>
          <View style={[styles.column, styles.spaced]}>{footer}</View>
        </View>
      )}
      {tall && <View style={[styles.statusBarGround, { height: insets.top }]} />}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center' },
  spaced: { gap: space.lg, padding: space.lg },
  footer: { borderTopWidth: 1, borderColor: palette.line },
  overlapping: { marginTop: -space.huge - space.lg },
  statusBarGround: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: palette.header },
}));
