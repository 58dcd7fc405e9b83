import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../constants/theme';

export function Grid({ children }) {
  return <View style={styles.grid}>{children}</View>;
}

/** Two `half` cells share a row, unless that leaves no room for their digits. */
export function Cell({ half, style, children }) {
  const minWidth = 125 * useWindowDimensions().fontScale;
  return <View style={[styles.cell, half && [styles.half, { minWidth }], style]}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md, marginHorizontal: -space.xs },
  cell: { width: '100%', paddingHorizontal: space.xs },
  half: { width: '50%', flexGrow: 1 },
});
