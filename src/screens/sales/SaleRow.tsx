import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, Text } from '../../components';
import { useFormatters } from '../../i18n';
import type { Sale } from '../../services/api/types';
import { spacing } from '../../theme';

interface SaleRowProps {
  sale: Sale;
  isSample: boolean;
}

export const SaleRow = ({ sale, isSample }: SaleRowProps) => {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const source = isSample ? t('result.value.sample') : sale.marketplace;
  return (
    <View accessible style={styles.row}>
      <View style={styles.summary}>
        <Text variant="bodyStrong" isTabular>
          {formatMoney({ amount: sale.price, currency: sale.currency })}
        </Text>
        {sale.isBestOffer && (
          <Chip tone="highlight" label={t('result.sales.bestOffer')} />
        )}
        <Text variant="caption" color="textSecondary">
          {[formatDate(sale.soldAt), source].filter(Boolean).join(' · ')}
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
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
