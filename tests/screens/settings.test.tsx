import { act, screen, waitFor } from '@testing-library/react-native';
import { type FakePlatform } from '../../dev/fakes/fakePlatform';
import { renderApp } from '../support/renderApp';
import { fillField, pressButton, selectRadio } from '../support/screenActions';
import {
  findSwitch,
  pressSwitch,
  renderSettings,
} from '../support/settingsActions';
import { createTestOrder, setTestOpenDate } from '../support/testOrders';
import { readServerProfile, saveServerProfile } from '../support/testProfiles';
import { createTestPatient, type TestUser } from '../support/testUsers';

function waitForServerProfile(patient: TestUser, expected: object) {
  return waitFor(async () =>
    expect(await readServerProfile(patient)).toMatchObject(expected),
  );
}

function waitForReminders(
  { reminderScheduler }: FakePlatform,
  expectedTypes: string[],
) {
  return waitFor(async () => {
    const reminders = await reminderScheduler.listReminders();
    expect(reminders.map(({ type }) => type).sort()).toEqual(expectedTypes);
  });
}

describe('targets', () => {
  async function enterProteinTarget(text: string) {
    await renderSettings();
    await pressButton(/Daily targets/);
    fillField('Protein', text);
  }

  it('shows a saved target on Today', async () => {
    await enterProteinTarget('95 g');

    await pressButton('Save targets');
    await screen.findByText('Tracking');
    await pressButton('Back');

    expect(await screen.findByLabelText(/^Protein.* 95 /)).toBeOnTheScreen();
  });

  it('restores the general figures', async () => {
    const patient = await createTestPatient();
    await saveServerProfile(patient, {
      targets: { proteinG: 110, carbsG: 0, fatG: 60, fibreG: 30 },
    });
    await renderSettings({ patient });
    await pressButton(/Daily targets/);

    await pressButton('Use the general figures');
    await pressButton('Save targets');

    await waitForServerProfile(patient, {
      targets: { proteinG: 50, carbsG: 260, fatG: 70, fibreG: 30 },
    });
  });

  it('names the range for a target above it', async () => {
    await enterProteinTarget('1001');

    await pressButton('Save targets');

    expect(
      await screen.findByText('Enter an amount from 0 to 1,000 g'),
    ).toBeOnTheScreen();
  });

  it('asks before discarding an edit', async () => {
    await enterProteinTarget('95');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('notifications', () => {
  it.each([
    [/^Reminders\./, []],
    [/^Next order opens/, ['reviewDone']],
    [/^Check on an order/, ['orderOpens']],
  ])('turning off %s leaves the reminders %j', async (name, expectedTypes) => {
    const patient = await createTestPatient();
    await createTestOrder(patient, 'in_review', { kind: 'supplements' });
    await setTestOpenDate(patient, '2099-07-01');
    const { platform } = await renderSettings({ patient });
    await waitForReminders(platform, ['orderOpens', 'reviewDone']);

    await pressButton(/Reminders and notifications/);
    await pressSwitch(name);

    await waitForReminders(platform, expectedTypes);
  });

  it('tells the server to stop sending', async () => {
    const { patient } = await renderSettings({ hasPushService: true });

    await pressButton(/Reminders and notifications/);
    await pressSwitch(/^Replies and order updates/);

    await waitForServerProfile(patient, { notificationsEnabled: false });
  });

  it('promises no push notification when pushService is null', async () => {
    await renderSettings({ hasPushService: false });

    await pressButton(/Reminders and notifications/);

    expect(
      screen.getByText(/These don't send a notification/),
    ).toBeOnTheScreen();
  });

  it('links to the OS settings when the permission is denied', async () => {
    const { platform } = await renderSettings();
    platform.notificationPermission.setStatus('denied');

    await pressButton(/Reminders and notifications/);
    await pressButton('Open Settings');

    expect(platform.linkOpener.settingsOpenCount).toBe(1);
  });
});

it('connects the health store', async () => {
  const { platform } = await renderSettings();
  platform.healthStore.generateSteps(3);

  await pressSwitch(/^Apple Health/);
  await pressButton('Continue');

  expect(await findSwitch(/^Apple Health/, true)).toBeOnTheScreen();
});

it('disconnects the health store', async () => {
  const { platform } = await renderSettings();
  platform.healthStore.generateSteps(3);
  await pressSwitch(/^Apple Health/);
  await pressButton('Continue');
  await findSwitch(/^Apple Health/, true);

  await pressSwitch(/^Apple Health/);

  expect(await findSwitch(/^Apple Health/, false)).toBeOnTheScreen();
});

it('saves the weight unit to the account', async () => {
  const { patient } = await renderSettings();

  await selectRadio('Stones and pounds');

  await waitForServerProfile(patient, { weightUnit: 'stone' });
});

it('keeps the previous setting when storage rejects the write', async () => {
  const { platform } = await renderSettings();
  platform.keyValueStorage.setRejectWrites(true);

  await selectRadio('Stones and pounds');

  await screen.findByText(/We couldn't save that/);
  expect(screen.getByRole('radio', { name: 'Kilograms' })).toBeChecked();
});

it('applies the saved appearance before the splash hides', async () => {
  const { platform } = await renderSettings();
  await selectRadio('Dark');
  // The OS does not keep the preference across launches.
  act(() => platform.appearance.setPreference('system'));
  const schemesAtHide: string[] = [];
  platform.splashScreen.hideSplashScreen = async () => {
    schemesAtHide.push(platform.appearance.getColorScheme());
  };

  await renderApp({ platform });

  expect(schemesAtHide).toEqual(['dark']);
});

it("shows a library's license text", async () => {
  await renderSettings();
  await pressButton(/Data sources and licences/);
  await pressButton(/Open-source software/);

  await pressButton(/@babel\/runtime/);

  expect(
    await screen.findByText(/Permission is hereby granted/),
  ).toBeOnTheScreen();
});
