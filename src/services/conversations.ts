import { type InfiniteData, infiniteQueryOptions, type QueryClient } from '@tanstack/react-query';

import { EMPTY_DRAFT, getChatStore } from '@/stores/chatStore';
import type { ConversationPage, MessageExchange, MessagePage } from '@/types/api';

import type { Account } from './account';
import { ApiError } from './apiError';
import { CURSOR_PAGING } from './pagedQuery';

const CONVERSATIONS_KEY = ['/conversations'];
const MESSAGES_KEY = ['/conversations/{id}/messages'];
const MAX_CACHED_CONVERSATION_COUNT = 10;

const getMessagesKey = (conversationId: string) => [...MESSAGES_KEY, conversationId];

const PAGED_QUERY_OPTIONS = { ...CURSOR_PAGING, staleTime: 0, meta: { persist: true } };

export function createConversationsQuery({ api }: Account) {
  return infiniteQueryOptions({
    ...PAGED_QUERY_OPTIONS,
    queryKey: CONVERSATIONS_KEY,
    queryFn: ({ pageParam, signal }): Promise<ConversationPage> =>
      api.sendRequest('get', '/conversations', { query: { cursor: pageParam }, signal }),
  });
}

export function createMessagesQuery({ api, queryClient, storage }: Account, id: string) {
  return infiniteQueryOptions({
    ...PAGED_QUERY_OPTIONS,
    queryKey: getMessagesKey(id),
    queryFn: async ({ pageParam, signal }): Promise<MessagePage> => {
      const options = { path: { id }, query: { cursor: pageParam }, signal };
      const page = await api.sendRequest('get', '/conversations/{id}/messages', options);
      // A message whose response was lost has failed only on this device.
      const acceptedIds = page.items.filter(({ status }) => status !== 'failed').map((item) => item.id);
      const { removeMessages } = getChatStore(storage).getState();
      removeMessages((message) => message.status === 'failed' && acceptedIds.includes(message.id));
      evictOldestHistories(queryClient);
      return page;
    },
  });
}

/** Moves the exchange to the top of its conversation, and the conversation to the top of the list. */
export async function cacheExchange(
  queryClient: QueryClient,
  { conversation, message, reply }: MessageExchange,
): Promise<void> {
  const queryKey = getMessagesKey(conversation.id);
  await queryClient.cancelQueries({ queryKey });
  const messages = reply ? [reply, message] : [message];
  queryClient.setQueryData<InfiniteData<MessagePage>>(queryKey, (data) => {
    const firstPage = { conversation, items: [], nextCursor: null };
    const history = data ?? { pages: [firstPage], pageParams: [CURSOR_PAGING.initialPageParam] };
    const pages = history.pages.map((page) => ({ ...page, conversation }));
    return moveToFront({ ...history, pages }, messages);
  });
  queryClient.setQueryData<InfiniteData<ConversationPage>>(
    CONVERSATIONS_KEY,
    (data) => data && moveToFront(data, [conversation]),
  );
}

export async function deleteConversation({ api, queryClient, storage }: Account, id: string): Promise<void> {
  try {
    await api.sendRequest('delete', '/conversations/{id}', { path: { id } });
  } catch (error) {
    if (!isNotFoundError(error)) throw error;
  }
  const { removeMessages, updateDraft } = getChatStore(storage).getState();
  removeMessages(({ conversationId }) => conversationId === id);
  updateDraft(id, EMPTY_DRAFT);
  await queryClient.cancelQueries({ queryKey: CONVERSATIONS_KEY });
  queryClient.setQueryData<InfiniteData<ConversationPage>>(
    CONVERSATIONS_KEY,
    (data) => data && removeItems(data, [id]),
  );
  queryClient.removeQueries({ queryKey: getMessagesKey(id) });
}

export function isNotFoundError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 404;
}

/** Bounds the device storage that histories take. */
function evictOldestHistories(queryClient: QueryClient): void {
  const histories = queryClient
    .getQueriesData<InfiniteData<MessagePage>>({ queryKey: MESSAGES_KEY, type: 'inactive' })
    .map(([queryKey, data]) => ({ queryKey, updatedAt: data?.pages[0]?.conversation.updatedAt ?? '' }))
    .sort((first, second) => second.updatedAt.localeCompare(first.updatedAt));
  for (const { queryKey } of histories.slice(MAX_CACHED_CONVERSATION_COUNT)) {
    queryClient.removeQueries({ queryKey });
  }
}

function removeItems<Page extends { items: { id: string }[] }>(data: InfiniteData<Page>, ids: string[]) {
  const pages = data.pages.map((page) => ({
    ...page,
    items: page.items.filter(({ id }) => !ids.includes(id)),
  }));
  return { ...data, pages };
}

function moveToFront<Page extends { items: { id: string }[] }>(
  data: InfiniteData<Page>,
  items: Page['items'],
): InfiniteData<Page> {
  const ids = items.map(({ id }) => id);
  const pages = removeItems(data, ids).pages.map((page, index) =>
    index === 0 ? { ...page, items: [...items, ...page.items] } : page,
  );
  return { ...data, pages };
}
