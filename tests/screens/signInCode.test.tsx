import { randomUUID } from 'node:crypto';
import { act, screen } from '@testing-library/react-native';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { createFakePlatform } from '../../dev/fakes/fakePlatform';
import { renderApp } from '../support/renderApp';
import { fillField, pressButton } from '../support/screenActions';
import { findTodayTab } from '../support/signInActions';
import { createWrongCode, fetchNewestCode } from '../support/signInCodes';
import { createTestPatient } from '../support/testUsers';

const CODE_LABEL = '6-digit code';

async function openCodeScreen(email = `${randomUUID()}@example.com`) {
  const platform = createFakePlatform({ clock: new FakeClock(Date.now()) });
  await renderApp({ platform });
  fillField('Email', email);
  await pressButton('Email me a code');
  await screen.findByLabelText(CODE_LABEL);
  return { platform, code: await fetchNewestCode(email) };
}

it('signs in as soon as the emailed code is pasted', async () => {
  const { code } = await openCodeScreen((await createTestPatient()).email);

  fillField(CODE_LABEL, `${code.slice(0, 3)} ${code.slice(3)}`);
  await pressButton('Skip introduction');

  expect(await findTodayTab()).toBeOnTheScreen();
});

it('reports and clears a wrong code', async () => {
  const { code } = await openCodeScreen();

  fillField(CODE_LABEL, createWrongCode(code));

  expect(await screen.findByText("That code isn't right")).toBeOnTheScreen();
  expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue('');
});

it('reports a missing account after the correct code', async () => {
  const { code } = await openCodeScreen();

  fillField(CODE_LABEL, code);

  expect(
    await screen.findByText('No account — start on our website'),
  ).toBeOnTheScreen();
});

it('disables resending during the countdown', async () => {
  const { platform } = await openCodeScreen();

  platform.clock.advanceByMs(59_000);

  expect(
    await screen.findByRole('button', { name: 'Send again in 1 second' }),
  ).toBeDisabled();
});

it('offers a new code after a minute', async () => {
  const { platform } = await openCodeScreen();

  platform.clock.advanceByMs(60_000);

  expect(
    await screen.findByRole('button', { name: 'Send a new code' }),
  ).toBeEnabled();
});

it('keeps a code entered offline for when the phone reconnects', async () => {
  const { platform, code } = await openCodeScreen(
    (await createTestPatient()).email,
  );
  act(() => platform.networkMonitor.setOnline(false));
  fillField(CODE_LABEL, code);
  await screen.findByText("You're offline");

  act(() => platform.networkMonitor.setOnline(true));
  await pressButton('Sign in');
  await pressButton('Skip introduction');

  expect(await findTodayTab()).toBeOnTheScreen();
});
