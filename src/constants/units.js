export const MM_PER_INCH = 25.4;
export const KG_PER_LB = 0.45359237;
export const CM3_PER_IN3 = 16.387064;
export const M_PER_FOOT = 0.3048;
export const KW_PER_HP = 0.745699872;
export const NM_PER_LBF_FT = 1.355817948;
export const MPA_PER_KSI = 6.894757293;

const spelt = (size, spellings) =>
  Object.fromEntries(spellings.split(' ').map(name => [name, size]));

const MM = spelt(1, 'mm 毫米 ㎜');
const INCH = spelt(MM_PER_INCH, 'in in. inch inches " 英寸');

/** What may follow a number, in lower case and without spaces, with its size in the metric unit. */
export const TYPED_UNITS = {
  length: {
    ...MM,
    ...INCH,
    ...spelt(0.001, 'µm um 微米'),
    ...spelt(10, 'cm 厘米'),
    ...spelt(1000, 'm 米'),
    thou: MM_PER_INCH / 1000,
    ft: 1000 * M_PER_FOOT,
  },
  perRev: {
    ...MM,
    ...INCH,
    ...spelt(1, 'mm/rev mm/r mm/转 毫米/转'),
    ...spelt(MM_PER_INCH, 'in/rev in/r "/rev ipr'),
  },
  perMinute: {
    ...spelt(1, 'mm/min 毫米/分 毫米/分钟'),
    ...spelt(MM_PER_INCH, 'in/min "/min ipm'),
    'm/min': 1000,
  },
  speed: { ...spelt(1, 'm/min 米/分 米/分钟'), ...spelt(M_PER_FOOT, 'ft/min sfm sfpm fpm') },
  rpm: spelt(1, 'rpm r/min rev/min /min min-1 min⁻¹ 转 转/分 转/分钟'),
  roughness: { ...spelt(1, 'µm um 微米'), ...spelt(MM_PER_INCH / 1000, 'µin uin µ"') },
  angle: spelt(1, 'deg degree degrees'),
  percent: spelt(1, '%'),
  tpi: spelt(1, 'tpi 牙 牙/in 牙/英寸'),
  count: spelt(1, 'pc pcs 个 件 孔'),
  density: {
    ...spelt(1, 'g/cm³ g/cm3 g/cc'),
    ...spelt(0.001, 'kg/m³ kg/m3'),
    ...spelt((1000 * KG_PER_LB) / CM3_PER_IN3, 'lb/in³ lb/in3'),
  },
  power: { ...spelt(1, 'kw 千瓦'), w: 0.001, hp: KW_PER_HP },
  pressure: { ...spelt(1, 'n/mm² n/mm2 mpa'), ksi: MPA_PER_KSI, psi: MPA_PER_KSI / 1000 },
};
