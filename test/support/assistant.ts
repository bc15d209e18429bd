import { randomUUID } from 'node:crypto';

import { HttpError } from './fakeServer';

export const REPLY_TEXT = 'Try **Lime plaster** with:\n- a Snake plant';

/** The conversation and media routes. Each entry of `failures` makes one send throw it. */
export class FakeAssistant {
  conversations = new Map();
  failures = [];
  uploadUrls = [];

  constructor(server) {
    server.on('POST /conversations', ({ body }) => this.addConversation(body.id));
    server.on('GET /conversations', () => ({
      items: [...this.conversations.values()].filter(({ messages }) => messages.length > 0),
      nextCursor: null,
    }));
    server.on('DELETE /conversations/{id}', ({ params }) => void this.conversations.delete(params.id));
    server.on('GET /conversations/{id}/messages', ({ params }) => {
      const { messages, ...conversation } = this.getConversation(params.id);
      return { conversation, items: messages, nextCursor: null };
    });
    server.on('POST /conversations/{id}/messages', ({ params, body }) => {
      if (this.failures.length > 0) throw this.failures.shift();
      return this.addExchange(params.id, body);
    });
    server.on('POST /media', () => {
      this.uploadUrls.push(`/media/${randomUUID()}`);
      return { url: this.uploadUrls.at(-1) };
    });
  }

  getConversation(id) {
    if (!this.conversations.has(id)) throw new HttpError(404, 'not_found', 'Not found');
    return this.conversations.get(id);
  }

  addConversation(id) {
    const updatedAt = new Date().toISOString();
    if (!this.conversations.has(id)) this.conversations.set(id, { id, title: '', updatedAt, messages: [] });
    return this.conversations.get(id);
  }

  addExchange(conversationId, fields) {
    const conversation = this.addConversation(conversationId);
    const message = buildMessage({ conversationId, ...fields });
    const itemRefs = ['lime-plaster', 'snake-plant'];
    const reply = buildMessage({ conversationId, role: 'assistant', text: REPLY_TEXT, itemRefs });
    conversation.title ||= message.text;
    conversation.messages.unshift(reply, message);
    return { conversation, message, reply };
  }
}

export function buildMessage(overrides = {}) {
  return {
    id: randomUUID(),
    conversationId: 'chat-1',
    role: 'user',
    text: 'Which floor?',
    photoUrl: null,
    focusItemIds: [],
    itemRefs: [],
    status: 'sent',
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}
