import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, fieldBox, size, space, type } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';

export const FieldLabel = memo(function FieldLabel({ label, symbol }) {
  return (
    <Text style={styles.label}>
      {label}
      {symbol && <Text style={styles.symbol}>{` ${symbol}`}</Text>}
    </Text>
  );
});

export function FieldBox({ focused, invalid, children }) {
  return (
    <View style={styles.box}>
      {children}
      {(focused || invalid) && <View style={[styles.ring, invalid && styles.invalid]} />}
    </View>
  );
}

export function FieldError({ id, text, style }) {
  useAnnouncement(text);
  return (
    <Text testID={`error-${id}`} role="alert" style={[styles.error, style]}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  box: fieldBox,
  label: { ...type.label, marginBottom: space.xs },
  symbol: { ...type.heading, color: colors.text },
  // Drawn over the border, so that a thicker one moves nothing.
  ring: {
    position: 'absolute',
    inset: -1,
    pointerEvents: 'none',
    borderWidth: 3,
    borderRadius: size.radius,
    borderColor: colors.accent,
  },
  invalid: { borderColor: colors.error },
  error: { ...type.label, color: colors.error, marginTop: space.xs },
});
