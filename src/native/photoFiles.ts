import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import uuid from 'react-native-uuid';
import type { PhotoFiles } from '../services/platform';

const PHOTO_DIRECTORY = `${DocumentDirectoryPath}/photos`;

const getPath = (fileName: string) => `${PHOTO_DIRECTORY}/${fileName}`;
const getUri = (fileName: string) => `file://${getPath(fileName)}`;

const removeIfPresent = async (path: string) => {
  if (await exists(path)) {
    await unlink(path);
  }
};

/** Writes elsewhere and then renames, so that a crash never leaves a truncated photo. */
const writeAtomically = async (
  fileName: string,
  write: (temporaryPath: string) => Promise<void>,
) => {
  const temporaryPath = `${CachesDirectoryPath}/${uuid.v4()}`;
  try {
    await write(temporaryPath);
    await mkdir(PHOTO_DIRECTORY);
    // iOS refuses to move a file onto an existing one.
    await removeIfPresent(getPath(fileName));
    await moveFile(temporaryPath, getPath(fileName));
  } finally {
    await removeIfPresent(temporaryPath);
  }
};

export const photoFiles: PhotoFiles = {
  save: (fileName, sourceUri) =>
    writeAtomically(fileName, temporaryPath =>
      copyFile(sourceUri, temporaryPath),
    ),
  download: (fileName, url, headers) =>
    writeAtomically(fileName, async temporaryPath => {
      const { statusCode } = await downloadFile({
        fromUrl: url,
        toFile: temporaryPath,
        headers,
        cacheable: false,
      }).promise;
      if (statusCode !== 200) {
        throw new Error(
          `The download of ${fileName} returned status ${statusCode}.`,
        );
      }
    }),
  getUri,
  getUploadPart: async fileName => {
    // Otherwise the upload fails as a network error, and would be retried as one.
    if (!(await exists(getPath(fileName)))) {
      throw new Error(`Photo file ${fileName} does not exist.`);
    }
    return { uri: getUri(fileName), name: fileName, type: 'image/jpeg' };
  },
  listFileNames: async () =>
    (await exists(PHOTO_DIRECTORY)) ? readdir(PHOTO_DIRECTORY) : [],
  remove: fileName => removeIfPresent(getPath(fileName)),
};
