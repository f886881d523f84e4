import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n';
import type { GradedCondition } from '../../services/api/types';

/** Returns the function that gives "PSA 9", or "Raw" for no grade. */
export const useDescribeCondition = () => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (condition?: GradedCondition | null): string => {
    if (!condition) {
      return t('result.value.raw');
    }
    const grade = formatNumber(condition.grade);
    return condition.grader === 'other'
      ? t('result.value.otherGrade', { grade })
      : `${condition.grader} ${grade}`;
  };
};
