import { Pressable, StyleSheet } from 'react-native';
import { size } from '../../constants/theme';

/** Whatever can be tapped: large enough for a glove, named for a screen reader, dimmed when pressed. */
export function Touch({ label, role = 'button', style, ...props }) {
  if (!label) {
    throw new Error('A control needs an accessibility label.');
  }
  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target },
  pressed: { opacity: 0.6 },
});
