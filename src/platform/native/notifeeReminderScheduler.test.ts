import notifee, { AlarmType, EventType } from '@notifee/react-native';
import type { Reminder } from '@sorrel/domain';
import { Platform } from 'react-native';
import { createNotifeeReminderScheduler } from './notifeeReminderScheduler';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);

const client = jest.mocked(notifee);
const REMINDER: Reminder = {
  id: 'orderOpens',
  type: 'orderOpens',
  fireAt: Date.parse('2027-07-01T07:00Z'),
  text: 'Your next order is ready to place',
};
const EVENT_DETAIL = { notification: { data: { reminderType: 'orderOpens' } } };

function collectTaps(): string[] {
  const taps: string[] = [];
  createNotifeeReminderScheduler().onTap(type => taps.push(type));
  return taps;
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
});

describe('scheduling', () => {
  it('lists a scheduled reminder unchanged', async () => {
    const scheduler = createNotifeeReminderScheduler();
    await scheduler.scheduleReminder(REMINDER);
    const [notification, trigger] =
      client.createTriggerNotification.mock.lastCall;
    client.getTriggerNotifications.mockResolvedValue([
      { notification, trigger },
    ]);

    expect(await scheduler.listReminders()).toEqual([REMINDER]);
  });

  it('uses an alarm type that needs no exact alarm permission', async () => {
    await createNotifeeReminderScheduler().scheduleReminder(REMINDER);

    expect(client.createTriggerNotification.mock.lastCall?.[1]).toMatchObject({
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });

  it('omits a trigger notification that is not a reminder', async () => {
    client.getTriggerNotifications.mockResolvedValue([
      {
        notification: { id: 'other', body: 'Other' },
        trigger: { type: 0, timestamp: 1 },
      },
    ]);

    expect(await createNotifeeReminderScheduler().listReminders()).toEqual([]);
  });
});

describe('taps', () => {
  it.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
    'reports a press from %s',
    methodName => {
      const taps = collectTaps();
      const [emitEvent] = client[methodName].mock.lastCall;

      emitEvent({ type: EventType.PRESS, detail: EVENT_DETAIL });

      expect(taps).toEqual(['orderOpens']);
    },
  );

  it('ignores a delivery event', () => {
    const taps = collectTaps();
    const [emitEvent] = client.onForegroundEvent.mock.lastCall;

    emitEvent({ type: EventType.DELIVERED, detail: EVENT_DETAIL });

    expect(taps).toEqual([]);
  });

  it('delivers the tap that launched the Android app to a later listener', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    client.getInitialNotification.mockResolvedValue(EVENT_DETAIL);
    const scheduler = createNotifeeReminderScheduler();
    await new Promise(setImmediate);
    const listener = jest.fn();

    scheduler.onTap(listener);

    expect(listener.mock.calls).toEqual([['orderOpens']]);
  });
});
