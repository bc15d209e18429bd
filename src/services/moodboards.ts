import { queryOptions } from '@tanstack/react-query';

import { extractDraft, isSameDraft } from '@/domain/moodboard';
import type { Moodboard, MoodboardDraft, MoodboardDraftRequest } from '@/types/api';

import type { Account } from './account';
import type { ApiClient } from './apiClient';
import { MODEL_REQUEST_TIMEOUT_MS } from './messages';

/** Each draft has its own query, so a late note cannot appear on the draft that replaced it. */
export function createNoteQuery(api: ApiClient, boardId: string, draft: MoodboardDraft) {
  const { roomType, styleId, materialIds, plantIds } = draft;
  return queryOptions({
    queryKey: ['/moodboards/notes', boardId, extractDraft(draft)],
    queryFn: async () => {
      const body = { roomType, styleId, materialIds, plantIds };
      const timeoutMs = MODEL_REQUEST_TIMEOUT_MS;
      return (await api.sendRequest('post', '/moodboards/notes', { body, timeoutMs })).notes;
    },
    staleTime: 0,
    // Every request counts against the daily limit of notes.
    retry: false,
  });
}

export function findMoodboard({ syncQueue }: Account, boardId: string): Moodboard | undefined {
  return syncQueue.getRecords('moodboards').find((board) => board.id === boardId);
}

/** Fetches the draft's note, and adds it to the board if that draft is saved by then. It outlives the screen. */
export async function requestNote(account: Account, boardId: string, draft: MoodboardDraft): Promise<void> {
  const { api, queryClient, syncQueue } = account;
  const noteQuery = createNoteQuery(api, boardId, draft);
  await queryClient.prefetchQuery(noteQuery);

  const notes = queryClient.getQueryData(noteQuery.queryKey);
  const savedBoard = findMoodboard(account, boardId);
  if (notes && savedBoard && !savedBoard.notes && isSameDraft(savedBoard, draft)) {
    await syncQueue.saveRecord('moodboards', { ...savedBoard, notes });
  }
}

export function fetchDraft(api: ApiClient, body: MoodboardDraftRequest): Promise<MoodboardDraft> {
  return api.sendRequest('post', '/moodboards/drafts', { body });
}
