import { useMemo } from 'react';
import { getPeriodHistory, type PeriodDays } from '../../portfolio/history';
import { getTotals } from '../../portfolio/valuation';
import type { LocalItem } from '../../services/sync/outbox';
import { useVault } from '../../stores/hooks';
import { useConversion } from '../../stores/portfolioHooks';

export const usePeriodHistory = (
  items: LocalItem[],
  periodDays: PeriodDays,
) => {
  const conversion = useConversion();
  const snapshots = useVault(({ replica }) => replica.snapshots);
  return useMemo(() => {
    const totals = getTotals(items, conversion);
    return {
      totals,
      ...getPeriodHistory({
        snapshots,
        total: totals.value,
        periodDays,
        conversion,
        now: Date.now(),
      }),
    };
  }, [items, snapshots, periodDays, conversion]);
};
