import type { Conversation, Message } from '@/types/api';

const MAX_MESSAGE_LENGTH = 2000;

export interface ChatDraft {
  text: string;
  photoUri: string | null;
}

export interface ChatMessage extends Message {
  /** The compressed file on this device. `photoUrl` is null until it is uploaded. */
  photoUri?: string | null;
  /** Why the latest attempt failed, in the user's language. */
  failure?: { message: string; isDailyLimit: boolean };
  /** True when the loaded history does not contain the message. */
  isLocal?: boolean;
}

export interface ConversationSummary extends Omit<Conversation, 'createdAt'> {
  hasFailedMessage: boolean;
}

/** Counts code points, as the server does. */
export function countExcessCharacters(text: string): number {
  return Math.max(0, [...text.trim()].length - MAX_MESSAGE_LENGTH);
}

export function isDraftEmpty({ text, photoUri }: ChatDraft): boolean {
  return text.trim() === '' && photoUri === null;
}

/** Returns the history with the outbox applied, newest first. `history` is newest first, `outbox` oldest first. */
export function mergeMessages(history: Message[], outbox: ChatMessage[]): ChatMessage[] {
  const storedIds = new Set(history.map(({ id }) => id));
  const outboxById = new Map(outbox.map((message) => [message.id, message]));
  const appended = outbox
    .filter(({ id, status }) => status === 'sending' || !storedIds.has(id))
    .map((message) => ({ ...message, isLocal: !storedIds.has(message.id) }));
  const stored = history
    .map((message) => outboxById.get(message.id) ?? message)
    .filter(({ id }) => outboxById.get(id)?.status !== 'sending');
  return [...appended.reverse(), ...stored];
}

/** Puts the conversations that exist only in the outbox before the server's. */
export function mergeConversations(stored: Conversation[], outbox: ChatMessage[]): ConversationSummary[] {
  const knownIds = new Set(stored.map(({ id }) => id));
  const local = [];
  for (const { conversationId, text, createdAt } of outbox) {
    if (knownIds.has(conversationId)) continue;
    knownIds.add(conversationId);
    local.unshift({
      id: conversationId,
      title: text,
      preview: null,
      coverItemId: null,
      updatedAt: createdAt,
    });
  }
  return [...local, ...stored].map((conversation) => ({
    ...conversation,
    hasFailedMessage: outbox.some(
      ({ conversationId, status }) => conversationId === conversation.id && status === 'failed',
    ),
  }));
}
