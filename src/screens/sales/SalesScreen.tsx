import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AttributeChips,
  CardImage,
  CardListSkeleton,
  Chip,
  describeCard,
  EmptyState,
  ErrorState,
  GroupedList,
  Header,
  Screen,
  SectionTitle,
  Skeleton,
  SlabChip,
  SoldListingsButton,
  Text,
} from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import { useSalesHistory } from '../../queries/prices';
import { spacing } from '../../theme';
import { PriceHistoryPanel } from './PriceHistoryPanel';
import { SaleRow } from './SaleRow';

const IMAGE_WIDTH = 54;

/** The sales behind a value. */
export const SalesScreen = ({ route }: RootScreenProps<'Sales'>) => {
  const { t } = useTranslation();
  const { card, slab } = route.params;
  const {
    data: salesHistory,
    error,
    isRefetching,
    refetch,
  } = useSalesHistory(card.id, slab);
  const header = <Header title={t('result.sales.title')} />;
  const cardSummary = (
    <View style={styles.card}>
      <CardImage sport={card.sport} width={IMAGE_WIDTH} />
      <View style={styles.names}>
        <Text role="heading" variant="heading">
          {card.player}
        </Text>
        <Text variant="caption" color="textSecondary">
          {describeCard(card)}
        </Text>
        <AttributeChips card={card}>
          {slab ? (
            <SlabChip slab={slab} />
          ) : (
            <Chip label={t('result.value.raw')} />
          )}
        </AttributeChips>
      </View>
    </View>
  );

  if (!salesHistory?.sales.length) {
    return (
      <Screen header={header}>
        {cardSummary}
        {salesHistory && (
          <EmptyState
            icon="tag-outline"
            title={t('result.value.noSales')}
            message={t('result.value.noSalesMessage')}
          >
            <SoldListingsButton card={card} slab={slab} />
          </EmptyState>
        )}
        {!salesHistory && error && (
          <ErrorState error={error} onRetry={refetch} />
        )}
        {!salesHistory && !error && (
          <>
            <Skeleton height={250} />
            <CardListSkeleton rowCount={3} />
          </>
        )}
      </Screen>
    );
  }

  const { sales, saleCount, isSample } = salesHistory;
  return (
    <Screen isScrollable={false} header={header}>
      <GroupedList
        items={sales}
        keyExtractor={sale => String(sale.id)}
        renderRow={sale => <SaleRow sale={sale} isSample={isSample} />}
        refreshing={isRefetching}
        onRefresh={refetch}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            {cardSummary}
            <PriceHistoryPanel salesHistory={salesHistory} />
            <SectionTitle>
              {sales.length < saleCount
                ? t('result.sales.latest', {
                    shown: sales.length,
                    total: saleCount,
                  })
                : t('result.value.saleCount', { count: saleCount })}
            </SectionTitle>
          </View>
        }
        ListFooterComponent={
          <View style={styles.listFooter}>
            {sales.some(sale => sale.isBestOffer) && (
              <Text variant="caption" color="textSecondary" align="center">
                {t('result.sales.bestOfferNote')}
              </Text>
            )}
            <SoldListingsButton card={card} slab={slab} />
          </View>
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1, gap: spacing.xxs },
  listHeader: { gap: spacing.md, marginBottom: spacing.sm },
  listFooter: { gap: spacing.sm, marginTop: spacing.md },
});
