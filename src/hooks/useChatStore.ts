import { useStore } from 'zustand';

import type { ChatDraft } from '@/domain/chat';
import { type ChatState, EMPTY_DRAFT, getChatStore } from '@/stores/chatStore';

import { useAccount } from './useAccount';

export function useChatStore<Value>(selector: (state: ChatState) => Value): Value {
  return useStore(getChatStore(useAccount().storage), selector);
}

export function useChatDraft(draftKey: string): [ChatDraft, (changes: Partial<ChatDraft>) => void] {
  const draft = useChatStore((state) => state.drafts[draftKey] ?? EMPTY_DRAFT);
  const updateDraft = useChatStore((state) => state.updateDraft);
  return [draft, (changes) => updateDraft(draftKey, changes)];
}
