import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getEmulatorAdmin } from '../../dev/emulatorAdmin';
import { renderApp } from '../support/renderApp';
import { renderProgress } from '../support/renderProgress';
import {
  fillField,
  pressButton,
  pressTab,
  setOnline,
} from '../support/screenActions';
import { createTestWeighIn } from '../support/testRecords';

const TWO_WEIGH_INS = [
  createTestWeighIn({ date: '2027-02-01', weightKg: 94.2 }),
  createTestWeighIn({ date: '2027-02-26', weightKg: 92.1 }),
];

async function submitWeight(kgText: string) {
  await pressButton('Add weigh-in');
  fillField('Weight', kgText);
  await pressButton('Save weigh-in');
}

it('shows a weigh-in saved offline after a restart', async () => {
  const { platform } = await renderProgress();
  await setOnline(platform, false);
  await submitWeight('92,1');
  await screen.findByText('Weigh-in saved');

  await renderApp({ platform });
  await pressTab('Progress');

  expect(
    await screen.findByLabelText('Weight chart, 1 weigh-in: 92.1 kg on 15 Mar'),
  ).toBeOnTheScreen();
});

it('refuses an implausible weight and keeps the input', async () => {
  await renderProgress();

  await submitWeight('921');

  expect(
    await screen.findByText('Enter a weight between 30 kg and 350 kg'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('921');
});

it('keeps the form when storage rejects the write', async () => {
  const { platform } = await renderProgress();
  await screen.findByText('Your chart starts here');
  await setOnline(platform, false);
  platform.keyValueStorage.setRejectWrites(true);

  await submitWeight('92.1');

  expect(await screen.findByText(/We couldn't save that/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('92.1');
});

it('keeps weightKg when only the date is edited in stones', async () => {
  const weighIn = createTestWeighIn({ weightKg: 92.26 });
  const { patient } = await renderProgress({ weighIns: [weighIn] });
  await pressButton('Weigh-in history');
  await pressButton(/^92\.3 kg/);

  fireEvent.press(screen.getByRole('radio', { name: 'Stones and pounds' }));
  await pressButton('Date, Today');
  await pressButton('10 Mar 2027');
  await pressButton('Save weigh-in');

  const reference = getEmulatorAdmin().firestore.doc(
    `users/${patient.uid}/weighIns/${weighIn.id}`,
  );
  await waitFor(async () =>
    expect((await reference.get()).data()).toMatchObject({
      date: '2027-03-10',
      weightKg: 92.26,
    }),
  );
});

it('does not offer a future date', async () => {
  await renderProgress();
  await pressButton('Add weigh-in');

  await pressButton('Date, Today');

  expect(screen.getByRole('button', { name: '16 Mar 2027' })).toBeDisabled();
});

it('restores a deleted weigh-in with Undo', async () => {
  await renderProgress({ weighIns: [createTestWeighIn()] });
  await pressButton('Weigh-in history');
  await pressButton(/^92\.1 kg/);
  await pressButton('Delete weigh-in');
  await screen.findByText('Your chart starts here');

  await pressButton('Undo');

  expect(
    await screen.findByRole('button', { name: /^92\.1 kg/ }),
  ).toBeOnTheScreen();
});

it('selects the previous point with a screen-reader adjustment', async () => {
  await renderProgress({ weighIns: TWO_WEIGH_INS });
  const chart = await screen.findByLabelText(/^Weight chart, 2 weigh-ins/);

  fireEvent(chart, 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  expect(chart).toHaveAccessibilityValue({ text: '94.2 kg on 1 Feb' });
});
