import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SampleDataChip, Surface, ValueHeading } from '../../components';
import { ValueChart, type ChartPoint } from '../../components/chart/ValueChart';
import { useFormatters } from '../../i18n';
import type { Schemas } from '../../services/api/types';
import { spacing } from '../../theme';

const toPoint = (date: string, value: number): ChartPoint => ({
  time: parseISO(date).getTime(),
  value,
});

export const PriceHistoryPanel = ({
  salesHistory,
}: {
  salesHistory: Schemas['SalesHistory'];
}) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [scrubbedPoint, setScrubbedPoint] = useState<ChartPoint | null>(null);
  const { currency, history, sales, isSample } = salesHistory;
  const points = history.map(({ date, value }) => toPoint(date, value));
  const dots = sales
    .filter(sale => sale.currency === currency)
    .map(sale => toPoint(sale.soldAt, sale.price));
  const shownPoint = scrubbedPoint ?? points.at(-1);

  return (
    shownPoint && (
      <Surface style={styles.panel}>
        <ValueHeading
          caption={
            scrubbedPoint
              ? formatDate(scrubbedPoint.time)
              : t('result.sales.currentValue')
          }
          value={{ amount: shownPoint.value, currency }}
        >
          {isSample && <SampleDataChip />}
        </ValueHeading>
        <ValueChart
          points={points}
          dots={dots}
          currency={currency}
          height={140}
          showDateAxis
          onScrub={setScrubbedPoint}
        />
      </Surface>
    )
  );
};

const styles = StyleSheet.create({
  panel: { gap: spacing.sm },
});
