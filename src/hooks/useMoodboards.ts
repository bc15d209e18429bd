import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { findByIds } from '@/domain/indexById';
import { extractDraft, MAX_MOODBOARD_COUNT } from '@/domain/moodboard';
import { ApiError, getErrorMessage } from '@/services/apiError';
import { playSelectionHaptic } from '@/services/haptics';
import { createNoteQuery, fetchDraft, findMoodboard, requestNote } from '@/services/moodboards';
import { showErrorToast, showFailure } from '@/services/toast';
import type { MoodboardDraft, MoodboardDraftRequest } from '@/types/api';

import { useAccount } from './useAccount';
import { useMaterialsById, usePlantsById, useStylesById } from './useCatalog';

const CATALOG_PATHS = ['/styles', '/materials', '/plants'];

const getDraftKey = (boardId: string) => ['/moodboards/drafts', boardId];

/** The board's latest generated content, until it is saved or discarded, or its screen closes. */
export function useMoodboardDraft(boardId: string): MoodboardDraft | undefined {
  const { queryClient } = useAccount();
  const { data } = useQuery<MoodboardDraft | null>({ queryKey: getDraftKey(boardId), queryFn: skipToken });
  useEffect(
    () => () => queryClient.removeQueries({ queryKey: getDraftKey(boardId) }),
    [queryClient, boardId],
  );
  return data ?? undefined;
}

/** `generateDraft` replaces the draft of `boardId`, then requests its note in the background. */
export function useDraftGeneration() {
  const { t } = useTranslation();
  const account = useAccount();
  const { mutate, isPending } = useMutation({
    mutationFn: (request: MoodboardDraftRequest) => fetchDraft(account.api, request),
    onError: (error) => {
      const isStyleRefused = error instanceof ApiError && 'styleId' in error.fieldErrors;
      showErrorToast(isStyleRefused ? t('moodboards.styleUnavailable') : getErrorMessage(error));
    },
    // The draft can contain items newer than the cached catalog, and a refusal can mean an archived style.
    onSettled: () => {
      for (const path of CATALOG_PATHS) void account.queryClient.invalidateQueries({ queryKey: [path] });
    },
  });

  // The callbacks of `mutate` do not run after unmount, so a draft that nobody waits for is dropped.
  const generateDraft = (boardId: string, request: MoodboardDraftRequest, onGenerated?: () => void) =>
    mutate(request, {
      onSuccess: (draft) => {
        playSelectionHaptic();
        requestNote(account, boardId, draft).catch(showFailure);
        account.queryClient.setQueryData(getDraftKey(boardId), draft);
        onGenerated?.();
      },
    });

  return { generateDraft, isGenerating: isPending };
}

/** Observes the note's request without starting it. */
export function useMoodboardNote(boardId: string, draft: MoodboardDraft) {
  return useQuery({ ...createNoteQuery(useAccount().api, boardId, draft), enabled: false });
}

/** The catalog items of a board, including archived ones. */
export function useBoardItems({ styleId, materialIds, plantIds }: MoodboardDraft) {
  return {
    style: useStylesById().get(styleId),
    materials: findByIds(useMaterialsById(), materialIds),
    plants: findByIds(usePlantsById(), plantIds),
  };
}

/** The room, followed by the style unless the board is named after it. */
export function useBoardCaption({ roomType, styleId }: MoodboardDraft, boardName: string): string {
  const { t } = useTranslation();
  const roomName = t(`enums.roomName.${roomType}`);
  const styleName = useStylesById().get(styleId)?.name ?? boardName;
  return styleName === boardName ? roomName : `${roomName} · ${styleName}`;
}

/** Each action reads the board and its note when it runs, since the note can arrive between renders. */
export function useMoodboardActions(boardId: string) {
  const { t } = useTranslation();
  const account = useAccount();
  const { api, queryClient, syncQueue } = account;

  function discardDraft(): void {
    queryClient.setQueryData(getDraftKey(boardId), null);
  }

  /** Creates the board or replaces its content. Creating rejects at MAX_MOODBOARD_COUNT. */
  async function saveDraft(draft: MoodboardDraft, name: string): Promise<void> {
    const savedBoard = findMoodboard(account, boardId);
    if (!savedBoard && syncQueue.getRecords('moodboards').length >= MAX_MOODBOARD_COUNT) {
      const message = t('moodboards.limitReached', { maxCount: MAX_MOODBOARD_COUNT });
      throw new ApiError(422, { code: 'moodboard_limit', message, fieldErrors: {} });
    }
    await syncQueue.saveRecord('moodboards', {
      ...extractDraft(draft),
      id: boardId,
      name,
      notes: queryClient.getQueryData(createNoteQuery(api, boardId, draft).queryKey) ?? null,
      createdAt: savedBoard?.createdAt ?? new Date().toISOString(),
    });
    discardDraft();
  }

  async function renameBoard(name: string): Promise<void> {
    const savedBoard = findMoodboard(account, boardId);
    if (savedBoard) await syncQueue.saveRecord('moodboards', { ...savedBoard, name });
  }

  async function deleteBoard(): Promise<void> {
    const savedBoard = findMoodboard(account, boardId);
    if (savedBoard) await syncQueue.deleteRecord('moodboards', savedBoard);
  }

  return { saveDraft, discardDraft, renameBoard, deleteBoard };
}
