import { randomUUID } from 'node:crypto';
import { markOrderDeliveredCallable } from '@sorrel/domain';
import {
  grantStaffRole,
  revokeStaffRole,
} from '../../scripts/staff/staffRoles';
import { expectRefusal } from '../support/expectRefusal';
import { createTestOrder } from '../support/testOrders';
import { createTestServer } from '../support/testServer';
import { createTestPatient, createTestStaff } from '../support/testUsers';

const testServer = createTestServer();
const { dependencies } = testServer;

async function markOrderDeliveredAs(user: { uid: string }) {
  const order = await createTestOrder(await createTestPatient(), 'dispatched');
  return testServer.call(markOrderDeliveredCallable, user, {
    orderId: order.id,
  });
}

it('lets a new staff member call staff functions', async () => {
  const email = `${randomUUID()}@example.com`;

  await grantStaffRole(dependencies, {
    email,
    role: 'assistant',
    name: 'Sam Carter',
  });

  const user = await dependencies.auth.getUserByEmail(email);
  expect((await markOrderDeliveredAs(user)).status).toBe('delivered');
});

it('refuses the first call after revocation', async () => {
  const pharmacist = await createTestStaff('pharmacist');

  await revokeStaffRole(dependencies, pharmacist.email);

  await expectRefusal(markOrderDeliveredAs(pharmacist), 'forbidden');
});

it('refuses to grant a role to a patient', async () => {
  const { email, name } = await createTestPatient();

  await expect(
    grantStaffRole(dependencies, { email, name, role: 'pharmacist' }),
  ).rejects.toThrow('belongs to a patient');
});

it('refuses to revoke a role that was not granted', async () => {
  const { email } = await createTestPatient();

  await expect(revokeStaffRole(dependencies, email)).rejects.toThrow(
    'has no staff role',
  );
});
