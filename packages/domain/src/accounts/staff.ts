import * as v from 'valibot';

export const STAFF_ROLES = ['pharmacist', 'assistant'] as const;
export type StaffRole = (typeof STAFF_ROLES)[number];

/** staff/{uid}. Deleting the document revokes the role at once. */
export const staffMemberSchema = v.object({
  userId: v.string(),
  role: v.picklist(STAFF_ROLES),
  name: v.string(),
  email: v.string(),
});
export type StaffMember = v.InferOutput<typeof staffMemberSchema>;
