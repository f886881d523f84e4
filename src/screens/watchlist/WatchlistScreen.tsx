import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, GroupedList, Header, Screen } from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import { ignoreApiError } from '../../services/api/apiError';
import type { WatchedCard } from '../../services/api/types';
import { useConnectivity, useStores, useWatchlist } from '../../stores/hooks';
import { spacing } from '../../theme';
import { EmptyWatchlist } from './EmptyWatchlist';
import { TargetSheet } from './TargetSheet';
import { WatchedCardRow } from './WatchedCardRow';

const compareCrossedFirst = (first: WatchedCard, second: WatchedCard) =>
  Number(second.crossing !== null) - Number(first.crossing !== null);

export const WatchlistScreen = ({
  navigation,
}: RootScreenProps<'Watchlist'>) => {
  const { t } = useTranslation();
  const { watchlist } = useStores();
  const { cards, refreshWatchlist } = useWatchlist(state => state);
  const isOnline = useConnectivity(state => state.isOnline);
  const sortedCards = useMemo(
    () => [...cards].sort(compareCrossedFirst),
    [cards],
  );
  const [editedCard, setEditedCard] = useState<WatchedCard | null>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);

  useFocusEffect(
    useCallback(() => {
      refreshWatchlist();
    }, [refreshWatchlist]),
  );

  // Crossings stay marked for as long as the screen is open.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        const state = watchlist.getState();
        const ids = state.cards.flatMap(({ crossing }) => crossing?.id ?? []);
        if (ids.length > 0) {
          state.dismissCrossings(ids).catch(ignoreApiError);
        }
      }),
    [navigation, watchlist],
  );

  const pullToRefresh = () => {
    setIsRefreshing(true);
    refreshWatchlist().finally(() => setIsRefreshing(false));
  };

  return (
    <Screen
      header={<Header title={t('watchlist.title')} />}
      isScrollable={cards.length === 0}
    >
      {cards.length === 0 ? (
        <EmptyWatchlist />
      ) : (
        <GroupedList
          items={sortedCards}
          keyExtractor={({ id }) => id}
          refreshing={isRefreshing}
          onRefresh={pullToRefresh}
          ListHeaderComponent={
            isOnline ? null : (
              <View style={styles.banner}>
                <Banner
                  icon="cloud-off-outline"
                  message={t('watchlist.offline')}
                />
              </View>
            )
          }
          renderRow={watched => (
            <WatchedCardRow
              watched={watched}
              onEditTarget={() => setEditedCard(watched)}
            />
          )}
        />
      )}
      {editedCard && (
        <TargetSheet watched={editedCard} onClose={() => setEditedCard(null)} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({ banner: { marginBottom: spacing.md } });
