import { ORDER_KINDS, type Order } from '@sorrel/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { subscribeToOrderOverview } from '../../src/services/order.service';
import { renderOrdersTab } from '../support/orderActions';
import {
  createOrderHistory,
  createPendingPaymentOrder,
} from '../support/orderPatients';
import { closeApp, renderApp } from '../support/renderApp';
import { pressButton } from '../support/screenActions';
import { createTestOrder, readServerOrder } from '../support/testOrders';
import { createTestPatient, type TestUser } from '../support/testUsers';

describe('Orders tab', () => {
  it('shows a treatment order and a supplement order together', async () => {
    const patient = await createTestPatient();
    await createTestOrder(patient, 'dispatched');
    await createTestOrder(patient, 'in_review', { kind: 'supplements' });

    await renderOrdersTab({ patient });

    expect(await screen.findByText('On its way')).toBeVisible();
    expect(screen.getByText('Awaiting review')).toBeVisible();
  });

  it('shows the reason and refund of a rejected order', async () => {
    const patient = await createTestPatient();
    await createTestOrder(patient, 'rejected', {
      rejectionReason: 'Please see your GP first.',
    });

    await renderOrdersTab({ patient });

    expect(await screen.findByText('Please see your GP first.')).toBeVisible();
    expect(screen.getByText('£149.00 refunded')).toBeVisible();
  });

  it("leads from the Today card to the carrier's tracking page", async () => {
    const patient = await createTestPatient();
    await createTestOrder(patient, 'dispatched', {
      trackingNumber: 'RB123456785GB',
    });
    const { platform } = await renderApp({ patient });

    await pressButton(/Your parcel is on its way/);
    await pressButton('Track with Royal Mail');

    expect(platform.linkOpener.openedUrls).toEqual([
      'https://www.royalmail.com/track-your-item#/tracking-results/RB123456785GB',
    ]);
  });

  it('shows the last known order after an offline launch', async () => {
    const patient = await createTestPatient();
    await createTestOrder(patient, 'dispatched');
    const { platform } = await renderOrdersTab({ patient });
    await screen.findByText('On its way');
    await closeApp();
    platform.networkMonitor.setOnline(false);

    await renderOrdersTab({ platform });

    expect(
      await screen.findByText('This is the last update we had.'),
    ).toBeVisible();
    expect(screen.getByText('On its way')).toBeVisible();
  });

  it.each(ORDER_KINDS)('cancels an unpaid %s order', async kind => {
    const patient = await createTestPatient();
    const order = await createTestOrder(patient, 'awaiting_payment', { kind });
    await renderOrdersTab({ patient });

    await pressButton('Cancel order');
    await pressButton('Yes, cancel it');

    await screen.findByText("You weren't charged for this order");
    expect((await readServerOrder(order.id)).status).toBe('cancelled');
  });

  it('offers no second payment while one is pending', async () => {
    const patient = await createTestPatient();
    await createPendingPaymentOrder(patient);

    await renderOrdersTab({ patient });

    await screen.findByText('Confirming payment');
    expect(screen.queryByRole('button', { name: 'Finish and pay' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Reorder' })).toBeDisabled();
  });
});

describe('order history', () => {
  let patient: TestUser;
  let orders: Order[];

  beforeAll(async () => {
    patient = await createTestPatient();
    orders = await createOrderHistory(patient, 21);
  });

  it('follows only the latest 3 of 21 treatment orders', async () => {
    const { services } = await renderApp({ patient });
    const onOverview = jest.fn();

    const unsubscribe = subscribeToOrderOverview(
      services.firebase.firestore,
      patient.uid,
      onOverview,
      jest.fn(),
    );
    await waitFor(() => expect(onOverview).toHaveBeenCalled());
    unsubscribe();

    expect(onOverview.mock.lastCall[0].orders).toEqual(
      orders.slice(-3).reverse(),
    );
  });

  it('loads a second page at the end of the list', async () => {
    await renderOrdersTab({ patient });
    await pressButton(/Past orders/);
    await waitFor(() =>
      expect(screen.getAllByText('Treatment · Delivered')).toHaveLength(20),
    );

    fireEvent(screen.getByLabelText('Order history'), 'endReached');

    await waitFor(() =>
      expect(screen.getByLabelText('Order history').props.data).toHaveLength(
        21,
      ),
    );
  });
});
