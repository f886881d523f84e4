import { useNavigation } from '@react-navigation/native';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Chip,
  ChipRow,
  InlineLink,
  NoSalesNotice,
  Skeleton,
  Surface,
  Text,
  TrendChip,
  ValueChart,
  ValueHeading,
  type ChartPoint,
} from '../../components';
import { useFormatters } from '../../i18n';
import {
  getGain,
  getItemValue,
  getSlab,
  isEstimate,
} from '../../portfolio/valuation';
import { useSalesHistory } from '../../queries/prices';
import type { Money } from '../../services/api/types';
import { createOwnValue, createUpdate } from '../../services/sync/changes';
import type { LocalItem } from '../../services/sync/outbox';
import { useConversion } from '../../stores/portfolioHooks';
import { useCommitChanges } from '../../stores/useCommitChanges';
import { spacing } from '../../theme';

const CHART_HEIGHT = 110;

const toPoint = (date: string, value: number): ChartPoint => ({
  time: parseISO(date).getTime(),
  value,
});

export const ItemValuePanel = ({ item }: { item: LocalItem }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const conversion = useConversion();
  const commitChanges = useCommitChanges();
  const { sale, valuation, ownValue } = item;
  const value = getItemValue(item, conversion);
  const gain = getGain(item, conversion);

  if (value && valuation && !sale) {
    return <MarketValue item={item} value={value} />;
  }
  const saveOwnValue = (money: Money | null) =>
    commitChanges([
      createUpdate(item.id, { ownValue: money && createOwnValue(money) }),
    ]);
  const getCaption = () => {
    if (sale) {
      return t('vault.detail.soldOn', { date: formatDate(sale.date) });
    }
    return [
      ownValue?.source ?? t('vault.value.own'),
      ownValue && formatDate(ownValue.date),
    ].join(' · ');
  };

  return (
    <Surface style={styles.panel}>
      {value ? (
        <>
          <ValueHeading caption={getCaption()} value={value}>
            {gain && <TrendChip gain={gain} show="both" />}
          </ValueHeading>
          {!sale && (
            <Text variant="caption" color="textSecondary">
              {t('vault.form.ownValueHint')}
            </Text>
          )}
        </>
      ) : (
        <NoSalesNotice
          card={item.card}
          slab={getSlab(item)}
          ownValue={null}
          onOwnValueChange={saveOwnValue}
        />
      )}
    </Surface>
  );
};

const MarketValue = ({ item, value }: { item: LocalItem; value: Money }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatMoney, formatRelativeTime } = useFormatters();
  const conversion = useConversion();
  const slab = getSlab(item);
  const { data: sales, isLoading } = useSalesHistory(item.card.id, slab);
  const [scrubbedPoint, setScrubbedPoint] = useState<ChartPoint | null>(null);
  const gain = getGain(item, conversion);
  const scrubbed = sales &&
    scrubbedPoint && {
      caption: formatDate(scrubbedPoint.time),
      value: { amount: scrubbedPoint.value, currency: sales.currency },
    };

  return (
    <Surface style={styles.panel}>
      <ValueHeading
        caption={t('vault.detail.currentValue', {
          time: formatRelativeTime(item.lastPricedAt),
        })}
        value={value}
        {...scrubbed}
        action={
          sales !== undefined &&
          sales.saleCount > 0 && (
            <InlineLink
              label={t('result.value.saleCount', { count: sales.saleCount })}
              onPress={() =>
                navigation.navigate('Sales', { card: item.card, slab })
              }
            />
          )
        }
      >
        {gain && !scrubbed && <TrendChip gain={gain} show="both" />}
      </ValueHeading>
      <ChipRow>
        {item.quantity > 1 && (
          <Chip
            label={t('vault.detail.each', {
              amount: formatMoney({
                ...value,
                amount: value.amount / item.quantity,
              }),
            })}
          />
        )}
        {isEstimate(item) && (
          <Chip tone="highlight" label={t('vault.value.estimate')} />
        )}
        {item.valuation?.isSample && (
          <Chip tone="neutral" label={t('result.value.sampleData')} />
        )}
      </ChipRow>
      {isLoading && <Skeleton height={CHART_HEIGHT} />}
      {sales && (
        <ValueChart
          showDateAxis
          height={CHART_HEIGHT}
          currency={sales.currency}
          points={sales.history.map(point => toPoint(point.date, point.value))}
          dots={sales.sales
            .filter(({ currency }) => currency === sales.currency)
            .map(({ soldAt, price }) => toPoint(soldAt, price))}
          onScrub={setScrubbedPoint}
        />
      )}
    </Surface>
  );
};

const styles = StyleSheet.create({ panel: { gap: spacing.xs } });
