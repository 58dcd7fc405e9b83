import { readNumber } from '../../src/utils/numbers/readNumber';
import { orError } from '../../src/utils/text/messages';

const read = (text, options) =>
  orError(() =>
    readNumber(text, { quantity: 'length', unit: 'mm', separator: 'point', ...options }),
  );

const [WHOLE, ANGLE, TAPER] = ['rpm', 'angle', 'taper'].map(quantity => ({ quantity }));
const [COMMA, INCH] = [{ separator: 'comma' }, { unit: 'inch' }];
const [DIAMETER, Z] = [{ marks: ['ø', 'x'] }, { marks: ['z'] }];

/** From [options, {text: expected}] to a row for each text. */
const rows = groups =>
  groups.flatMap(([options, texts]) =>
    Object.entries(texts).map(([text, expected]) => [text, expected, options]),
  );

test.each(
  rows([
    [
      {},
      {
        12.5: 12.5,
        '12,5': 12.5,
        '.5': 0.5,
        ',5': 0.5,
        '50.': 50,
        '+5': 5,
        '-5': -5,
        '−5': -5,
        '–5': -5,
        '- 5': -5,
      },
    ],
    [
      {},
      {
        '  50 ': 50,
        '\u00a050\u3000': 50,
        '\u200e50': 50,
        '２００': 200,
        '12。5': 12.5,
        '１２．５': 12.5,
        '12，5': 12.5,
        '－３': -3,
      },
    ],
    [
      {},
      {
        '1/2': 0.5,
        '1 1/4': 1.25,
        '1-1/4': 1.25,
        '-1-1/4': -1.25,
        '½': 0.5,
        '1½': 1.5,
        '1-½': 1.5,
        '-½': -0.5,
        '1 ½': 1.5,
      },
    ],
    [
      {},
      {
        '0,250': 0.25,
        '1234,567': 1234.567,
        '1,2505': 1.2505,
        '1.250': 1.25,
        '007': 7,
        1000000: 1e6,
        '-0': 0,
      },
    ],
    [
      {},
      {
        '1,250.5': 1250.5,
        '1.250,5': 1250.5,
        "1'250": 1250,
        '1’250.5': 1250.5,
        '1 250': 1250,
        '1,000,000': 1e6,
      },
    ],
    [
      {},
      {
        '50mm': 50,
        '50 MM': 50,
        '2in': 50.8,
        '0.5"': 12.7,
        '1 1/4″': 31.75,
        '1/2in': 12.7,
        '20µm': 0.02,
        '20μm': 0.02,
        '50毫米': 50,
        '3m': 3000,
      },
    ],
    [
      {},
      {
        '120+3+2': 125,
        '25.4/14': 25.4 / 14,
        '50 − 2×1.5': 47,
        '50-3': 47,
        '2*3+4÷8': 6.5,
        '1 - 1/4': 0.75,
        '2x3': 6,
        '2×-3': -6,
      },
    ],
    [
      {},
      {
        '2in+3mm': 53.8,
        '25mm/2': 12.5,
        '2×1.5in': 76.2,
        '50mm+3': 53,
        '0.3-0.1-0.2': 0,
        '2+1 1/4': 3.25,
      },
    ],
    [INCH, { 2: 50.8, '50mm': 50, '1 1/4': 31.75, '1+1/2in': 38.1 }],
    [COMMA, { '1,250': 1.25, '0.250': 0.25, 12.5: 12.5, '1.250,5': 1250.5 }],
    [
      WHOLE,
      {
        '3,000': 3000,
        '3 000': 3000,
        '３，０００': 3000,
        '3000.': 3000,
        '3000.0': 3000,
        '3000rpm': 3000,
        '3000 r/min': 3000,
        S800: 800,
        '800转': 800,
      },
    ],
    [{ ...WHOLE, ...COMMA }, { '3,000': 3000 }],
    [DIAMETER, { Ø50: 50, φ50: 50, '⌀ 2in': 50.8, 'X40.': 40 }],
    [Z, { 'Z-20.': -20, 'z−20': -20 }],
    [{ quantity: 'speed' }, { '500sfm': 152.4, '200 m/min': 200 }],
    [{ quantity: 'feedPerRev' }, { '0.2mm': 0.2, '.01ipr': 0.254, 'F0.2': 0.2, '0.2mm/r': 0.2 }],
    [
      { quantity: 'roughness', ...INCH },
      { '1.6µm': 1.6, 63: 1.6002 },
    ],
    [{ quantity: 'percent' }, { '75%': 75 }],
    [{ quantity: 'density' }, { '7850kg/m3': 7.85, '7.85 g/cm³': 7.85 }],
    [
      ANGLE,
      {
        '30°': 30,
        '1°26′16″': 1.4377778,
        '1°26\'16"': 1.4377778,
        '1度26分16秒': 1.4377778,
        '1° 26′': 1.4333333,
        '1°26': 1.4333333,
        '30′': 0.5,
      },
    ],
    [ANGLE, { '90-1°30′': 88.5, '16°30′/2': 8.25, '-30°30′': -30.5, '45deg': 45 }],
    [
      TAPER,
      {
        '1:20': 20,
        '1/20': 20,
        20: 20,
        '5%': 20,
        '7:24': 24 / 7,
        '7/24': 24 / 7,
        '0.6:12': 20,
        '1：10': 10,
        '1 : 5': 5,
        '20:1': 0.05,
        '3/4:12': 16,
      },
    ],
  ]),
)('reads %j as %d', (text, value, options) => {
  expect(read(text, options).value).toBeCloseTo(value, 6);
});

