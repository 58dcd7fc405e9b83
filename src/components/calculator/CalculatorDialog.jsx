import { MAX_NAME_LENGTH } from '../../constants/limits';
import { useEvaluation, useTools } from '../../hooks/calculatorContext';
import { useSavedActions } from '../../hooks/useSavedActions';
import { inputTexts, summary } from '../../utils/form/text';
import { NameDialog } from '../ui/NameDialog';
import { OptionList } from '../form/OptionList';

function SaveDialog({ onClose }) {
  const { display, actions } = useTools();
  const { save } = useSavedActions();
  const current = actions.current();
  const suggestion = summary([
    display.t('name'),
    ...inputTexts(current.evaluation.inputs, display).slice(0, 2),
  ]);
  return (
    <NameDialog
      title={display.t('calculator.saveTitle')}
      initialName={[...suggestion].slice(0, MAX_NAME_LENGTH).join('')}
      onSubmit={name => {
        actions.record();
        return save(current, name);
      }}
      onClose={onClose}
    />
  );
}

function PickerDialog({ input, onClose }) {
  const { display, actions } = useTools();
  const state = useEvaluation().inputs.find(each => each.input === input);
  const pick = option => {
    actions.choose(input, option);
    onClose();
  };
  return <OptionList {...state} display={display} onPick={pick} onClose={onClose} />;
}

/**
 * Stands outside the scrolling body. There it survives a turn of the phone, and a browser lets its
 * list scroll, which it would not inside another list.
 */
export function CalculatorDialog({ picker, save, onClose }) {
  return save ? (
    <SaveDialog onClose={onClose} />
  ) : (
    <PickerDialog input={picker} onClose={onClose} />
  );
}
