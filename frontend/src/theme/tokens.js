export const TOUCH_TARGET = 48;
export const CONTROL_HEIGHT = 54;
export const CONTENT_WIDTH = 560;
export const TAB_BAR_HEIGHT = 68;

export const space = { hair: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28, huge: 44 };

export const radius = { sm: 14, md: 20, lg: 28, xl: 36, round: 999 };

export const fonts = {
  serif: 'CormorantGaramond-Bold',
  medium: 'Montserrat-Medium',
  semibold: 'Montserrat-SemiBold',
  bold: 'Montserrat-Bold',
};

const serif = (fontSize, lineHeight) => ({
  fontFamily: fonts.serif,
  fontSize,
  lineHeight,
  fontVariant: ['lining-nums'],
});
const sans = (fontFamily, fontSize, lineHeight) => ({ fontFamily, fontSize, lineHeight });
const tabular = { fontVariant: ['tabular-nums'] };

export const type = {
  hero: serif(38, 44),
  title: serif(32, 38),
  heading: serif(25, 30),
  figure: { ...sans(fonts.bold, 30, 36), ...tabular },
  value: { ...sans(fonts.bold, 20, 26), ...tabular },
  strong: sans(fonts.bold, 16, 22),
  body: sans(fonts.medium, 16, 23),
  meta: sans(fonts.medium, 14, 20),
  tag: sans(fonts.bold, 12, 16),
  credit: sans(fonts.medium, 9, 13),
  mark: { ...sans(fonts.bold, 13, 18), ...tabular },
  smallMark: { ...sans(fonts.bold, 11, 14), ...tabular },
  gap: { ...sans(fonts.bold, 18, 24), ...tabular },
  banner: sans(fonts.semibold, 14, 18),
  place: serif(50, 46),
  rank: serif(30, 34),
  label: { ...sans(fonts.bold, 12, 16), letterSpacing: 0.9, textTransform: 'uppercase' },
};

export const shadows = {
  card: { boxShadow: '0 6px 16px rgba(16, 41, 85, 0.10)' },
  sheet: { boxShadow: '0 -4px 18px rgba(16, 41, 85, 0.16)' },
  floating: { boxShadow: '0 8px 18px rgba(16, 41, 85, 0.20)' },
};

export const touch = { pressed: { opacity: 0.7 }, disabled: { opacity: 0.5 } };
