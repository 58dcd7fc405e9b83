import { StyleSheet, Text } from 'react-native';
import { colors, size, space, type } from '../constants/theme';
import { Touch } from './Touch';

const TONES = {
  plain: { fill: colors.panel, edge: colors.edge, ink: colors.ink },
  primary: { fill: colors.accent, ink: colors.panel },
  danger: { fill: colors.danger, ink: colors.panel },
  signal: {
    fill: colors.signal,
    ink: colors.ink,
    off: { fill: colors.readoutRaised, ink: colors.onReadoutMuted },
  },
};
const OFF = { fill: colors.ground, edge: colors.rule, ink: colors.placeholder };

export function Button({
  title,
  label = title,
  icon: Icon,
  iconFill = 'none',
  tone = 'plain',
  style,
  ...props
}) {
  const { fill, edge = fill, ink } = props.disabled ? (TONES[tone].off ?? OFF) : TONES[tone];
  return (
    <Touch
      {...props}
      label={label}
      style={[styles.button, { backgroundColor: fill, borderColor: edge }, style]}
    >
      {Icon && <Icon aria-hidden size={20} color={ink} fill={iconFill} />}
      <Text style={[styles.title, { color: ink }]}>{title}</Text>
    </Touch>
  );
}

export function IconButton({ icon: Icon, ...props }) {
  return (
    <Touch {...props} style={styles.iconButton}>
      <Icon aria-hidden size={24} color={colors.ink} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.field,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderRadius: size.radius,
  },
  title: { ...type.strong, flexShrink: 1, textAlign: 'center' },
  iconButton: { alignItems: 'center', justifyContent: 'center' },
});
