import type { Page } from '@playwright/test';
import { DAY_MS, HOUR_MS } from '@sorrel/domain';
import { SAMPLE_CHECK_IN } from '../../../../dev/seed/pharmacy/patients';
import { SUPPLEMENTS } from '../../../../dev/seed/pharmacy/products';
import { saveTestMessage } from '../../../support/testMessages';
import { createTestOrder } from '../../../support/testOrders';
import { createTestPatient } from '../../../support/testUsers';
import { openBackoffice } from '../../support/backoffice';
import { expect } from '../../support/fixtures';
import {
  chooseImage,
  failNextCall,
  getButton,
  getField,
  openAsStaff,
  openPath,
  pickDateInNextMonth,
  searchList,
  waitUntilLoaded,
} from './actions';
import {
  createIsolatedProject,
  openIsolatedBackoffice,
} from './isolatedProject';

/** Drives the page through related states and calls inspectState in each. */
type Scenario = (
  page: Page,
  inspectState: (stateName: string) => Promise<void>,
) => Promise<void>;

const visitSessionStates: Scenario = async (page, inspectState) => {
  await page.clock.install();
  await openBackoffice(page, await createTestPatient());
  await page.getByText('pharmacy staff only').waitFor();
  await inspectState('refused');
  await getButton(page, 'Sign in').click();
  await page.getByText('Enter your password').waitFor();
  await inspectState('invalid');

  await openAsStaff(page, 'pharmacist', '/unknown');
  await inspectState('not-found');
  await page.keyboard.press('Shift+?');
  await page.getByRole('dialog').waitFor();
  await inspectState('shortcuts');
  await page.keyboard.press('Escape');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await page.clock.fastForward('14:00');
  await getButton(page, 'Stay signed in').waitFor();
  await inspectState('idle-warning');
};

const visitReviewStates: Scenario = async (page, inspectState) => {
  const patient = await createTestPatient({ name: 'Charlotte Okonkwo-Hughes' });
  for (const [index, weightKg] of [98.4, 95.9, 94.5].entries()) {
    await createTestOrder(patient, 'delivered', {
      createdAt: Date.now() - (3 - index) * 28 * DAY_MS,
      checkIn: { ...SAMPLE_CHECK_IN, weightKg },
    });
  }
  const order = await createTestOrder(patient, 'in_review', {
    createdAt: Date.now() - 22.5 * HOUR_MS,
    checkIn: {
      ...SAMPLE_CHECK_IN,
      weightKg: 92.1,
      sideEffects: {
        isYes: true,
        details: 'Feeling sick on the first two mornings, mild',
      },
    },
  });
  await openAsStaff(page, 'pharmacist', '/review');
  await inspectState('queue');
  await openPath(page, `/review/${order.id}`);
  await expect(getButton(page, 'Approve and next')).toBeEnabled();
  await inspectState('order');

  await getButton(page, 'Reject and refund').click();
  await getButton(page, 'Reject and refund £149.00').click();
  await inspectState('reject');
  await getButton(page, 'Cancel').click();

  await pickDateInNextMonth(page);
  await getField(page, 'Reason for changing the date').fill('Away for a month');
  await failNextCall(page, 'reviewOrder');
  await getButton(page, 'Approve and next').click();
  await page.getByRole('alert').waitFor();
  await page.getByRole('button', { name: 'Next order opens' }).click();
  await getButton(page, 'Next month').waitFor();
  await inspectState('calendar-after-failure');

  await getButton(page, 'Sign out').click();
  await getButton(page, 'Sign in').waitFor();
  await openAsStaff(page, 'assistant', `/review/${order.id}`);
  await inspectState('assistant');
};

