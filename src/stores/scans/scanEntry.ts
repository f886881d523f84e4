import type { ApiErrorCode } from '../../services/api/apiError';
import type { Candidate, CardRef, Money, Scan } from '../../services/api/types';

export const MAX_WAITING_SCANS = 20;

/** A scan on this device, from its capture until it is saved to the Vault or removed. */
export interface ScanEntry {
  id: string;
  capturedAt: number;
  isInBatch: boolean;
  releaseId: string | null;
  /** `held` waits for its back; `queued` waits for the server; `settled` has an answer or an error. */
  uploadState: 'held' | 'queued' | 'settled';
  hasBack: boolean;
  scan: Scan | null;
  /** The server's crop of the card, once it has been downloaded. */
  thumbnailFileName: string | null;
  /** Why the latest upload was given up. After `unauthorized`, signing in queues it again. */
  errorCode: ApiErrorCode | null;
  /** The user's correction, which replaces the server's candidates. */
  chosenCard: CardRef | null;
  ownValue: Money | null;
  /** Whether the user has opened the outcome. */
  isSeen: boolean;
}

export type ScanStage = 'waiting' | 'failed' | 'ambiguous' | 'identified';

export const PHOTO_FILE_PREFIX = 'scan-';

export const getPhotoFileName = (
  scanId: string,
  side: 'front' | 'back',
): string => `${PHOTO_FILE_PREFIX}${scanId}-${side}.jpg`;

/** The best picture of the card on this device. */
export const getImageFileName = (entry: ScanEntry): string =>
  entry.thumbnailFileName ?? getPhotoFileName(entry.id, 'front');

export const isWaiting = (entry: ScanEntry): boolean =>
  entry.uploadState !== 'settled';

/** A single scan whose result the user has opened, and left without saving. */
export const isHistory = (entry: ScanEntry): boolean =>
  entry.isSeen && !entry.isInBatch && !isWaiting(entry);

/** A single scan whose result the user has not opened yet. */
export const isUnseenResult = (entry: ScanEntry): boolean =>
  !entry.isSeen && !entry.isInBatch && !isWaiting(entry);

export const getScanStage = (entry: ScanEntry): ScanStage => {
  if (isWaiting(entry)) {
    return 'waiting';
  }
  return entry.chosenCard ? 'identified' : (entry.scan?.status ?? 'failed');
};

/** The server's identification, unless it was unsure or the user has corrected it. */
export const getAcceptedCandidate = ({
  scan,
  chosenCard,
}: ScanEntry): Candidate | null =>
  chosenCard === null && scan?.status === 'identified'
    ? scan.candidates[0]
    : null;

export const getIdentifiedCard = (entry: ScanEntry): CardRef | null =>
  isWaiting(entry)
    ? null
    : (entry.chosenCard ?? getAcceptedCandidate(entry)?.card ?? null);

/** The card once its parallel is certain too; only then may it be priced and saved. */
export const getConfirmedCard = (entry: ScanEntry): CardRef | null =>
  getAcceptedCandidate(entry)?.isParallelUnsure
    ? null
    : getIdentifiedCard(entry);

interface HasEntries {
  entries: ScanEntry[];
}

export const selectWaitingCount = ({ entries }: HasEntries): number =>
  entries.filter(isWaiting).length;

export const selectUnseenCount = ({ entries }: HasEntries): number =>
  entries.filter(isUnseenResult).length;

export const selectHeldEntry = ({
  entries,
}: HasEntries): ScanEntry | undefined =>
  entries.find(entry => entry.uploadState === 'held');

/** The scans that are waiting, in the batch, or not yet opened. */
export const selectUnsavedCount = ({ entries }: HasEntries): number =>
  entries.filter(entry => !isHistory(entry)).length;
