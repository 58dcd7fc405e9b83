import { useState } from 'react';
import { useDisplay } from '../../hooks/useText';
import { orError } from '../../utils/text/messages';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { NameField } from './TextField';

/**
 * `onSubmit(name)` may throw an InputError, which keeps the dialog open. So may that of the `other`
 * action, which has a `title` too.
 */
export function NameDialog({ title, initialName, action, onSubmit, other, onClose }) {
  const { t, message } = useDisplay();
  const [name, setName] = useState(initialName);
  const [error, setError] = useState();
  const submitTo = handle => () => {
    const refusal = orError(() => handle(name))?.error;
    return refusal ? setError(refusal) : onClose();
  };
  return (
    <Dialog
      title={title}
      onClose={onClose}
      confirm={{ testID: 'save-confirm', title: action ?? t('save'), onPress: submitTo(onSubmit) }}
    >
      <NameField
        testID="save-name"
        autoFocus
        value={name}
        error={error && message(error)}
        submitBehavior="submit"
        onSubmitEditing={submitTo(onSubmit)}
        onChangeText={text => {
          setName(text);
          setError(undefined);
        }}
      />
      {other && (
        <Button testID={other.testID} title={other.title} onPress={submitTo(other.onSubmit)} />
      )}
    </Dialog>
  );
}
