import fc from 'fast-check';
import Toolpath from 'gcode-toolpath';
import { anyUnit, calculate, decimal } from '../support/calculate';
import { faultsOf } from '../support/wordFormats';

/** What a published reader makes of moves. It knows no lathe, so X is halved and the plane set first. */
function moves(program) {
  const found = [];
  new Toolpath({
    position: { x: 5000, y: 0, z: 5000 },
    addLine: ({ motion }, from, to) => found.push({ motion, from, to }),
    addArcCurve: ({ motion }, from, to, centre) => found.push({ motion, centre }),
  }).loadFromStringSync(`G18\n${program.replace(/X(-?[\d.]+)/g, (_, x) => `X${x / 2}`)}`);
  return found;
}

test('a G-code reader finds each arc’s centre where we print it', () => {
  const choices = fc.record({
    feature: fc.constantFrom('od', 'bore'),
    corner: fc.constantFrom('fillet', 'round'),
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
        const fields = {
          diameter,
          faceZ,
          radius,
          ...(chosen.corner === 'fillet' && { shoulderDiameter }),
        };
        const { shown, program } = calculate('arc', fields, { choices: chosen, unit });
        const { centre } = moves(program('arc')).at(-1);
        // In G18 the reader's x is Z, and its y the radius.
        expect(2 * centre.y).toBeCloseTo(Number(shown('centreX')), 3);
        expect(centre.x).toBeCloseTo(Number(shown('centreZ')), 3);
        expect(faultsOf(program('arc'))).toEqual([]);
      },
    ),
  );
});

test('a taper’s rapids stay in front of the face, or clear of the whole taper', () => {
  fc.assert(
    fc.property(
      decimal(1, 200),
      decimal(1, 200),
      decimal(1, 500),
      fc.constantFrom('od', 'bore'),
      (largeDiameter, smallDiameter, length, side) => {
        const program = calculate(
          'taper',
          { largeDiameter, smallDiameter, length, noseRadius: 0.4 },
          { choices: { side } },
        ).program('taper');
        const rapids = moves(program).filter(({ motion }) => motion === 'G0');
        const clear = x =>
          side === 'od'
            ? 2 * x > Math.max(largeDiameter, smallDiameter)
            : 2 * x < Math.min(largeDiameter, smallDiameter);
        expect(
          rapids.map(
            ({ from, to }) => Math.min(from.z, to.z) > 0 || (clear(from.x) && clear(to.x)),
          ),
        ).toEqual([true, true, true]);
        expect(faultsOf(program)).toEqual([]);
      },
    ),
  );
});
