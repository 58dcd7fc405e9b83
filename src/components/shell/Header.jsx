import { useNavigation } from '@react-navigation/native';
import { StyleSheet, Text, View } from 'react-native';
import { colors, size, space, type } from '../../constants/theme';
import { useKeyboardOpen } from '../../hooks/useKeyboardOpen';
import { useLayout } from '../../hooks/useLayout';
import { useT } from '../../hooks/useText';
import { IconButton } from '../ui/Button';
import { ChevronLeft } from '../ui/icons';

export function Header({ title, back, children }) {
  const t = useT();
  const navigation = useNavigation();
  const { sideways } = useLayout();
  // A phone on its side has room for the keyboard, the readout and one row of fields.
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
      <Text role="heading" aria-level={1} style={[styles.title, !back && styles.alone]}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: size.field + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.md,
    paddingVertical: space.xs,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  title: { ...type.title, flex: 1, paddingRight: space.xs },
  alone: { paddingLeft: space.lg },
});
