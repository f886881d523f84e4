import type {
  Keychain,
  KeyValueStorage,
  PhotoFiles,
} from '../../src/services/platform';

const SQLITE_MAX_PARAMETER_COUNT = 999;

/** Fails like AsyncStorage before Android 12. */
const limitKeys = (keys: string[]): string[] => {
  if (keys.length > SQLITE_MAX_PARAMETER_COUNT) {
    throw new Error(`Too many SQL variables: ${keys.length} keys.`);
  }
  return keys;
};

export const createMemoryStorage = (
  values = new Map<string, string>(),
): KeyValueStorage => ({
  getItem: async key => values.get(key) ?? null,
  setItem: async (key, value) => {
    values.set(key, value);
  },
  removeItem: async key => {
    values.delete(key);
  },
  getMany: async keys =>
    Object.fromEntries(
      limitKeys(keys).map(key => [key, values.get(key) ?? null]),
    ),
  setMany: async entries =>
    Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
  removeMany: async keys => limitKeys(keys).forEach(key => values.delete(key)),
  getAllKeys: async () => [...values.keys()],
});

export const createMemoryKeychain = (): Keychain => {
  let storedToken: string | null = null;
  return {
    getToken: async () => storedToken,
    setToken: async token => {
      storedToken = token;
    },
    clearToken: async () => {
      storedToken = null;
    },
  };
};

const URI_PREFIX = 'memory://photos/';

/** A file's content is the URI that it was first saved or downloaded from. */
export const createMemoryPhotoFiles = (): PhotoFiles => {
  const contents = new Map<string, string>();

  const readContent = (fileName: string): string => {
    const content = contents.get(fileName);
    if (content === undefined) {
      throw new Error(`Photo file ${fileName} does not exist.`);
    }
    return content;
  };

  return {
    save: async (fileName, sourceUri) => {
      const content = sourceUri.startsWith(URI_PREFIX)
        ? readContent(sourceUri.slice(URI_PREFIX.length))
        : sourceUri;
      contents.set(fileName, content);
    },
    download: async (fileName, url) => {
      contents.set(fileName, url);
    },
    getUri: fileName => URI_PREFIX + fileName,
    getUploadPart: async fileName => new Blob([readContent(fileName)]),
    listFileNames: async () => [...contents.keys()],
    remove: async fileName => {
      contents.delete(fileName);
    },
  };
};
