import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { IconButton, Screen, TabHeader } from '../../components';
import { useStores, useVault } from '../../stores/hooks';
import { useHeldItems } from '../../stores/portfolioHooks';
import { refreshVault, selectIsTracking } from '../../stores/refreshVault';
import { OpenWatchlistButton } from '../watchlist/OpenWatchlistButton';
import { EmptyVault } from './EmptyVault';
import { VaultList } from './VaultList';
import { VaultMenu } from './VaultMenu';
import { VaultNotices } from './VaultNotices';
import { WhileFocused } from './WhileFocused';

/** Refreshes whenever the Vault comes into view, and returns the props for pull to refresh. */
const useVaultRefresh = () => {
  const stores = useStores();
  const isTracking = useVault(selectIsTracking);
  const [isRefreshing, setIsRefreshing] = useState(false);

  useFocusEffect(
    useCallback(() => {
      if (!isTracking) {
        return;
      }
      refreshVault(stores);
      const subscription = AppState.addEventListener(
        'change',
        status => status === 'active' && refreshVault(stores),
      );
      return () => subscription.remove();
    }, [stores, isTracking]),
  );

  const onRefresh = () => {
    setIsRefreshing(true);
    refreshVault(stores).finally(() => setIsRefreshing(false));
  };
  return { isRefreshing, onRefresh };
};

export const VaultScreen = () => {
  const { t } = useTranslation();
  const items = useHeldItems();
  const hasItems = items.length > 0;
  const refreshProps = useVaultRefresh();
  const [isSearching, setIsSearching] = useState(false);

  const actions = (
    <>
      {hasItems && (
        <IconButton
          icon={isSearching ? 'close' : 'magnify'}
          label={t(isSearching ? 'vault.search.close' : 'vault.search.label')}
          onPress={() => setIsSearching(!isSearching)}
        />
      )}
      <OpenWatchlistButton />
      <VaultMenu />
    </>
  );

  return (
    <Screen
      header={<TabHeader title={t('common.tabs.vault')} actions={actions} />}
      isScrollable={!hasItems}
      {...refreshProps}
    >
      {hasItems ? (
        <WhileFocused>
          <VaultList
            items={items}
            isSearching={isSearching}
            {...refreshProps}
          />
        </WhileFocused>
      ) : (
        <>
          <VaultNotices />
          <EmptyVault />
        </>
      )}
    </Screen>
  );
};
