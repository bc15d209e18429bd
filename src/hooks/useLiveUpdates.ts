import { useEffect } from 'react';

import { openLiveConnection } from '@/services/liveUpdates';
import { invalidateQuotes } from '@/services/quotes';

import { useAccount } from './useAccount';

/** Keeps the session's socket open while mounted. Call it once, in the signed-in layout. */
export function useLiveUpdates(): void {
  const { session, queryClient } = useAccount();
  useEffect(
    () => openLiveConnection(session.token, () => void invalidateQuotes(queryClient)),
    [session.token, queryClient],
  );
}
