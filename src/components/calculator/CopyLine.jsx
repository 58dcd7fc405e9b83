import { useTools } from '../../hooks/calculatorContext';
import { Touch } from '../ui/Touch';

/** A long press, or a screen reader's action, copies `textOf(sheet, display)`. */
export function CopyLine({ textOf, ...props }) {
  const { display, actions } = useTools();
  const copy = () => actions.copyLine(textOf);
  return (
    <Touch
      {...props}
      onLongPress={copy}
      accessibilityActions={[{ name: 'copy', label: display.t('calculator.copyLine') }]}
      onAccessibilityAction={copy}
    />
  );
}
