import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Button,
  CardListSkeleton,
  EmptyState,
  ErrorState,
} from '../../components';
import { ApiError } from '../../services/api/apiError';
import { useSession, useWatchlist } from '../../stores/hooks';

/** Stands in for the list when the device holds no card: truly empty, or not downloaded yet. */
export const EmptyWatchlist = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useSession(({ token }) => token !== null);
  const { accountId, errorCode, refreshWatchlist } = useWatchlist(
    state => state,
  );

  if (isSignedIn && accountId === null) {
    return errorCode === null ? (
      <CardListSkeleton rowCount={3} />
    ) : (
      <ErrorState
        error={new ApiError(errorCode, 'The watchlist could not be loaded.')}
        onRetry={refreshWatchlist}
      />
    );
  }
  return (
    <EmptyState
      icon="star-outline"
      title={t('watchlist.empty.title')}
      message={t('watchlist.empty.message')}
    >
      <Button
        label={t('watchlist.empty.action')}
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Search' }, { pop: true })
        }
      />
      {!isSignedIn && (
        <Button
          variant="text"
          label={t('watchlist.empty.signIn')}
          onPress={() => navigation.navigate('SignIn', { reason: 'watch' })}
        />
      )}
    </EmptyState>
  );
};
