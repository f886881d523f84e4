import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components';
import { useReportQuotaSpent } from '../../hooks/useReportQuotaSpent';
import type { Photo } from '../../services/platform';
import {
  useRemainingScans,
  useScanQueue,
  useScanSettings,
  useStores,
} from '../../stores/hooks';
import {
  MAX_WAITING_SCANS,
  selectHeldEntry,
  selectWaitingCount,
} from '../../stores/scans/scanEntry';
import type { PhotoHandlers } from './usePhotoCapture';

/** What the next photo on the Scan tab is for, or why none may be taken, and the hint that says so. */
export const useScanHandlers = (): PhotoHandlers & { hint?: string } => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { addScan, addBack } = useStores().scanQueue.getState();
  const { scanMode, batchSides, batchRelease } = useScanSettings(
    settings => settings,
  );
  const heldEntry = useScanQueue(selectHeldEntry);
  const isQueueFull = useScanQueue(selectWaitingCount) >= MAX_WAITING_SCANS;
  const isQuotaSpent = useRemainingScans() === 0;
  const reportQuotaSpent = useReportQuotaSpent();

  // The back of a held front is always accepted: it takes neither quota nor a queue slot.
  if (heldEntry) {
    return {
      hint: t('batch.flipCard'),
      onPhoto: photo => addBack(heldEntry.id, photo),
    };
  }

  const onPhoto = async (photo: Photo) => {
    if (scanMode === 'batch') {
      await addScan(photo, {
        isInBatch: true,
        releaseId: batchRelease?.id,
        expectsBack: batchSides === 'both',
      });
    } else {
      navigation.navigate('Result', { scanId: await addScan(photo) });
    }
  };
  if (isQuotaSpent) {
    return {
      hint: t('errors.quota_exhausted'),
      onPhoto,
      onRefused: reportQuotaSpent,
    };
  }
  if (isQueueFull) {
    const onRefused = () =>
      showToast(t('scan.queue.full', { limit: MAX_WAITING_SCANS }), 'error');
    return { hint: t('scan.hints.queueFull'), onPhoto, onRefused };
  }
  return { onPhoto };
};
