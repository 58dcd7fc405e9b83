import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { colors, size, space, type } from '../../constants/theme';
import { Touch } from './Touch';

const TONES = {
  plain: { fill: colors.surface, edge: colors.border, ink: colors.text },
  primary: { fill: colors.accent, ink: colors.onAccent },
  danger: { fill: colors.error, ink: colors.onAccent },
  copy: { fill: colors.copyAction, ink: colors.text },
  onReadout: { fill: colors.readoutControl, edge: colors.border, ink: colors.onReadout },
};

// Apart, so that a keystroke which turns a button on or off does not draw its icon again.
const IconAndTitle = memo(function IconAndTitle({ title, icon: Icon, iconFill = 'none', ink }) {
  return (
    <>
      {Icon && <Icon aria-hidden size={20} color={ink} fill={iconFill} />}
      <Text style={[styles.title, { color: ink }]}>{title}</Text>
    </>
  );
});

export function Button({ title, label = title, icon, iconFill, tone = 'plain', style, ...props }) {
  const { fill, edge = fill, ink } = TONES[tone];
  const colouring = props.disabled ? styles.off : { backgroundColor: fill, borderColor: edge };
  return (
    <Touch {...props} label={label} style={[styles.button, colouring, style]}>
      <IconAndTitle {...{ title, icon, iconFill }} ink={props.disabled ? colors.text : ink} />
    </Touch>
  );
}

export function IconButton({ icon: Icon, ...props }) {
  return (
    <Touch {...props} style={styles.iconButton}>
      <Icon aria-hidden size={24} color={colors.text} />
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
  off: { backgroundColor: colors.divider, borderColor: colors.divider, opacity: 0.5 },
  title: { ...type.strong, flexShrink: 1, textAlign: 'center' },
  iconButton: { alignItems: 'center', justifyContent: 'center' },
});
