import type { Unsubscribe } from './unsubscribe';

export const REMINDER_TYPES = ['orderOpens', 'reviewDone'] as const;
export type ReminderType = (typeof REMINDER_TYPES)[number];

export interface Reminder {
  id: string;
  type: ReminderType;
  fireAt: number;
  text: string;
}

/** Reminders are displayed only while `notificationPermission` is granted. */
export interface ReminderScheduler {
  /** Replaces a reminder with the same `id`. Rejects if `fireAt` has passed. */
  scheduleReminder(reminder: Reminder): Promise<void>;
  /** Reminders that have not fired yet. */
  listReminders(): Promise<Reminder[]>;
  cancelReminder(reminderId: string): Promise<void>;
  /** Also removes displayed reminders from the notification centre. */
  cancelAllReminders(): Promise<void>;
  /**
   * A tap made while no listener was registered, such as the one that launched
   * the app, is delivered once to the next listener.
   */
  onTap(listener: (type: ReminderType) => void): Unsubscribe;
}
