import type { Reminder } from '@sorrel/domain';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { FakeReminderScheduler } from '../../dev/fakes/FakeReminderScheduler';
import { reconcileReminders } from './reconcileReminders';

const REMINDER: Reminder = {
  id: 'orderOpens',
  type: 'orderOpens',
  fireAt: 5000,
  text: 'Your next order is ready to place',
};
const { signal } = new AbortController();

async function createScheduler(reminders: Reminder[] = []) {
  const scheduler = new FakeReminderScheduler(new FakeClock(1000));
  await Promise.all(reminders.map(item => scheduler.scheduleReminder(item)));
  return scheduler;
}

describe('reconcileReminders', () => {
  it('schedules a missing reminder', async () => {
    const scheduler = await createScheduler();

    await reconcileReminders(scheduler, [REMINDER], signal);

    expect(await scheduler.listReminders()).toEqual([REMINDER]);
  });

  it('replaces a reminder whose fireAt changed', async () => {
    const scheduler = await createScheduler([{ ...REMINDER, fireAt: 9000 }]);

    await reconcileReminders(scheduler, [REMINDER], signal);

    expect(await scheduler.listReminders()).toEqual([REMINDER]);
  });

  it('cancels a reminder that is not planned', async () => {
    const scheduler = await createScheduler([REMINDER]);

    await reconcileReminders(scheduler, [], signal);

    expect(await scheduler.listReminders()).toEqual([]);
  });

  it('schedules nothing after signal is aborted', async () => {
    const scheduler = await createScheduler();
    const controller = new AbortController();

    const result = reconcileReminders(scheduler, [REMINDER], controller.signal);
    controller.abort();
    await result;

    expect(await scheduler.listReminders()).toEqual([]);
  });

  it('refuses text with a blocked word', async () => {
    const scheduler = await createScheduler();
    const reminder = { ...REMINDER, text: 'Time to order your pen' };

    await expect(
      reconcileReminders(scheduler, [reminder], signal),
    ).rejects.toThrow('blocked words');
    expect(await scheduler.listReminders()).toEqual([]);
  });
});
