import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, panel, size, space, type } from '../../constants/theme';
import { useSheet, useTools } from '../../hooks/calculatorContext';
import { ChevronDown, ChevronUp } from '../ui/icons';
import { Touch } from '../ui/Touch';

/** Each formula with the user's own numbers. Inch formulas have other constants, so their own text. */
function Working() {
  const { display } = useTools();
  const { steps = [], params } = useSheet()?.working ?? {};
  return steps.map(step => (
    <Text key={step} testID={`working-${step}`} style={styles.working}>
      {display.message(
        { key: [`working.${display.unit}.${step}`, `working.${step}`], params },
        display.brief,
      )}
    </Text>
  ));
}

export function Explanation() {
  const { t } = useTools().display;
  const [open, setOpen] = useState(false);
  const Chevron = open ? ChevronUp : ChevronDown;
  return (
    <View style={styles.panel}>
      <Touch
        testID="how"
        label={t('calculator.how')}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.top}
      >
        <Text style={styles.title}>{t('calculator.how')}</Text>
        <Chevron aria-hidden size={size.icon} color={colors.textMuted} />
      </Touch>
      {open && (
        <View testID="how-text" style={styles.body}>
          <Working />
          {t('how')
            .split('\n')
            .map(paragraph => (
              <Text key={paragraph} style={styles.paragraph}>
                {paragraph}
              </Text>
            ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel,
  top: {
    minHeight: size.field,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.md,
  },
  title: { ...type.strong, flex: 1 },
  body: { gap: space.md, padding: space.md, paddingTop: 0 },
  working: {
    ...type.body,
    fontSize: 15,
    padding: space.sm,
    backgroundColor: colors.background,
    borderRadius: size.radius,
  },
  paragraph: { ...type.body, fontSize: 15, color: colors.textMuted },
});
