import { StyleSheet, Text, View } from 'react-native';
import { colors, size, type } from '../../constants/theme';
import { Touch } from './Touch';

const MOST_IN_A_ROW = 4;

/** A few `options`, each `{value, label}`, side by side. Each one's test id is `<testID>-<value>`. */
export function Choice({ label, options, value, onChoose, testID, compact, tall }) {
  const width = compact
    ? styles.compact
    : options.length > MOST_IN_A_ROW
      ? options.length % 3 === 0
        ? styles.third
        : styles.quarter
      : styles.share;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const checked = option.value === value;
        return (
          <Touch
            key={option.value}
            testID={`${testID}-${option.value}`}
            role="radio"
            aria-checked={checked}
            label={option.label}
            onPress={() => checked || onChoose(option.value)}
            style={[
              styles.option,
              width,
              tall && styles.tall,
              checked && (compact ? styles.filled : styles.checked),
            ]}
          >
            <Text
              style={[styles.text, checked && (compact ? styles.filledText : styles.checkedText)]}
            >
              {option.label}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    backgroundColor: colors.inset,
    borderRadius: size.radius,
  },
  option: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: 2,
    borderRadius: size.radius,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  compact: { paddingHorizontal: 6 },
  share: { flex: 1 },
  third: { width: '33.33%' },
  quarter: { width: '25%' },
  // As high as a field beside it.
  tall: { minHeight: size.field + 2 },
  checked: { backgroundColor: colors.surface, borderColor: colors.accent },
  filled: { backgroundColor: colors.accent },
  text: {
    ...type.option,
    color: colors.textMuted,
    textAlign: 'center',
    maxWidth: '100%',
  },
  checkedText: { color: colors.accent },
  filledText: { color: colors.onAccent },
});
