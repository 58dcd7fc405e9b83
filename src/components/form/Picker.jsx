import { StyleSheet, Text } from 'react-native';
import { colors, fieldBox, size, space, type } from '../../constants/theme';
import { optionLabel } from '../../utils/form/readInputs';
import { ChevronDown } from '../ui/icons';
import { Touch } from '../ui/Touch';

/** Shows the chosen one of a long list, and opens that list. */
export function Picker({ input, label, option, display, actions }) {
  const text = option ? optionLabel(input, option, display) : display.t('calculator.choose');
  return (
    <Touch
      testID={`picker-${input.id}`}
      label={`${label}: ${text}`}
      onPress={() => actions.showDialog({ picker: input })}
      style={styles.box}
    >
      <Text numberOfLines={2} style={[styles.chosen, (!option || option.blank) && styles.blank]}>
        {text}
      </Text>
      <ChevronDown aria-hidden size={size.icon} color={colors.textMuted} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  box: { ...fieldBox, paddingHorizontal: space.md, gap: space.sm },
  chosen: { ...type.strong, fontSize: 18, flex: 1 },
  blank: { ...type.body, fontWeight: '400', color: colors.textPlaceholder },
});
