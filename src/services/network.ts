import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { create } from 'zustand';

export const useNetworkStore = create(() => ({ isOffline: false }));

/** Keeps useNetworkStore current, and returns the function that stops it. */
export function watchNetwork(): () => void {
  // The default reachability probe calls a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribe = NetInfo.addEventListener(({ isConnected }) =>
    useNetworkStore.setState({ isOffline: isConnected === false }),
  );
  // iOS delivers no network event to an app in the background.
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') void NetInfo.refresh();
  });
  return () => {
    unsubscribe();
    appStateSubscription.remove();
  };
}
