import { useState } from 'react';
import { FormProvider } from '../../components/form/FormProvider';
import { FormScroll } from '../../components/form/FormScroll';
import { InputGrid } from '../../components/form/InputGrid';
import { Keypad } from '../../components/form/Keypad';
import { DialogBody } from '../../components/ui/Dialog';
import { Overlay } from '../../components/ui/Overlay';
import { useOpenForm } from '../../hooks/useOpenForm';
import { useStoreChange } from '../../hooks/useStoreChange';
import { useT } from '../../hooks/useText';
import { formOfMaterial, materialForm } from '../../utils/settings/materialForm';
import { newId } from '../../utils/store/records';
import { materials } from '../../utils/store/userData';

/** Edits a custom material, or adds one if `material` has no id. */
export function MaterialDialog({ material, onClose }) {
  const t = useT();
  const change = useStoreChange();
  const [id] = useState(() => material.id ?? newId());
  const { session } = useOpenForm(materialForm(id), ({ settings }) =>
    formOfMaterial(material, settings.unit),
  );

  function submit() {
    const values = session.submit();
    if (values) {
      change(materials.actions.put({ ...material, ...values, id }), 'saved');
      onClose();
    }
  }

  const title = t(material.id ? 'materials.edit' : 'materials.add');
  return (
    <FormProvider session={session}>
      <Overlay label={title} onClose={onClose} typedIn keypad={<Keypad />}>
        <FormScroll>
          <DialogBody
            title={title}
            onClose={onClose}
            confirm={{ testID: 'material-save', title: t('save'), onPress: submit }}
          >
            <InputGrid nameTestID="material-name" />
          </DialogBody>
        </FormScroll>
      </Overlay>
    </FormProvider>
  );
}
