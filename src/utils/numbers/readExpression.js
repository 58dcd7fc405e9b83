// Reads sums and products of numbers, each of which may have a drawing's mark and a unit.
import { readDigits, refuseText, refuseUnfinished } from './readDigits';

const DIGITS = /^[\d.,]+(?:[ '][\d.,]+)*/;
const MIXED_FRACTION = /^(\d+)( |-| -|- )(\d+) ?[/÷] ?(\d+)(?![\d.,])/;
const ANGLE_PART = /^ ?([\d.,]+) ?([°度'分"秒]?)/;
const ANGLE_MARKS = ['°度', "'分", '"秒'];
const MARK = /^([A-Za-zØ]{1,3}) ?=? ?(?=[+-]? ?[\d.,]|[+-]?$)/;
// A slash belongs to the unit only before a letter, so that "25mm/2" divides.
const UNIT = /^ ?((?:min-1|\/[cm]?(?:mm|m|in)[23]|\/(?=[^\d.,\s])|[^\d\s.,+*×÷/:-]|\.$)+)/i;
const TIMES = /^ ?(?:[*×]|[xX](?= ?[\d.,-]|$)) ?/;
const MARK_MEANINGS = { ø: 'diameter', r: 'radius', x: 'x', z: 'z' };

/**
 * Gives the metric value of `text`. A number with no unit is in the field's own, of `unitSize`.
 * `units` are the others that fit the field, `marks` what may stand before a number.
 */
export function readExpression(text, options) {
  const { units = {}, marks = [], unitSize = 1, sexagesimal } = options;
  let rest = text;

  function take(pattern) {
    const match = rest.match(pattern);
    rest = rest.slice(match?.[0].length);
    return match;
  }

  function refuseRest() {
    if (rest.trim() === '') {
      refuseUnfinished();
    }
    const [stray] = rest.match(/^ ?[^\d\s.,+*×÷/-]+/) ?? [];
    return stray ? refuseText('unreadable', { text: stray.trim() }) : refuseText('misplaced');
  }

  function takeMark() {
    const mark = take(MARK)?.[1];
    if (mark && !marks.includes(mark.toLowerCase())) {
      const meaning = MARK_MEANINGS[mark.toLowerCase()];
      refuseText(meaning ? `wrongMark.${meaning}` : 'unreadable', { text: mark });
    }
  }

  function mixedFraction([, whole, joint, numerator, denominator]) {
    if (Number(denominator) === 0) {
      refuseText('zeroDenominator');
    }
    if (joint.length > 1 || Number(numerator) >= Number(denominator)) {
      refuseText(joint === ' ' ? 'improperFraction' : 'minusOrFraction');
    }
    return Number(whole) + numerator / denominator;
  }

  // The last part may lack its mark, as "1°26" does.
  function degreesMinutesSeconds() {
    let [degrees, last] = [0, -1];
    for (let part = take(ANGLE_PART); part; part = part[2] && take(ANGLE_PART)) {
      const place = part[2] ? ANGLE_MARKS.findIndex(each => each.includes(part[2])) : last + 1;
      const number = readDigits(part[1], options);
      if (place <= last || place > 2 || (last >= 0 && number >= 60)) {
        refuseText('minutesAndSeconds');
      }
      degrees += number / 60 ** place;
      last = place;
    }
    return degrees;
  }

  function magnitude() {
    if (sexagesimal && /^[\d.,]+ ?[°度'分"秒]/.test(rest)) {
      return degreesMinutesSeconds();
    }
    const fraction = take(MIXED_FRACTION);
    if (fraction) {
      return mixedFraction(fraction);
    }
    if (/^\d+ \d+ ?\/$/.test(rest)) {
      refuseUnfinished();
    }
    const digits = take(DIGITS);
    return digits ? readDigits(digits[0], options) : refuseRest();
  }

  function takeUnit() {
    const name = !TIMES.test(rest) && take(UNIT)?.[1];
    if (!name) {
      return undefined;
    }
    const lowerCase = name.toLowerCase();
    if (Object.keys(units).includes(lowerCase)) {
      return units[lowerCase];
    }
    if (sexagesimal && /^[°度]$/.test(name)) {
      return 1;
    }
    const exponent = lowerCase === 'e' && /^[+-]?\d/.test(rest);
    return refuseText(exponent ? 'exponent' : 'wrongUnit', { text: name });
  }

  function factor() {
    const takeSign = () => take(/^([+-]) ?/)?.[1];
    const before = takeSign();
    takeMark();
    const sign = (before ?? takeSign()) === '-' ? -1 : 1;
    return { number: sign * magnitude(), size: takeUnit() };
  }

  function product() {
    let { number, size } = factor();
    for (;;) {
      const divides = take(/^ ?[/÷] ?/);
      if (!divides && !take(TIMES)) {
        return { number, size };
      }
      const next = factor();
      if (size && next.size) {
        refuseText('twoUnits');
      }
      if (divides && next.number === 0) {
        refuseText('zeroDenominator');
      }
      number = divides ? number / next.number : number * next.number;
      size ??= next.size;
    }
  }

  if (/÷ ?\d+\/\d/.test(text)) {
    refuseText('twoDivisions');
  }
  const terms = [product()];
  for (let sign = take(/^ ?([+-]) ?/); sign; sign = take(/^ ?([+-]) ?/)) {
    const { number, size } = product();
    terms.push({ number: sign[1] === '-' ? -number : number, size });
  }
  if (rest !== '') {
    refuseRest();
  }
  // In "1+1/2in", the 1 could be in either unit.
  if (terms.some(({ size }) => !size) && terms.some(({ size }) => size && size !== unitSize)) {
    refuseText('unitOnEach');
  }
  return terms.reduce((sum, { number, size = unitSize }) => sum + number * size, 0);
}
