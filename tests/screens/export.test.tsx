import { MESSAGE_PAGE_SIZE } from '@sorrel/domain';
import {
  act,
  fireEvent,
  screen,
  waitFor,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';
import { getEmulatorAdmin } from '../../dev/emulatorAdmin';
import {
  createFakePlatform,
  type FakePlatform,
} from '../../dev/fakes/fakePlatform';
import { writeMessages } from '../../dev/seed/messageDocuments';
import { writeSeedRecords } from '../../dev/seed/writeSeedRecords';
import { ORDER_PAGE_SIZE } from '../../src/services/order.service';
import { renderUnlockedApp } from '../support/lockActions';
import { pressButton, setOnline } from '../support/screenActions';
import {
  renderSettings,
  signOutFromSettings,
} from '../support/settingsActions';
import { saveServerEntries } from '../support/testDiary';
import { createTestOrder, setTestOpenDate } from '../support/testOrders';
import { createTestFoodEntry, createTestWeighIn } from '../support/testRecords';
import { createTestPatient } from '../support/testUsers';

async function renderYourData(options?: Parameters<typeof renderSettings>[0]) {
  const app = await renderSettings(options);
  await pressButton(/Your data/);
  return app;
}

async function exportFile({ fileSharer }: FakePlatform, buttonName: RegExp) {
  await fileSharer.deleteSharedFiles();
  await pressButton(buttonName);
  await waitFor(() => expect(fileSharer.getLastSharedFile()).not.toBeNull());
  return fileSharer.getLastSharedFile()?.content ?? '';
}

async function exportAccount(platform: FakePlatform) {
  return JSON.parse(await exportFile(platform, /Everything in your account/));
}

it('exports every part of the account as JSON', async () => {
  const patient = await createTestPatient();
  await saveServerEntries(patient, [createTestFoodEntry()]);
  await setTestOpenDate(patient, '2027-07-01');
  const { platform } = await renderYourData({ patient });

  expect(await exportAccount(platform)).toEqual({
    formatVersion: 1,
    exportedAt: expect.any(String),
    profile: expect.objectContaining({ email: patient.email }),
    account: expect.objectContaining({ name: 'Alex Morgan' }),
    eligibility: expect.objectContaining({ nextOrderOpensOn: '2027-07-01' }),
    orders: [],
    messages: [],
    addresses: [],
    foodEntries: [
      expect.objectContaining({ createdAt: '2027-03-15T08:00:00.000Z' }),
    ],
    customFoods: [],
    favoriteFoods: [],
    weeklyFocus: [],
    habitTicks: [],
    badges: expect.any(Array),
    weighIns: [],
  });
});

it('exports the orders and messages beyond their first pages', async () => {
  const patient = await createTestPatient();
  for (let index = 0; index <= ORDER_PAGE_SIZE; index += 1) {
    await createTestOrder(patient, 'delivered');
  }
  const messages = Array.from(
    { length: MESSAGE_PAGE_SIZE + 1 },
    (_value, index) => ({
      author: 'pharmacist' as const,
      body: `Reply ${index}`,
      sentAt: Date.parse('2026-01-05T10:00Z') + index,
    }),
  );
  await writeMessages(getEmulatorAdmin().firestore, patient.uid, messages);
  const { platform } = await renderYourData({ patient });

  const content = await exportAccount(platform);

  expect(content.orders).toHaveLength(ORDER_PAGE_SIZE + 1);
  expect(content.messages).toHaveLength(MESSAGE_PAGE_SIZE + 1);
});

it('includes an entry that another phone saved after launch', async () => {
  const { patient, platform } = await renderYourData();
  await exportFile(platform, /Food diary/);

  await saveServerEntries(patient, [createTestFoodEntry()]);

  expect(await exportFile(platform, /Food diary/)).toContain(
    '2027-03-15,Breakfast,Porridge oats',
  );
});

it('exports the weigh-ins on this phone while offline', async () => {
  const patient = await createTestPatient();
  await writeSeedRecords(
    getEmulatorAdmin().firestore,
    patient.uid,
    'weighIns',
    [createTestWeighIn()],
  );
  const { platform } = await renderYourData({ patient });
  // An online export completes the first pull.
  await exportFile(platform, /Food diary/);

  await setOnline(platform, false);

  expect(await exportFile(platform, /Weigh-ins/)).toContain('2027-03-15,92.1');
  expect(screen.getAllByText('Needs a connection')).toHaveLength(1);
});

it('offers no export while offline before the first pull', async () => {
  const platform = createFakePlatform();
  platform.networkMonitor.setOnline(false);

  await renderYourData({ platform });

  expect(screen.getAllByText('Needs a connection')).toHaveLength(3);
});

it('reports a file that cannot be written', async () => {
  const { platform } = await renderYourData();
  platform.fileSharer.setResult('error');

  await pressButton(/Food diary/);

  expect(
    await screen.findByText(/We couldn't share your file/),
  ).toBeOnTheScreen();
});

it('deletes the exported file at sign-out', async () => {
  const { platform } = await renderYourData();
  await exportFile(platform, /Food diary/);

  await pressButton('Back');
  await signOutFromSettings();

  expect(platform.fileSharer.getLastSharedFile()).toBeNull();
});

it('holds the share sheet while the lock overlay hides the content', async () => {
  const { platform } = await renderUnlockedApp();
  const { appLifecycle, fileSharer } = platform;
  await pressButton('Settings');
  await pressButton(/Your data/);

  fireEvent.press(screen.getByText('Food diary'));
  act(() => appLifecycle.setState('background'));
  await screen.findByText(/Preparing your file/, { hidden: true });
  await waitForElementToBeRemoved(() =>
    screen.queryByText(/Preparing your file/, { hidden: true }),
  );

  expect(fileSharer.getLastSharedFile()).toBeNull();
  await act(async () => appLifecycle.setState('active'));
  expect(fileSharer.getLastSharedFile()).not.toBeNull();
});
