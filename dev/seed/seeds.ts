import { seedAuthUsers } from './authUsers.seed';
import { seedMessages } from './messages.seed';
import type { Seed } from './seedContext';

/** The seeds run in this order, on empty emulators. */
export const SEEDS: Seed[] = [seedAuthUsers, seedMessages];
