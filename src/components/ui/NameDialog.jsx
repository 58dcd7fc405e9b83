import { useState } from 'react';
import { useT } from '../../hooks/useText';
import { Dialog } from './Dialog';
import { NameField } from './TextField';

/** `onSubmit(name)` may give back an error message, which keeps the dialog open. */
export function NameDialog({ title, initialName, onSubmit, onClose }) {
  const t = useT();
  const [name, setName] = useState(initialName);
  const [error, setError] = useState();
  const submit = () => {
    const refusal = onSubmit(name);
    return refusal ? setError(refusal) : onClose();
  };
  return (
    <Dialog
      title={title}
      onClose={onClose}
      confirm={{ testID: 'save-confirm', title: t('save'), onPress: submit }}
    >
      <NameField
        testID="save-name"
        autoFocus
        value={name}
        error={error}
        submitBehavior="submit"
        onSubmitEditing={submit}
        onChangeText={text => {
          setName(text);
          setError(undefined);
        }}
      />
    </Dialog>
  );
}
