import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { fillField, pressButton } from '../support/screenActions';
import { findSwitch, pressSwitch } from '../support/settingsActions';
import { findTodayTab, submitCredentials } from '../support/signInActions';
import { readServerProfile, saveServerProfile } from '../support/testProfiles';
import { createTestPatient, type TestUser } from '../support/testUsers';

async function renderIntroduction(patient: TestUser) {
  const { platform } = await renderApp();
  await submitCredentials(patient);
  await screen.findByText('Sorrel is not a medical device');
  return platform;
}

it('does not show again after it is skipped', async () => {
  const platform = await renderIntroduction(await createTestPatient());

  await pressButton('Skip introduction');
  await renderApp({ platform });

  expect(await findTodayTab()).toBeOnTheScreen();
});

it('saves the choices made in its steps', async () => {
  const patient = await createTestPatient();
  await renderIntroduction(patient);

  await pressButton('Next');
  fillField('Protein', '95');
  await pressButton('Next');
  await screen.findByText('Add steps and weight');
  await pressButton('Next');
  await pressSwitch(/^Lock with/);
  await findSwitch(/^Lock with/, true);
  await pressButton('Start using Sorrel');

  await waitFor(async () =>
    expect(await readServerProfile(patient)).toMatchObject({
      targets: { proteinG: 95 },
      faceLockEnabled: true,
    }),
  );
});

it("shows a returning patient's targets on a new phone", async () => {
  const patient = await createTestPatient();
  await saveServerProfile(patient, {
    targets: { proteinG: 110, carbsG: 150, fatG: 60, fibreG: 30 },
  });
  await renderIntroduction(patient);

  await pressButton('Next');

  expect(await screen.findByDisplayValue('110')).toBeOnTheScreen();
});

it('opens the screen of a notification tap afterwards', async () => {
  const platform = await renderIntroduction(await createTestPatient());
  platform.reminderScheduler.tapReminder('orderOpens');

  await pressButton('Skip introduction');

  expect(
    await screen.findByRole('button', { name: 'Orders', selected: true }),
  ).toBeOnTheScreen();
});
