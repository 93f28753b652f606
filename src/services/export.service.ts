import {
  accountSchema,
  eligibilitySchema,
  type Eligibility,
  type Message,
  type Order,
} from '@sorrel/domain';
import { doc, getDocFromServer, type Firestore } from 'firebase/firestore';
import * as v from 'valibot';
import { FirestoreMessageServer } from './message.service';
import { fetchOrderPage, type OrderPage } from './order.service';

// searchTokens is an index of the name and email.
const exportedAccountSchema = v.omit(accountSchema, ['searchTokens']);

/** The part of an account that the phone holds no complete copy of. */
export interface PharmacyRecords {
  account: v.InferOutput<typeof exportedAccountSchema>;
  eligibility: Eligibility | null;
  orders: Order[];
  messages: Message[];
}

async function fetchAllOrders(
  firestore: Firestore,
  userId: string,
): Promise<Order[]> {
  const orders: Order[] = [];
  let cursor: OrderPage['nextCursor'] = null;
  do {
    const page = await fetchOrderPage(firestore, userId, cursor);
    orders.push(...page.orders);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return orders;
}

/** Rejects when the server is unreachable. */
export async function fetchPharmacyRecords(
  firestore: Firestore,
  userId: string,
): Promise<PharmacyRecords> {
  const [account, eligibility, orders, messages] = await Promise.all([
    getDocFromServer(doc(firestore, 'accounts', userId)),
    getDocFromServer(doc(firestore, 'eligibility', userId)),
    fetchAllOrders(firestore, userId),
    new FirestoreMessageServer(firestore, userId).fetchAllMessages(),
  ]);
  return {
    account: v.parse(exportedAccountSchema, account.data()),
    eligibility: v.parse(
      v.nullable(eligibilitySchema),
      eligibility.data() ?? null,
    ),
    orders,
    messages,
  };
}
