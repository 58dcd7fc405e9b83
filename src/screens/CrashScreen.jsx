import { StyleSheet, Text, View } from 'react-native';
import { Button } from '../components/ui/Button';
import { colors, column, space, type } from '../constants/theme';
import { useT } from '../hooks/useText';

/** Resetting the boundary mounts a new navigator, which starts at Home. The store is untouched. */
export function CrashScreen({ resetErrorBoundary }) {
  const t = useT();
  return (
    <View role="alert" style={styles.screen}>
      <Text style={styles.title}>{t('crash.title')}</Text>
      <Text style={styles.message}>{t('crash.message')}</Text>
      <Button
        testID="crash-home"
        tone="primary"
        title={t('crash.home')}
        onPress={() => resetErrorBoundary()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    ...column,
    flex: 1,
    justifyContent: 'center',
    gap: space.lg,
    padding: space.xl,
    backgroundColor: colors.surface,
  },
  title: type.title,
  message: type.body,
});
