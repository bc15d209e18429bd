import { useMutation } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { invalidateQuotes } from '@/services/quotes';
import type { QuoteRequest } from '@/types/api';

import { useAccount } from './useAccount';
import { useIsOffline } from './useIsOffline';

/**
 * Marks the replies among `visibleRequests` (a memoized array) as read while the screen is focused. Returns the IDs
 * that it marked, which the screen shows as new until it loses focus.
 */
export function useReadReplies(visibleRequests: readonly QuoteRequest[]): readonly string[] {
  const { api, queryClient } = useAccount();
  const isOffline = useIsOffline();
  const [markedIds, setMarkedIds] = useState<readonly string[]>([]);
  // A failure needs no message: the replies stay unread, and the next focus tries again.
  const { mutate: markRead } = useMutation({
    mutationFn: (ids: string[]) =>
      Promise.all(ids.map((id) => api.sendRequest('post', '/quotes/{id}/read', { path: { id } }))),
    onMutate: (ids) => setMarkedIds((previousIds) => [...previousIds, ...ids]),
    onSuccess: () => void invalidateQuotes(queryClient),
  });

  useFocusEffect(
    useCallback(() => {
      const unreadIds = visibleRequests.filter((request) => request.hasUnreadReply).map(({ id }) => id);
      if (unreadIds.length > 0 && !isOffline) markRead(unreadIds);
    }, [visibleRequests, isOffline, markRead]),
  );
  useFocusEffect(useCallback(() => () => setMarkedIds([]), []));

  return markedIds;
}
