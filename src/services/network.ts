import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';

export const useNetworkStore = create(() => ({ isOffline: false }));

/** Keeps useNetworkStore current, and returns the function that stops it. */
export function watchNetwork(): () => void {
  // The default reachability probe calls a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) =>
    useNetworkStore.setState({ isOffline: isConnected === false }),
  );
}
