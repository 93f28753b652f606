import * as v from 'valibot';

const macroTargetsSchema = v.object({
  proteinG: v.number(),
  carbsG: v.number(),
  fatG: v.number(),
  fibreG: v.number(),
});
export type MacroTargets = v.InferOutput<typeof macroTargetsSchema>;

/** The UK adult reference intakes, and the recommended 30 g of fibre. */
export const DEFAULT_MACRO_TARGETS: MacroTargets = {
  proteinG: 50,
  carbsG: 260,
  fatG: 70,
  fibreG: 30,
};

export const profileSchema = v.object({
  /** The Firebase Auth uid. */
  id: v.string(),
  email: v.string(),
  displayName: v.string(),
  createdAt: v.number(),
  faceLockEnabled: v.boolean(),
  healthSyncEnabled: v.boolean(),
  targets: macroTargetsSchema,
  weightUnit: v.picklist(['kg', 'stone']),
  /** A reminder needs both this toggle and the toggle of its type. */
  remindersEnabled: v.boolean(),
  orderOpensReminderEnabled: v.boolean(),
  reviewDoneReminderEnabled: v.boolean(),
  /** The server sends no push notification while this is false. */
  notificationsEnabled: v.boolean(),
});
export type Profile = v.InferOutput<typeof profileSchema>;

export type ProfileIdentity = Pick<
  Profile,
  'id' | 'email' | 'displayName' | 'createdAt'
>;
export type ProfileSettings = Omit<Profile, keyof ProfileIdentity>;

export function createDefaultProfile(identity: ProfileIdentity): Profile {
  return {
    id: identity.id,
    email: identity.email,
    displayName: identity.displayName,
    createdAt: identity.createdAt,
    faceLockEnabled: false,
    healthSyncEnabled: false,
    targets: DEFAULT_MACRO_TARGETS,
    weightUnit: 'kg',
    remindersEnabled: true,
    orderOpensReminderEnabled: true,
    reviewDoneReminderEnabled: true,
    notificationsEnabled: true,
  };
}
