import type { Reminder, ReminderType } from '@sorrel/domain';
import { createStore } from 'zustand/vanilla';
import { BufferedEmitter } from '../../src/helpers/BufferedEmitter';
import type { Clock } from '../../src/platform/clock';
import type { ReminderScheduler } from '../../src/platform/reminderScheduler';
import type { Unsubscribe } from '../../src/platform/unsubscribe';

export class FakeReminderScheduler implements ReminderScheduler {
  readonly store = createStore<{ reminders: Reminder[] }>(() => ({
    reminders: [],
  }));
  private readonly taps = new BufferedEmitter<ReminderType>();

  constructor(private readonly clock: Clock) {}

  async scheduleReminder(reminder: Reminder): Promise<void> {
    const nowMs = this.clock.getNowMs();
    if (reminder.fireAt <= nowMs) {
      throw new RangeError(
        `fireAt must be after ${nowMs}, got ${reminder.fireAt}`,
      );
    }
    this.store.setState({
      reminders: [...this.listOtherReminders(reminder.id), reminder],
    });
  }

  async listReminders(): Promise<Reminder[]> {
    const nowMs = this.clock.getNowMs();
    const { reminders } = this.store.getState();
    return reminders.filter(reminder => reminder.fireAt > nowMs);
  }

  async cancelReminder(reminderId: string): Promise<void> {
    this.store.setState({ reminders: this.listOtherReminders(reminderId) });
  }

  async cancelAllReminders(): Promise<void> {
    this.store.setState({ reminders: [] });
  }

  onTap(listener: (type: ReminderType) => void): Unsubscribe {
    return this.taps.subscribe(listener);
  }

  tapReminder(type: ReminderType): void {
    this.taps.emit(type);
  }

  private listOtherReminders(reminderId: string): Reminder[] {
    const { reminders } = this.store.getState();
    return reminders.filter(reminder => reminder.id !== reminderId);
  }
}
