import { randomUUID } from 'node:crypto';
import {
  MINUTE_MS,
  requestSignInCodeCallable,
  verifySignInCodeCallable,
} from '@sorrel/domain';
import { FakeClock } from '../../dev/fakes/FakeClock';
import type { Email } from '../../functions/src/mail/mailer';
import {
  getCallCounter,
  type RateLimitedFunctionName,
} from '../../functions/src/signIn/callerRateLimit';
import {
  getCodeHistoryReference,
  type CodeHistory,
} from '../../functions/src/signIn/codeHistory';
import { getNewestCode } from './signInCodes';
import { createTestServer } from './testServer';

/** Calls the sign-in code handlers for one address, with its own clock, inbox and rate limit. */
export class SignInCodeClient {
  readonly clock = new FakeClock(Date.UTC(2027, 2, 15, 8));
  /** Newest first. */
  readonly inbox: Email[] = [];
  readonly mailer = {
    sendEmail: async (email: Email) => {
      this.inbox.unshift(email);
    },
  };
  private readonly ipAddress = randomUUID();
  private readonly server = createTestServer({
    clock: this.clock,
    mailer: this.mailer,
  });
  private readonly firestore = this.server.dependencies.firestore;

  constructor(readonly email = `${randomUUID()}@example.com`) {}

  requestCode(email = this.email) {
    return this.server.call(
      requestSignInCodeCallable,
      null,
      { email },
      this.ipAddress,
    );
  }

  verifyCode(code: string) {
    return this.server.call(
      verifySignInCodeCallable,
      null,
      { email: this.email, code },
      this.ipAddress,
    );
  }

  async receiveNewCode() {
    this.clock.advanceByMs(MINUTE_MS);
    await this.requestCode();
    return getNewestCode(this.inbox, this.email);
  }

  async readHistory() {
    return (
      await getCodeHistoryReference(this.firestore, this.email).get()
    ).data();
  }

  /** Requires an earlier code request. */
  async updateHistory(fields: Partial<CodeHistory>) {
    await getCodeHistoryReference(this.firestore, this.email).update(fields);
  }

  async setCallCount(functionName: RateLimitedFunctionName, callCount: number) {
    await getCallCounter(
      this.firestore,
      functionName,
      this.ipAddress,
      this.clock.getNowMs(),
    ).set({ callCount });
  }
}
