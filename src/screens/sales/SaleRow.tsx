import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, Text } from '../../components';
import { useFormatters } from '../../i18n';
import type { Sale } from '../../services/api/types';
import { spacing } from '../../theme';

export const SaleRow = ({ sale }: { sale: Sale }) => {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  return (
    <View accessible style={styles.row}>
      <View style={styles.summary}>
        <Text variant="bodyStrong" isTabular>
          {formatMoney({ amount: sale.price, currency: sale.currency })}
        </Text>
        {sale.isBestOffer && (
          <Chip tone="highlight" label={t('result.sales.bestOffer')} />
        )}
        <Text
          variant="caption"
          color="textSecondary"
          align="right"
          style={styles.date}
        >
          {[formatDate(sale.soldAt), sale.marketplace]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </View>
      <Text variant="caption" color="textSecondary">
        {sale.title}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  date: { flexGrow: 1 },
});
