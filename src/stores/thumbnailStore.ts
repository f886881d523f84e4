import { createStore } from 'zustand';
import type { ApiClient } from '../services/api/client';
import { createSerialQueue } from '../services/createSerialQueue';
import type { PhotoFiles } from '../services/platform';
import type { LocalItem } from '../services/sync/outbox';
import type { VaultStore } from './vaultStore';

const FILE_PREFIX = 'vault-';
const DOWNLOAD_BATCH_SIZE = 6;

const getThumbnailName = (itemId: string) =>
  `${FILE_PREFIX}thumbnail-${itemId}.jpg`;
const getPhotoName = (itemId: string) => `${FILE_PREFIX}photo-${itemId}.jpg`;

export interface ThumbnailState {
  fileNames: ReadonlySet<string>;
  loadFileNames(): Promise<void>;
  /** Keeps the scan's own photo for an item until the server's thumbnail is on the device. */
  keepPhoto(itemId: string, photoUri: string): Promise<void>;
  removeUnusedFiles(): Promise<void>;
  downloadMissingThumbnails(): Promise<void>;
}

export const findImageFileName = (
  fileNames: ReadonlySet<string>,
  itemId: string,
): string | undefined =>
  [getThumbnailName(itemId), getPhotoName(itemId)].find(name =>
    fileNames.has(name),
  );

interface Dependencies {
  photoFiles: PhotoFiles;
  api: ApiClient;
  vault: VaultStore;
}

export const createThumbnailStore = ({
  photoFiles,
  api,
  vault,
}: Dependencies) =>
  createStore<ThumbnailState>()((set, get) => {
    const runExclusively = createSerialQueue();
    const attemptedIds = new Set<string>();

    const addFileNames = (names: string[]) =>
      set(({ fileNames }) => ({
        fileNames: new Set([...fileNames, ...names]),
      }));

    // Earlier failures come last, so that a few broken images cannot block the others.
    const listMissingItems = () =>
      [...vault.getState().itemsById.values()]
        .filter(
          ({ id, thumbnailUrl }) =>
            thumbnailUrl && !get().fileNames.has(getThumbnailName(id)),
        )
        .sort(
          (first, second) =>
            Number(attemptedIds.has(first.id)) -
            Number(attemptedIds.has(second.id)),
        );

    const downloadThumbnail = async ({ id, thumbnailUrl }: LocalItem) => {
      const { uri, headers } = api.getImageSource(thumbnailUrl ?? '');
      await photoFiles.download(getThumbnailName(id), uri, headers);
      return getThumbnailName(id);
    };

    return {
      fileNames: new Set(),

      loadFileNames: async () =>
        addFileNames(
          (await photoFiles.listFileNames()).filter(name =>
            name.startsWith(FILE_PREFIX),
          ),
        ),

      keepPhoto: async (itemId, photoUri) => {
        await photoFiles.save(getPhotoName(itemId), photoUri);
        addFileNames([getPhotoName(itemId)]);
      },

      removeUnusedFiles: async () => {
        const { fileNames } = get();
        const usedNames = new Set(
          [...vault.getState().itemsById.keys()].flatMap(
            itemId => findImageFileName(fileNames, itemId) ?? [],
          ),
        );
        const unusedNames = [...fileNames].filter(name => !usedNames.has(name));
        if (unusedNames.length > 0) {
          set({ fileNames: usedNames });
          await Promise.allSettled(
            unusedNames.map(name => photoFiles.remove(name)),
          );
        }
      },

      downloadMissingThumbnails: () =>
        runExclusively(async () => {
          const missingItems = listMissingItems();
          while (missingItems.length > 0) {
            const batch = missingItems.splice(0, DOWNLOAD_BATCH_SIZE);
            batch.forEach(({ id }) => attemptedIds.add(id));
            const results = await Promise.allSettled(
              batch.map(downloadThumbnail),
            );
            const names = results.flatMap(result =>
              result.status === 'fulfilled' ? result.value : [],
            );
            if (names.length === 0) {
              // The connection or the token is gone; the next sync continues.
              return;
            }
            addFileNames(names);
          }
        }),
    };
  });
