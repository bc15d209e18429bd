import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { ChatDraft, ChatMessage } from '@/domain/chat';

export const EMPTY_DRAFT: ChatDraft = { text: '', photoUri: null };

interface PersistedChatState {
  drafts: Record<string, ChatDraft>;
  /** Messages that this device is sending or failed to send, oldest first. */
  outbox: ChatMessage[];
}

export interface ChatState extends PersistedChatState {
  isHydrated: boolean;
  /** The local files of this launch's uploads, which spare the download of a photo just sent. */
  photoUrisByUrl: Record<string, string>;
  updateDraft: (draftKey: string, changes: Partial<ChatDraft>) => void;
  addMessage: (message: ChatMessage) => void;
  updateMessage: (id: string, changes: Partial<ChatMessage>) => void;
  removeMessages: (predicate: (message: ChatMessage) => boolean) => void;
  /** Moves an outbox message into a draft, after any text that the draft already has. */
  moveToDraft: (message: ChatMessage, draftKey: string) => void;
  recordUpload: (id: string, photoUrl: string, photoUri: string) => void;
}

type ChatStore = ReturnType<typeof createChatStore>;

const storesByStorage = new WeakMap<StateStorage, ChatStore>();

/** Returns the one store of an account's `storage`. */
export function getChatStore(storage: StateStorage): ChatStore {
  const store = storesByStorage.get(storage) ?? createChatStore(storage);
  storesByStorage.set(storage, store);
  return store;
}

function createChatStore(storage: StateStorage) {
  const store = createStore<ChatState>()(
    persist<ChatState, [], [], PersistedChatState>(
      (set, get) => ({
        isHydrated: false,
        drafts: {},
        outbox: [],
        photoUrisByUrl: {},

        updateDraft(draftKey, changes) {
          const { [draftKey]: previousDraft = EMPTY_DRAFT, ...otherDrafts } = get().drafts;
          const draft = { ...previousDraft, ...changes };
          set({ drafts: draft.text || draft.photoUri ? { ...otherDrafts, [draftKey]: draft } : otherDrafts });
        },

        addMessage(message) {
          set({ outbox: [...get().outbox.filter(({ id }) => id !== message.id), message] });
        },

        updateMessage(id, changes) {
          set({ outbox: get().outbox.map((item) => (item.id === id ? { ...item, ...changes } : item)) });
        },

        removeMessages(predicate) {
          set({ outbox: get().outbox.filter((message) => !predicate(message)) });
        },

        moveToDraft({ id, text, photoUri }, draftKey) {
          const draft = get().drafts[draftKey] ?? EMPTY_DRAFT;
          get().updateDraft(draftKey, {
            text: `${draft.text}\n${text}`.trim(),
            photoUri: photoUri ?? draft.photoUri,
          });
          get().removeMessages((message) => message.id === id);
        },

        recordUpload(id, photoUrl, photoUri) {
          set({ photoUrisByUrl: { ...get().photoUrisByUrl, [photoUrl]: photoUri } });
          get().updateMessage(id, { photoUrl });
        },
      }),
      {
        name: 'chat',
        storage: createJSONStorage(() => storage),
        // No request outlives the process, so every message is stored as failed.
        partialize: ({ drafts, outbox }) => ({
          drafts,
          outbox: outbox.map((message) => ({ ...message, status: 'failed', failure: undefined })),
        }),
        onRehydrateStorage: () => (): void => void store.setState({ isHydrated: true }),
      },
    ),
  );
  return store;
}