test.each(
  rows([
    [
      {},
      {
        '1,250': 'ambiguous',
        '-12,500': 'ambiguous',
        '１，２５０': 'ambiguous',
        '2+1,250': 'ambiguous',
      },
    ],
    [COMMA, { '6.000': 'ambiguous' }],
    [
      {},
      {
        '12abc': 'wrongUnit',
        '5²': 'wrongUnit',
        '30°': 'wrongUnit',
        '800rpm': 'wrongUnit',
        '2x45°': 'wrongUnit',
        '5constructor': 'wrongUnit',
      },
    ],
    [
      {},
      {
        Infinity: 'unreadable',
        M20: 'unreadable',
        '(1+2)': 'unreadable',
        '±0.1': 'unreadable',
        '1:5': 'unreadable',
        '1e3': 'exponent',
      },
    ],
    [
      {},
      {
        '1.2.3': 'separators',
        '1,25.5': 'separators',
        '12 5.5': 'innerSpace',
        '--5': 'misplaced',
        '2**3': 'misplaced',
      },
    ],
    [
      {},
      {
        '1/0': 'zeroDenominator',
        '1 5/4': 'improperFraction',
        '50-25/2': 'minusOrFraction',
        '1 -1/4': 'minusOrFraction',
      },
    ],
    [
      {},
      {
        '1+1/2in': 'unitOnEach',
        '2in×3in': 'twoUnits',
        '3÷1/2': 'twoDivisions',
        1000001: 'tooLarge',
        '0.0000001': 'tooSmall',
      },
    ],
    [{}, { ['1'.repeat(33)]: 'tooLong', [`50${' '.repeat(31)}`]: 'tooLong' }],
    [
      WHOLE,
      { '3.000': 'ambiguous', 2.5: 'whole', '3,00': 'whole', '0,500': 'whole', '3000/7': 'whole' },
    ],
    [DIAMETER, { R25: 'wrongMark.radius', 'Z-5': 'wrongMark.z' }],
    [Z, { Ø50: 'wrongMark.diameter' }],
    [{ quantity: 'feedPerRev' }, { '200mm/min': 'wrongUnit' }],
    [ANGLE, { '1°75′': 'minutesAndSeconds', '16″26′': 'minutesAndSeconds', '2mm': 'wrongUnit' }],
    [TAPER, { 0.05: 'whichTaper', '12/0.6': 'whichTaper', '1:0': 'positive', '-5': 'positive' }],
  ]),
)('refuses %j: %s', (text, key, options) => {
  const { value, error } = read(text, options);
  expect([value, error.key]).toEqual([undefined, `errors.${key}`]);
});

test.each(['-', '+', '.', '-.', '1/', '1-', '1 1', '1 1/', '50 − ', '2×', '2+'])(
  'waits for the rest of %j',
  text => {
    expect(read(text).error).toMatchObject({ key: 'errors.unfinished', waitFor: 'leaving' });
  },
);

test('the two readings that a question offers are accepted as printed', () => {
  for (const [text, options, values] of [
    ['6.125', COMMA, [6125, 6.125]],
    ['6,125', {}, [6125, 6.125]],
    ['0.05', TAPER, [20, 0.05]],
  ]) {
    const offered = Object.values(read(text, options).error.params);
    expect(offered.map(each => read(each, options).value)).toEqual(values);
  }
});

test('blank text is neither a number nor an error', () => {
  expect([read(''), read('  ')]).toEqual([{}, {}]);
});
