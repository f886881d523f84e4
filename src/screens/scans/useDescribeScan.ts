import { useTranslation } from 'react-i18next';
import { useWaitReason } from '../../stores/scans/hooks';
import {
  getConfirmedCard,
  getIdentifiedCard,
  getScanStage,
  type ScanEntry,
} from '../../stores/scans/scanEntry';

interface ScanDescription {
  title: string;
  /** What the scan waits for; null once its card is confirmed. */
  status: string | null;
}

export const useDescribeScan = (entry: ScanEntry): ScanDescription => {
  const { t } = useTranslation();
  const waitReason = useWaitReason();
  const player = (
    getIdentifiedCard(entry) ?? entry.scan?.candidates.at(0)?.card
  )?.player;

  switch (getScanStage(entry)) {
    case 'waiting':
      if (entry.uploadState === 'held') {
        return {
          title: t('scan.scans.newScan'),
          status: t('scan.scans.needsBack'),
        };
      }
      return {
        title: player || t('scan.scans.newScan'),
        status: waitReason
          ? t(`scan.waiting.${waitReason}.title`)
          : t('scan.identifying'),
      };
    case 'failed':
      return {
        title: t('scan.scans.notIdentified'),
        status: t(
          `errors.${entry.errorCode ?? entry.scan?.errorCode ?? 'unexpected'}`,
        ),
      };
    case 'ambiguous':
      return {
        title: player || t('scan.scans.newScan'),
        status: t('scan.scans.needsCard'),
      };
    case 'identified':
      return {
        title: player || t('scan.scans.newScan'),
        status: getConfirmedCard(entry) ? null : t('scan.scans.needsParallel'),
      };
  }
};
