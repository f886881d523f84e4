import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n';
import { usePriceQuote } from '../../queries/prices';
import type { CardRef, GradedCondition } from '../../services/api/types';
import { useScanSettings } from '../../stores/hooks';
import { spacing } from '../../theme';
import { SegmentedControl } from '../SegmentedControl';
import { Skeleton } from '../Skeleton';
import { Surface } from '../Surface';
import { Text } from '../Text';
import { LockedGradedRows } from './LockedGradedRows';
import { ValueBarRow } from './ValueBarRow';

interface GradedTableProps {
  card: CardRef;
  /** The slab that the screen's other price query names, so that both share one request. */
  slab?: GradedCondition | null;
}

const SKELETON_WIDTHS = ['40%', '85%', '55%', '35%', '25%'] as const;

/** Shows nothing when the quote did not load, or when the card has never sold. */
export const GradedTable = ({ card, slab }: GradedTableProps) => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const navigation = useNavigation();
  const preferredGrader = useScanSettings(settings => settings.grader);
  const updateScanSettings = useScanSettings(
    settings => settings.updateScanSettings,
  );
  const { data: quote, isLoading } = usePriceQuote(card.id, slab);
  if (isLoading) {
    return (
      <Surface style={styles.skeleton}>
        {SKELETON_WIDTHS.map(width => (
          <Skeleton key={width} width={width} />
        ))}
      </Surface>
    );
  }
  if (quote === undefined || quote.sampleSize + quote.gradedSaleCount === 0) {
    return null;
  }

  const graders = [...new Set(quote.graded.map(row => row.grader))];
  const grader = graders.includes(preferredGrader)
    ? preferredGrader
    : graders[0];
  const rows = quote.graded.filter(row => row.grader === grader);
  const rawValue =
    quote.rawMid === null
      ? null
      : {
          mid: quote.rawMid,
          currency: quote.currency,
          isEstimate: false,
          saleCount: quote.sampleSize,
        };
  const rawAmount = quote.rawMid ?? 0;
  // Beside the blurred rows, the raw bar keeps the short length that it would typically have.
  const maxAmount = quote.isGradedWithheld
    ? rawAmount * 6
    : Math.max(rawAmount, ...rows.map(row => row.value?.mid ?? 0));

  return (
    <Surface style={styles.table}>
      <View style={styles.header}>
        <Text role="heading" variant="bodyStrong">
          {t('result.graded.title')}
        </Text>
        {!quote.isGradedWithheld && (
          <SegmentedControl
            label={t('result.graded.grader')}
            options={graders.map(value => ({
              value,
              label: t(`common.graders.${value}`),
            }))}
            value={grader}
            onChange={value => updateScanSettings({ grader: value })}
            style={styles.graders}
          />
        )}
      </View>
      {quote.isGradedWithheld && <LockedGradedRows />}
      {rows.map(({ grade, value }) => (
        <ValueBarRow
          key={grade}
          label={formatNumber(grade)}
          value={value}
          maxAmount={maxAmount}
          onOpenSales={() =>
            navigation.navigate('Sales', { card, slab: { grader, grade } })
          }
        />
      ))}
      <ValueBarRow
        isRaw
        label={t('result.value.raw')}
        value={rawValue}
        maxAmount={maxAmount}
        onOpenSales={() => navigation.navigate('Sales', { card })}
      />
    </Surface>
  );
};

const styles = StyleSheet.create({
  skeleton: { gap: spacing.xl },
  table: { paddingBottom: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.xs,
  },
  graders: { flexGrow: 1, flexShrink: 1 },
});
