import notifee, {
  AlarmType,
  type Event,
  EventType,
  type Notification,
  type TriggerNotification,
  TriggerType,
} from '@notifee/react-native';
import {
  type Reminder,
  REMINDER_TYPES,
  type ReminderType,
} from '@sorrel/domain';
import { Platform } from 'react-native';
import { BufferedEmitter } from '../../helpers/BufferedEmitter';
import type { ReminderScheduler } from '../reminderScheduler';

const ANDROID_CHANNEL = { id: 'reminders', name: 'Reminders' };

function findReminderType(
  notification: Notification | undefined,
): ReminderType | undefined {
  return REMINDER_TYPES.find(type => type === notification?.data?.reminderType);
}

function parseReminder({
  notification,
  trigger,
}: TriggerNotification): Reminder | null {
  const { id, body } = notification;
  const type = findReminderType(notification);
  if (!id || !body || !type || trigger.type !== TriggerType.TIMESTAMP) {
    return null;
  }
  return { id, type, fireAt: trigger.timestamp, text: body };
}

async function scheduleReminder(reminder: Reminder): Promise<void> {
  await notifee.createChannel(ANDROID_CHANNEL);
  await notifee.createTriggerNotification(
    {
      id: reminder.id,
      body: reminder.text,
      data: { reminderType: reminder.type },
      android: {
        channelId: ANDROID_CHANNEL.id,
        smallIcon: 'ic_notification',
        // Without a press action, a tap does not open the app.
        pressAction: { id: 'default' },
      },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: reminder.fireAt,
      // Exact alarms are silently dropped without SCHEDULE_EXACT_ALARM.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

/**
 * Call this at module scope in the entry point: Android delivers background
 * events to a headless task, in which no component is mounted.
 */
export function createNotifeeReminderScheduler(): ReminderScheduler {
  const taps = new BufferedEmitter<ReminderType>();

  function emitTap(notification: Notification | undefined): void {
    const type = findReminderType(notification);
    if (type) {
      taps.emit(type);
    }
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      emitTap(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));
  // iOS reports the tap that launched the app as a foreground event.
  if (Platform.OS === 'android') {
    notifee
      .getInitialNotification()
      .then(initial => emitTap(initial?.notification))
      .catch(console.warn);
  }

  return {
    scheduleReminder,
    async listReminders() {
      const notifications = await notifee.getTriggerNotifications();
      return notifications
        .map(parseReminder)
        .filter(reminder => reminder !== null);
    },
    cancelReminder: reminderId => notifee.cancelTriggerNotification(reminderId),
    cancelAllReminders: () => notifee.cancelAllNotifications(),
    onTap: listener => taps.subscribe(listener),
  };
}
