import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../i18n';
import type { Currency } from '../../services/api/types';
import { createStyles, radius, sizes, spacing } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface BarValue {
  mid: number;
  currency: Currency;
  isEstimate: boolean;
  saleCount: number;
}

interface ValueBarRowProps {
  label: string;
  value: BarValue | null;
  /** The amount that fills the bar. */
  maxAmount: number;
  isRaw?: boolean;
  onOpenSales(): void;
}

export const ValueBarRow = ({
  label,
  value,
  maxAmount,
  isRaw = false,
  onOpenSales,
}: ValueBarRowProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatRoundedMoney } = useFormatters();
  const labelText = (
    <Text variant="captionStrong" isTabular style={styles.label}>
      {label}
    </Text>
  );

  if (value === null) {
    return (
      <View accessible style={styles.row}>
        {labelText}
        <Text variant="caption" color="textSecondary">
          {t('result.value.noSales')}
        </Text>
      </View>
    );
  }
  const content = (
    <>
      {labelText}
      <View style={styles.track}>
        <View
          style={[
            styles.bar,
            isRaw && styles.rawBar,
            value.isEstimate && styles.estimatedBar,
            { width: `${(value.mid / maxAmount) * 100}%` },
          ]}
        />
      </View>
      <View style={styles.value}>
        <Text variant="bodyStrong" isTabular>
          {formatRoundedMoney({ amount: value.mid, currency: value.currency })}
        </Text>
        <Text variant="small" color="textSecondary">
          {value.isEstimate
            ? t('result.value.estimate')
            : t('result.value.saleCount', { count: value.saleCount })}
        </Text>
      </View>
      <View style={styles.chevron}>
        {!value.isEstimate && (
          <Icon name="chevron-right" size={18} color="textSecondary" />
        )}
      </View>
    </>
  );
  return value.isEstimate ? (
    <View accessible style={styles.row}>
      {content}
    </View>
  ) : (
    <Touchable onPress={() => onOpenSales()} style={styles.row}>
      {content}
    </Touchable>
  );
};

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  label: { minWidth: 36 },
  track: { flex: 1 },
  bar: {
    minWidth: 10,
    height: 10,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
  rawBar: { backgroundColor: colors.textSecondary },
  estimatedBar: { opacity: 0.35 },
  value: { minWidth: 76, alignItems: 'flex-end' },
  chevron: { width: 18, marginHorizontal: -spacing.xs },
}));
