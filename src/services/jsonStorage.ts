import type { KeyValueStorage } from './platform';

/** SQLite takes at most 999 parameters before Android 12. */
const MAX_KEYS_PER_CALL = 500;

const splitKeys = (keys: string[]): string[][] =>
  Array.from(
    { length: Math.ceil(keys.length / MAX_KEYS_PER_CALL) },
    (_, index) =>
      keys.slice(index * MAX_KEYS_PER_CALL, (index + 1) * MAX_KEYS_PER_CALL),
  );

export const listKeys = async (
  storage: KeyValueStorage,
  prefix: string,
): Promise<string[]> =>
  (await storage.getAllKeys()).filter(key => key.startsWith(prefix));

/** Throws a SyntaxError if a value is missing or damaged. */
export const readValues = async <Value>(
  storage: KeyValueStorage,
  keys: string[],
): Promise<Value[]> => {
  const batches = await Promise.all(
    splitKeys(keys).map(batch => storage.getMany(batch)),
  );
  const values: Record<string, string | null> = Object.assign({}, ...batches);
  return keys.map(key => JSON.parse(values[key] ?? ''));
};

/** In order, so that a kill leaves the end of an outbox and never its start. */
export const removeKeys = async (storage: KeyValueStorage, keys: string[]) => {
  for (const batch of splitKeys(keys)) {
    await storage.removeMany(batch);
  }
};
