import { useTranslation } from 'react-i18next';
import { Banner, CardListSkeleton, Row, RowGroup } from '../../components';
import { useParallels } from '../../queries/catalog';
import { getErrorCode } from '../../services/api/apiError';
import type { CardRef } from '../../services/api/types';
import { ParallelRow } from './ParallelRow';

interface ParallelListProps {
  card: CardRef;
  /** False while `card` is only the likeliest parallel. */
  isConfirmed: boolean;
  /** Shows only the first rows, then one that calls `onShowAll`. */
  preview?: { rowCount: number; onShowAll(): void };
  onChoose(version: CardRef): void;
  onChooseUnlisted(): void;
}

/** The card's parallels with their prices; the card's own comes first. */
export const ParallelList = ({
  card,
  isConfirmed,
  preview,
  onChoose,
  onChooseUnlisted,
}: ParallelListProps) => {
  const { t } = useTranslation();
  const {
    data: parallels = [],
    error,
    isPending,
    refetch,
  } = useParallels(card.id);
  if (isPending) {
    return <CardListSkeleton rowCount={3} />;
  }
  const versions = [
    parallels.find(version => version.card.id === card.id) ?? {
      card,
      price: null,
    },
    ...parallels.filter(version => version.card.id !== card.id),
  ];
  const isTruncated =
    preview !== undefined && versions.length > preview.rowCount;

  return (
    <>
      {error && (
        <Banner
          tone="negative"
          icon="refresh"
          message={t(`errors.${getErrorCode(error)}`)}
          onPress={refetch}
        />
      )}
      <RowGroup>
        {versions.slice(0, preview?.rowCount).map(version => (
          <ParallelRow
            key={version.card.id}
            {...version}
            isSelected={isConfirmed && version.card.id === card.id}
            onPress={() => onChoose(version.card)}
          />
        ))}
        {isTruncated ? (
          <Row
            icon="dots-horizontal"
            label={t('result.parallel.showAll', { count: versions.length })}
            onPress={preview.onShowAll}
          />
        ) : (
          <Row
            icon="pencil-outline"
            label={t('result.parallel.unlisted')}
            onPress={onChooseUnlisted}
          />
        )}
      </RowGroup>
    </>
  );
};
