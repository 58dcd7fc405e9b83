import { nanoid } from '@reduxjs/toolkit';
import { MAX_SAVED_BYTES } from '../../constants/limits';
import { storedInputs } from '../form/edits';
import { headlineTexts, summary } from '../form/text';

export const newId = () => nanoid(12);

const calculation = ({ calculator, form, evaluation }) => ({
  id: newId(),
  calcType: calculator.id,
  unit: form.unit,
  inputs: storedInputs(form, evaluation),
  createdAt: new Date().toISOString(),
});

export const historyRow = current => ({
  ...calculation(current),
  outputSummary: summary(headlineTexts(current.evaluation.sheet)),
});

export function savedRow(current, name) {
  const row = calculation(current);
  return {
    ...row,
    name,
    outputs: headlineTexts(current.evaluation.sheet),
    updatedAt: row.createdAt,
  };
}

export const fitsStorage = rows =>
  new TextEncoder().encode(JSON.stringify(rows)).length <= MAX_SAVED_BYTES;
