import { useTranslation } from 'react-i18next';
import { SampleDataChip, Surface, Text, ValueHeading } from '../../components';
import type { useBatch } from './useBatch';

export const BatchSummary = ({
  batch,
}: {
  batch: ReturnType<typeof useBatch>;
}) => {
  const { t } = useTranslation();
  return (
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
  );
};
