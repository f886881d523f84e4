import { useMemo } from 'react';
import type { ImageURISource } from 'react-native';
import { useStores, useThumbnails } from './hooks';
import { findImageFileName } from './thumbnailStore';

/** The item's image file on this device, or null while there is none. */
export const useItemImage = (itemId: string): ImageURISource | null => {
  const { photoFiles } = useStores().platform;
  const fileName = useThumbnails(({ fileNames }) =>
    findImageFileName(fileNames, itemId),
  );
  return useMemo(
    () => (fileName ? { uri: photoFiles.getUri(fileName) } : null),
    [fileName, photoFiles],
  );
};
