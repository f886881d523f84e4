import type { TFunction } from 'i18next';
import type { ConditionEstimate } from '../../services/api/types';

type ConditionNote = ConditionEstimate['notes'][number];

const formatShares = (share: number | null): string =>
  share === null ? '' : `${share}/${100 - share}`;

export const describeConditionNote = (
  t: TFunction,
  { code, position, leftShare, topShare }: ConditionNote,
): string =>
  position === null
    ? t(`result.condition.notes.${code}`, {
        horizontal: formatShares(leftShare),
        vertical: formatShares(topShare),
      })
    : t(`result.condition.wear.${position}`);
