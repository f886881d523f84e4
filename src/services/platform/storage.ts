export interface Keychain {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

/** The subset of AsyncStorage that the app uses. Android limits one value to about 2 MB. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all entries in one transaction. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

/** A value that `FormData.append` sends as a file. */
export type UploadPart = Blob | { uri: string; name: string; type: string };

/**
 * JPEG files that survive a restart. Persist `fileName`, never a URI: iOS moves the app's
 * directory on every update.
 */
export interface PhotoFiles {
  /** Copies a photo from the camera, the gallery or `getUri` into durable storage. */
  save(fileName: string, sourceUri: string): Promise<void>;
  /** Rejects on a network error or a status other than 200, and then leaves no file. */
  download(
    fileName: string,
    url: string,
    headers: Record<string, string>,
  ): Promise<void>;
  /** The source for an `Image`, valid until the app exits. */
  getUri(fileName: string): string;
  getUploadPart(fileName: string): Promise<UploadPart>;
  listFileNames(): Promise<string[]>;
  /** Does nothing when the file does not exist. */
  remove(fileName: string): Promise<void>;
}

export interface PickedDocument {
  name: string;
  sizeBytes: number | null;
  uploadPart: UploadPart;
}

export interface Documents {
  /** Resolves to null when the user cancels. */
  pickCsv(): Promise<PickedDocument | null>;
  /** Opens the share sheet with `content` as a UTF-8 file; resolves when it closes. */
  shareCsv(fileName: string, content: string): Promise<void>;
}
