import { QUANTITIES, WORD_PLACES } from '../../constants/quantities';
import { formatAngle, formatNumber, placesFor } from '../numbers/formatNumber';
import { roundTo, roundToDigits } from '../numbers/maths';
import { fromMetric } from '../numbers/units';

const RESULT_DIGITS = 3;
const INPUT_DIGITS = 5;

/** Turns metric values and messages into text, for one language, unit and number format. */
export function createDisplay({ t, language, unit, decimals, separator }) {
  const withSeparator = text => (separator === 'comma' ? text.replace(/\.(?=\d)/g, ',') : text);

  /** A guide figure, which more digits would make look exact. */
  function estimate(value, quantity, { padded } = {}) {
    const shown = roundToDigits(fromMetric(value, quantity, unit), RESULT_DIGITS);
    const places = placesFor(shown, RESULT_DIGITS, 0);
    return withSeparator(formatNumber(shown, padded && shown ? places : 0, places));
  }

  function resultPlaces(shown, { whole, places, significant, fewestPlaces, ...rest }) {
    if (whole || places) {
      return places?.[unit] ?? [0];
    }
    const fewest = Math.max(decimals, fewestPlaces?.[unit] ?? 0);
    if (rest.exactAsWord) {
      return [fewest, rest.wordPlaces[unit]];
    }
    return [fewest, significant ? placesFor(shown, RESULT_DIGITS, fewest) : fewest];
  }

  /** A result. */
  function number(value, quantity) {
    const rules = QUANTITIES[quantity];
    if (rules.estimate) {
      return estimate(value, quantity, { padded: true });
    }
    const shown = fromMetric(value, quantity, unit);
    const text = formatNumber(shown, ...resultPlaces(shown, rules));
    if (rules.fullTurn && Number(text) === rules.fullTurn) {
      return number(0, quantity);
    }
    return withSeparator(rules.plusSign && Number(text) > 0 ? `+${text}` : text);
  }

  /** As a field would hold it: fine enough to type back in, and with `fewest` places at least. */
  function exact(value, quantity, { fewest = 0, rounding } = {}) {
    const { mm, exactAsWord, wordPlaces } = QUANTITIES[quantity];
    // Release 0.1 could store an rpm with a fraction, and what is used must show.
    const whole = QUANTITIES[quantity].whole && (rounding || Number.isInteger(value));
    const shown = fromMetric(value, quantity, unit);
    const asWord = exactAsWord ? wordPlaces[unit] : mm === 'mm' ? WORD_PLACES.axis[unit] : 0;
    const most = whole ? 0 : placesFor(shown, INPUT_DIGITS, Math.max(asWord, fewest));
    const rounded = rounding ? roundTo(shown, 10 ** -most, rounding) : shown;
    const text = withSeparator(formatNumber(rounded, whole ? 0 : fewest, most));
    return quantity === 'taper' ? `1:${text}` : text;
  }

  function unitOf(quantity) {
    const name = QUANTITIES[quantity][unit];
    return name ? t(`units.${name}`) : '';
  }

  /** The unit as it follows a number. */
  function suffix(quantity) {
    const name = unitOf(quantity);
    return name === '' || name === '°' ? name : ` ${name}`;
  }

  function param(value) {
    if (value?.key) {
      return message(value);
    }
    if (!value?.quantity) {
      return value;
    }
    const { quantity, bare, format = QUANTITIES[quantity].estimate ? 'estimate' : 'exact' } = value;
    return (
      { exact, estimate, number }[format](value.value, quantity, value) +
      (bare ? '' : suffix(quantity))
    );
  }

  function message({ key, params }) {
    const entries = params && Object.entries(params).map(([name, value]) => [name, param(value)]);
    return t(key, entries && Object.fromEntries(entries));
  }

  return {
    t,
    language,
    unit,
    separator,
    withSeparator,
    number,
    exact,
    estimate,
    unitOf,
    suffix,
    message,
    /** A value that a unit switch puts into a field. */
    converted: (value, quantity) =>
      exact(value, quantity, { fewest: QUANTITIES[quantity].mm === 'mm' ? decimals : 0 }),
    minutesAndSeconds: formatAngle,
  };
}
