import { createSerialQueue } from '../../services/createSerialQueue';
import { listKeys, readValues, removeKeys } from '../../services/jsonStorage';
import type { PlatformServices } from '../../services/platform';
import {
  getPhotoFileName,
  PHOTO_FILE_PREFIX,
  type ScanEntry,
} from './scanEntry';

// One key per scan: a long batch would exceed Android's limit for a single value.
const KEY_PREFIX = 'scan:v1:';

const listPhotoFileNames = ({ id, thumbnailFileName }: ScanEntry) => [
  getPhotoFileName(id, 'front'),
  getPhotoFileName(id, 'back'),
  ...(thumbnailFileName === null ? [] : [thumbnailFileName]),
];

export const createScanStorage = ({
  storage,
  photoFiles,
}: Pick<PlatformServices, 'storage' | 'photoFiles'>) => {
  const runExclusively = createSerialQueue();
  const removeFiles = (fileNames: string[]) =>
    Promise.allSettled(fileNames.map(fileName => photoFiles.remove(fileName)));

  return {
    /** Oldest first. Also deletes the photos that an interrupted write left without an entry. */
    loadEntries: async (): Promise<ScanEntry[]> => {
      const keys = await listKeys(storage, KEY_PREFIX);
      const entries = await readValues<ScanEntry>(storage, keys);
      const usedNames = new Set(entries.flatMap(listPhotoFileNames));
      const fileNames = await photoFiles.listFileNames();
      await removeFiles(
        fileNames.filter(
          name => name.startsWith(PHOTO_FILE_PREFIX) && !usedNames.has(name),
        ),
      );
      return entries.sort(
        (first, second) => first.capturedAt - second.capturedAt,
      );
    },

    writeEntry: (entry: ScanEntry) =>
      runExclusively(() =>
        storage.setItem(KEY_PREFIX + entry.id, JSON.stringify(entry)),
      ),

    deleteEntries: (entries: ScanEntry[]) =>
      runExclusively(async () => {
        await removeKeys(
          storage,
          entries.map(({ id }) => KEY_PREFIX + id),
        );
        await removeFiles(entries.flatMap(listPhotoFileNames));
      }),
  };
};
