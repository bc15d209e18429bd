import { countExcessCharacters, mergeConversations, mergeMessages } from '@/domain/chat';

import { buildMessage } from '../support/assistant';

const getIds = (items) => items.map(({ id }) => id);

describe('mergeMessages', () => {
  const history = [buildMessage({ id: 'newer' }), buildMessage({ id: 'older', status: 'failed' })];

  it('puts messages that the server lacks first, newest first', () => {
    const outbox = [
      buildMessage({ id: 'a', status: 'failed' }),
      buildMessage({ id: 'b', status: 'sending' }),
    ];

    expect(getIds(mergeMessages(history, outbox))).toEqual(['b', 'a', 'newer', 'older']);
  });

  it('moves a stored message to the front while it is retried', () => {
    const outbox = [buildMessage({ id: 'older', status: 'sending' })];

    expect(getIds(mergeMessages(history, outbox))).toEqual(['older', 'newer']);
  });

  it('keeps the position of a stored failed message and adds its local fields', () => {
    const outbox = [buildMessage({ id: 'older', status: 'failed', photoUri: 'file:///room.jpg' })];

    expect(mergeMessages(history, outbox)).toEqual([history[0], outbox[0]]);
  });
});

describe('mergeConversations', () => {
  it('lists a conversation that exists only in the outbox once, titled by its first message', () => {
    const outbox = ['First', 'Second'].map((text) => buildMessage({ text, status: 'failed' }));

    expect(mergeConversations([{ id: 'stored', title: 'Stored' }], outbox)).toMatchObject([
      { id: 'chat-1', title: 'First', hasFailedMessage: true },
      { id: 'stored', hasFailedMessage: false },
    ]);
  });
});

describe('countExcessCharacters', () => {
  it('counts code points and ignores surrounding spaces', () => {
    expect(countExcessCharacters(` ${'🌿'.repeat(2000)} `)).toBe(0);
    expect(countExcessCharacters('🌿'.repeat(2003))).toBe(3);
  });
});
