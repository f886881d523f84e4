import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconBadge, Text } from '../../components';
import { spacing } from '../../theme';

const BENEFITS = [
  { name: 'scans', icon: 'line-scan' },
  { name: 'graded', icon: 'chart-bar' },
  { name: 'condition', icon: 'magnify-scan' },
  { name: 'ads', icon: 'eye-off-outline' },
] as const;

export const BenefitList = () => {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ name, icon }) => (
        <View key={name} accessible style={styles.benefit}>
          <IconBadge icon={icon} />
          <View style={styles.texts}>
            <Text variant="bodyStrong">
              {t(`paywall.benefits.${name}.title`)}
            </Text>
            <Text variant="caption" color="textSecondary">
              {t(`paywall.benefits.${name}.message`)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: spacing.md, paddingHorizontal: spacing.sm },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
