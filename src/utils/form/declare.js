// How a calculator declares its inputs and results. shapes.js says what the details mean.

export const field = (id, quantity, details) => ({ kind: 'number', id, quantity, ...details });

export const diameterField = (id, details) =>
  field(id, 'length', { marks: ['ø', 'd', 'x'], ...details });

export const radiusField = (id, details) => field(id, 'length', { marks: ['r'], ...details });

export const zField = (id, details) =>
  field(id, 'coordinate', { symbol: 'Z', signed: true, ...details });

/** A few values side by side, the first being the default. */
export const choice = (id, values, details) => ({
  kind: 'choice',
  id,
  options: values.map(value => ({ value })),
  default: values[0],
  ...details,
});

/** A choice from a list that opens over the screen. */
export const picker = (id, options, details) => ({
  kind: 'choice',
  picker: true,
  id,
  options,
  ...details,
});

export const name = (id, details) => ({ kind: 'name', id, ...details });

/** Row n's fields have the ids `<rowId>-<n>-<column>`. */
export const list = (id, rowId, columns, details) => ({
  kind: 'list',
  id,
  rowId,
  columns,
  ...details,
});

/** For `when`: the choice `id` has one of these values. */
export const is =
  (id, ...wanted) =>
  values =>
    wanted.includes(values[id]);

/** These inputs show only `when`, and then by their own rule. */
export const only = (when, inputs) =>
  inputs.map(input => ({
    ...input,
    when: values => when(values) && (input.when?.(values) ?? true),
  }));

export const underMore = inputs => inputs.map(input => ({ ...input, more: true }));

/** With no `quantity` it is text. A `group` has a heading. An angle may also show in `minutesAndSeconds`. */
export const result = (quantity, symbol, details) => ({ quantity, symbol, ...details });

export const resolve = (detail, ...known) =>
  typeof detail === 'function' ? detail(...known) : detail;
