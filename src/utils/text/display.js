import { QUANTITIES } from '../../constants/quantities';
import { formatNumber, placesFor } from '../numbers/formatNumber';
import { fromMetric } from '../numbers/units';

const RESULT_DIGITS = 3;
const INPUT_DIGITS = 5;

/** Turns metric values and messages into text, for one language, unit and number format. */
export function createDisplay({ t, language, unit, decimals, separator }) {
  const withSeparator = text => (separator === 'comma' ? text.replace('.', ',') : text);

  function number(value, quantity) {
    const { whole, places, significant, plusSign, fullTurn } = QUANTITIES[quantity];
    const shown = fromMetric(value, quantity, unit);
    const most = significant ? placesFor(shown, RESULT_DIGITS, decimals) : decimals;
    const text = formatNumber(shown, ...(whole ? [0] : (places?.[unit] ?? [decimals, most])));
    if (fullTurn && Number(text) === fullTurn) {
      return number(0, quantity);
    }
    return withSeparator(plusSign && Number(text) > 0 ? `+${text}` : text);
  }

  function precise(value, quantity, places) {
    const shown = fromMetric(value, quantity, unit);
    return withSeparator(formatNumber(shown, places, placesFor(shown, INPUT_DIGITS, decimals)));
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

  const amount = (value, quantity) => number(value, quantity) + suffix(quantity);

  function message({ key, params }, show = amount) {
    const text = param => (param?.quantity ? show(param.value, param.quantity) : param);
    const entries = params && Object.entries(params).map(([name, param]) => [name, text(param)]);
    return t(key, entries && Object.fromEntries(entries));
  }

  return {
    t,
    language,
    unit,
    separator,
    number,
    unitOf,
    suffix,
    amount,
    message,
    /** A value put into a field by a conversion. */
    input: (value, quantity) =>
      QUANTITIES[quantity].whole ? number(value, quantity) : precise(value, quantity, decimals),
    /** With no trailing zeros, for defaults, axes and working. */
    brief: (value, quantity) => precise(value, quantity, 0),
    /** A guide figure, which decimals would make look exact. */
    rough: (value, quantity) => {
      const shown = fromMetric(value, quantity, unit);
      return withSeparator(formatNumber(shown, 0, placesFor(shown, RESULT_DIGITS, 0)));
    },
  };
}
