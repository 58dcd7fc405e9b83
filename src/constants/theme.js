import { FONTS } from './fonts';

export const colors = {
  background: '#ECEFF0',
  surface: '#FFFFFF',
  inset: '#DAE1E5',
  text: '#12181C',
  textMuted: '#47535B',
  textPlaceholder: '#5F6C75',
  divider: '#CFD6DA',
  border: '#75828A',
  accent: '#124A9C',
  accentSurface: '#DFE9F8',
  onAccent: '#FFFFFF',
  readout: '#151C21',
  readoutControl: '#36434C',
  onReadout: '#F4F7F8',
  onReadoutMuted: '#B4C0C7',
  copyAction: '#FFC629',
  error: '#A81B12',
  errorSurface: '#FDECEA',
  caution: '#664100',
  cautionSurface: '#FFF1CC',
  inRange: '#2F8556',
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
  tallFrom: 700,
  // From this height, the tab row has room below the keypad.
  tabsWithKeypadFrom: 800,
  keypadBeside: 280,
};

export const fontSize = {
  smallest: 10,
  caption: 12,
  smallCode: 13,
  label: 14,
  compact: 15,
  body: 16,
  picked: 18,
  title: 19,
  value: 21,
  input: 22,
  key: 24,
  headline: 34,
};

const regular = { fontFamily: FONTS.regular, color: colors.text };
const strong = { fontFamily: FONTS.strong, fontWeight: '600', color: colors.text };
const muted = { color: colors.textMuted };

export const type = {
  caption: { ...regular, ...muted, fontSize: fontSize.caption, lineHeight: 16 },
  strongCaption: { ...strong, fontSize: fontSize.caption, lineHeight: 16 },
  label: { ...regular, ...muted, fontSize: fontSize.label, lineHeight: 20 },
  heading: { ...strong, ...muted, fontSize: fontSize.label, lineHeight: 20 },
  option: { ...strong, fontSize: fontSize.compact, lineHeight: 20 },
  prose: { ...regular, fontSize: fontSize.compact, lineHeight: 22 },
  body: { ...regular, fontSize: fontSize.body, lineHeight: 22 },
  strong: { ...strong, fontSize: fontSize.body, lineHeight: 22 },
  picked: { ...strong, fontSize: fontSize.picked, lineHeight: 22 },
  title: { ...strong, fontSize: fontSize.title, lineHeight: 24 },
  value: { ...strong, fontSize: fontSize.value, lineHeight: 28 },
  input: { ...strong, fontSize: fontSize.input },
  key: { ...strong, fontSize: fontSize.key, lineHeight: 30 },
  headline: { ...strong, fontSize: fontSize.headline, lineHeight: 40 },
  program: { ...regular, fontFamily: FONTS.mono, fontSize: fontSize.body, lineHeight: 24 },
};

/** A unit that follows a value in larger, bolder type. */
export const unitType = { ...type.label, fontWeight: '400', lineHeight: undefined };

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
