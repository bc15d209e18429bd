import AsyncStorage from '@react-native-async-storage/async-storage';

import { restoreSession } from '@/services/session';
import { useSessionStore } from '@/stores/sessionStore';

import { buildUser, FakeServer } from '../support/fakeServer';

const FAVORITE = { itemType: 'material', itemId: 'kota-stone' };
const user = buildUser();
const userPrefix = `aangan/v1/users/${user.id}/`;
const readValue = AsyncStorage.getItem.getMockImplementation();
const writeValue = AsyncStorage.setItem.getMockImplementation();

let server;

const getAccount = () => useSessionStore.getState().account;

function closeAccount() {
  getAccount()?.close();
  useSessionStore.setState({ account: null });
}

async function storeUnsentFavorite() {
  server.isReachable = false;
  await restoreSession();
  await getAccount().syncQueue.saveRecord('favorites', FAVORITE);
  closeAccount();
}

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  server = new FakeServer();
  await AsyncStorage.setItem('aangan/v1/session', JSON.stringify(server.createSession(user)));
});

afterEach(() => {
  closeAccount();
  AsyncStorage.getItem.mockImplementation(readValue);
  AsyncStorage.setItem.mockImplementation(writeValue);
});

describe('restoreSession', () => {
  it.each([
    ['clock', 'aangan/v1/clock'],
    ['cached query', `${userPrefix}cache/["/materials"]`],
    ['queued mutation', `${userPrefix}queue/estimates/1`],
  ])('restores the other unsent edits despite a corrupt %s', async (_description, key) => {
    await storeUnsentFavorite();
    await AsyncStorage.setItem(key, '{"trunc');
    await restoreSession();
    expect(getAccount().syncQueue.getRecords('favorites')).toMatchObject([FAVORITE]);
  });

  it('restores the unsent edits despite a cached query that cannot be read', async () => {
    await storeUnsentFavorite();
    await AsyncStorage.setItem(`${userPrefix}cache/["/materials"]`, '{}');
    AsyncStorage.getItem.mockImplementation((key) =>
      key.includes('/cache/') ? Promise.reject(new Error('Row too big')) : readValue(key),
    );
    await restoreSession();
    expect(getAccount().syncQueue.getRecords('favorites')).toMatchObject([FAVORITE]);
  });

  it('starts signed out when the session is corrupt', async () => {
    await AsyncStorage.setItem('aangan/v1/session', '{"trunc');
    await restoreSession();
    expect(getAccount()).toBeNull();
  });

  it('erases no unsent edit when reading the session fails once', async () => {
    await storeUnsentFavorite();
    AsyncStorage.getItem.mockRejectedValueOnce(new Error('Database is locked'));
    await expect(restoreSession()).rejects.toThrow('Database is locked');
    await restoreSession();
    expect(getAccount().syncQueue.getRecords('favorites')).toMatchObject([FAVORITE]);
  });

  it('keeps the open account when the app remounts in the same process', async () => {
    await restoreSession();
    const firstAccount = getAccount();
    await restoreSession();
    expect(getAccount()).toBe(firstAccount);
  });
});

it('dequeues a confirmed edit when storage is too full for the cached list', async () => {
  await storeUnsentFavorite();
  await restoreSession();
  AsyncStorage.setItem.mockImplementation(() => Promise.reject(new Error('Database or disk is full')));
  server.isReachable = true;
  await getAccount().refresh();
  expect(getAccount().mutations.state.getState()).toEqual({});
});
