import { QUANTITIES } from '../../constants/quantities';
import { clamp, exceeds, same } from '../numbers/maths';
import { readNumber } from '../numbers/readNumber';
import { roundEstimate } from '../numbers/units';
import { amount, atLeast, atMost, InputError, orError } from '../text/messages';
import { plainText } from '../text/plainText';

const HALF_TYPED_ZERO = /^[+-]?0*[.,]0*$/;

function readText({ quantity, symbol = '', marks = [] }, text, unit, separator) {
  const options = { quantity, unit, separator, marks: [...marks, symbol.toLowerCase()] };
  return orError(() => readNumber(text, options));
}

export function typedEntry(field, text, { unit, separator }) {
  const { value } = readText(field, text, unit, separator);
  return value === undefined ? { text, unit } : { text, unit, value };
}

function rangeError({ id, signed, min, max, below, quantity }, value, text) {
  const range = () => ({
    min: { ...atLeast(min, quantity), bare: true },
    max: atMost(max, quantity),
  });
  if (min === undefined ? !signed && value <= 0 : exceeds(min, value)) {
    // One more key may mend it, as when "0" becomes "0.2".
    const waitFor = HALF_TYPED_ZERO.test(plainText(text)) ? 'leaving' : 'pause';
    if (min !== undefined && max !== undefined) {
      return new InputError(id, 'range', range(), waitFor);
    }
    const key = min === undefined ? 'positive' : min === 0 ? 'negative' : 'atLeast';
    return new InputError(id, key, { min: atLeast(min ?? 0, quantity) }, waitFor);
  }
  if (exceeds(value, max)) {
    return min === undefined
      ? new InputError(id, 'atMost', { max: atMost(max, quantity) })
      : new InputError(id, 'range', range());
  }
  return value >= below ? new InputError(id, 'below', { max: amount(below, quantity) }) : undefined;
}

function read(field, entry, display) {
  const { quantity, min = -Infinity, max = Infinity } = field;
  const typed = readText(field, entry.text ?? '', entry.unit, display.separator);
  const exact = entry.value ?? typed.value;
  if (exact === undefined) {
    return { text: entry.text ?? '', error: typed.error };
  }
  const value = entry.estimate ? roundEstimate(exact, quantity, display.unit) : exact;
  // Text that would now read as something else, after a change of unit or separator, gives way.
  const asTyped =
    same(typed.value, value) && (entry.unit === display.unit || !QUANTITIES[quantity].inchSize);
  const text = asTyped ? entry.text : display.converted(value, quantity);
  const error = rangeError(field, value, text);
  return {
    text,
    asTyped,
    reading:
      asTyped && !typed.plain
        ? display.exact(value, quantity) + display.suffix(quantity)
        : undefined,
    error,
    // Float noise past a limit is accepted, but must not be stored.
    value: error ? undefined : clamp(value, min, max),
  };
}

const readings = new WeakMap();

/** The `text` that a field shows, its `value` or `error`, and its `reading` if it is no plain number. */
export function readEntry(field, entry, display) {
  if (!entry) {
    return { text: '' };
  }
  const last = readings.get(entry);
  if (last?.field !== field || last.display !== display) {
    readings.set(entry, { field, display, reading: read(field, entry, display) });
  }
  return readings.get(entry).reading;
}
