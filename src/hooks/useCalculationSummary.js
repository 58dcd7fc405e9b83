import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { findCalculator } from '../utils/calculators';
import { storedForm } from '../utils/form/edits';
import { evaluate } from '../utils/form/evaluate';
import { headlineTexts, inputTexts, summary } from '../utils/form/text';
import { availableMaterials } from '../utils/machining/materials';
import { useDisplay } from './useText';

/** A Saved or History row, worked out afresh so that it follows the language and the settings. */
export function useCalculationSummary(row) {
  const calculator = findCalculator(row.calcType);
  const display = useDisplay(calculator?.id, row.unit);
  const customMaterials = useSelector(state => state.materials);
  return useMemo(() => {
    const storedResult = row.outputSummary ?? summary(row.outputs);
    if (!calculator) {
      return { name: display.t('unknownCalculator'), result: storedResult };
    }
    const materials = availableMaterials(customMaterials, row.inputs.material);
    const { inputs, sheet } = evaluate(calculator, storedForm(row), {
      display,
      materials,
      gcodeSystem: 'A',
    });
    return {
      name: display.t('name'),
      given: summary(inputTexts(inputs, display)),
      result: sheet ? summary(headlineTexts(sheet)) : storedResult,
    };
  }, [calculator, customMaterials, display, row]);
}
