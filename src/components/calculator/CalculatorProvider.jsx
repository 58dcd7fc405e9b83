import { useDeferredValue } from 'react';
import { SheetContext, ToolsContext, useEvaluation } from '../../hooks/calculatorContext';
import { useCalculator } from '../../hooks/useCalculator';

function SheetProvider({ children }) {
  const { sheet } = useEvaluation();
  const deferred = useDeferredValue(sheet);
  return <SheetContext value={sheet && deferred}>{children}</SheetContext>;
}

export function CalculatorProvider({ calculator, storedForm, children }) {
  return (
    <ToolsContext value={useCalculator(calculator, storedForm)}>
      <SheetProvider>{children}</SheetProvider>
    </ToolsContext>
  );
}
