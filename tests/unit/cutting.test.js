import fc from 'fast-check';
import { anyControl, anyUnit, calculate, decimal } from '../support/calculate';
import { readProgram } from '../support/readProgram';
import { faultsOf } from '../support/wordFormats';

const job = fc.record({
  vc: decimal(20, 350),
  diameter: decimal(4, 120),
  fr: decimal(0.02, 0.19),
  ap: decimal(0.01, 0.9),
  maxRpm: fc.integer({ min: 50, max: 12000 }),
});

test('the rpm found for a surface speed gives that speed back', () => {
  fc.assert(
    fc.property(job, anyUnit, ({ vc, diameter }, unit) => {
      const rpm = calculate('cutting', { vc, diameter }, { unit }).shown('rpm');
      const back = calculate(
        'cutting',
        { rpm, diameter },
        { unit, choices: { speedBy: 'rpm' } },
      ).shown('vc');
      const halfARev = (0.5 * Math.PI * diameter) / (unit === 'mm' ? 1000 : 12);
      expect(Math.abs(back - vc)).toBeLessThanOrEqual(halfARev + 0.001);
    }),
  );
});

test('no rpm passes the clamp, and no word is malformed', () => {
  fc.assert(
    fc.property(job, anyUnit, anyControl, (fields, unit, control) => {
      const { shown, program } = calculate('cutting', fields, { unit, control });
      expect(Number(shown('rpm'))).toBeLessThanOrEqual(fields.maxRpm);
      expect(readProgram(program('g97')).speed).toBe(Number(shown('rpm')));
      expect(readProgram(program('g96')).clamp).toBe(fields.maxRpm);
      expect([...faultsOf(program('g96')), ...faultsOf(program('g97'))]).toEqual([]);
    }),
  );
});

test('after any switches of how speed and feed are given, the results come from what the fields show', () => {
  const switching = fc.array(fc.constantFrom('speedBy', 'feedBy'), { maxLength: 6 });
  fc.assert(
    fc.property(job, switching, (fields, switches) => {
      const { session, evaluation, exact } = calculate('cutting', fields);
      const before = exact().results;
      for (const id of switches) {
        const { options, option } = evaluation().partsById.get(id);
        session.choose(
          id,
          options.find(each => each !== option),
        );
      }
      const { parts, values } = evaluation();
      const shown = Object.fromEntries(
        parts.filter(({ text }) => text).map(({ id, text }) => [id, text]),
      );
      const choices = { speedBy: values.speedBy, feedBy: values.feedBy };
      expect(exact().results).toEqual(calculate('cutting', shown, { choices }).exact().results);
      // Only rounding to what a field shows may move them.
      expect(Math.abs(exact().results.rpm - before.rpm)).toBeLessThan(0.6);
      expect(Math.abs(exact().results.fr / before.fr - 1)).toBeLessThan(0.08);
    }),
  );
});

/** Seconds to face, in 20,000 steps that each take the rpm at their own diameter. */
function simulated({ vc, diameter, toDiameter, fr, maxRpm }, perMetre) {
  const step = (diameter - toDiameter) / 20000;
  let minutes = 0;
  for (let index = 0.5; index < 20000; index++) {
    const rpm = Math.min((perMetre * vc) / (Math.PI * Math.abs(diameter - index * step)), maxRpm);
    minutes += step / 2 / (fr * rpm);
  }
  return 60 * minutes;
}

test('the facing time equals a step-by-step simulation, on either side of the clamp', () => {
  const sides = new Set();
  fc.assert(
    fc.property(job, anyUnit, decimal(-0.003, 0.9), (given, unit, share) => {
      const fields = { ...given, toDiameter: Number((share * given.diameter).toFixed(3)) };
      const { results } = calculate('cutting', fields, {
        unit,
        choices: { operation: 'face' },
      }).exact();
      const knee = results.clampDiameter / (unit === 'mm' ? 1 : 25.4);
      sides.add(knee > fields.diameter ? 'clamped' : knee > fields.toDiameter ? 'both' : 'free');
      expect(results.time / simulated(fields, unit === 'mm' ? 1000 : 12)).toBeCloseTo(1, 5);
    }),
  );
  expect([...sides].sort()).toEqual(['both', 'clamped', 'free']);
});
