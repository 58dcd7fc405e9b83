import fc from 'fast-check';
import { createWords } from '../../src/utils/gcode/words';
import { anyUnit, calculate, CONTROL_IDS, decimal } from '../support/calculate';
import * as cycleJobs from '../support/cycleJobs';
import { profiles } from '../support/profiles';
import { readProgram } from '../support/readProgram';
import { faultsOf } from '../support/wordFormats';

const STEP = { ...cycleJobs.STEP, rpm: 600 };
const THREAD = {
  ...cycleJobs.THREAD,
  rpm: 800,
  firstCut: 0.6,
  smallestCut: 0.1,
  finishAllowance: 0.05,
  finishPasses: 1,
};
const G76 = { cycle: 'g76' };

const JOBS = {
  speed: ['cutting', { vc: 200, diameter: 50, fr: 0.2, maxRpm: 3000 }, {}],
  g71: ['templates', STEP, {}],
  g72: ['templates', { ...STEP, endX: 20, endZ: -10 }, { cycle: 'g72' }],
  thread: ['templates', THREAD, G76],
  taperedThread: ['templates', { ...THREAD, taper: -0.5 }, G76],
  tap: ['tapDrill', { threadDepth: 16, rpm: 400 }, { size: 'M8x1.25' }],
};

// Blocks are parted by semicolons, as on a control's screen.
const PROFILE_71 = 'N10 G00 X40.; G01 Z-30. F0.125; N20 X52.; G70 P10 Q20';
const PROFILE_72 = 'N30 G00 Z-10.; G01 X20. F0.125; N40 Z2.; G70 P30 Q40';
const TWO_BLOCK_71 = `G00 X52. Z2.; G71 U2. R0.5; G71 P10 Q20 U0.4 W0.1 F0.25; ${PROFILE_71}`;
const TWO_BLOCK_72 = `G00 X52. Z2.; G72 W2. R0.5; G72 P30 Q40 U0.4 W0.1 F0.25; ${PROFILE_72}`;
const TWO_BLOCK_76 = taper =>
  `G00 X24. Z5.; G76 P010060 Q100 R0.05; G76 X18.16 Z-20. ${taper}P920 Q600 F1.5`;
const CLAMPED = 'G21; G50 S3000; G96 S200 M03; G99 F0.2';
// Passes are 0.6, 0.6 × √2, 0.87 and 0.92 deep.
const EXPECTED = {
  fanucA: {
    speed: CLAMPED,
    g71: `G21; G97 S600 M03; G99; ${TWO_BLOCK_71}`,
    g72: `G21; G97 S600 M03; G99; ${TWO_BLOCK_72}`,
    thread: `G21; G97 S800 M03; G99; ${TWO_BLOCK_76('')}`,
    taperedThread: `G21; G97 S800 M03; G99; ${TWO_BLOCK_76('R-0.5 ')}`,
    tap: 'G21; G97 G99; G00 X0. Z5.; M29 S400; G84 Z-16. F1.25; G80',
  },
  fanucB: {
    speed: 'G21; G92 S3000; G96 S200 M03; G95 F0.2',
    g71: `G21; G90; G97 S600 M03; G95; ${TWO_BLOCK_71}`,
    g72: `G21; G90; G97 S600 M03; G95; ${TWO_BLOCK_72}`,
    thread: `G21; G90; G97 S800 M03; G95; ${TWO_BLOCK_76('')}`,
    taperedThread: `G21; G90; G97 S800 M03; G95; ${TWO_BLOCK_76('R-0.5 ')}`,
    tap: 'G21; G90; G97 G95; G00 X0. Z5.; M29 S400; G84 Z-16. F1.25; G80',
  },
  haas: {
    speed: CLAMPED,
    g71: `G21; G97 S600 M03; G99; G00 X52. Z2.; G71 P10 Q20 U0.4 W0.1 D2. F0.25; ${PROFILE_71}`,
    g72: `G21; G97 S600 M03; G99; G00 X52. Z2.; G72 P30 Q40 U0.4 W0.1 D2. F0.25; ${PROFILE_72}`,
    thread: 'G21; G97 S800 M03; G99; G00 X24. Z5.; G76 X18.16 Z-20. K0.92 D0.6 F1.5',
    taperedThread: [
      'G21; G97 S800 M03; G99; G00 X24. Z5.',
      'G00 X17.8; G32 X18.8 Z-20. F1.5; G00 X24.; G00 Z5.',
      'G00 X17.303; G32 X18.303 Z-20. F1.5; G00 X24.; G00 Z5.',
      'G00 X17.26; G32 X18.26 Z-20. F1.5; G00 X24.; G00 Z5.',
      'G00 X17.16; G32 X18.16 Z-20. F1.5; G00 X24.; G00 Z5.',
    ].join('; '),
    tap: 'G21; G99; G97 S400; G00 X0. Z5.; G84 Z-16. R5. F1.25; G80',
  },
  gsk: {
    speed: CLAMPED,
    g71: `G21; G97 S600 M03; G99; ${TWO_BLOCK_71}`,
    g72: `G21; G97 S600 M03; G99; ${TWO_BLOCK_72}`,
    thread:
      'G21; G97 S800 M03; G99; G00 X24. Z5.; G92 X18.8 Z-20. F1.5; X18.303; X18.26; X18.16; G00 X24. Z5.',
    taperedThread:
      'G21; G97 S800 M03; G99; G00 X24. Z5.; G92 X18.8 Z-20. R-0.5 F1.5; X18.303 R-0.5; X18.26 R-0.5; X18.16 R-0.5; G00 X24. Z5.',
    tap: undefined,
  },
};

