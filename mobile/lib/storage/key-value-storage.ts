/** The part of AsyncStorage that the data layer uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** Keys with this prefix hold copies of server data. Sign-out removes them. */
export const CACHE_KEY_PREFIX = 'cache/';

/** Returns a rejection handler for an operation whose failure must not stop its caller. */
export function logFailure(operation: string) {
  return (error: unknown): undefined => void console.warn(`Could not ${operation}`, error);
}

/** Reads the JSON values whose keys start with `keyPrefix`, leaving out any that is unreadable. */
export async function readJsonEntries<Value>(
  storage: KeyValueStorage,
  keyPrefix: string,
): Promise<[string, Value][]> {
  const entries = await storage
    .getAllKeys()
    .then((keys) => storage.multiGet(keys.filter((key) => key.startsWith(keyPrefix))))
    .catch(logFailure(`read the keys with prefix ${keyPrefix}`));
  return (entries ?? []).flatMap(([key, text]): [string, Value][] => {
    try {
      return text ? [[key, JSON.parse(text) as Value]] : [];
    } catch (error) {
      logFailure(`parse key ${key}`)(error);
      return [];
    }
  });
}

export function readJson<Value>(storage: KeyValueStorage, key: string): Promise<Value | undefined> {
  return storage
    .getItem(key)
    .then((text) => (text ? (JSON.parse(text) as Value) : undefined))
    .catch(logFailure(`read key ${key}`));
}

/** Resolves with whether the write succeeded. */
export async function writeJson(storage: KeyValueStorage, key: string, value: unknown): Promise<boolean> {
  try {
    await storage.setItem(key, JSON.stringify(value));
    return true;
  } catch (error) {
    logFailure(`write key ${key}`)(error);
    return false;
  }
}

export async function removeKeys(storage: KeyValueStorage, keys: readonly string[]): Promise<void> {
  if (keys.length > 0) await storage.multiRemove(keys).catch(logFailure(`remove ${keys.length} keys`));
}

export async function removeMatchingKeys(
  storage: KeyValueStorage,
  isMatch: (key: string) => boolean,
): Promise<void> {
  const keys = await storage.getAllKeys().catch(logFailure('list the storage keys'));
  await removeKeys(storage, keys?.filter(isMatch) ?? []);
}
