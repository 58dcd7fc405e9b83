import { FONTS } from './fonts';

export const colors = {
  background: '#ECEFF0',
  surface: '#FFFFFF',
  text: '#12181C',
  textMuted: '#47535B',
  textPlaceholder: '#5F6C75',
  divider: '#CFD6DA',
  border: '#75828A',
  accent: '#124A9C',
  accentSurface: '#DFE9F8',
  readout: '#151C21',
  readoutControl: '#2C373F',
  onReadout: '#F4F7F8',
  onReadoutMuted: '#B4C0C7',
  copyAction: '#FFC629',
  error: '#A81B12',
  errorSurface: '#FDECEA',
  caution: '#664100',
  cautionSurface: '#FFF1CC',
  inRange: '#2F8556',
  inset: '#DAE1E5',
  scrim: 'rgba(18, 24, 28, 0.55)',
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const size = {
  target: 48,
  field: 56,
  icon: 22,
  radius: 4,
  column: 720,
  dialog: 480,
  twoColumnsFrom: 700,
  shortBelow: 500,
};

const regular = { fontFamily: FONTS.regular, color: colors.text };
const strong = { fontFamily: FONTS.strong, fontWeight: '600', color: colors.text };

export const type = {
  caption: { ...regular, fontSize: 12, lineHeight: 16, color: colors.textMuted },
  label: { ...regular, fontSize: 14, lineHeight: 20, color: colors.textMuted },
  heading: { ...strong, fontSize: 14, lineHeight: 20, color: colors.textMuted },
  body: { ...regular, fontSize: 16, lineHeight: 22 },
  strong: { ...strong, fontSize: 16, lineHeight: 22 },
  title: { ...strong, fontSize: 19, lineHeight: 24 },
  value: { ...strong, fontSize: 21, lineHeight: 28 },
  input: { ...strong, fontSize: 22 },
  headline: { ...strong, fontSize: 34, lineHeight: 40 },
  program: { ...regular, fontFamily: FONTS.mono, fontSize: 16, lineHeight: 24 },
};

export const panel = {
  backgroundColor: colors.surface,
  borderColor: colors.divider,
  borderWidth: 1,
  borderRadius: size.radius,
};

export const fieldBox = {
  ...panel,
  borderColor: colors.border,
  minHeight: size.field,
  flexDirection: 'row',
  alignItems: 'center',
};

/** One readable column, centred on a wide screen. */
export const column = { width: '100%', maxWidth: size.column, alignSelf: 'center' };
