// An entry is what stands behind a field: `text` as typed, the `unit` it was typed in, and its exact
// metric `value` if it has one. An entry that the app worked out has a value alone.
import { QUANTITIES } from '../../constants/quantities';
import { exceeds } from '../numbers/maths';
import { plainText } from '../text/plainText';
import { readNumber } from '../numbers/readNumber';
import { toMetric } from '../numbers/units';

const HALF_TYPED_ZERO = /^[+-]?0*[.,]0*$/;

const read = (field, text, separator) =>
  readNumber(field.prefix ? text.replace(field.prefix, '') : text, {
    whole: QUANTITIES[field.quantity].whole,
    separator,
  });

export function typedEntry(field, text, { unit, separator }) {
  const { number } = read(field, text, separator);
  return number === undefined
    ? { text, unit }
    : { text, unit, value: toMetric(number, field.quantity, unit) };
}

export function withSignFlipped(field, entry, display) {
  const text = plainText(entry?.text ?? '');
  const flipped = text.startsWith('-') ? text.slice(1) : `-${text.replace(/^\+/, '')}`;
  return entry?.value === undefined
    ? typedEntry(field, flipped, display)
    : { ...entry, text: flipped, value: 0 - entry.value };
}

function rangeError({ signed, min, max, below, tooLow, quantity }, value, display) {
  const limit = number => display.brief(number, quantity) + display.suffix(quantity);
  const refuse = (key, params) => ({ key: `errors.${key}`, params });
  const outside = () => refuse('range', { min: display.brief(min, quantity), max: limit(max) });
  if (min === undefined ? !signed && value <= 0 : exceeds(min, value)) {
    const error = max === undefined ? refuse(min === 0 ? 'negative' : 'positive') : outside();
    // One more key may mend it, as when "0" becomes "0.2".
    return { error: tooLow ? refuse(tooLow) : error, waitFor: value >= 0 ? 'pause' : undefined };
  }
  if (max !== undefined && exceeds(value, max)) {
    return { error: outside() };
  }
  return value >= below ? { error: refuse('below', { max: limit(below) }) } : undefined;
}

/** Gives the `text` that the field shows, with its `value` or its `error`. */
export function readEntry(field, entry, display) {
  if (!entry) {
    return { text: '' };
  }
  const { quantity } = field;
  const reading = read(field, entry.text ?? '', display.separator);
  const readable = reading.number !== undefined;
  if (entry.value === undefined && !readable) {
    return { text: entry.text, ...reading };
  }
  const value = entry.value ?? toMetric(reading.number, quantity, entry.unit);
  const sameUnit = entry.unit === display.unit || !QUANTITIES[quantity].inchSize;
  const text = readable && sameUnit ? entry.text : display.input(value, quantity);
  const problem = rangeError(field, value, display);
  if (!problem) {
    return { text, value };
  }
  return { text, ...problem, ...(HALF_TYPED_ZERO.test(plainText(text)) && { waitFor: 'blur' }) };
}
