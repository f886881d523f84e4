import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  EmptyState,
  GroupedList,
  Header,
  Screen,
  Surface,
  Text,
  TrendChip,
  TrendText,
  ValueHeading,
  ValueLabel,
} from '../../components';
import { useFormatters } from '../../i18n';
import type { RootScreenProps } from '../../navigation/types';
import {
  getGain,
  getItemValue,
  getTotalGain,
  getTotals,
} from '../../portfolio/valuation';
import { useConversion, useSoldItems } from '../../stores/portfolioHooks';
import { spacing } from '../../theme';
import { ItemRow } from './ItemRow';
import { UnconvertedNote } from './UnconvertedNote';

export const SoldCardsScreen = ({
  navigation,
}: RootScreenProps<'SoldCards'>) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const items = useSoldItems();
  const conversion = useConversion();
  const header = <Header title={t('vault.sold.title')} />;

  if (items.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="cash-check"
          title={t('vault.sold.empty')}
          message={t('vault.sold.emptyMessage')}
        >
          <Button
            variant="secondary"
            label={t('vault.backToVault')}
            onPress={navigation.goBack}
          />
        </EmptyState>
      </Screen>
    );
  }

  const totals = getTotals(items, conversion);
  const totalGain = getTotalGain(items, conversion);
  const hasUnknownCost = items.some(
    ({ purchasePrice }) => purchasePrice === null,
  );

  return (
    <Screen header={header} isScrollable={false}>
      <GroupedList
        items={items}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <Surface style={styles.summary}>
            <ValueHeading
              caption={t('vault.sold.proceeds', { count: totals.cardCount })}
              value={totals.value}
            >
              {totalGain && <TrendChip gain={totalGain} show="both" />}
            </ValueHeading>
            <UnconvertedNote values={totals.unconvertedValues} />
            <Text variant="caption" color="textSecondary">
              {t(
                hasUnknownCost
                  ? 'vault.sold.partialGain'
                  : 'vault.sold.realisedGain',
              )}
            </Text>
          </Surface>
        }
        renderRow={item => {
          const gain = getGain(item, conversion);
          return (
            <ItemRow
              item={item}
              trailing={
                <>
                  <ValueLabel
                    value={getItemValue(item, conversion)}
                    caption={formatDate(item.sale.date)}
                  />
                  {gain && <TrendText gain={gain} show="amount" />}
                </>
              }
            />
          );
        }}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  summary: { marginBottom: spacing.md },
});
