import { useEvaluation, useTools } from '../../hooks/calculatorContext';
import { InputGrid } from '../form/InputGrid';
import { Notice } from '../ui/Notice';
import { SpeedRange } from './SpeedRange';

const GAUGES = { speedRange: SpeedRange };

export function Inputs() {
  const { display, actions } = useTools();
  const { inputs, formError } = useEvaluation();
  return (
    <>
      <InputGrid inputs={inputs} display={display} actions={actions} gauges={GAUGES} />
      {formError && <Notice testID="error-form" tone="error" text={formError} />}
    </>
  );
}
