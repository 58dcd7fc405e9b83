import { InputError } from '../text/messages';
import { readInputs } from './readInputs';
import { createSheet } from './sheet';
import { fullName } from './text';

function listing(key, inputs, { t }) {
  const names = inputs
    .map(({ label, input }) => fullName(label, input.symbol))
    .join(t('listSeparator'));
  return names ? t(key, { names }) : undefined;
}

function calculate(calculator, { inputs, values }, context) {
  const { display } = context;
  const invalid = inputs.filter(({ error }) => error);
  const wrong = invalid.filter(({ waitFor }) => !waitFor);
  if (invalid.length > 0) {
    return {
      prompt:
        listing('prompts.check', wrong, display) ?? listing('prompts.needs', invalid, display),
    };
  }
  const needs = listing(
    'prompts.needs',
    inputs.filter(({ missing }) => missing),
    display,
  );
  if (needs && !calculator.partial) {
    return { prompt: needs };
  }
  const outcome = calculator.compute(values);
  return {
    prompt: outcome.prompt ? display.message(outcome.prompt) : needs,
    sheet: outcome.results && createSheet(calculator, outcome, context),
  };
}

/** The error waits for a pause in its own field, since "6" may be on its way to "62". */
function refuse(error, { inputs }, display) {
  const blamed = inputs.find(({ input }) => input.kind === 'field' && input.id === error.field);
  return blamed
    ? {
        inputs: inputs.map(each => (each === blamed ? { ...each, error, waitFor: 'pause' } : each)),
        prompt: listing('prompts.check', [blamed], display),
      }
    : { formError: display.message(error), prompt: display.t('prompts.checkAll') };
}

/**
 * Everything that a calculator's screen shows for one form: its `inputs`, a `sheet` of results if
 * nothing is wrong, a `prompt` that says what to do next, and any `formError`.
 */
export function evaluate(calculator, form, context) {
  const read = readInputs(calculator, form, context);
  try {
    return { ...read, ...calculate(calculator, read, context) };
  } catch (error) {
    if (!(error instanceof InputError)) {
      throw error;
    }
    return { ...read, ...refuse(error, read, context.display) };
  }
}
