import { refuseIf } from '../text/messages';

const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_OR_DECIMAL = /^[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED = /^([1-9]\d{0,2}([ ',.])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const HALF_GROUPED = /^[1-9]\d{0,2}[, ]\d{1,2}$/;

/** A refusal that waits, since the next key may mend it. The form knows which field is meant. */
export const refuseText = (key, params, waitFor = 'pause') =>
  refuseIf(true, undefined, key, params, waitFor);

export const refuseUnfinished = () => refuseText('unfinished', undefined, 'leaving');

/** Reads digits with their decimal separator and any grouping: "12,5", "1.250,5" or "1'250". */
export function readDigits(digits, { whole, separator }) {
  if (whole && HALF_GROUPED.test(digits)) {
    // "3,00" may be short of a digit, so it never reads as 3. "2,5" is simply not whole.
    refuseText('whole');
  }
  const decimal = Number(digits.replace(',', '.'));
  if (GROUPED_OR_DECIMAL.test(digits)) {
    const [grouped, point] = [digits.replace(/\D/, ''), separator === 'comma' ? ',' : '.'];
    if (whole && digits.includes(',')) {
      return Number(grouped);
    }
    if (whole || !digits.includes(point)) {
      refuseText('ambiguous', { grouped, decimal: String(decimal).replace('.', point) });
    }
  }
  if (DECIMAL.test(digits)) {
    return decimal;
  }
  const [, groups, , fraction = ''] = digits.match(GROUPED) ?? [];
  if (groups) {
    return Number(`${groups.replace(/\D/g, '')}.${fraction}`);
  }
  // "1 1" is on its way to "1 1/4".
  if (/^([.,]|\d+ \d{1,2})$/.test(digits)) {
    refuseUnfinished();
  }
  return refuseText(digits.includes(' ') ? 'innerSpace' : 'separators');
}
