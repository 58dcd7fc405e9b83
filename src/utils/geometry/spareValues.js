import { amount, InputError } from '../text/messages';

// How far a spare value may be from the calculated one: as far as rounding on a drawing takes it.
const ALLOWED = {
  length: found => Math.min(0.013, 0.005 * found),
  angle: found => Math.min(0.0051, 0.005 * found),
  ratio: found => 0.0005 * found,
};

/** Refuses a value that was typed beyond those needed, if the others give something else. */
export function checkAgrees(field, typed, found, quantity) {
  if (Math.abs(typed - found) > ALLOWED[quantity](found)) {
    throw new InputError(field, 'disagrees', { found: amount(found, quantity) });
  }
}
