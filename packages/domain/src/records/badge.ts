import * as v from 'valibot';

/** Each id is `<type>-<threshold>`. */
export const BADGE_IDS = [
  'meals-1',
  'meals-10',
  'meals-50',
  'meals-100',
  'meals-250',
  'meals-500',
  'steps-10000',
  'steps-100000',
  'steps-500000',
  'steps-1000000',
] as const;
export type BadgeId = (typeof BADGE_IDS)[number];

export const badgeSchema = v.object({
  id: v.picklist(BADGE_IDS),
  /** Never uploaded: the server's timestamp replaces it once synced. */
  earnedAt: v.number(),
});
export type Badge = v.InferOutput<typeof badgeSchema>;
