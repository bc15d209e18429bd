import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, cleanupAsync, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Toast } from 'toastify-react-native';

import { useNetworkStore } from '@/services/network';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { useSessionStore } from '@/stores/sessionStore';

import { buildUser, FakeServer } from './fakeServer';

configure({ asyncUtilTimeout: 20_000 });

export let server: FakeServer;

beforeEach(() => {
  server = new FakeServer();
  useNetworkStore.setState({ isOffline: false });
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
});

afterEach(closeApp);

/** Launches the app on whatever device storage holds. */
export async function launchApp(initialUrl = '/') {
  const app = renderRouter('./src/app', { initialUrl });
  // renderRouter enables fake timers, under which delayed responses never arrive.
  jest.useRealTimers();
  await waitFor(() => expect(screen.queryAllByRole('button')).not.toHaveLength(0));
  return app;
}

/** Ends the app's process; device storage stays. */
export async function closeApp() {
  await act(async () => {
    Toast.hide();
    useSessionStore.getState().account?.close();
    useSessionStore.setState({ account: null });
  });
  // A navigator that stays mounted would receive the navigation actions of the next launch.
  await cleanupAsync();
}

/** Launches the app signed in. `records` are the user's synced records on the server, by resource. */
export async function renderApp(initialUrl = '/', { user = buildUser(), records = {} } = {}) {
  for (const [resource, items] of Object.entries(records)) {
    for (const item of items) server.getRecords(user, resource).set(item.id ?? item.itemId, item);
  }
  await AsyncStorage.setItem('aangan/v1/session', JSON.stringify(server.createSession(user)));
  const app = await launchApp(initialUrl);
  return { user, getPathname: () => app.getPathname(), getSearchParams: () => app.getSearchParams() };
}

export async function setOnline(isConnected) {
  server.isReachable = isConnected;
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  await act(async () => listener({ isConnected }));
}

export async function press(name, role = 'button') {
  const element = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(element));
}

export async function fillField(label, text) {
  const element = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(element, text));
}
