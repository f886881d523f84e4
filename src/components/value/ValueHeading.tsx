import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n';
import type { Money } from '../../services/api/types';
import { spacing, typography } from '../../theme';
import type { ChartPoint } from '../chart/chartGeometry';
import { Text } from '../Text';

/** Longer amounts do not fit a small phone at the display size. */
const MAX_DISPLAY_LENGTH = 12;

interface ValueHeadingProps {
  caption: string;
  value: Money;
  /** Replaces the caption and the value while the user scrubs a chart. */
  scrubbedPoint?: (ChartPoint & Pick<Money, 'currency'>) | null;
  /** A link at the end of the caption's line. */
  action?: ReactNode;
  /** Chips after the amount. */
  children?: ReactNode;
}

export const ValueHeading = ({
  caption,
  value,
  scrubbedPoint,
  action,
  children,
}: ValueHeadingProps) => {
  const { formatDate, formatMoney } = useFormatters();
  const amount = formatMoney(value);
  const variant = amount.length > MAX_DISPLAY_LENGTH ? 'title' : 'display';
  return (
    <View>
      <View style={styles.captionRow}>
        <Text variant="caption" color="textSecondary" style={styles.caption}>
          {scrubbedPoint ? formatDate(scrubbedPoint.time) : caption}
        </Text>
        {action}
      </View>
      <View>
        {/* Stays in the layout while scrubbing, or the chart would move under the finger. */}
        <View style={[styles.amountRow, scrubbedPoint && styles.hidden]}>
          <Text testID="headline-amount" variant={variant}>
            {amount}
          </Text>
          {children}
        </View>
        {scrubbedPoint && (
          <Text variant={variant} style={StyleSheet.absoluteFill}>
            {formatMoney({
              amount: scrubbedPoint.value,
              currency: scrubbedPoint.currency,
            })}
          </Text>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  captionRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    zIndex: 1,
  },
  caption: { flex: 1 },
  hidden: { opacity: 0 },
  amountRow: {
    minHeight: typography.display.lineHeight,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
