import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, panel, size, space, type } from '../../constants/theme';
import { useFormDisplay, useFormValue } from '../../hooks/formContext';
import { Expander } from '../ui/Expander';

function Working() {
  const { working, display } = useFormValue(state => ({
    working: state.evaluation.sheet?.working,
    display: state.display,
  }));
  return working?.().map(step => (
    <Text key={step.id} testID={`working-${step.id}`} style={styles.working}>
      {display.withSeparator(display.message(step))}
    </Text>
  ));
}

export function Explanation() {
  const { t, withSeparator } = useFormDisplay();
  const [open, setOpen] = useState(false);
  return (
    <View style={styles.panel}>
      <Expander
        testID="how"
        title={t('calculator.how')}
        open={open}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <View testID="how-text" style={styles.body}>
          <Working />
          {withSeparator(t('how'))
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
  panel: { ...panel, margin: space.md },
  body: { gap: space.md, padding: space.md, paddingTop: 0 },
  working: {
    ...type.prose,
    padding: space.sm,
    backgroundColor: colors.background,
    borderRadius: size.radius,
  },
  paragraph: { ...type.prose, color: colors.textMuted },
});
