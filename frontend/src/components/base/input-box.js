import { CONTROL_HEIGHT, radius, space, type } from '../../theme/tokens';

export const inputBox = (palette) => ({
  minHeight: CONTROL_HEIGHT,
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.sm,
  paddingHorizontal: space.lg,
  borderRadius: radius.md,
  borderWidth: 1,
  borderColor: palette.outline,
  backgroundColor: palette.card,
});

// No line height: iOS would push the text of an input off centre.
export const inputText = (palette) => ({
  fontFamily: type.body.fontFamily,
  fontSize: type.body.fontSize,
  color: palette.ink,
});
