import { StyleSheet, Text, View } from 'react-native';
import { panel, space, type } from '../../constants/theme';

export function Card({ title, aside, children, testID }) {
  return (
    <View testID={testID} style={styles.card}>
      <View style={styles.top}>
        <Text role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
        {aside ? <Text style={styles.aside}>{aside}</Text> : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: panel,
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 10,
  },
  title: { ...type.heading, flexShrink: 1 },
  aside: { ...type.caption, flexShrink: 1 },
});
