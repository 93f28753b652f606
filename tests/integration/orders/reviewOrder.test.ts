import {
  retryRefundCallable,
  reviewOrderCallable,
  setNextOrderDateCallable,
} from '@sorrel/domain';
import type { Order, ReviewOrderRequest } from '@sorrel/domain';
import { expectRefusal } from '../../support/expectRefusal';
import {
  createTestOrder,
  listAuditEvents,
  readServerOpenDate,
  readServerOrder,
  setTestOpenDate,
} from '../../support/testOrders';
import { createTestPatient, createTestStaff } from '../../support/testUsers';
import type { TestUser } from '../../support/testUsers';
import {
  buildApproval,
  buildRejection,
  createFaultyServer,
  createServerAt,
  gateway,
  server,
} from './orderTestSupport';

const fixedServer = createServerAt('2027-01-08T10:00Z');
let pharmacist: TestUser;
let patient: TestUser;
let order: Order;

beforeEach(async () => {
  [pharmacist, patient] = await Promise.all([
    createTestStaff('pharmacist'),
    createTestPatient(),
  ]);
  order = await createTestOrder(patient, 'in_review');
});

function approveOrder(overrides: Partial<ReviewOrderRequest> = {}) {
  return fixedServer.call(
    reviewOrderCallable,
    pharmacist,
    buildApproval(order, overrides),
  );
}

function rejectOrder(testServer = server) {
  return testServer.call(
    reviewOrderCallable,
    pharmacist,
    buildRejection(order),
  );
}

describe('approval', () => {
  it('records the reviewer', async () => {
    expect(await approveOrder()).toMatchObject({
      status: 'approved',
      reviewerId: pharmacist.uid,
      reviewerName: 'Priya Shah',
    });
  });

  it.each([
    [null, '2027-01-29'],
    ['2027-01-07', '2027-02-04'],
  ])(
    'moves the open date from %s to %s',
    async (previousDate, expectedDate) => {
      await setTestOpenDate(patient, previousDate);

      await approveOrder();

      expect(await readServerOpenDate(patient)).toBe(expectedDate);
    },
  );

  it('does not move the open date again when repeated', async () => {
    await approveOrder();

    await approveOrder();

    expect(await readServerOpenDate(patient)).toBe('2027-01-29');
  });

  it('leaves the open date unchanged for supplements', async () => {
    order = await createTestOrder(patient, 'in_review', {
      kind: 'supplements',
    });

    await approveOrder();

    expect(await readServerOpenDate(patient)).toBeNull();
  });

  it('refuses another date without a reason', async () => {
    await expectRefusal(
      approveOrder({ nextOrderOpensOn: '2027-01-20' }),
      'date_reason_required',
    );
  });

  it('accepts another date with a reason', async () => {
    await approveOrder({
      nextOrderOpensOn: '2027-01-20',
      dateReason: 'Travelling',
    });

    expect(await readServerOpenDate(patient)).toBe('2027-01-20');
  });

  it('stores the staff note only in the audit log', async () => {
    await approveOrder({ note: 'Spoke to the GP' });

    expect(await listAuditEvents('actorId', pharmacist.uid)).toMatchObject([
      { action: 'order_approved', note: 'Spoke to the GP' },
    ]);
    expect(JSON.stringify(await readServerOrder(order.id))).not.toContain(
      'Spoke to the GP',
    );
  });

  it('clears the overdue flag', async () => {
    order = await createTestOrder(patient, 'in_review', { isOverdue: true });

    expect((await approveOrder()).isOverdue).toBe(false);
  });
});

describe('rejection', () => {
  it('refunds the payment', async () => {
    expect(await rejectOrder()).toMatchObject({
      status: 'rejected',
      paymentStatus: 'refunded',
    });
    expect(await gateway.isRefunded(String(order.paymentId))).toBe(true);
  });

  it('requires a reason', async () => {
    const request = { ...buildRejection(order), rejectionReason: '  ' };

    await expect(
      server.call(reviewOrderCallable, pharmacist, request),
    ).rejects.toMatchObject({ field: 'rejectionReason' });
  });

  it('leaves the open date unchanged', async () => {
    await setTestOpenDate(patient, '2027-01-07');

    await rejectOrder();

    expect(await readServerOpenDate(patient)).toBe('2027-01-07');
  });

  it('is stored even when the refund fails', async () => {
    expect(await rejectOrder(createFaultyServer('request_lost'))).toMatchObject(
      { status: 'rejected', paymentStatus: 'refund_failed' },
    );
  });

  it('is refunded by retryRefund after a failed refund', async () => {
    await rejectOrder(createFaultyServer('request_lost'));

    const response = await server.call(retryRefundCallable, pharmacist, {
      orderId: order.id,
    });

    expect(response.paymentStatus).toBe('refunded');
  });
});

it('accepts one of two concurrent decisions and refuses the other', async () => {
  const colleague = await createTestStaff('pharmacist');

  const results = await Promise.allSettled([
    approveOrder(),
    server.call(reviewOrderCallable, colleague, buildRejection(order)),
  ]);

  expect(results.filter(result => result.status === 'rejected')).toMatchObject([
    { reason: { reason: 'already_reviewed' } },
  ]);
});

describe('setNextOrderDate', () => {
  function setOpenDate(nextOrderOpensOn: string, userId = patient.uid) {
    return fixedServer.call(setNextOrderDateCallable, pharmacist, {
      userId,
      nextOrderOpensOn,
      reason: 'Travelling',
    });
  }

  it('stores the date', async () => {
    await setOpenDate('2027-01-08');

    expect(await readServerOpenDate(patient)).toBe('2027-01-08');
  });

  it('logs the reason once when repeated', async () => {
    await setOpenDate('2027-02-01');
    await setOpenDate('2027-02-01');

    expect(await listAuditEvents('actorId', pharmacist.uid)).toMatchObject([
      { detail: 'Next order opens 1 Feb 2027', note: 'Travelling' },
    ]);
  });

  it.each(['2027-01-07', '2027-02-30', '01/02/2027'])(
    'refuses %s',
    async date => {
      await expectRefusal(setOpenDate(date), 'invalid_input');
    },
  );

  it('refuses an unknown patient', async () => {
    await expectRefusal(setOpenDate('2027-02-01', 'unknown'), 'not_found');
  });
});
