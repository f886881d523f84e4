import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n';
import type { Money } from '../../services/api/types';
import { spacing, typography } from '../../theme';
import { Text } from '../Text';

/** Longer amounts do not fit a small phone at the display size. */
const MAX_DISPLAY_LENGTH = 12;

interface ValueHeadingProps {
  caption: string;
  value: Money;
  /** A link at the end of the caption's line. */
  action?: ReactNode;
  /** Chips after the amount. */
  children?: ReactNode;
}

export const ValueHeading = ({
  caption,
  value,
  action,
  children,
}: ValueHeadingProps) => {
  const amount = useFormatters().formatMoney(value);
  return (
    <View>
      <View style={styles.captionRow}>
        <Text variant="caption" color="textSecondary" style={styles.caption}>
          {caption}
        </Text>
        {action}
      </View>
      <View style={styles.amountRow}>
        <Text
          testID="headline-amount"
          variant={amount.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'}
        >
          {amount}
        </Text>
        {children}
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
  amountRow: {
    minHeight: typography.display.lineHeight,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
