import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { AccessibilityInfo } from 'react-native';

import type { ChatDraft, ChatMessage } from '@/domain/chat';
import { getChatStore } from '@/stores/chatStore';
import type { MessageExchange } from '@/types/api';

import type { Account } from './account';
import { ApiError, getErrorMessage } from './apiError';
import { cacheExchange } from './conversations';
import { uploadPhoto } from './media';

/** Exceeds the server's model timeout of 60 s, so that the server reports a slow model itself. */
export const MODEL_REQUEST_TIMEOUT_MS = 75_000;

export function createMessage(conversationId: string, draft: ChatDraft, focusItemIds: string[]): ChatMessage {
  return {
    id: randomUUID(),
    conversationId,
    role: 'user',
    text: draft.text.trim(),
    photoUri: draft.photoUri,
    photoUrl: null,
    focusItemIds,
    itemRefs: [],
    status: 'sending',
    createdAt: new Date().toISOString(),
  };
}

/** Sends a new or failed message. It never rejects: a failure leaves the message in the outbox, marked failed. */
export async function sendMessage(account: Account, message: ChatMessage): Promise<void> {
  const { addMessage, updateMessage, removeMessages } = getChatStore(account.storage).getState();
  addMessage({ ...message, status: 'sending', failure: undefined, createdAt: new Date().toISOString() });
  try {
    // Idempotent. It also restores a conversation that another device deleted, and its short timeout
    // detects an unresponsive server early.
    await account.api.sendRequest('post', '/conversations', { body: { id: message.conversationId } });
    const exchange = await requestReply(account, message);
    await cacheExchange(account.queryClient, exchange);
    removeMessages(({ id }) => id === message.id);
    if (exchange.reply) AccessibilityInfo.announceForAccessibility(t('assistant.replied'));
  } catch (error) {
    const isDailyLimit = error instanceof ApiError && error.code === 'daily_limit_reached';
    const failure = { message: getErrorMessage(error), isDailyLimit };
    updateMessage(message.id, { status: 'failed', failure });
    AccessibilityInfo.announceForAccessibility(failure.message);
  }
}

async function requestReply(account: Account, message: ChatMessage): Promise<MessageExchange> {
  const { id, conversationId, text, focusItemIds, photoUri } = message;
  const postMessage = (photoUrl: string | null) =>
    account.api.sendRequest('post', '/conversations/{id}/messages', {
      path: { id: conversationId },
      body: { id, text, photoUrl, focusItemIds },
      timeoutMs: MODEL_REQUEST_TIMEOUT_MS,
    });

  if (!photoUri) return postMessage(message.photoUrl);
  if (message.photoUrl) {
    try {
      return await postMessage(message.photoUrl);
    } catch (error) {
      // The server deletes an upload that no message has referenced for a day.
      if (!(error instanceof ApiError && error.fieldErrors.photoUrl)) throw error;
    }
  }
  const photoUrl = await uploadPhoto(account.api, photoUri, 'chat');
  getChatStore(account.storage).getState().recordUpload(id, photoUrl, photoUri);
  return postMessage(photoUrl);
}
