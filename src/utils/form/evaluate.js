import { InputError, orError } from '../text/messages';
import { partsOf, readForm } from './readForm';
import { createSheet } from './sheet';
import { partName } from './text';

const MOST_LISTED = 3;

function listing(key, parts, { t }) {
  const all = [...new Set(parts.map(partName))];
  const names =
    all.slice(0, MOST_LISTED).join(t('listSeparator')) + (all.length > MOST_LISTED ? '…' : '');
  return names ? t(key, { names }) : undefined;
}

function calculate(calculator, { inputs, values, context }, needs) {
  const outcome = calculator.compute(values, context);
  const cautions = inputs.map(({ caution }) => caution);
  return {
    outcome,
    prompt: outcome.prompt ? context.display.message(outcome.prompt) : needs,
    sheet: outcome.results && createSheet(calculator, outcome, cautions, context),
  };
}

/** A refusal of values together waits for a pause, since "6" may be on its way to "62". */
function blame(error, parts, display) {
  error.waitFor ??= 'pause';
  const blamed = parts.find(({ id }) => id === error.field);
  return blamed
    ? {
        parts: parts.map(part => (part === blamed ? { ...part, error, blamed: true } : part)),
        prompt: listing('prompts.check', [blamed], display),
      }
    : { formError: error, prompt: display.t('prompts.checkAll') };
}

function judge(calculator, read, parts) {
  const { display, submitted } = read.context;
  const invalid = parts.filter(({ error }) => error);
  if (invalid.length > 0) {
    const unfinished = invalid.every(({ error }) => error.waitFor === 'leaving');
    return { prompt: listing(unfinished ? 'prompts.needs' : 'prompts.check', invalid, display) };
  }
  const missing = parts.filter(part => part.missing);
  const needs = listing('prompts.needs', missing, display);
  if (needs && submitted) {
    const needed = part => new InputError(part.id, 'needed', { name: partName(part) });
    return { parts: parts.map(part => (part.missing ? { ...part, error: needed(part) } : part)) };
  }
  if (needs && !calculator.partial) {
    const early = calculator.earlyError?.(read.values);
    return early ? blame(early, parts, display) : { prompt: needs };
  }
  const { error, ...found } = orError(() => calculate(calculator, read, needs));
  return error
    ? blame(error, parts, display)
    : { ...found, finished: Boolean(found.sheet) && !needs };
}

/**
 * Everything that a screen shows for one form: its `inputs` and their `parts`, a `sheet` of results if
 * nothing is wrong, a `prompt` that says what to do next, and any `formError`. A `partial` calculator
 * may have a sheet before its form is `finished`.
 */
export function evaluate(calculator, form, context) {
  const read = readForm(calculator, form, context);
  const parts = partsOf(read.inputs);
  const evaluation = { ...read, parts, ...judge(calculator, read, parts) };
  evaluation.partsById = new Map(evaluation.parts.map(part => [part.id, part]));
  return evaluation;
}
