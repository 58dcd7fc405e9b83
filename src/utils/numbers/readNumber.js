import { MAX_NUMBER, MAX_NUMBER_LENGTH, MIN_NUMBER } from '../../constants/limits';
import { plainText } from '../text/plainText';

const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
const FRACTION = /^(?:(\d+)[ -]+)?(\d+) ?\/ ?(\d+)$/;
const GROUPED = /^[1-9]\d{0,2}([, ])\d{3}(\1\d{3})*$/;
const HALF_GROUPED = /^[1-9]\d{0,2}[, ]\d{1,2}$/;
const GROUPED_OR_DECIMAL = /^[1-9]\d{0,2}[.,]\d{3}$/;
const HALF_TYPED = /^([.,]?|\d+-|\d+[ -]\d+|(\d+[ -])?\d+\/)$/;

const refusal = (key, params, waitFor) => ({ error: { key: `errors.${key}`, params }, waitFor });

function readFraction([, units, numerator, denominator]) {
  if (Number(denominator) === 0) {
    return refusal('zeroDenominator');
  }
  // "1 3/1" is on its way to "1 3/16".
  if (units && Number(numerator) >= Number(denominator)) {
    return refusal('improperFraction', undefined, 'pause');
  }
  return { number: Number(units ?? 0) + numerator / denominator };
}

function explain(text) {
  const [stray] = text.match(/[^\d.,/ +-]+/) ?? [];
  if (stray) {
    return /^[\d.,]+e[+-]?\d+$/i.test(text) ? refusal('exponent') : refusal('stray', { stray });
  }
  if (HALF_TYPED.test(text) && !GROUPED.test(text)) {
    return refusal('unfinished', undefined, 'blur');
  }
  if (/[.,].*[.,]/.test(text)) {
    return refusal('twoSeparators');
  }
  return refusal(text.includes(' ') ? 'innerSpace' : 'notANumber');
}

function readUnsigned(text, { whole, separator }) {
  if (whole && GROUPED.test(text)) {
    return { number: Number(text.replace(/\D/g, '')) };
  }
  if (whole && HALF_GROUPED.test(text)) {
    // "3,00" may be short of a digit, so it never reads as 3. "2,5" is simply not whole.
    return refusal('whole', undefined, 'pause');
  }
  const number = Number(text.replace(',', '.'));
  if (GROUPED_OR_DECIMAL.test(text) && (whole || (separator === 'point' && text.includes(',')))) {
    return refusal('ambiguous', { grouped: text.replace(/\D/, ''), decimal: String(number) });
  }
  if (DECIMAL.test(text)) {
    return { number };
  }
  const fraction = text.match(FRACTION);
  return fraction ? readFraction(fraction) : explain(text);
}

/**
 * Reads a number as people type it. Gives `{}` for no text, `{number}`, or `{error, waitFor}`.
 * Where more typing may mend the error, `waitFor` says when to show it: at a 'pause' or on 'blur'.
 */
export function readNumber(typed, { whole = false, separator = 'point' } = {}) {
  if (typed.trim().length > MAX_NUMBER_LENGTH) {
    return refusal('tooLong', { max: MAX_NUMBER_LENGTH });
  }
  const text = plainText(typed);
  if (text === '') {
    return {};
  }
  const reading = readUnsigned(text.replace(/^[+-] ?/, ''), { whole, separator });
  const { number } = reading;
  if (number === undefined) {
    return reading;
  }
  if (number > MAX_NUMBER) {
    return refusal('tooLarge');
  }
  if (whole && !Number.isInteger(number)) {
    return refusal('whole');
  }
  if (number > 0 && number < MIN_NUMBER) {
    return refusal('tooSmall');
  }
  return { number: text.startsWith('-') ? 0 - number : number };
}
