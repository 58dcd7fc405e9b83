// Drives a calculator without its screen, for tests that try thousands of inputs.
import fc from 'fast-check';
import { findCalculator } from '../../src/utils/calculators';
import { emptyForm } from '../../src/utils/form/edits';
import { createSession } from '../../src/utils/form/session';
import { contextIn } from '../../src/utils/store/formLink';
import { selectDisplay } from '../../src/utils/store/selectors';

// The pause after a key must not outlive its test.
beforeEach(() => jest.useFakeTimers());

const NO_MATERIALS = [];

const stateWith = settings => ({
  settings: { unit: 'mm', decimals: 3, control: 'fanucA', ...settings },
  device: name => ({ language: 'en', separator: 'point' })[name],
  materials: NO_MATERIALS,
});

export const displayFor = (settings, namespace) => selectDisplay(stateWith(settings), namespace);

/** `points` are as for `fillPoints` in app.jsx. All other options are settings. */
export function calculate(id, fields, { choices = {}, points, unit = 'mm', ...settings } = {}) {
  const calculator = findCalculator(id);
  const entry = value => (value === undefined ? undefined : { text: String(value), unit });
  const row = ({ x, z, angle, r, c }) =>
    JSON.parse(
      JSON.stringify({
        x: entry(x),
        z: entry(z),
        angle: entry(angle),
        corner: entry(r ?? c),
        option: c && 'c',
      }),
    );
  const form = { ...emptyForm(unit), choices, lists: points && { points: points.map(row) } };
  const session = createSession(calculator, form, contextIn(stateWith(settings), calculator));
  const evaluation = () => session.current().evaluation;
  Object.entries(fields).forEach(([name, text]) => session.type(name, String(text)));
  return {
    session,
    evaluation,
    exact: () => evaluation().outcome,
    shown: name => evaluation().sheet.rows.find(each => each.id === name).value,
    program: name => evaluation().sheet?.programs.find(each => each.id === name)?.text,
    /** The first part at fault and its message, if any. */
    refusal() {
      const { id: at = 'form', error = evaluation().formError } =
        evaluation().parts.find(part => part.error) ?? {};
      return error && { at, key: error.key, text: session.current().display.message(error) };
    },
  };
}

/** Numbers with up to three decimals, as people type them. */
export const decimal = (min, max) =>
  fc.integer({ min: Math.round(min * 1000), max: max * 1000 }).map(steps => steps / 1000);

export const anyUnit = fc.constantFrom('mm', 'inch');

export const CONTROL_IDS = ['fanucA', 'fanucB', 'haas', 'gsk'];

export const anyControl = fc.constantFrom(...CONTROL_IDS);
