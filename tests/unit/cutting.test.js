import fc from 'fast-check';
import { anyUnit, calculate, decimal } from '../support/calculate';
import { blocksOf, faultsOf } from '../support/fanuc';

const job = fc.record({
  vc: decimal(20, 900),
  diameter: decimal(4, 120),
  fr: decimal(0.002, 2),
  ap: decimal(0.01, 2),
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
    fc.property(job, anyUnit, fc.constantFrom('A', 'B'), (fields, unit, gcodeSystem) => {
      const { shown, program } = calculate('cutting', fields, { unit, gcodeSystem });
      expect(Number(shown('rpm'))).toBeLessThanOrEqual(fields.maxRpm);
      expect(blocksOf(program('g97'), 'G97')[0].S).toBe(Number(shown('rpm')));
      expect(blocksOf(program('g96'), gcodeSystem === 'A' ? 'G50' : 'G92')[0].S).toBe(
        fields.maxRpm,
      );
      expect([...faultsOf(program('g96')), ...faultsOf(program('g97'))]).toEqual([]);
    }),
  );
});

test('switching how speed and feed are given moves no result', () => {
  fc.assert(
    fc.property(
      job,
      fc.array(fc.constantFrom('speedBy', 'feedBy'), { maxLength: 6 }),
      (fields, switches) => {
        const { session, evaluation, exact } = calculate('cutting', fields);
        const before = exact().results;
        for (const id of switches) {
          const { input, options, option } = evaluation().inputs.find(each => each.input.id === id);
          session.choose(
            input,
            options.find(each => each !== option),
          );
        }
        for (const id of ['rpm', 'vc', 'fr', 'vf', 'mrr']) {
          expect(exact().results[id] / before[id]).toBeCloseTo(1, 9);
        }
      },
    ),
  );
});
