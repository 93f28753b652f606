import {
  addDaysToDate,
  getUkDate,
  getUkTimestampMs,
  HOUR_MS,
  isWithinServiceHours,
  MINUTE_MS,
} from '@sorrel/domain';
import { refreshThread } from '../../functions/src/messages/refreshThread';
import { PATIENT_LOGINS } from '../testLogins';
import { writeMessages } from './messageDocuments';
import type { SeedMessage } from './messageDocuments';
import type { SeedContext } from './seedContext';

/** Returns 09:00 on the last service day before date. */
function getPreviousOpeningMs(date: string): number {
  const previousDate = addDaysToDate(date, -1);
  const openingMs = getUkTimestampMs(previousDate, 9);
  return isWithinServiceHours(openingMs)
    ? openingMs
    : getPreviousOpeningMs(previousDate);
}

function createMessagesByUserId(nowMs: number): Record<string, SeedMessage[]> {
  const openingMs = getPreviousOpeningMs(getUkDate(nowMs));
  const earlierOpeningMs = getPreviousOpeningMs(getUkDate(openingMs));
  return {
    [PATIENT_LOGINS.established.uid]: [
      {
        author: 'patient',
        body: 'Could my next delivery go to my work address?',
        sentAt: earlierOpeningMs + 14 * MINUTE_MS,
      },
      {
        author: 'pharmacist',
        body: 'Of course. Choose it at step 2 when you reorder. Someone will need to be there to take the parcel.',
        sentAt: earlierOpeningMs + 32 * MINUTE_MS,
      },
      {
        author: 'patient',
        body: 'Perfect, thank you. Is the box plain?',
        sentAt: openingMs + 95 * MINUTE_MS,
      },
      {
        author: 'assistant',
        body: "It is. Nothing on the outside says what's in it or who sent it.",
        sentAt: openingMs + 118 * MINUTE_MS,
        isUnread: true,
      },
    ],
    [PATIENT_LOGINS.reorderTomorrow.uid]: [
      {
        author: 'patient',
        body: "I'm away from the end of next week. Can my next order arrive before then?",
        sentAt: nowMs - 5 * HOUR_MS,
        isUnread: true,
      },
    ],
    [PATIENT_LOGINS.rejectedOrder.uid]: [
      {
        author: 'patient',
        body: "I saw that my order wasn't approved. What do you need from me?",
        sentAt: nowMs - 40 * MINUTE_MS,
        isUnread: true,
      },
    ],
  };
}

export async function seedMessages({
  firestore,
  nowMs,
}: SeedContext): Promise<void> {
  for (const [userId, messages] of Object.entries(
    createMessagesByUserId(nowMs),
  )) {
    await writeMessages(firestore, userId, messages);
    await refreshThread(firestore, userId);
  }
}
