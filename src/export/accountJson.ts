import { formatIsoTimestamp, RECORD_TYPES, type Message } from '@sorrel/domain';
import type { PharmacyRecords } from '../services/export.service';
import type { RecordStore } from '../sync/RecordStore';

const FORMAT_VERSION = 1;

/** Every instant in a record is epoch milliseconds in a field that ends in "At". */
function replaceInstant(key: string, value: unknown): unknown {
  return key.endsWith('At') && typeof value === 'number'
    ? formatIsoTimestamp(value)
    : value;
}

async function listUnsentMessages(
  recordStore: RecordStore,
  serverMessages: Message[],
): Promise<Message[]> {
  const serverIds = new Set(serverMessages.map(message => message.id));
  const localMessages = await recordStore.readRecords('messages');
  return localMessages.filter(message => !serverIds.has(message.id));
}

/** Combines pharmacyRecords with every record in recordStore, unsynced changes included. */
export async function createAccountJson(
  recordStore: RecordStore,
  pharmacyRecords: PharmacyRecords,
  exportedAt: number,
): Promise<string> {
  const { messages } = pharmacyRecords;
  const [profile = recordStore.defaultProfile] =
    await recordStore.readRecords('profile');
  const content: Record<string, unknown> = {
    formatVersion: FORMAT_VERSION,
    exportedAt,
    profile,
    ...pharmacyRecords,
    messages: [
      ...messages,
      ...(await listUnsentMessages(recordStore, messages)),
    ],
  };
  for (const type of RECORD_TYPES) {
    if (type !== 'profile' && type !== 'messages') {
      content[type] = await recordStore.readRecords(type);
    }
  }
  return JSON.stringify(content, replaceInstant, 2);
}
