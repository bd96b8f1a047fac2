/** Palette names for the ground and the text of a status. */
export const TINTS = {
  success: { ground: 'successTint', tone: 'onSuccessTint' },
  warning: { ground: 'warningTint', tone: 'onWarningTint' },
  danger: { ground: 'dangerTint', tone: 'onDangerTint' },
  neutral: { ground: 'highlight', tone: 'ink' },
};
