import { StyleSheet, Text, View } from 'react-native';
import { FormProvider } from '../../components/form/FormProvider';
import { FormScroll } from '../../components/form/FormScroll';
import { InputGrid } from '../../components/form/InputGrid';
import { Keypad } from '../../components/form/Keypad';
import { Header } from '../../components/shell/Header';
import { ChevronRight } from '../../components/ui/icons';
import { ListRow } from '../../components/ui/ListRow';
import { colors, column, panel, size, space, type } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { useOpenForm } from '../../hooks/useOpenForm';
import { useT } from '../../hooks/useText';
import { emptyForm } from '../../utils/form/edits';
import { MACHINE_FORM } from '../../utils/settings/machineForm';
import { ControlChoice } from './ControlChoice';
import { SettingChoice } from './SettingChoice';

function Heading({ title }) {
  return (
    <Text role="heading" aria-level={2} style={styles.heading}>
      {title}
    </Text>
  );
}

export function SettingsScreen({ navigation }) {
  const t = useT();
  const { sideways } = useLayout();
  const { session } = useOpenForm(MACHINE_FORM, ({ settings }) => emptyForm(settings.unit), {
    followsUnit: true,
  });
  return (
    <FormProvider session={session}>
      <Header title={t('tabs.settings')} />
      <View style={[styles.fill, sideways && styles.row]}>
        <FormScroll style={styles.fill} contentStyle={styles.content}>
          <Heading title={t('settings.machine')} />
          <ControlChoice />
          <InputGrid />
          <Heading title={t('settings.display')} />
          <SettingChoice name="unit" />
          <SettingChoice name="decimals" />
          <SettingChoice name="language" />
          <SettingChoice name="separator" hint={t('settings.separatorHint')} />
          <View style={styles.links}>
            {['materials', 'about'].map(screen => (
              <ListRow
                key={screen}
                testID={`open-${screen}`}
                title={t(`${screen}.title`)}
                mark={<ChevronRight aria-hidden size={size.icon} color={colors.textMuted} />}
                onPress={() => navigation.navigate(screen)}
              />
            ))}
          </View>
        </FormScroll>
        <View style={sideways ? styles.row : styles.column}>
          <Keypad />
        </View>
      </View>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  column,
  content: { ...column, padding: space.md, gap: space.md },
  heading: { ...type.title, marginTop: space.xs },
  links: { ...panel, borderBottomWidth: 0, overflow: 'hidden', marginTop: space.xs },
});
