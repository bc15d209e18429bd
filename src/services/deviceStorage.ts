import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

/** Every key starts with the storage format's version. */
export const STORAGE_PREFIX = 'aangan/v1/';

const USERS_PREFIX = `${STORAGE_PREFIX}users/`;
const RETENTION_KEY = 'retainedUntil';
const QUEUE_RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

export type DeviceStorage = Pick<
  AsyncStorageStatic,
  'getItem' | 'setItem' | 'removeItem' | 'getAllKeys' | 'multiRemove'
>;

/** Null if `key` is missing or its value is not JSON: a corrupt value must not fail every launch. */
export async function readJson<Value>(storage: DeviceStorage, key: string): Promise<Value | null> {
  const text = await storage.getItem(key);
  try {
    return text === null ? null : JSON.parse(text);
  } catch (error) {
    console.warn(`Could not parse ${key}`, error);
    return null;
  }
}

/** `queue` outlasts an expired session; the other areas end with the session. */
type StorageArea = 'cache' | 'queue' | 'state';

export type UserStorage = ReturnType<typeof createUserStorage>;

/** One area of one user's storage. It ignores writes after `closeSignal`, so a late response leaves nothing. */
export function createUserStorage(
  storage: DeviceStorage,
  userId: string,
  area: StorageArea,
  closeSignal: AbortSignal,
) {
  const prefix = `${USERS_PREFIX}${userId}/${area}/`;
  return {
    getItem: (key: string): Promise<string | null> => storage.getItem(prefix + key),

    async setItem(key: string, value: string): Promise<void> {
      if (!closeSignal.aborted) await storage.setItem(prefix + key, value);
    },

    async removeItem(key: string): Promise<void> {
      if (!closeSignal.aborted) await storage.removeItem(prefix + key);
    },

    /** Skips unreadable values. On Android, one value above 2 MB would fail a whole `multiGet`. */
    async readAllJson<Value>(): Promise<Value[]> {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
      const values = await Promise.all(
        keys.map((key) =>
          readJson<Value>(storage, key).catch((error) => console.warn(`Could not read ${key}`, error)),
        ),
      );
      return values.flatMap((value) => (value ? [value] : []));
    },
  };
}

export function retainQueue(storage: DeviceStorage, userId: string): Promise<void> {
  return storage.setItem(
    `${USERS_PREFIX}${userId}/${RETENTION_KEY}`,
    String(Date.now() + QUEUE_RETENTION_MS),
  );
}

export function endQueueRetention(storage: DeviceStorage, userId: string): Promise<void> {
  return storage.removeItem(`${USERS_PREFIX}${userId}/${RETENTION_KEY}`);
}

/** Erases the data of every user but `signedInUserId`, except for queues that are still retained. */
export async function eraseSignedOutUsers(
  storage: DeviceStorage,
  signedInUserId: string | null,
): Promise<void> {
  const entries = (await storage.getAllKeys())
    .filter((key) => key.startsWith(USERS_PREFIX))
    .map((key) => {
      const [userId, area] = key.slice(USERS_PREFIX.length).split('/');
      return { key, userId, area };
    })
    .filter(({ userId }) => userId !== signedInUserId);

  const retainedUserIds = new Set<string | undefined>();
  for (const { key, userId } of entries.filter(({ area }) => area === RETENTION_KEY)) {
    if (Number(await storage.getItem(key)) > Date.now()) retainedUserIds.add(userId);
  }

  const keysToErase = entries
    .filter(
      ({ userId, area }) => !(retainedUserIds.has(userId) && (area === 'queue' || area === RETENTION_KEY)),
    )
    .map(({ key }) => key);
  if (keysToErase.length > 0) await storage.multiRemove(keysToErase);
}
