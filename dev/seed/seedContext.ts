import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

export interface SeedContext {
  auth: Auth;
  firestore: Firestore;
  /** Every seeded date is relative to this instant. */
  nowMs: number;
}

export type Seed = (context: SeedContext) => Promise<void>;
