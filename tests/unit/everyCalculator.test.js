// What must hold for all 13 calculators, in each of their modes.
import fc from 'fast-check';
import { CALCULATORS } from '../../src/utils/calculators';
import { copyAllText } from '../../src/utils/form/text';
import JOBS from '../fixtures/jobs.json';
import { anyUnit, calculate } from '../support/calculate';
import { faultsOf } from '../support/fanuc';

const ODD_TEXTS = [
  '',
  ' ',
  '0',
  '-3',
  '0.000001',
  '0.0004',
  '1000000',
  '999999999',
  '89.99999',
  '179.9999',
  'abc',
  '1e9',
  '-',
  '🔧',
];
const USUAL_TEXTS = ['0.2', '1', '2', '3', '12', '30', '45', '60', '200', '-20'];
const BROKEN =
  /NaN|Infinity|undefined|\de[+-]\d|-0([.,]0+)?(?![\d.,])|{{|\b(labels|errors|notices|options|prompts|programs|units)\.\w/;

function expectResultOrMessage({ session }) {
  const { evaluation, display } = session.current();
  const { sheet, prompt, formError, inputs } = evaluation;
  const errors = inputs.filter(({ error }) => error).map(({ error }) => display.message(error));
  const words = [sheet && copyAllText(evaluation, display), prompt, formError, ...errors].filter(
    Boolean,
  );
  expect(words).not.toEqual([]);
  expect(words.join('\n')).not.toMatch(BROKEN);
  expect(Boolean(sheet) && (errors.length > 0 || Boolean(formError))).toBe(false);
  expect(sheet?.programs.flatMap(({ text }) => faultsOf(text)) ?? []).toEqual([]);
}

const job = (id, options) =>
  calculate(id, JOBS[id].fields, { choices: JOBS[id].choices, ...options });

describe.each(CALCULATORS.map(({ id }) => id))('%s', id => {
  test('odd text in any one field gives a finite result or a message', () => {
    for (const language of ['en', 'zh']) {
      for (const { input } of job(id)
        .evaluation()
        .inputs.filter(each => each.input.kind === 'field')) {
        for (const text of ODD_TEXTS) {
          const calculation = job(id, { language });
          calculation.session.type(input, text);
          expectResultOrMessage(calculation);
        }
      }
    }
  });

  test('so does any mix of modes and texts', () => {
    const text = fc.oneof(
      { weight: 6, arbitrary: fc.constantFrom(...USUAL_TEXTS) },
      { weight: 1, arbitrary: fc.constantFrom(...ODD_TEXTS) },
    );
    const answers = fc.array(fc.tuple(fc.nat(400), text), { minLength: 20, maxLength: 20 });
    fc.assert(
      fc.property(answers, anyUnit, fc.constantFrom('A', 'B'), (given, unit, gcodeSystem) => {
        const calculation = calculate(id, {}, { unit, gcodeSystem });
        const { session, evaluation } = calculation;
        for (let index = 0; index < evaluation().inputs.length; index++) {
          const { input, options } = evaluation().inputs[index];
          const [pick, typed] = given[index];
          if (options) {
            session.choose(input, options[pick % options.length]);
          } else {
            session.type(input, typed);
          }
          expectResultOrMessage(calculation);
        }
      }),
      { numRuns: 80 },
    );
  });

  test('unit switches move no result, and bring back what was typed', () => {
    fc.assert(
      fc.property(fc.array(anyUnit, { minLength: 1, maxLength: 12 }), units => {
        const { session, evaluation, exact } = job(id);
        const shown = () => copyAllText(evaluation(), session.current().display);
        const [results, text] = [exact().results, shown()];
        units.forEach(session.setUnit);
        expect(exact().results).toEqual(results);
        session.setUnit('mm');
        expect(shown()).toBe(text);
      }),
      { numRuns: 15 },
    );
  });
});
