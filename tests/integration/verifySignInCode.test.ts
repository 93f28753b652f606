import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@sorrel/domain';
import { getEmulatorAdmin } from '../../dev/emulatorAdmin';
import { expectRefusal } from '../support/expectRefusal';
import { SignInCodeClient } from '../support/SignInCodeClient';
import { createWrongCode } from '../support/signInCodes';
import {
  createTestPatient,
  createTestStaff,
  createTestUser,
  type TestUser,
} from '../support/testUsers';

let patient: TestUser;
let client: SignInCodeClient;

beforeEach(async () => {
  patient = await createTestPatient();
  client = new SignInCodeClient(patient.email);
});

async function submitWrongGuesses(guessCount: number, correctCode: string) {
  for (let index = 0; index < guessCount; index += 1) {
    await client.verifyCode(createWrongCode(correctCode));
  }
}

async function verifyConcurrently(callCount: number, code: string) {
  const results = await Promise.allSettled(
    Array.from({ length: callCount }, () => client.verifyCode(code)),
  );
  // A transaction that loses every retry is aborted and reveals nothing.
  return results.map(result =>
    result.status === 'fulfilled' ? result.value.status : 'aborted',
  );
}

it('returns a custom token for the correct code', async () => {
  const result = await client.verifyCode(await client.receiveNewCode());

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
  const code = await client.receiveNewCode();
  client.clock.advanceByMs(ageMs);

  expect(await client.verifyCode(code)).toMatchObject({ status });
});

it('accepts a code once when it is submitted concurrently', async () => {
  const statuses = await verifyConcurrently(3, await client.receiveNewCode());

  expect(statuses.filter(status => status === 'verified')).toHaveLength(1);
});

it('refuses a code that a newer one replaced', async () => {
  const firstCode = await client.receiveNewCode();
  await client.receiveNewCode();

  expect(await client.verifyCode(firstCode)).toEqual({
    status: 'code_incorrect',
  });
});

it.each([
  [4, 'verified'],
  [5, 'code_attempts_exceeded'],
])(
  'answers the correct code after %i wrong guesses with %s',
  async (guessCount, status) => {
    const code = await client.receiveNewCode();
    await submitWrongGuesses(guessCount, code);

    expect(await client.verifyCode(code)).toMatchObject({ status });
  },
);

it('compares only 2 of 4 concurrent guesses when 2 attempts remain', async () => {
  const code = await client.receiveNewCode();
  await submitWrongGuesses(3, code);

  const statuses = await verifyConcurrently(4, createWrongCode(code));

  expect(statuses.filter(status => status === 'code_incorrect')).toHaveLength(
    1,
  );
  expect(await client.readHistory()).toMatchObject({
    activeCode: { attemptCount: 5 },
  });
});

it('refuses the correct code after 20 wrong guesses in a day', async () => {
  const firstCode = await client.receiveNewCode();
  await client.updateHistory({
    failedGuessTimesMs: Array(18).fill(client.clock.getNowMs()),
  });
  await submitWrongGuesses(1, firstCode);
  const secondCode = await client.receiveNewCode();
  await submitWrongGuesses(1, secondCode);

  expect(await client.verifyCode(secondCode)).toEqual({
    status: 'daily_limit',
  });
});

it('allows a caller 120 calls in an hour', async () => {
  await client.setCallCount('verifySignInCode', 119);

  await client.verifyCode('000000');

  await expectRefusal(client.verifyCode('000000'), 'rate_limited');
});

it('refuses a disabled user', async () => {
  await getEmulatorAdmin().auth.updateUser(patient.uid, { disabled: true });

  expect(await client.verifyCode(await client.receiveNewCode())).toEqual({
    status: 'account_disabled',
  });
});

describe.each([
  [
    'an unknown address',
    async () => ({ email: `${randomUUID()}@example.com` }),
    'no_account',
  ],
  ['a user without an account', () => createTestUser('Sam Lee'), 'no_account'],
  ['a staff member', () => createTestStaff('assistant'), 'staff_account'],
])('for %s', (_name, createUser, status) => {
  it(`answers the correct code with ${status}`, async () => {
    client = new SignInCodeClient((await createUser()).email);

    expect(await client.verifyCode(await client.receiveNewCode())).toEqual({
      status,
    });
  });

  it('answers a wrong code as it does for a patient', async () => {
    client = new SignInCodeClient((await createUser()).email);
    const wrongCode = createWrongCode(await client.receiveNewCode());

    expect(await client.verifyCode(wrongCode)).toEqual({
      status: 'code_incorrect',
    });
  });
});
