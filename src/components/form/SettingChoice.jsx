import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { SETTING_OPTIONS } from '../../constants/settings';
import { space, type } from '../../constants/theme';
import { useSetting } from '../../hooks/useSetting';
import { useLanguage, useT } from '../../hooks/useText';
import { Choice } from '../ui/Choice';
import { FieldLabel } from '../ui/FieldFrame';

export const SettingChoice = memo(function SettingChoice({ name, hint }) {
  const t = useT();
  const language = useLanguage();
  const [value, change] = useSetting(name);
  const label = t(`settings.${name}`);
  return (
    <View>
      <FieldLabel label={label} />
      <Choice
        testID={`choice-${name}`}
        label={label}
        options={SETTING_OPTIONS[name].map(option => ({
          value: option,
          label: t(`settings.options.${name}.${option}`),
        }))}
        value={name === 'language' ? language : value}
        onChoose={change}
      />
      {hint && <Text style={styles.hint}>{hint}</Text>}
    </View>
  );
});

const styles = StyleSheet.create({ hint: { ...type.caption, marginTop: space.xs } });
