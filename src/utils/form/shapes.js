// What passes between a calculator, the form engine and the screen. Tests fail on a key not listed here.

/**
 * @typedef {object} Calculator
 * @property {string} id
 * @property {Input[]} inputs
 * @property {object} results Each from `result`, in the order shown.
 * @property {Function} compute Called once the needed inputs are there, or always if it is `partial`.
 * @property {Function} [earlyError] Gives an InputError for values that are not all there yet, if any.
 * @property {Function} [draw] From the values, and the last that gave results, to the drawing at the top.
 */
export const CALCULATOR_KEYS = [
  'id',
  'inputs',
  'results',
  'compute',
  'partial',
  'earlyError',
  'draw',
];

/**
 * @typedef {object} Input One thing that a calculator asks for. declare.js builds each kind.
 * `label`, `default`, `optional` and `options` may be functions of (the values above, the Context).
 *
 * Any input:
 * - `when(values)` hides it. `more` puts it under More. `label` is its name's key, if not its id.
 * - `clears` lists the inputs that go back to their defaults when this one changes.
 * - An `implied` one is left out of copies and names, since something else there says the same.
 *
 * A number is above zero unless it is `signed` or has a `min`. `min` and `max` are inclusive, `below` is not.
 * - With a `default`, or if `optional`, it may stay empty. For `anyOf`, `compute` says which it needs.
 * - `check(value, id, values, context)` throws an InputError, or gives a caution or nothing.
 * - `marks` may be typed before it, beside its `symbol`. A `hint` stands beside it. `wide` takes a row.
 * - A `machine` field edits the setting of the same name. A `hidden` one is a default that is not shown.
 *
 * A choice or a picker has `options`, each a `value` and perhaps a `label` or `names` by language, a
 * `detail(display)`, search `terms`, and `data` that `compute` gets in place of the value. A `blank`
 * option stands for no choice, and a `retired` one is not offered.
 * - `known` lists values that are not always on offer. Then the default stands in.
 * - `onChoose(option, {values, form, context, query})` gives other `choices` and `fields` to set.
 * - Each value of a choice of `modes` has inputs of its own.
 * - A `narrow` one shares its row. Options side by side show their name only if `labelled`.
 * - A picker may have a `gauge` below it, and `search(query, values)` beyond its options.
 *
 * A list has `columns` of numbers, `rowOptions` that say what the column with no symbol is, and from `min` to `max` rows. `skips(row, column)` says
 * where Next does not stop. A column that `repeats` says so while it is empty.
 */
export const INPUT_KEYS = [
  ...['kind', 'id', 'label', 'when', 'more', 'clears', 'implied', 'default'],
  ...['quantity', 'symbol', 'marks', 'signed', 'min', 'max', 'below', 'optional', 'anyOf', 'check'],
  ...['hint', 'wide', 'machine', 'hidden'],
  ...['options', 'known', 'onChoose', 'modes', 'picker', 'narrow', 'labelled', 'gauge', 'search'],
  ...['columns', 'rowOptions', 'rowId', 'skips', 'repeats'],
];

/**
 * @typedef {object} Form What the user has entered, and all that is stored of a calculator.
 * @property {'mm' | 'inch'} unit
 * @property {Object<string, string>} choices
 * @property {Object<string, Entry>} fields
 * @property {Object<string, object[]>} [lists] Each row has an Entry by column, and perhaps an `option`.
 * @property {Object<string, number>} [defaults] Those that a stored job used.
 * @property {Object<string, object>} [otherModes] The inputs of the modes not on show.
 * @property {string} [lastEdited] A field's id.
 *
 * @typedef {object} Entry `text` as typed, the `unit` it was typed in, and its exact metric `value` if it
 * has one. What the app filled in has a value alone. An `estimate` is used with three significant
 * digits in the unit on show, and `fromEstimate` marks what was worked out from one. A stored job's `own` value does not follow the machine's.
 */
export const FORM_KEYS = [
  'unit',
  'choices',
  'fields',
  'lists',
  'defaults',
  'otherModes',
  'lastEdited',
];

/**
 * @typedef {object} Context What a calculator may know beside its inputs.
 * @property {'mm' | 'inch'} unit Only for rounding: values are metric in both.
 * @property {{control: string, maxRpm?: number, power?: number}} machine
 * @property {object[]} materials The custom ones.
 */

/**
 * @typedef {object} Outcome What `compute(values, context)` gives. To refuse, it throws an InputError.
 * @property {Object<string, number | string | Message>} [results] By the ids that the calculator declares.
 * @property {string[]} [headline] The results for the readout.
 * @property {Object<string, string>} [labels] Other names for results.
 * @property {Object<string, {mm?: string, inch?: string}>} [names] To follow a value, in each unit mode.
 * @property {Message} [title] What tells this job from others, where its inputs do not.
 * @property {Message} [prompt] What is still needed, where there are no results yet.
 * @property {object[]} [notices] From `note` and `caution`. False ones are skipped, here and in programs.
 * @property {Program[]} [programs] See gcode/operations.js.
 * @property {{id: string, columns: object[], rows: object[]}} [table]
 * @property {{kind: string}} [chart] A picture among the results. See components/diagrams.
 * @property {() => Message[]} [working] Each formula with the user's numbers, for when they are asked for.
 */
export const OUTCOME_KEYS = [
  ...['results', 'headline', 'labels', 'names', 'title', 'prompt'],
  ...['notices', 'programs', 'table', 'chart', 'working'],
];
