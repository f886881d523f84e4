import { useNavigation } from '@react-navigation/native';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Chip,
  InlineLink,
  PriceRange,
  SampleDataChip,
  Skeleton,
  Surface,
  TrendChip,
  ValueChart,
  ValueHeading,
  type ChartPoint,
} from '../../components';
import { useFormatters } from '../../i18n';
import { getGain, getSlab, isEstimate } from '../../portfolio/valuation';
import { getHeadline } from '../../pricing/headline';
import { usePriceQuote, useSalesHistory } from '../../queries/prices';
import type { Money } from '../../services/api/types';
import type { LocalItem } from '../../services/sync/outbox';
import { useConversion } from '../../stores/portfolioHooks';
import { spacing } from '../../theme';

const CHART_HEIGHT = 110;

const toPoint = (date: string, value: number): ChartPoint => ({
  time: parseISO(date).getTime(),
  value,
});

interface MarketValuePanelProps {
  item: LocalItem;
  value: Money;
}

export const MarketValuePanel = ({ item, value }: MarketValuePanelProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatRelativeTime } = useFormatters();
  const conversion = useConversion();
  const slab = getSlab(item);
  const { data: sales, isLoading } = useSalesHistory(item.card.id, slab);
  const { data: quote } = usePriceQuote(item.card.id, slab);
  const headline = quote && getHeadline(quote);
  const [scrubbedPoint, setScrubbedPoint] = useState<ChartPoint | null>(null);
  const gain = getGain(item, conversion);

  return (
    <Surface style={styles.panel}>
      <ValueHeading
        caption={t('vault.detail.currentValue', {
          time: formatRelativeTime(item.lastPricedAt),
        })}
        value={value}
        scrubbedPoint={
          sales &&
          scrubbedPoint && { ...scrubbedPoint, currency: sales.currency }
        }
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
        {gain && <TrendChip gain={gain} show="both" />}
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
        {item.valuation?.isSample && <SampleDataChip />}
      </ValueHeading>
      {headline && <PriceRange headline={headline} />}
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

const styles = StyleSheet.create({ panel: { gap: spacing.sm } });
