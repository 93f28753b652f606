import type { Message } from '../records';
import {
  countUnreadReplies,
  EMPTY_MESSAGE_HISTORY,
  getLiveQueryStartMs,
  listPendingReceiptIds,
  mergeLatestMessages,
  prependOlderMessages,
  trimMessageHistory,
} from './messageHistory';
import type { MessageHistory } from './messageHistory';

/** Creates one message for each sentAt from firstMs to lastMs. */
function createMessages(
  firstMs: number,
  lastMs: number,
  overrides: Partial<Message> = {},
): Message[] {
  return Array.from({ length: lastMs - firstMs + 1 }, (_, index) => ({
    id: `message-${firstMs + index}`,
    userId: 'user-1',
    threadId: 'user-1',
    sender: 'patient',
    senderRole: null,
    body: 'Hello',
    sentAt: firstMs + index,
    readAt: null,
    ...overrides,
  }));
}

function createHistory(
  messages: Message[],
  overrides: Partial<MessageHistory> = {},
): MessageHistory {
  return { ...EMPTY_MESSAGE_HISTORY, hasLoaded: true, messages, ...overrides };
}

describe('getLiveQueryStartMs', () => {
  it('starts at the fifth newest cached message', () => {
    expect(getLiveQueryStartMs(createHistory(createMessages(1, 100)))).toBe(96);
  });

  it('starts at 0 without cached messages', () => {
    expect(getLiveQueryStartMs(EMPTY_MESSAGE_HISTORY)).toBe(0);
  });
});

describe('mergeLatestMessages', () => {
  it.each([
    [29, false],
    [30, true],
  ])(
    'after a first result of %i sets hasOlderMessages to %s',
    (count, expected) => {
      const merged = mergeLatestMessages(
        EMPTY_MESSAGE_HISTORY,
        createMessages(1, count),
      );

      expect(merged.hasOlderMessages).toBe(expected);
    },
  );

  it('joins an overlapping result without duplicates', () => {
    const merged = mergeLatestMessages(
      createHistory(createMessages(1, 10)),
      createMessages(6, 12),
    );

    expect(merged).toEqual(createHistory(createMessages(1, 12)));
  });

  it('removes the returned messages from outgoingIds', () => {
    const history = createHistory([], {
      outgoingIds: ['message-1', 'message-2'],
    });

    expect(
      mergeLatestMessages(history, createMessages(1, 1)).outgoingIds,
    ).toEqual(['message-2']);
  });

  it('restarts paging when the result does not overlap the cache', () => {
    const merged = mergeLatestMessages(
      createHistory(createMessages(1, 10)),
      createMessages(21, 50),
    );

    expect(merged).toEqual(
      createHistory(createMessages(21, 50), { hasOlderMessages: true }),
    );
  });

  it('marks an earlier message read when a later one from its sender is', () => {
    const merged = mergeLatestMessages(
      createHistory(createMessages(1, 7)),
      createMessages(3, 7, { readAt: 20 }),
    );

    expect(merged.messages).toEqual(createMessages(1, 7, { readAt: 20 }));
  });

  it("leaves an earlier message unread when only the other sender's is read", () => {
    const replies = createMessages(2, 6, { sender: 'pharmacy', readAt: 20 });
    const history = createHistory([...createMessages(1, 1), ...replies]);

    expect(mergeLatestMessages(history, replies)).toEqual(history);
  });
});

describe('prependOlderMessages', () => {
  it('keeps paging after a full page, without repeating its last message', () => {
    const history = createHistory(createMessages(40, 45));

    expect(prependOlderMessages(history, createMessages(11, 40))).toEqual(
      createHistory(createMessages(11, 45), { hasOlderMessages: true }),
    );
  });

  it('ends paging after a short page', () => {
    const history = createHistory(createMessages(4, 9), {
      hasOlderMessages: true,
    });

    expect(
      prependOlderMessages(history, createMessages(1, 4)).hasOlderMessages,
    ).toBe(false);
  });
});

describe('trimMessageHistory', () => {
  it('keeps the newest 100 messages and resumes paging', () => {
    expect(trimMessageHistory(createHistory(createMessages(1, 130)))).toEqual(
      createHistory(createMessages(31, 130), { hasOlderMessages: true }),
    );
  });
});

describe('read state', () => {
  const history = createHistory(
    [
      ...createMessages(1, 1, { sender: 'pharmacy', readAt: 2 }),
      ...createMessages(2, 4, { sender: 'pharmacy' }),
      ...createMessages(5, 5),
    ],
    { displayedUntil: 2 },
  );

  it('counts only replies that have not been displayed', () => {
    expect(countUnreadReplies(history)).toBe(2);
  });

  it('lists a receipt for each displayed reply without readAt', () => {
    expect(listPendingReceiptIds(history)).toEqual(['message-2']);
  });
});
