import { readEntry } from '../entries';

export const rowsOf = ({ id, min }, form) =>
  form.lists?.[id] ?? Array.from({ length: min }, () => ({}));

function readRow(input, stored, index, display) {
  const id = `${input.rowId}-${index + 1}`;
  const rowLabel = display.t(`labels.${input.rowId}`, { number: index + 1 });
  const option = stored.option ?? input.rowOptions[0];
  const fields = input.columns.map(column => ({
    ...readEntry(column, stored[column.id], display),
    input: column,
    id: `${id}-${column.id}`,
    label: display.t(`labels.${input.rowId}Columns.${column.id}`),
    path: ['lists', input.id, index, column.id],
    entry: stored[column.id],
    repeats: column.repeats && index > 0,
    row: { id, label: rowLabel, list: input, index },
  }));
  const value = Object.fromEntries(fields.map(each => [each.input.id, each.value]));
  const filled = fields.filter(({ text }) => text.trim() !== '');
  const symbolOf = each => each.input.symbol ?? option.toUpperCase();
  const summary = filled
    .map(each => {
      const { quantity } = each.input;
      const number = each.error ? each.text : display.exact(each.value, quantity);
      return symbolOf(each) + number + (quantity === 'angle' ? '°' : '');
    })
    .join('  ');
  return {
    id,
    label: rowLabel,
    stored,
    option,
    fields,
    summary,
    value: { ...value, option },
    isBlank: filled.length === 0,
  };
}

const rowsRead = new WeakMap();

/** A key changes one row, so the others are read only once. */
function cachedRow(input, stored, index, display) {
  const last = rowsRead.get(stored);
  if (last?.index !== index || last.display !== display) {
    rowsRead.set(stored, { index, display, row: readRow(input, stored, index, display) });
  }
  return rowsRead.get(stored).row;
}

function read(input, form, _, { display }) {
  const rows = rowsOf(input, form).map((row, index) => cachedRow(input, row, index, display));
  // Blank rows at the end are only room to type in.
  const used = rows.slice(0, rows.findLastIndex(({ isBlank }) => !isBlank) + 1);
  return {
    rows,
    used,
    fields: rows.flatMap(row => row.fields),
    value: used.map(row => row.value),
    isSet: used.length > 0,
    missing: used.length < input.min,
  };
}

const store = ({ input, used }) => ({ lists: { [input.id]: used.map(row => row.stored) } });

const describe = ({ used }) =>
  used.map(({ label, summary }) => ({
    label,
    value: summary,
    suffix: '',
    selfExplaining: true,
    stated: true,
  }));

export default { read, store, describe };
