import THREADS from '../../src/constants/tables/threads.json';
import { calculate, CONTROL_IDS } from '../support/calculate';
import { readProgram } from '../support/readProgram';
import { faultsOf } from '../support/wordFormats';
import PUBLISHED from '../fixtures/threadLimits.json';

const thread = (choices, fields = {}, options = {}) =>
  calculate('thread', fields, { choices, ...options });
const perUnit = standard => (['UN', 'ACME'].includes(standard) ? 25.4 : 1);

// Each row has the blank's and the pitch diameter's limits, in its standard's unit.
test.each(PUBLISHED)(
  '%s %s %s %s has its published limits',
  (standard, size, side, name, ...limits) => {
    const { results } = thread({ standard, size, side, class: name }).exact();
    const found = ['blankMax', 'blankMin', 'pitchMax', 'pitchMin'].map(
      id => results[id] / perUnit(standard),
    );
    const misses = limits.map((limit, index) =>
      limit === null ? 0 : Math.abs(found[index] - limit),
    );
    expect(Math.max(...misses)).toBeLessThan(0.00006);
  },
);

// Published readings over three wires.
test.each([
  ['UN', '1/4-20 UNC', '2A', 0.02887, 'wiresMax', 0.2597, 0.00005],
  ['UN', '1/4-20 UNC', '2A', 0.02887, 'wiresMin', 0.256, 0.00005],
  ['UN', '1-1/2-6 UNC', 'basic', 0.14, 'wiresMax', 1.6674, 0.00005],
  ['UN', '7/16-14 UNC', 'basic', 0.045, 'wiresMax', 0.464, 0.0005],
  ['UN', '1/4-20 UNC', 'basic', 0.035, 'wiresMax', 0.2792, 0.00005],
  ['UN', '1/2-13 UNC', 'basic', 0.05, 'wiresMax', 0.5334, 0.00005],
])('%s %s %s over %d in wires', (standard, size, name, wire, id, reading, within) => {
  const { results } = thread({ standard, size, class: name }, { wire }, { unit: 'inch' }).exact();
  expect(Math.abs(results[id] / 25.4 - reading)).toBeLessThan(within);
});

test('a Whitworth thread over wires', () => {
  const fields = { majorDiameter: '1 5/8', tpi: 11, wire: 0.055 };
  const { results } = thread({ standard: 'G', size: 'custom' }, fields, { unit: 'inch' }).exact();
  expect(results.wiresMax / 25.4).toBeCloseTo(1.65358, 4);
});

const offered = choices =>
  thread(choices)
    .evaluation()
    .partsById.get('class')
    ?.options.map(({ value }) => value) ?? [undefined];

test('a class that the standard does not define is not offered', () => {
  expect(offered({ size: 'M1x0.25', side: 'internal' })).toEqual(['5H', 'basic']);
  expect(offered({ size: 'M2x0.4' })).toEqual(['6g', '6h', '4g6g', 'basic']);
});

// From each standard's basic profile: the depth, and the pitch diameter's height over the root, by pitch.
const clearance = {
  Tr: pitch => ({ 1.5: 0.15, 2: 0.25, 3: 0.25, 4: 0.25, 5: 0.25 })[pitch] ?? (pitch > 12 ? 1 : 0.5),
  ACME: pitch => (pitch > 2.5 ? 0.254 : 0.127),
};
function profileOf(standard, pitch, outside) {
  if (clearance[standard]) {
    const gap = clearance[standard](pitch);
    return { depth: pitch / 2 + gap, overRoot: pitch / 2 + 2 * gap };
  }
  const [depth, overRoot] =
    { NPT: [0.8, 0.8], G: [0.640327, 0.640327], R: [0.640327, 0.640327] }[standard] ??
    (outside ? [0.613435, 0.57735] : [0.541266, 0.649519]);
  return { depth: depth * pitch, overRoot: overRoot * pitch };
}

/** The names of the checks that a thread's program fails, as read back from its text. */
function failures(row, choices, options) {
  const { evaluation, exact } = thread(choices, {}, options);
  const { sheet } = evaluation();
  const { results } = exact();
  const outward = choices.side === 'external' ? 1 : -1;
  const pitch = row.pitch ?? 25.4 / row.tpi;
  const { overRoot } = profileOf(choices.standard, pitch, outward > 0);
  const { moves } = readProgram(sheet.programs[0].text);
  const [start, last] = [moves[0].to, moves.findLast(({ kind }) => kind === 'thread')];
  const rootAtFace =
    last.to.x + ((last.from.x - last.to.x) * last.to.z) / (last.to.z - last.from.z);
  const cut = rootAtFace + outward * overRoot;
  const rounding = options.unit === 'mm' ? 0.0016 : 0.004;
  const [max, min] = [
    results.pitchMax ?? results.pitchDiameter + rounding,
    results.pitchMin ?? results.pitchDiameter - rounding,
  ];
  const blanks = ['blankMax', 'blankMin', 'blankFace', 'blankEnd']
    .map(id => results[id])
    .filter(Boolean);
  const slope = (last.to.x - last.from.x) / (last.from.z - last.to.z);
  const checks = {
    wellFormed: faultsOf(sheet.programs[0].text).length === 0,
    insideClass: cut <= max && cut >= min,
    lead: Math.abs(last.feed - pitch) < 0.00006,
    taper: Math.abs(slope - (results.blankFace ? outward / 16 : 0)) < 0.0005,
    clearOfCrest: start.x > 0 && blanks.every(blank => outward * (start.x - blank) > 0),
    inFront: start.z >= pitch,
    noCaution: sheet.cautions.length === 0,
  };
  return Object.keys(checks).filter(name => !checks[name]);
}

// EVERY_THREAD=1 takes each size on each control and in each unit. Otherwise they take turns.
const MACHINES = CONTROL_IDS.flatMap(control => ['mm', 'inch'].map(unit => ({ control, unit })));

test.each(Object.keys(THREADS))(
  'every %s size and class ends inside its class, on its defaults',
  standard => {
    const faults = [];
    let turn = 0;
    for (const row of THREADS[standard]) {
      for (const side of ['external', 'internal']) {
        for (const name of offered({ standard, size: row.size, side })) {
          for (const machine of process.env.EVERY_THREAD
            ? MACHINES
            : [MACHINES[(turn += 3) % MACHINES.length]]) {
            const failed = failures(row, { standard, size: row.size, side, class: name }, machine);
            faults.push(
              ...failed.map(
                check => `${row.size} ${side} ${name} ${machine.control} ${machine.unit}: ${check}`,
              ),
            );
          }
        }
      }
    }
    expect(faults).toEqual([]);
  },
);

test.each(['M', 'UN', 'NPT', 'G'])(
  'every %s tap has a drill inside it, and no caution',
  standard => {
    for (const { size, major } of THREADS[standard]) {
      const { evaluation, exact } = calculate(
        'tapDrill',
        { threadDepth: 10 },
        { choices: { standard, size } },
      );
      const share = exact().results.drill / (major * (['UN', 'NPT'].includes(standard) ? 25.4 : 1));
      expect([size, share > 0.7 && share < 1, evaluation().sheet.cautions]).toEqual([
        size,
        true,
        [],
      ]);
    }
  },
);
