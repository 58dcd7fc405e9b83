import { useCallback, useState } from 'react';
import { useSelector } from 'react-redux';
import { CalculatorLayout } from '../components/calculator/CalculatorLayout';
import { SaveDialog } from '../components/calculator/SaveDialog';
import { SpeedRange } from '../components/calculator/SpeedRange';
import { FormProvider } from '../components/form/FormProvider';
import { ActionsContext, useCalculatorActions } from '../hooks/useCalculatorActions';
import { useOpenForm } from '../hooks/useOpenForm';
import { findCalculator } from '../utils/calculators';
import { emptyForm, storedForm } from '../utils/form/edits';

const GAUGES = { speedRange: SpeedRange };

/** `params` has the calculator's `id`, and for a stored job its `row`. */
export function CalculatorScreen({ route: { params } }) {
  const calculator = findCalculator(params.id);
  const fromTile = !params.row;
  const open = useOpenForm(
    calculator,
    ({ lastInputs, settings }) =>
      fromTile ? (lastInputs[calculator.id] ?? emptyForm(settings.unit)) : storedForm(params.row),
    { keepsInputs: true, opensKeypad: fromTile, followsUnit: fromTile },
  );
  const { session } = open;
  const [saving, setSaving] = useState(false);
  const [savedId, setSavedId] = useState(params.row?.name && params.row.id);
  const savedRow = useSelector(state => savedId && state.saved.find(({ id }) => id === savedId));
  const openSaveDialog = useCallback(() => {
    session.closeKeypad();
    setSaving(Boolean(session.current().evaluation.sheet));
  }, [session]);
  // After Reset, the form is no longer that job.
  const reset = useCallback(() => {
    setSavedId(undefined);
    session.reset();
  }, [session]);
  return (
    <FormProvider session={session} gauges={GAUGES} messagesApart>
      <ActionsContext value={useCalculatorActions(open, { openSaveDialog, reset })}>
        <CalculatorLayout draws={Boolean(calculator.draw)} jobName={savedRow?.name} />
        {saving && (
          <SaveDialog savedRow={savedRow} onSaved={setSavedId} onClose={() => setSaving(false)} />
        )}
      </ActionsContext>
    </FormProvider>
  );
}
