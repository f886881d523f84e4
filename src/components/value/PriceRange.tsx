import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n';
import type { Headline } from '../../pricing/headline';
import { spacing, useHasLargeText } from '../../theme';
import { Text } from '../Text';
import { RangeBar } from './RangeBar';
import { useDescribeCondition } from './useDescribeCondition';

/** One card's low and high price, its last sale, and the basis of an estimate. */
export const PriceRange = ({ headline }: { headline: Headline }) => {
  const { t } = useTranslation();
  const format = useFormatters();
  const describeCondition = useDescribeCondition();
  const { low, mid, high, currency, basis } = headline;
  const hasLargeText = useHasLargeText();
  const lastSold = (
    <Text
      variant="caption"
      color="textSecondary"
      style={!hasLargeText && styles.lastSold}
    >
      {t('result.value.lastSold', {
        time: format.formatRelativeTime(headline.lastSoldAt),
      })}
    </Text>
  );

  return (
    <View style={styles.container}>
      <RangeBar low={low} mid={mid} high={high} />
      <View style={styles.rangeRow}>
        <Text variant="caption" color="textSecondary">
          {t('result.value.low', {
            amount: format.formatRoundedMoney({ amount: low, currency }),
          })}
        </Text>
        {!hasLargeText && lastSold}
        <Text variant="caption" color="textSecondary">
          {t('result.value.high', {
            amount: format.formatRoundedMoney({ amount: high, currency }),
          })}
        </Text>
      </View>
      {hasLargeText && lastSold}
      {headline.isEstimate && (
        <Text variant="caption" color="textSecondary">
          {basis
            ? t('result.value.gradedBasis', {
                condition: describeCondition(basis),
              })
            : t('result.value.rawBasis')}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  lastSold: { flex: 1, textAlign: 'center' },
  rangeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
