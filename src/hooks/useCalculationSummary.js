import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { findCalculator } from '../utils/calculators';
import { storedForm } from '../utils/form/edits';
import { evaluate } from '../utils/form/evaluate';
import { headlineTexts, inputTexts, summary } from '../utils/form/text';
import { selectContext } from '../utils/store/selectors';

/** A Saved or History row, worked out afresh so that it follows the language and the settings. */
export function useCalculationSummary(row) {
  const settings = useSelector(state => state.settings);
  const device = useSelector(state => state.device);
  const materials = useSelector(state => state.materials);
  return useMemo(() => {
    const calculator = findCalculator(row.calcType);
    const context = selectContext({ settings, device, materials }, calculator?.id, row.unit);
    const { display } = context;
    if (!calculator) {
      return {
        name: display.t('unknownCalculator'),
        result: row.outputSummary ?? summary(row.outputs),
      };
    }
    const evaluation = evaluate(calculator, storedForm(row), context);
    return {
      name: display.t('name'),
      given: summary(inputTexts(evaluation, display)),
      // A job that is now refused must not show its old result.
      result: evaluation.sheet ? summary(headlineTexts(evaluation.sheet)) : evaluation.prompt,
    };
  }, [settings, device, materials, row]);
}
