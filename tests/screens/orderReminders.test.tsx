import { screen, waitFor } from '@testing-library/react-native';
import { getEmulatorAdmin } from '../../dev/emulatorAdmin';
import {
  createFakePlatform,
  type FakePlatform,
} from '../../dev/fakes/fakePlatform';
import { getOrders } from '../../functions/src/orders/orderCollection';
import { renderOrdersTab } from '../support/orderActions';
import { createReorderPatient } from '../support/orderPatients';
import { closeApp, renderApp } from '../support/renderApp';
import { pressButton } from '../support/screenActions';
import { createTestOrder, setTestOpenDate } from '../support/testOrders';
import { createTestPatient } from '../support/testUsers';

/** Opens Orders one minute before 1 July 2027, the open date, begins in the UK. */
async function renderBeforeOpenDate(): Promise<FakePlatform> {
  const patient = await createTestPatient();
  await setTestOpenDate(patient, '2027-07-01');
  const platform = createFakePlatform();
  platform.clock.setNowMs(Date.parse('2027-06-30T22:59:00Z'));
  await renderOrdersTab({ patient, platform });
  await screen.findByText('Thursday 1 July');
  return platform;
}

it('enables Reorder at 00:00 UK time on the open date', async () => {
  const platform = await renderBeforeOpenDate();
  expect(screen.getByRole('button', { name: 'Reorder' })).toBeDisabled();

  platform.clock.setNowMs(Date.parse('2027-06-30T23:00:00Z'));

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Reorder' })).toBeEnabled(),
  );
});

it.each([true, false])(
  'restores exactly one 08:00 reminder at launch when isOnline is %s',
  async isOnline => {
    const platform = await renderBeforeOpenDate();
    await closeApp();
    await platform.reminderScheduler.cancelAllReminders();
    platform.networkMonitor.setOnline(isOnline);

    await renderOrdersTab({ platform });

    await screen.findByText('Thursday 1 July');
    expect(await platform.reminderScheduler.listReminders()).toMatchObject([
      { fireAt: Date.parse('2027-07-01T07:00:00Z') },
    ]);
  },
);

it('requests the notification permission only when the patient asks for a reminder', async () => {
  const { notificationPermission } = await renderBeforeOpenDate();
  expect(await notificationPermission.getStatus()).toBe('undetermined');

  await pressButton('Remind me at 8am');

  expect(await screen.findByText("We'll remind you at 8am")).toBeVisible();
});

it('links to the OS settings after the permission is denied', async () => {
  const { notificationPermission, linkOpener } = await renderBeforeOpenDate();
  notificationPermission.setPromptResult('denied');

  await pressButton('Remind me at 8am');
  await pressButton('Allow reminders in phone settings');

  expect(linkOpener.settingsOpenCount).toBe(1);
});

it('cancels the reviewDone reminder once the app sees the decision', async () => {
  const patient = await createTestPatient();
  const { id } = await createTestOrder(patient, 'in_review');
  const { platform } = await renderOrdersTab({ patient });
  await screen.findByText('Awaiting review');
  expect(await platform.reminderScheduler.listReminders()).toMatchObject([
    { type: 'reviewDone' },
  ]);

  const update = getOrders(getEmulatorAdmin().firestore)
    .doc(id)
    .update({ status: 'approved', reviewedAt: Date.now() });
  await Promise.all([update, screen.findByText('Being packed')]);

  await waitFor(async () =>
    expect(await platform.reminderScheduler.listReminders()).toEqual([]),
  );
});

it('opens Orders when a reminder tap launches the app', async () => {
  const platform = createFakePlatform();
  platform.reminderScheduler.tapReminder('orderOpens');

  await renderApp({ patient: await createReorderPatient(), platform });

  expect(await screen.findByRole('button', { name: 'Reorder' })).toBeVisible();
});
