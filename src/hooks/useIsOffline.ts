import { useNetworkStore } from '@/services/network';

export function useIsOffline(): boolean {
  return useNetworkStore((state) => state.isOffline);
}
