// Drives a calculator without its screen, for tests that try thousands of inputs.
import fc from 'fast-check';
import { findCalculator } from '../../src/utils/calculators';
import { createDisplay } from '../../src/utils/text/display';
import { createSession } from '../../src/utils/form/session';
import { translator } from '../../src/utils/text/i18n';

export const displayFor = (settings, namespace) => {
  const all = { language: 'en', unit: 'mm', decimals: 3, separator: 'point', ...settings };
  return createDisplay({ ...all, t: translator(all.language, namespace) });
};

export function calculate(
  id,
  fields,
  { choices = {}, unit = 'mm', gcodeSystem = 'A', ...settings } = {},
) {
  const displays = {
    mm: displayFor(settings, id),
    inch: displayFor({ ...settings, unit: 'inch' }, id),
  };
  const session = createSession(
    findCalculator(id),
    { unit, choices, fields: {} },
    { displays, gcodeSystem, customMaterials: [] },
  );
  const evaluation = () => session.current().evaluation;
  for (const [name, text] of Object.entries(fields)) {
    session.type(evaluation().inputs.find(({ input }) => input.id === name).input, String(text));
  }
  return {
    session,
    evaluation,
    exact: () => findCalculator(id).compute(evaluation().values),
    shown: name => evaluation().sheet.rows.find(row => row.id === name).value,
    program: name => evaluation().sheet?.programs.find(each => each.id === name)?.text,
  };
}

/** Numbers with up to three decimals, as people type them. */
export const decimal = (min, max) =>
  fc.integer({ min: Math.round(min * 1000), max: max * 1000 }).map(steps => steps / 1000);

export const anyUnit = fc.constantFrom('mm', 'inch');
