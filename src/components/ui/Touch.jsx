import { Pressable, StyleSheet } from 'react-native';
import { size } from '../../constants/theme';
import { noteTap } from '../../utils/navigation/tapShield';

/** For `onMouseDown`: in a browser, a press would take the focus from the active field. */
export const keepFocus = event => event.preventDefault();

/**
 * Whatever can be tapped: large enough for a glove, named for a screen reader, dimmed when pressed.
 * One that is `namedByText` needs no label, and so need not render again when that text changes.
 */
export function Touch({ label, namedByText, role = 'button', style, onPress, ...props }) {
  if (!label && !namedByText) {
    throw new Error('A control needs an accessibility label.');
  }
  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      onPress={() => {
        noteTap();
        onPress?.();
      }}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target },
  pressed: { opacity: 0.6 },
});
