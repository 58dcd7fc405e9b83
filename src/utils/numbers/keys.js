// What each of the keypad's keys does to a field's text.
import { QUANTITIES } from '../../constants/quantities';

// The minus has spaces round it, which tells it from the hyphen of 1-1/4.
const OPERATORS = { plus: '+', minus: ' − ', times: '×', divide: '/' };
const LAST_OPERATOR = /(?: − |[+×/])$/;

/** The one key that a field of `quantity` calls for, beside those that every field has. */
export function extraKeyFor(quantity) {
  const { sexagesimal, whole } = QUANTITIES[quantity];
  if (quantity === 'taper') {
    return 'colon';
  }
  return sexagesimal ? 'degree' : whole ? undefined : 'space';
}

export const startsNumber = key => /^(\d|point)$/.test(key);

/** The sign goes after a mark, as in "Z-20." */
const withSignFlipped = text =>
  text.replace(/^\s*([A-Za-z]*)([-−–－+]?) ?/, (_, mark, sign) =>
    sign && sign !== '+' ? mark : `${mark}-`,
  );

function withOperator(text, key) {
  const number = text.replace(LAST_OPERATOR, '').trimEnd();
  if (number === '' || number === '-') {
    return key === 'minus' ? '-' : text;
  }
  return number + OPERATORS[key];
}

const nextAngleMark = text => (/′[\d.,]+$/.test(text) ? '″' : /°[\d.,]+$/.test(text) ? '′' : '°');

/** `text` after `key`, which is a digit or the name of another key. */
export function afterKey(text, key, separator) {
  if (key in OPERATORS) {
    return withOperator(text, key);
  }
  const afterNumber = mark => (/[\d.,]$/.test(text) ? text + mark : text);
  switch (key) {
    case 'clear':
      return '';
    case 'delete':
      return text.endsWith(OPERATORS.minus) ? text.slice(0, -3) : [...text].slice(0, -1).join('');
    case 'sign':
      return withSignFlipped(text);
    case 'point':
      return /[.,]\d*$/.test(text) ? text : text + (separator === 'comma' ? ',' : '.');
    case 'space':
      return afterNumber(' ');
    case 'colon':
      return afterNumber(':');
    case 'degree':
      return afterNumber(nextAngleMark(text));
    default:
      return text + key;
  }
}
