import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  CardListSkeleton,
  EmptyState,
  Skeleton,
  Surface,
} from '../../components';
import {
  useConnectivity,
  useSession,
  useSync,
  useVault,
} from '../../stores/hooks';
import { spacing } from '../../theme';

/** Stands in for the list when the device holds no card: truly empty, or not downloaded yet. */
export const EmptyVault = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account, isExpired } = useSession(session => session);
  const isComplete = useVault(({ replica }) => replica.isComplete);
  const isOnline = useConnectivity(state => state.isOnline);
  const { errorCode, syncVault } = useSync(state => state);

  if (account === null || isComplete) {
    return (
      <EmptyState
        icon="line-scan"
        title={t('vault.empty.title')}
        message={t('vault.empty.message')}
      >
        <Button
          label={t('vault.empty.action')}
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Scan' }, { pop: true })
          }
        />
        <Button
          variant="secondary"
          label={t('spreadsheets.import.fromVault')}
          onPress={() => navigation.navigate('Import')}
        />
        {account === null && (
          <Button
            variant="text"
            label={t('vault.empty.signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
      </EmptyState>
    );
  }
  if (
    isOnline &&
    !isExpired &&
    (errorCode === null || errorCode === 'unauthorized')
  ) {
    return (
      <>
        <Surface style={styles.summary}>
          <Skeleton width="45%" />
          <Skeleton width="55%" height={38} />
          <Skeleton height={110} />
        </Surface>
        <CardListSkeleton rowCount={4} />
      </>
    );
  }
  return (
    <EmptyState
      icon="cloud-download-outline"
      tone="highlight"
      title={t('vault.notLoaded.title')}
      message={t('vault.notLoaded.message')}
    >
      {!isExpired && (
        <Button label={t('common.actions.retry')} onPress={syncVault} />
      )}
    </EmptyState>
  );
};

const styles = StyleSheet.create({ summary: { gap: spacing.md } });
