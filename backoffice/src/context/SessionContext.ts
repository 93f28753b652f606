import { createSafeContext } from '@mantine/core';
import type { StaffMember } from '@sorrel/domain';

export type SignOutReason = 'requested' | 'idle' | 'revoked' | 'notStaff';

interface StaffSession {
  staffMember: StaffMember;
  endSession: (reason: SignOutReason) => void;
}

export const [SessionContext, useSession] = createSafeContext<StaffSession>(
  'useSession requires SessionGate',
);

export function useStaffMember(): StaffMember {
  return useSession().staffMember;
}
