import { StyleSheet, View } from 'react-native';

import { space } from '../../theme/tokens';
import AppText from './AppText';

/** A control with its label above it, and its error or hint below. */
export default function Labelled({ label, error, hint, style, children }) {
  return (
    <View style={[styles.group, style]}>
      <AppText variant="label" tone="inkSoft">
        {label}
      </AppText>
      {children}
      {Boolean(error || hint) && (
        <AppText variant="meta" role={error ? 'alert' : undefined} tone={error ? 'danger' : 'inkSoft'}>
          {error ?? hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: space.sm } });
