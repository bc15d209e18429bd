import AsyncStorage from '@react-native-async-storage/async-storage';

import { createUserStorage, eraseSignedOutUsers, retainQueue } from '@/services/deviceStorage';

const DAY_MS = 24 * 60 * 60 * 1000;

const openStorage = (userId, area) =>
  createUserStorage(AsyncStorage, userId, area, new AbortController().signal);

async function readAreas(userId) {
  return {
    cache: await openStorage(userId, 'cache').getItem('key'),
    queue: await openStorage(userId, 'queue').getItem('key'),
  };
}

beforeEach(async () => {
  for (const area of ['cache', 'queue']) await openStorage('user-a', area).setItem('key', 'value');
});

afterEach(() => jest.useRealTimers());

describe('eraseSignedOutUsers', () => {
  it('keeps the data of the signed-in user', async () => {
    await eraseSignedOutUsers(AsyncStorage, 'user-a');
    expect(await readAreas('user-a')).toEqual({ cache: 'value', queue: 'value' });
  });

  it('erases everything of another user', async () => {
    await eraseSignedOutUsers(AsyncStorage, 'user-b');
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('keeps only the queue of a user whose queue is retained', async () => {
    await retainQueue(AsyncStorage, 'user-a');
    jest.useFakeTimers({ now: Date.now() + 29 * DAY_MS });
    await eraseSignedOutUsers(AsyncStorage, null);
    expect(await readAreas('user-a')).toEqual({ cache: null, queue: 'value' });
  });

  it('erases a retained queue after 30 days', async () => {
    await retainQueue(AsyncStorage, 'user-a');
    jest.useFakeTimers({ now: Date.now() + 31 * DAY_MS });
    await eraseSignedOutUsers(AsyncStorage, null);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});

it('createUserStorage ignores a write after the close signal', async () => {
  const closeController = new AbortController();
  const storage = createUserStorage(AsyncStorage, 'user-a', 'cache', closeController.signal);
  closeController.abort();
  await storage.setItem('key', 'late');
  expect(await storage.getItem('key')).toBe('value');
});
