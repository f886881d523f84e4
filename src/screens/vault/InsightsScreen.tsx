import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  EmptyState,
  Header,
  RowGroup,
  Screen,
  Surface,
  Text,
  TrendChip,
  TrendText,
  ValueHeading,
} from '../../components';
import { useFormatters } from '../../i18n';
import type { PeriodDays } from '../../portfolio/history';
import {
  getMovers,
  selectTopMovers,
  splitChange,
  type Mover,
} from '../../portfolio/movement';
import { getTotalGain } from '../../portfolio/valuation';
import { useConversion, useHeldItems } from '../../stores/portfolioHooks';
import { spacing } from '../../theme';
import { GainRow } from './GainRow';
import { ItemRow } from './ItemRow';
import { PeriodPicker } from './PeriodPicker';
import { SportBreakdown } from './SportBreakdown';
import { UnconvertedNote } from './UnconvertedNote';
import { usePeriodHistory } from './usePeriodHistory';

const TOP_MOVER_COUNT = 5;

const MoverList = ({ title, movers }: { title: string; movers: Mover[] }) =>
  movers.length > 0 && (
    <RowGroup title={title}>
      {movers.map(({ item, movement }) => (
        <ItemRow
          key={item.id}
          item={item}
          trailing={
            <>
              <TrendText gain={movement} show="amount" variant="bodyStrong" />
              {movement.ratio !== null && <TrendText gain={movement} />}
            </>
          }
        />
      ))}
    </RowGroup>
  );

export const InsightsScreen = () => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const items = useHeldItems();
  const conversion = useConversion();
  const [periodDays, setPeriodDays] = useState<PeriodDays>(30);
  const { totals, change } = usePeriodHistory(items, periodDays);
  const movers = useMemo(
    () => getMovers(items, periodDays, conversion),
    [items, periodDays, conversion],
  );
  const totalGain = useMemo(
    () => getTotalGain(items, conversion),
    [items, conversion],
  );
  const { risers, fallers } = selectTopMovers(movers, TOP_MOVER_COUNT);
  const split = change && splitChange(change, movers);

  return (
    <Screen header={<Header title={t('vault.insights.title')} />}>
      {items.length > 0 && (
        <Surface style={styles.summary}>
          <ValueHeading
            caption={t('vault.summary.total', { count: totals.cardCount })}
            value={totals.value}
          >
            {change && <TrendChip gain={change} show="both" />}
          </ValueHeading>
          <UnconvertedNote values={totals.unconvertedValues} />
          {change?.sinceDate && (
            <Text variant="caption" color="textSecondary">
              {t('vault.summary.since', { date: formatDate(change.sinceDate) })}
            </Text>
          )}
          <PeriodPicker value={periodDays} onChange={setPeriodDays} />
        </Surface>
      )}
      {split && (
        <RowGroup title={t('vault.insights.split')}>
          <GainRow
            icon="chart-line"
            label={t('vault.insights.fromPrices')}
            description={t('vault.insights.fromPricesDescription')}
            gain={split.fromPrices}
          />
          <GainRow
            icon="cards-outline"
            label={t('vault.insights.fromCards')}
            description={t('vault.insights.fromCardsDescription')}
            gain={split.fromCards}
          />
        </RowGroup>
      )}
      {totalGain && (
        <RowGroup>
          <GainRow
            icon="wallet-outline"
            label={t('vault.insights.gain')}
            description={t('vault.insights.gainDescription')}
            gain={totalGain}
          />
        </RowGroup>
      )}
      <SportBreakdown items={items} />
      <MoverList title={t('vault.insights.risers')} movers={risers} />
      <MoverList title={t('vault.insights.fallers')} movers={fallers} />
      {movers.length === 0 && (
        <EmptyState
          icon="chart-timeline-variant"
          title={t('vault.insights.noMovers')}
          message={t('vault.insights.noMoversMessage')}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({ summary: { gap: spacing.sm } });
