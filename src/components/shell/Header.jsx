import { useNavigation } from '@react-navigation/native';
import { StyleSheet, Text, View } from 'react-native';
import { colors, size, space, type } from '../../constants/theme';
import { useKeyboardOpen } from '../../hooks/useKeyboardOpen';
import { useLayout } from '../../hooks/useLayout';
import { useT } from '../../hooks/useText';
import { IconButton } from '../ui/Button';
import { ChevronLeft } from '../ui/icons';

export function Header({ title, subtitle, back, children }) {
  const t = useT();
  const navigation = useNavigation();
  const { sideways } = useLayout();
  // A phone on its side has room for the system's keyboard and little else.
  if (useKeyboardOpen() && sideways) {
    return null;
  }
  return (
    <View style={styles.header}>
      {back && (
        <IconButton
          testID="back"
          icon={ChevronLeft}
          label={t('back')}
          onPress={() => navigation.goBack()}
        />
      )}
      <View style={[styles.titles, !back && styles.alone]}>
        <Text
          role="heading"
          maxFontSizeMultiplier={1.1}
          aria-level={1}
          style={subtitle ? styles.smallTitle : styles.title}
        >
          {title}
        </Text>
        {subtitle && (
          <Text testID="job-name" numberOfLines={1} style={styles.subtitle}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: size.field,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.md,
    paddingVertical: 3,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  titles: { flex: 1, paddingRight: space.xs },
  title: type.title,
  smallTitle: type.heading,
  subtitle: type.strong,
  alone: { paddingLeft: space.lg },
});
