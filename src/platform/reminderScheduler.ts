import type { Reminder, ReminderType } from '@sorrel/domain';
import type { Unsubscribe } from './unsubscribe';

/** Reminders are displayed only while `notificationPermission` is granted. */
export interface ReminderScheduler {
  /** Replaces a reminder with the same `id`. Rejects if `fireAt` has passed. */
  scheduleReminder(reminder: Reminder): Promise<void>;
  /**
   * Reminders that have not fired yet. Android's force stop cancels the alarms
   * but not this list, so schedule listed reminders again at launch.
   */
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
