const NAVY = '#1e3e7b';
const BUTTER = '#ffec80';
const WHITE = '#ffffff';

const brand = {
  header: NAVY,
  headerDeep: '#183464',
  onHeader: WHITE,
  onHeaderSoft: '#c9d5f0',
  headerControl: '#46608f',
  accent: BUTTER,
  onAccent: NAVY,
  successSolid: '#1f7350',
  dangerSolid: '#b3261e',
  mutedSolid: '#667089',
  onSolid: WHITE,
  successTint: '#dcf7df',
  onSuccessTint: '#17603f',
  warningTint: '#fff4c6',
  onWarningTint: '#734a00',
  dangerTint: '#fff0ef',
  onDangerTint: '#a82a2a',
};

export const day = {
  ...brand,
  isNight: false,
  page: '#f7f2e8',
  card: WHITE,
  well: '#f2ede2',
  highlight: '#e9eef9',
  line: '#dbe2ef',
  grip: '#c8d4ea',
  outline: '#8290b0',
  ink: '#19396f',
  inkSoft: '#5c6582',
  action: NAVY,
  onAction: WHITE,
  success: '#17603f',
  danger: '#a82a2a',
  scrim: 'rgba(10, 22, 48, 0.55)',
};

export const night = {
  ...brand,
  isNight: true,
  page: '#0c1730',
  card: '#16264a',
  well: '#223564',
  highlight: '#223564',
  line: '#2c4072',
  grip: '#4b6096',
  outline: '#7f92bf',
  ink: '#f7f2e8',
  inkSoft: '#b7c3e0',
  action: BUTTER,
  onAction: NAVY,
  success: '#86e0b2',
  danger: '#ffaba5',
  scrim: 'rgba(2, 6, 16, 0.7)',
};
