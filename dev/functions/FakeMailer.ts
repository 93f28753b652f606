import { appendFileSync, existsSync, mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as v from 'valibot';
import type { Email, Mailer } from '../../functions/src/mail/mailer';
import { fakeInboxSchema } from '../mail/fakeInbox';
import { STATE_DIRECTORY } from './stateDirectory';

const INBOX_PATH = join(STATE_DIRECTORY, 'inbox.jsonl');

/** Records emails in a file, which every function's process can read. */
export class FakeMailer implements Mailer {
  async sendEmail(email: Email): Promise<void> {
    mkdirSync(STATE_DIRECTORY, { recursive: true });
    appendFileSync(INBOX_PATH, `${JSON.stringify(email)}\n`);
  }

  /** Returns the emails, newest first. */
  listEmails(): Email[] {
    if (!existsSync(INBOX_PATH)) {
      return [];
    }
    const lines = readFileSync(INBOX_PATH, 'utf8').split('\n').filter(Boolean);
    return v.parse(
      fakeInboxSchema,
      lines.reverse().map(line => JSON.parse(line)),
    );
  }
}
