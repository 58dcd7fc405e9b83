import { WORD_PLACES } from '../../constants/quantities';
import { formatNumber } from '../numbers/formatNumber';
import { fromMetric } from '../numbers/units';
import { InputError, note } from '../text/messages';

const MOST_DIGITS = 8;
const MOST_SPEED = 99999;

/** A program that a control cannot take. Its `notice` says why. */
export class LeftOut extends Error {
  constructor(reason, params) {
    super(reason);
    this.notice = note(reason, params);
  }
}

/** Writes metric values as words in `unit`. A value given with its `name` must not round to zero. */
export function createWords(unit, blame = {}) {
  function word(letter, number, places, most, name) {
    const digits = formatNumber(number, 0, places);
    // Without a point, a Fanuc control may read X40 as 0.040 mm.
    const text = letter + digits + (places > 0 && !digits.includes('.') ? '.' : '');
    if (name && digits === '0') {
      throw new InputError(blame[name] ?? name, 'zeroWord', { word: text });
    }
    if (!(Math.abs(digits) <= most)) {
      throw new LeftOut('wordTooLarge');
    }
    return text;
  }

  const lengthIn = places => {
    const most = (10 ** MOST_DIGITS - 1) / 10 ** places[unit];
    return (letter, value, name) =>
      word(letter, fromMetric(value, 'length', unit), places[unit], most, name);
  };
  const axis = lengthIn(WORD_PLACES.axis);
  const [perRev, perMinute] = [lengthIn(WORD_PLACES.perRev), lengthIn(WORD_PLACES.perMinute)];

  return {
    axis,
    point: ({ x, z }) => [x !== undefined && axis('X', x), z !== undefined && axis('Z', z)],
    perRev: (value, name) => perRev('F', value, name),
    perMinute: (value, name) => perMinute('F', value, name),
    /** Counts 0.001 mm or 0.0001 in, and takes no point. */
    increments(letter, value, name) {
      const count = fromMetric(value, 'length', unit) * 10 ** WORD_PLACES.axis[unit];
      return word(letter, count, 0, 10 ** MOST_DIGITS - 1, name);
    },
    rpm: (value, name) => word('S', value, 0, MOST_SPEED, name),
    surfaceSpeed: (value, name) => word('S', fromMetric(value, 'speed', unit), 0, MOST_SPEED, name),
  };
}
