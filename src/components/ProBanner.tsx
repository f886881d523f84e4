import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from './Banner';

/** Fills the ad slot when no ad network is configured. */
export const ProBanner = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Banner
      icon="crown"
      title={t('common.proBanner.title')}
      message={t('common.proBanner.message')}
      onPress={() => navigation.navigate('Paywall', { reason: 'feature' })}
    />
  );
};
