import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components';
import { useIsPro } from '../stores/hooks';

/** Returns the function that opens the Paywall for a free user, and tells a Pro user to wait. */
export const useReportQuotaSpent = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPro = useIsPro();
  return () =>
    isPro
      ? showToast(t('errors.quota_exhausted'), 'info')
      : navigation.navigate('Paywall', { reason: 'quota' });
};
