import uuid from 'react-native-uuid';
import { createStore } from 'zustand';
import { createSerialQueue } from '../../services/createSerialQueue';
import type { Photo, PlatformServices } from '../../services/platform';
import {
  getPhotoFileName,
  isHistory,
  MAX_WAITING_SCANS,
  selectWaitingCount,
  type ScanEntry,
} from './scanEntry';
import { createScanStorage } from './scanStorage';

const MAX_SEEN_SCANS = 30;

export class QueueFullError extends Error {
  constructor() {
    super(`The scan queue already holds ${MAX_WAITING_SCANS} waiting scans.`);
  }
}

export interface NewScanOptions {
  isInBatch?: boolean;
  releaseId?: string | null;
  /** Holds the upload until `addBack` or `queueScan`. */
  expectsBack?: boolean;
}

export interface ScanQueueState {
  /** Oldest first. */
  entries: ScanEntry[];
  /** Why the server has asked for uploads to wait. */
  pauseReason: 'quota' | 'busy' | null;
  loadEntries(): Promise<void>;
  /** Resolves to the scan's id once its photo and entry are stored. Rejects with `QueueFullError`. */
  addScan(photo: Photo, options?: NewScanOptions): Promise<string>;
  addBack(scanId: string, photo: Photo): Promise<void>;
  queueScan(scanId: string): Promise<void>;
  /** Applies at once. Does nothing when the entry has been removed. */
  updateEntry(scanId: string, changes: Partial<ScanEntry>): Promise<void>;
  removeEntries(scanIds: string[]): Promise<void>;
}

const listExpiredIds = (entries: ScanEntry[]): string[] =>
  entries
    .filter(isHistory)
    .slice(0, -MAX_SEEN_SCANS)
    .map(entry => entry.id);

export const createScanQueueStore = (
  platform: Pick<PlatformServices, 'storage' | 'photoFiles'>,
) =>
  createStore<ScanQueueState>()((set, get) => {
    const scanStorage = createScanStorage(platform);
    const runExclusively = createSerialQueue();

    // If a later write fails, the entry's stored version is still valid: at worst it is uploaded
    // again after a restart, which returns the same scan.
    const warnOfWriteFailure = (error: unknown) =>
      console.warn('Could not store a scan entry.', error);

    return {
      entries: [],
      pauseReason: null,

      loadEntries: async () =>
        set({ entries: await scanStorage.loadEntries() }),

      addScan: (
        photo,
        { isInBatch = false, releaseId = null, expectsBack = false } = {},
      ) =>
        runExclusively(async () => {
          if (selectWaitingCount(get()) >= MAX_WAITING_SCANS) {
            throw new QueueFullError();
          }
          const entry: ScanEntry = {
            id: uuid.v4(),
            capturedAt: Math.max(
              Date.now(),
              (get().entries.at(-1)?.capturedAt ?? 0) + 1,
            ),
            isInBatch,
            releaseId,
            uploadState: expectsBack ? 'held' : 'queued',
            hasBack: false,
            scan: null,
            thumbnailFileName: null,
            errorCode: null,
            chosenCard: null,
            ownValue: null,
            isSeen: false,
          };
          await platform.photoFiles.save(
            getPhotoFileName(entry.id, 'front'),
            photo.uri,
          );
          await scanStorage.writeEntry(entry);
          set(({ entries }) => ({ entries: [...entries, entry] }));
          get().removeEntries(listExpiredIds(get().entries));
          return entry.id;
        }),

      addBack: async (scanId, photo) => {
        await platform.photoFiles.save(
          getPhotoFileName(scanId, 'back'),
          photo.uri,
        );
        await get().updateEntry(scanId, {
          hasBack: true,
          uploadState: 'queued',
          errorCode: null,
        });
      },

      queueScan: scanId =>
        get().updateEntry(scanId, { uploadState: 'queued', errorCode: null }),

      updateEntry: async (scanId, changes) => {
        const current = get().entries.find(entry => entry.id === scanId);
        if (current) {
          const updated = { ...current, ...changes };
          const write = scanStorage
            .writeEntry(updated)
            .catch(warnOfWriteFailure);
          set(({ entries }) => ({
            entries: entries.map(entry =>
              entry === current ? updated : entry,
            ),
          }));
          await write;
        }
      },

      removeEntries: async scanIds => {
        if (scanIds.length > 0) {
          const removedIds = new Set(scanIds);
          const removedEntries = get().entries.filter(entry =>
            removedIds.has(entry.id),
          );
          set(({ entries }) => ({
            entries: entries.filter(entry => !removedIds.has(entry.id)),
          }));
          await scanStorage
            .deleteEntries(removedEntries)
            .catch(warnOfWriteFailure);
        }
      },
    };
  });
