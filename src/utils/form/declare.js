// How a calculator declares its inputs. Any input may have `when(values)`, which hides it, and a
// `label`, the key of its name if that is not its id. `label`, `default` and `options` may be
// functions of the values of the inputs above.

/**
 * A number. It must be above zero unless it has `min` or is `signed`.
 * - `min`, `max`: inclusive limits. `below`: an exclusive one. `tooLow`: its own message for too low.
 * - `optional`, or `default`: it may stay empty. `anyOf`: the formula says which ones it needs.
 * - `remembered`: it is kept in the settings, and survives Reset.
 * - `hint`: it has a line of help beside it. `wide`: it has a row to itself.
 * - `prefix`: a pattern that people may type before the number.
 */
export const field = (id, quantity, details) => ({ kind: 'field', id, quantity, ...details });

/**
 * A few values side by side, the first being the default. `onChoose` may change other inputs.
 * An `implied` choice is left out of copies, since the fields that it shows say the same.
 */
export const choice = (id, values, details) => ({
  kind: 'choice',
  id,
  options: values.map(value => ({ value })),
  default: values[0],
  ...details,
});

/**
 * A long list. An option has a `value`, and may have a `label` or `names` by language, a
 * `detail(display)`, and `data` that the formula gets in place of the value. A `narrow`
 * picker shares its row. A `blank` option stands for no choice. `gauge` names a bar to show below.
 */
export const picker = (id, options, details) => ({ kind: 'picker', id, options, ...details });

/** For `when`: the choice `id` has one of these values. */
export const is =
  (id, ...wanted) =>
  values =>
    wanted.includes(values[id]);

export const result = (quantity, symbol) => ({ quantity, symbol });
