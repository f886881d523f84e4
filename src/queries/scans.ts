import { useMutation, useQuery } from '@tanstack/react-query';
import { retryOnce } from '../services/api/retryOnce';
import type { Scan } from '../services/api/types';
import { useIsPro, useStores } from '../stores/hooks';

/** The server's current view of a scan, which gains its condition estimate after a Pro purchase. */
export const useScan = (scanId: string, storedScan?: Scan | null) => {
  const { api } = useStores();
  const isPro = useIsPro();
  const lacksEstimate =
    storedScan?.hasConditionEstimate && storedScan.conditionEstimate === null;
  const { data } = useQuery({
    enabled: !storedScan || (isPro && lacksEstimate),
    queryKey: ['scans', scanId, storedScan?.backImageUrl],
    queryFn: ({ signal }) =>
      api.get('/scans/{scan_id}', { path: { scan_id: scanId }, signal }),
  });
  return data ?? storedScan ?? null;
};

export const usePickCandidate = (scanId: string) => {
  const { api, quota, scanQueue } = useStores();
  return useMutation({
    mutationFn: (cardRefId: string) =>
      retryOnce(() =>
        api.put('/scans/{scan_id}/card', {
          path: { scan_id: scanId },
          body: { cardRefId },
        }),
      ),
    onSuccess: scan => {
      quota.getState().setQuota(scan.quota);
      return scanQueue
        .getState()
        .updateEntry(scanId, { scan, errorCode: null });
    },
  });
};
