export const MM_PER_INCH = 25.4;
export const KG_PER_LB = 0.45359237;
const CM3_PER_IN3 = 16.387064;

const linear = { mm: 'mm', inch: 'in', inchSize: MM_PER_INCH };
const tolerance = { ...linear, places: { mm: [3, 4], inch: [5, 5] } };
const unconverted = unit => ({ mm: unit, inch: unit });

/**
 * `mm` and `inch` name the unit in each mode, and `inchSize` is one inch-mode unit in mm-mode units.
 * `significant` values take extra places when small. `places` overrides the decimals setting.
 * A value that rounds up to its `fullTurn` shows as 0.
 */
export const QUANTITIES = {
  length: { ...linear, significant: true },
  coordinate: linear,
  limit: tolerance,
  deviation: { ...tolerance, plusSign: true },
  speed: { mm: 'mPerMin', inch: 'ftPerMin', inchSize: 0.3048, significant: true },
  feedPerRev: { mm: 'mmPerRev', inch: 'inPerRev', inchSize: MM_PER_INCH, significant: true },
  feedPerMin: { mm: 'mmPerMin', inch: 'inPerMin', inchSize: MM_PER_INCH, significant: true },
  removalRate: { mm: 'cm3PerMin', inch: 'in3PerMin', inchSize: CM3_PER_IN3, significant: true },
  roughness: { mm: 'um', inch: 'uin', inchSize: MM_PER_INCH / 1000, significant: true },
  area: { mm: 'mm2', inch: 'in2', inchSize: MM_PER_INCH ** 2, significant: true },
  volume: { mm: 'cm3', inch: 'in3', inchSize: CM3_PER_IN3, significant: true },
  kilograms: { ...unconverted('kg'), significant: true },
  pounds: { ...unconverted('lb'), significant: true },
  density: { ...unconverted('gPerCm3'), significant: true },
  angle: { ...unconverted('degree'), significant: true },
  direction: { ...unconverted('degree'), fullTurn: 360 },
  percent: unconverted('percent'),
  tpi: unconverted('tpi'),
  rpm: { ...unconverted('rpm'), whole: true },
  count: { whole: true },
  ratio: { significant: true },
};
