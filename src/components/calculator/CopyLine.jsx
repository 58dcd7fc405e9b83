import { useFormDisplay } from '../../hooks/formContext';
import { useActions } from '../../hooks/useCalculatorActions';
import { Touch } from '../ui/Touch';

/** A long press, or a screen reader's action, copies `textOf(sheet, display)`. */
export function CopyLine({ textOf, ...props }) {
  const { copyLine } = useActions();
  const { t } = useFormDisplay();
  const copy = () => copyLine(textOf);
  return (
    <Touch
      {...props}
      namedByText
      onLongPress={copy}
      accessibilityActions={[{ name: 'copy', label: t('calculator.copyLine') }]}
      onAccessibilityAction={copy}
    />
  );
}
