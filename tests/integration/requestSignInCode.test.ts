import { DAY_MS, HOUR_MS } from '@sorrel/domain';
import { expectRefusal } from '../support/expectRefusal';
import { SignInCodeClient } from '../support/SignInCodeClient';
import { createTestPatient, createTestStaff } from '../support/testUsers';

let client: SignInCodeClient;

beforeEach(() => {
  client = new SignInCodeClient();
});

it('emails a 6-digit code', async () => {
  expect(await client.receiveNewCode()).toMatch(/^\d{6}$/);
});

it('answers the same for a patient, a staff member and an unknown address', async () => {
  const patient = await createTestPatient();
  const pharmacist = await createTestStaff('pharmacist');

  const results = await Promise.all([
    new SignInCodeClient(patient.email).requestCode(),
    new SignInCodeClient(pharmacist.email).requestCode(),
    client.requestCode(),
  ]);

  expect(results).toEqual(
    Array(3).fill({ status: 'sent', retryAfterMs: 60_000 }),
  );
});

it('stores neither the code nor the address', async () => {
  const code = await client.receiveNewCode();

  const storedText = JSON.stringify(await client.readHistory());

  expect(storedText).not.toMatch(new RegExp(`\\b${code}\\b`));
  expect(storedText).not.toContain(client.email);
});

it('sends one code a minute, however the address is typed', async () => {
  await client.requestCode();
  client.clock.advanceByMs(59_000);

  const result = await client.requestCode(` ${client.email.toUpperCase()}`);

  expect(result).toEqual({ status: 'cooldown', retryAfterMs: 1000 });
  expect(client.inbox).toHaveLength(1);
});

it('sends one email for concurrent requests', async () => {
  await Promise.allSettled([
    client.requestCode(),
    client.requestCode(),
    client.requestCode(),
  ]);

  expect(client.inbox).toHaveLength(1);
});

it.each([
  [23 * HOUR_MS, 'daily_limit'],
  [DAY_MS, 'sent'],
])(
  'answers an eleventh request after %i ms with %s',
  async (delayMs, status) => {
    await client.receiveNewCode();
    await client.updateHistory({
      issueTimesMs: Array(9).fill(client.clock.getNowMs()),
    });
    await client.receiveNewCode();
    client.clock.advanceByMs(delayMs);

    expect(await client.requestCode()).toMatchObject({ status });
  },
);

it('allows an immediate retry when the mail server fails', async () => {
  jest
    .spyOn(client.mailer, 'sendEmail')
    .mockRejectedValueOnce(new Error('ECONNREFUSED'));
  await expect(client.requestCode()).rejects.toMatchObject({
    reason: 'unreachable',
  });

  expect(await client.requestCode()).toMatchObject({ status: 'sent' });
});

it('allows a caller 60 calls in an hour', async () => {
  await client.setCallCount('requestSignInCode', 59);

  await client.requestCode();

  await expectRefusal(client.requestCode(), 'rate_limited');
});
