import { randomUUID } from 'node:crypto';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  requestSignInCodeCallable,
  verifySignInCodeCallable,
} from '@sorrel/domain';
import { getEmulatorAdmin } from '../../dev/emulatorAdmin';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { FakeMailer } from '../../dev/functions/FakeMailer';
import { getCodeHistoryReference } from '../../functions/src/signIn/codeHistory';
import { expectRefusal } from '../support/expectRefusal';
import { createWrongCode, getNewestCode } from '../support/signInCodes';
import { createTestServer } from '../support/testServer';
import {
  createTestPatient,
  createTestStaff,
  createTestUser,
  type TestUser,
} from '../support/testUsers';

const { auth, firestore } = getEmulatorAdmin();
const clock = new FakeClock(Date.UTC(2027, 2, 15, 8));
const mailer = new FakeMailer();
const server = createTestServer({ clock, mailer });

let patient: TestUser;
/** Stands in for the IP address, so that each test has its own rate limit. */
let callerId: string;

beforeEach(async () => {
  patient = await createTestPatient();
  callerId = randomUUID();
});

function requestCode(email = patient.email) {
  return server.call(requestSignInCodeCallable, null, { email }, callerId);
}

function verifyCode(code: string, email = patient.email) {
  return server.call(verifySignInCodeCallable, null, { email, code }, callerId);
}

async function receiveNewCode(email = patient.email) {
  clock.advanceByMs(MINUTE_MS);
  await requestCode(email);
  return getNewestCode(mailer.listEmails(), email);
}

async function repeatAction<Result>(
  count: number,
  action: () => Promise<Result>,
) {
  const results: Result[] = [];
  for (let index = 0; index < count; index += 1) {
    results.push(await action());
  }
  return results;
}

async function verifyConcurrently(count: number, code: string) {
  const results = await Promise.allSettled(
    Array.from({ length: count }, () => verifyCode(code)),
  );
  // A transaction that loses every retry is aborted and reveals nothing.
  return results.map(result =>
    result.status === 'fulfilled' ? result.value.status : 'aborted',
  );
}

function listPatientEmails() {
  return mailer.listEmails().filter(({ to }) => to === patient.email);
}

async function readStoredHistory() {
  return (await getCodeHistoryReference(firestore, patient.email).get()).data();
}

describe('requestSignInCode', () => {
  it('emails a 6-digit code', async () => {
    expect(await receiveNewCode()).toMatch(/^\d{6}$/);
  });

  it('answers the same for a patient, a staff member and an unknown address', async () => {
    const { email: staffEmail } = await createTestStaff('pharmacist');
    const addresses = [
      patient.email,
      staffEmail,
      `${randomUUID()}@example.com`,
    ];

    const results = await Promise.all(
      addresses.map(email => requestCode(email)),
    );

    expect(results).toEqual(
      Array(3).fill({ status: 'sent', retryAfterMs: 60_000 }),
    );
  });

  it('stores neither the code nor the address', async () => {
    const code = await receiveNewCode();

    const storedText = JSON.stringify(await readStoredHistory());

    expect(storedText).not.toMatch(new RegExp(`\\b${code}\\b`));
    expect(storedText).not.toContain(patient.email);
  });

  it('sends one code a minute, however the address is typed', async () => {
    await requestCode();
    clock.advanceByMs(59_000);

    const result = await requestCode(` ${patient.email.toUpperCase()}`);

    expect(result).toEqual({ status: 'cooldown', retryAfterMs: 1000 });
    expect(listPatientEmails()).toHaveLength(1);
  });

  it('sends one email for concurrent requests', async () => {
    await Promise.allSettled([requestCode(), requestCode(), requestCode()]);

    expect(listPatientEmails()).toHaveLength(1);
  });

  it.each([
    [23 * HOUR_MS, 'daily_limit'],
    [DAY_MS, 'sent'],
  ])(
    'answers an eleventh request after %i ms with %s',
    async (delayMs, status) => {
      await repeatAction(10, receiveNewCode);
      clock.advanceByMs(delayMs);

      expect(await requestCode()).toMatchObject({ status });
    },
  );

  it('allows an immediate retry when the mail server fails', async () => {
    jest.spyOn(mailer, 'send').mockRejectedValueOnce(new Error('ECONNREFUSED'));
    await expect(requestCode()).rejects.toMatchObject({
      reason: 'unreachable',
    });

    expect(await requestCode()).toMatchObject({ status: 'sent' });
  });

  it('refuses the 61st call of a caller in an hour', async () => {
    await repeatAction(60, () => requestCode(`${randomUUID()}@example.com`));

    await expectRefusal(requestCode(), 'rate_limited');
  });
});

