import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import type { ScanEntry } from '../../stores/scans/scanEntry';

/** Offers to add the back, and says why the last attempt was refused. */
export const ScanBackBanner = ({ entry }: { entry: ScanEntry }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const errorCode = entry.errorCode ?? entry.scan?.backErrorCode;
  if (entry.scan?.backImageUrl) {
    return null;
  }
  if (errorCode === 'unauthorized') {
    return (
      <Banner
        icon="account-alert-outline"
        title={t('account.reasons.scan.title')}
        message={t('account.reasons.scan.message')}
        onPress={() => navigation.navigate('SignIn', { reason: 'scan' })}
      />
    );
  }
  return (
    <Banner
      tone={errorCode ? 'highlight' : 'accent'}
      icon="rotate-3d-variant"
      title={t(errorCode ? 'result.back.retryTitle' : 'result.back.title')}
      message={errorCode ? t(`errors.${errorCode}`) : t('result.back.message')}
      onPress={() => navigation.navigate('ScanBack', { scanId: entry.id })}
    />
  );
};
