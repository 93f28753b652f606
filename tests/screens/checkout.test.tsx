import { createDefaultProfile, HOUR_MS } from '@sorrel/domain';
import { screen } from '@testing-library/react-native';
import { getEmulatorAdmin } from '../../dev/emulatorAdmin';
import {
  answerCheckInQuestions,
  findOrderConfirmation,
  openReorderPayment,
  renderOrdersTab,
} from '../support/orderActions';
import { createReorderPatient } from '../support/orderPatients';
import { fillField, pressButton, selectRadio } from '../support/screenActions';
import { createTestOrder, listServerOrders } from '../support/testOrders';

describe('check-in', () => {
  it('preselects no answer', async () => {
    await renderOrdersTab({ patient: await createReorderPatient() });

    await pressButton('Reorder');

    expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(12);
  });

  it('keeps its answers after a restart', async () => {
    const { platform } = await renderOrdersTab({
      patient: await createReorderPatient(),
    });
    await pressButton('Reorder');
    await selectRadio('Side effects: Yes');
    fillField('Describe your side effects', 'Mild nausea');

    await renderOrdersTab({ platform });
    await pressButton('Reorder');

    expect(screen.getByDisplayValue('Mild nausea')).toBeVisible();
  });

  it('blocks payment once the confirmed answers are over a day old', async () => {
    const patient = await createReorderPatient();
    await createTestOrder(patient, 'awaiting_payment');
    const { platform } = await renderOrdersTab({ patient });
    await pressButton('Finish and pay');
    await pressButton('Confirm and continue');
    await pressButton('Continue');
    await screen.findByRole('button', { name: 'Pay £149.00', disabled: false });

    platform.clock.setNowMs(Date.now() + 25 * HOUR_MS);

    await screen.findByText('Not finished');
    expect(screen.getByRole('button', { name: 'Pay £149.00' })).toBeDisabled();
  });

  it('opens from a missing field and returns to payment', async () => {
    await renderOrdersTab({ patient: await createReorderPatient() });
    await pressButton('Reorder');
    answerCheckInQuestions();
    await pressButton('Continue');
    await pressButton('Skip for now');
    await pressButton('Continue');

    await pressButton('Add your current weight');
    fillField('Your current weight', '90');
    await pressButton('Done');

    expect(
      await screen.findByRole('button', { name: 'Pay £149.00' }),
    ).toBeEnabled();
  });

  it("asks to confirm a resumed order's answers, in the profile's weight unit", async () => {
    const patient = await createReorderPatient();
    await createTestOrder(patient, 'awaiting_payment');
    const profile = createDefaultProfile({
      id: patient.uid,
      email: patient.email,
      displayName: patient.name,
      createdAt: Date.now(),
    });
    await getEmulatorAdmin()
      .firestore.doc(`users/${patient.uid}`)
      .set({ ...profile, weightUnit: 'stone' });
    await renderOrdersTab({ patient });

    await pressButton('Finish and pay');

    expect(screen.getByText('Are these answers still right?')).toBeVisible();
    expect(await screen.findByLabelText('Stones')).toHaveDisplayValue('14');
    expect(screen.getByLabelText('Pounds')).toHaveDisplayValue('7');
  });
});

describe('delivery address', () => {
  it('orders with the normalized postcode that the patient added', async () => {
    const patient = await createReorderPatient({ postcode: '' });
    await renderOrdersTab({ patient });
    await openReorderPayment();

    await pressButton('Add your postcode');
    fillField('Postcode', 'ec1a1bb');
    await pressButton('Save address');
    await pressButton('Pay £149.00');

    await findOrderConfirmation();
    expect(await listServerOrders(patient)).toMatchObject([
      { address: { postcode: 'EC1A 1BB' } },
    ]);
  });

  describe('form', () => {
    beforeEach(async () => {
      await renderOrdersTab({ patient: await createReorderPatient() });
      await pressButton(/Delivery addresses/);
      await pressButton(/12 Example Road/);
    });

    it('names the field of an incomplete postcode', async () => {
      fillField('Postcode', 'N5');
      await pressButton('Save address');

      expect(
        await screen.findByText('Enter a full UK postcode, like LS1 4AP'),
      ).toBeVisible();
    });

    it('restores a deleted address on Undo', async () => {
      await pressButton('Delete address');
      await screen.findByText('No saved addresses');

      await pressButton('Undo');

      expect(await screen.findByText('12 Example Road')).toBeVisible();
    });
  });
});
