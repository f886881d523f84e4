import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Chip, IconBadge, Surface, Text } from '../../components';
import { useFormatters } from '../../i18n';
import { useIsPro, useSession } from '../../stores/hooks';
import { spacing, useHasLargeText } from '../../theme';

const useAccountStatus = () => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { account, isExpired } = useSession(session => session);
  const isPro = useIsPro();
  if (account === null) {
    return t('account.reasons.general.message');
  }
  if (isExpired) {
    return t('errors.unauthorized');
  }
  if (account.proExpiresAt === null) {
    return t(isPro ? 'paywall.title' : 'settings.status.free');
  }
  return t(isPro ? 'settings.status.proUntil' : 'settings.status.proEnded', {
    date: formatDate(account.proExpiresAt),
  });
};

export const AccountCard = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account, token } = useSession(session => session);
  const isPro = useIsPro();
  const hasLargeText = useHasLargeText();
  const status = useAccountStatus();

  return (
    <Surface style={styles.card}>
      <View accessible style={styles.identity}>
        {!hasLargeText && <IconBadge icon="account" size={46} />}
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
            {account?.email ?? t('settings.status.signedOut')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {status}
          </Text>
        </View>
        {isPro && !hasLargeText && (
          <Chip
            tone="highlight"
            icon="crown"
            label={t('settings.status.proBadge')}
          />
        )}
      </View>
      {token === null && (
        <Button
          label={t('account.signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
    </Surface>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
