import { useMemo, useState } from 'react';
import { useStoreChange } from '../../hooks/useStoreChange';
import { useDisplay } from '../../hooks/useText';
import { typedEntry } from '../../utils/form/entries';
import { materialFields, readMaterialForm } from '../../utils/calculators/materialForm';
import { newId } from '../../utils/store/records';
import { materials } from '../../utils/store/userData';
import { Dialog } from '../../components/ui/Dialog';
import { InputGrid } from '../../components/form/InputGrid';
import { NameField } from '../../components/ui/TextField';

/** Edits a custom material, or adds one if `material` has no id. */
export function MaterialDialog({ material, onClose }) {
  const display = useDisplay();
  const change = useStoreChange();
  const [name, setName] = useState(material.name ?? '');
  const [fields, setFields] = useState(() => materialFields(material, display));
  const [submitted, setSubmitted] = useState(false);
  const actions = useMemo(
    () => ({
      type: (input, text) =>
        setFields(old => ({ ...old, [input.id]: typedEntry(input, text, display) })),
    }),
    [display],
  );
  const form = readMaterialForm({ name, fields, submitted }, display);

  function submit() {
    setSubmitted(true);
    if (form.material) {
      change(
        materials.actions.put({ ...material, id: material.id ?? newId(), ...form.material }),
        'saved',
      );
      onClose();
    }
  }

  return (
    <Dialog
      title={display.t(material.id ? 'materials.edit' : 'materials.add')}
      onClose={onClose}
      confirm={{ testID: 'material-save', title: display.t('save'), onPress: submit }}
    >
      <NameField
        testID="material-name"
        value={name}
        onChangeText={setName}
        error={form.nameProblem}
      />
      <InputGrid inputs={form.inputs} display={display} actions={actions} />
    </Dialog>
  );
}
