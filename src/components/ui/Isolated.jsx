import { StyleSheet, View } from 'react-native';
import { CONTAINED } from '../../constants/containment';

/**
 * A box whose size comes from its `style` alone. When text in it changes, a browser then lays out
 * this box again, and not every box above it.
 */
export function Isolated({ style, contentStyle, children }) {
  return (
    <View style={style}>
      <View style={[styles.content, contentStyle]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { position: 'absolute', left: 0, top: 0, width: '100%', height: '100%', ...CONTAINED },
});
