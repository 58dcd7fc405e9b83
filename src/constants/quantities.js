import {
  CM3_PER_IN3,
  KW_PER_HP,
  M_PER_FOOT,
  MM_PER_INCH,
  MPA_PER_KSI,
  NM_PER_LBF_FT,
  TYPED_UNITS,
} from './units';

/** The most places that a program's words have. */
export const WORD_PLACES = {
  axis: { mm: 3, inch: 4 },
  perRev: { mm: 4, inch: 6 },
  perMinute: { mm: 1, inch: 2 },
};

const converted = (mm, inch, inchSize, typed) => ({ mm, inch, inchSize, typed });
const unconverted = (unit, typed) => ({ mm: unit, inch: unit, typed });

const linear = converted('mm', 'in', MM_PER_INCH, TYPED_UNITS.length);
const tolerance = { ...linear, places: { mm: [3, 4], inch: [5, 5] } };
const perRev = {
  ...converted('mmPerRev', 'inPerRev', MM_PER_INCH, TYPED_UNITS.perRev),
  marks: ['f'],
  wordPlaces: WORD_PLACES.perRev,
};
const perMinute = {
  ...converted('mmPerMin', 'inPerMin', MM_PER_INCH, TYPED_UNITS.perMinute),
  marks: ['f'],
  wordPlaces: WORD_PLACES.perMinute,
};
const angle = { ...unconverted('degree', TYPED_UNITS.angle), sexagesimal: true };

/**
 * `mm` and `inch` name the unit in each mode, and `inchSize` is one inch-mode unit in mm-mode units.
 * People may type the `typed` units after a number, and the `marks` before it.
 *
 * A value shows with the decimals setting, unless one of these says otherwise:
 * - `whole`; `estimate`, with three significant digits; `places`, as [fewest, most].
 * - `significant`: more places when small. `fewestPlaces`: never coarser than a program's word.
 * - `exactAsWord`: as many as its `wordPlaces`. `fullTurn`: a value that rounds up to this shows as 0.
 */
export const QUANTITIES = {
  length: { ...linear, significant: true },
  coordinate: { ...linear, fewestPlaces: WORD_PLACES.axis },
  size: { ...linear, fewestPlaces: WORD_PLACES.axis, significant: true },
  lead: { ...perRev, mm: 'mm', inch: 'in', marks: ['f', 'p'], exactAsWord: true },
  limit: tolerance,
  deviation: { ...tolerance, plusSign: true },
  estimatedLength: { ...linear, estimate: true },
  speed: {
    ...converted('mPerMin', 'ftPerMin', M_PER_FOOT, TYPED_UNITS.speed),
    marks: ['s'],
    significant: true,
  },
  feedPerRev: { ...perRev, significant: true },
  tappingFeed: { ...perRev, exactAsWord: true },
  feedPerMin: { ...perMinute, significant: true },
  threadFeed: { ...perMinute, places: { mm: [0, 1], inch: [0, 2] } },
  removalRate: { ...converted('cm3PerMin', 'in3PerMin', CM3_PER_IN3), significant: true },
  power: { ...converted('kw', 'hp', KW_PER_HP, TYPED_UNITS.power), estimate: true },
  torque: { ...converted('nm', 'lbfFt', NM_PER_LBF_FT), estimate: true },
  cuttingForce: {
    ...converted('nPerMm2', 'ksi', MPA_PER_KSI, TYPED_UNITS.pressure),
    estimate: true,
  },
  seconds: { ...unconverted('seconds'), significant: true },
  estimatedSeconds: { ...unconverted('seconds'), estimate: true },
  roughness: {
    ...converted('um', 'uin', MM_PER_INCH / 1000, TYPED_UNITS.roughness),
    significant: true,
  },
  area: { ...converted('mm2', 'in2', MM_PER_INCH ** 2), significant: true },
  volume: { ...converted('cm3', 'in3', CM3_PER_IN3), significant: true },
  kilograms: { ...unconverted('kg'), significant: true },
  pounds: { ...unconverted('lb'), significant: true },
  density: { ...unconverted('gPerCm3', TYPED_UNITS.density), significant: true },
  angle: { ...angle, significant: true },
  direction: { ...angle, fullTurn: 360 },
  percent: unconverted('percent', TYPED_UNITS.percent),
  tpi: unconverted('tpi', TYPED_UNITS.tpi),
  rpm: { ...unconverted('rpm', TYPED_UNITS.rpm), marks: ['s'], whole: true },
  count: { typed: TYPED_UNITS.count, whole: true },
  ratio: { significant: true },
  // The x of 1 : x.
  taper: { significant: true },
  taperPerFoot: { ...unconverted('inPerFt'), places: { mm: [4, 4], inch: [4, 4] } },
};
