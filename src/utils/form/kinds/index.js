import choice from './choice';
import list from './list';
import name from './name';
import number from './number';

/**
 * Each kind of input says three things:
 * - `read(input, form, values, context)` gives its state: a `value`, or an `error` or that it is
 *   `missing`. A state with a `path` into the form can be typed in, and so can each of its `fields`.
 * - `store(state)` gives its part of a stored job, by the Form's keys.
 * - `describe(state, display)` gives its lines in a copy, in the shape of result rows.
 */
export const KINDS = { number, choice, name, list };
