import uuid from 'react-native-uuid';
import type { ApiClient } from '../../services/api/client';
import type { Scan } from '../../services/api/types';
import type { PhotoFiles } from '../../services/platform';
import {
  getPhotoFileName,
  PHOTO_FILE_PREFIX,
  type ScanEntry,
} from './scanEntry';

// Covers two photos on a slow link, and the wait for a recognition worker.
const UPLOAD_TIMEOUT_MS = 30_000;

/** Sends what the server lacks: the whole scan, or its back. Repeating either is harmless. */
export const uploadScan = async (
  api: ApiClient,
  photoFiles: PhotoFiles,
  entry: ScanEntry,
): Promise<Scan> => {
  const body = new FormData();
  const appendPhoto = async (side: 'front' | 'back') =>
    body.append(
      side,
      await photoFiles.getUploadPart(getPhotoFileName(entry.id, side)),
    );
  const options = { body, timeoutMs: UPLOAD_TIMEOUT_MS };

  if (entry.scan !== null) {
    await appendPhoto('back');
    return api.post('/scans/{scan_id}/back', {
      ...options,
      path: { scan_id: entry.id },
    });
  }
  body.append('id', entry.id);
  if (entry.releaseId !== null) {
    body.append('releaseId', entry.releaseId);
  }
  await appendPhoto('front');
  if (entry.hasBack) {
    await appendPhoto('back');
  }
  return api.post('/scans', options);
};

/** Resolves to the new file's name, or to null on failure, since the scan's own photo also serves. */
export const downloadThumbnail = (
  api: ApiClient,
  photoFiles: PhotoFiles,
  scan: Scan,
): Promise<string | null> => {
  // A new name each time, because image caches are keyed by URI.
  const fileName = `${PHOTO_FILE_PREFIX}thumbnail-${uuid.v4()}.jpg`;
  const { uri, headers } = api.getImageSource(scan.thumbnailUrl);
  return photoFiles.download(fileName, uri, headers).then(
    () => fileName,
    () => null,
  );
};
