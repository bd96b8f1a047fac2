import { CODE_LENGTH } from '@convoy/core/schemas/account';
import { useRef } from 'react';
import OTPTextView from 'react-native-otp-textinput';

import { themedStyles, usePalette } from '../../theme/ThemeContext';
import { CONTROL_HEIGHT, radius, space, type } from '../../theme/tokens';

/** Six boxes that take a code typed, pasted or autofilled, and call `onComplete` once for it. */
export default function CodeBoxes({ onComplete }) {
  const styles = useStyles();
  const palette = usePalette();
  const boxes = useRef(null);

  // The library keeps one character of a paste or an autofill, so a longer change is spread out here.
  function change(text) {
    const digits = text.replace(/\D/g, '');
    if (digits.length >= CODE_LENGTH) boxes.current.setValue(digits.slice(-CODE_LENGTH), true);
    else if (digits || !text) boxes.current.onTextChange(digits.slice(-1), boxes.current.state.focusedInput);
  }

  return (
    <OTPTextView
      ref={boxes}
      autoFocus
      aria-label="Code digit"
      inputCount={CODE_LENGTH}
      keyboardType="number-pad"
      autoComplete="one-time-code"
      textContentType="oneTimeCode"
      maxLength={undefined}
      onChangeText={change}
      handleTextChange={(code) => code.length === CODE_LENGTH && onComplete(code)}
      tintColor={palette.action}
      offTintColor={palette.outline}
      containerStyle={styles.row}
      textInputStyle={styles.box}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  row: { gap: space.xs + space.hair },
  box: {
    flex: 1,
    minWidth: 0,
    height: CONTROL_HEIGHT,
    margin: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    borderWidth: 2,
    borderBottomWidth: 2,
    borderRadius: radius.sm,
    fontFamily: type.value.fontFamily,
    fontWeight: 'normal',
    color: palette.ink,
    backgroundColor: palette.card,
  },
}));
