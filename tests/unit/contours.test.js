import fc from 'fast-check';
import { anyControl, calculate } from '../support/calculate';
import { asPieces, distanceTo, profiles, touchingCentres } from '../support/profiles';
import { pointsAlong, readProgram } from '../support/readProgram';
import { faultsOf } from '../support/wordFormats';

// Words round to 0.001 mm or 0.0001 in, and one step in inch is itself 0.0025 mm.
const TOLERANCE = 0.002;

function cutFrom(job, cycle, control) {
  const { fields, choices, points, unit } = job;
  const calculation = calculate('templates', fields, {
    choices: { ...choices, cycle },
    points,
    unit,
    control,
  });
  expect(calculation.refusal()).toBeUndefined();
  const text = calculation.program(cycle);
  expect(faultsOf(text)).toEqual([]);
  return { ...readProgram(text), calculation };
}

const jobs = tiny =>
  fc
    .tuple(profiles({ tiny }), fc.boolean())
    .map(([job, faces]) => [job, faces && !job.bore ? 'g72' : 'g71']);

test.each([[false], [true]])(
  'the nose never enters the part, and touches all it can reach (tiny steps: %s)',
  tiny => {
    fc.assert(
      fc.property(jobs(tiny), anyControl, ([job, cycle], control) => {
        const { pieces, nose, centreFor } = job;
        const cuts = cutFrom(job, cycle, control).moves.filter(({ kind }) => kind === 'cut');
        const gaps = cuts
          .flatMap(move => pointsAlong(move))
          .map(point => distanceTo(pieces, centreFor(point)) - nose);
        expect(Math.min(...gaps)).toBeGreaterThan(-TOLERANCE);

        const path = asPieces(cuts, centreFor);
        // Where offset lines meet, the nose keeps wider of a sharp corner than it must.
        const nearCorner = ({ r, z }) =>
          tiny && pieces.some(({ to }) => Math.hypot(to.r - r, to.z - z) < Math.SQRT2 * nose);
        const reachable = touchingCentres(pieces.slice(1, -1), nose).filter(
          centre => distanceTo(pieces, centre) > nose - 1e-6 && !nearCorner(centre),
        );
        const misses = reachable.map(centre => Math.abs(distanceTo(path, centre)));
        expect(Math.max(0, ...misses)).toBeLessThan(TOLERANCE);
      }),
      { numRuns: 300 },
    );
  },
);

test('no rapid crosses stock, roughing leaves the allowance, and G70 has the finish feed', () => {
  fc.assert(
    fc.property(jobs(true), anyControl, ([job, cycle], control) => {
      const { moves, roughing, calculation } = cutFrom(job, cycle, control);
      const start = moves[0].to;
      const inAir = ({ x, z }) => z > 0.1 || (job.bore ? x <= start.x : x >= start.x);
      const rapids = moves.filter(({ kind }) => kind === 'rapid');
      expect(rapids.flatMap(move => pointsAlong(move)).every(inAir)).toBe(true);
      const left = roughing.map(({ to }) => distanceTo(job.pieces, job.centreFor(to)) - job.nose);
      expect(Math.min(...left)).toBeGreaterThan(0.09);
      expect(Number(calculation.shown('passes'))).toBe(roughing.length + 1);
      const feeds = moves.filter(({ kind }) => kind === 'cut').map(({ feed }) => feed.toFixed(2));
      expect([...new Set(feeds)]).toEqual([job.unit === 'mm' ? '0.13' : '0.12']);
    }),
  );
});

test('the time equals that of the moves read back from the text', () => {
  fc.assert(
    fc.property(jobs(false), ([job, cycle]) => {
      const { moves, roughing, speed, calculation } = cutFrom(job, cycle, 'fanucA');
      const length = move =>
        pointsAlong(move).reduce(
          (sum, to, index, all) =>
            index ? sum + Math.hypot((to.x - all[index - 1].x) / 2, to.z - all[index - 1].z) : 0,
          0,
        );
      const finish = moves.filter(({ kind }) => kind === 'cut');
      const contour = finish.map(move => ({ ...move, feed: 2 * move.feed }));
      const seconds = [...roughing, ...contour, ...finish].reduce(
        (sum, move) => sum + (60 * length(move)) / (move.feed * speed),
        0,
      );
      expect(calculation.exact().results.time / seconds).toBeCloseTo(1, 2);
    }),
    { numRuns: 60 },
  );
});

const lastTwoMoves = text =>
  readProgram(text)
    .moves.slice(-2)
    .map(({ to }) => ({ x: to.x / 25.4, z: to.z / 25.4 }));

// Haas's chart for a 1/32 in nose: the shift on the diameter and in Z.
test.each([
  [15, 0.0146, 0.0271],
  [30, 0.0264, 0.0229],
  [45, 0.0366, 0.0183],
  [60, 0.0458, 0.0132],
])('a chamfer at %d° shifts by %d and %d in', (angle, onDiameter, inZ) => {
  const { program } = calculate(
    'chamfer',
    { startX: 1, length: 0.5, angle, noseRadius: '1/32' },
    { unit: 'inch' },
  );
  const [start, end] = lastTwoMoves(program('chamfer'));
  expect(Math.abs(1 - start.x - onDiameter)).toBeLessThan(0.00011);
  expect(Math.abs(-0.5 - end.z - inZ)).toBeLessThan(0.00011);
});

// Haas's workbook, with a 0.031 in nose.
test.each([
  ['round', { diameter: 3, radius: 0.36 }, 'G01 X2.218 Z-1.13\nG03 X3. Z-1.521 R0.391'],
  [
    'fillet',
    { diameter: 1.25, shoulderDiameter: 3, radius: 0.24 },
    'G01 X1.25 Z-0.921\nG02 X1.668 Z-1.13 R0.209',
  ],
])('a published %s', (corner, sizes, moves) => {
  const { program } = calculate(
    'arc',
    { ...sizes, faceZ: -1.13, noseRadius: 0.031 },
    { unit: 'inch', choices: { corner } },
  );
  expect(program('arc').split('\n').slice(2).join('\n')).toBe(moves);
});

test('a tiny depth of cut on a large bar counts every pass, and draws a few', () => {
  const fields = {
    startX: 2000,
    startZ: 2,
    endX: 1000,
    endZ: -98,
    depth: 0.001,
    retract: 1,
    allowanceX: 0,
    allowanceZ: 0,
    feed: 0.5,
    rpm: 100,
  };
  const { shown, exact, session } = calculate('templates', fields);
  const { calculator, evaluation } = session.current();
  expect(shown('passes')).toBe('500000');
  // Each is 100 mm at 50 mm/min.
  expect(exact().results.time / (500000 * 120)).toBeCloseTo(1, 3);
  expect(calculator.draw(evaluation.values, evaluation.values).passes).toHaveLength(24);
});
