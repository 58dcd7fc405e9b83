// What must hold for all 13 calculators, in each of their modes.
import fc from 'fast-check';
import { TILES } from '../../src/constants/tiles';
import { findCalculator } from '../../src/utils/calculators';
import { storedForm } from '../../src/utils/form/edits';
import { evaluate } from '../../src/utils/form/evaluate';
import { CALCULATOR_KEYS, FORM_KEYS, INPUT_KEYS, OUTCOME_KEYS } from '../../src/utils/form/shapes';
import { copyAllText } from '../../src/utils/form/text';
import { OPERATION_KEYS, PROGRAM_KEYS } from '../../src/utils/gcode/operations';
import { historyRow, lastInputsOf } from '../../src/utils/store/records';
import { soundPart } from '../../src/utils/store/schema';
import { SCENES } from '../../src/components/diagrams/scenes';
import JOBS from '../fixtures/jobs.json';
import { anyControl, anyUnit, calculate } from '../support/calculate';
import { faultsOf } from '../support/wordFormats';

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
const USUAL_TEXTS = ['', '0.2', '1', '2', '3', '12', '30', '45', '60', '200', '-20'];
const BROKEN =
  /NaN|Infinity|undefined|object|\de[+-]\d|-0([.,]0+)?(?![\d.,])|{{|\b(labels|errors|notices|options|prompts|programs|units|columns|working|cautions|groups|fits|programNames)\.\w/;

const unknownKeys = (object, known) => Object.keys(object).filter(key => !known.includes(key));

const programFaults = program => [
  ...unknownKeys(program, PROGRAM_KEYS),
  ...program.operations.flatMap(each => unknownKeys(each, ['kind', ...OPERATION_KEYS[each.kind]])),
  ...(program.instead ? programFaults(program.instead) : []),
];

function expectSound({ session }) {
  const { calculator, form, evaluation, display, lastValues } = session.current();
  const { sheet, outcome = {}, prompt, formError, parts, values } = evaluation;
  const errors = [formError, ...parts.map(({ error }) => error)].filter(Boolean);
  const pictures = [calculator.draw?.(values, lastValues), sheet?.chart].filter(Boolean);
  const words = [
    sheet && copyAllText(evaluation, display),
    prompt,
    ...parts.map(({ label }) => label),
    ...[...errors, ...(sheet?.working?.() ?? [])].map(each => display.message(each)),
    ...(sheet?.cautions.map(({ id }) => display.t(`cautions.${id}`)) ?? []),
    ...(sheet?.programs.map(({ id }) => display.t(`programNames.${id}`)) ?? []),
    ...(sheet?.rows.map(({ group }) => group && display.t(`groups.${group}`)) ?? []),
  ];
  expect(Boolean(sheet || prompt)).toBe(true);
  expect(words.filter(Boolean).join('\n')).not.toMatch(BROKEN);
  expect(Boolean(sheet) && errors.length > 0).toBe(false);
  expect([
    ...(sheet?.programs.flatMap(({ text }) => faultsOf(text)) ?? []),
    ...pictures
      .flatMap(picture =>
        Object.values(SCENES[picture.kind](picture, { width: 320, height: 120 }, display).paths),
      )
      .filter(d => /NaN|Infinity/.test(d)),
    ...unknownKeys(form, FORM_KEYS),
    ...unknownKeys(outcome, OUTCOME_KEYS),
    ...(outcome.programs?.filter(Boolean).flatMap(programFaults) ?? []),
  ]).toEqual([]);
  expect(soundPart('lastInputs', { form: lastInputsOf(form) }).damaged).toBe(false);
}

/** A job that is stored and opened again copies the very same text. */
function expectStoredWhole({ session }) {
  const { calculator, evaluation, display } = session.current();
  if (evaluation.sheet) {
    const [row] = soundPart(
      'history',
      JSON.parse(JSON.stringify([historyRow(session.current())])),
    ).value;
    const again = evaluate(calculator, storedForm(row), evaluation.context);
    expect(copyAllText(again, display)).toBe(copyAllText(evaluation, display));
  }
}

const job = (id, options) =>
  calculate(id, JOBS[id].fields, { choices: JOBS[id].choices, ...options });

const anyText = fc.oneof(
  { weight: 8, arbitrary: fc.constantFrom(...USUAL_TEXTS) },
  { weight: 1, arbitrary: fc.constantFrom(...ODD_TEXTS) },
);

describe.each(TILES.map(({ id }) => [id, findCalculator(id)]))('%s', (id, calculator) => {
  test('declares nothing unknown', () => {
    const inputs = calculator.inputs.flatMap(input => [input, ...(input.columns ?? [])]);
    expect([
      ...unknownKeys(calculator, CALCULATOR_KEYS),
      ...inputs.flatMap(input => unknownKeys(input, INPUT_KEYS)),
    ]).toEqual([]);
  });

  test('any stored choice that it does not know is reported, with no result', () => {
    for (const { id: choice } of job(id)
      .evaluation()
      .parts.filter(({ options }) => options)) {
      const stored = {
        ...job(id).session.form(),
        choices: { ...JOBS[id].choices, [choice]: 'later' },
      };
      const evaluation = evaluate(calculator, stored, job(id).evaluation().context);
      expect([evaluation.sheet, evaluation.partsById.get(choice).error.key]).toEqual([
        undefined,
        'errors.unknownChoice',
      ]);
      expect(() => calculator.draw?.(evaluation.values)).not.toThrow();
    }
  });

  test('odd text in any one field gives a finite result or a message', () => {
    for (const language of ['en', 'zh']) {
      for (const part of job(id)
        .evaluation()
        .parts.filter(({ path }) => path)) {
        for (const text of ODD_TEXTS) {
          const calculation = job(id, { language });
          calculation.session.type(part.id, text);
          expectSound(calculation);
        }
      }
    }
  });

  test('so does any mix of modes and texts, and each result can be stored', () => {
    const edits = fc.array(fc.tuple(fc.nat(400), fc.nat(400), anyText), {
      minLength: 16,
      maxLength: 16,
    });
    fc.assert(
      fc.property(edits, anyUnit, anyControl, (given, unit, control) => {
        const calculation = job(id, { control, power: 5.5 });
        const { session, evaluation } = calculation;
        session.setUnit(unit);
        for (const [which, pick, typed] of given) {
          const parts = evaluation().parts.filter(({ rows }) => !rows);
          const { id: partId, options } = parts[which % parts.length];
          if (options) {
            session.choose(partId, options[pick % options.length]);
          } else {
            session.type(partId, typed);
          }
          expectSound(calculation);
          expectStoredWhole(calculation);
        }
      }),
      { numRuns: Number(process.env.RUNS ?? 50) },
    );
  });

  test('unit switches move no typed value, and bring back what was typed', () => {
    fc.assert(
      fc.property(fc.array(anyUnit, { minLength: 1, maxLength: 12 }), units => {
        const { session, evaluation } = job(id);
        const shown = () => copyAllText(evaluation(), session.current().display);
        const typed = () => Object.keys(JOBS[id].fields).map(name => evaluation().values[name]);
        const [values, text] = [typed(), shown()];
        units.forEach(session.setUnit);
        expect(typed()).toEqual(values);
        session.setUnit('mm');
        expect(shown()).toBe(text);
      }),
      { numRuns: 15 },
    );
  });

  test('under the comma setting, a copy has no decimal point outside its programs', () => {
    const { session, evaluation } = job(id, { separator: 'comma' });
    const text = evaluation().sheet
      ? copyAllText(
          { ...evaluation(), sheet: { ...evaluation().sheet, programs: [] } },
          session.current().display,
        )
      : evaluation().prompt;
    expect(text).not.toMatch(/\d\.\d/);
  });
});
