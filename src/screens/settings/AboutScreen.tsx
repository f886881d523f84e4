import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Header, IconBadge, Screen, Surface, Text } from '../../components';
import { usePlatform } from '../../services/platform';
import { spacing } from '../../theme';

const TOPICS = [
  { name: 'estimates', icon: 'scale-balance' },
  { name: 'values', icon: 'chart-line' },
  { name: 'affiliation', icon: 'link-variant-off' },
  { name: 'privacy', icon: 'lock-outline' },
] as const;

export const AboutScreen = () => {
  const { t } = useTranslation();
  const { device } = usePlatform();
  return (
    <Screen header={<Header title={t('settings.about.title')} />}>
      {TOPICS.map(({ name, icon }) => (
        <Surface key={name} style={styles.topic}>
          <View style={styles.heading}>
            <IconBadge icon={icon} size={34} />
            <Text role="heading" variant="bodyStrong" style={styles.title}>
              {t(`settings.about.${name}.title`)}
            </Text>
          </View>
          <Text color="textSecondary">
            {t(`settings.about.${name}.message`)}
          </Text>
        </Surface>
      ))}
      <Text variant="caption" color="textSecondary" align="center">
        {t('settings.about.version', { version: device.getAppVersion() })}
      </Text>
    </Screen>
  );
};

const styles = StyleSheet.create({
  topic: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
