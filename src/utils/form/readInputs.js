import { readEntry } from './entries';

const resolve = (detail, ...known) => (typeof detail === 'function' ? detail(...known) : detail);

export const optionLabel = (input, option, { t, language }) =>
  option.label ?? option.names?.[language] ?? t(`options.${input.id}.${option.value}`);

function readField(input, entry, values, display) {
  const reading = readEntry(input, entry, display);
  const fallback = resolve(input.default, values);
  const empty = reading.value === undefined && !reading.error;
  return {
    ...reading,
    value: empty ? fallback : reading.value,
    defaultText: fallback === undefined ? undefined : display.brief(fallback, input.quantity),
    missing: empty && !input.optional && !input.anyOf && input.default === undefined,
  };
}

function readChoice(input, chosen, values, materials) {
  const options = resolve(input.options, values, materials);
  const find = wanted => options.find(({ value }) => value === wanted);
  const option = find(chosen) ?? find(resolve(input.default, values));
  return { options, option, value: option?.data ?? option?.value, missing: !option };
}

/**
 * Reads a form, `{unit, choices, fields}`, against what its calculator declares. Gives the inputs
 * now on show, each with its declaration and state, and their metric `values` by id.
 */
export function readInputs(calculator, form, { display, materials }) {
  const values = {};
  const inputs = [];
  for (const input of calculator.inputs) {
    if (input.when?.(values) ?? true) {
      const { id } = input;
      const label = display.t(`labels.${resolve(input.label, values) ?? id}`);
      const state =
        input.kind === 'field'
          ? readField(input, form.fields[id], values, display)
          : readChoice(input, form.choices[id], values, materials);
      values[id] = state.value;
      inputs.push({ input, label, ...state });
    }
  }
  return { inputs, values };
}
