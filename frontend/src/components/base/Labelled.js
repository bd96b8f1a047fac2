import { StyleSheet, View } from 'react-native';

import { space } from '../../theme/tokens';
import Txt from './Txt';

/** A control with its label above it, and its error or hint below. */
export default function Labelled({ label, error, hint, style, children }) {
  return (
    <View style={[styles.group, style]}>
      <Txt variant="label" tone="inkSoft">
        {label}
      </Txt>
      {children}
      {Boolean(error || hint) && (
        <Txt variant="meta" role={error ? 'alert' : undefined} tone={error ? 'danger' : 'inkSoft'}>
          {error ?? hint}
        </Txt>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: space.sm } });
