import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  EmptyState,
  GroupedList,
  SearchField,
  Text,
} from '../../components';
import type { PeriodDays } from '../../portfolio/history';
import {
  EMPTY_FILTER,
  filterItems,
  sortItems,
  type SortOrder,
} from '../../portfolio/listing';
import { usePlatform } from '../../services/platform';
import type { LocalItem } from '../../services/sync/outbox';
import { useIsPro } from '../../stores/hooks';
import { useConversion } from '../../stores/portfolioHooks';
import { spacing } from '../../theme';
import { ItemActions } from './ItemActions';
import { HeldItemRow } from './ItemRow';
import { useDescribeGroup } from './useDescribeGroup';
import { VaultFilters } from './VaultFilters';
import { VaultNotices } from './VaultNotices';
import { VaultSummary } from './VaultSummary';

interface VaultListProps {
  items: LocalItem[];
  isSearching: boolean;
  isRefreshing: boolean;
  onRefresh(): void;
}

export const VaultList = ({
  items,
  isSearching,
  isRefreshing,
  onRefresh,
}: VaultListProps) => {
  const { t } = useTranslation();
  const { AdBanner } = usePlatform();
  const isPro = useIsPro();
  const conversion = useConversion();
  const describeGroup = useDescribeGroup();
  const [periodDays, setPeriodDays] = useState<PeriodDays>(30);
  const [sortOrder, setSortOrder] = useState<SortOrder>('value');
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [actionItem, setActionItem] = useState<LocalItem | null>(null);

  const query = useDeferredValue(isSearching ? filter.query : '');
  const { sport, folder, tag } = filter;
  const sortedItems = useMemo(
    () => sortItems(items, sortOrder, conversion),
    [items, sortOrder, conversion],
  );
  const visibleItems = useMemo(
    () => filterItems(sortedItems, { query, sport, folder, tag }),
    [sortedItems, query, sport, folder, tag],
  );
  const isSubset =
    visibleItems.length > 0 && visibleItems.length < items.length;

  return (
    <>
      {isSearching && (
        <SearchField
          autoFocus
          label={t('vault.search.placeholder')}
          value={filter.query}
          onChangeText={text => setFilter({ ...filter, query: text })}
          containerStyle={styles.search}
        />
      )}
      <GroupedList
        // Opening or closing the search starts again from the top.
        key={String(isSearching)}
        items={visibleItems}
        keyExtractor={({ id }) => id}
        renderRow={item => (
          <HeldItemRow
            item={item}
            periodDays={periodDays}
            onShowActions={setActionItem}
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <VaultNotices />
            {!isSearching && (
              <VaultSummary
                items={items}
                periodDays={periodDays}
                onPeriodChange={setPeriodDays}
              />
            )}
            <VaultFilters
              items={items}
              filter={filter}
              sortOrder={sortOrder}
              onFilterChange={setFilter}
              onSortOrderChange={setSortOrder}
            />
            {isSubset && (
              <Text
                role="status"
                variant="captionStrong"
                color="textSecondary"
                style={styles.subtotal}
              >
                {describeGroup(visibleItems)}
              </Text>
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title={t('vault.noMatches.title')}
            message={t('vault.noMatches.message')}
          >
            <Button
              variant="secondary"
              label={t('vault.noMatches.action')}
              onPress={() => setFilter(EMPTY_FILTER)}
            />
          </EmptyState>
        }
        refreshing={isRefreshing}
        onRefresh={onRefresh}
        keyboardDismissMode="on-drag"
      />
      {!isPro && !isSearching && (
        <View style={styles.ad}>
          <AdBanner placement="vault" />
        </View>
      )}
      {actionItem && (
        <ItemActions item={actionItem} onClose={() => setActionItem(null)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  header: {
    gap: spacing.md,
    paddingBottom: spacing.md,
  },
  subtotal: { paddingHorizontal: spacing.xs },
  ad: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
