import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking, Platform } from 'react-native';
import { Icon, Row, RowGroup } from '../../components';
import { usePlatform } from '../../services/platform';
import { useIsPro } from '../../stores/hooks';
import { usePurchase } from '../paywall/usePurchase';

const STORE_SUBSCRIPTIONS_URL = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  default: 'https://play.google.com/store/account/subscriptions',
});

export const SubscriptionRows = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { billing } = usePlatform();
  const isPro = useIsPro();
  const { isRestoring, restorePurchase } = usePurchase();
  const { data: status, isPending } = useQuery({
    queryKey: ['billingStatus'],
    queryFn: () => billing.status(),
  });
  const canRestore = !isPending && status?.state !== 'unavailable';

  return (
    <RowGroup title={t('settings.sections.subscription')}>
      <Row
        icon="crown-outline"
        label={t(isPro ? 'settings.proBenefits' : 'settings.upgrade')}
        onPress={() => navigation.navigate('Paywall')}
      />
      {status?.state === 'active' && (
        <Row
          icon="credit-card-outline"
          label={t('settings.manageSubscription')}
          value={t(`paywall.plans.${status.planId}.name`)}
          trailing={<Icon name="open-in-new" size={20} color="textSecondary" />}
          onPress={() => Linking.openURL(STORE_SUBSCRIPTIONS_URL)}
        />
      )}
      {canRestore && (
        <Row
          icon="restore"
          label={t('settings.restorePurchases')}
          trailing={isRestoring ? <ActivityIndicator /> : undefined}
          onPress={restorePurchase}
        />
      )}
    </RowGroup>
  );
};
