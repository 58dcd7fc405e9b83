import { MAX_NUMBER, MAX_NUMBER_LENGTH, MIN_NUMBER } from '../../constants/limits';
import { QUANTITIES } from '../../constants/quantities';
import { refuseIf } from '../text/messages';
import { plainText } from '../text/plainText';
import { same } from './maths';
import { refuseText, refuseUnfinished } from './readDigits';
import { readExpression } from './readExpression';
import { unitSize } from './units';

const PLAIN_NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;

/** The x of 1 : x, from "1:20", "1/20", "20", "5%" or "0.6:12". */
function readTaper(text, options) {
  const read = side => readExpression(side.trim(), options);
  const joined = text.match(/^(.*?)(:|∶)(.*)$/) ?? text.match(/^(.*?)([/÷])(.*)$/);
  const percent = text.match(/^(.*)%$/);
  const [rise, run] = joined
    ? [read(joined[1]), read(joined[3])]
    : percent
      ? [read(percent[1]), 100]
      : [1, read(text)];
  if (run === 0 && /[.,]/.test(text)) {
    refuseUnfinished();
  }
  if (!(rise > 0 && run > 0)) {
    refuseText('positive');
  }
  if (rise > run && !/[:∶]/.test(text)) {
    const tidy = number => {
      const digits = String(Number(number.toPrecision(6)));
      return options.separator === 'comma' ? digits.replace('.', ',') : digits;
    };
    refuseText('whichTaper', { slender: `1:${tidy(rise / run)}`, steep: `${tidy(rise / run)}:1` });
  }
  return run / rise;
}

/**
 * Reads a number as people type it into a field of `quantity`, and throws an InputError if it cannot.
 * Gives `{}` for no text, or the metric `value` and whether the text is a `plain` number.
 */
export function readNumber(typed, { quantity, unit, separator, marks = [] }) {
  refuseIf(typed.length > MAX_NUMBER_LENGTH, undefined, 'tooLong', { max: MAX_NUMBER_LENGTH });
  const text = plainText(typed);
  if (text === '') {
    return {};
  }
  const { whole, sexagesimal, typed: units, marks: usualMarks = [] } = QUANTITIES[quantity];
  const size = unitSize(quantity, unit);
  const options = {
    whole,
    sexagesimal,
    separator,
    units,
    unitSize: size,
    marks: [...marks, ...usualMarks],
  };
  const value = (quantity === 'taper' ? readTaper : readExpression)(text, options);
  const magnitude = Math.abs(value) / size;
  refuseIf(magnitude > MAX_NUMBER, undefined, 'tooLarge');
  if (whole && !same(value, Math.round(value))) {
    refuseText('whole');
  }
  // What is left of "0.3 − 0.1 − 0.2" is float noise.
  const zero = magnitude < 1e-12 && !PLAIN_NUMBER.test(text);
  if (!zero && magnitude > 0 && magnitude < MIN_NUMBER && !same(magnitude, MIN_NUMBER)) {
    refuseText('tooSmall');
  }
  return {
    value: zero ? 0 : whole ? Math.round(value) : value,
    plain: PLAIN_NUMBER.test(text) && !(whole && /,\d{3}$/.test(text)),
  };
}
