import { accountSchema, staffMemberSchema } from '@sorrel/domain';
import type { Account, StaffMember } from '@sorrel/domain';
import type {
  CollectionReference,
  DocumentData,
  Firestore,
} from 'firebase-admin/firestore';
import * as v from 'valibot';

/** Returns a collection whose documents are parsed with schema on every read. */
export function getTypedCollection<Model extends DocumentData>(
  firestore: Firestore,
  path: string,
  schema: v.GenericSchema<unknown, Model>,
): CollectionReference<Model> {
  return firestore.collection(path).withConverter<Model>({
    toFirestore: (model: DocumentData) => model,
    fromFirestore: snapshot => v.parse(schema, snapshot.data()),
  });
}

export function getAccounts(
  firestore: Firestore,
): CollectionReference<Account> {
  return getTypedCollection(firestore, 'accounts', accountSchema);
}

export function getStaff(
  firestore: Firestore,
): CollectionReference<StaffMember> {
  return getTypedCollection(firestore, 'staff', staffMemberSchema);
}
