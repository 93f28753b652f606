import {
  countUnreadReplies,
  MESSAGE_PAGE_SIZE,
  type Message,
} from '@sorrel/domain';
import { waitFor } from '@testing-library/react-native';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { FakeKeyValueStorage } from '../../dev/fakes/FakeKeyValueStorage';
import { FakeNetworkMonitor } from '../../dev/fakes/FakeNetworkMonitor';
import { MESSAGE_HISTORY_VALUE } from '../storage/messageValues';
import { createValueStore } from '../storage/valueStore';
import { MessageFeed } from './MessageFeed';
import type { MessageServer } from './messageServer';

/** Holds unread replies whose sentAt is 1 to replyCount. */
class FakeMessageServer implements MessageServer {
  readCount = 0;
  isReachable = true;
  readonly receiptIds: string[] = [];
  private readonly messages: Message[];

  constructor(replyCount: number) {
    this.messages = Array.from({ length: replyCount }, (_, index) => ({
      id: `reply-${index + 1}`,
      sentAt: index + 1,
      readAt: null,
      body: 'Of course',
      sender: 'pharmacy',
      senderRole: 'pharmacist',
      userId: 'user-1',
      threadId: 'user-1',
    }));
  }

  subscribeToLatestMessages(
    startMs: number,
    onMessages: (messages: Message[]) => void,
  ) {
    onMessages(this.readNewestPage(startMs, Infinity));
    return () => undefined;
  }

  async fetchMessagePage(endMs: number | null) {
    if (!this.isReachable) {
      throw new Error('server is unreachable');
    }
    return this.readNewestPage(0, endMs ?? Infinity);
  }

  async markRepliesRead(messageIds: string[]) {
    this.receiptIds.push(...messageIds);
  }

  private readNewestPage(startMs: number, endMs: number) {
    const page = this.messages
      .filter(({ sentAt }) => sentAt >= startMs && sentAt <= endMs)
      .slice(-MESSAGE_PAGE_SIZE);
    this.readCount += page.length;
    return page;
  }
}

let storage: FakeKeyValueStorage;
let networkMonitor: FakeNetworkMonitor;

beforeEach(() => {
  storage = new FakeKeyValueStorage();
  networkMonitor = new FakeNetworkMonitor();
});

async function launchFeed(server: MessageServer) {
  const cache = createValueStore(storage, 'user-1', MESSAGE_HISTORY_VALUE);
  const feed = new MessageFeed({
    server,
    cache,
    networkMonitor,
    clock: new FakeClock(),
  });
  const stopFeed = feed.startFeed();
  await waitFor(() => expect(feed.store.getState().isCacheRestored).toBe(true));
  return { feed, stopFeed, getHistory: () => feed.store.getState().history };
}

async function fillCache(replyCount: number) {
  const { stopFeed } = await launchFeed(new FakeMessageServer(replyCount));
  await waitFor(async () => expect(await storage.getAllKeys()).toHaveLength(1));
  stopFeed();
}

describe('MessageFeed', () => {
  it('reads 5 of 1,000 messages at a launch with nothing new', async () => {
    await fillCache(1000);
    const server = new FakeMessageServer(1000);

    await launchFeed(server);

    expect(server.readCount).toBe(5);
  });

  it('pages back to the first message without gaps or repeats', async () => {
    const { feed, getHistory } = await launchFeed(new FakeMessageServer(70));

    await feed.loadOlderMessages();
    await feed.loadOlderMessages();

    expect(getHistory().messages.map(message => message.sentAt)).toEqual(
      Array.from({ length: 70 }, (_, index) => index + 1),
    );
    expect(getHistory().hasOlderMessages).toBe(false);
  });

  it('fetches one page for two concurrent requests', async () => {
    const server = new FakeMessageServer(100);
    const { feed } = await launchFeed(server);

    await Promise.all([feed.loadOlderMessages(), feed.loadOlderMessages()]);

    expect(server.readCount).toBe(60);
  });

  it('reports a page that failed to load', async () => {
    const server = new FakeMessageServer(70);
    const { feed } = await launchFeed(server);
    server.isReachable = false;

    await feed.loadOlderMessages();

    expect(feed.store.getState().olderPageStatus).toBe('failed');
  });

  it('clears the unread count offline', async () => {
    const { feed, getHistory } = await launchFeed(new FakeMessageServer(2));
    networkMonitor.setOnline(false);

    feed.markMessagesDisplayed();

    expect(countUnreadReplies(getHistory())).toBe(0);
  });

  it('sends the receipts of replies read offline after reconnecting', async () => {
    const server = new FakeMessageServer(2);
    const { feed } = await launchFeed(server);
    networkMonitor.setOnline(false);
    feed.markMessagesDisplayed();

    networkMonitor.setOnline(true);

    expect(server.receiptIds).toEqual(['reply-1', 'reply-2']);
  });

  it('does not write the cache after it is stopped', async () => {
    const { feed, stopFeed } = await launchFeed(new FakeMessageServer(70));
    stopFeed();
    await storage.removeMany(await storage.getAllKeys());

    await feed.loadOlderMessages();

    expect(await storage.getAllKeys()).toEqual([]);
  });
});
