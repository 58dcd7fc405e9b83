import { ScrollView, StyleSheet, View } from 'react-native';
import { Header } from '../../components/shell/Header';
import { ChevronRight } from '../../components/ui/icons';
import { ListRow } from '../../components/ui/ListRow';
import { SettingChoice } from '../../components/form/SettingChoice';
import { colors, column, panel, size, space } from '../../constants/theme';
import { useT } from '../../hooks/useText';

export function SettingsScreen({ navigation }) {
  const t = useT();
  return (
    <>
      <Header title={t('tabs.settings')} />
      <ScrollView contentContainerStyle={styles.content}>
        <SettingChoice name="unit" />
        <SettingChoice name="decimals" />
        <SettingChoice name="language" />
        <SettingChoice name="separator" hint={t('settings.separatorHint')} />
        <SettingChoice name="gcodeSystem" hint={t('settings.gcodeSystemHint')} />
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
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { ...column, padding: space.md, gap: space.lg },
  links: { ...panel, borderBottomWidth: 0, overflow: 'hidden' },
});
