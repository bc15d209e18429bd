import AsyncStorage from '@react-native-async-storage/async-storage';
import { t } from 'i18next';

import { API_URL } from '@/config/environment';
import { useSessionStore } from '@/stores/sessionStore';
import type { Session, SessionRequest, SignInChallenge } from '@/types/api';

import { type Account, openAccount } from './account';
import { createApiClient } from './apiClient';
import { getRefusalMessage } from './apiError';
import {
  endQueueRetention,
  eraseSignedOutUsers,
  readJson,
  retainQueue,
  STORAGE_PREFIX,
} from './deviceStorage';
import { erasePrivateFiles } from './privateFiles';
import { openSyncClock, type SyncClock } from './sync/clock';
import { showErrorToast } from './toast';

const SESSION_KEY = `${STORAGE_PREFIX}session`;

export async function restoreSession(): Promise<void> {
  // Android remounts the app in the same process when it recreates the activity. A second Account would
  // share the first one's stored queue, and each could dequeue the other's edits.
  if (useSessionStore.getState().account) return;
  const session = await readJson<Session>(AsyncStorage, SESSION_KEY);
  await eraseSignedOutUsers(AsyncStorage, session?.user.id ?? null);
  if (session) await startSession(session, await openSyncClock(AsyncStorage));
}

export function requestSignInCode(email: string): Promise<SignInChallenge> {
  return createApiClient({ baseUrl: API_URL }).sendRequest('post', '/auth/codes', { body: { email } });
}

export async function signIn(body: SessionRequest): Promise<void> {
  const clock = await openSyncClock(AsyncStorage);
  const api = createApiClient({ baseUrl: API_URL, onServerDate: clock.observeServerDate });
  const session = await api.sendRequest('post', '/auth/session', { body });
  await eraseSignedOutUsers(AsyncStorage, null);
  await AsyncStorage.setItem(SESSION_KEY, JSON.stringify(session));
  await endQueueRetention(AsyncStorage, session.user.id);
  await startSession(session, clock);
}

/** Erases the user's data from the device, unsent edits included. It works offline too. */
export async function signOut(account: Account): Promise<void> {
  // If the request fails the token stays valid on the server, but no device holds it any longer.
  account.api.sendRequest('post', '/auth/signout').catch(() => undefined);
  await endSession(account, { keepQueue: false });
}

export async function deleteAccount(account: Account): Promise<void> {
  await account.api.sendRequest('delete', '/me');
  await endSession(account, { keepQueue: false });
}

async function startSession(session: Session, clock: SyncClock): Promise<void> {
  const api = createApiClient({
    baseUrl: API_URL,
    token: session.token,
    onServerDate: clock.observeServerDate,
    onUnauthorized: () => {
      if (useSessionStore.getState().account !== account) return;
      showErrorToast(t('errors.unauthorized'));
      void endSession(account, { keepQueue: true });
    },
  });
  const account = await openAccount({
    session,
    api,
    deviceStorage: AsyncStorage,
    clock,
    onRefusal: (refusal) => showErrorToast(getRefusalMessage(refusal)),
  });
  useSessionStore.setState({ account });
}

async function endSession(account: Account, { keepQueue }: { keepQueue: boolean }): Promise<void> {
  account.close();
  useSessionStore.setState({ account: null });
  await (keepQueue ? retainQueue : endQueueRetention)(AsyncStorage, account.session.user.id);
  await AsyncStorage.removeItem(SESSION_KEY);
  await eraseSignedOutUsers(AsyncStorage, null);
  await erasePrivateFiles();
}
