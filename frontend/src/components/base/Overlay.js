import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themedStyles } from '../../theme/ThemeContext';
import { CONTENT_WIDTH, radius, shadows, space } from '../../theme/tokens';
import ModalLayer from './ModalLayer';

/** A scrolling panel over a dimmed screen, in the middle or, with `docked`, at the bottom. */
export default function Overlay({ visible = true, label, docked, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <ModalLayer label={label} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, docked && styles.docked]}>
        <Pressable aria-hidden focusable={false} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          style={[styles.panel, { marginTop: insets.top + space.md, marginBottom: insets.bottom + space.md }]}
        >
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    backgroundColor: palette.scrim,
  },
  docked: { justifyContent: 'flex-end' },
  panel: {
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radius.lg,
    backgroundColor: palette.card,
    ...shadows.floating,
  },
  content: { gap: space.lg, padding: space.xl },
}));
