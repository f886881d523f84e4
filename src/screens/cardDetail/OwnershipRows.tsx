import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Chip,
  ChipRow,
  Row,
  RowGroup,
  Text,
  useDescribeCondition,
} from '../../components';
import { useFormatters } from '../../i18n';
import { getSlab } from '../../portfolio/valuation';
import type { LocalItem } from '../../services/sync/outbox';
import { spacing } from '../../theme';

interface OwnershipRowsProps {
  item: LocalItem;
  onEdit(): void;
}

export const OwnershipRows = ({ item, onEdit }: OwnershipRowsProps) => {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatNumber } = useFormatters();
  const describeCondition = useDescribeCondition();
  const { quantity, purchasePrice, certNumber, folder, tags, notes } = item;
  const paidLabel = t(
    quantity > 1 ? 'vault.fields.paidEach' : 'vault.fields.paid',
  );

  return (
    <RowGroup>
      <Row label={t('vault.fields.quantity')} value={formatNumber(quantity)} />
      {purchasePrice ? (
        <Row label={paidLabel} value={formatMoney(purchasePrice)} />
      ) : (
        <Row
          label={paidLabel}
          value={t('vault.detail.addPrice')}
          onPress={onEdit}
        />
      )}
      <Row
        label={t('vault.fields.condition')}
        value={describeCondition(getSlab(item))}
      />
      {certNumber !== null && (
        <Row label={t('vault.fields.certNumber')} value={certNumber} />
      )}
      {folder !== null && (
        <Row label={t('vault.fields.folder')} value={folder} />
      )}
      {tags.length > 0 && (
        <View style={[styles.block, styles.tags]}>
          <Text>{t('vault.fields.tags')}</Text>
          <View style={styles.chips}>
            <ChipRow>
              {tags.map(tag => (
                <Chip key={tag} label={tag} />
              ))}
            </ChipRow>
          </View>
        </View>
      )}
      <Row label={t('vault.fields.addedAt')} value={formatDate(item.addedAt)} />
      {notes !== '' && (
        <View style={styles.block}>
          <Text>{t('vault.fields.notes')}</Text>
          <Text selectable color="textSecondary">
            {notes}
          </Text>
        </View>
      )}
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  block: { gap: spacing.xs, padding: spacing.lg },
  tags: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignItems: 'center',
    gap: spacing.lg,
  },
  chips: { flexShrink: 1 },
});