const firstProgram = (id, fields, options) =>
  calculate(id, fields, options).evaluation().sheet.programs[0]?.text;
const onScreen = text =>
  text
    ?.split('\n')
    .filter(line => !line.startsWith('('))
    .join('; ');

describe.each(CONTROL_IDS)('%s', control => {
  test.each(Object.entries(JOBS))('%s', (name, [id, fields, choices]) => {
    expect(onScreen(firstProgram(id, fields, { choices, control }))).toBe(EXPECTED[control][name]);
  });
});

test.each([
  ['gsk', 'thread', 'noSafeCycle'],
  ['gsk', 'tap', 'noRigidTap'],
  ['haas', 'taperedThread', 'noTaperedCycle'],
])('%s says why its %s is left out', (control, name, reason) => {
  const [id, fields, choices] = JOBS[name];
  expect(
    calculate(id, fields, { choices, control })
      .evaluation()
      .sheet.notices.map(each => each.id),
  ).toContain(reason);
});

test.each([
  [
    'Fanuc’s manual, M68x6',
    {
      startX: 80,
      startZ: 130,
      endX: 60.64,
      endZ: 25,
      threadDepth: 3.68,
      lead: 6,
      firstCut: 1.8,
      smallestCut: 0.1,
      finishPasses: 1,
      pullOut: 10,
    },
    { choices: G76 },
    /G76 P011060 Q100 .*; G76 X60\.64 Z25\. P3680 Q1800 F6\.$/,
  ],
  [
    'Haas’s training example, M20x2.5',
    {
      startX: 24,
      startZ: 5,
      endX: 16.93,
      endZ: -25,
      threadDepth: 1.534,
      lead: 2.5,
      firstCut: 0.485,
    },
    { choices: G76, control: 'haas' },
    /G76 X16\.93 Z-25\. K1\.534 D0\.485 F2\.5$/,
  ],
  [
    'Haas’s G72 page',
    {
      startX: 6,
      startZ: 0.1,
      endX: 1,
      endZ: -0.65,
      depth: 0.075,
      retract: 0.02,
      allowanceX: 0.01,
      allowanceZ: 0.005,
      feed: 0.012,
      firstBlock: 1,
      lastBlock: 2,
    },
    { choices: { cycle: 'g72' }, control: 'haas', unit: 'inch' },
    /G72 P1 Q2 U0\.01 W0\.005 D0\.075 F0\.012;/,
  ],
])('%s', (_, fields, options, published) => {
  expect(onScreen(firstProgram('templates', fields, options))).toMatch(published);
});

