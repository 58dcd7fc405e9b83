import { nanoid } from '@reduxjs/toolkit';
import { MAX_NUMBER_LENGTH, MAX_SAVED_BYTES } from '../../constants/limits';
import { storedInputs } from '../form/readForm';
import { headlineTexts, summary } from '../form/text';

export const newId = () => nanoid(12);

const job = ({ calculator, form, evaluation }) => ({
  id: newId(),
  calcType: calculator.id,
  unit: form.unit,
  inputs: storedInputs(evaluation.inputs),
  createdAt: new Date().toISOString(),
});

export const historyRow = current => ({
  ...job(current),
  outputSummary: summary(headlineTexts(current.evaluation.sheet)),
});

export function savedRow(current, name) {
  const row = job(current);
  return {
    ...row,
    name,
    outputs: headlineTexts(current.evaluation.sheet),
    updatedAt: row.createdAt,
  };
}

// New work gets today's defaults. Of a paste that is far too long, enough is kept to show that it is.
const keptOnly = (key, value) =>
  key === 'defaults' ? undefined : key === 'text' ? value.slice(0, 4 * MAX_NUMBER_LENGTH) : value;

export const lastInputsOf = form => JSON.parse(JSON.stringify(form, keptOnly));

export const fitsStorage = rows =>
  new TextEncoder().encode(JSON.stringify(rows)).length <= MAX_SAVED_BYTES;
