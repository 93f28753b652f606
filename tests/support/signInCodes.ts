import { fetchFakeInbox, findSignInCode } from '../../dev/mail/fakeInbox';
import { readPorts } from '../../dev/nodeEnvironment';
import type { Email } from '../../functions/src/mail/mailer';

export function getNewestCode(inbox: Email[], address: string): string {
  const email = inbox.find(({ to }) => to === address);
  const code = email && findSignInCode(email);
  if (!code) {
    throw new Error(`inbox has no sign-in code for ${address}`);
  }
  return code;
}

/** Returns the newest code that the emulated function sent to `address`. */
export async function fetchNewestCode(address: string): Promise<string> {
  return getNewestCode(await fetchFakeInbox(readPorts()), address);
}

export function createWrongCode(code: string): string {
  return code === '246810' ? '135791' : '246810';
}