const readForAll = (fields, options) =>
  CONTROL_IDS.map(control => {
    const text = firstProgram('templates', fields, { ...options, control });
    expect(faultsOf(text)).toEqual([]);
    return readProgram(text);
  });

test('all four rough and finish the same shape', () => {
  fc.assert(
    fc.property(
      profiles({ tiny: true }),
      fc.boolean(),
      ({ fields, choices, points, unit, bore }, faces) => {
        const cycle = faces && !bore ? 'g72' : 'g71';
        const [first, ...others] = readForAll(fields, {
          choices: { ...choices, cycle },
          points,
          unit,
        });
        expect([first.perRev, first.moves.length > 3]).toEqual([true, true]);
        others.forEach(other => expect(other).toEqual(first));
      },
    ),
    { numRuns: 60 },
  );
});

test('all four cut the same thread, with the same first and last pass', () => {
  const threads = fc.record({
    root: decimal(20, 200),
    lead: decimal(1, 5),
    taper: fc.constantFrom(0, 0.8, -0.8),
    inside: fc.boolean(),
  });
  fc.assert(
    fc.property(threads, anyUnit, ({ root, lead, taper, inside }, unit) => {
      const sizes = {
        startX: root + (inside ? -12 : 12),
        startZ: 12,
        endX: root,
        endZ: -25,
        lead,
        threadDepth: 0.6 * lead,
        taper,
      };
      const fields = Object.fromEntries(
        Object.entries(sizes).map(([id, size]) => [id, `${size.toFixed(3)}mm`]),
      );
      const passes = readForAll(fields, { choices: G76, unit }).map(({ moves }) =>
        moves.filter(({ kind }) => kind === 'thread'),
      );
      const numbers = ({ from, to, feed }) => [from.x, from.z, to.x, to.z, feed];
      const miss = (pass, wanted) =>
        Math.max(...numbers(pass).map((each, index) => Math.abs(each - wanted[index])));
      for (const each of passes) {
        expect(miss(each.at(-1), [root + 2 * taper, 12, root, -25, lead])).toBeLessThan(0.004);
        expect(miss(each[0], numbers(passes[0][0]))).toBeLessThan(0.009);
      }
      // GSK's list is what Fanuc's cycle would cut.
      const [fanuc, , , gsk] = passes;
      const shared = Math.min(fanuc.length, gsk.length) - 3;
      expect(Math.abs(fanuc.length - gsk.length)).toBeLessThanOrEqual(1);
      expect(
        Math.max(...gsk.slice(0, shared).map((pass, index) => miss(pass, numbers(fanuc[index])))),
      ).toBeLessThan(0.009);
    }),
    { numRuns: 60 },
  );
});

test.each([
  ['X40.', 'X1.5748', words => words.axis('X', 40)],
  ['Z-18.5', 'Z-0.7283', words => words.axis('Z', -18.5)],
  ['Z0.', 'Z0.', words => words.axis('Z', -0.0001)],
  ['F1.9538', 'F0.076923', words => words.perRev(25.4 / 13)],
  ['F254.6', 'F10.03', words => words.perMinute(254.648)],
  ['P1534', 'P604', words => words.increments('P', 1.5336)],
  ['S1273', 'S1273', words => words.rpm(1273.24)],
  ['S200', 'S656', words => words.surfaceSpeed(200)],
])('writes %s in mm and %s in inch', (mm, inch, write) => {
  expect([write(createWords('mm')), write(createWords('inch'))]).toEqual([mm, inch]);
});

test('a word with more than eight digits gives no program, and says so', () => {
  const { evaluation } = calculate(
    'arc',
    { diameter: 100000, radius: 1, faceZ: 0 },
    { choices: { corner: 'round' } },
  );
  expect(evaluation().sheet).toMatchObject({ programs: [], notices: [{ id: 'wordTooLarge' }] });
});
