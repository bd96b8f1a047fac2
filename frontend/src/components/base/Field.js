import { useEffect, useRef, useState } from 'react';
import { TextInput, View } from 'react-native';

import { themedStyles, usePalette } from '../../theme/ThemeContext';
import { CONTROL_HEIGHT, space } from '../../theme/tokens';
import Icon from './Icon';
import { inputBox, inputText } from './input-box';
import Labelled from './Labelled';
import RoundButton from './RoundButton';
import AppText from './AppText';

/** Takes the focus whenever `attention` becomes a new object. */
export default function Field({
  label,
  error,
  hint,
  icon,
  unit,
  secret,
  attention,
  onChange,
  style,
  ...input
}) {
  const styles = useStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const box = useRef(null);

  useEffect(() => {
    if (attention) box.current.focus();
  }, [attention]);

  return (
    <Labelled label={label} error={error} hint={hint} style={style}>
      <View style={[styles.box, focused && styles.focused, error && styles.wrong]}>
        {icon && <Icon name={icon} size={16} tone="inkSoft" />}
        <TextInput
          ref={box}
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={palette.inkSoft}
          secureTextEntry={secret && !revealed}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={styles.input}
          {...input}
        />
        {unit && <AppText tone="inkSoft">{unit}</AppText>}
        {secret && (
          <RoundButton
            icon={revealed ? 'eye-slash' : 'eye'}
            label={revealed ? 'Hide what I type' : 'Show what I type'}
            onPress={() => setRevealed(!revealed)}
            style={styles.reveal}
          />
        )}
      </View>
    </Labelled>
  );
}

const useStyles = themedStyles((palette) => ({
  box: inputBox(palette),
  focused: { borderColor: palette.action, boxShadow: `0 0 0 1px ${palette.action}` },
  wrong: { borderColor: palette.danger },
  input: {
    ...inputText(palette),
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  reveal: { marginRight: -space.md },
}));
