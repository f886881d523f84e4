import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  RowGroup,
  SampleDataChip,
  SectionTitle,
  Surface,
  Text,
  ValueHeading,
} from '../../components';
import type { ScanEntry } from '../../stores/scans/scanEntry';
import { spacing } from '../../theme';
import { ScanRow } from '../scans/ScanRow';
import type { useBatch } from './useBatch';

interface BatchSummaryProps {
  batch: ReturnType<typeof useBatch>;
  onRemove(scanId: string): void;
}

/** The top of the review list: the total, then the scans that cannot be saved yet. */
export const BatchSummary = ({ batch, onRemove }: BatchSummaryProps) => {
  const { t } = useTranslation();
  const renderSection = (title: string, entries: ScanEntry[]) =>
    entries.length > 0 && (
      <RowGroup title={title}>
        {entries.map(entry => (
          <ScanRow
            key={entry.id}
            entry={entry}
            onRemove={() => onRemove(entry.id)}
          />
        ))}
      </RowGroup>
    );

  return (
    <View style={styles.summary}>
      <Surface>
        <ValueHeading
          caption={t('batch.review.totalTitle', { count: batch.cardCount })}
          value={batch.total}
        >
          {batch.hasSampleData && <SampleDataChip />}
        </ValueHeading>
        {batch.unpricedCount > 0 && !batch.isPricing && (
          <Text variant="caption" color="textSecondary">
            {t('batch.review.unpriced', { count: batch.unpricedCount })}
          </Text>
        )}
      </Surface>
      {renderSection(t('batch.review.unsure'), batch.unsureEntries)}
      {renderSection(t('batch.review.waiting'), batch.waitingEntries)}
      {batch.groups.length > 0 && (
        <SectionTitle>{t('batch.review.ready')}</SectionTitle>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  summary: { gap: spacing.md, marginBottom: spacing.sm },
});
