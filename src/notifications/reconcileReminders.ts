import { assertNoBlockedWords } from '@sorrel/domain';
import type { Reminder } from '@sorrel/domain';
import type { ReminderScheduler } from '../platform/reminderScheduler';

/**
 * Makes the scheduled reminders equal to plannedReminders. After signal is
 * aborted it starts no change, so that an outdated plan cannot undo a newer
 * plan or a sign-out.
 */
export async function reconcileReminders(
  scheduler: ReminderScheduler,
  plannedReminders: Reminder[],
  signal: AbortSignal,
): Promise<void> {
  const scheduledReminders = await scheduler.listReminders();
  if (signal.aborted) {
    return;
  }
  const obsoleteReminders = scheduledReminders.filter(
    scheduled => !plannedReminders.some(planned => planned.id === scheduled.id),
  );
  // Listed reminders are scheduled again too: Android drops an app's alarms on
  // a force stop, while Notifee's own list keeps them.
  await Promise.all([
    ...obsoleteReminders.map(({ id }) => scheduler.cancelReminder(id)),
    ...plannedReminders.map(async reminder => {
      assertNoBlockedWords(reminder.text);
      await scheduler.scheduleReminder(reminder);
    }),
  ]);
}
