import { act, fireEvent, screen } from '@testing-library/react-native';
import { disableNetwork } from 'firebase/firestore';
import { EventEmitter, once } from 'node:events';
import type { FakePlatform } from '../../dev/fakes/fakePlatform';
import { FAKE_CARDS } from '../../dev/functions/FakePaymentGateway';
import { TREATMENT_PRODUCT } from '../../dev/seed/pharmacy/products';
import type { AppServices } from '../../src/config/appServices';
import {
  findOrderConfirmation,
  openReorderPayment,
  payWithCard,
  renderOrdersTab,
} from '../support/orderActions';
import {
  createReorderPatient,
  listChargedAmounts,
} from '../support/orderPatients';
import { fillField, pressButton, setOnline } from '../support/screenActions';
import { listServerOrders } from '../support/testOrders';
import type { TestUser } from '../support/testUsers';

const UNAPPLIED_CHANGES_TEXT = "Your latest changes aren't in this order";

let patient: TestUser;
let platform: FakePlatform;
let services: AppServices;

beforeEach(async () => {
  patient = await createReorderPatient();
  ({ platform, services } = await renderOrdersTab({ patient }));
});

afterEach(() => jest.restoreAllMocks());

/** Lets each call of functionName reach the server, then replaces its response. */
function replaceResponse(
  functionName: string,
  createResponse: () => Promise<Response>,
): void {
  const sendRequest = globalThis.fetch;
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
    const response = await sendRequest(url, options);
    return String(url).endsWith(`/${functionName}`)
      ? createResponse()
      : response;
  });
}

it('places an order that awaits review', async () => {
  await openReorderPayment();

  await pressButton('Pay £149.00');
  await findOrderConfirmation();
  await pressButton('Done');

  expect(await screen.findByText('Awaiting review')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Reorder' })).toBeDisabled();
  expect(await listServerOrders(patient)).toMatchObject([
    { status: 'in_review', checkIn: { weightKg: 92.1 } },
  ]);
});

it('charges once after a double tap', async () => {
  await openReorderPayment();
  const payButton = screen.getByRole('button', { name: 'Pay £149.00' });

  fireEvent.press(payButton);
  fireEvent.press(payButton);

  await findOrderConfirmation();
  expect(await listChargedAmounts(patient)).toEqual([14900]);
});

it('pays the same order with another card after a decline', async () => {
  await openReorderPayment();
  await payWithCard(FAKE_CARDS.declines);
  await screen.findByText(/Try another card/);

  await payWithCard(FAKE_CARDS.succeeds);

  await findOrderConfirmation();
  expect(await listServerOrders(patient)).toMatchObject([
    { status: 'in_review' },
  ]);
});

it('settles a gateway timeout with one charge', async () => {
  await openReorderPayment();

  await payWithCard(FAKE_CARDS.timesOut);

  await findOrderConfirmation();
  expect(await listChargedAmounts(patient)).toEqual([14900]);
});

describe('after a payment whose response is lost', () => {
  beforeEach(async () => {
    await openReorderPayment();
    // Without the listener, only a retry can reveal that the charge succeeded.
    await act(() => disableNetwork(services.firebase.firestore));
    replaceResponse('payOrder', () => Promise.reject(new TypeError('timeout')));
    await pressButton('Pay £149.00');
    await screen.findByText("We couldn't confirm your payment");
    jest.restoreAllMocks();
  });

  it('charges once when the patient retries', async () => {
    await pressButton('Pay £149.00');

    await findOrderConfirmation();
    expect(screen.queryByText(UNAPPLIED_CHANGES_TEXT)).toBeNull();
    expect(await listChargedAmounts(patient)).toEqual([14900]);
    expect(await listServerOrders(patient)).toMatchObject([
      { status: 'in_review' },
    ]);
  });

  it('reports that a later answer is not in the order', async () => {
    await pressButton('Edit health check-in');
    fillField('Your current weight', '88');
    await pressButton('Done');

    await pressButton('Pay £149.00');

    expect(await screen.findByText(UNAPPLIED_CHANGES_TEXT)).toBeVisible();
  });
});

it('stays on the payment step while a payment is in flight', async () => {
  await openReorderPayment();
  const network = new EventEmitter();
  const disconnection = once(network, 'disconnect');
  replaceResponse('createOrder', async () => {
    await disconnection;
    throw new TypeError('timeout');
  });
  await pressButton('Pay £149.00');
  await screen.findByRole('button', { busy: true });

  await pressButton('Back');
  network.emit('disconnect');

  expect(
    await screen.findByText("We couldn't confirm your payment"),
  ).toBeVisible();
});

it('blocks payment when the server has no gateway', async () => {
  const result = {
    isPaymentAvailable: false,
    cards: [],
    treatment: TREATMENT_PRODUCT,
  };
  replaceResponse('getCheckoutOptions', async () => Response.json({ result }));

  await openReorderPayment();

  expect(screen.getByText('Payments are unavailable right now')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Pay £149.00' })).toBeDisabled();
});

it('blocks payment only while offline', async () => {
  await openReorderPayment();

  await setOnline(platform, false);
  expect(screen.getByText("You're offline")).toBeVisible();
  expect(screen.getByRole('button', { name: 'Pay £149.00' })).toBeDisabled();

  await setOnline(platform, true);
  expect(screen.getByRole('button', { name: 'Pay £149.00' })).toBeEnabled();
});
