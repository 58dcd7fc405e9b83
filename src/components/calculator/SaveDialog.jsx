import { useState } from 'react';
import { useSession } from '../../hooks/formContext';
import { useActions } from '../../hooks/useCalculatorActions';
import { useSavedActions } from '../../hooks/useSavedActions';
import { suggestedName } from '../../utils/form/text';
import { NameDialog } from '../ui/NameDialog';

/** A job that came from Saved, as `savedRow`, can be updated too. */
export function SaveDialog({ savedRow, onSaved, onClose }) {
  const session = useSession();
  const { record } = useActions();
  const { save, update, unusedName } = useSavedActions();
  const [{ current, row }] = useState({ current: session.current(), row: savedRow });
  const { t } = current.display;
  function saveNew(name) {
    const id = save(current, row && name === row.name ? unusedName(name) : name);
    record();
    onSaved(id);
  }
  function updateOld(name) {
    update(current, row, name);
    record();
  }
  // The main button never overwrites: a job that is changed and saved again is most often a new one.
  return (
    <NameDialog
      title={t('calculator.saveTitle')}
      initialName={row?.name ?? unusedName(suggestedName(current.evaluation, current.display))}
      action={row && t('calculator.saveNew')}
      onSubmit={saveNew}
      other={
        row && {
          testID: 'save-update',
          title: t('calculator.update', { name: row.name }),
          onSubmit: updateOld,
        }
      }
      onClose={onClose}
    />
  );
}
