import axios from 'axios';
import { del, entries, get, set } from 'idb-keyval';
import type { PhotoFiles } from '../../src/services/platform';
import { network } from './network';

/** Photos in IndexedDB. Their object URLs are made up front, because `getUri` is synchronous. */
export const loadPhotoFiles = async (): Promise<PhotoFiles> => {
  const uris = new Map(
    (await entries<string, Blob>()).map(([fileName, blob]) => [
      fileName,
      URL.createObjectURL(blob),
    ]),
  );

  const writeFile = async (fileName: string, blob: Blob) => {
    await set(fileName, blob);
    uris.set(fileName, URL.createObjectURL(blob));
  };

  return {
    save: async (fileName, sourceUri) =>
      writeFile(fileName, await (await fetch(sourceUri)).blob()),
    download: async (fileName, url, headers) => {
      const response = await axios.get<Blob>(url, {
        headers,
        responseType: 'blob',
        adapter: network.httpAdapter,
      });
      await writeFile(fileName, response.data);
    },
    getUri: fileName => uris.get(fileName) ?? '',
    getUploadPart: async fileName => {
      const blob = await get<Blob>(fileName);
      if (blob === undefined) {
        throw new Error(`Photo file ${fileName} does not exist.`);
      }
      return new File([blob], fileName, { type: 'image/jpeg' });
    },
    listFileNames: async () => [...uris.keys()],
    remove: async fileName => {
      await del(fileName);
      URL.revokeObjectURL(uris.get(fileName) ?? '');
      uris.delete(fileName);
    },
  };
};
