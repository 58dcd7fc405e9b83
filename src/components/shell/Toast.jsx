import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, Text, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { TOAST_MS } from '../../constants/limits';
import { colors, size, space, type } from '../../constants/theme';
import { useT } from '../../hooks/useText';
import { status } from '../../utils/store/status';
import { Check, Warning } from '../ui/icons';

export function Toast() {
  const t = useT();
  const dispatch = useDispatch();
  const toast = useSelector(state => state.status.toast);
  const text = toast && t(`toasts.${toast.name}`);
  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(text);
      const timer = setTimeout(
        () => dispatch(status.actions.toasted(null)),
        toast.failed ? 2 * TOAST_MS : TOAST_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [toast, text, dispatch]);
  const Icon = toast?.failed ? Warning : Check;
  return (
    <View role="status" style={styles.place}>
      {toast && (
        <View style={[styles.toast, toast.failed && styles.failed]}>
          <Icon aria-hidden size={20} color={colors.onAccent} />
          <Text testID="toast" style={styles.text}>
            {text}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Below the header, clear of the readout and the keypad.
  place: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    top: size.field + space.sm,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: size.radius,
    backgroundColor: colors.readoutControl,
  },
  failed: { backgroundColor: colors.error },
  text: { ...type.strong, color: colors.onAccent, flexShrink: 1 },
});
