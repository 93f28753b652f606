import type { Product } from '@sorrel/domain';
import { act, screen } from '@testing-library/react-native';
import type { FakePlatform } from '../../dev/fakes/fakePlatform';
import { FAKE_CARDS } from '../../dev/functions/FakePaymentGateway';
import {
  findOrderConfirmation,
  payWithCard,
  renderOrdersTab,
} from '../support/orderActions';
import {
  createReorderPatient,
  listChargedAmounts,
} from '../support/orderPatients';
import { pressButton } from '../support/screenActions';
import { deleteShopProducts, saveShopProduct } from '../support/shopProducts';
import { createTestOrder, listServerOrders } from '../support/testOrders';
import type { TestUser } from '../support/testUsers';

afterEach(deleteShopProducts);

it('pays for an unpaid supplement order without a check-in', async () => {
  const patient = await createReorderPatient();
  const { id } = await createTestOrder(patient, 'awaiting_payment', {
    kind: 'supplements',
  });
  await renderOrdersTab({ patient });

  await pressButton('Finish and pay');
  await pressButton('Continue');
  await pressButton('Pay £12.00');

  await findOrderConfirmation();
  expect(await listServerOrders(patient)).toMatchObject([
    { id, status: 'in_review', checkIn: null },
  ]);
});

describe('with one product in the basket', () => {
  let patient: TestUser;
  let platform: FakePlatform;
  let product: Product;

  beforeEach(async () => {
    product = await saveShopProduct({ name: 'Acerola', pricePence: 500 });
    patient = await createReorderPatient();
    ({ platform } = await renderOrdersTab({ patient }));
    await pressButton(/Supplements/);
    await pressButton('Add Acerola to basket');
  });

  async function openPaymentStep(): Promise<void> {
    await pressButton('Open basket');
    await pressButton('Check out');
    await pressButton('Continue');
    await screen.findByText(/^Visa ending/);
  }

  it('keeps the quantity after a restart', async () => {
    await pressButton('Acerola, 1 in basket');
    await pressButton('One more Acerola');

    await renderOrdersTab({ platform });
    await pressButton(/Supplements/);

    expect(await screen.findByText('Basket · 2 items · £10.00')).toBeVisible();
  });

  it('undoes a change that storage rejects', async () => {
    platform.keyValueStorage.setRejectWrites(true);

    await pressButton('Add Acerola to basket');

    expect(await screen.findByText(/We couldn't save that/)).toBeOnTheScreen();
    expect(screen.getByText('Basket · 1 item · £5.00')).toBeVisible();
  });

  it('empties the basket after payment', async () => {
    await openPaymentStep();

    await pressButton('Pay £5.00');
    await pressButton('Done');
    await pressButton(/From our partner range/);
    await pressButton('Open basket');

    expect(screen.getByText('Your basket is empty')).toBeVisible();
  });

  it('reuses the declined order when the basket is checked out after a restart', async () => {
    await openPaymentStep();
    await payWithCard(FAKE_CARDS.declines);
    await screen.findByText(/Try another card/);
    await renderOrdersTab({ platform });
    await pressButton(/From our partner range/);

    await openPaymentStep();
    await payWithCard(FAKE_CARDS.succeeds);

    await findOrderConfirmation();
    expect(await listServerOrders(patient)).toHaveLength(1);
  });

  it('shows a price that changed on the payment step instead of charging it', async () => {
    await openPaymentStep();
    await act(() => saveShopProduct({ ...product, pricePence: 650 }));

    await pressButton('Pay £5.00');

    expect(await screen.findByText('Acerola is now £6.50')).toBeVisible();
    expect(await listChargedAmounts(patient)).toEqual([]);
  });

  it('blocks payment for a product that has sold out', async () => {
    await act(() => saveShopProduct({ ...product, inStock: false }));

    await openPaymentStep();

    expect(await screen.findByText('Acerola is out of stock')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Pay £5.00' })).toBeDisabled();
  });
});
