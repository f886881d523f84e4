import { ApiError, getErrorCode } from '../../services/api/apiError';
import { retryOnce } from '../../services/api/retryOnce';
import type { Stores } from '../createStores';
import { selectRemainingScans } from '../quotaStore';
import type { ScanEntry } from '../scans/scanEntry';
import type { ScanQueueState } from '../scans/scanQueueStore';
import { downloadThumbnail, uploadScan } from '../scans/uploadScan';
import { isSignInRequired } from '../sessionStore';

const BUSY_PAUSE_SECONDS = 5;
const QUOTA_PAUSE_SECONDS = 15 * 60;

// A 401 has dropped the token that caused it; 502 and 504 come from a proxy while the API is down.
const POSTPONED_STATUSES = [401, 429, 502, 503, 504];

/** The scan is not at fault, so it stays queued. */
const isPostponed = (error: unknown): error is ApiError =>
  error instanceof ApiError &&
  (error.isConnectionFailure || POSTPONED_STATUSES.includes(error.status ?? 0));

/** Uploads queued scans one at a time, oldest first, whenever the server can take them. */
export const watchScanQueue = ({
  platform,
  api,
  session,
  connectivity,
  quota,
  scanQueue,
  runWithOwnerLock,
}: Stores) => {
  const { updateEntry, queueScan } = scanQueue.getState();
  let isUploading = false;
  let isStopped = false;
  let resumeTimer: ReturnType<typeof setTimeout> | undefined;

  const resumeUploads = () => {
    clearTimeout(resumeTimer);
    scanQueue.setState({ pauseReason: null });
  };

  const pauseUploads = (
    pauseReason: ScanQueueState['pauseReason'],
    seconds: number,
  ) => {
    clearTimeout(resumeTimer);
    if (!isStopped) {
      resumeTimer = setTimeout(resumeUploads, seconds * 1000);
      scanQueue.setState({ pauseReason });
    }
  };

  const postponeUploads = async (error: ApiError) => {
    if (error.code === 'quota_exhausted') {
      await quota.getState().refreshQuota();
      pauseUploads('quota', error.retryAfterSeconds ?? QUOTA_PAUSE_SECONDS);
    } else if (connectivity.getState().isOnline) {
      pauseUploads('busy', error.retryAfterSeconds ?? BUSY_PAUSE_SECONDS);
    }
  };

  const identifyEntry = async (entry: ScanEntry) => {
    try {
      const scan = await retryOnce(
        () =>
          runWithOwnerLock(() => uploadScan(api, platform.photoFiles, entry)),
        error => !isPostponed(error),
      );
      await updateEntry(entry.id, {
        uploadState: 'settled',
        scan,
        isSeen: false,
      });
      quota.getState().setQuota(scan.quota);
      if (
        scan.status !== 'failed' &&
        scan.thumbnailUrl !== entry.scan?.thumbnailUrl
      ) {
        downloadThumbnail(api, platform.photoFiles, scan).then(
          thumbnailFileName => updateEntry(entry.id, { thumbnailFileName }),
        );
      }
    } catch (error) {
      // The account also owns a scan whose response was lost; the server then reports a conflict.
      const isStored =
        entry.scan !== null || getErrorCode(error) === 'conflict';
      if (isStored && isSignInRequired(session.getState(), error)) {
        await updateEntry(entry.id, {
          uploadState: 'settled',
          errorCode: 'unauthorized',
        });
      } else if (isPostponed(error)) {
        await postponeUploads(error);
      } else {
        await updateEntry(entry.id, {
          uploadState: 'settled',
          errorCode: getErrorCode(error),
        });
      }
    }
  };

  const findNextEntry = () => {
    const { entries, pauseReason } = scanQueue.getState();
    if (
      isStopped ||
      pauseReason === 'busy' ||
      !connectivity.getState().isOnline
    ) {
      return undefined;
    }
    // The back of a scan that has already counted needs no quota.
    return entries.find(
      ({ uploadState, scan }) =>
        uploadState === 'queued' &&
        (pauseReason === null || scan?.status === 'identified'),
    );
  };

  const drainQueue = async () => {
    if (isUploading) {
      return;
    }
    isUploading = true;
    for (let entry = findNextEntry(); entry; entry = findNextEntry()) {
      await identifyEntry(entry);
    }
    isUploading = false;
  };

  const requeueUnauthorizedEntries = () => {
    if (session.getState().token !== null) {
      scanQueue
        .getState()
        .entries.filter(entry => entry.errorCode === 'unauthorized')
        .forEach(entry => queueScan(entry.id));
    }
  };

  const unsubscribeFunctions = [
    session.subscribe(requeueUnauthorizedEntries),
    scanQueue.subscribe(drainQueue),
    connectivity.subscribe(drainQueue),
    quota.subscribe(state => {
      if (
        scanQueue.getState().pauseReason === 'quota' &&
        selectRemainingScans(state)
      ) {
        resumeUploads();
      }
    }),
  ];
  requeueUnauthorizedEntries();
  drainQueue();

  return () => {
    isStopped = true;
    clearTimeout(resumeTimer);
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
  };
};
