import { formatNumber } from '../numbers/formatNumber';
import { InputError } from '../text/messages';
import { fromMetric } from '../numbers/units';

// `max` is the most that a control's eight digits, or five for S, can hold.
const KINDS = {
  axis: { quantity: 'length', places: { mm: 3, inch: 4 }, max: { mm: 1e5, inch: 1e4 } },
  feed: { quantity: 'length', places: { mm: 4, inch: 6 }, max: { mm: 1e5, inch: 1e4 } },
  increments: { quantity: 'length', scale: { mm: 1e3, inch: 1e4 }, max: { mm: 1e8, inch: 1e8 } },
  rpm: { quantity: 'rpm', max: { mm: 1e5, inch: 1e5 } },
  surfaceSpeed: { quantity: 'speed', max: { mm: 1e5, inch: 1e5 } },
};
const MOVES = ['G00', 'G01', 'G02', 'G03'];

/** Gives nothing for a value that is too large for a control. */
function writeValue({ kind, letter, value, field }, unit) {
  const { quantity, places, scale, max } = KINDS[kind];
  const number = fromMetric(value, quantity, unit) * (scale?.[unit] ?? 1);
  const digits = formatNumber(number, 0, places?.[unit] ?? 0);
  // Without a point, a Fanuc control may read X40 as 0.040 mm.
  const word = letter + digits + (places && !digits.includes('.') ? '.' : '');
  if (field && digits === '0') {
    throw new InputError(field, 'zeroWord', { word });
  }
  return Math.abs(digits) < max[unit] ? word : undefined;
}

/** The program's text, or nothing if a word would not fit a control. See words.js for `blocks`. */
export function writeProgram(blocks, { unit, system }) {
  const write = word =>
    typeof word === 'string' ? word : word.kind ? writeValue(word, unit) : word[system];
  const lines = blocks.map(block => block.map(write));
  const words = lines.flat();
  if (words.includes(undefined)) {
    return undefined;
  }
  return [
    '(REFERENCE ONLY - VERIFY BEFORE USE)',
    `(FANUC G-CODE SYSTEM ${system})`,
    unit === 'inch' ? 'G20' : 'G21',
    // In system A, X and Z are always absolute and G90 is a turning cycle.
    ...(system === 'B' && words.some(word => MOVES.includes(word)) ? ['G90'] : []),
    ...lines.map(line => line.join(' ')),
  ].join('\n');
}
