import { pushDataSchema } from '@sorrel/domain';
import type { PushType, ReminderType } from '@sorrel/domain';
import * as v from 'valibot';
import type { PlatformServices } from '../platform/platformServices';
import type { Unsubscribe } from '../platform/unsubscribe';

export type NotificationTarget = 'messages' | 'orders';

const TARGETS: Record<PushType | ReminderType, NotificationTarget> = {
  messageReceived: 'messages',
  orderUpdated: 'orders',
  orderDispatched: 'orders',
  orderDelivered: 'orders',
  orderOpens: 'orders',
  reviewDone: 'orders',
};

/**
 * Reports taps on pushes and reminders. The platform keeps a tap made while
 * nothing is subscribed and reports it to the next subscriber.
 */
export function subscribeToNotificationTaps(
  {
    pushService,
    reminderScheduler,
  }: Pick<PlatformServices, 'pushService' | 'reminderScheduler'>,
  listener: (target: NotificationTarget) => void,
): Unsubscribe {
  const unsubscribeReminders = reminderScheduler.onTap(type =>
    listener(TARGETS[type]),
  );
  const unsubscribePush = pushService?.onMessage(({ data, wasTapped }) => {
    // A newer server may send a type that this version does not have.
    if (wasTapped && v.is(pushDataSchema, data)) {
      listener(TARGETS[data.type]);
    }
  });
  return () => {
    unsubscribeReminders();
    unsubscribePush?.();
  };
}
