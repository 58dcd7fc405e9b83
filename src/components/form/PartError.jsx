import { useFormValue } from '../../hooks/formContext';
import { dueError, showsApart } from '../../utils/form/activeField';
import { FieldError } from '../ui/FieldFrame';
import { useFormOptions } from './FormProvider';

/** An input's error, beneath it, unless the readout has it. */
export function PartError({ id }) {
  const { messagesApart } = useFormOptions();
  const text = useFormValue(state => {
    const error = !(messagesApart && showsApart(state, id)) && dueError(state, id);
    return error ? state.display.message(error) : undefined;
  });
  return text && <FieldError id={id} text={text} />;
}
