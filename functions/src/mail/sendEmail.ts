import { assertNoBlockedWords } from '@sorrel/domain';
import type { Email, Mailer } from './mailer';

/** Every email goes through this check, whichever Mailer is in use. */
export async function sendEmail(mailer: Mailer, email: Email): Promise<void> {
  assertNoBlockedWords(email.subject);
  assertNoBlockedWords(email.text);
  await mailer.sendEmail(email);
}
