import { amount, InputError } from '../text/messages';

// How far a spare value may be from the calculated one: as far as rounding on a drawing takes it.
const ALLOWED = {
  length: found => Math.min(0.013, 0.005 * found),
  angle: found => Math.min(0.0051, 0.005 * found),
  taper: found => 0.0005 * found,
};

export const agrees = (typed, found, quantity) =>
  !(Math.abs(typed - found) > ALLOWED[quantity](found));

/** Refuses a value that was typed beyond those needed, if the others give something else. */
export function checkAgrees(field, typed, found, quantity) {
  if (!agrees(typed, found, quantity)) {
    throw new InputError(field, 'disagrees', { found: amount(found, quantity) });
  }
}
