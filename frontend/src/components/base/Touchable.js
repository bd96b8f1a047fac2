import { Pressable } from 'react-native';

import { touch } from '../../theme/tokens';

/** A Pressable that has a role and a label, and shows that it is pressed or disabled. */
export default function Touchable({ label, role = 'button', disabled, style, ...rest }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && touch.pressed, disabled && touch.disabled]}
      {...rest}
    />
  );
}
