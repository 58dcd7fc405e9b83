import fc from 'fast-check';
import Toolpath from 'gcode-toolpath';
import THREADS from '../../src/constants/tables/threads.json';
import { anyUnit, calculate, decimal } from '../support/calculate';
import { blocksOf, faultsOf } from '../support/fanuc';

/** What an independent reader makes of a program. It knows no lathe, so X is halved first. */
function moves(program) {
  const found = [];
  new Toolpath({
    position: { x: 5000, y: 0, z: 5000 },
    addLine: ({ motion }, from, to) => found.push({ motion, from, to }),
    addArcCurve: ({ motion }, from, to, centre) => found.push({ motion, centre }),
  }).loadFromStringSync(program.replace(/X(-?[\d.]+)/g, (_, x) => `X${x / 2}`));
  return found;
}

test('a G-code reader finds each arc’s centre where we print it', () => {
  const choices = fc.record({
    feature: fc.constantFrom('od', 'bore'),
    travel: fc.constantFrom('toChuck', 'fromChuck'),
  });
  fc.assert(
    fc.property(
      choices,
      anyUnit,
      decimal(60, 300),
      decimal(-200, 200),
      decimal(0.1, 25),
      (chosen, unit, diameter, faceZ, radius) => {
        const shoulderDiameter = (diameter + (chosen.feature === 'od' ? 50 : -50)).toFixed(3);
        const { shown, program } = calculate(
          'arc',
          { diameter, shoulderDiameter, faceZ, radius },
          { choices: chosen, unit },
        );
        const { centre } = moves(program('arc')).at(-1);
        const mm = unit === 'inch' ? 25.4 : 1;
        // In G18 the reader's x is Z, and its y the radius.
        expect((2 * centre.y) / mm).toBeCloseTo(Number(shown('centreX')), 3);
        expect(centre.x / mm).toBeCloseTo(Number(shown('centreZ')), 3);
        expect(faultsOf(program('arc'))).toEqual([]);
      },
    ),
  );
});

test('a taper’s rapids stay in front of the face or above the large end', () => {
  fc.assert(
    fc.property(
      decimal(1, 200),
      decimal(1, 200),
      decimal(1, 500),
      (largeDiameter, smallDiameter, length) => {
        const program = calculate(
          'taper',
          { largeDiameter, smallDiameter, length },
          { gcodeSystem: 'B' },
        ).program('taper');
        const rapids = moves(program).filter(({ motion }) => motion === 'G0');
        const top = Math.max(largeDiameter, smallDiameter) / 2;
        expect(
          rapids.map(({ from, to }) => Math.min(from.z, to.z) > 0 || Math.min(from.x, to.x) > top),
        ).toEqual([true, true, true]);
        expect(faultsOf(program)).toEqual([]);
      },
    ),
  );
});

const CASES = Object.keys(THREADS).flatMap(standard =>
  ['external', 'internal'].flatMap(side => ['mm', 'inch'].map(unit => [standard, side, unit])),
);

test.each(CASES)('every %s %s thread gives a sound G76 in %s', (standard, side, unit) => {
  const [perUnit, step] = unit === 'mm' ? [1, 0.001] : [25.4, 0.0001];
  const outward = side === 'external' ? 1 : -1;
  for (const row of THREADS[standard]) {
    const program = calculate(
      'thread',
      {},
      { unit, choices: { standard, side, size: row.size } },
    ).program('g76');
    const [start] = blocksOf(program, 'G00');
    const [first, cut] = blocksOf(program, 'G76');
    const fromTable = size => (size * (standard === 'M' ? 1 : 25.4)) / perUnit;
    const pitch = fromTable(row.pitch ?? 1 / row.tpi);
    const npt = standard === 'NPT';
    const depth = pitch * (npt ? 0.8 : { external: 0.61343, internal: 0.54127 }[side]);
    const nptRoot = () => fromTable(outward > 0 ? row.e0 : row.e1) - outward * (depth + cut.Z / 16);
    const root = npt ? nptRoot() : fromTable(row.major) - (outward > 0 ? 2 * depth : 0);
    const near = (found, wanted) => Math.abs(found - wanted) <= 0.6 * step;
    const checks = {
      wellFormed: faultsOf(program).length === 0,
      root: near(cut.X, root),
      depth: near(cut.P * step, depth),
      lead: Math.abs(cut.F - pitch) <= step / 20,
      taper: near(cut.R ?? 0, npt ? (-outward * (start.Z - cut.Z)) / 32 : 0),
      clearOfCrest: outward * (start.X - cut.X) > 2 * cut.P * step && start.X > 0,
      inFront: start.Z > 0 && cut.Z < 0,
      cutsInOrder: first.Q <= cut.Q && cut.Q < cut.P && first.R < depth,
    };
    expect([row.size, Object.keys(checks).filter(name => !checks[name])]).toEqual([row.size, []]);
  }
});
