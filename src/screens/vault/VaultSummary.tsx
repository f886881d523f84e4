import { useNavigation } from '@react-navigation/native';
import { parseISO } from 'date-fns/parseISO';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  InlineLink,
  Surface,
  Text,
  TrendChip,
  ValueChart,
  ValueHeading,
  type ChartPoint,
} from '../../components';
import { useFormatters } from '../../i18n';
import type { PeriodDays } from '../../portfolio/history';
import type { LocalItem } from '../../services/sync/outbox';
import { spacing } from '../../theme';
import { PeriodPicker } from './PeriodPicker';
import { UnconvertedNote } from './UnconvertedNote';
import { usePeriodHistory } from './usePeriodHistory';

interface VaultSummaryProps {
  items: LocalItem[];
  periodDays: PeriodDays;
  onPeriodChange(periodDays: PeriodDays): void;
}

export const VaultSummary = ({
  items,
  periodDays,
  onPeriodChange,
}: VaultSummaryProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { totals, values, change } = usePeriodHistory(items, periodDays);
  const [scrubbedPoint, setScrubbedPoint] = useState<ChartPoint | null>(null);
  const points = useMemo(
    () =>
      values.map(({ date, amount }) => ({
        time: parseISO(date).getTime(),
        value: amount,
      })),
    [values],
  );
  const hasSampleValues = useMemo(
    () => items.some(({ valuation }) => valuation?.isSample),
    [items],
  );
  const { value, cardCount, unpricedCount } = totals;

  const notes = [
    change === null && t('vault.summary.noHistory'),
    change?.sinceDate &&
      t('vault.summary.since', { date: formatDate(change.sinceDate) }),
    unpricedCount > 0 && t('vault.summary.unpriced', { count: unpricedCount }),
    hasSampleValues && t('vault.summary.sample'),
  ].filter(Boolean);

  return (
    <Surface style={styles.summary}>
      <View>
        <ValueHeading
          caption={t('vault.summary.total', { count: cardCount })}
          value={value}
          scrubbedPoint={
            scrubbedPoint && { ...scrubbedPoint, currency: value.currency }
          }
          action={
            <InlineLink
              label={t('vault.insights.title')}
              onPress={() => navigation.navigate('Insights')}
            />
          }
        >
          {change && <TrendChip gain={change} />}
        </ValueHeading>
        <UnconvertedNote values={totals.unconvertedValues} />
        {notes.length > 0 && (
          <Text variant="caption" color="textSecondary">
            {notes.join(' · ')}
          </Text>
        )}
      </View>
      <ValueChart
        points={points}
        currency={value.currency}
        height={change ? 96 : 40}
        onScrub={setScrubbedPoint}
      />
      <PeriodPicker value={periodDays} onChange={onPeriodChange} />
    </Surface>
  );
};

const styles = StyleSheet.create({ summary: { gap: spacing.sm } });
