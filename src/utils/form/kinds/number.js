import { orError } from '../../text/messages';
import { resolve } from '../declare';
import { readEntry } from '../entries';

function entryOf({ id, machine }, form, context) {
  const setting = machine && context.machine[id];
  return form.fields[id] ?? (setting ? { value: setting } : undefined);
}

function read(input, form, values, context) {
  const { id } = input;
  const entry = entryOf(input, form, context);
  const reading = readEntry(input, entry, context.display);
  const worked = resolve(input.default, values, context);
  const todaysDefault = Number.isFinite(worked) ? worked : undefined;
  const fallback = form.defaults?.[id] ?? todaysDefault;
  const empty = reading.value === undefined && !reading.error;
  const value = empty ? fallback : reading.value;
  const optional = resolve(input.optional, values, context);
  const { error = reading.error, caution } =
    value !== undefined && input.check
      ? orError(() => ({ caution: input.check(value, id, values, context) }))
      : {};
  return {
    ...reading,
    path: ['fields', id],
    entry,
    value: error ? undefined : value,
    error,
    caution,
    todaysDefault,
    fallback,
    optional,
    isSet: !empty,
    missing: empty && !optional && !input.anyOf && input.default === undefined,
  };
}

function store({ input: { id, machine }, entry, isSet, value }) {
  if (machine) {
    return { fields: { [id]: { ...(isSet && entry), own: true } } };
  }
  return isSet ? { fields: { [id]: entry } } : { defaults: { [id]: value } };
}

/** The value that was read, so that a copy has one separator and no arithmetic. */
const describe = ({ input: { quantity, symbol, hidden }, label, value, isSet }, display) =>
  value === undefined || hidden
    ? []
    : [
        {
          label,
          symbol: quantity === 'taper' ? undefined : symbol,
          value: display.exact(value, quantity),
          suffix: display.suffix(quantity),
          stated: isSet,
        },
      ];

export default { read, store, describe };
