import fc from 'fast-check';
import { fitToBox } from '../../src/utils/geometry/fitToBox';
import { aas, asa, right, sas, ssa, sss } from '../../src/utils/geometry/solveTriangle';
import { calculate, decimal } from '../support/calculate';

const DEGREES = 180 / Math.PI;

/** Measured from its corners: A at the origin, C at (base, 0) and B at (x, y). */
const measured = (base, x, y) => ({
  sideA: Math.hypot(x - base, y),
  sideB: base,
  sideC: Math.hypot(x, y),
  angleA: Math.atan2(y, x) * DEGREES,
  angleB: (Math.atan2(y, x - base) - Math.atan2(y, x)) * DEGREES,
  angleC: Math.atan2(y, base - x) * DEGREES,
  area: (base * y) / 2,
});

const matches = (found, wanted) =>
  Object.keys(wanted).every(id => Math.abs(found[id] / wanted[id] - 1) < 1e-5);

test.each(Object.entries({ sss, sas, asa, aas, ssa }))(
  'any triangle gives itself back by %s',
  (_, solve) => {
    fc.assert(
      fc.property(decimal(1, 500), decimal(-500, 500), decimal(1, 500), (...corners) => {
        const triangle = measured(...corners);
        expect(solve(triangle).some(found => matches(found, triangle))).toBe(true);
      }),
    );
  },
);

test('a right triangle gives itself back from a side and any other values', () => {
  const others = fc
    .subarray(['sideA', 'sideB', 'sideC', 'angleA', 'angleB'], { minLength: 2 })
    .filter(ids => ids[0].startsWith('side'));
  fc.assert(
    fc.property(decimal(1, 500), decimal(1, 500), others, (base, height, ids) => {
      const triangle = measured(base, base, height);
      expect(
        matches(right(Object.fromEntries(ids.map(id => [id, triangle[id]])))[0], triangle),
      ).toBe(true);
    }),
  );
});

test('each hole lies on its circle, evenly spaced from the start angle', () => {
  const circle = fc.record({
    holes: fc.integer({ min: 1, max: 360 }),
    pcd: decimal(1, 2000),
    startAngle: decimal(-720, 720),
    centreX: decimal(-500, 500),
    centreY: decimal(-500, 500),
  });
  fc.assert(
    fc.property(circle, fields => {
      const { rows } = calculate('boltCircle', fields).exact().table;
      const sameWay = (a, b) => Math.cos((a - b) / DEGREES) > 1 - 1e-12;
      const sound = rows.filter(({ angle, x, y }, index) => {
        const [dx, dy] = [x - fields.centreX, y - fields.centreY];
        return (
          angle >= 0 &&
          angle < 360 &&
          Math.abs(2 * Math.hypot(dx, dy) - fields.pcd) < 1e-9 &&
          sameWay(Math.atan2(dy, dx) * DEGREES, angle) &&
          sameWay(angle, fields.startAngle + (360 * index) / fields.holes)
        );
      });
      expect(sound).toHaveLength(fields.holes);
    }),
    { numRuns: 60 },
  );
});

test('a diagram stretches a sliver until it can be seen, and says so', () => {
  const box = { x: 0, y: 0, width: 100, height: 100 };
  function fitted(x, y) {
    const points = [
      { x: 0, y: 0 },
      { x, y },
    ];
    const { place, stretched } = fitToBox(points, box, 20);
    return { placed: points.map(place), stretched };
  }
  expect(fitted(1000, 1)).toEqual({
    placed: [
      { x: 0, y: 60 },
      { x: 100, y: 40 },
    ],
    stretched: true,
  });
  expect(fitted(4, 2)).toEqual({
    placed: [
      { x: 0, y: 75 },
      { x: 100, y: 25 },
    ],
    stretched: false,
  });
});
