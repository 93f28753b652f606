export const REMINDER_TYPES = ['orderOpens', 'reviewDone'] as const;
export type ReminderType = (typeof REMINDER_TYPES)[number];

export interface Reminder {
  id: string;
  type: ReminderType;
  fireAt: number;
  text: string;
}
