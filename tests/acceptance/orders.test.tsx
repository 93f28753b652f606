import { screen } from '@testing-library/react-native';
import { createFakePlatform } from '../../dev/fakes/fakePlatform';
import { openReorderPayment, renderOrdersTab } from '../support/orderActions';
import { createReorderPatient } from '../support/orderPatients';
import { setTestOpenDate } from '../support/testOrders';
import { createTestPatient } from '../support/testUsers';

it('acceptance 8: Reorder is disabled and a generic reminder exists for 08:00 when the open date is tomorrow', async () => {
  const patient = await createTestPatient();
  await setTestOpenDate(patient, '2027-07-01');
  const platform = createFakePlatform();
  platform.clock.setNowMs(Date.parse('2027-06-30T12:00:00+01:00'));

  await renderOrdersTab({ patient, platform });

  expect(await screen.findByRole('button', { name: 'Reorder' })).toBeDisabled();
  expect(screen.getByText('Thursday 1 July')).toBeVisible();
  expect(await platform.reminderScheduler.listReminders()).toEqual([
    {
      id: 'orderOpens',
      type: 'orderOpens',
      fireAt: Date.parse('2027-07-01T08:00:00+01:00'),
      text: 'Your next order is ready to place',
    },
  ]);
});

it('acceptance 9: a missing postcode blocks payment and is listed', async () => {
  await renderOrdersTab({
    patient: await createReorderPatient({ postcode: '' }),
  });

  await openReorderPayment();

  expect(screen.getByRole('button', { name: 'Pay £149.00' })).toBeDisabled();
  expect(
    screen.getByText('We need 1 more detail before you pay'),
  ).toBeVisible();
  expect(
    screen.getByRole('button', { name: 'Add your postcode' }),
  ).toBeVisible();
});
