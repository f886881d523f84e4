import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner, QueueBanner } from '../../components';
import {
  useConnectivity,
  useSession,
  useSync,
  useVault,
} from '../../stores/hooks';
import { CrossingBanner } from '../watchlist/CrossingBanner';

export const VaultNotices = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isExpired = useSession(session => session.isExpired);
  const isOnline = useConnectivity(state => state.isOnline);
  const unsentCount = useVault(({ outbox }) => outbox.length);
  const hasDownloaded = useVault(
    ({ replica }) => replica.isComplete || replica.cursor > 0,
  );
  const isPartial = useVault(
    ({ replica }) => !replica.isComplete && replica.cursor > 0,
  );
  const { errorCode, rejectedCount, syncVault, dismissRejections } = useSync(
    state => state,
  );
  // Being offline and being signed out have banners of their own, and `EmptyVault` reports a
  // first download that failed.
  const hasFailed =
    isOnline &&
    (hasDownloaded || unsentCount > 0 || errorCode === 'storage') &&
    errorCode !== null &&
    !['unauthorized', 'network'].includes(errorCode);

  return (
    <>
      <QueueBanner />
      <CrossingBanner />
      {isExpired && (
        <Banner
          icon="account-alert-outline"
          message={t('vault.notices.sessionExpired')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
      {!isOnline && unsentCount > 0 && (
        <Banner
          tone="accent"
          icon="cloud-upload-outline"
          message={t('vault.notices.unsent', { count: unsentCount })}
        />
      )}
      {isPartial && (
        <Banner
          tone="accent"
          icon="cloud-download-outline"
          message={t('vault.notices.downloading')}
        />
      )}
      {hasFailed && (
        <Banner
          tone="negative"
          icon="sync-alert"
          message={t(
            errorCode === 'storage'
              ? 'vault.errors.storage'
              : 'vault.notices.syncFailed',
          )}
          onPress={syncVault}
        />
      )}
      {rejectedCount > 0 && (
        <Banner
          tone="negative"
          icon="alert-circle-outline"
          message={t('vault.notices.rejected', { count: rejectedCount })}
          onPress={dismissRejections}
        />
      )}
    </>
  );
};
