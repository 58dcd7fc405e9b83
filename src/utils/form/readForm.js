import { resolve } from './declare';
import { KINDS } from './kinds';

/**
 * Reads a Form against what its calculator declares. Gives the states of the `inputs` that apply, their
 * metric `values` by id, and the `context` with the machine as this form has edited it.
 */
export function readForm(calculator, form, givenContext) {
  const [values, inputs] = [{}, []];
  let context = givenContext;
  for (const input of calculator.inputs) {
    if (input.when?.(values) ?? true) {
      const { id } = input;
      const state = KINDS[input.kind].read(input, form, values, context);
      const label = context.display.t(`labels.${resolve(input.label, values) ?? id}`);
      inputs.push(Object.assign(state, { input, id, label }));
      values[id] = state.value;
      if (input.machine && !state.entry?.own) {
        context = { ...context, machine: { ...context.machine, [id]: state.value } };
      }
    }
  }
  return { inputs, values, context };
}

/** Every state that can be typed in or can hold an error, in the order of the screen. */
export const partsOf = inputs =>
  [...inputs.filter(({ input }) => !input.more), ...inputs.filter(({ input }) => input.more)]
    .filter(({ input }) => !input.hidden)
    .flatMap(state => (state.fields ? [state, ...state.fields] : state));

/** What Saved and History keep of a form: the inputs that apply, and every default that was used. */
export function storedInputs(inputs) {
  const stored = { choices: {}, fields: {} };
  for (const state of inputs) {
    for (const [section, byId] of Object.entries(KINDS[state.input.kind].store(state))) {
      if (byId[state.id] !== undefined) {
        stored[section] = { ...stored[section], ...byId };
      }
    }
  }
  return stored;
}
