import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, size, space, type } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Info, Warning } from './icons';

const TONES = {
  note: { Icon: Info, color: colors.accent, backgroundColor: colors.accentSurface },
  caution: { Icon: Warning, color: colors.caution, backgroundColor: colors.cautionSurface },
  error: { Icon: Warning, color: colors.error, backgroundColor: colors.errorSurface },
};

export const Notice = memo(function Notice({ tone, text, testID, children }) {
  const { Icon, color, backgroundColor } = TONES[tone];
  useAnnouncement(tone === 'error' && text);
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor }]}
    >
      <Icon aria-hidden size={20} color={color} />
      <Text testID={testID} style={[styles.text, { color }]}>
        {text}
      </Text>
      {children}
    </View>
  );
});

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: size.radius,
  },
  text: { ...type.label, flex: 1 },
});
