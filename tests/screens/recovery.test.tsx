import { screen } from '@testing-library/react-native';
import type { FakePlatform } from '../../dev/fakes/fakePlatform';
import { AccountStorage } from '../../src/storage/AccountStorage';
import { PhotoLibrary } from '../../src/storage/device/PhotoLibrary';
import { LocalDatabase } from '../../src/storage/LocalDatabase';
import { findEntry, openDiary } from '../support/diaryActions';
import { closeApp, renderApp } from '../support/renderApp';
import { pressButton, pressTab } from '../support/screenActions';
import { submitCredentials } from '../support/signInActions';
import { createTestFoodEntry, TEST_NOW_MS } from '../support/testRecords';

const SYNCED_ENTRY = 'Porridge oats, 100 g';
const UNSYNCED_ENTRY = 'Porridge oats, 53 g';

/** Stored only once their feature has been used. */
const OPTIONAL_VALUE_NAMES = [
  'basket',
  'checkoutDraft',
  'healthCache',
  'messageDraft',
  'messageHistory',
  'orderOverview',
];

/** Returns a closed app with one synced entry, one entry in the outbox and one photo. */
async function createUsedPhone() {
  const { patient, platform } = await openDiary([createTestFoodEntry()]);
  await findEntry(SYNCED_ENTRY);
  await closeApp();

  const { keyValueStorage, photoStore, clock } = platform;
  const database = new LocalDatabase(
    new AccountStorage(keyValueStorage, patient.uid),
    clock,
  );
  await database.runExclusive(() =>
    database.tables.foodEntries.saveRecords([
      createTestFoodEntry({ grams: 53 }),
    ]),
  );
  const library = new PhotoLibrary(
    keyValueStorage,
    photoStore,
    clock,
    patient.uid,
  );
  await library.addPhoto(
    { id: 'photo-1', takenAt: TEST_NOW_MS, note: null },
    'file:///photo.jpg',
  );
  return { patient, platform };
}

async function corruptValuesExceptOutbox(
  { keyValueStorage }: FakePlatform,
  userId: string,
) {
  const keys = [
    ...(await keyValueStorage.getAllKeys()),
    ...OPTIONAL_VALUE_NAMES.map(
      name => `sorrel/accounts/${userId}/v1/values/${name}`,
    ),
  ];
  for (const key of keys.filter(candidate => !candidate.includes('/outbox/'))) {
    await keyValueStorage.setItem(key, '{"truncated');
  }
}

beforeEach(() => {
  // Each corrupt value logs a warning.
  jest.spyOn(console, 'warn').mockImplementation();
});

afterEach(() => jest.restoreAllMocks());

describe('when every value outside the outbox is corrupt', () => {
  beforeEach(async () => {
    const { patient, platform } = await createUsedPhone();
    await corruptValuesExceptOutbox(platform, patient.uid);
    await renderApp({ platform });
    await pressButton('Skip introduction');
  });

  it('shows the synced and the unsynced entry', async () => {
    expect(await findEntry(UNSYNCED_ENTRY)).toBeVisible();
    expect(await findEntry(SYNCED_ENTRY)).toBeVisible();
  });

  it('shows the photo', async () => {
    await pressTab('Progress');

    expect(await screen.findByLabelText(/^Photo from/)).toBeVisible();
  });

  it('opens Messages with an empty draft', async () => {
    await pressTab('Messages');

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('');
  });
});

it.each(['sorrel.session', 'firebase:authUser'])(
  'keeps the outbox for the next sign-in when %s is corrupt',
  async keyPrefix => {
    const { patient, platform } = await createUsedPhone();
    const { secureStorage } = platform;
    const [key] = secureStorage
      .listKeys()
      .filter(candidate => candidate.startsWith(keyPrefix));
    await secureStorage.setItem(key, '{"truncated');

    await renderApp({ platform });
    await screen.findByLabelText('Password');
    await submitCredentials(patient);

    expect(await findEntry(UNSYNCED_ENTRY)).toBeVisible();
  },
);

it('tells the patient when a mutation in the outbox is corrupt', async () => {
  const { patient, platform } = await createUsedPhone();
  await platform.keyValueStorage.setItem(
    `sorrel/accounts/${patient.uid}/v1/outbox/foodEntries/corrupt`,
    '{"truncated',
  );

  await renderApp({ platform });

  expect(
    await screen.findByText("A recent change couldn't be read"),
  ).toBeVisible();
});

describe('Try again on the error screen', () => {
  beforeEach(() => {
    // React logs the error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation();
  });

  it('recovers from a render error with the outbox intact', async () => {
    const { platform } = await createUsedPhone();
    const fault = jest
      .spyOn(platform.appLifecycle, 'getState')
      .mockImplementation(() => {
        throw new Error('injected render error');
      });
    await renderApp({ platform });
    await screen.findByText('Something went wrong');
    fault.mockRestore();

    await pressButton('Try again');

    expect(await findEntry(UNSYNCED_ENTRY)).toBeVisible();
  });

  it('recovers from a storage read error with the outbox intact', async () => {
    const { platform } = await createUsedPhone();
    const fault = jest
      .spyOn(platform.keyValueStorage, 'getMany')
      .mockRejectedValue(new Error('disk I/O error'));
    await renderApp({ platform });
    await screen.findByText('Something went wrong');
    fault.mockRestore();

    await pressButton('Try again');

    expect(await findEntry(UNSYNCED_ENTRY)).toBeVisible();
  });
});
