import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import {
  Button,
  CardListSkeleton,
  CardRow,
  EmptyState,
  ErrorState,
  GroupedList,
  PriceLabel,
} from '../../components';
import { useCardSearch, type CardFilters } from '../../queries/catalog';
import type { CardRef } from '../../services/api/types';
import { useConnectivity } from '../../stores/hooks';
import { spacing } from '../../theme';
import { WatchButton } from '../watchlist/WatchButton';

interface SearchResultsProps {
  filters: CardFilters;
  canWatch: boolean;
  onSelect(card: CardRef): void;
  onAddByHand(): void;
}

export const SearchResults = ({
  filters,
  canWatch,
  onSelect,
  onAddByHand,
}: SearchResultsProps) => {
  const { t } = useTranslation();
  const isOnline = useConnectivity(state => state.isOnline);
  const { data: results, error, refetch } = useCardSearch(filters);
  const addByHand = {
    icon: 'pencil-outline',
    label: t('search.addByHand'),
    onPress: onAddByHand,
  } as const;

  if (isOnline && filters.text !== '' && !error && results?.length) {
    return (
      <GroupedList
        // A new list starts at the top.
        key={results[0].card.id}
        items={results}
        keyExtractor={({ card }) => card.id}
        keyboardDismissMode="on-drag"
        renderRow={({ card, price }) => (
          <CardRow
            card={card}
            trailing={<PriceLabel price={price} />}
            action={canWatch && <WatchButton card={card} price={price} />}
            onPress={() => onSelect(card)}
          />
        )}
        ListFooterComponent={
          <Button variant="text" {...addByHand} style={styles.footer} />
        }
      />
    );
  }

  const renderState = () => {
    if (!isOnline) {
      return (
        <EmptyState
          tone="highlight"
          icon="cloud-off-outline"
          title={t('common.offline')}
          message={t('search.offline')}
        />
      );
    }
    if (filters.text === '') {
      return (
        <EmptyState
          icon="magnify"
          title={t('search.introTitle')}
          message={t('search.introMessage')}
        >
          <Button variant="text" {...addByHand} />
        </EmptyState>
      );
    }
    if (error) {
      return <ErrorState error={error} onRetry={refetch} />;
    }
    if (results === undefined) {
      return <CardListSkeleton />;
    }
    return (
      <EmptyState
        icon="magnify-close"
        title={t('search.noMatches')}
        message={t('search.noMatchesMessage')}
      >
        <Button {...addByHand} />
      </EmptyState>
    );
  };

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.state}
    >
      {renderState()}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  footer: { marginTop: spacing.sm },
});
