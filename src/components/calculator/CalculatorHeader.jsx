import { SETTING_OPTIONS } from '../../constants/settings';
import { useFormDisplay, useSession } from '../../hooks/formContext';
import { Header } from '../shell/Header';
import { Choice } from '../ui/Choice';

export function CalculatorHeader({ jobName }) {
  const session = useSession();
  const { t, unit } = useFormDisplay();
  return (
    <Header back title={t('name')} subtitle={jobName}>
      <Choice
        compact
        testID="unit"
        label={t('calculator.unit')}
        options={SETTING_OPTIONS.unit.map(value => ({
          value,
          label: t(`settings.options.unit.${value}`),
        }))}
        value={unit}
        onChoose={session.setUnit}
      />
    </Header>
  );
}
