import { randomInt } from 'node:crypto';

/** A Royal Mail number that no other test's patient has. */
export function createTestTrackingNumber(): string {
  return `AB${randomInt(100_000_000, 1_000_000_000)}GB`;
}
