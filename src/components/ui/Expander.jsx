import { StyleSheet, Text } from 'react-native';
import { colors, size, space, type } from '../../constants/theme';
import { ChevronDown, ChevronUp } from './icons';
import { Touch } from './Touch';

/** The heading of a part that opens and closes. With no `onPress` it stands open. */
export function Expander({ title, aside, open, onPress, testID }) {
  const Chevron = open ? ChevronUp : ChevronDown;
  return (
    <Touch testID={testID} namedByText aria-expanded={open} onPress={onPress} style={styles.row}>
      <Text style={styles.title}>{title}</Text>
      {aside ? <Text style={styles.aside}>{aside}</Text> : null}
      {onPress && <Chevron aria-hidden size={size.icon} color={colors.textMuted} />}
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.md },
  title: { ...type.strong, flex: 1 },
  aside: { ...type.heading, color: colors.accent },
});
