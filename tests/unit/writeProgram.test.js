import {
  axis,
  CLAMP,
  feed,
  increments,
  PER_MINUTE,
  PER_REV,
  rpm,
  surfaceSpeed,
} from '../../src/utils/gcode/words';
import { writeProgram } from '../../src/utils/gcode/writeProgram';

const lines = (blocks, unit = 'mm', system = 'A') =>
  writeProgram(blocks, { unit, system })?.split('\n');

test.each([
  ['X40.', 'X1.5748', axis('X', 40)],
  ['Z-18.5', 'Z-0.7283', axis('Z', -18.5)],
  ['Z0.', 'Z0.', axis('Z', -0.0001)],
  ['X100.', 'X3.937', axis('X', 100)],
  ['F1.9538', 'F0.076923', feed(25.4 / 13)],
  ['P1534', 'P604', increments('P', 1.5336)],
  ['S1273', 'S1273', rpm(1273.24)],
  ['S200', 'S656', surfaceSpeed(200)],
])('writes %s in mm and %s in inch', (mm, inch, word) => {
  expect([lines([[word]]).slice(2), lines([[word]], 'inch').slice(2)]).toEqual([
    ['G21', mm],
    ['G20', inch],
  ]);
});

test('each G-code system gets its own codes, and only B gets G90', () => {
  const blocks = [
    [CLAMP, PER_MINUTE, PER_REV],
    ['G00', axis('X', 1)],
  ];
  const reference = '(REFERENCE ONLY - VERIFY BEFORE USE)';
  expect(lines(blocks)).toEqual([
    reference,
    '(FANUC G-CODE SYSTEM A)',
    'G21',
    'G50 G98 G99',
    'G00 X1.',
  ]);
  expect(lines(blocks, 'mm', 'B')).toEqual([
    reference,
    '(FANUC G-CODE SYSTEM B)',
    'G21',
    'G90',
    'G92 G94 G95',
    'G00 X1.',
  ]);
});

test.each([
  ['S0', rpm(0.4, 'blamed')],
  ['F0.', feed(0.00004, 'blamed')],
  ['Q0', increments('Q', 0.0004, 'blamed')],
])('%s is an input error', (word, tiny) => {
  expect(() => lines([[tiny]])).toThrow(
    expect.objectContaining({ field: 'blamed', params: { word } }),
  );
});

test('a word with more digits than a control takes gives no program', () => {
  expect([lines([[rpm(100000)]]), lines([[axis('X', -100000)]])]).toEqual([undefined, undefined]);
});
