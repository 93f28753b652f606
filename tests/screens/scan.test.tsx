import { act, screen, waitFor } from '@testing-library/react-native';
import { openDiary, scanBarcode, searchFood } from '../support/diaryActions';
import { fillField, pressButton, setOnline } from '../support/screenActions';
import { SERVER_ONLY_BARCODE, UNKNOWN_BARCODE } from '../support/testDiary';

afterEach(() => jest.restoreAllMocks());

function findHeading(name) {
  return screen.findByRole('heading', { name });
}

it('makes one server lookup for a code reported in 30 frames', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  const { platform } = await openDiary();

  await scanBarcode(platform, SERVER_ONLY_BARCODE, { frameCount: 30 });

  await findHeading('Curry Ketchup');
  expect(
    fetchSpy.mock.calls.filter(([url]) =>
      String(url).endsWith('/lookupBarcode'),
    ),
  ).toHaveLength(1);
});

it('shows the offline state for a product that is not on the phone', async () => {
  const { platform } = await openDiary();
  await setOnline(platform, false);

  await scanBarcode(platform, SERVER_ONLY_BARCODE);

  expect(await findHeading("You're offline")).toBeVisible();
});

it('lists the UPC-A and EAN-13 forms of one code as one recent food', async () => {
  const { platform } = await openDiary();
  for (const code of ['898999000022', '0898999000022']) {
    await scanBarcode(platform, code);
    await pressButton('Add to breakfast');
  }

  await pressButton('Add food');

  expect(await screen.findAllByLabelText(/^Add Coconut Water/)).toHaveLength(1);
});

it('ignores a frame with a wrong check digit', async () => {
  const { platform } = await openDiary();

  await scanBarcode(platform, '5010029000017');

  expect(screen.queryByText(/^Barcode \d/)).toBeNull();
  expect(platform.camera.isScanning()).toBe(true);
});

it('looks up a number typed with spaces', async () => {
  await openDiary();
  await pressButton('Scan');

  await pressButton('Type the number');
  fillField('Barcode number', '5 010029 000016');
  await pressButton('Look it up');

  expect(await findHeading('Weetabix')).toBeVisible();
});

it('turns the torch on', async () => {
  const { platform } = await openDiary();
  await pressButton('Scan');

  await pressButton('Turn the torch on');

  expect(platform.camera.isTorchOn()).toBe(true);
});

it('stops the camera in the background', async () => {
  const { platform } = await openDiary();
  await pressButton('Scan');
  await waitFor(() => expect(platform.camera.isScanning()).toBe(true));

  await act(async () => platform.appLifecycle.setState('background'));

  expect(platform.camera.isScanning()).toBe(false);
});

it('offers Settings when the camera permission is denied', async () => {
  const { platform } = await openDiary();
  platform.cameraPermission.setStatus('denied');

  await pressButton('Scan');

  expect(
    await screen.findByRole('button', { name: 'Open Settings' }),
  ).toBeVisible();
});

it('explains that the phone has no camera', async () => {
  const { platform } = await openDiary();
  platform.camera.setAvailable(false);

  await pressButton('Scan');

  expect(await findHeading('No camera available')).toBeVisible();
});

describe('a food added from the label', () => {
  async function createCustomFood() {
    const { platform } = await openDiary();
    await scanBarcode(platform, UNKNOWN_BARCODE);
    await pressButton('Add it from the label');
    const fields = {
      Name: 'Zesty bar',
      Energy: '410',
      Fat: '14',
      Carbs: '60',
      Protein: '9',
    };
    for (const [label, text] of Object.entries(fields)) {
      await act(async () => fillField(label, text));
    }
    await pressButton('Save food');
    await findHeading('Zesty bar');
    return platform;
  }

  it('is found by its barcode', async () => {
    const platform = await createCustomFood();
    await pressButton('Back');

    await scanBarcode(platform, UNKNOWN_BARCODE);

    expect(await findHeading('Zesty bar')).toBeVisible();
  });

  it('is found by search', async () => {
    await createCustomFood();
    await pressButton('Back');

    await searchFood('zesty');

    expect(
      await screen.findByLabelText('Zesty bar, 410 kcal per 100 g'),
    ).toBeOnTheScreen();
  });

  it('can be edited', async () => {
    await createCustomFood();

    await pressButton('Edit this food');
    await act(async () => fillField('Energy', '395'));
    await pressButton('Save food');

    expect(await screen.findByText('395 kcal per 100 g')).toBeVisible();
  });

  it('is not found after it is deleted', async () => {
    const platform = await createCustomFood();
    await pressButton('Edit this food');
    await pressButton('Delete this food');
    await pressButton('Delete food');

    await scanBarcode(platform, UNKNOWN_BARCODE);

    expect(await findHeading('Not found — search instead')).toBeVisible();
  });
});
