import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { Account } from '@/services/account';

import { useIsOffline } from './useIsOffline';

/** Refreshes the account at launch, on reconnect and on foreground. */
export function useAccountRefresh(account: Account): void {
  const isOffline = useIsOffline();

  useEffect(() => {
    if (isOffline) return;
    void account.refresh();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void account.refresh();
    });
    return () => subscription.remove();
  }, [account, isOffline]);
}
