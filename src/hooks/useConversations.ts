import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { mergeConversations, mergeMessages } from '@/domain/chat';
import {
  createConversationsQuery,
  createMessagesQuery,
  deleteConversation,
  isNotFoundError,
} from '@/services/conversations';
import { selectPagedItems } from '@/services/pagedQuery';

import { useAccount } from './useAccount';
import { useChatStore } from './useChatStore';

const REPLY_POLL_INTERVAL_MS = 3000;

export function useConversations() {
  const query = useInfiniteQuery(createConversationsQuery(useAccount()));
  const outbox = useChatStore((state) => state.outbox);
  const conversations = useMemo(
    () => mergeConversations(query.data ? selectPagedItems(query.data) : [], outbox),
    [query.data, outbox],
  );
  return { query, conversations };
}

/** `conversationId` is null for a chat that has no message yet. */
export function useConversation(conversationId: string | null) {
  const outbox = useChatStore(
    useShallow((state) => state.outbox.filter((message) => message.conversationId === conversationId)),
  );
  const query = useInfiniteQuery({
    ...createMessagesQuery(useAccount(), conversationId ?? ''),
    enabled: conversationId !== null && !outbox.some(isSending),
    // The request of a message that the server is still answering belongs to another launch or device.
    refetchInterval: ({ state }) =>
      state.data?.pages[0]?.items.some(isSending) ? REPLY_POLL_INTERVAL_MS : false,
  });
  const isRemoved = isNotFoundError(query.error);
  const history = isRemoved ? undefined : query.data;
  const messages = useMemo(
    () => mergeMessages(history ? selectPagedItems(history) : [], outbox),
    [history, outbox],
  );
  return {
    query,
    messages,
    title: history?.pages[0]?.conversation.title || outbox[0]?.text,
    isAvailable: conversationId === null || history !== undefined || outbox.length > 0,
    isAwaitingReply: messages.some(isSending),
  };
}

export function useDeleteConversation() {
  const account = useAccount();
  return useMutation({ mutationFn: (id: string) => deleteConversation(account, id) });
}

function isSending({ status }: { status: string }): boolean {
  return status === 'sending';
}
