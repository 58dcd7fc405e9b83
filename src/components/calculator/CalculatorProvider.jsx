import { useDeferredValue, useState } from 'react';
import { SheetContext, ToolsContext, useEvaluation } from '../../hooks/calculatorContext';
import { useCalculator } from '../../hooks/useCalculator';
import { CalculatorDialog } from './CalculatorDialog';

function SheetProvider({ children }) {
  const { sheet } = useEvaluation();
  return <SheetContext value={useDeferredValue(sheet)}>{children}</SheetContext>;
}

export function CalculatorProvider({ calculator, storedForm, children }) {
  const [dialog, showDialog] = useState();
  return (
    <ToolsContext value={useCalculator(calculator, storedForm, showDialog)}>
      <SheetProvider>{children}</SheetProvider>
      {dialog && <CalculatorDialog {...dialog} onClose={() => showDialog(undefined)} />}
    </ToolsContext>
  );
}
