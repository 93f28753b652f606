import { getCheckoutOptionsCallable } from '@sorrel/domain';
import { createTestServer } from '../../support/testServer';
import { createTestPatient, type TestUser } from '../../support/testUsers';
import { createServerWithFailingCardList, server } from './orderTestSupport';

let patient: TestUser;

beforeEach(async () => {
  patient = await createTestPatient();
});

describe('getCheckoutOptions', () => {
  it('returns the saved cards and the treatment', async () => {
    expect(
      await server.call(getCheckoutOptionsCallable, patient, {}),
    ).toMatchObject({
      isPaymentAvailable: true,
      cards: [{ last4: '4242' }, { last4: '0002' }, { last4: '0408' }],
      treatment: { pricePence: 14900 },
    });
  });

  it('reports that payment is unavailable when listCards fails', async () => {
    const options = await createServerWithFailingCardList().call(
      getCheckoutOptionsCallable,
      patient,
      {},
    );

    expect(options).toMatchObject({ isPaymentAvailable: false, cards: [] });
  });

  it('reports that payment is unavailable when there is no gateway', async () => {
    const options = await createTestServer({ paymentGateway: null }).call(
      getCheckoutOptionsCallable,
      patient,
      {},
    );

    expect(options).toMatchObject({ isPaymentAvailable: false, cards: [] });
  });
});
