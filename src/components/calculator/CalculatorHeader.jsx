import { SETTING_OPTIONS } from '../../constants/settings';
import { useTools } from '../../hooks/calculatorContext';
import { Choice } from '../ui/Choice';
import { Header } from '../shell/Header';

export function CalculatorHeader() {
  const { display, actions } = useTools();
  const { t } = display;
  return (
    <Header back title={t('name')}>
      <Choice
        compact
        testID="unit"
        label={t('calculator.unit')}
        options={SETTING_OPTIONS.unit.map(value => ({
          value,
          label: t(`settings.options.unit.${value}`),
        }))}
        value={display.unit}
        onChoose={actions.setUnit}
      />
    </Header>
  );
}
