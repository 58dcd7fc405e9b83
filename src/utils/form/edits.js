// A form is `{unit, choices, fields, material}`. A stored one has a copy of its custom `material`,
// so that it still opens after that material is deleted.
import { same } from '../numbers/maths';

export const rememberedFields = calculator => calculator.inputs.filter(input => input.remembered);

const collect = (inputs, valueOf) =>
  Object.fromEntries(
    inputs.map(input => [input.id, valueOf(input)]).filter(([, value]) => value !== undefined),
  );

/** The form that a Saved or History row holds. */
export const storedForm = ({ unit, inputs }) => ({ ...inputs, unit });

/** What a tile opens: the newest inputs in History, in the default unit. */
export function openingForm(calculator, settings, history) {
  const newest = history.find(({ calcType }) => calcType === calculator.id)?.inputs;
  const remembered = collect(rememberedFields(calculator), ({ id }) =>
    settings[id] ? { value: settings[id] } : undefined,
  );
  return {
    choices: {},
    ...newest,
    fields: { ...newest?.fields, ...remembered },
    unit: settings.unit,
  };
}

export const resetForm = (calculator, form) => ({
  unit: form.unit,
  choices: {},
  fields: collect(rememberedFields(calculator), ({ id }) => form.fields[id]),
});

export const withEntry = (form, id, entry) => ({
  ...form,
  fields: { ...form.fields, [id]: entry },
});

/** `values` are the form's before the choice, from which `onChoose` may carry a value over. */
export function withChoice(form, input, option, values) {
  const { choices, fields = {} } = input.onChoose?.(option, values) ?? {};
  // A field that already holds the value keeps the text that was typed into it.
  const carried = Object.entries(fields).filter(
    ([id, { value }]) => Number.isFinite(value) && !same(value, form.fields[id]?.value),
  );
  return {
    ...form,
    choices: { ...form.choices, ...choices, [input.id]: option.value },
    fields: { ...form.fields, ...Object.fromEntries(carried) },
  };
}

export const customMaterial = ({ values: { material } }) =>
  material?.name === undefined ? undefined : material;

/** The inputs on show, as Saved and History store them. */
export function storedInputs(form, evaluation) {
  const { inputs } = evaluation;
  const chosen = inputs.filter(({ option }) => option);
  const filled = inputs.filter(({ text }) => text?.trim()).map(({ input }) => input);
  return {
    choices: Object.fromEntries(chosen.map(({ input, option }) => [input.id, option.value])),
    fields: collect(filled, ({ id }) => form.fields[id]),
    material: customMaterial(evaluation),
  };
}
