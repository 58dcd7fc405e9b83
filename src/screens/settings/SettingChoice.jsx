import { StyleSheet, Text, View } from 'react-native';
import { Choice } from '../../components/ui/Choice';
import { FieldLabel } from '../../components/ui/FieldFrame';
import { SETTING_OPTIONS } from '../../constants/settings';
import { space, type } from '../../constants/theme';
import { useSetting } from '../../hooks/useSetting';
import { useT } from '../../hooks/useText';

export function LabelledChoice({ name, hint, ...props }) {
  const label = useT()(`settings.${name}`);
  return (
    <View>
      <FieldLabel label={label} />
      <Choice {...props} testID={`choice-${name}`} label={label} />
      {hint && <Text style={styles.hint}>{hint}</Text>}
    </View>
  );
}

export function SettingChoice({ name, hint }) {
  const t = useT();
  const [value, change] = useSetting(name);
  const options = SETTING_OPTIONS[name].map(option => ({
    value: option,
    label: t(`settings.options.${name}.${option}`),
  }));
  return <LabelledChoice {...{ name, hint, options, value }} onChoose={change} />;
}

const styles = StyleSheet.create({ hint: { ...type.caption, marginTop: space.xs } });