const visitOrderStates: Scenario = async (page, inspectState) => {
  const patient = await createTestPatient({ name: 'Owen Price' });
  const dispatchedOrder = await createTestOrder(patient, 'dispatched');
  const approvedOrder = await createTestOrder(patient, 'approved', {
    kind: 'supplements',
  });
  await openAsStaff(page, 'assistant', `/dispatch/${approvedOrder.id}`);
  await getField(page, 'Tracking number').fill('AB123456');
  await getButton(page, 'Dispatch and next').click();
  await inspectState('dispatch');

  await openPath(page, `/dispatch/${dispatchedOrder.id}?filter=dispatched`);
  await inspectState('dispatched');
  await getButton(page, 'Correct tracking').click();
  await getField(page, 'Tracking number').fill('12');
  await getButton(page, 'Save').click();
  await inspectState('correct-tracking');
  await getButton(page, 'Close').click();
  await getButton(page, 'Mark delivered').click();
  await getButton(page, 'Yes, it has arrived').waitFor();
  await inspectState('mark-delivered');

  const rejectedOrder = await createTestOrder(patient, 'rejected', {
    paymentStatus: 'refund_failed',
    refundedAt: null,
  });
  await openPath(page, '/orders');
  await inspectState('list');
  await openPath(page, `/orders/${rejectedOrder.id}`);
  await inspectState('failed-refund');

  const anonymizedOrder = await createTestOrder(patient, 'cancelled', {
    userId: null,
    patientName: null,
    address: null,
    checkIn: null,
  });
  await openPath(page, `/orders/${anonymizedOrder.id}`);
  await inspectState('anonymized');
  await openPath(page, '/audit');
  await inspectState('audit-log');
};

const visitPatientStates: Scenario = async (page, inspectState) => {
  const patient = await createTestPatient({ name: 'Bethan Lloyd' });
  await createTestOrder(patient, 'dispatched');
  await saveTestMessage(patient.uid, {
    body: 'Can my parcel go to a neighbour if I’m out?',
    sentAt: Date.now() - DAY_MS,
  });
  await saveTestMessage(patient.uid, {
    author: 'assistant',
    body: 'It has to be signed for at your address, but you can rebook it from the tracking link.',
    sentAt: Date.now() - 23 * HOUR_MS,
    isUnread: false,
  });
  await saveTestMessage(patient.uid, {
    body: 'Thanks. Will it stay cold until Saturday?',
    sentAt: Date.now() - 2 * HOUR_MS,
  });

  await openAsStaff(page, 'pharmacist', `/messages/${patient.uid}`);
  await getButton(page, 'No reply needed').waitFor();
  await inspectState('conversation');
  await openPath(page, '/patients');
  await inspectState('list');
  await searchList(page, 'nobody at all');
  await page.getByText('No matches').waitFor();
  await inspectState('no-matches');
  await openPath(page, `/patients/${patient.uid}`);
  await inspectState('record');
  await getButton(page, 'Change date').click();
  await getButton(page, 'Save date').click();
  await inspectState('change-date');
};

const visitProductStates: Scenario = async (page, inspectState) => {
  await openAsStaff(page, 'assistant', '/products');
  await page.waitForFunction(() =>
    Array.from(document.images).every(image => image.complete),
  );
  await inspectState('list');
  await openPath(page, `/products/${SUPPLEMENTS.multivitamin.sku}`);
  await inspectState('edit');
  await openPath(page, '/products/new');
  await chooseImage(page, 'image/png', Buffer.alloc(600_000));
  await getField(page, 'Price').fill('free');
  await getButton(page, 'Save product').click();
  await inspectState('invalid');
  await page.getByRole('link', { name: 'Patients' }).click();
  await page.getByRole('dialog').waitFor();
  await inspectState('discard');
};

const visitEmptyStates: Scenario = async (page, inspectState) => {
  const project = await createIsolatedProject();
  await openIsolatedBackoffice(page, project, '/orders/unknown');
  await waitUntilLoaded(page);
  await inspectState('order-not-found');
  for (const section of ['review', 'messages', 'orders', 'products']) {
    await openPath(page, `/${section}`);
    await inspectState(section);
  }

  await project.firestore.doc('products/MALFORMED').set({ name: 'Malformed' });
  await getButton(page, 'Try again').waitFor();
  await inspectState('load-error');

  await page.context().setOffline(true);
  await page.getByRole('link', { name: 'Dispatch' }).click();
  await page.getByText("You're offline").waitFor();
  await inspectState('offline-loading');
};

/** Every page and state, for the accessibility test and the screenshots. */
export const SCENARIOS: Record<string, Scenario> = {
  session: visitSessionStates,
  review: visitReviewStates,
  orders: visitOrderStates,
  patients: visitPatientStates,
  products: visitProductStates,
  empty: visitEmptyStates,
};
