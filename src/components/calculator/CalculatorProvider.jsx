import { useMemo } from 'react';
import { EvaluationContext, ToolsContext } from '../../hooks/calculatorContext';
import { useCalculator } from '../../hooks/useCalculator';

/** Holds the form below the screen, so that a keystroke does not render the screen. */
export function CalculatorProvider({ calculator, storedForm, children }) {
  const { display, evaluation, actions } = useCalculator(calculator, storedForm);
  const tools = useMemo(() => ({ calculator, display, actions }), [calculator, display, actions]);
  return (
    <ToolsContext value={tools}>
      <EvaluationContext value={evaluation}>{children}</EvaluationContext>
    </ToolsContext>
  );
}