describe('verifySignInCode', () => {
  it('returns a custom token for the correct code', async () => {
    const result = await verifyCode(await receiveNewCode());

    expect(result).toEqual({
      status: 'verified',
      userId: patient.uid,
      customToken: expect.any(String),
    });
  });

  it.each([
    [10 * MINUTE_MS - 1, 'verified'],
    [10 * MINUTE_MS, 'code_expired'],
  ])('answers a code that is %i ms old with %s', async (ageMs, status) => {
    const code = await receiveNewCode();
    clock.advanceByMs(ageMs);

    expect(await verifyCode(code)).toMatchObject({ status });
  });

  it('accepts a code once when it is submitted concurrently', async () => {
    const statuses = await verifyConcurrently(3, await receiveNewCode());

    expect(statuses.filter(status => status === 'verified')).toHaveLength(1);
  });

  it('refuses a code that a newer one replaced', async () => {
    const firstCode = await receiveNewCode();
    await receiveNewCode();

    expect(await verifyCode(firstCode)).toEqual({ status: 'code_incorrect' });
  });

  it.each([
    [4, 'verified'],
    [5, 'code_attempts_exceeded'],
  ])(
    'answers the correct code after %i wrong guesses with %s',
    async (guessCount, status) => {
      const code = await receiveNewCode();
      await repeatAction(guessCount, () => verifyCode(createWrongCode(code)));

      expect(await verifyCode(code)).toMatchObject({ status });
    },
  );

  it('compares only 5 of 8 concurrent guesses', async () => {
    const code = await receiveNewCode();

    const statuses = await verifyConcurrently(8, createWrongCode(code));

    expect(statuses.filter(status => status === 'code_incorrect')).toHaveLength(
      4,
    );
    expect(await readStoredHistory()).toMatchObject({
      activeCode: { attemptCount: 5 },
    });
  });

  it('refuses the correct code after 20 wrong guesses in a day', async () => {
    await repeatAction(5, async () => {
      const wrongCode = createWrongCode(await receiveNewCode());
      await repeatAction(4, () => verifyCode(wrongCode));
    });

    const result = await verifyCode(
      getNewestCode(listPatientEmails(), patient.email),
    );

    expect(result).toEqual({ status: 'daily_limit' });
  });

  it('refuses the 121st call of a caller in an hour', async () => {
    await repeatAction(120, () => verifyCode('000000'));

    await expectRefusal(verifyCode('000000'), 'rate_limited');
  });

  it('refuses a disabled user', async () => {
    await auth.updateUser(patient.uid, { disabled: true });

    expect(await verifyCode(await receiveNewCode())).toEqual({
      status: 'account_disabled',
    });
  });

  describe.each([
    [
      'an unknown address',
      async () => ({ email: `${randomUUID()}@example.com` }),
      'no_account',
    ],
    [
      'a user without an account',
      () => createTestUser('Sam Lee'),
      'no_account',
    ],
    ['a staff member', () => createTestStaff('assistant'), 'staff_account'],
  ])('for %s', (_name, createUser, status) => {
    it(`answers the correct code with ${status}`, async () => {
      const { email } = await createUser();

      expect(await verifyCode(await receiveNewCode(email), email)).toEqual({
        status,
      });
    });

    it('answers a wrong code as it does for a patient', async () => {
      const { email } = await createUser();
      const wrongCode = createWrongCode(await receiveNewCode(email));

      expect(await verifyCode(wrongCode, email)).toEqual({
        status: 'code_incorrect',
      });
    });
  });
});
