import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme/tokens';
import { usePageEndRoom, useRefreshControl } from './Page';

const Gap = () => <View style={styles.gap} />;

/** A long list of cards under a `header`, for a Page with `scrolls={false}`. */
export default function CardList({ header, ...list }) {
  const paddingBottom = usePageEndRoom();
  const refreshControl = useRefreshControl();
  return (
    <FlashList
      // Touches in a dialog that the header opens pass through here, and the first would only close the keyboard.
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      contentContainerStyle={{ paddingHorizontal: space.lg, paddingBottom }}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  gap: { height: space.md },
  header: { gap: space.lg, paddingVertical: space.lg },
});
