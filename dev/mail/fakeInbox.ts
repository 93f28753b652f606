import * as v from 'valibot';
import type { Email } from '../../functions/src/mail/mailer';
import { getFunctionUrl } from '../functionUrl';
import type { Ports } from '../ports';

export const fakeInboxSchema = v.array(
  v.object({ to: v.string(), subject: v.string(), text: v.string() }),
);

/** Returns the emails that the emulated functions have sent, newest first. */
export async function fetchFakeInbox(
  ports: Ports,
  sendRequest: (url: string) => Promise<Response> = fetch,
): Promise<Email[]> {
  const response = await sendRequest(getFunctionUrl(ports, 'listFakeEmails'));
  return v.parse(fakeInboxSchema, await response.json());
}

export function findSignInCode(email: Email): string | null {
  return email.text.match(/^\d+$/m)?.[0] ?? null;
}
