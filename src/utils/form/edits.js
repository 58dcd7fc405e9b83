// Each of these gives a new Form, and leaves the old one as it is.
import { rowsOf } from './kinds/list';

export const emptyForm = unit => ({ unit, choices: {}, fields: {} });

/** The form that a Saved or History row holds. */
export const storedForm = ({ unit, inputs }) => ({ ...inputs, unit });

const without = (byId, ids) =>
  byId && Object.fromEntries(Object.entries(byId).filter(([id]) => !ids.includes(id)));

const withoutEmpty = byId =>
  Object.fromEntries(Object.entries(byId).filter(([, value]) => value !== undefined));

/** These inputs go back to today's defaults. */
export const cleared = (form, ids) =>
  ids?.length > 0
    ? {
        ...form,
        choices: without(form.choices, ids),
        fields: without(form.fields, ids),
        defaults: without(form.defaults, ids),
      }
    : form;

export const machineFieldIds = ({ inputs }) =>
  inputs.filter(({ machine }) => machine).map(({ id }) => id);

/** `change` gives the list's new rows from its old ones. */
export const withRows = (form, list, change) => ({
  ...form,
  lists: { ...form.lists, [list.id]: change(rowsOf(list, form)) },
});

export const withRowValues = (form, list, index, values) =>
  withRows(form, list, rows => rows.map((row, at) => (at === index ? { ...row, ...values } : row)));

export function withEntry(form, { id, input, row }, entry) {
  const edited = { ...cleared(form, input.clears), lastEdited: id };
  return row
    ? withRowValues(edited, row.list, row.index, { [input.id]: entry })
    : { ...edited, fields: { ...edited.fields, [id]: entry } };
}

/** Puts one mode's inputs aside, and brings out another's. */
function inMode(calculator, form, input, from, to) {
  const { unit, otherModes, ...aside } = cleared(form, [input.id, ...machineFieldIds(calculator)]);
  const { [to]: returning, ...others } = otherModes ?? {};
  return {
    ...emptyForm(unit),
    ...returning,
    otherModes: { ...others, ...(from && { [from]: aside }) },
  };
}

/** `known` is what `onChoose` may look at: see shapes.js. */
export function withChoice(calculator, { input, option: old }, option, known) {
  const { choices, fields } = input.onChoose?.(option, known) ?? {};
  let { form } = known;
  if (option.value !== old?.value) {
    form = input.modes
      ? inMode(calculator, form, input, old?.value, option.value)
      : cleared(form, input.clears);
  }
  return {
    ...form,
    choices: { ...form.choices, ...choices, [input.id]: option.value },
    fields: withoutEmpty({ ...form.fields, ...fields }),
  };
}

/** A stored job's default holds until an edit changes what it was worked out from. */
export function withDefaultsFollowing(form, before, after) {
  const changed = before.filter(({ id, todaysDefault }) =>
    after.some(state => state.id === id && state.todaysDefault !== todaysDefault),
  );
  const ids = changed.map(({ id }) => id);
  return { ...form, defaults: without(form.defaults, ids) };
}
