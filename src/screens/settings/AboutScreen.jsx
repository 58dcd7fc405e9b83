import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { version } from '../../../package.json';
import { Header } from '../../components/shell/Header';
import { Notice } from '../../components/ui/Notice';
import { column, space, type } from '../../constants/theme';
import { useT } from '../../hooks/useText';

export function AboutScreen() {
  const t = useT();
  return (
    <>
      <Header back title={t('about.title')} />
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <Text style={styles.name}>{`${t('appName')} ${version}`}</Text>
        <Notice testID="about-notice" tone="caution" text={t('about.notice')} />
        {['programs', 'tables', 'privacy', 'credits'].map(topic => (
          <View key={topic} style={styles.topic}>
            <Text role="heading" aria-level={2} style={styles.heading}>
              {t(`about.${topic}Title`)}
            </Text>
            <Text style={styles.text}>{t(`about.${topic}`)}</Text>
          </View>
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { ...column, padding: space.lg, gap: space.lg },
  name: type.title,
  topic: { gap: space.xs },
  heading: type.heading,
  text: type.body,
});
