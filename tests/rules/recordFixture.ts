import type { RecordType } from '@sorrel/domain';
import { doc, setDoc } from 'firebase/firestore';
import { encodeVersion } from '../../src/services/recordDocuments';
import type { RulesClient } from '../support/rulesEnvironment';
import { createTestRecords, TEST_NOW_MS } from '../support/testRecords';

/** Writes one valid document, with `fields` overriding its fields. */
interface RecordFixture {
  path: string;
  writeRecord(client: RulesClient, fields?: object): Promise<void>;
  writeTombstone(client: RulesClient, fields?: object): Promise<void>;
}

function getDocumentPath(type: RecordType, userId: string, id: string): string {
  switch (type) {
    case 'profile':
      return `users/${userId}`;
    case 'messages':
      return `threads/${userId}/messages/${id}`;
    default:
      return `users/${userId}/${type}/${id}`;
  }
}

export function createRecordFixture(
  type: RecordType,
  owner: RulesClient,
  id?: string,
): RecordFixture {
  const record = createTestRecords(owner.uid)[type];
  const version = {
    id: id ?? record.id,
    partition: '2027-03',
    updatedAt: TEST_NOW_MS,
  };
  const path = getDocumentPath(type, owner.uid, version.id);
  const recordData = encodeVersion(type, owner.uid, { ...version, record });
  const tombstoneData = encodeVersion(type, owner.uid, {
    ...version,
    record: null,
  });
  return {
    path,
    writeRecord: (client, fields) =>
      setDoc(doc(client.firestore, path), { ...recordData, ...fields }),
    writeTombstone: (client, fields) =>
      setDoc(doc(client.firestore, path), { ...tombstoneData, ...fields }),
  };
}
